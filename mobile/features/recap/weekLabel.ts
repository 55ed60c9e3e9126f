import { type Day, shiftDay } from "@habit-coach/core/day";

import { shortDate } from "@/lib/text/dates";

/** "1 Mar – 7 Mar", with the year on the last day when it is not today's. */
export function weekLabel(weekStart: Day, today: Day): string {
  return `${shortDate(weekStart, weekStart)} – ${shortDate(shiftDay(weekStart, 6), today)}`;
}
