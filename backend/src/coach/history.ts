import { type Day, dayAt, type LocalTime } from "@habit-coach/core/day";
import { type Track, tracksOf } from "@habit-coach/core/habits/track";
import { answersText } from "@habit-coach/core/safety/recent";
import type { HabitStats } from "@habit-coach/core/schemas/ai";
import type { Journal } from "@habit-coach/core/schemas/journal";
import type { CoachMessage, Reflection } from "@habit-coach/core/schemas/records";

import { createMemory } from "./remember";
import { withReported } from "./reported";
import type { Searchable } from "./search/search";
import { localTimeIn } from "./time-zone";

/** A journal as it stood on one day, indexed for the coach. */
export interface History {
  journal: Journal;
  now: LocalTime;
  today: Day;
  /** Oldest first, one a date. */
  entries: readonly Reflection[];
  entryOn: ReadonlyMap<Day, Reflection>;
  tracks: readonly Track[];
  /** Oldest first, each with its `date`. */
  messages: readonly (CoachMessage & { date: Day })[];
}

function latestOfEach<T>(
  records: readonly T[],
  keyOf: (record: T) => string,
  stampOf: (record: T) => string,
): Map<string, T> {
  const latest = new Map<string, T>();
  for (const record of records) {
    const key = keyOf(record);
    const other = latest.get(key);
    if (!other || Date.parse(stampOf(record)) >= Date.parse(stampOf(other))) {
      latest.set(key, record);
    }
  }
  return latest;
}

const rememberEntries = createMemory<Pick<History, "entries" | "entryOn">>();
const rememberTracks = createMemory<Track[]>();

export function historyOf(
  journal: Journal,
  now: LocalTime,
  carried: readonly HabitStats[] = [],
): History {
  const { reflections, habits, habitLogs, profile } = journal;
  const today = dayAt(now);
  const dayOf = (instant: string): Day => dayAt(localTimeIn(profile.timezone, new Date(instant)));

  const written = rememberEntries(reflections, [today], () => {
    const past = reflections.filter(({ date }) => date <= today);
    const entryOn = latestOfEach(
      past,
      ({ date }) => date,
      ({ completedAt }) => completedAt,
    );
    return { entryOn, entries: [...entryOn.values()].sort((a, b) => (a.date < b.date ? -1 : 1)) };
  });
  const tracks = rememberTracks(habitLogs, [today, habits, profile.timezone], () => {
    const past = habitLogs.filter(({ date }) => date <= today);
    const logs = latestOfEach(
      past,
      ({ habitId, date }) => date + habitId,
      ({ loggedAt }) => loggedAt,
    );
    const dated = habits.map((habit) => ({
      ...habit,
      createdOn: habit.createdOn ?? dayOf(habit.createdAt),
    }));
    return tracksOf(dated, [...logs.values()]);
  });
  const messages = journal.coachMessages
    .map((message) => ({ ...message, date: message.date ?? dayOf(message.createdAt) }))
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  return {
    journal,
    now,
    today,
    ...written,
    tracks: withReported(tracks, carried, today),
    messages,
  };
}

export function entriesBetween({ entries }: History, first: Day, last: Day): Reflection[] {
  return entries.filter(({ date }) => date >= first && date <= last);
}

export function activeTracks({ tracks, today }: History): Track[] {
  return tracks.filter(({ habit, start }) => !habit.archived && start <= today);
}

export function searchables(entries: readonly Reflection[]): Searchable[] {
  return entries.map((entry) => ({ id: entry.id, date: entry.date, text: answersText(entry) }));
}
