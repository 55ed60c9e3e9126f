import { commitmentsOf, unkeptGoals } from "../commitments";
import { type Day, dayNumber, daysBetween, daysEndingOn, shiftDay, weekdayOf } from "../day";
import { currentStreak } from "../habits/stats";
import { statusOn, type Track } from "../habits/track";
import type { Reflection } from "../schemas/records";
import { LOW_SCORE, meanScore, type Nights } from "./answers";
import { reflectionStreak } from "./streak";

export type Observation =
  | { kind: "first" }
  | { kind: "count"; count: number }
  | { kind: "recovers"; better: number; count: number }
  | { kind: "milestone"; count: number }
  | { kind: "highest"; count: number }
  | { kind: "highestSince"; since: Day }
  | { kind: "rebound"; points: number }
  | { kind: "keptGoals"; count: number }
  | { kind: "keptAtLast"; count: number }
  | { kind: "bestOfWeek" }
  | { kind: "habitStreak"; habit: string; avoided: boolean; count: number }
  | { kind: "weekday"; weekday: number; mean: number; count: number }
  | { kind: "average"; mean: number; count: number };

interface Evidence {
  entry: Reflection;
  nights: Nights;
  /** The entries before `entry`, in any order. */
  earlier: readonly Reflection[];
  tracks: readonly Track[];
}

type Finder = (evidence: Evidence) => Observation | null;

const MILESTONES = [7, 14, 30, 50, 100, 200, 365, 500, 730, 1000];
const FEWEST_CASES = 3;
const FEWEST_FOR_A_RECORD = 7;
const REBOUND_POINTS = 3;
const WEEKS_COMPARED = 8;
const DAYS_AVERAGED = 30;

const nightsBefore = (date: Day, nights: Nights, days: number): Reflection[] =>
  daysEndingOn(shiftDay(date, -1), days).flatMap((day) => nights.get(day) ?? []);

const recovers: Finder = ({ earlier, nights }) => {
  const followed = earlier.flatMap(({ date, score }) => {
    const next = score <= LOW_SCORE && nights.get(shiftDay(date, 1));
    return next ? next.score > score : [];
  });
  const better = followed.filter(Boolean).length;
  const usual = followed.length >= FEWEST_CASES && better * 2 > followed.length;
  return usual ? { kind: "recovers", better, count: followed.length } : null;
};

const milestone: Finder = ({ entry, nights }) => {
  const count = reflectionStreak(nights, entry.date);
  return MILESTONES.includes(count) ? { kind: "milestone", count } : null;
};

const highest: Finder = ({ entry, earlier }) => {
  let since = "";
  for (const { date, score } of earlier) if (score >= entry.score && date > since) since = date;
  const count = earlier.filter(({ date }) => date > since).length + 1;
  if (count < FEWEST_FOR_A_RECORD) return null;
  return since ? { kind: "highestSince", since } : { kind: "highest", count };
};

const rebound: Finder = ({ entry, nights }) => {
  const points = entry.score - (nights.get(shiftDay(entry.date, -1))?.score ?? entry.score);
  return points >= REBOUND_POINTS ? { kind: "rebound", points } : null;
};

const keptGoals: Finder = ({ entry, nights }) => {
  let count = 0;
  while (nights.get(shiftDay(entry.date, -count))?.goalOutcome === "kept") count++;
  return count >= 2 ? { kind: "keptGoals", count } : null;
};

const keptAtLast: Finder = ({ entry, nights }) => {
  if (entry.goalOutcome !== "kept") return null;
  const lastNight = shiftDay(entry.date, -1);
  const tries = unkeptGoals(commitmentsOf(nightsBefore(entry.date, nights, DAYS_AVERAGED))).find(
    (goals) => goals.at(-1)!.setOn === lastNight,
  );
  return tries ? { kind: "keptAtLast", count: tries.length } : null;
};

const bestOfWeek: Finder = ({ entry, nights }) => {
  const others = nightsBefore(entry.date, nights, 6);
  const best = others.length >= FEWEST_CASES && others.every(({ score }) => score < entry.score);
  return best ? { kind: "bestOfWeek" } : null;
};

const habitStreak: Finder = ({ entry: { date }, tracks }) => {
  const done = tracks.filter((track) => statusOn(track, date, date) === "complete");
  const track = done[dayNumber(date) % done.length];
  const count = track ? currentStreak(track, date) : 0;
  if (!track || count < FEWEST_CASES) return null;
  const { name, kind } = track.habit;
  return { kind: "habitStreak", habit: name, avoided: kind === "dont", count };
};

const weekday: Finder = ({ entry: { date }, earlier }) => {
  const same = earlier.filter((night) => {
    const gap = daysBetween(night.date, date);
    return gap % 7 === 0 && gap <= WEEKS_COMPARED * 7;
  });
  if (same.length < FEWEST_CASES) return null;
  return { kind: "weekday", weekday: weekdayOf(date), mean: meanScore(same)!, count: same.length };
};

const average: Finder = ({ entry, nights }) => {
  const recent = nightsBefore(entry.date, nights, DAYS_AVERAGED);
  if (recent.length < FEWEST_CASES) return null;
  return { kind: "average", mean: meanScore(recent)!, count: recent.length };
};

/** One true thing about `entry`, from the history up to its date. */
export function observe(entry: Reflection, nights: Nights, tracks: readonly Track[]): Observation {
  const earlier = [...nights.values()].filter(({ date }) => date < entry.date);
  if (earlier.length === 0) return { kind: "first" };

  const evidence = { entry, nights, earlier, tracks };
  const find = (finders: Finder[]): Observation[] =>
    finders.flatMap((finder) => finder(evidence) ?? []);
  // A hard day is never measured against better ones.
  const hard = entry.score <= LOW_SCORE;
  const [rare] = find([
    keptAtLast,
    ...(hard ? [recovers, milestone] : [milestone, highest, rebound, bestOfWeek]),
  ]);
  if (rare) return rare;

  // These hold on most nights, so they take turns.
  const usual = find(hard ? [keptGoals, habitStreak] : [keptGoals, habitStreak, weekday, average]);
  return (
    usual[dayNumber(entry.date) % usual.length] ?? { kind: "count", count: earlier.length + 1 }
  );
}
