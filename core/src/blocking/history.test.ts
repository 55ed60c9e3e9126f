import fc from "fast-check";
import { expect, test } from "vitest";

import { historyWith, sessionsIn, type Stretch } from "./history";
import { type BlockPlan, covering, EMPTY_PLAN, MINUTE_MS, WEEK_MINUTES } from "./plan";

// 5 March 2027 is a Friday.
const at = (day: number, time: string): number => Date.parse(`2027-03-0${day}T${time}Z`);
const nights = { id: "nights", token: "X", days: [4, 5, 6], start: "22:00", end: "07:00" };
const plan: BlockPlan = { ...EMPTY_PLAN, schedules: [nights] };
const runs = (history: Stretch[], now: number): string[] =>
  history
    .flatMap((stretch) => sessionsIn(stretch, now))
    .map(({ startedAt, state }) => `${startedAt.slice(8, 16)} ${state}`);

test("each run is a session, also with the app closed, and none holds the selection", () => {
  const history = historyWith([], plan, at(5, "06:00"), 0);
  expect(runs(history, at(6, "23:00"))).toEqual([
    "05T06:00 ended",
    "05T22:00 ended",
    "06T22:00 active",
  ]);
  expect(JSON.stringify(history)).not.toContain("X");
});

test("an unchanged plan adds nothing, and switching off cancels the run", () => {
  const history = historyWith([], plan, at(5, "12:00"), 0);
  expect(historyWith(history, plan, at(5, "23:00"), 0)).toEqual(history);
  const off = historyWith(history, EMPTY_PLAN, at(5, "23:00"), 0);
  expect(runs(off, at(9, "12:00"))).toEqual(["05T22:00 cancelled"]);
});

test("nothing runs between a lapse and the next subscription", () => {
  const lapsing = historyWith([], { ...plan, lapsesAt: at(5, "12:00") }, at(4, "12:00"), 0);
  const again = historyWith(lapsing, plan, at(6, "12:00"), 0);
  expect(runs(again, at(9, "12:00"))).toEqual(["04T22:00 ended", "06T22:00 ended"]);
});

test("travel moves later runs and leaves earlier ones", () => {
  const home = historyWith([], plan, at(4, "12:00"), 0);
  const away = historyWith(home, plan, at(5, "12:00"), 120);
  expect(runs(away, at(6, "12:00"))).toEqual(["04T22:00 ended", "05T20:00 ended"]);
});

test("a session is active exactly when its schedule is shielding", () => {
  const sunday = at(7, "00:00");
  const time = fc.constantFrom("00:00", "07:00", "09:10", "22:00");
  const days = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  const minute = fc.nat(WEEK_MINUTES / 10).map((tens) => tens * 10);
  const offset = fc.constantFrom(-480, 0, 330);
  const property = fc.property(days, time, time, minute, minute, offset, (...parts) => {
    const [days, start, end, from, later, offset] = parts;
    const schedules = [{ ...nights, days, start, end }];
    const instant = (local: number): number => sunday + (local - offset) * MINUTE_MS;
    const [stretch] = historyWith([], { ...plan, schedules }, instant(from), offset);
    const active = sessionsIn(stretch!, instant(from + later)).filter((s) => s.state === "active");
    expect(active).toHaveLength(covering(schedules, (from + later) % WEEK_MINUTES).length);
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});
