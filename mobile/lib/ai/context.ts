import { dayAt, localTimeOf } from "@habit-coach/core/day";
import { bestStreak, currentStreak } from "@habit-coach/core/habits/stats";
import { LIMITS } from "@habit-coach/core/limits";
import type { CoachRequest } from "@habit-coach/core/schemas/ai";
import { getLocales } from "expo-localization";

import { getRecords, getTracks } from "@/lib/store/records";

type Context = Pick<CoachRequest, "now" | "region" | "reflections" | "habitStats">;

// A character takes up to three bytes, and the rest of the request needs room too.
const MOST_CHARACTERS = LIMITS.syncBytes / 4;

/** What every AI request carries, read when it is sent rather than when it was queued. */
export function requestContext(): Context {
  const now = localTimeOf(new Date());
  const today = dayAt(now);
  const reflections = [...getRecords("Reflection").values()]
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .slice(-LIMITS.recentReflections)
    .map(({ photoPath: _photo, conflictCopies: _copies, ...reflection }) => reflection);
  // The server still reads those left out, from the synced journal.
  while (JSON.stringify(reflections).length > MOST_CHARACTERS) reflections.shift();
  const habitStats = getTracks()
    .slice(0, LIMITS.habits)
    .map((track) => ({
      id: track.habit.id,
      currentStreak: currentStreak(track, today),
      bestStreak: bestStreak(track, today),
    }));
  return { now, region: getLocales()[0].regionCode, reflections, habitStats };
}
