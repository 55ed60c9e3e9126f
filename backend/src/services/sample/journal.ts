import { readFileSync } from "node:fs";

import { type Day, dayRange, mondayOf, shiftDay } from "@habit-coach/core/day";
import {
  type Journal,
  JOURNAL_FORMAT_VERSION,
  journalSchema,
} from "@habit-coach/core/schemas/journal";
import type { Habit, Profile, Reflection } from "@habit-coach/core/schemas/records";
import { derivedId, logKey } from "@habit-coach/core/sync/keys";

import { assetPath } from "../../assets";

/** A model-written diary with no dates: whole weeks of days, the first a Monday. */
export interface SampleStory {
  collections: { key: string; name: string }[];
  habits: ({ key: string; collection: string } & Pick<
    Habit,
    "name" | "kind" | "scheduleDays" | "targetCount"
  >)[];
  days: {
    done: string[];
    slipped: string[];
    reflection: Pick<Reflection, "score" | "win" | "lesson" | "goal" | "goalOutcome"> | null;
  }[];
}

export function readSampleStory(): SampleStory {
  return JSON.parse(readFileSync(assetPath("sample-journal.json"), "utf8"));
}

/** The story as `profile`'s journal, moved by whole weeks and cut so that it ends yesterday. */
export function sampleJournal(story: SampleStory, profile: Profile, today: Day): Journal {
  const yesterday = shiftDay(today, -1);
  const firstDay = shiftDay(mondayOf(yesterday), 7 - story.days.length);
  const days = dayRange(firstDay, yesterday).map((date, index) => ({
    date,
    ...story.days[index]!,
  }));
  const eveningOf = (date: Day): string => `${date}T21:00:00.000Z`;
  // A minute apart, since habits are listed in the order of their creation.
  const madeAt = (order: number): string =>
    new Date(Date.parse(firstDay) + (8 * 60 + order) * 60_000).toISOString();
  const profileId = profile.id;
  const targets = new Map(story.habits.map(({ key, targetCount }) => [key, targetCount]));

  return journalSchema.parse({
    formatVersion: JOURNAL_FORMAT_VERSION,
    profile,
    collections: story.collections.map(({ key, name }, order) => ({
      id: key,
      profileId,
      name,
      order,
      updatedAt: madeAt(order),
    })),
    habits: story.habits.map(({ key, collection, ...habit }, order) => ({
      ...habit,
      id: key,
      profileId,
      collectionId: collection,
      archived: false,
      createdOn: firstDay,
      createdAt: madeAt(order),
      updatedAt: madeAt(order),
    })),
    habitLogs: days.flatMap(({ date, done, slipped }) =>
      [...done, ...slipped].map((habitId) => ({
        id: logKey(habitId, date),
        habitId,
        date,
        count: done.includes(habitId) ? targets.get(habitId) : 0,
        slipped: slipped.includes(habitId),
        loggedAt: eveningOf(date),
      })),
    ),
    reflections: days
      .filter(({ reflection }) => reflection)
      .map(({ date, reflection }) => ({
        ...reflection,
        id: derivedId("Reflection", profileId, date),
        profileId,
        date,
        voiceUsed: false,
        // Nobody spent these minutes, so none may reach a real health store.
        healthWritten: true,
        completedAt: eveningOf(date),
        firstCompletedAt: eveningOf(date),
      })),
  });
}
