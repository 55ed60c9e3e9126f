import { type Journal, journalSchema } from "@habit-coach/core/schemas/journal";

import { createCoach, type Trace } from "../src/coach/coach";
import { converse } from "../src/coach/conversation";
import { createScreen } from "../src/coach/safety/screen";
import { createSearch } from "../src/coach/search/search";
import type { ChatModel } from "../src/coach/write/model";
import { readSampleStory, sampleJournal } from "../src/services/sample/journal";

/** A Wednesday. */
export const TODAY = "2027-03-10";
export const NOW = `${TODAY}T09:00`;

const profile = {
  id: "ada",
  authUid: "local:ada",
  createdAt: "2026-01-01T00:00:00Z",
  tier: "subscriber" as const,
  reminderTime: "21:00",
  autoAdjustReminder: false,
  healthConnected: false,
  appLock: false,
  aiSharing: true,
  timezone: "Europe/London",
};

export const SAMPLE = sampleJournal(readSampleStory(), profile, TODAY);

export const journalWith = (lists: object = {}): Journal =>
  journalSchema.parse({ formatVersion: 1, profile, ...lists });

export const entry = (date: string, fields: object = {}) => ({
  id: `entry-${date}`,
  date,
  score: 7,
  win: "",
  lesson: "",
  goal: "",
  voiceUsed: false,
  healthWritten: false,
  completedAt: `${date}T21:00:00.000Z`,
  ...fields,
});

/** A model that says `text`, a few characters at a time. */
export function modelSaying(text: string | (() => string), contextTokens = 4096): ChatModel {
  return {
    contextTokens,
    async *stream() {
      yield* (typeof text === "string" ? text : text()).match(/[^]{1,7}/gu) ?? [];
    },
  };
}

/** The coach with no weights, and what it observed. */
export function testCoach(model: ChatModel | null = null) {
  const traces: Trace[] = [];
  const coach = createCoach({
    model,
    search: createSearch(null),
    screen: createScreen(null),
    observe: (trace) => traces.push(trace),
  });
  const talk = (journal: Journal, now = NOW) => converse(coach, journal, { now, region: "GB" });
  return { coach, talk, traces };
}
