import { type Day, dayRange, daysBetween, shiftDay } from "../day";
import { LIMITS } from "../limits";
import { day } from "../schemas/fields";

interface Days {
  has(day: Day): boolean;
}

export type NightRefusal = "not-a-date" | "future" | "too-old";

function isDay(value: unknown): value is Day {
  return day.safeParse(value).success;
}

/** Why `date` cannot be written, or null. A night already begun or saved can always be opened. */
export function nightRefusal(date: unknown, today: Day, begun: Days): NightRefusal | null {
  if (!isDay(date)) return "not-a-date";
  if (begun.has(date)) return null;
  if (date > today) return "future";
  return daysBetween(date, today) > LIMITS.daysBack ? "too-old" : null;
}

/** The nights without an entry that can still be written, tonight included, oldest first. */
export function openNights(written: Days, today: Day): Day[] {
  return dayRange(shiftDay(today, -LIMITS.daysBack), today).filter((date) => !written.has(date));
}
