import { expect, it } from "vitest";

import { actionIn, stepIn } from "./actions";
import { momentIn } from "./cues";
import { obstacleCue } from "./obstacles";

it.each([
  ["I could go for a short walk after lunch", "I go for a short walk", "it is just after lunch"],
  [
    "When I get home, I'll put my phone in the drawer",
    "I put my phone in the drawer",
    "I get home",
  ],
  ["maybe reading ten pages at 9pm", "I read ten pages", "it is 9pm"],
  ["Email her so that I can't duck it. Monday at 10:30", "I email her", "it is 10:30 on Monday"],
  ["on the train", null, "I am on the train"],
  ["I want to keep those.", null, null],
  ["Do Duolingo on the train", "I do Duolingo", "I am on the train"],
  ["read in bed or on the train", "I read", "I am on the train"],
  ["Gym at 7.30", "I go to the gym", "it is 7.30"],
])("reads a step and its moment from %j", (text, action, cue) => {
  expect([actionIn(text), momentIn(text)]).toEqual([action, cue]);
});

it.each([
  ["Have a bath instead of scrolling", "I have a bath instead of scrolling", null],
  ["Own it and say what I've changed", "I own it and say what I've changed", null],
  ["No wine on Thursdays, it wrecks Friday", "I go without wine", "it is Thursday"],
  ["No idea", null, null],
])("takes %j as the answer to what they will do", (text, step, cue) => {
  expect([stepIn(text), momentIn(text)]).toEqual([step, cue]);
});

it.each([
  ["Homework time, about 6", "it is homework time"],
  ["That I'll forget my lines", "I forget my lines"],
  ["too tired", "I feel too tired"],
  ["I get scared she'll say no, so I change the subject", "I get scared she'll say no"],
  ["The demo could break, or the wifi", "the demo breaks"],
  ["meetings", "meetings get in the way"],
  ["I told myself there was no point", null],
])("words the obstacle %j as a condition", (text, cue) => {
  expect(obstacleCue(text)).toBe(cue);
});

it.each([
  "I drank way too much on Saturday",
  "I drink too much",
  "I could murder Tom",
  "Should I run or rest?",
  "Review my week with me.",
])("finds no intention in %j", (text) => {
  expect(actionIn(text)).toBeNull();
});
