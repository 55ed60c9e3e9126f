import { daysEndingOn } from "@habit-coach/core/day";
import { statusOn, type Track } from "@habit-coach/core/habits/track";
import { findPatterns, type FoundPattern } from "@habit-coach/core/patterns/find";
import { reflectionStreak } from "@habit-coach/core/reflections/streak";

import { activeTracks, type History } from "../history";
import { keptPhrase } from "../language/habit-names";
import { counted, listed, oneDecimal } from "../language/wording";
import { createMemory } from "../remember";
import * as commitments from "./commitment-facts";
import { weakWeekday } from "./diagnosis";
import { type Fact, present } from "./fact";
import * as habits from "./habit-facts";
import * as scores from "./score-facts";

export interface PatternFact extends Fact {
  pattern: FoundPattern;
}

export function patternFacts({ tracks, entries, today }: History): PatternFact[] {
  return findPatterns(tracks, entries, today).map((pattern) => {
    const { habit } = tracks.find((track) => track.habit.id === pattern.habitId)!;
    const others = pattern.otherDaysAreOff ? "on its days off" : "on other days";
    const caveat = pattern.firm ? "" : ", though that is only an early signal";
    return {
      pattern,
      habitId: habit.id,
      text: `On days you ${keptPhrase(habit)} your average score is ${oneDecimal(pattern.completeMean)}, against ${oneDecimal(pattern.otherMean)} ${others}${caveat}.`,
    };
  });
}

export function reflectionStreakFact({ entryOn, today }: History): Fact {
  const streak = counted(reflectionStreak(entryOn, today), "night");
  return { text: `Your reflection streak is ${streak}.` };
}

export function dueToday(history: History): Track[] {
  const { today } = history;
  return activeTracks(history).filter((track) => statusOn(track, today, today) === "open");
}

export function dueTodayFact(history: History): Fact | null {
  const names = dueToday(history).map(({ habit }) => habit.name);
  return names.length > 0 ? { text: `Still to do today: ${listed(names)}.` } : null;
}

export function habitSummary(track: Track, { today }: History): Fact[] {
  return [habits.recordFact(track, today), habits.streakFact(track, today)];
}

export function habitDetail(track: Track, { today }: History): Fact[] {
  const last = (missed: boolean): Fact =>
    habits.occasionFact(
      track,
      { which: "last", missed, day: habits.occasions(track, missed, today).at(-1) },
      today,
    );
  return present([
    ...(weakWeekday(track, today)?.facts ?? []),
    habits.missedRunFact(track, today),
    last(true),
    last(false),
    habits.habitPeriodFact(track, null, today),
    habits.comebackFact(track, today),
  ]);
}

function computeStanding(history: History): Fact[] {
  const { today, entries } = history;
  const tracks = activeTracks(history);
  const month = scores.lastDays(30, today);
  const isLong = entries.some(({ date }) => date < daysEndingOn(today, 7)[0]!);
  return present([
    scores.meanFact(history, null),
    ...(isLong ? scores.trendFacts(history, scores.lastDays(7, today)) : []),
    ...commitments.duePlanFacts(history),
    dueTodayFact(history),
    ...tracks.flatMap((track) => habits.unsyncedFacts(track, today)),
    ...tracks.map((track) => habits.recordFact(track, today)),
    ...patternFacts(history),
    ...commitments.unkeptGoalFacts(history),
    commitments.goalRecordFact(history, month, "In the last 30 days"),
    reflectionStreakFact(history),
    ...tracks.map((track) => weakWeekday(track, today)?.facts.at(-1)),
    ...tracks.map((track) => habits.streakFact(track, today)),
    ...commitments.recurringLessonFacts(history),
    ...commitments.otherPlanFacts(history),
    scores.extremeWeekdayFact(entries, "best"),
    scores.extremeWeekdayFact(entries, "worst"),
    ...(isLong ? scores.trendFacts(history, month) : []),
    ...tracks.map((track) => habits.habitPeriodFact(track, null, today)),
  ]);
}

const rememberStanding = createMemory<Fact[]>();

/** What holds whatever the message is, the most useful first. */
export function standingFacts(history: History): Fact[] {
  const { entries, tracks, journal } = history;
  return rememberStanding(entries, [tracks, journal.plans], () => computeStanding(history));
}
