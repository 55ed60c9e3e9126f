import { type Day, shiftDay } from "@habit-coach/core/day";
import { bestStreak, currentStreak } from "@habit-coach/core/habits/stats";
import { withTerms } from "@habit-coach/core/habits/terms";
import { type Track, trackOf } from "@habit-coach/core/habits/track";
import type { HabitStats } from "@habit-coach/core/schemas/ai";

/** A track whose streaks may come from the request, because the synced log is behind them. */
export interface ReportedTrack extends Track {
  reported?: HabitStats;
}

function unknownTrack(stats: HabitStats, at: number, today: Day): ReportedTrack {
  const { id, kind = "do" } = stats;
  const name = stats.name ?? (/^[a-z _-]{3,40}$/i.test(id) ? id : `Habit ${at + 1}`);
  const terms = { scheduleDays: [], targetCount: 1, archived: false };
  const habit = { id, name, kind, ...terms, createdAt: `${today}T00:00:00Z` };
  return { ...trackOf(habit, new Map()), reported: stats };
}

/** The days after the last synced log are unknown, so they count as neither kept nor missed. */
function behind(track: Track, stats: HabitStats): ReportedTrack {
  const lastLogged = [...track.logs.keys()].sort().at(-1);
  const unknownFrom = lastLogged ? shiftDay(lastLogged, 1) : track.start;
  const habit = withTerms(track.habit, { scheduleDays: [] }, unknownFrom, track.start);
  return { ...track, habit, reported: stats };
}

/** The synced tracks, corrected by the stats that a request carries. The same list if they agree. */
export function withReported(
  tracks: readonly Track[],
  carried: readonly HabitStats[],
  today: Day,
): readonly ReportedTrack[] {
  const corrected = tracks.map((track) => {
    const stats = carried.find(({ id }) => id === track.habit.id);
    if (!stats) return track;
    if (stats.currentStreak !== currentStreak(track, today)) return behind(track, stats);
    return stats.bestStreak === bestStreak(track, today) ? track : { ...track, reported: stats };
  });
  const unknown = carried.flatMap((stats, at) =>
    tracks.some(({ habit }) => habit.id === stats.id) ? [] : [unknownTrack(stats, at, today)],
  );
  const all = [...corrected, ...unknown];
  return all.every((track, at) => track === tracks[at]) ? tracks : all;
}
