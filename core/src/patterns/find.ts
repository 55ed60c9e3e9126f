import { type Day, weekdayOf } from "../day";
import { termsOn } from "../habits/terms";
import { isMet, isScheduled, type Track } from "../habits/track";
import type { Reflection } from "../schemas/records";
import { chanceOfGap, total } from "./significance";

export const REFLECTIONS_FOR_PATTERNS = 7;
const DAYS_IN_EACH_GROUP = 3;
const SHOWN_EACH_WAY = 3;
const FALSE_ALARM_RATE = 0.05;

export interface FoundPattern {
  habitId: string;
  direction: "best" | "worst";
  lift: number;
  /** Significant among the habit's scheduled days, allowing for the number of habits. */
  firm: boolean;
  completeMean: number;
  otherMean: number;
  completeDays: number;
  otherDays: number;
  /** None of the other days was a scheduled one. */
  otherDaysAreOff: boolean;
}

interface Night {
  date: Day;
  weekday: number;
  score: number;
}

interface Groups {
  complete: number[];
  other: number[];
  scheduledComplete: number[];
  scheduledMissed: number[];
}

function groupScores(track: Track, nights: readonly Night[]): Groups {
  const groups: Groups = { complete: [], other: [], scheduledComplete: [], scheduledMissed: [] };
  for (const { date, weekday, score } of nights) {
    if (date < track.start || termsOn(track.habit, date).archived) continue;
    const scheduled = isScheduled(track, date, weekday);
    const complete = isMet(track, date) && (scheduled || track.habit.kind === "do");
    (complete ? groups.complete : groups.other).push(score);
    if (scheduled) (complete ? groups.scheduledComplete : groups.scheduledMissed).push(score);
  }
  return groups;
}

function patternOf(track: Track, nights: readonly Night[], habitCount: number): FoundPattern[] {
  const { complete, other, scheduledComplete, scheduledMissed } = groupScores(track, nights);
  if (Math.min(complete.length, other.length) < DAYS_IN_EACH_GROUP) return [];

  // In integers, so that a lift of exactly 1 is not lost to rounding.
  const gap = total(complete) * other.length - total(other) * complete.length;
  const scale = complete.length * other.length;
  if (Math.abs(gap) < scale) return [];

  const oneSided =
    gap > 0
      ? chanceOfGap(scheduledComplete, scheduledMissed)
      : chanceOfGap(scheduledMissed, scheduledComplete);
  return [
    {
      habitId: track.habit.id,
      direction: gap > 0 ? "best" : "worst",
      lift: gap / scale,
      firm: 2 * oneSided * habitCount <= FALSE_ALARM_RATE,
      completeMean: total(complete) / complete.length,
      otherMean: total(other) / other.length,
      completeDays: complete.length,
      otherDays: other.length,
      otherDaysAreOff: scheduledMissed.length === 0,
    },
  ];
}

/** The habits that go with better days, then those that go with worse, strongest first. */
export function findPatterns(
  tracks: readonly Track[],
  reflections: Iterable<Pick<Reflection, "date" | "score">>,
  today: Day,
): FoundPattern[] {
  const nights = [...reflections]
    .filter(({ date }) => date <= today)
    .map(({ date, score }) => ({ date, score, weekday: weekdayOf(date) }));
  if (nights.length < REFLECTIONS_FOR_PATTERNS) return [];

  const active = tracks.filter((track) => !track.habit.archived);
  const found = active
    .flatMap((track) => patternOf(track, nights, active.length))
    .sort((a, b) => Math.abs(b.lift) - Math.abs(a.lift) || (a.habitId < b.habitId ? -1 : 1));
  return (["best", "worst"] as const).flatMap((direction) =>
    found.filter((pattern) => pattern.direction === direction).slice(0, SHOWN_EACH_WAY),
  );
}
