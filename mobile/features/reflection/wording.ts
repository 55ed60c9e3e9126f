import { type Day, weekdayOf } from "@habit-coach/core/day";

import { weekdayName } from "@/lib/text/dates";
import { t } from "@/locales";

const SCORE_WORDS = t("reflection.score.words", { returnObjects: true });

export function scoreWord(score: number): string {
  return SCORE_WORDS[score - 1]!;
}

/** "7 out of 10, Good" */
export function spokenScore(score: number): string {
  return t("reflection.score.spoken", { score, word: scoreWord(score) });
}

export function weekdayOn(day: Day): string {
  return weekdayName(weekdayOf(day));
}
