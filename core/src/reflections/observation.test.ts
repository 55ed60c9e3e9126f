import fc from "fast-check";
import { expect, test } from "vitest";

import { byDate, daily, night, scored, SEEDED } from "../../test/nights";
import { daysBetween, shiftDay } from "../day";
import { observe } from "./observation";

const TODAY = "2027-03-10";
function seen(scores: (number | null)[], tracks = []) {
  const nights = scored(TODAY, scores);
  return observe(nights.get(TODAY)!, nights, tracks);
}

test.each([
  [[7], { kind: "first" }],
  [[6, 7], { kind: "count", count: 2 }],
  [[3, 7], { kind: "rebound", points: 4 }],
  [[6, 6, 6, 6, 6, 6, 6], { kind: "milestone", count: 7 }],
  [[6, 6, 6, 6, 6, null, 6, 7], { kind: "highest", count: 7 }],
  [[8, 6, 6, 6, 6, 6, null, 6, 8], { kind: "highestSince", since: "2027-03-02" }],
  [[3, 6, 4, 7, 2, 2, 5, 3], { kind: "recovers", better: 3, count: 4 }],
  [[5, 6, 6, 7], { kind: "bestOfWeek" }],
  [[5, 6, 7, 6], { kind: "average", mean: 6, count: 3 }],
  [[8, 8, 8, 3], { kind: "count", count: 4 }],
])("scores %j give %j", (scores, observation) => {
  expect(seen(scores)).toEqual(observation);
});

test("names a habit's streak, but not one that slipped today", () => {
  const run = daily("Run", "do", ["2027-03-08", "2027-03-09", TODAY]);
  expect(seen([6, 6], [run])).toEqual({
    kind: "habitStreak",
    habit: "Run",
    avoided: false,
    count: 3,
  });
  expect(seen([6, 6], [daily("Scrolling", "dont", [TODAY])]).kind).toBe("count");
});

test("counts goals kept on consecutive days", () => {
  const outcomes = ["kept", "partly", "kept", "kept"] as const;
  const nights = byDate(
    outcomes.map((goalOutcome, index) => night(shiftDay(TODAY, index - 3), { goalOutcome })),
  );
  const kinds = [0, 1].map((by) => {
    const moved = byDate(
      [...nights.values()].map((entry) => ({ ...entry, date: shiftDay(entry.date, by) })),
    );
    return observe(moved.get(shiftDay(TODAY, by))!, moved, []);
  });
  expect(kinds).toContainEqual({ kind: "keptGoals", count: 2 });
});

test("notices a goal that is kept after being set again and again", () => {
  const tries = [-3, -2, -1].map((by) =>
    night(shiftDay(TODAY, by), { goal: "Start the report", goalOutcome: "missed" }),
  );
  const kindOf = (goalOutcome) => {
    const tonight = night(TODAY, { goalOutcome });
    return observe(tonight, byDate([...tries, tonight]), []);
  };
  expect(kindOf("kept")).toEqual({ kind: "keptAtLast", count: 3 });
  expect(kindOf("partly").kind).not.toBe("keptAtLast");
});

const score = fc.integer({ min: 1, max: 10 });
const history = fc.array(fc.option(score, { freq: 8 }), { maxLength: 70, size: "max" });
const mean = (values: number[]) => values.reduce((a, b) => a + b) / values.length;

test("whatever it says is true of the scores, and later entries do not change it", () => {
  fc.assert(
    fc.property(history, score, score, (before, own, later) => {
      const said = seen([...before, own]);
      const written = before.filter((value) => value !== null);
      const back = [...before].reverse();
      switch (said.kind) {
        case "first":
          expect(written).toEqual([]);
          break;
        case "count":
          expect(said.count).toBe(written.length + 1);
          break;
        case "milestone":
          expect([...back, null].indexOf(null) + 1).toBe(said.count);
          break;
        case "highest":
          expect(Math.max(...written)).toBeLessThan(own);
          break;
        case "highestSince":
          expect(back.findIndex((value) => value >= own) + 1).toBe(daysBetween(said.since, TODAY));
          break;
        case "bestOfWeek":
          expect(Math.max(...back.slice(0, 6).filter(Boolean))).toBeLessThan(own);
          break;
        case "rebound":
          expect(back[0] + said.points).toBe(own);
          break;
        case "recovers": {
          const all = [...before, own];
          const hard = before.flatMap((value, at) =>
            value && value <= 4 && all[at + 1] ? [all[at + 1] > value] : [],
          );
          expect([said.better, said.count]).toEqual([hard.filter(Boolean).length, hard.length]);
          break;
        }
        case "average":
          expect(said.mean).toBeCloseTo(mean(back.slice(0, 30).filter(Boolean)));
          break;
        case "weekday":
          expect(said.mean).toBeCloseTo(
            mean(back.filter((value, at) => value && at % 7 === 6).slice(0, said.count)),
          );
          break;
        default:
          expect.unreachable(said.kind);
      }
      const extended = scored(shiftDay(TODAY, 1), [...before, own, later]);
      expect(observe(extended.get(TODAY)!, extended, [])).toEqual(said);
    }),
    SEEDED,
  );
});
