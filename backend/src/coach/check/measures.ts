import { daysBetween, shiftDay, weekdayOf } from "@habit-coach/core/day";
import { bestStreak, currentStreak } from "@habit-coach/core/habits/stats";
import type { Track } from "@habit-coach/core/habits/track";
import { meanScore } from "@habit-coach/core/reflections/answers";
import type { Reflection } from "@habit-coach/core/schemas/records";

import type { Span } from "../gather/fact";
import { type HabitDay, habitDays, missesIn } from "../gather/habit-days";
import { occasions } from "../gather/habit-facts";
import type { ReportedTrack } from "../reported";
import type { Side } from "./clauses";
import { type Figure, says } from "./figures";
import { covers, lengthOf } from "./times";

/** So many of so many, on one side. A count with no whole has `of` 0. */
export interface Tally {
  value: number;
  of: number;
  side: Side;
}

const DAYS_IN: Record<string, number> = { week: 7, month: 30.4, year: 365 };

export const bothSides = (kept: number, of: number): Tally[] => [
  { value: kept, of, side: "kept" },
  { value: of - kept, of, side: "missed" },
];

export const talliesOf = (days: readonly HabitDay[]): Tally[] =>
  bothSides(days.length - missesIn(days).length, days.length);

/** Whether a figure states a tally: as a ratio, a share, its count or its whole. */
export function statesTally(
  figure: Figure,
  side: Side,
  tally: Tally,
  { mayBeWhole = false } = {},
): boolean {
  const { form, value, of = 0, hedge } = figure;
  if (form === "plain" && mayBeWhole && says(figure, tally.of)) return true;
  if (side && tally.side && side !== tally.side) return false;
  if (form === "plain") return says(figure, tally.value);
  if (tally.of === 0) return false;
  const share = (100 * tally.value) / tally.of;
  if (form === "every") return share >= (hedge ? 75 : 100);
  // Halves, thirds and quarters are round figures.
  const slack = hedge ? 6 : value % 25 === 0 || !Number.isInteger(value) ? 3 : 1;
  if (form === "percent")
    return says(figure, share, 1) && hedge !== "about" ? true : Math.abs(value - share) <= slack;
  if (of === tally.of) return value === tally.value;
  // "Two out of three" and "about 7 in 10" are shares.
  return (
    form === "ratio" &&
    (of <= 5 || (of === 10 && hedge !== null)) &&
    tally.of > of &&
    Math.abs((100 * value) / of - share) <= (hedge ? 6 : 1)
  );
}

/** Whether a figure states a length of time, in whatever unit. */
export function statesDays(figure: Figure, days: number): boolean {
  const length = DAYS_IN[figure.unit];
  return length ? says(figure, days / length, figure.value < 3 ? 0.35 : 0.6) : says(figure, days);
}

/** A habit's tallies over a span: of its scheduled days, and of the calendar's. */
export function habitTallies(
  track: Track,
  span: Span,
  today: string,
  isCounted: (weekday: number) => boolean,
): Tally[] {
  const days = habitDays(track, today).filter(
    ({ day, weekday }) => covers(span, day) && isCounted(weekday),
  );
  const done = occasions(track, false, today).filter(
    (day) => covers(span, day) && isCounted(weekdayOf(day)),
  );
  return [...talliesOf(days), { value: done.length, of: 0, side: "kept" }];
}

export interface Run {
  days: number;
  kind: "current" | "best" | "earlier";
  side: Side;
}

/** The lengths of the runs of like marks, the latest first. */
function runsOf(marks: readonly boolean[]): { length: number; mark: boolean }[] {
  const runs: { length: number; mark: boolean }[] = [];
  for (const mark of marks.toReversed()) {
    if (runs.at(-1)?.mark === mark) runs.at(-1)!.length++;
    else runs.push({ length: 1, mark });
  }
  return runs;
}

export function habitRuns(
  track: ReportedTrack,
  today: string,
  weekdays: number[],
  spans: Span[],
): Run[] {
  const days = habitDays(track, today).filter(
    ({ weekday }) => weekdays.length === 0 || weekdays.includes(weekday),
  );
  const latest = runsOf(days.map(({ kept }) => kept))
    .slice(0, 3)
    .map(({ length, mark }, at): Run => ({
      days: length,
      kind: at === 0 ? "current" : "earlier",
      side: mark ? "kept" : "missed",
    }));
  if (weekdays.length > 0) return latest;
  return [
    {
      days: track.reported?.currentStreak ?? currentStreak(track, today),
      kind: "current",
      side: "kept",
    },
    { days: track.reported?.bestStreak ?? bestStreak(track, today), kind: "best", side: "kept" },
    ...(track.reported ? [] : latest),
    ...spans.map((span): Run => {
      const runs = runsOf(days.filter(({ day }) => covers(span, day)).map(({ kept }) => kept));
      return {
        days: Math.max(0, ...runs.map(({ mark, length }) => (mark ? length : 0))),
        kind: "best",
        side: "kept",
      };
    }),
  ];
}

export function reflectionRuns(entries: readonly Reflection[], today: string): Run[] {
  const lengths = [0];
  let expected = entries.at(-1)?.date === today ? today : shiftDay(today, -1);
  for (const { date } of entries.toReversed()) {
    if (date !== expected) lengths.push(0);
    lengths[lengths.length - 1]!++;
    expected = shiftDay(date, -1);
  }
  return [
    { days: lengths[0]!, kind: "current", side: "kept" },
    { days: Math.max(...lengths), kind: "best", side: "kept" },
  ];
}

export const entriesOver = (entries: readonly Reflection[], span: Span): Reflection[] =>
  entries.filter(({ date }) => covers(span, date));

/** As the facts round it, so that a difference between two of them comes out the same. */
export const roundedMean = (entries: readonly Reflection[]): number =>
  Math.round((meanScore(entries) ?? NaN) * 10 + 1e-9) / 10;

export function spanBefore(span: Span): Span[] {
  const last = shiftDay(span.first, -1);
  const calendar = [
    `${last.slice(0, 7)}-01`,
    `${last.slice(0, 4)}-01-01`,
    shiftDay(last, -6),
  ].filter(
    (first) =>
      Math.abs(daysBetween(first, span.first) - lengthOf(span)) <=
      Math.max(3, span.last < shiftDay(span.first, 6) ? 6 : 0),
  );
  return [shiftDay(last, 1 - lengthOf(span)), ...calendar].map((first) => ({ first, last }));
}
