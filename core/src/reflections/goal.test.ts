import { expect, test } from "vitest";

import { carryOver, goalGaps, sharpen } from "./goal";

test.each([
  "Exercise more",
  "be less distracted",
  "Read 20 pages",
  "Call Mum tomorrow",
  "Visit the café",
])("%s lacks a when", (goal) => expect(goalGaps(goal).when).toBe(true));

test.each([
  "Run at 7",
  "run 7.30",
  "Gym 6PM",
  "Read after dinner",
  "If it rains, I stretch",
  "Write first thing",
])("%s has a when", (goal) => expect(goalGaps(goal).when).toBe(false));

test("a place is a where only when the goal happens there", () => {
  expect(goalGaps("Write at the kitchen table").where).toBe(false);
  expect(goalGaps("Walk outside").where).toBe(false);
  expect(goalGaps("Work harder").where).toBe(true);
});

test.each(["", "  ", "🙂", "明日は走る", "Бегать"])("asks nothing of %j", (goal) => {
  expect(goalGaps(goal)).toEqual({ when: false, where: false });
});

test("sharpening closes the gaps and keeps the punctuation", () => {
  const goal = sharpen(sharpen("Run! \n", "before lunch"), "outside");
  expect(goal).toBe("Run before lunch outside!");
  expect(goalGaps(goal)).toEqual({ when: false, where: false });
});

test("carrying a goal over keeps what is typed", () => {
  expect(carryOver(" ", "Call Mum")).toBe("Call Mum");
  expect(carryOver("Run ", "Call Mum")).toBe("Run\nCall Mum");
});
