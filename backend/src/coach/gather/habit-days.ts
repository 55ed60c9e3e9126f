import { type Day, dayFromNumber, dayNumber, weekdayOfNumber } from "@habit-coach/core/day";
import { statusOn, type Track } from "@habit-coach/core/habits/track";

import { createMemory } from "../remember";
import type { Span } from "./fact";

export interface HabitDay {
  day: Day;
  weekday: number;
  kept: boolean;
}

const RECENT_DAYS = 12;
const RECENT_DAYS_OF_A_DAILY_HABIT = 14;
const rememberDays = createMemory<HabitDay[]>();

/** The scheduled days that are settled, oldest first. */
export function habitDays(track: Track, today: Day): readonly HabitDay[] {
  return rememberDays(track, [today], () => {
    const days: HabitDay[] = [];
    for (let number = dayNumber(track.start), end = dayNumber(today); number <= end; number++) {
      const [day, weekday] = [dayFromNumber(number), weekdayOfNumber(number)];
      const status = statusOn(track, day, today, weekday);
      if (status === "complete" || status === "missed") {
        days.push({ day, weekday, kept: status === "complete" });
      }
    }
    return days;
  });
}

export function recentDays(track: Track, today: Day): readonly HabitDay[] {
  const daily = track.habit.scheduleDays.length === 7;
  return habitDays(track, today).slice(daily ? -RECENT_DAYS_OF_A_DAILY_HABIT : -RECENT_DAYS);
}

export const missesIn = (days: readonly HabitDay[]): HabitDay[] => days.filter(({ kept }) => !kept);

export const keptShare = (days: readonly HabitDay[]): number =>
  days.length === 0 ? 1 : 1 - missesIn(days).length / days.length;

/** The habits with something to go on, the least kept first: lately, or else within `span`. */
export function weakestFirst(tracks: readonly Track[], today: Day, span?: Span): Track[] {
  const daysOf = (track: Track): readonly HabitDay[] =>
    span
      ? habitDays(track, today).filter(({ day }) => day >= span.first && day <= span.last)
      : recentDays(track, today);
  return tracks
    .filter((track) => daysOf(track).length > 0)
    .sort((a, b) => keptShare(daysOf(a)) - keptShare(daysOf(b)));
}
