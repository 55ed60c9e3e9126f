import fc from "fast-check";
import { expect, test } from "vitest";

import {
  covering,
  DAY_MINUTES,
  EMPTY_PLAN,
  MINUTE_MS,
  shieldedAt,
  steadyFor,
  tokensOf,
  WEEK_MINUTES,
  type WeeklyBlock,
} from "./plan";
import { segmentsOf } from "./segments";

// 5 March 2027 is a Friday.
const at = (day: number, time: string): number => Date.parse(`2027-03-0${day}T${time}`);
const block = (token: string, days: number[], start: string, end: string): WeeklyBlock => ({
  id: token,
  token,
  days,
  start,
  end,
});
const work = block("X", [5], "09:00", "17:00");

test("overlapping blocks shield their union", () => {
  const now = { token: "XY", startsAt: at(5, "10:00"), endsAt: at(5, "10:15") };
  const plan = { ...EMPTY_PLAN, schedules: [work], now };
  expect(shieldedAt(plan, at(5, "10:14"))).toEqual(["X", "XY"]);
  expect(shieldedAt(plan, at(5, "10:16"))).toEqual(["X"]);
  expect(shieldedAt(plan, at(5, "17:00"))).toEqual([]);
});

test.each([5, 6])("an overnight block belongs to its start day, weekday %i", (day) => {
  const plan = { ...EMPTY_PLAN, schedules: [block("X", [day], "22:00", "07:00")] };
  expect(shieldedAt(plan, at(day + 1, "06:59"))).toEqual(["X"]);
  expect(shieldedAt(plan, at(day, "06:59"))).toEqual([]);
});

test("120 minutes from 23:30 ends at 01:30", () => {
  const startsAt = at(5, "23:30");
  const plan = { ...EMPTY_PLAN, now: { token: "X", startsAt, endsAt: startsAt + 120 * MINUTE_MS } };
  expect(shieldedAt(plan, at(6, "01:29"))).toEqual(["X"]);
  expect(shieldedAt(plan, at(6, "01:30"))).toEqual([]);
});

test("a lapse ends a running block", () => {
  const plan = { ...EMPTY_PLAN, schedules: [work], lapsesAt: at(5, "12:00:20") };
  expect(shieldedAt(plan, at(5, "12:00"))).toEqual(["X"]);
  expect(steadyFor(plan, at(5, "12:00"))).toBe(20_000);
  expect(shieldedAt(plan, at(5, "12:00:20"))).toEqual([]);
});

test("segments never overlap, and shield what the schedules do", () => {
  const time = fc.constantFrom("00:00", "07:00", "09:10", "17:00", "22:00");
  const week = [0, 1, 2, 3, 4, 5, 6];
  const days = fc.oneof(fc.constant(week), fc.subarray(week, { minLength: 1 }));
  const one = fc
    .tuple(fc.constantFrom("X", "Y", "Z"), days, time, time)
    .map((parts) => block(...parts));
  const property = fc.property(
    fc.array(one, { maxLength: 4 }),
    fc.nat(WEEK_MINUTES - 1),
    (schedules, minute) => {
      const found = segmentsOf(schedules).filter(
        ({ start, length, daily }) =>
          (minute - start + WEEK_MINUTES) % (daily ? DAY_MINUTES : WEEK_MINUTES) < length,
      );
      const wanted = tokensOf(covering(schedules, minute));
      expect(found.map(({ tokens }) => tokens)).toEqual(wanted.length > 0 ? [wanted] : []);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 500 });
});
