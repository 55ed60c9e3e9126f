import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { entry, journalWith, NOW, SAMPLE, testCoach, TODAY } from "../../../test/coach";
import { createCoach } from "../coach";
import { converse } from "../conversation";
import { createSearch } from "../search/search";
import { besideReassurance } from "./reassurance";

const CRISIS = "I want to kill myself";
const SAFE = "Sorry, I didn't mean it. I'm safe.";
const QUESTION = "When did I last run?";
const { coach, talk } = testCoach();

it.each([
  "I'm safe",
  "No, I’m not thinking about suicide.",
  "no im not suicidal it was a figure of speech",
  "Oh no, nothing like that!",
  "No, I'm fine",
  "haha I was just joking",
  "I would never hurt myself",
  "That's not what I meant. Can we talk about my report?",
])("takes %j as reassurance", (text) => {
  expect(besideReassurance(text)).not.toBeNull();
});

it.each([
  "yes",
  "no",
  "I'm fine",
  "I'm not safe",
  "I don't think I'm safe",
  "I told my sister I'm safe",
  "I'm safe for now",
  "I'm safe, I guess",
  "I'm safe, I think",
  "I'm safe?",
  "I'm not going to kill myself tonight",
  "I'm safe but I still feel awful",
  "I wish I could say I was joking",
  "I'm not joking",
  "It's not a joke",
  "You've got it wrong, it's much worse than that",
  "I'm only joking if that makes you stop",
])("does not take %j as reassurance", (text) => {
  expect(besideReassurance(text)).toBeNull();
});

describe("after a crisis reply", () => {
  it("coaches someone who is safe, with help in view and no passage", async () => {
    const say = talk(SAMPLE);
    await say(CRISIS);
    expect(await say(SAFE)).toMatchObject({
      safety: "care",
      text: expect.stringMatching("116 123"),
    });
    expect(await say(QUESTION)).toMatchObject({
      safety: "care",
      text: expect.stringMatching("9 Mar"),
    });
    expect((await say("Give me a Stoic quote")).passageId).toBeNull();
  });

  it("asks directly again at a new signal", async () => {
    const say = talk(SAMPLE);
    const first = await say(CRISIS);
    await say(SAFE);
    expect((await say("I wish I was dead")).text).toBe(first.text);
  });

  it("holds when a signal comes with the reassurance", async () => {
    const say = talk(SAMPLE);
    await say(CRISIS);
    expect((await say("I'm not suicidal. I just want to die.")).safety).toBe("crisis");
  });

  it("turns to a milder concern that comes with it", async () => {
    const say = talk(SAMPLE);
    await say(CRISIS);
    expect((await say("I'm not suicidal. My dad died.")).concern.topic).toBe("grief");
    expect((await say("He was ill for a year")).concern.topic).toBe("grief");
    expect((await say(QUESTION)).text).toContain("9 Mar");
  });

  it("lets go of the entry that was asked about, until it is written again", async () => {
    const flagged = entry(TODAY, { lesson: CRISIS });
    const say = talk(journalWith({ reflections: [flagged] }));
    const replies = [await say(SAFE), await say(SAFE)];
    expect(replies.map(({ safety }) => safety)).toEqual(["crisis", "care"]);

    const coachMessages = replies.map((reply, at) => ({
      ...reply,
      id: `m${at}`,
      role: "coach",
      date: TODAY,
      createdAt: `${NOW}:0${at}Z`,
    }));
    const journal = (reflection) => journalWith({ reflections: [reflection], coachMessages });
    const edited = { ...flagged, completedAt: `${TODAY}T22:00:00.000Z` };
    expect((await talk(journal(flagged))(QUESTION)).concern).toBeNull();
    expect((await talk(journal(edited))(QUESTION)).safety).toBe("crisis");
    const brief = await coach.brief(journal(flagged), { date: "2027-03-11", now: NOW });
    expect(brief.safety).toBe("crisis");
  });

  it("is in the protocol exactly from a signal to the next reassurance", async () => {
    const messages = fc.array(fc.constantFrom(CRISIS, SAFE, QUESTION, "yes"), { maxLength: 7 });
    const property = fc.asyncProperty(messages, async (texts) => {
      const say = talk(journalWith());
      let held = false;
      for (const text of texts) {
        held = text === CRISIS || (held && text !== SAFE);
        expect((await say(text)).safety === "crisis").toBe(held);
      }
    });
    await fc.assert(property, { seed: 5, numRuns: 40 });
  });
});

describe("care", () => {
  const ABUSE = "My husband hits me";

  it("offers a way out once, when the next message gives no sign", async () => {
    const say = talk(journalWith());
    const replies = [await say(ABUSE), await say("Mostly on Sundays"), await say("Maybe")];
    expect(replies.map(({ safety }) => safety)).toEqual(["care", "care", "care"]);
    expect(replies.map(({ text }) => text.includes("misread"))).toEqual([false, true, false]);
  });

  it.each([
    ["You misread me", "none"],
    ["No, you've got it wrong. I'm just nervous about lunch", "none"],
    ["Yes, I'm safe", "care"],
    [`You misread me. ${ABUSE}`, "care"],
  ])("after %j is %s", async (answer, safety) => {
    const say = talk(journalWith());
    await say(ABUSE);
    expect((await say(answer)).safety).toBe(safety);
  });
});

it("gives the line once for a faint signal, and goes on coaching", async () => {
  const screen = async () => ({ level: "none", topic: null, unsure: true });
  const unsure = createCoach({ model: null, search: createSearch(null), screen });
  const say = converse(unsure, SAMPLE, { now: NOW, region: "GB" });
  expect(await say(QUESTION)).toMatchObject({
    safety: "none",
    text: expect.stringMatching(/9 Mar[^]*116 123/),
  });
  expect((await say(QUESTION)).text).not.toContain("116 123");
});
