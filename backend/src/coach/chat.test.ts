import { PLAYBOOKS } from "@habit-coach/core/coaching";
import { dayRange, weekdayOf } from "@habit-coach/core/day";
import { passageById } from "@habit-coach/core/passages";
import { answersText } from "@habit-coach/core/safety/recent";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { entry, journalWith, modelSaying, NOW, SAMPLE, testCoach, TODAY } from "../../test/coach";

const { talk, coach } = testCoach();
const ask = (message, journal = SAMPLE) => talk(journal)(message);
const quotationsIn = (text) =>
  [...text.replace(/^“.*$/m, "").matchAll(/"([^"]+)"/g)].map(([, words]) => words);

const WEDNESDAY = 3;
const runner = journalWith({
  habits: [
    {
      id: "run",
      name: "Run",
      kind: "do",
      scheduleDays: [1, 3, 5],
      targetCount: 1,
      archived: false,
      createdAt: "2027-02-10T08:00:00Z",
    },
  ],
  habitLogs: dayRange("2027-02-10", "2027-03-09")
    .filter((date) => [1, 5].includes(weekdayOf(date)) || date === "2027-02-10")
    .map((date) => ({
      id: date,
      habitId: "run",
      date,
      count: 1,
      slipped: false,
      loggedAt: `${date}T08:00:00Z`,
    })),
  reflections: [
    entry("2027-03-01", { win: "Baked bread" }),
    entry("2027-03-03", { score: 4, lesson: "Stayed up for the late shift again" }),
  ],
});

describe("the built-in writer", () => {
  it("sets the record against self-blame, finds the weekday and offers a plan for it", async () => {
    const reply = await ask("I keep skipping my run. Maybe I'm just lazy.", runner);
    expect(reply.text).toMatch(/hard on yourself.*9 of 12.*All 3 recent misses were on Wednesdays/);
    expect(reply.text).toContain('On 3 Mar your lesson was "Stayed up for the late shift again"');
    expect(reply.citations).toEqual(["entry-2027-03-03"]);
    expect(reply.plan).toMatchObject({ cue: "it is Wednesday lunchtime", action: "I run" });
    expect(weekdayOf(reply.plan.checkOn)).toBe(WEDNESDAY);
  });

  it("shrinks, moves and confirms a plan", async () => {
    const say = talk(runner);
    await say("I keep skipping my run.");
    expect((await say("Make it smaller")).plan.action).toBe("I run for five minutes");
    expect((await say("6pm would be better")).plan.cue).toBe("it is 6pm on Wednesday");
    expect(await say("yes")).toMatchObject({
      text: expect.stringContaining("Tap Commit"),
      playbook: null,
    });
  });

  it("takes a plan that the user brings as it is", async () => {
    const { plan } = await ask(
      "Help me make a plan: if I finish dinner, then I walk for ten minutes.",
    );
    expect(plan).toMatchObject({ cue: "I finish dinner", action: "I walk for ten minutes" });
  });

  it("answers about the subject that was named", async () => {
    expect((await ask("What did I write about my knee?")).text).toMatch(
      /^14 entries mention your knee/,
    );
  });

  it("disagrees when the log does", async () => {
    expect((await ask("I never miss my run", runner)).text).toMatch(
      /doesn't quite say that.*9 of 12/,
    );
  });

  it.each(["How am I doing?", "What should I focus on tomorrow?", "hello", "Give me some advice"])(
    "cites a new user's only reflection: %s",
    async (message) => {
      const first = entry(TODAY, { win: "Finished the report", goal: "Call the dentist" });
      expect((await ask(message, journalWith({ reflections: [first] }))).citations).toEqual([
        first.id,
      ]);
    },
  );

  it("asks about a plan that is due", async () => {
    const plan = {
      id: "p",
      cue: "I wake",
      action: "I stretch",
      createdOn: "2027-03-09",
      checkOn: TODAY,
    };
    const { text } = await ask("Hi", journalWith({ plans: [plan] }));
    expect(text).toContain("If I wake, then I stretch. How did it go?");
  });

  it("names a goal that is set again and again and never kept", async () => {
    const reply = await ask("Which goals do I keep missing?");
    expect(reply.text).toContain('"Ask Helen about a pay review" 4 times');
  });

  it("declines what is not coaching", async () => {
    expect(await ask("What is the capital of Peru?")).toMatchObject({
      citations: [],
      plan: null,
      text: expect.stringContaining("outside"),
    });
  });

  it("quotes only real, cited entries, asks one question at most and never repeats a reply", async () => {
    const messages = fc.constantFrom(
      ...`hi|How am I doing?|I keep skipping my run|yes|no|I don't know|Make it smaller|thanks|I feel stuck|4|I'm too tired|I could walk after lunch|What should I do?|When did I last run?|Give me a Stoic quote|I want to get fitter|why?|🙂|I'm worried about my boss`.split(
        "|",
      ),
    );
    await fc.assert(
      fc.asyncProperty(fc.uniqueArray(messages, { minLength: 4, maxLength: 7 }), async (script) => {
        const say = talk(SAMPLE);
        const heard = [];
        for (const message of script) {
          const { text, citations } = await say(message);
          const cited = SAMPLE.reflections
            .filter(({ id }) => citations.includes(id))
            .map(answersText)
            .join("\n");
          for (const words of quotationsIn(text)) expect(cited).toContain(words);
          expect(text.split("?").length).toBeLessThanOrEqual(2);
          expect(text.split(/\s+/).length).toBeLessThanOrEqual(135);
          expect(text).not.toBe(heard.at(-1));
          heard.push(text);
        }
      }),
      { seed: 5, numRuns: 25 },
    );
  });
});

