import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { habitFrom, logged, march } from "../../test/tracks";
import { dayRange, shiftDay, weekdayOf } from "../day";
import { bestStreak, countLogs, currentStreak, hasHistory, progressOn, rateOver } from "./stats";
import { withTerms } from "./terms";
import { statusOn, trackOf } from "./track";

const monWedFri = habitFrom(march(1), { scheduleDays: [1, 3, 5] });
const avoid = habitFrom(march(1), { kind: "dont" });

describe("streaks", () => {
  it("counts a don't-habit from its creation day", () => {
    expect(currentStreak(logged(avoid, []), march(3))).toBe(3);
  });

  it("closes today on a slip, and reopens it on undo", () => {
    expect(currentStreak(logged(avoid, [march(3)]), march(3))).toBe(0);
    const undone = trackOf(avoid, new Map([[march(3), { count: 0, slipped: false }]]));
    expect(currentStreak(undone, march(3))).toBe(3);
  });

  it("leaves today open for a do-habit, but not yesterday", () => {
    const track = logged(habitFrom(march(1)), [march(1), march(2)]);
    expect(currentStreak(track, march(3))).toBe(2);
    expect(currentStreak(track, march(4))).toBe(0);
    expect(bestStreak(track, march(4))).toBe(2);
  });

  it("needs the whole target", () => {
    const habit = habitFrom(march(1), { targetCount: 3 });
    const streakAt = (count) =>
      currentStreak(trackOf(habit, new Map([[march(1), { count, slipped: false }]])), march(1));
    expect([2, 3, 4].map(streakAt)).toEqual([0, 1, 1]);
  });

  it("starts at the earliest log, unless that was undone", () => {
    expect(currentStreak(logged(habitFrom(march(3)), [1, 2, 3].map(march)), march(3))).toBe(3);
    const undone = trackOf(
      habitFrom(march(3), { kind: "dont" }),
      new Map([[march(1), { count: 0, slipped: false }]]),
    );
    expect(currentStreak(undone, march(3))).toBe(1);
    expect(countLogs(undone)).toBe(0);
  });

  it("applies a new schedule from today", () => {
    const daily = withTerms(monWedFri, { scheduleDays: [0, 1, 2, 3, 4, 5, 6] }, march(9));
    expect(currentStreak(logged(daily, [1, 3, 5, 8].map(march)), march(9))).toBe(4);
    expect(currentStreak(logged(daily, [1, 3, 5, 8, 9].map(march)), march(9))).toBe(5);
  });

  it("skips archived days", () => {
    const archived = withTerms(habitFrom(march(1)), { archived: true }, march(3));
    const restored = withTerms(archived, { archived: false }, march(10));
    expect(currentStreak(logged(restored, [1, 2, 10].map(march)), march(10))).toBe(3);
  });

  it("matches a plain count over any schedule and logs", () => {
    const days = dayRange(march(1), shiftDay(march(1), 59));
    const schedules = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
    fc.assert(
      fc.property(
        fc.constantFrom("do", "dont"),
        schedules,
        fc.subarray(days),
        fc.constantFrom(...days),
        (kind, scheduleDays, logs, today) => {
          const track = logged(habitFrom(march(1), { kind, scheduleDays }), logs);
          const marks = days
            .filter((day) => day <= today && scheduleDays.includes(weekdayOf(day)))
            .filter((day) => day < today || kind === "dont" || logs.includes(day))
            .map((day) => (logs.includes(day) === (kind === "do") ? "x" : " "));
          const runs = marks
            .join("")
            .split(" ")
            .map((run) => run.length);
          expect(currentStreak(track, today)).toBe(runs.at(-1));
          expect(bestStreak(track, today)).toBe(Math.max(...runs));
        },
      ),
      { seed: 3, numRuns: 500 },
    );
  });

  it("never rewrites the past, whatever the edits", () => {
    const edit = fc.record({
      wait: fc.integer({ min: 0, max: 3 }),
      change: fc.record(
        {
          scheduleDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
          targetCount: fc.integer({ min: 1, max: 2 }),
          archived: fc.boolean(),
        },
        { requiredKeys: [] },
      ),
    });
    fc.assert(
      fc.property(
        fc.array(edit, { maxLength: 8 }),
        fc.subarray(dayRange(march(1), march(28))),
        (edits, logs) => {
          let [habit, today] = [habitFrom(march(1)), march(1)];
          for (const { wait, change } of edits) {
            today = shiftDay(today, wait);
            const past = () =>
              dayRange(march(1), shiftDay(today, -1)).map((day) =>
                statusOn(logged(habit, logs), day, today),
              );
            const before = past();
            habit = withTerms(habit, change, today);
            expect(past()).toEqual(before);
            expect(habit).toMatchObject(change);
          }
        },
      ),
      { seed: 4, numRuns: 300 },
    );
  });
});

describe("rates and the ring", () => {
  it("divides by scheduled days since the start, leaving out an open today", () => {
    expect(rateOver(logged(monWedFri, [1, 3, 5].map(march)), 30, march(8))).toBe(1);
    expect(rateOver(logged(monWedFri, [1, 3, 5].map(march)), 30, march(9))).toBe(0.75);
    expect(rateOver(logged(monWedFri, []), 7, march(1))).toBeNull();
  });

  it("counts only do-habits scheduled that day", () => {
    const tracks = [logged(monWedFri, [march(1), march(2)]), logged(avoid, [])];
    expect(progressOn(tracks, march(1))).toEqual({ complete: 1, scheduled: 1 });
    expect(progressOn(tracks, march(2))).toEqual({ complete: 0, scheduled: 0 });
  });

  it("gives a habit history with a log, or with a day avoided", () => {
    expect(hasHistory(logged(monWedFri, []), march(5))).toBe(false);
    expect(hasHistory(logged(monWedFri, [march(1)]), march(1))).toBe(true);
    expect(hasHistory(logged(avoid, []), march(1))).toBe(false);
    expect(hasHistory(logged(avoid, []), march(2))).toBe(true);
  });
});
