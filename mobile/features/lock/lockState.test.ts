import fc from "fast-check";

import { type LockEvent, type LockState, nextLockState } from "./lockState";

const OPEN: LockState = { locked: false, inFront: true, leftAt: null, round: 0 };

function after(...events: [LockEvent["type"], wall: number, steady?: number][]) {
  return events.reduce(
    (state, [type, wall, steady = wall]) => nextLockState(state, { type, at: { wall, steady } }),
    OPEN,
  );
}

test.each([
  ["exactly 60 s", 60_000, 60_000, false],
  ["a moment more", 60_001, 60_001, true],
  ["an hour in which the steady clock slept", 3_600_000, 1000, true],
  ["a clock set back to before leaving", -1, 0, true],
  ["a clock set back to make an hour look like 30 s", 30_000, 3_600_000, true],
])("away for %s", (_, wall, steady, locked) => {
  expect(after(["background", 0], ["active", wall, steady]).locked).toBe(locked);
});

test("time under a system prompt is not time away", () => {
  expect(after(["inactive", 0], ["active", 600_000]).locked).toBe(false);
});

test("a slow passcode on Android does not lock again", () => {
  expect(after(["background", 0], ["recognised", 90_000], ["active", 90_100]).locked).toBe(false);
});

test("leaving as the prompt succeeds still starts the clock", () => {
  expect(after(["background", 0], ["recognised", 10], ["active", 90_000]).locked).toBe(true);
});

test("nothing but recognition unlocks", () => {
  const event = fc.record({
    type: fc.constantFrom<LockEvent["type"]>("active", "inactive", "background"),
    at: fc.record({ wall: fc.integer(), steady: fc.nat() }),
  });
  const staysLocked = (events: LockEvent[]) =>
    expect(events.reduce(nextLockState, { ...OPEN, locked: true }).locked).toBe(true);
  fc.assert(fc.property(fc.array(event), staysLocked), { seed: 9 });
});
