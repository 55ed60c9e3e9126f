import { SAFETY_LEVELS } from "@habit-coach/core/coaching";
import { daysEndingOn, shiftDay } from "@habit-coach/core/day";
import { recentRisk, RISK_DAYS } from "@habit-coach/core/safety/recent";
import type { Risk } from "@habit-coach/core/safety/risk";
import { useMemo } from "react";

import { useRecords } from "@/lib/store/records";
import { useToday } from "@/lib/time/today";

import { useReadRisk } from "./riskReader";

/** What the last days' entries signal, as this device or the server has read them. */
export function useRecentRisk(): Risk {
  const reflections = useRecords("Reflection");
  const briefs = useRecords("Brief");
  const today = useToday();
  const read = useReadRisk();
  return useMemo(() => {
    // The latest brief already weighs the days before it. Tonight's entry makes tomorrow's.
    const brief = daysEndingOn(shiftDay(today, 1), RISK_DAYS)
      .map((day) => briefs.get(day))
      .findLast((candidate) => candidate?.safety);
    const own = recentRisk(reflections, today, read);
    const level = brief?.safety ?? "none";
    const graver = SAFETY_LEVELS.indexOf(level) > SAFETY_LEVELS.indexOf(own.level);
    return graver ? { level, topic: null } : own;
  }, [reflections, briefs, today, read]);
}
