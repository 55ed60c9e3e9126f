import { type Day, daysBetween, EVERY_WEEKDAY, shiftDay, weekdayOf } from "@habit-coach/core/day";
import { meanScore } from "@habit-coach/core/reflections/answers";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { entriesBetween, type History } from "../history";
import { excerptOf } from "../language/excerpt";
import {
  capitalised,
  during,
  entriesCounted,
  listed,
  oneDecimal,
  sayDay,
  WEEKDAYS,
} from "../language/wording";
import {
  dayPeriod,
  monthNumber,
  monthPeriod,
  type Period,
  weekPeriod,
  yearPeriod,
} from "../search/calendar";
import { type Fact, present, quoted, quoteFact } from "./fact";

export type Extreme = "best" | "worst";
export type Stretch = "week" | "month" | "year";

const FEWEST_ENTRIES: Record<Stretch, number> = { week: 3, month: 7, year: 30 };

export const entriesIn = (history: History, period: Period | null): readonly Reflection[] =>
  period ? entriesBetween(history, period.first, period.last) : history.entries;

export function lastDays(count: number, today: Day): Period {
  return { first: shiftDay(today, 1 - count), last: today, label: `the last ${count} days` };
}

export function stretchAround(day: Day, stretch: Stretch): Period {
  if (stretch === "week") return weekPeriod(day);
  return stretch === "month" ? monthPeriod(monthNumber(day)) : yearPeriod(Number(day.slice(0, 4)));
}

/** The kind of calendar stretch that `period` is, if it is one. */
export const stretchOf = ({ first, label }: Period): Stretch | undefined =>
  (["week", "month", "year"] as const).find((one) => stretchAround(first, one).label === label);

/** The "month" of "my best month", but not of "my best day last month". */
export const stretchAskedIn = (text: string): Stretch | undefined =>
  /\b(?:top|\w+st|which|what)(?<!last|past)(?:[ -]scoring| rated| \w+ing)? (week|month|year)\b/i
    .exec(text)?.[1]
    ?.toLowerCase() as Stretch | undefined;

export function byStretch<T>(
  items: readonly T[],
  stretch: Stretch,
  dayOf: (item: T) => Day,
): T[][] {
  const groups = new Map<Day, T[]>();
  for (const item of items) {
    const { first } = stretchAround(dayOf(item), stretch);
    if (!groups.get(first)?.push(item)) groups.set(first, [item]);
  }
  return [...groups.values()];
}

export function periodBefore(period: Period): Period {
  const eve = shiftDay(period.first, -1);
  const stretch = stretchOf(period);
  if (stretch) return stretchAround(eve, stretch);
  const length = daysBetween(period.first, period.last) + 1;
  if (length === 1) return dayPeriod(eve);
  return { ...lastDays(length, eve), label: `the ${length} days before that` };
}

export function periodAfter(period: Period): Period {
  const first = shiftDay(period.last, 1);
  const stretch = stretchOf(period);
  if (stretch) return stretchAround(first, stretch);
  const length = daysBetween(period.first, period.last) + 1;
  if (length === 1) return dayPeriod(first);
  return { first, last: shiftDay(period.last, length), label: `the ${length} days after that` };
}

export function meanFact(history: History, period: Period | null): Fact {
  const entries = entriesIn(history, period);
  const when = period ? during(period, history.today) : "in your whole journal";
  const span = period ?? { first: history.entries[0]?.date ?? history.today, last: history.today };
  if (entries.length === 0) return { text: `I find no entries ${when}.`, span };
  const text =
    entries.length === 1
      ? `${capitalised(when)} you have 1 entry, with a score of ${entries[0]!.score}.`
      : `${capitalised(when)} your average score was ${oneDecimal(meanScore(entries)!)}, over ${entriesCounted(entries.length)}.`;
  return { text, span, entries: entries.length === 1 ? entries : [] };
}

/** How `period` stands against another. It follows `meanFact`. */
export function comparisonFact(history: History, period: Period, other: Period): Fact | null {
  const [these, those] = [entriesIn(history, period), entriesIn(history, other)];
  if (these.length === 0 || those.length === 0) return null;
  const [mean, otherMean] = [oneDecimal(meanScore(these)!), oneDecimal(meanScore(those)!)];
  const gap = Number(mean) - Number(otherMean);
  const change =
    gap === 0 ? "level with" : `${oneDecimal(Math.abs(gap))} points ${gap > 0 ? "above" : "below"}`;
  return {
    text: `That is ${change} your average of ${otherMean} ${during(other, history.today)}.`,
    span: other,
  };
}

