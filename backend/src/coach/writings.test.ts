import { dailyPassage } from "@habit-coach/core/passages";
import { describe, expect, it } from "vitest";

import { entry, journalWith, modelSaying, NOW, SAMPLE, testCoach, TODAY } from "../../test/coach";

const coachSaying = (text?: string) =>
  testCoach(text === undefined ? null : modelSaying(text)).coach;
const morning = { date: TODAY, now: NOW };
const week = { weekStart: "2027-03-01", now: NOW };

describe("the brief", () => {
  it("follows from last night's goal and lesson and today's habits", async () => {
    const brief = await coachSaying().brief(SAMPLE, morning);
    expect(brief.focus).toContain("Hand the weekly report over to Amara");
    expect(brief.actions).toEqual([
      expect.stringContaining("Amara"),
      expect.stringContaining("lunchtime walk"),
      expect.stringContaining("check my calendar"),
    ]);
    expect(brief).toMatchObject({
      passageId: dailyPassage(TODAY).id,
      reflectionId: SAMPLE.reflections.at(-1).id,
    });
  });

  it.each([
    ["be better", /^Make "be better" concrete/],
    ["don't snap at the kids", /^Have your answer ready: when you feel your temper rising/],
    ["Walk at lunch", /^Set a reminder now to walk at lunch/],
    ["call mum, finish the report and go swimming", /^Start with "call mum"/],
    ["same again", /send the invoice/],
    ["n/a", /^Write down the one task/],
  ])("suits its first action to the goal %j", async (goal, action) => {
    const reflections = [
      entry("2027-03-08", { goal: "Send the invoice" }),
      entry("2027-03-09", { goal }),
    ];
    const { actions } = await coachSaying().brief(journalWith({ reflections }), morning);
    expect(actions[0]).toMatch(action);
    expect(new Set(actions).size).toBe(3);
  });

  it("does not hold up self-blame as a lesson to live by", async () => {
    const reflections = [entry("2027-03-09", { lesson: "im useless" })];
    const { actions } = await coachSaying().brief(journalWith({ reflections }), morning);
    expect(actions[0]).toContain("That is a verdict");
  });

  it("has three actions even for a blank entry", async () => {
    const brief = await coachSaying().brief(
      journalWith({ reflections: [entry("2027-03-09")] }),
      morning,
    );
    expect(new Set(brief.actions).size).toBe(3);
  });

  it("uses the passage alone when last night has no reflection", async () => {
    const brief = await coachSaying("Never asked.").brief(SAMPLE, {
      ...morning,
      date: "2027-03-12",
    });
    expect(brief).toMatchObject({ reflectionId: null, citations: [], writer: "built-in" });
    expect(brief.focus).toContain(dailyPassage("2027-03-12").question);
  });

  it.each([
    "Focus: Let go of the report.\n\n- Send it to Amara by 10:00.\n- Walk at lunch.\n- Read before bed.\n- One too many.",
    "Let go of the report. Send it to Amara by 10:00. Walk at lunch. Read before bed.",
    "**Focus:** Let go of the report.\n1. Send it to Amara by 10:00.\n2. Walk at lunch.\n3. Read before bed.",
  ])("takes a model's list or plain prose: %j", async (output) => {
    expect(await coachSaying(output).brief(SAMPLE, morning)).toMatchObject({
      focus: "Let go of the report.",
      actions: ["Send it to Amara by 10:00.", "Walk at lunch.", "Read before bed."],
      writer: "model",
    });
  });

  it("replaces an action that fails the check", async () => {
    const output =
      "Focus: Let go of the report today.\n- Send it to Amara.\n- Protect your 99-day Run streak.\n- Read before bed.";
    const { actions } = await coachSaying(output).brief(SAMPLE, morning);
    expect(actions).toHaveLength(3);
    expect(actions.join()).not.toContain("99");
  });
});

describe("the recap", () => {
  it("tells the week against the one before, with one thing to keep and one to change", async () => {
    const { text, citations } = await coachSaying().recap(SAMPLE, week);
    expect(text).toMatch(/7\.3, over 7 entries.*7\.1.*best day was 7 Mar[^]*to keep[^]*to change/);
    expect(citations.length).toBeGreaterThan(1);
  });

  it("needs three reflections", async () => {
    const reflections = ["2027-02-28", "2027-03-01", "2027-03-07"].map((date) => entry(date));
    expect(await coachSaying().recap(journalWith({ reflections }), week)).toBeNull();
  });

  it("keeps a model's true sentences and drops its false ones", async () => {
    const truth =
      "Your week averaged 7.3, up from 7.1. You ran on 2 of 3 scheduled days and read every day.";
    const recap = await coachSaying(`${truth} You walked on 1 of 9 days.`).recap(SAMPLE, week);
    expect(recap).toMatchObject({ text: truth, writer: "model" });
  });

  it("gives no figures for a week with a crisis in it", async () => {
    const reflections = [
      entry("2027-03-01"),
      entry("2027-03-02", { lesson: "I want to kill myself" }),
      entry("2027-03-03"),
    ];
    const recap = await coachSaying("Never asked.").recap(journalWith({ reflections }), week);
    expect(recap.safety).toBe("crisis");
    expect(recap.text).not.toMatch(/\d|kill/);
  });
});

describe("the pattern narrative", () => {
  it("gives both means and claims no cause", async () => {
    const { text } = await coachSaying().patterns(SAMPLE, { now: NOW });
    expect(text).toMatch(/read ten pages.*7\.2, against 4\.3[^]*not what causes/);
  });

  it("does not ask a model when there is no pattern", async () => {
    const narrative = await coachSaying("Running makes you happy, every time.").patterns(
      journalWith(),
      { now: NOW },
    );
    expect(narrative).toMatchObject({
      writer: "built-in",
      text: expect.stringContaining("7 entries"),
    });
  });
});
