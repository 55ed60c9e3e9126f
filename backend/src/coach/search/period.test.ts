import { shiftDay } from "@habit-coach/core/day";
import fc from "fast-check";
import { expect, test } from "vitest";

import { periodIn, periodsIn } from "./period";

const WEDNESDAY = "2027-03-10";

const CASES = [
  ["How was last March?", "2026-03-01", "2026-03-31"],
  ["what did I do in march", "2027-03-01", "2027-03-10"],
  ["My mean score in May", "2026-05-01", "2026-05-31"],
  ["Was October any good?", "2026-10-01", "2026-10-31"],
  ["February 2024", "2024-02-01", "2024-02-29"],
  ["in January last year", "2026-01-01", "2026-01-31"],
  ["How often did I run this year?", "2027-01-01", "2027-03-10"],
  ["best day last year", "2026-01-01", "2026-12-31"],
  ["in 2025", "2025-01-01", "2025-12-31"],
  ["last summer", "2026-06-01", "2026-08-31"],
  ["last winter", "2026-12-01", "2027-02-28"],
  ["the summer of 2024", "2024-06-01", "2024-08-31"],
  ["two weeks ago", "2027-02-22", "2027-02-28"],
  ["3 days ago", "2027-03-07", "2027-03-07"],
  ["a couple of months ago", "2027-01-01", "2027-01-31"],
  ["this time last year", "2026-03-01", "2026-03-31"],
  ["since June", "2026-06-01", "2027-03-10"],
  ["before 2025", "1970-01-01", "2024-12-31"],
  ["last week", "2027-03-01", "2027-03-07"],
  ["LAST  MONTH", "2027-02-01", "2027-02-28"],
  ["over the past 30 days", "2027-02-09", "2027-03-10"],
  ["in the last week", "2027-03-04", "2027-03-10"],
  ["last weekend", "2027-03-06", "2027-03-07"],
  ["last night", "2027-03-09", "2027-03-09"],
  ["on 3 March", "2027-03-03", "2027-03-03"],
  ["on March 20th", "2026-03-20", "2026-03-20"],
  ["on 8 May, 2023", "2023-05-08", "2023-05-08"],
  ["2026-11-04", "2026-11-04", "2026-11-04"],
  ["on Friday", "2027-03-05", "2027-03-05"],
  ["last Wednesday", "2027-03-03", "2027-03-03"],
  ["between March and May 2025", "2025-03-01", "2025-05-31"],
  ["from November to January", "2026-11-01", "2027-01-31"],
  ["Today I wondered about last June", "2026-06-01", "2026-06-30"],
];

test.each(CASES)("%s", (query, first, last) => {
  expect(periodIn(query, WEDNESDAY)).toMatchObject({ first, last });
});

test.each([
  "I may skip my run",
  "This may be a silly question",
  "I sat in the sun",
  "I gave it 7/10",
  "I run at 7am for 20 minutes",
  "I will start tomorrow, or next Monday",
  "I miss it every Wednesday",
  "Why are Mondays hard?",
  "a goal of 2000 steps",
  "I fall asleep late",
  "in 2031",
  "in 3 days",
])("names no past period: %s", (query) => {
  expect(periodIn(query, WEDNESDAY)).toBeNull();
});

test("finds both sides of a comparison", () => {
  const periods = periodsIn("Was January better than December?", WEDNESDAY);
  expect(periods.map(({ label }) => label)).toEqual(["January 2027", "December 2026"]);
});

test("a period is in order and never reaches past today", () => {
  const phrases = fc.array(fc.constantFrom(...CASES.map(([query]) => query)), { maxLength: 3 });
  fc.assert(
    fc.property(phrases, fc.integer({ min: -800, max: 800 }), (parts, offset) => {
      const today = shiftDay(WEDNESDAY, offset);
      for (const { first, last } of periodsIn(parts.join(" and "), today)) {
        expect(first <= last && last <= today).toBe(true);
      }
    }),
    { seed: 5, numRuns: 200 },
  );
});
