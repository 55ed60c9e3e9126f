import { dayRange } from "@habit-coach/core/day";
import { describe, expect, it } from "vitest";

import { journalWith, NOW, testCoach } from "../../test/coach";

const { coach } = testCoach();
const synced = journalWith({
  habits: [
    {
      id: "h1",
      name: "Run",
      kind: "do",
      scheduleDays: [0, 1, 2, 3, 4, 5, 6],
      targetCount: 1,
      archived: false,
      createdAt: "2027-03-01T08:00:00Z",
    },
  ],
  habitLogs: dayRange("2027-03-01", "2027-03-06").map((date) => ({
    id: date,
    habitId: "h1",
    date,
    count: 1,
    slipped: false,
    loggedAt: `${date}T08:00:00Z`,
  })),
});
const ask = async (text, habitStats, journal = synced) =>
  (await coach.reply(journal, { text, now: NOW, habitStats })).text;

describe("habit stats carried by a request", () => {
  const ahead = [{ id: "h1", currentStreak: 10, bestStreak: 10 }];

  it("change nothing when the synced log agrees", async () => {
    const stats = [{ id: "h1", currentStreak: 0, bestStreak: 6 }];
    expect(await ask("How often did I run?", stats)).toBe(await ask("How often did I run?", []));
  });

  it("give the streak when the log is behind", async () => {
    expect(await ask("What is my running streak?", ahead)).toContain("is 10 days");
  });

  it.each(["How is my running going?", "When did I last miss a run?", "I keep skipping my run"])(
    "keep unsynced days from counting as misses: %s",
    async (message) => {
      const text = await ask(message, ahead);
      expect(text).toContain("10 days");
      expect(text).not.toMatch(/of 9|on 9 Mar|missed it/);
    },
  );

  it("answer for a habit that was never synced", async () => {
    const stats = [{ id: "x", name: "Meditate", currentStreak: 4, bestStreak: 21 }];
    for (const message of [
      "What's my meditation streak?",
      "What are my streaks?",
      "How am I doing?",
    ])
      expect(await ask(message, stats, journalWith())).toMatch(/meditating is 4 days.*21 days/);
  });
});
