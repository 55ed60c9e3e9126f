import type { Habit } from "@habit-coach/core/schemas/records";

import { shortWeekdayName, WEEK_FROM_MONDAY } from "@/lib/text/dates";
import { t } from "@/locales";

export const NO_FIGURE = "–";

export function formatRate(rate: number | null): string {
  return rate === null ? NO_FIGURE : `${Math.round(rate * 100)}%`;
}

export function formatSchedule({ scheduleDays }: Habit): string {
  const days = WEEK_FROM_MONDAY.filter((weekday) => scheduleDays.includes(weekday));
  return days.length === 7 ? t("habits.detail.everyDay") : days.map(shortWeekdayName).join(", ");
}
