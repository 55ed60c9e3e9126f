import { type Day, dayAt, dayRange, shiftDay } from "../day";
import { type Completion, progressOn } from "../habits/stats";
import { dueOn, isMet, type Track } from "../habits/track";
import { reflectionStreak } from "../reflections/streak";

/** How many 04:00s a widget passes correctly with the app closed. */
const DAYS_AHEAD = 7;

/** What the widgets show on one day, if nothing more is logged before it. */
export interface WidgetDay {
  day: Day;
  streak: number;
  reflected: boolean;
  progress: Completion;
  /** A hidden name is null, so that it never reaches the system's storage. */
  habits: { name: string | null; met: boolean }[];
}

export interface WidgetSource {
  tracks: readonly Track[];
  written: { has(day: Day): boolean };
  lockOn: boolean;
  namesDespiteLock: boolean;
}

export function widgetTimeline(source: WidgetSource, today: Day): WidgetDay[] {
  const { tracks, written, lockOn, namesDespiteLock } = source;
  const hidden = lockOn && !namesDespiteLock;
  return dayRange(today, shiftDay(today, DAYS_AHEAD)).map((day) => ({
    day,
    streak: reflectionStreak(written, day),
    reflected: written.has(day),
    progress: progressOn(tracks, day),
    habits: dueOn(tracks, day).map((track) => ({
      name: hidden ? null : track.habit.name,
      met: isMet(track, day),
    })),
  }));
}

/** Null outside the timeline: another day's check marks would mislead. */
export function widgetDayAt(timeline: readonly WidgetDay[], now: Date): WidgetDay | null {
  const today = dayAt(now);
  return timeline.find(({ day }) => day === today) ?? null;
}
