import fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";

import {
  dayAt,
  dayFromNumber,
  dayOfYear,
  dayRange,
  daysBetween,
  mondayOf,
  shiftDay,
  startOf,
  weekdayOf,
} from "./day";

afterEach(() => vi.unstubAllEnvs());

describe("what day it is", () => {
  it.each([
    ["2027-03-02T01:30", "2027-03-01"],
    ["2027-03-02T03:59", "2027-03-01"],
    ["2027-03-02T04:00", "2027-03-02"],
    ["2027-01-01T00:00", "2026-12-31"],
    ["2028-03-01T02:00", "2028-02-29"],
  ])("%s is %s", (time, day) => expect(dayAt(time)).toBe(day));

  it("goes by the wall clock on the nights the clocks change", () => {
    vi.stubEnv("TZ", "America/New_York");
    expect(dayAt(new Date("2027-03-14T04:30-04:00"))).toBe("2027-03-14");
    expect(dayAt(new Date("2027-11-07T03:30-05:00"))).toBe("2027-11-06");
  });

  it("turns over exactly at the start of a day, in any zone", () => {
    const zones = fc.constantFrom(
      "Pacific/Kiritimati",
      "Pacific/Pago_Pago",
      "Australia/Lord_Howe",
      "America/Santiago",
      "Asia/Kathmandu",
      "Europe/London",
    );
    fc.assert(
      fc.property(zones, fc.integer({ min: 20_000, max: 23_000 }), (zone, number) => {
        vi.stubEnv("TZ", zone);
        const day = dayFromNumber(number);
        expect(dayAt(startOf(day))).toBe(day);
        expect(dayAt(new Date(startOf(day).getTime() - 1))).toBe(shiftDay(day, -1));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe("calendar arithmetic", () => {
  it("counts weekdays from Sunday, weeks from Monday and the year from 1", () => {
    expect(weekdayOf("2027-03-07")).toBe(0);
    expect(mondayOf("2027-03-07")).toBe("2027-03-01");
    expect(mondayOf("2027-03-08")).toBe("2027-03-08");
    expect(dayOfYear("2027-01-01")).toBe(1);
    expect(dayOfYear("2028-12-31")).toBe(366);
  });

  it("agrees with itself", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -1000, max: 40_000 }),
        fc.integer({ min: 0, max: 400 }),
        (number, by) => {
          const day = dayFromNumber(number);
          expect(daysBetween(day, shiftDay(day, by))).toBe(by);
          expect(dayRange(day, shiftDay(day, by))).toHaveLength(by + 1);
          expect(weekdayOf(day)).toBe(new Date(day).getUTCDay());
        },
      ),
      { seed: 2 },
    );
  });
});
