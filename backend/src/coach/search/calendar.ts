import { type Day, dayFromNumber, mondayOf, shiftDay } from "@habit-coach/core/day";

export interface Period {
  first: Day;
  last: Day;
  /** Reads after "in", "on" or "for": "March 2026", "3 March 2027", "the last 30 days". */
  label: string;
}

export const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
] as const;

/** Months since January of year 0, so that month arithmetic is plain addition. */
export function monthNumber(day: Day): number {
  return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
}

function firstOfMonth(month: number): Day {
  return dayFromNumber(Date.UTC(Math.floor(month / 12), month % 12, 1) / 86_400_000);
}

/** The same day of another month, or that month's last day if it is shorter. */
export function shiftMonths(day: Day, by: number): Day {
  const { first, last } = monthsFrom(monthNumber(day) + by, 1, "");
  const shifted = first.slice(0, 8) + day.slice(8);
  return shifted > last ? last : shifted;
}

export function monthsFrom(month: number, count: number, label: string): Period {
  return { first: firstOfMonth(month), last: shiftDay(firstOfMonth(month + count), -1), label };
}

export function monthPeriod(month: number): Period {
  return monthsFrom(month, 1, `${MONTH_NAMES[month % 12]} ${Math.floor(month / 12)}`);
}

export function yearPeriod(year: number): Period {
  return monthsFrom(year * 12, 12, String(year));
}

export function dayLabel(day: Day): string {
  return `${Number(day.slice(8))} ${monthPeriod(monthNumber(day)).label}`;
}

export function dayPeriod(day: Day): Period {
  return { first: day, last: day, label: dayLabel(day) };
}

export function weekPeriod(day: Day): Period {
  const first = mondayOf(day);
  return { first, last: shiftDay(first, 6), label: `the week of ${dayLabel(first)}` };
}
