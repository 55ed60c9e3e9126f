import { type Day, dayFromNumber, dayNumber, shiftDay, weekdayOfNumber } from "../day";
import { type DayStatus, isMet, isScheduled, statusOn, type Track } from "./track";

export interface Completion {
  complete: number;
  scheduled: number;
}

/** Visits the days from `last` back to `first` until `visit` returns false. */
function walkBack(
  track: Track,
  { first, last, today }: { first: Day; last: Day; today: Day },
  visit: (status: DayStatus) => boolean | void,
): void {
  const stop = dayNumber(first > track.start ? first : track.start);
  for (let number = dayNumber(last); number >= stop; number--) {
    const status = statusOn(track, dayFromNumber(number), today, weekdayOfNumber(number));
    if (visit(status) === false) return;
  }
}

export function currentStreak(track: Track, today: Day): number {
  let streak = 0;
  walkBack(track, { first: track.start, last: today, today }, (status) => {
    if (status === "complete") streak++;
    return status !== "missed";
  });
  return streak;
}

export function bestStreak(track: Track, today: Day): number {
  let best = 0;
  let run = 0;
  walkBack(track, { first: track.start, last: today, today }, (status) => {
    if (status === "complete") best = Math.max(best, ++run);
    if (status === "missed") run = 0;
  });
  return best;
}

/** Complete and scheduled days from `first` to `last`, leaving out an open today. */
export function completionBetween(track: Track, first: Day, last: Day, today: Day): Completion {
  const completion = { complete: 0, scheduled: 0 };
  walkBack(track, { first, last, today }, (status) => {
    if (status === "complete") completion.complete++;
    if (status === "complete" || status === "missed") completion.scheduled++;
  });
  return completion;
}

/** From 0 to 1 over the `days` days up to `last`, or null when none of them counts. */
export function rateOver(track: Track, days: number, today: Day, last: Day = today): number | null {
  const { complete, scheduled } = completionBetween(track, shiftDay(last, 1 - days), last, today);
  return scheduled === 0 ? null : complete / scheduled;
}

/** The ring: completed do-habits out of those scheduled on `day`. */
export function progressOn(tracks: readonly Track[], day: Day): Completion {
  const due = tracks.filter((track) => track.habit.kind === "do" && isScheduled(track, day));
  return { complete: due.filter((track) => isMet(track, day)).length, scheduled: due.length };
}

/** Days with something logged; an undone log does not count. */
export function countLogs({ logs }: Track): number {
  return [...logs.values()].filter(({ count, slipped }) => count > 0 || slipped).length;
}

/** A don't-habit gains history with every day that passes, logged or not. */
export function hasHistory(track: Track, today: Day): boolean {
  return countLogs(track) > 0 || (track.habit.kind === "dont" && track.start < today);
}
