import { type Day, daysBetween, shiftDay } from "@habit-coach/core/day";
import type { Reflection } from "@habit-coach/core/schemas/records";

import type { Span } from "../../gather/fact";

export const DAYS_IN: Record<string, number> = {
  day: 1,
  night: 1,
  week: 7,
  fortnight: 14,
  month: 30,
  year: 365,
};

export const oneDay = (day: Day): Span => ({ first: day, last: day });
export const allTime = (last: Day): Span => ({ first: "1970-01-01", last });
export const covers = ({ first, last }: Span, day: Day): boolean => day >= first && day <= last;
export const lengthOf = ({ first, last }: Span): number => daysBetween(first, last) + 1;
export const shifted = ({ first, last }: Span, by: number): Span => ({
  first: shiftDay(first, by),
  last: shiftDay(last, by),
});

export const entriesOver = (entries: readonly Reflection[], span: Span): Reflection[] =>
  entries.filter(({ date }) => covers(span, date));

/** "The last 7 days" may or may not count today. */
export function lastDays(count: number, today: Day): Span[] {
  const span = { first: shiftDay(today, 1 - Math.min(Math.round(count), 36_500)), last: today };
  return [span, shifted(span, -1)];
}

/** As many days again, and the calendar week, month or year that is about as long. */
export function spansBefore(span: Span): Span[] {
  const [last, length] = [shiftDay(span.first, -1), lengthOf(span)];
  const calendar = [`${last.slice(0, 7)}-01`, `${last.slice(0, 4)}-01-01`, shiftDay(last, -6)]
    .map((first) => ({ first, last }))
    .filter((other) => Math.abs(lengthOf(other) - length) <= (length < 7 ? 6 : 3));
  return [shifted(span, -length), ...calendar];
}
