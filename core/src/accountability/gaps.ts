import type { Commitment } from "../commitments";
import { type Day, shiftDay } from "../day";
import { statusOn, type Track } from "../habits/track";
import type { Habit } from "../schemas/records";
import { contentWords } from "../words";

/** A goal that names a habit, where the habit's log for the next day says otherwise. */
export interface Gap {
  commitment: Commitment;
  habit: Habit;
}

const GAP_DAYS = 7;

// These say when or how much, and would tie "Morning run" to every goal about a morning.
const INCIDENTAL = new Set(
  `morning afternoon evening night daily day early late minute min hour page step glass km mile
  time avoid stop less`.split(/\s+/),
);
const CALLING_OFF = /\b(skip\w*|rest|no|not|don['’]?t|instead|day off)\b/i;

function stemOf(word: string): string {
  const stem = word.replace(/(?<=.{3})(ing|ion|ed|es|(?<!s)s|e)$/, "");
  return stem.replace(/(.)\1$/, "$1");
}

const INCIDENTAL_STEMS = new Set([...INCIDENTAL].map(stemOf));

function stemsOf(text: string): string[] {
  return contentWords(text)
    .map(stemOf)
    .filter((stem) => !INCIDENTAL_STEMS.has(stem) && !/^\d/.test(stem));
}

/** Strict on purpose: a wrong accusation costs more than a gap that goes unnamed. */
export function goalNamesHabit(goal: string, habit: Pick<Habit, "name" | "kind">): boolean {
  if (habit.kind === "do" && CALLING_OFF.test(goal)) return false;
  const inGoal = new Set(stemsOf(goal));
  const inName = stemsOf(habit.name);
  return inName.filter((stem) => inGoal.has(stem)).length > inName.length / 2;
}

/** The latest gap of the past week. Today is left out, since it can still be put right. */
export function latestGap(
  commitments: readonly Commitment[],
  tracks: readonly Track[],
  today: Day,
): Gap | null {
  const since = shiftDay(today, -GAP_DAYS);
  const recent = commitments.filter(({ dueOn }) => dueOn >= since && dueOn < today);
  for (const commitment of recent.reverse()) {
    // Someone who has owned the miss does not need it pointed out.
    if (commitment.outcome === "missed" || commitment.outcome === "partly") continue;
    const track = tracks.find(
      (candidate) =>
        !candidate.habit.archived &&
        statusOn(candidate, commitment.dueOn, today) === "missed" &&
        goalNamesHabit(commitment.goal, candidate.habit),
    );
    if (track) return { commitment, habit: track.habit };
  }
  return null;
}
