import type { Outcome } from "../coaching";
import { type Day, dayNumber, shiftDay } from "../day";
import { isMet, isScheduled, type Track } from "../habits/track";
import { HIGH_SCORE, LOW_SCORE, type Question } from "./answers";

const ANY_DAY = {
  win: ["resisted", "better", "kindness", "moment"],
  lesson: ["mend", "upToYou", "temper", "advice", "attention"],
  goal: ["oneThing", "obstacle", "putOff", "person"],
} as const;

export interface Nudge {
  key:
    | (typeof ANY_DAY)[Question][number]
    | `${Question}${"Low" | "High"}`
    | "winHabit"
    | "winGoal"
    | "lessonSlip"
    | "lessonMissed"
    | "lessonGoal"
    | "goalSlip"
    | "goalMissed";
  /** The name of the habit that it asks about. */
  habit?: string;
}

export interface NudgeDay {
  date: Day;
  score: number | null;
  goalOutcome: Outcome | null;
  tracks: readonly Track[];
}

/** Prompts for `question`, those that fit the day first. Never empty. */
export function nudgesFor(question: Question, day: NudgeDay): Nudge[] {
  const { date, score, goalOutcome, tracks } = day;
  const due = tracks.filter((track) => isScheduled(track, date));
  const find = (kind: "do" | "dont", met: boolean): Track[] =>
    due.filter((track) => track.habit.kind === kind && isMet(track, date) === met);
  const about = (key: Nudge["key"], [track]: Track[]): Nudge[] =>
    track ? [{ key, habit: track.habit.name }] : [];
  const when = (fits: boolean, key: Nudge["key"]): Nudge[] => (fits ? [{ key }] : []);

  const slipped = find("dont", false);
  const missed = find("do", false);
  const low = when(score !== null && score <= LOW_SCORE, `${question}Low`);
  const high = when(score !== null && score >= HIGH_SCORE, `${question}High`);
  const dueTomorrow = (track: Track): boolean => isScheduled(track, shiftDay(date, 1));
  const fitting = {
    win: [
      ...low,
      ...when(goalOutcome === "kept", "winGoal"),
      ...high,
      ...about("winHabit", find("do", true)),
    ],
    lesson: [
      ...about("lessonSlip", slipped),
      ...low,
      ...when(goalOutcome === "missed" || goalOutcome === "partly", "lessonGoal"),
      ...high,
      ...about("lessonMissed", missed),
    ],
    goal: [
      ...about("goalSlip", slipped.filter(dueTomorrow)),
      ...low,
      ...about("goalMissed", missed.filter(dueTomorrow)),
      ...high,
    ],
  }[question];

  // A different one leads each night.
  const general = ANY_DAY[question];
  const rotated = general.map((_, index) =>
    general.at((index + dayNumber(date)) % general.length)!,
  );
  return [...fitting, ...rotated.map((key) => ({ key }))];
}
