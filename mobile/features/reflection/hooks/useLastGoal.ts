import { type Day, shiftDay } from "@habit-coach/core/day";
import { reflectionRisk } from "@habit-coach/core/safety/recent";

import { useReadRisk } from "@/features/help/riskReader";
import { useRecord } from "@/lib/store/records";

/** The goal that was set for `date`. One written in a crisis, or that may do harm, is left alone. */
export function useLastGoal(date: Day): string | null {
  const before = useRecord("Reflection", shiftDay(date, -1));
  const read = useReadRisk();
  const level = before && reflectionRisk(before, read).level;
  if (!before || level === "crisis") return null;
  if (level === "care" && read(before.goal).level !== "none") return null;
  return before.goal.trim() || null;
}
