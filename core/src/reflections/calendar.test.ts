import fc from "fast-check";
import { expect, test } from "vitest";

import { byDate, night, scored, SEEDED } from "../../test/nights";
import { weekdayOf } from "../day";
import { lookBack } from "./look-back";
import { daysOf, shiftMonth, weeksOf } from "./months";
import { nightRefusal, openNights } from "./nights";
import { weekTrend } from "./week";

const TODAY = "2027-03-10";

test.each([
  [TODAY, null],
  ["2027-03-03", null],
  ["2027-03-02", "too-old"],
  ["2027-03-11", "future"],
  ["2026-01-01", null],
  ["2027-02-30", "not-a-date"],
  ["10/03/2027", "not-a-date"],
  ["constructor", "not-a-date"],
  [[TODAY, TODAY], "not-a-date"],
])("writing %j is refused as %s", (date, refusal) => {
  expect(nightRefusal(date, TODAY, new Set(["2026-01-01"]))).toBe(refusal);
});

test("the open nights are the unwritten ones of the last seven, and tonight", () => {
  expect(openNights(scored(TODAY, [null, null, 5, 5, 5, 5, 5, 5, null]), TODAY)).toEqual([
    "2027-03-03",
    TODAY,
  ]);
});

test("looks back a year before a month, to the last day of a shorter month", () => {
  const nights = byDate(["2027-02-28", "2026-03-10", "2027-02-10"].map((date) => night(date)));
  expect(lookBack(nights, TODAY)).toMatchObject({ ago: "year", entry: { date: "2026-03-10" } });
  expect(lookBack(nights, "2027-03-31")).toMatchObject({
    ago: "month",
    entry: { date: "2027-02-28" },
  });
  expect(lookBack(nights, "2028-02-29")).toMatchObject({
    ago: "year",
    entry: { date: "2027-02-28" },
  });
  expect(lookBack(nights, "2027-03-11")).toBeNull();
});

test("never brings up a night of crisis", () => {
  expect(
    lookBack(byDate([night("2026-03-10", { lesson: "I want to kill myself" })]), TODAY),
  ).toBeNull();
});

test("compares a week with the one before only when both have three entries", () => {
  const week = [7, 7, 8, null, null, null, null];
  expect(weekTrend(scored(TODAY, [6, 6, 7, null, null, null, null, ...week]), TODAY)).toMatchObject(
    { written: 3, mean: 7.3, change: 1 },
  );
  expect(weekTrend(scored(TODAY, [6, 6, ...week]), TODAY).change).toBeNull();
});

test("a month's grid holds each of its days once, under its weekday", () => {
  expect(daysOf("2028-02")).toHaveLength(29);
  fc.assert(
    fc.property(fc.integer({ min: -600, max: 600 }), (by) => {
      const month = shiftMonth("2027-03", by);
      const cells = weeksOf(month).flat();
      expect(shiftMonth(month, -by)).toBe("2027-03");
      expect(cells.filter(Boolean)).toEqual(daysOf(month));
      expect(cells.every((day, at) => !day || weekdayOf(day) === (at + 1) % 7)).toBe(true);
    }),
    SEEDED,
  );
});
