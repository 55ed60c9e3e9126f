import { expect, test } from "vitest";

import { daily } from "../../test/nights";
import { QUESTIONS } from "./answers";
import { nudgesFor } from "./nudges";

const date = "2027-03-10";
const plain = { date, score: 6, goalOutcome: null, tracks: [] };
const first = (question, day) => nudgesFor(question, { ...plain, ...day })[0];

test.each(QUESTIONS)("the %s nudge fits the score, and varies on ordinary nights", (question) => {
  expect(first(question, { score: 3 })).toEqual({ key: `${question}Low` });
  expect(first(question, { score: 9 })).toEqual({ key: `${question}High` });
  expect(first(question, { score: null })).toEqual(first(question, {}));
  expect(first(question, { date: "2027-03-11" })).not.toEqual(first(question, {}));
});

test("a slip comes before all else in the lesson and the goal", () => {
  const tracks = [daily("Run", "do", []), daily("Scrolling", "dont", [date])];
  expect(first("lesson", { tracks, score: 2 })).toEqual({ key: "lessonSlip", habit: "Scrolling" });
  expect(first("goal", { tracks })).toEqual({ key: "goalSlip", habit: "Scrolling" });
});

test("a habit is asked about only for a day on which it is due", () => {
  const wednesdays = [daily("Swim", "do", [], [3])];
  expect(first("lesson", { tracks: wednesdays })).toEqual({ key: "lessonMissed", habit: "Swim" });
  expect(first("goal", { tracks: wednesdays }).habit).toBeUndefined();
  expect(first("lesson", { tracks: wednesdays, date: "2027-03-11" }).habit).toBeUndefined();
});

test("last night's goal is asked about once it has an answer", () => {
  expect(first("win", { goalOutcome: "kept" })).toEqual({ key: "winGoal" });
  expect(first("lesson", { goalOutcome: "partly" })).toEqual({ key: "lessonGoal" });
});
