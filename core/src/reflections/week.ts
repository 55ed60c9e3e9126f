import { type Day, daysEndingOn, shiftDay } from "../day";
import { meanScore, type Nights } from "./answers";

export interface WeekTrend {
  /** The seven days that end on the date, oldest first. */
  days: Day[];
  written: number;
  /** To one decimal place. */
  mean: number | null;
  /** Against the seven days before, or null when either week has too few entries to compare. */
  change: number | null;
}

const ENOUGH_TO_COMPARE = 3;

export function weekTrend(nights: Nights, date: Day): WeekTrend {
  const days = daysEndingOn(date, 7);
  const week = days.flatMap((day) => nights.get(day) ?? []);
  const before = days.flatMap((day) => nights.get(shiftDay(day, -7)) ?? []);
  // Rounded first, so that the change is the difference of the two means as they are shown.
  const [tenths, tenthsBefore] = [week, before].map((entries) =>
    Math.round((meanScore(entries) ?? 0) * 10),
  ) as [number, number];
  const comparable = Math.min(week.length, before.length) >= ENOUGH_TO_COMPARE;
  return {
    days,
    written: week.length,
    mean: week.length > 0 ? tenths / 10 : null,
    change: comparable ? (tenths - tenthsBefore) / 10 : null,
  };
}
