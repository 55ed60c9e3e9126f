import type { PlaybookId } from "../coaching";
import { type Day, daysEndingOn, shiftDay, weekdayOf } from "../day";
import { completionBetween } from "../habits/stats";
import { statusOn, type Track } from "../habits/track";
import { REFLECTIONS_FOR_PATTERNS } from "../patterns/find";
import { LOW_SCORE } from "../reflections/answers";
import type { Reflection } from "../schemas/records";

/** A first message that the user's own record makes worth sending. */
export interface Starter {
  kind: "slip" | "missed" | "hard-day" | "week" | "best-days" | "latest-entry" | "first-aim";
  playbook?: PlaybookId;
  habit?: string;
  date?: Day;
  score?: number;
}

const MOST_STARTERS = 3;
const MISSES_THAT_RECUR = 3;
const MONDAY = 1;

function recentSlip(tracks: readonly Track[], today: Day): Starter | undefined {
  const track = tracks.find(
    (candidate) =>
      candidate.habit.kind === "dont" &&
      daysEndingOn(today, 2).some((day) => statusOn(candidate, day, today) === "missed"),
  );
  return track && { kind: "slip", habit: track.habit.name, playbook: "lapse-recovery" };
}

function mostMissed(tracks: readonly Track[], today: Day): Starter | undefined {
  const [worst] = tracks
    .filter(({ habit }) => habit.kind === "do")
    .map((track) => {
      const { complete, scheduled } = completionBetween(track, shiftDay(today, -13), today, today);
      return { habit: track.habit.name, misses: scheduled - complete, scheduled };
    })
    .filter(({ misses }) => misses >= MISSES_THAT_RECUR)
    .sort((a, b) => b.misses / b.scheduled - a.misses / a.scheduled);
  return worst && { kind: "missed", habit: worst.habit };
}

/** Up to three, the most pressing first. There is always at least one. */
export function startersFor(
  reflections: ReadonlyMap<Day, Reflection>,
  tracks: readonly Track[],
  today: Day,
): Starter[] {
  const active = tracks.filter(({ habit }) => !habit.archived);
  const week = daysEndingOn(today, 8).flatMap((day) => reflections.get(day) ?? []);
  const latest = week.at(-1);
  const hard = latest && latest.score <= LOW_SCORE && latest.date >= shiftDay(today, -2);
  const candidates: (Starter | false | undefined)[] = [
    recentSlip(active, today),
    hard && { kind: "hard-day", date: latest.date, score: latest.score, playbook: "scaling" },
    weekdayOf(today) === MONDAY && week.length >= 3 && { kind: "week", playbook: "weekly-review" },
    mostMissed(active, today),
    reflections.size >= REFLECTIONS_FOR_PATTERNS && { kind: "best-days" },
    latest && !hard && { kind: "latest-entry", date: latest.date },
    { kind: "first-aim", playbook: "grow" },
  ];
  return candidates.filter((starter) => !!starter).slice(0, MOST_STARTERS);
}
