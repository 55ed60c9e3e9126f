import fc from "fast-check";
import { expect, it } from "vitest";

import { SEEDED } from "../../test/nights";
import { habitFrom, logged, march } from "../../test/tracks";
import { widgetDayAt, widgetTimeline } from "./timeline";

const source = {
  tracks: [
    logged(habitFrom(march(1), { name: "Smoke", kind: "dont" }), [march(3)]),
    logged(habitFrom(march(1), { name: "Run", scheduleDays: [3, 5] }), [march(3)]),
    logged(habitFrom(march(1), { name: "Old", archived: true }), []),
  ],
  written: new Set([march(2), march(3)]),
  lockOn: false,
  namesDespiteLock: false,
};
const timeline = widgetTimeline(source, march(3));

it("keeps the streak through tomorrow, and drops it once a night is missed", () => {
  expect(timeline.map(({ streak }) => streak)).toEqual([2, 2, 0, 0, 0, 0, 0, 0]);
  expect(timeline.filter(({ reflected }) => reflected).map(({ day }) => day)).toEqual([march(3)]);
});

it("gives each day its own schedule and fresh check marks", () => {
  expect(timeline.slice(0, 3).map(({ habits }) => habits)).toEqual([
    [
      { name: "Run", met: true },
      { name: "Smoke", met: false },
    ],
    [{ name: "Smoke", met: true }],
    [
      { name: "Run", met: false },
      { name: "Smoke", met: true },
    ],
  ]);
  expect(timeline[0].progress).toEqual({ complete: 1, scheduled: 1 });
});

it("turns over at 04:00, and shows nothing outside the timeline", () => {
  const dayShownAt = (time: string) => widgetDayAt(timeline, new Date(time))?.day;
  expect(dayShownAt("2027-03-04T03:59")).toBe(march(3));
  expect(dayShownAt("2027-03-04T04:00")).toBe(march(4));
  expect(dayShownAt("2027-03-11T04:00")).toBeUndefined();
  expect(dayShownAt("2027-03-03T03:59")).toBeUndefined();
});

it("foretells what the app would show, with names only where they are allowed", () => {
  const days = fc.array(fc.integer({ min: 1, max: 10 }).map(march));
  const ahead = fc.integer({ min: 0, max: 7 });
  fc.assert(
    fc.property(
      days,
      days,
      fc.boolean(),
      fc.boolean(),
      ahead,
      (nights, logs, lockOn, namesDespiteLock, offset) => {
        const tracks = [logged(habitFrom(march(1), { name: "Private" }), logs)];
        const input = { tracks, written: new Set(nights), lockOn, namesDespiteLock };
        const foretold = widgetTimeline(input, march(10));
        expect(foretold[offset]).toEqual(widgetTimeline(input, march(10 + offset))[0]);
        expect(JSON.stringify(foretold).includes("Private")).toBe(!lockOn || namesDespiteLock);
      },
    ),
    SEEDED,
  );
});
