import { type Day, shiftDay } from "@habit-coach/core/day";
import { reflectionRisk } from "@habit-coach/core/safety/recent";

import { useRecord } from "@/lib/store/records";

/** The goal that was set for `date`. What was written in a crisis or in pain is no commitment. */
export function useLastGoal(date: Day): string | null {
  const before = useRecord("Reflection", shiftDay(date, -1));
  if (!before || reflectionRisk(before).level !== "none") return null;
  return before.goal.trim() || null;
}
