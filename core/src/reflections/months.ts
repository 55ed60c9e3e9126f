import { type Day, dayRange, shiftDay, weekdayOf } from "../day";

/** "YYYY-MM" */
export type Month = string;

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function shiftMonth(month: Month, by: number): Month {
  const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + by;
  const year = String(Math.floor(index / 12)).padStart(4, "0");
  return `${year}-${String((index % 12) + 1).padStart(2, "0")}`;
}

export function daysOf(month: Month): Day[] {
  return dayRange(`${month}-01`, shiftDay(`${shiftMonth(month, 1)}-01`, -1));
}

/** Rows of seven from Monday, with null for the days of other months. */
export function weeksOf(month: Month): (Day | null)[][] {
  const lead = (weekdayOf(`${month}-01`) + 6) % 7;
  const days = daysOf(month);
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => days[week * 7 + column - lead] ?? null),
  );
}
