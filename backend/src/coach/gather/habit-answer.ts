import type { Track } from "@habit-coach/core/habits/track";

import type { History } from "../history";
import { excerptOf } from "../language/excerpt";
import { habitKeywords } from "../language/habit-names";
import { sharedStems } from "../language/stems";
import { WEEKDAYS } from "../language/wording";
import { weakWeekday } from "./diagnosis";
import { type Fact, present, quoteFact } from "./fact";
import { habitDays, keptShare } from "./habit-days";
import * as habits from "./habit-facts";
import type { Question } from "./question";
import * as scores from "./score-facts";

/** Answers a question from one habit's log. */
export function habitAnswer(history: History, question: Question, track: Track): Fact[] {
  const { today } = history;
  const { form, missed, periods, weekdays } = question;
  const [period = null] = periods;
  const record = habits.recordFact(track, today);
  if (form === "streak") return [habits.streakFact(track, today), record];
  if (form === "weekday") {
    const days = habitDays(track, today).filter(
      ({ day }) => !period || (day >= period.first && day <= period.last),
    );
    const share = (weekday: number): number => keptShare(days.filter((d) => d.weekday === weekday));
    const ranked = [...new Set(days.map((d) => d.weekday))].sort((a, b) => share(a) - share(b));
    const asked =
      weekdays.length > 0 ? weekdays : new Set([...ranked.slice(0, 1), ...ranked.slice(-1)]);
    const facts = present([...asked].map((one) => habits.weekdayRecordFact(track, one, days)));
    const lead =
      weekdays.length === 0 && ranked.length > 1 && share(ranked[0]!) < share(ranked[1]!)
        ? [{ text: `${WEEKDAYS[ranked[0]!]} is your weakest day for ${track.habit.name}.` }]
        : [];
    return facts.length > 0 ? [...lead, ...facts] : [record];
  }
  if (form === "first" || form === "last" || form === "when") {
    const days = habits
      .occasions(track, missed, today)
      .filter((day) => !period || (day >= period.first && day <= period.last));
    const which = form === "first" ? "first" : "last";
    const day = days.at(which === "first" ? 0 : -1);
    const entry = day && history.entryOn.get(day);
    const keywords = habitKeywords(track.habit);
    const excerpt = entry ? excerptOf(entry, ["win", "lesson"], keywords) : undefined;
    return present([
      { ...habits.occasionFact(track, { which, missed, day }, today), entries: present([entry]) },
      excerpt && sharedStems(excerpt.text, keywords) > 0 && quoteFact(excerpt, today),
      period ? habits.habitPeriodFact(track, period, today) : which === "last" && record,
    ]);
  }
  if (period) {
    const compared =
      period.first === period.last ? [] : [periods[1] ?? scores.periodBefore(period)];
    return [period, ...compared.filter(({ last }) => last >= track.start)].map((one) =>
      habits.habitPeriodFact(track, one, today),
    );
  }
  const allTime = habits.habitPeriodFact(track, null, today);
  const isYoung = record.span?.first === habitDays(track, today)[0]?.day;
  const overall = form === "count" ? [allTime, !isYoung && record] : [record, !isYoung && allTime];
  return present([...overall, weakWeekday(track, today)?.facts.at(-1)]);
}
