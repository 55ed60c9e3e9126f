import { type Day, weekdayOf } from "../day";
import type { Habit, HabitLog } from "../schemas/records";
import { termsOn } from "./terms";

export type Tally = Pick<HabitLog, "count" | "slipped">;

/** A habit with its logs by day: all that a streak, rate or pattern is derived from. */
export interface Track {
  habit: Habit;
  logs: ReadonlyMap<Day, Tally>;
  /** The creation day, or the earliest log if that is earlier. */
  start: Day;
}

/** `off` is a day that does not count; `open` is today, for a do-habit not yet done. */
export type DayStatus = "complete" | "missed" | "open" | "off";

export function creationDay(habit: Habit): Day {
  return habit.createdOn ?? habit.createdAt.slice(0, 10);
}

/** `early` must hold every log from before the creation day. It spares reading the others. */
export function trackOf(
  habit: Habit,
  logs: ReadonlyMap<Day, Tally>,
  early: readonly ReadonlyMap<Day, Tally>[] = [logs],
): Track {
  let start = creationDay(habit);
  for (const part of early) {
    part.forEach((_, day) => {
      const tally = day < start && logs.get(day);
      // An undone log leaves an empty tally behind, which is no history.
      if (tally && (tally.count > 0 || tally.slipped)) start = day;
    });
  }
  return { habit, logs, start };
}

export function tracksOf(habits: readonly Habit[], logs: readonly HabitLog[]): Track[] {
  const byHabit = new Map(habits.map((habit) => [habit.id, new Map<Day, Tally>()]));
  for (const log of logs) byHabit.get(log.habitId)?.set(log.date, log);
  return habits.map((habit) => trackOf(habit, byHabit.get(habit.id) ?? new Map()));
}

/** Whether the day's log meets the habit, scheduled or not. */
export function isMet({ habit, logs }: Track, day: Day): boolean {
  const tally = logs.get(day);
  if (habit.kind === "dont") return !tally?.slipped;
  return (tally?.count ?? 0) >= termsOn(habit, day).targetCount;
}

export function isScheduled(track: Track, day: Day, weekday: number = weekdayOf(day)): boolean {
  if (day < track.start) return false;
  const terms = termsOn(track.habit, day);
  return !terms.archived && terms.scheduleDays.includes(weekday);
}

/** The habits scheduled on `day`: those to do, then those to avoid. */
export function dueOn(tracks: readonly Track[], day: Day): Track[] {
  const due = tracks.filter((track) => isScheduled(track, day));
  return (["do", "dont"] as const).flatMap((kind) =>
    due.filter(({ habit }) => habit.kind === kind),
  );
}

export function statusOn(track: Track, day: Day, today: Day, weekday?: number): DayStatus {
  if (day > today || !isScheduled(track, day, weekday)) return "off";
  if (isMet(track, day)) return "complete";
  return day === today && track.habit.kind === "do" ? "open" : "missed";
}
