import type { Day } from "@habit-coach/core/day";
import { bestStreak, completionBetween, currentStreak } from "@habit-coach/core/habits/stats";
import { isMet, isScheduled, statusOn, type Track } from "@habit-coach/core/habits/track";

import { keptPhrase, missedPhrase } from "../language/habit-names";
import { nounOf } from "../language/habit-wording";
import { capitalised, counted, during, howLongAgo, sayDay, WEEKDAYS } from "../language/wording";
import type { ReportedTrack } from "../reported";
import type { Period } from "../search/calendar";
import type { Fact, Span } from "./fact";
import { type HabitDay, habitDays, missesIn, recentDays } from "./habit-days";

export function habitFact({ habit }: Track, text: string, span?: Span): Fact {
  return { text, habitId: habit.id, span };
}

export function recordFact(
  track: ReportedTrack,
  today: Day,
  days: readonly HabitDay[] = recentDays(track, today),
): Fact {
  if (track.reported && track.habit.scheduleDays.length === 0) return streakFact(track, today);
  if (days.length === 0) return habitFact(track, `There is no record for ${nounOf(track)} yet.`);
  const kept = days.length - missesIn(days).length;
  const scheduled = counted(days.length, "scheduled day");
  const whole = days.length === habitDays(track, today).length;
  const scope = whole ? `${scheduled} so far` : `the last ${scheduled}`;
  return habitFact(track, `You ${keptPhrase(track.habit)} on ${kept} of ${scope}.`, {
    first: days[0]!.day,
    last: today,
  });
}

/** What the request reported of a habit whose latest days the server has not been sent. */
export function unsyncedFacts(track: ReportedTrack, today: Day): Fact[] {
  if (!track.reported || track.habit.scheduleDays.length > 0) return [];
  const text = `The latest days of ${nounOf(track)} have not synced, so only its streaks are up to date.`;
  return [streakFact(track, today), habitFact(track, text)];
}

export function streakFact(track: ReportedTrack, today: Day): Fact {
  const current = counted(track.reported?.currentStreak ?? currentStreak(track, today), "day");
  const best = counted(track.reported?.bestStreak ?? bestStreak(track, today), "day");
  return habitFact(
    track,
    `Your ${track.habit.name} streak is ${current}, and your longest streak is ${best}.`,
  );
}

/** Days on which a do-habit was done although it was not due. */
function extraDays(track: Track, { first, last }: Span): number {
  if (track.habit.kind === "dont") return 0;
  const isExtra = (day: Day): boolean => !isScheduled(track, day) && isMet(track, day);
  return [...track.logs.keys()].filter((day) => day >= first && day <= last && isExtra(day)).length;
}

export function habitPeriodFact(track: Track, period: Period | null, today: Day): Fact {
  const { habit } = track;
  const span = period ?? { first: track.start, last: today };
  const when = capitalised(period ? during(period, today) : `since ${sayDay(track.start, today)}`);
  const { complete, scheduled } = completionBetween(track, span.first, span.last, today);
  const extra = extraDays(track, span);
  if (span.first === span.last && scheduled + extra > 0) {
    const phrase = complete + extra > 0 ? keptPhrase(habit) : missedPhrase(habit);
    return habitFact(track, `${when} you ${phrase}.`, span);
  }
  if (scheduled + extra === 0) {
    const open = statusOn(track, today, today) === "open" && span.last === today;
    const state = open ? "is due and not logged yet" : "had no scheduled day and no log";
    return habitFact(track, `${when}, ${nounOf(track)} ${state}.`, span);
  }
  const share = `${complete} of ${counted(scheduled, "scheduled day")}`;
  const rate = scheduled > 0 ? ` (${Math.round((100 * complete) / scheduled)}%)` : "";
  const kept = extra > 0 ? `${counted(complete + extra, "day")}, including ${share}` : share;
  const missed = scheduled - complete;
  const misses =
    missed > 0 ? `, and ${missedPhrase(habit, "it")} on ${counted(missed, "day")}` : "";
  return habitFact(track, `${when} you ${keptPhrase(habit)} on ${kept}${rate}${misses}.`, span);
}

/** The days on which it was done, or with `missed` was not, oldest first. */
export function occasions(track: Track, missed: boolean, today: Day): Day[] {
  const logged = [...track.logs.keys()].sort();
  if (track.habit.kind === "do" && !missed) return logged.filter((day) => isMet(track, day));
  if (track.habit.kind === "dont" && missed) return logged.filter((day) => !isMet(track, day));
  return habitDays(track, today).flatMap(({ day, kept }) => (kept === missed ? [] : [day]));
}

export function occasionFact(
  track: Track,
  { which, missed, day }: { which: "first" | "last"; missed: boolean; day: Day | undefined },
  today: Day,
): Fact {
  const phrase = missed ? missedPhrase(track.habit) : keptPhrase(track.habit);
  if (!day) return habitFact(track, `I find no day on which you ${phrase}.`);
  const ago = which === "last" ? `, ${howLongAgo(day, today)}` : "";
  return habitFact(track, `You ${which} ${phrase} on ${sayDay(day, today)}${ago}.`);
}

export function weekdayRecordFact(
  track: Track,
  weekday: number,
  days: readonly HabitDay[],
): Fact | null {
  const those = days.filter((day) => day.weekday === weekday);
  if (those.length === 0) return null;
  const share = `${missesIn(those).length} of ${counted(those.length, WEEKDAYS[weekday]!)}`;
  return habitFact(track, `You ${missedPhrase(track.habit)} on ${share}.`);
}

/** How often one miss stayed one miss. */
export function comebackFact(track: Track, today: Day): Fact | null {
  const days = habitDays(track, today);
  const after = days.filter((_, at) => at > 0 && !days[at - 1]!.kept && days[at - 2]?.kept);
  const back = after.filter(({ kept }) => kept).length;
  if (after.length < 3 || back * 2 < after.length) return null;
  return habitFact(
    track,
    `After a lapse you were back to ${nounOf(track)} on the next scheduled day ${back} times out of ${after.length}.`,
  );
}

export function missedRunFact(track: Track, today: Day): Fact | null {
  const days = habitDays(track, today);
  const run = days.length - 1 - days.findLastIndex(({ kept }) => kept);
  if (run < 2) return null;
  return habitFact(
    track,
    `You ${missedPhrase(track.habit)} on the last ${run} scheduled days in a row.`,
  );
}
