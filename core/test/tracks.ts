import { EVERY_WEEKDAY } from "../src/day";
import { trackOf } from "../src/habits/track";

/** 1 March 2027 is a Monday. */
export const march = (date: number) => `2027-03-${String(date).padStart(2, "0")}`;

export function habitFrom(createdOn: string, fields = {}) {
  return {
    id: "habit",
    name: "Habit",
    kind: "do" as const,
    scheduleDays: [...EVERY_WEEKDAY],
    targetCount: 1,
    archived: false,
    createdAt: `${createdOn}T12:00:00Z`,
    createdOn,
    ...fields,
  };
}

/** A do-habit is done once on each of `days`; a don't-habit slips on them. */
export function logged(habit, days: string[]) {
  const tally = habit.kind === "do" ? { count: 1, slipped: false } : { count: 0, slipped: true };
  return trackOf(habit, new Map(days.map((day) => [day, tally])));
}