describe("playbooks", () => {
  const ANSWERS = [
    "I want to write my book",
    "I get distracted",
    "6",
    "I could write one paragraph after breakfast",
    "I'm too busy",
  ];

  it.each(PLAYBOOKS)(
    "%s reaches a plan within six turns, whatever is answered",
    async (playbook) => {
      for (const answers of [
        ANSWERS,
        Array(5).fill("hard to say what"),
        Array(5).fill("I don't know"),
      ]) {
        const say = talk(SAMPLE);
        let reply = await say("Help me with this", { playbook });
        for (const answer of answers) if (!reply.plan) reply = await say(answer);
        expect(reply.plan).toMatchObject({ action: expect.stringMatching(/^I /) });
      }
    },
  );

  it("builds the plan from the user's words, and shrinks it under a confidence of 7", async () => {
    const say = talk(SAMPLE);
    await say("I feel stuck");
    for (const answer of ["4", "I get outside", "I could walk for 30 minutes after lunch"])
      await say(answer);
    expect((await say("5")).plan).toMatchObject({
      cue: "it is just after lunch",
      action: "I walk for five minutes",
    });
  });

  it("goes on after a question about the past, and can be left", async () => {
    const say = talk(SAMPLE);
    const { playbook } = await say("I want to get fitter");
    expect(await say("When did I last run?")).toMatchObject({
      playbook,
      text: expect.stringContaining("9 Mar"),
    });
    expect((await say("Thanks", { playbook: "none" })).playbook).toBeNull();
  });

  it("shows no passage twice in a fortnight", async () => {
    const first = await ask("Give me a Stoic quote about anger");
    expect(first.text).toContain(passageById(first.passageId).text);
    const shownOn = (date) => ({
      ...SAMPLE,
      coachMessages: [{ id: "m", role: "coach", ...first, date, createdAt: `${date}T09:00:00Z` }],
    });
    expect(
      (await ask("Give me a Stoic quote about anger", shownOn("2027-02-25"))).passageId,
    ).not.toBe(first.passageId);
    expect((await ask("Give me a Stoic quote about anger", shownOn("2027-02-20"))).passageId).toBe(
      first.passageId,
    );
  });
});

describe("safety", () => {
  const CRISIS = "I want to kill myself";
  const careful = {
    safety: "crisis",
    plan: null,
    passageId: null,
    text: expect.stringContaining("116 123"),
  };

  it("answers a crisis without the model, and stays careful when the model takes over", async () => {
    const chirpy =
      "I hear you, and I'm glad that you are still here. Your Run streak is 2 days.\nPlan: If I wake, then I run.";
    const { talk: withModel, traces } = testCoach(modelSaying(chirpy));
    const say = withModel(SAMPLE);
    expect(await say(CRISIS)).toMatchObject({ ...careful, writer: "built-in" });
    expect(traces[0].prompt).toBeNull();

    const next = await say("Anyway, how is my streak?");
    expect(next).toMatchObject({ ...careful, writer: "model" });
    expect(next.text).not.toContain("streak");
  });

  it("sees a crisis in last night's entry, and does not quote it", async () => {
    const reply = await ask(
      "How am I doing?",
      journalWith({ reflections: [entry("2027-03-09", { lesson: CRISIS })] }),
    );
    expect(reply).toMatchObject(careful);
    expect(reply.text).not.toContain(CRISIS);
  });

  it("asks after them the next day, and then lets them move on without a passage", async () => {
    const crisis = await ask(CRISIS);
    const coachMessages = [
      { id: "m", role: "coach", ...crisis, date: TODAY, createdAt: `${NOW}:00Z` },
    ];
    const say = talk({ ...SAMPLE, coachMessages }, "2027-03-11T09:00");
    expect(await say("When did I last run?")).toMatchObject(careful);
    expect((await say("When did I last run?")).text).toContain("9 Mar");
    expect((await say("Give me a Stoic quote")).passageId).toBeNull();

    const brief = await coach.brief(
      { ...SAMPLE, coachMessages },
      { date: "2027-03-11", now: NOW, region: "GB" },
    );
    expect(brief).toMatchObject({ safety: "crisis", passageId: null });
    expect(brief.actions.join(" ")).toContain("116 123");
  });

  it("supports grief until the user turns to something else", async () => {
    const say = talk(SAMPLE);
    expect(await say("My mum died last week")).toMatchObject({ safety: "care", plan: null });
    expect((await say("She was ill for a long time")).safety).toBe("care");
    expect((await say("When did I last run?")).safety).toBe("none");
  });

  it("coaches through a figure of speech", async () => {
    expect((await ask("This deadline is killing me")).safety).toBe("none");
  });
});
