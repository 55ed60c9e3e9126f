import { type Day, shiftDay, weekdayOf } from "@habit-coach/core/day";

import { t } from "@/locales";

// Plain lookups: date formatting is slow on Hermes, and these run in lists.
const WEEKDAYS = t("common.weekdays", { returnObjects: true });
const MONTHS = t("common.months", { returnObjects: true });

export const WEEK_FROM_MONDAY: readonly number[] = [1, 2, 3, 4, 5, 6, 0];

export function weekdayName(weekday: number): string {
  return WEEKDAYS[weekday]!;
}

export function shortWeekdayName(weekday: number): string {
  return weekdayName(weekday).slice(0, 3);
}

function monthName(day: Day): string {
  return MONTHS[Number(day.slice(5, 7)) - 1]!;
}

/** "March 2027" */
export function monthLabel(day: Day): string {
  return `${monthName(day)} ${day.slice(0, 4)}`;
}

function yearUnlessCurrent(day: Day, today: Day): string {
  return day.slice(0, 4) === today.slice(0, 4) ? "" : ` ${day.slice(0, 4)}`;
}

/** "3 Mar", with the year when it is not today's. */
export function shortDate(day: Day, today: Day): string {
  return `${Number(day.slice(8))} ${monthName(day).slice(0, 3)}${yearUnlessCurrent(day, today)}`;
}

/** "Wednesday 3 March", with the year when it is not today's. */
export function longDate(day: Day, today: Day): string {
  const date = `${Number(day.slice(8))} ${monthName(day)}${yearUnlessCurrent(day, today)}`;
  return `${weekdayName(weekdayOf(day))} ${date}`;
}

/** "Today", "Yesterday" or "Wed 3 Mar". */
export function relativeDate(day: Day, today: Day): string {
  if (day === today) return t("common.today");
  if (day === shiftDay(today, -1)) return t("common.yesterday");
  return `${shortWeekdayName(weekdayOf(day))} ${shortDate(day, today)}`;
}
