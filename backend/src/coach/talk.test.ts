import { describe, expect, it } from "vitest";

import { entry, journalWith, SAMPLE, testCoach, TODAY } from "../../test/coach";

const { talk } = testCoach();

async function lastReply(messages, journal = SAMPLE) {
  const say = talk(journal);
  let reply;
  for (const message of messages) reply = await say(message);
  return reply;
}

describe("a plan on offer", () => {
  const OPENING = "I keep skipping my run.";

  it.each([
    ["7", { cue: "it is Thursday evening", action: "I run" }],
    ["4", { cue: "it is Thursday evening", action: "I run for five minutes" }],
    ["no I already told you I can't do evenings", { cue: "it is Thursday lunchtime" }],
    ["make it 7", { cue: "it is 7 o'clock on Thursday", action: "I run" }],
    ["It's mostly Thursdays, I think.", { cue: "it is Thursday evening" }],
  ])("is answered with %j", async (answer, plan) => {
    expect((await lastReply([OPENING, answer])).plan).toMatchObject(plan);
  });
});

describe("making a plan", () => {
  it("does not ask again for a step that was given", async () => {
    const { plan } = await lastReply(["i keep meaning to call my sister", "after work on friday"]);
    expect(plan).toMatchObject({
      cue: "it is just after work on Friday",
      action: "I call my sister",
    });
  });

  it("asks for the aim when only the method is named", async () => {
    const reply = await talk(SAMPLE)("Help me make an if-then plan.", { playbook: "if-then" });
    expect(reply.playbook).toEqual({ id: "if-then", stage: 0 });
  });

  it("words it to be read on another day", async () => {
    const { plan } = await lastReply([
      "I was on my phone till 1 again",
      "just scrolling",
      "charge it in the kitchen I guess",
      "tomorrow at 10pm",
    ]);
    expect(plan).toEqual({
      cue: "it is 10pm on Thursday",
      action: "I charge my phone in the kitchen",
      checkOn: "2027-03-11",
    });
  });

  it("does not say that a goal lacks the moment it names", async () => {
    const journal = journalWith({ reflections: [entry("2027-03-09", { goal: "Walk at lunch" })] });
    const { text, plan } = await lastReply(["What should I do today?"], journal);
    expect(text).not.toContain("lacks");
    expect(plan).toMatchObject({ cue: "it is lunchtime", action: "I walk" });
  });
});

describe("a report on a plan", () => {
  const plan = {
    id: "p",
    cue: "I wake",
    action: "I stretch",
    createdOn: "2027-03-09",
    checkOn: TODAY,
  };

  it.each([
    [["I kept my plan: If I wake, then I stretch. What should I build on it?"], "I stretch"],
    [["the plan sort of worked"], "I stretch for five minutes"],
    [["hi", "no"], "I stretch for five minutes"],
  ])("%j leads to %j", async (messages, action) => {
    const reply = await lastReply(messages, journalWith({ plans: [plan] }));
    expect(reply.plan).toMatchObject({ cue: "I wake", action });
  });
});

describe("pushback and news", () => {
  it("shows the days behind a figure that is doubted", async () => {
    const { text } = await lastReply(["how many times did i run in jan", "thats wrong"]);
    expect(text).toContain("7 Jan, 21 Jan and 28 Jan");
  });

  it.each([
    ["no takeaway all week!", true],
    ["I nearly skipped my walk but went anyway", true],
    ["had a takeaway last night oops", false],
  ])("tells good news from a slip: %s", async (message, isGood) => {
    expect((await lastReply([message])).text.startsWith("Well done")).toBe(isGood);
  });
});