export function trendFacts(history: History, period: Period): Fact[] {
  return present([
    meanFact(history, period),
    comparisonFact(history, period, periodBefore(period)),
  ]);
}

/** The days that share the highest or lowest score, oldest first. */
export function extremeEntries(entries: readonly Reflection[], extreme: Extreme): Reflection[] {
  const scores = entries.map(({ score }) => score);
  const mark = extreme === "best" ? Math.max(...scores) : Math.min(...scores);
  return entries.filter(({ score }) => score === mark);
}

export function extremeDayFacts(history: History, period: Period | null, extreme: Extreme): Fact[] {
  const { today } = history;
  const tied = extremeEntries(entriesIn(history, period), extreme);
  const entry = tied.at(-1);
  if (!entry) return [meanFact(history, period)];
  const when = period ? ` ${during(period, today)}` : "";
  const excerpt = excerptOf(entry, extreme === "best" ? ["win", "lesson"] : ["lesson", "win"]);
  const span = period ?? undefined;
  if (tied.length === 1) {
    const day = `Your ${extreme === "best" ? "best" : "lowest"} day${when} was ${sayDay(entry.date, today)}, with a score of ${entry.score}`;
    return [{ text: excerpt ? `${day}; ${quoted(excerpt)}.` : `${day}.`, entries: tied, span }];
  }
  const shown = tied.slice(-3);
  const dates = listed(shown.map(({ date }) => sayDay(date, today)));
  const days = tied.length > 3 ? `${tied.length} days, most recently ${dates}` : dates;
  const text = `Your ${extreme === "best" ? "highest" : "lowest"} score${when} was ${entry.score}, on ${days}.`;
  return present([{ text, entries: shown, span }, excerpt && quoteFact(excerpt, today)]);
}

export function extremeStretchFacts(
  history: History,
  period: Period | null,
  extreme: Extreme,
  stretch: Stretch,
): Fact[] {
  const sign = extreme === "best" ? -1 : 1;
  const [entries] = byStretch(entriesIn(history, period), stretch, ({ date }) => date)
    .filter(({ length }) => length >= FEWEST_ENTRIES[stretch])
    .sort((a, b) => sign * (meanScore(a)! - meanScore(b)!));
  if (!entries) return [{ text: `No ${stretch} has enough entries to rank yet.` }];
  const span = stretchAround(entries[0]!.date, stretch);
  const name = during(span, history.today).replace(/^in /, "");
  const text = `Your ${extreme === "best" ? "best" : "lowest"} ${stretch} was ${name}, with an average score of ${oneDecimal(meanScore(entries)!)} over ${entriesCounted(entries.length)}.`;
  return [{ text, span }, ...extremeDayFacts(history, span, extreme)];
}

export function weekdayScoreFact(entries: readonly Reflection[], weekdays: number[]): Fact | null {
  const those = entries.filter(({ date }) => weekdays.includes(weekdayOf(date)));
  const others = entries.filter(({ date }) => !weekdays.includes(weekdayOf(date)));
  if (those.length === 0 || others.length === 0) return null;
  const names = listed(weekdays.map((weekday) => `${WEEKDAYS[weekday]}s`));
  return {
    text: `On ${names} your average score is ${oneDecimal(meanScore(those)!)} over ${entriesCounted(those.length)}, against ${oneDecimal(meanScore(others)!)} on other days.`,
  };
}

export function extremeWeekdayFact(entries: readonly Reflection[], extreme: Extreme): Fact | null {
  const sign = extreme === "best" ? -1 : 1;
  const weekdays = EVERY_WEEKDAY.map((weekday) => ({
    weekday,
    those: entries.filter(({ date }) => weekdayOf(date) === weekday),
  }))
    .filter(({ those }) => those.length >= 2)
    .sort((a, b) => sign * (meanScore(a.those)! - meanScore(b.those)!));
  const [first, last] = [weekdays[0], weekdays.at(-1)];
  if (!first || !last || meanScore(first.those) === meanScore(last.those)) return null;
  return {
    text: `${WEEKDAYS[first.weekday]}s are your ${extreme === "best" ? "best" : "lowest"} day of the week, with an average score of ${oneDecimal(meanScore(first.those)!)}, against ${oneDecimal(meanScore(entries)!)} overall.`,
  };
}
