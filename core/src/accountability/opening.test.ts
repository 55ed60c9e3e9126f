import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { habitFrom, logged, march } from "../../test/tracks";
import { dayRange } from "../day";
import { goalNamesHabit } from "./gaps";
import { openingFor } from "./opening";

const night = (date, fields = {}) => ({
  id: `r${date}`,
  date: march(date),
  score: 6,
  goal: "",
  ...fields,
});
const plan = (id, checkOn, outcome = null) => ({ id, checkOn: march(checkOn), outcome });
const run = habitFrom(march(1), { name: "Morning run" });
const ranExcept = (...dates) =>
  logged(
    run,
    dayRange(march(1), march(10)).filter((day) => !dates.map(march).includes(day)),
  );

function open({ nights = [], tracks = [], plans = [], safety = "none", today = 10 }) {
  const reflections = new Map(nights.map((entry) => [entry.date, entry]));
  return openingFor({ reflections, tracks, plans, safety, today: march(today) });
}
const kindsOf = (items) => items.map(({ kind }) => kind);

describe("what the coach opens with", () => {
  it("asks about a plan from its day until it is answered, the longest due first", () => {
    const plans = [plan("today", 10), plan("later", 11), plan("old", 4), plan("done", 3, "kept")];
    expect(open({ plans }).openers.map((opener) => opener.plan.id)).toEqual(["old", "today"]);
  });

  it("does not let plans left unanswered hide the latest", () => {
    const plans = [plan("older", 3), plan("old", 4), plan("today", 10)];
    expect(open({ plans }).openers.map((opener) => opener.plan.id)).toEqual(["old", "today"]);
  });

  it("brings up last night's goal, then tonight's, and no older one", () => {
    const goalOf = (nights) => open({ nights }).openers[0]?.commitment.goal;
    expect(goalOf([night(9, { goal: "Call Jo" })])).toBe("Call Jo");
    expect(goalOf([night(9, { goal: "Call Jo" }), night(10, { goal: "Pack" })])).toBe("Pack");
    expect(
      goalOf([night(9, { goal: "Call Jo" }), night(10, { goalOutcome: "kept" })]),
    ).toBeUndefined();
    expect(goalOf([night(8, { goal: "Call Jo" })])).toBeUndefined();
  });

  it("names a goal set three times and never kept, once", () => {
    const nights = [2, 5, 9].map((date) => night(date, { goal: "Book the dentist" }));
    expect(open({ nights }).openers).toMatchObject([
      { kind: "unkept", commitments: { length: 3 } },
    ]);
    expect(
      kindsOf(open({ nights: [...nights, night(6, { goalOutcome: "kept" })] }).openers),
    ).toEqual(["goal"]);
    expect(open({ nights, today: 28 }).openers).toEqual([]);
  });

  it("names a gap between a goal and the log, unless it is owned or still open", () => {
    const nights = [night(7, { goal: "Go running before work" })];
    expect(open({ nights, tracks: [ranExcept(8)] }).openers).toMatchObject([
      { kind: "gap", habit: { name: "Morning run" }, commitment: { dueOn: march(8) } },
    ]);
    expect(open({ nights, tracks: [ranExcept(6)] }).openers).toEqual([]);
    expect(kindsOf(open({ nights, tracks: [ranExcept(8)], today: 8 }).openers)).toEqual(["goal"]);
    const owned = [...nights, night(8, { goalOutcome: "missed" })];
    expect(open({ nights: owned, tracks: [ranExcept(8)] }).openers).toEqual([]);
  });

  it.each([
    ["Read before bed", "Read 20 pages", "do", true],
    ["MEDITATION at 7!", "Meditate", "do", true],
    ["No phone in bed", "Phone in bed", "dont", true],
    ["Call the dentist", "Call Mum", "do", false],
    ["Tidy up in the morning", "Morning run", "do", false],
    ["Skip the run and sleep", "Morning run", "do", false],
    ["In bed by ten", "Phone in bed", "dont", false],
    ["Anything", "🏃", "do", false],
  ])("%s / %s", (goal, name, kind, named) => {
    expect(goalNamesHabit(goal, { name, kind })).toBe(named);
  });
});

describe("starters", () => {
  it("has one for someone with no history", () => {
    expect(open({}).starters).toEqual([{ kind: "first-aim", playbook: "grow" }]);
  });

  it("puts a slip, a hard day and Monday's review first", () => {
    const wine = logged(habitFrom(march(1), { name: "Wine", kind: "dont" }), [march(7)]);
    const nights = [night(5), night(6), night(7, { score: 3 })];
    expect(open({ nights, tracks: [wine], today: 8 }).starters).toMatchObject([
      { kind: "slip", habit: "Wine" },
      { kind: "hard-day", date: march(7), score: 3 },
      { kind: "week" },
    ]);
  });

  it("asks about a habit only from its third miss, and never once it is archived", () => {
    expect(open({ tracks: [ranExcept(2, 3, 4)] }).starters[0]).toEqual({
      kind: "missed",
      habit: "Morning run",
    });
    expect(kindsOf(open({ tracks: [ranExcept(2, 3)] }).starters)).toEqual(["first-aim"]);
    const archived = logged({ ...run, archived: true }, []);
    expect(kindsOf(open({ tracks: [archived] }).starters)).toEqual(["first-aim"]);
  });
});

it("holds everything back in a crisis, and every hard truth in distress", () => {
  const date = fc.integer({ min: 1, max: 10 });
  const entry = fc.tuple(
    date,
    fc.record({
      score: fc.integer({ min: 1, max: 10 }),
      goal: fc.constantFrom("", "Run", "Book the dentist"),
      goalOutcome: fc.constantFrom(null, "kept", "partly", "missed"),
    }),
  );
  fc.assert(
    fc.property(fc.array(entry), fc.array(date), fc.array(date), (entries, misses, checks) => {
      const facts = {
        nights: entries.map(([day, fields]) => night(day, fields)),
        tracks: [ranExcept(...misses)],
        plans: checks.map((day, index) => plan(`p${index}`, day)),
      };
      expect(open({ ...facts, safety: "crisis" })).toEqual({ openers: [], starters: [] });
      expect(
        kindsOf(open({ ...facts, safety: "care" }).openers).filter((kind) => kind !== "plan"),
      ).toEqual([]);
      const { openers, starters } = open(facts);
      expect(openers.length).toBeLessThanOrEqual(3);
      expect(
        kindsOf(openers).filter((kind) => kind === "gap" || kind === "unkept").length,
      ).toBeLessThanOrEqual(1);
      expect([1, 2, 3]).toContain(starters.length);
    }),
    { seed: 5, numRuns: 200 },
  );
});
