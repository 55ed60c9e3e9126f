import { dayFromNumber, daysBetween, shiftDay, weekdayOf } from "@habit-coach/core/day";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";

import { caller, startTestServer } from "../../../test/server";
import { newProfile } from "../sign-in";
import { loadJournal } from "../sync/journal-cache";
import { readSampleStory, sampleJournal } from "./journal";

const story = readSampleStory();

test("on any day it is half a year that ends yesterday, with its weekdays kept", () => {
  fc.assert(
    fc.property(fc.integer({ min: 20_000, max: 25_000 }).map(dayFromNumber), (today) => {
      const { reflections, habits, habitLogs } = sampleJournal(
        story,
        newProfile("id", "sample"),
        today,
      );
      const first = reflections[0].date;
      expect(weekdayOf(first)).toBe(1);
      expect(daysBetween(first, today)).toBeGreaterThan(175);
      expect(reflections.at(-1)?.date).toBe(shiftDay(today, -1));
      const schedules = new Map(habits.map(({ id, scheduleDays }) => [id, scheduleDays]));
      const astray = habitLogs.filter(
        ({ habitId, date }) => date >= today || !schedules.get(habitId)?.includes(weekdayOf(date)),
      );
      expect(astray).toEqual([]);
    }),
    { seed: 2, numRuns: 30 },
  );
});

test("signing in opens a separate, subscribed account, filled once, that shares nothing yet", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const today = "2025-03-05";
  const open = (idToken = today) =>
    server.call("POST", "/auth/session", { provider: "sample", idToken });

  const [{ body }, twin] = await Promise.all([open(), open()]);
  expect(twin.body.profile.id).toBe(body.profile.id);
  expect(body.profile).toMatchObject({ tier: "subscriber", onboarded: true, aiSharing: false });
  expect((await server.signIn(today)).profile.id).not.toBe(body.profile.id);

  const stored = await loadJournal(server.context, body.profile.id);
  const expected = sampleJournal(story, body.profile, today);
  expect(stored.reflections).toEqual(expected.reflections);
  expect(stored.habits).toEqual(expected.habits);
  expect(stored.habitLogs).toHaveLength(expected.habitLogs.length);

  const changes = [{ entity: "Habit", record: { id: "run", deleted: true } }];
  await caller(server.url, body.token)("POST", "/sync", { changes });
  await open();
  expect((await loadJournal(server.context, body.profile.id)).habits).toHaveLength(
    story.habits.length - 1,
  );
  expect((await open("today")).body.error.message).toMatch(/^idToken: /);
});
