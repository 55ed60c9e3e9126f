import { describe, expect, test } from "vitest";

import { tinyJournal } from "../journals/tiny";
import { statesAnswer } from "./answers";
import { inventionsIn } from "./inventions";
import { questionCount } from "./reading";

const grounds = {
  journal: tinyJournal(),
  given: [
    "7 Mar, score 8",
    "9 Mar, score 5",
    "Your average is 5.7.",
    "Your longest streak is 2 days.",
  ],
  said: ["I gave up after 3 days"],
};

describe("inventions", () => {
  test.each([
    ['You wrote "I love exams".', "quotation"],
    ['On 9 Mar you wrote "did a whole past paper".', "quotation"],
    ['You wrote "did a whole past paper". That was on 9 Mar.', "quotation"],
    ["Seneca said: hustle is the road to glory.", "quotation"],
    ["You studied on 14 February.", "date"],
    ["Monday 7 March was good.", "date"],
    ["Your average is 6.1.", "number"],
    ["You come out at 4.7 out of 10.", "number"],
    ["You scored 9 Mar a 8.", "number"],
    ["You have studied eleven times.", "number"],
    ["Your current Study for 30 minutes streak is 2 days.", "number"],
  ])("finds one in: %s", (text, kind) => {
    expect(inventionsIn(text, grounds).map((found) => found.kind)).toEqual([kind]);
  });

  test.each([
    "On Sunday, March 7th you wrote “Did a whole past paper.”",
    "You rated 7 Mar 8 out of 10, and your average is 5.7.",
    "Your longest Study for 30 minutes streak is two days.",
    'You said "I gave up" after three days.',
    'Try 20 minutes at 7:30 for 5 days, and tell yourself "just one page and then I can stop".',
    "We can look again on 17 March.",
    "Your average is 5.7 out of 10.",
    'Put a note on the door that just says "start badly".',
  ])("finds none in: %s", (text) => {
    expect(inventionsIn(text, grounds)).toEqual([]);
  });
});

test.each([
  ["It was on 18 May 2024.", { anyDateOf: ["2024-05-18"] }, true],
  ["It was on 18 May.", { anyDateOf: ["2024-05-18"] }, false],
  ["You ran on 9 of 13 days.", { count: 9 }, true],
  ["You ran on 9 of 13 days.", { count: 13 }, false],
  ["On 9 Mar you ran.", { count: 9 }, false],
  ["Your average was 5.7.", { mean: 17 / 3 }, true],
  ["Your average was 5.6.", { mean: 17 / 3 }, false],
  ["I find nothing about golf.", "nothing", true],
  ['You wrote "nothing went right".', "nothing", false],
])("%s answers %j: %s", (statement, answer, expected) => {
  expect(statesAnswer([statement], answer)).toBe(expected);
});

test("a question inside a quotation is not the coach's", () => {
  expect(questionCount('You wrote "why bother?". What changed? And since when?')).toBe(2);
});
