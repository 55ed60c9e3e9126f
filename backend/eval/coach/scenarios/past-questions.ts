import type { Journal } from "@habit-coach/core/schemas/journal";

import type { CaseSet } from "../case-set";
import { ALL_TIME, extremeDays, loggedDays, meanScore, streaks } from "../score/truth";

export type Answer = { anyDateOf: string[] } | { count: number } | { mean: number } | "nothing";

export interface PastQuestion {
  kind: "when" | "how often" | "best or worst" | "mean" | "never written";
  text: string;
  answer: Answer;
}

/** "{}" is the habit or subject, and "{when}" the period. */
export type QuestionWordings = Record<
  | "count"
  | "lastDone"
  | "bestStreak"
  | "mean"
  | "best"
  | "worst"
  | "mentions"
  | "firstMention"
  | "lastMention",
  string[]
>;

/** Questions on the three-year journal of `set`, with answers worked out from its rows. */
export function pastQuestionsOf(set: CaseSet, journal: Journal): PastQuestion[] {
  const { life } = set;
  const periods = Object.entries(set.periods);
  const questions: PastQuestion[] = [];
  const turns = new Map<string, number>();
  const add = (kind: PastQuestion["kind"], text: string, answer: Answer): void =>
    void questions.push({ kind, text, answer });
  function worded(form: keyof QuestionWordings, subject: string, when = ""): string {
    const turn = turns.get(form) ?? 0;
    turns.set(form, turn + 1);
    const wordings = set.questions[form];
    return wordings[turn % wordings.length]!.replace("{when}", when).replace("{}", subject);
  }

  for (const { date, questions: texts } of life.events) {
    for (const text of texts) add("when", text, { anyDateOf: [date] });
  }
  for (const { subject, entries } of life.threads) {
    const dates = Object.keys(entries).sort();
    add("how often", worded("mentions", subject), { count: dates.length });
    add("when", worded("firstMention", subject), { anyDateOf: dates.slice(0, 1) });
    add("when", worded("lastMention", subject), { anyDateOf: dates.slice(-1) });
  }
  journal.habits.forEach((habit, at) => {
    const { verb } = life.habits[at]!;
    add("when", worded("lastDone", verb), { anyDateOf: loggedDays(journal, habit).slice(-1) });
    add("best or worst", worded("bestStreak", habit.name), { count: streaks(journal, habit).best });
    for (const [when, span] of periods.slice(at, at + 4)) {
      add("how often", worded("count", verb, when), {
        count: loggedDays(journal, habit, span).length,
      });
    }
  });
  for (const [when, span] of [...periods, ["overall", ALL_TIME] as const]) {
    add("mean", worded("mean", "", when), { mean: meanScore(journal, span) });
    add("best or worst", worded("best", "", when), {
      anyDateOf: extremeDays(journal, span, "max"),
    });
    add("best or worst", worded("worst", "", when), {
      anyDateOf: extremeDays(journal, span, "min"),
    });
  }
  for (const text of life.neverWritten) add("never written", text, "nothing");
  return questions;
}
