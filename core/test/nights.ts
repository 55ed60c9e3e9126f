import { shiftDay } from "../src/day";
import { trackOf } from "../src/habits/track";
import type { Reflection } from "../src/schemas/records";

export const SEEDED = { seed: 3, numRuns: 200 };

export function night(date: string, fields: Partial<Reflection> = {}): Reflection {
  const blank = { score: 6, win: "", lesson: "", goal: "", voiceUsed: false, healthWritten: false };
  return { id: date, date, completedAt: `${date}T21:00:00.000Z`, ...blank, ...fields };
}

export function byDate(entries: Reflection[]) {
  return new Map(entries.map((entry) => [entry.date, entry]));
}

/** Nights that end on `last`, with null for one not written. */
export function scored(last: string, scores: (number | null)[]) {
  return byDate(
    scores.flatMap((score, index) =>
      score === null ? [] : night(shiftDay(last, index + 1 - scores.length), { score }),
    ),
  );
}

/** A daily habit since 1 March 2027, logged (or slipped) on `days`. */
export function daily(
  name: string,
  kind: "do" | "dont",
  days: string[],
  scheduleDays = [0, 1, 2, 3, 4, 5, 6],
) {
  const habit = {
    id: name,
    name,
    kind,
    scheduleDays,
    targetCount: 1,
    archived: false,
    createdAt: "2027-03-01T12:00:00.000Z",
  };
  const tally = { count: Number(kind === "do"), slipped: kind === "dont" };
  return trackOf(habit, new Map(days.map((day) => [day, tally])));
}
