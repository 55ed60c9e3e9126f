import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { habitFrom, logged, march } from "../../test/tracks";
import { shiftDay, weekdayOf } from "../day";
import { findPatterns } from "./find";
import { chanceOfGap } from "./significance";

const LATER = "2030-01-01";
const nights = (scores: number[]) =>
  scores.map((score, index) => ({ date: shiftDay(march(1), index), score }));
const doneOn = (days: string[], fields = {}) => logged(habitFrom(march(1), fields), days);

describe("which cards show", () => {
  const firstThree = doneOn([1, 2, 3].map(march));

  it("needs seven reflections", () => {
    expect(findPatterns([firstThree], nights([9, 9, 9, 4, 4, 4]), LATER)).toEqual([]);
    expect(findPatterns([firstThree], nights([9, 9, 9, 4, 4, 4, 4]), LATER)).toMatchObject([
      {
        direction: "best",
        lift: 5,
        completeMean: 9,
        otherMean: 4,
        completeDays: 3,
        otherDays: 4,
        firm: false,
      },
    ]);
  });

  it("needs three days in each group", () => {
    expect(findPatterns([doneOn([1, 2].map(march))], nights([9, 9, 4, 4, 4, 4, 4]), LATER)).toEqual(
      [],
    );
  });

  it("shows a lift of exactly 1, counted within the habit's life", () => {
    const track = logged(habitFrom(march(2)), [2, 3, 4].map(march));
    expect(findPatterns([track], nights([1, 9, 9, 8, 8, 8, 7]), LATER)).toMatchObject([
      { lift: 1 },
    ]);
    expect(findPatterns([track], nights([1, 9, 9, 8, 8, 8, 8]), LATER)).toEqual([]);
  });

  it("counts the days that a don't-habit was avoided as its complete days", () => {
    const track = doneOn([1, 2, 3].map(march), { kind: "dont" });
    expect(findPatterns([track], nights([3, 3, 3, 8, 8, 8, 8]), LATER)).toMatchObject([
      { direction: "best", completeDays: 4 },
    ]);
  });

  it("shows at most three each way, and none for an archived habit", () => {
    const tracks = ["a", "b", "c", "d"].flatMap((id) => [
      doneOn([1, 2, 3].map(march), { id }),
      doneOn([4, 5, 6].map(march), { id: id + id }),
    ]);
    const scores = nights([9, 9, 9, 4, 4, 4, 4]);
    expect(findPatterns(tracks, scores, LATER).map(({ habitId }) => habitId)).toEqual([
      "a",
      "b",
      "c",
      "aa",
      "bb",
      "cc",
    ]);
    expect(findPatterns([doneOn([1, 2, 3].map(march), { archived: true })], scores, LATER)).toEqual(
      [],
    );
  });
});

describe("firm", () => {
  it("is never given to a weekday habit that is never missed", () => {
    const journal = nights(Array(140).fill(0)).map(({ date }) => ({
      date,
      score: weekdayOf(date) % 6 ? 5 : 9,
    }));
    const weekdays = journal.filter(({ score }) => score === 5).map(({ date }) => date);
    expect(
      findPatterns([doneOn(weekdays, { scheduleDays: [1, 2, 3, 4, 5] })], journal, LATER),
    ).toMatchObject([{ direction: "worst", firm: false, otherDaysAreOff: true }]);
  });

  it("counts small groups exactly", () => {
    expect(chanceOfGap([9, 9, 9], [4, 4, 4, 4])).toBeCloseTo(1 / 35);
    expect(chanceOfGap([9, 9, 9, 9], [4, 4, 4])).toBeCloseTo(1 / 35);
    expect(chanceOfGap([5, 5], [5, 5, 5])).toBe(1);
  });

  /** The share of simulated journals with a firm card, when the first of five habits adds `effect`. */
  function shareWithFirmCard(length: number, effect: number) {
    const JOURNALS = 600;
    const draws = fc.sample(fc.noBias(fc.nat(9999)), {
      seed: length,
      numRuns: JOURNALS * (length * 7 + 5),
    });
    const random = () => draws.pop()! / 10_000;
    let firm = 0;
    for (let run = 0; run < JOURNALS; run++) {
      const journal = nights(
        Array.from({ length }, () => 1 + Math.floor(random() * 5) + Math.floor(random() * 4)),
      );
      const tracks = ["a", "b", "c", "d", "e"].map((id) => {
        const rate = 0.3 + 0.6 * random();
        const done = journal.filter(() => random() < rate);
        if (id === "a") done.forEach((night) => (night.score += effect));
        return doneOn(
          done.map(({ date }) => date),
          { id },
        );
      });
      if (findPatterns(tracks, journal, LATER).some((pattern) => pattern.firm)) firm++;
    }
    return firm / JOURNALS;
  }

  it.each([7, 14, 30, 60, 120])(
    "goes to at most 5% of %i-entry journals with no real effect",
    (length) => {
      expect(shareWithFirmCard(length, 0)).toBeLessThanOrEqual(0.05);
    },
  );

  it("goes to most journals with a real two-point effect", () => {
    expect(shareWithFirmCard(60, 2)).toBeGreaterThan(0.7);
  });
});
