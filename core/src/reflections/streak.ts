import { type Day, dayFromNumber, dayNumber } from "../day";

/** Consecutive written nights ending today, or yesterday while today is open. */
export function reflectionStreak(written: { has(day: Day): boolean }, today: Day): number {
  const last = dayNumber(today) - (written.has(today) ? 0 : 1);
  let streak = 0;
  while (written.has(dayFromNumber(last - streak))) streak++;
  return streak;
}
