import { type Journal, journalSchema } from "@habit-coach/core/schemas/journal";
import type { Habit, HabitLog, Profile, Reflection } from "@habit-coach/core/schemas/records";

export const PROFILE: Profile = {
  id: "evaluation",
  authUid: "local:evaluation",
  createdAt: "2024-03-10T12:00:00.000Z",
  reminderTime: "21:00",
  autoAdjustReminder: false,
  healthConnected: false,
  appLock: false,
  aiSharing: true,
  tier: "subscriber",
  timezone: "Europe/London",
};

let journalsMade = 0;

/** Each gets its own profile id, since the coach's caches go by it. */
export function journalOf(lists: Partial<Journal>): Journal {
  const profile = { ...PROFILE, id: `${PROFILE.id}-${journalsMade++}` };
  return journalSchema.parse({ ...lists, formatVersion: 1, profile });
}

export function habitFrom(
  {
    name,
    kind,
    scheduleDays,
    targetCount,
  }: Pick<Habit, "name" | "kind" | "scheduleDays" | "targetCount">,
  createdOn: string,
): Habit {
  const createdAt = `${createdOn}T12:00:00.000Z`;
  return { id: name, name, kind, scheduleDays, targetCount, archived: false, createdAt, createdOn };
}

/** A do-habit done in full, or a don't-habit slipped. */
export function logOn({ id, kind, targetCount }: Habit, date: string): HabitLog {
  const tally =
    kind === "do" ? { count: targetCount, slipped: false } : { count: 0, slipped: true };
  return { id: `${id}-${date}`, habitId: id, date, ...tally, loggedAt: `${date}T19:00:00.000Z` };
}

export function entryOn(
  date: string,
  answers: Pick<Reflection, "score" | "win" | "lesson" | "goal" | "goalOutcome">,
): Reflection {
  const completedAt = `${date}T21:00:00.000Z`;
  return {
    id: `entry-${date}`,
    date,
    voiceUsed: false,
    healthWritten: false,
    completedAt,
    ...answers,
  };
}
