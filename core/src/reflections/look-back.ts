import type { Day } from "../day";
import type { Reflection } from "../schemas/records";
import { type ReadRisk, reflectionRisk } from "../safety/recent";
import type { Nights } from "./answers";
import { daysOf, monthOf, shiftMonth } from "./months";

export interface LookBack {
  ago: "year" | "month";
  entry: Reflection;
}

const MONTHS_AGO = [
  ["year", 12],
  ["month", 1],
] as const;

/** The same date that many months before, or the last day of a shorter month. */
function monthsBefore(date: Day, months: number): Day {
  const days = daysOf(shiftMonth(monthOf(date), -months));
  return days[Math.min(Number(date.slice(8)), days.length) - 1]!;
}

/** The entry of a year ago, or else a month ago. A night of crisis or grief is never brought up. */
export function lookBack(nights: Nights, date: Day, read?: ReadRisk): LookBack | null {
  for (const [ago, months] of MONTHS_AGO) {
    const entry = nights.get(monthsBefore(date, months));
    if (entry && reflectionRisk(entry, read).level === "none") return { ago, entry };
  }
  return null;
}
