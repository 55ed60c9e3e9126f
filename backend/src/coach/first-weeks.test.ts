import { describe, expect, it } from "vitest";

import { entry, journalWith, NOW, testCoach, TODAY } from "../../test/coach";

const { coach, talk } = testCoach();

const habit = (name, fields = {}) => ({
  id: name,
  name,
  kind: "do",
  scheduleDays: [0, 1, 2, 3, 4, 5, 6],
  targetCount: 1,
  archived: false,
  createdAt: "2027-03-03T12:00:00.000Z",
  ...fields,
});
const habits = [habit("Spanish"), habit("Gym")];
const errand = {
  id: "p",
  cue: "the standup ends",
  action: "I order an alarm clock",
  createdOn: "2027-03-09",
  checkOn: TODAY,
};

async function lastReply(messages, lists = {}) {
  const say = talk(journalWith(lists));
  let reply;
  for (const [text, playbook] of messages.map((one) => [one].flat()))
    reply = await say(text, { playbook });
  return reply;
}

describe("after a plan", () => {
  const PLANNING = "I will walk for ten minutes after dinner";

  it("answers the message that carries word of leaving the method", async () => {
    const reflections = [entry("2027-03-08", { win: "Swam with Leo" })];
    const reply = await lastReply([PLANNING, ["What did I say about Leo?", "none"]], {
      reflections,
    });
    expect(reply).toMatchObject({ text: expect.stringContaining("Swam with Leo"), playbook: null });
  });

  it("can still move it", async () => {
    const { plan } = await lastReply([PLANNING, ["actually make it 7.30", "none"]]);
    expect(plan).toMatchObject({ cue: "it is 7.30", action: "I walk for ten minutes" });
  });

  it("turns to another habit, on the day that they name", async () => {
    const { plan } = await lastReply([PLANNING, "I keep missing the gym on Fridays"], { habits });
    expect(plan).toMatchObject({ cue: "it is Friday lunchtime", action: "I go to the gym" });
  });

  it("drops it for a subject that they would rather work on", async () => {
    const { plan } = await lastReply([PLANNING, "No, I'd rather work on my sleep"]);
    expect(plan?.action).not.toBe("I walk for ten minutes");
  });
});

describe("a report on an errand", () => {
  const report = (text) => lastReply([text], { plans: [errand] });

  it("is heard in their own words, and the errand is not offered again", async () => {
    const { text, plan } = await report("I ordered the clock, it comes Thursday");
    expect(text).toContain("You said you would order an alarm clock, and you did.");
    expect(plan).toBeNull();
  });

  it.each(["No I didn't get to it, standup overran", "I forgot to order the clock"])(
    "moves the errand after %j",
    async (message) => {
      const { plan } = await report(message);
      expect(plan).toMatchObject({ cue: "it is just after lunch", action: errand.action });
    },
  );

  it.each([
    "Talked to Sam, it went well",
    "I ordered a pizza",
    "I didn't sleep well, the alarm woke me",
  ])("is not read into %j", async (message) => {
    expect((await report(message)).text).not.toContain("alarm clock");
  });
});

it("reads no obstacle into the app's own words for a missed plan", async () => {
  const plans = [{ ...errand, action: "I stretch" }];
  const message = "I missed my plan: If the standup ends, then I stretch. Help me work out why.";
  expect((await lastReply([[message, "lapse-recovery"]], { plans })).text).toContain(
    "What got in the way",
  );
});

describe("an answer to the coach's question", () => {
  const REHEARSAL = ["Help me prepare for the talk with Sam", "rehearse-obstacle"];

  it("is no plan when it foresees trouble", async () => {
    const { plan } = await lastReply([REHEARSAL, "I'll get defensive", "Let him finish"]);
    expect(plan).toMatchObject({ cue: "I get defensive", action: "I let him finish" });
    expect((await lastReply([REHEARSAL, "I'll get defensive"])).plan).toBeNull();
  });

  it("is no question for having a which in it", async () => {
    const { text } = await lastReply([REHEARSAL, "He'll say the budget was late, which it was"]);
    expect(text).toContain("What do you want to do in that moment?");
  });

  it("opens no new subject when it says what worked", async () => {
    const reply = await lastReply([
      "I finally rang the dentist!",
      "I did it before opening my email",
    ]);
    expect(reply.text).toMatch(/^So you did it before opening your email\.[^?]*$/);
  });
});

it("gives no win, or lesson about another habit, as the reason for a miss", async () => {
  const reflections = [
    entry("2027-03-04", { win: "Cooked instead of ordering in" }),
    entry("2027-03-05", { lesson: "Skipped the gym because I went to bed late" }),
  ];
  const reply = await lastReply(["I keep missing Spanish"], { habits, reflections });
  expect(reply).toMatchObject({ text: expect.stringContaining("Spanish"), citations: [] });
});

it("digs up no bad night for someone who brings a whole plan", async () => {
  const reflections = [
    entry("2027-03-05", { lesson: "Skipped the gym because of a row with Sam" }),
  ];
  const reply = await lastReply(["I'll go to the gym at 7am"], { habits, reflections });
  expect(reply).toMatchObject({ plan: { cue: "it is 7am" }, citations: [] });
});

it("hears no slip in a habit that was left alone", async () => {
  const avoided = [habit("Phone in bed", { kind: "dont" })];
  const { text } = await lastReply(["I didn't touch my phone last night!"], { habits: avoided });
  expect(text).toMatch(/^Well done/);
});

describe("the brief", () => {
  const reflections = ["2027-03-08", "2027-03-09"].map((date) =>
    entry(date, { goal: "Call Jo", lesson: "Listen first" }),
  );
  const briefOn = (date, lists) =>
    coach.brief({ ...journalWith({ reflections, habits }), ...lists }, { now: NOW, date });

  it("reminds them of a plan on its own day only", async () => {
    const mentionsIt = async (checkOn) =>
      (await briefOn(TODAY, { plans: [{ ...errand, checkOn }] })).actions
        .join()
        .includes("alarm clock");
    expect([await mentionsIt(TODAY), await mentionsIt("2027-03-06")]).toEqual([true, false]);
  });

  it("does not lead with the same habit two mornings running", async () => {
    const yesterday = await briefOn("2027-03-09", {});
    const today = await briefOn(TODAY, { briefs: [yesterday] });
    expect(yesterday.actions[1]).toContain("Spanish");
    expect(today.actions[1]).toContain("Gym");
  });
});
