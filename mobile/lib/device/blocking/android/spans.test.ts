import fc from "fast-check";

import type { BlockPlan } from "../types";
import { spansOf } from "./spans";

type Schedule = BlockPlan["schedules"][number];

const clock = (minute: number): string => new Date(minute * 60_000).toISOString().slice(11, 16);

function blockedAt(schedules: Schedule[], day: number, time: string): string[] {
  const minute = day * 1440 + Date.parse(`1970-01-01T${time}Z`) / 60_000;
  const { weekly } = spansOf({ schedules, now: null, lapsesAt: null });
  const active = weekly.filter(({ from, to }) => from <= minute && minute < to);
  return [...new Set(active.flatMap((span) => span.packages))].sort();
}

function schedule(days: number[], start: string, end: string, apps = ["x"]): Schedule {
  return { id: start, token: JSON.stringify(apps), days, start, end };
}

test("overlapping schedules block their union, and each ends by itself", () => {
  const both = [schedule([1], "09:00", "17:00"), schedule([1], "10:00", "10:15", ["x", "y"])];
  expect(blockedAt(both, 1, "10:14")).toEqual(["x", "y"]);
  expect(blockedAt(both, 1, "10:16")).toEqual(["x"]);
});

test("an overnight schedule belongs to its start day, also across the end of the week", () => {
  const nights = [schedule([5, 6], "22:00", "07:00")];
  expect(blockedAt(nights, 5, "06:59")).toEqual([]);
  expect(blockedAt(nights, 6, "06:59")).toEqual(["x"]);
  expect(blockedAt(nights, 0, "06:59")).toEqual(["x"]);
  expect(blockedAt(nights, 0, "07:00")).toEqual([]);
});

test("spans agree with reading the schedule off a wall clock", () => {
  const time = fc.integer({ min: 0, max: 47 }).map((half) => clock(half * 30));
  const days = fc.subarray([0, 1, 2, 3, 4, 5, 6]);
  fc.assert(
    fc.property(days, time, time, fc.nat(6), time, (on, start, end, day, at) => {
      const expected =
        start < end
          ? on.includes(day) && start <= at && at < end
          : (on.includes(day) && at >= start) || (on.includes((day + 6) % 7) && at < end);
      expect(blockedAt([schedule(on, start, end)], day, at)).toEqual(expected ? ["x"] : []);
    }),
    { seed: 7, numRuns: 2000 },
  );
});
