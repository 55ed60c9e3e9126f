import { type Day, shiftDay } from "@habit-coach/core/day";
import type { Brief } from "@habit-coach/core/schemas/records";

import { isCurrent } from "@/lib/ai/brief";
import { useRecord } from "@/lib/store/records";

/** Tomorrow once tonight's reflection is saved; until then, today. */
export function useLatestBriefDate(today: Day): Day {
  return useRecord("Reflection", today) ? shiftDay(today, 1) : today;
}

/** The brief for `date`, unless it is still to be written or renewed. */
export function useReadyBrief(date: Day): Brief | undefined {
  const brief = useRecord("Brief", date);
  return isCurrent(brief, useRecord("Reflection", shiftDay(date, -1))) ? brief : undefined;
}
