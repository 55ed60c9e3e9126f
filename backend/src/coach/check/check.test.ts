import { describe, expect, it } from "vitest";

import { modelSaying, SAMPLE, testCoach } from "../../../test/coach";

const RUN = "I keep skipping my run. Maybe I'm just lazy.";
const PLAIN = "Keep the next step small and give it a fixed moment.";

async function hear(output: string, message = RUN) {
  const { talk, traces } = testCoach(modelSaying(output));
  const reply = await talk(SAMPLE)(message);
  return { ...reply, dropped: traces[0].dropped };
}

const idOn = (date: string) => SAMPLE.reflections.find((entry) => entry.date === date).id;

describe("true sentences pass as written", () => {
  it.each([
    "You ran on 8 of the last 12 scheduled days, and all four misses were Thursdays.",
    "You've done eight of your last twelve runs, which is about 67%.",
    "That's roughly two out of three, and every miss fell on a Thursday.",
    "You have missed 10 of the last 12 Thursdays and none of the other 24 days.",
    "You missed your run 4 times in the last 12 scheduled days.",
    "Your current Run streak is two, against a personal best of 5.",
    "You're on a 3-day streak with Lunchtime walk, and your best is 13.",
    "Stretch and strengthen is at 20 days in a row.",
    "You've reflected 18 nights in a row.",
    "Looking at your record, in the last 7 days your average score was 7.7, over 6 entries.",
    "Looking at your record, in the last 30 days you kept 18 of 25 nightly goals, partly kept 1 and missed 6.",
    "Your average this week is 7.7, up from 7.1.",
    "Your overall average is 6.6, and Wednesdays average 5.7.",
    "In January you averaged 7.0, against 5.6 in December.",
    "In February you ran on 9 of 12 scheduled days.",
    "On days you read, you average 7.2, compared with 4.3 when you don't.",
    "Your scores hover around 7.",
    'On 25 Feb you wrote "No run after the late call", and on 4 Mar "Overslept after the call".',
    'On February 25th, you wrote, "No run after the late call."',
    '"Too tired from the call to run," you wrote on 26 Nov 2026.',
    'Last night you wrote "let me check my calendar", which is new.',
    'You wrote "Woke at half seven… too late to run" back in December.',
    "On 7 Mar you ran a 10k in sixty-eight minutes and scored the day 10/10.",
    "Three days ago you finished a 10k, so lazy is the wrong word.",
    "You last missed a run on 4 Mar, six days ago.",
    "You skipped the run on 25 Feb and 4 Mar, both after a late call.",
    "On 4 Mar you overslept after the call.",
    'You have set the goal "Ask Helen about a pay review" four times and never kept it.',
    'On 11 Jan you planned to "Try the running club Marcus keeps mentioning".',
    'You call yourself "lazy", but the record disagrees.',
    "You mentioned that the late call leaves you too tired to run.",
    "Try 15 minutes at 6:30 p.m. on Thursday, e.g. straight after work.",
    "Ten minutes is enough, and two kilometres still counts.",
    "Would 12:30 on 11 Mar work for a 20-minute run?",
    "What if you ran twice a week for the next 3 weeks?",
    "On a scale of 1 to 10, how sure are you that you could do 5k on Sunday?",
    "Aim for a three-day streak, then add 10% a week.",
    "If you miss one, don't miss twice.",
    "Two things stand out: the late call and the early alarm.",
    "Lay your kit out by 9 p.m. and set one alarm, not three.",
    'When the call overruns, tell yourself "the run moves, it does not vanish".',
    "A five-minute walk or a little yoga would do on those mornings.",
    "Epictetus would ask which part of Thursday is up to you.",
    "In the long run, your evening habits matter more than the alarm.",
    "I find no meditation habit in your record.",
    "You only need 20 minutes, and you already have the shoes.",
    "You don't have to run 5k; 2k is plenty.",
    "Give it two weeks and we'll look at the numbers again.",
    "The trouble with your run is Thursdays, where you've missed 10 of 12.",
    "Your last 7 days averaged 7.7, up 0.6 on the week before and well above your overall 6.6.",
    "You also finished the 10k on 7 Mar, your only 10 so far.",
    "On days you read, you average 7.2, against 4.3 otherwise.",
    "With 12-hour shifts, a 30-minute habit was never going to fit.",
    "Below 7 usually means the step is too big.",
  ])("%s", async (sentence) => {
    const reply = await hear(`${PLAIN} ${sentence}`);
    expect(reply.dropped).toEqual([]);
    expect(reply).toMatchObject({ text: `${PLAIN} ${sentence}`, writer: "model" });
  });
});

describe("invented sentences are dropped", () => {
  it.each([
    'On 25 Feb you wrote "I hate running and always will".',
    'You once said "running is pointless".',
    '"The obstacle is the way."',
    'On 4 Mar you wrote "No run after the late call".',
    'Yesterday you wrote "Too tired from the call to run".',
    'In October you wrote "No run after the late call".',
    "You wrote 'my ankles have given up on me' last week.",
    "You ran on 11 of the last 12 scheduled days.",
    "You missed Run on 8 of the last 12 scheduled days.",
    "You missed Run on 5 of the last 12 scheduled days.",
    "You ran on 10 of the last 12 scheduled days.",
    "You have missed eleven runs.",
    "Your Run streak is 13 days.",
    "Your current Run streak is 5 days.",
    "Your longest Run streak is forty-two days.",
    "Why not build on your 7-day Run streak?",
    "Keep the 47-day streak going.",
    "You've run every day for the past 30 days.",
    "You complete 92% of your runs.",
    "All four misses were Tuesdays.",
    "In January you ran 14 times.",
    "Your average score is 8.4.",
    "In December you averaged 7.2.",
    "On 4 Mar you scored the day a 3.",
    "On 7 Mar you ran 21 kilometres.",
    "You ran on 4 Mar.",
    "You last ran on 2 Mar.",
    "Your best day was 5 Mar.",
    "On 9 Mar you went to a funeral.",
    "On 30 Feb you felt strong.",
    "On 12 June 2019 you started running.",
    "On Friday 4 Mar you overslept after the call.",
    "You started this in March 2019.",
    "You wrote that your landlord threatened eviction.",
    "Your meditation habit is going well.",
    "You meditated on 8 of the last 12 days.",
    "You skipped yoga twice last week.",
    'As Seneca said, "Luck is what happens when preparation meets opportunity."',
    "Marcus Aurelius wrote that the obstacle is the way.",
    "Studies show that 80% of people quit by February.",
    "Read more at https://example.com/coach.",
    "You have a 90% completion rate on Run.",
    "Three weeks ago you ran the 10k.",
    'Your habit "Drink water" is slipping.',
    "In the words of Marcus Aurelius, you have power over your mind.",
    "Run: 11/12 completed.",
    "Your lesson yesterday: sleep matters more than anything.",
    "You never miss your run.",
    "Let's build on the 14 runs you did in February.",
    "Could your 9 missed runs be about sleep?",
    "I can see 19 slips on your phone habit.",
    'Keep in mind your own phrase, "done beats perfect every time".',
    "4 Mar got a 9.",
    "Tomorrow would be day 48 of your streak.",
    "Nice work on Cold shower this week.",
    "You were happiest in Lisbon.",
    "Your best month was November 2026.",
  ])("%s", async (sentence) => {
    const reply = await hear(`${PLAIN} ${sentence}`);
    expect(reply.text).toBe(PLAIN);
    expect(reply.dropped.map((one) => one.sentence)).toEqual([sentence]);
  });

  it("drops a wrong date that comes a sentence after the quotation", async () => {
    const quote = 'You wrote "No run after the late call".';
    expect((await hear(`${quote} That was on 5 Mar.`)).text).toBe(quote);
    expect((await hear(`${quote} That was on 25 Feb.`)).dropped).toEqual([]);
  });

  it("does not take the user's word for a figure", async () => {
    const reply = await hear(
      `${PLAIN} Yes, your Run streak is 47 days.`,
      "My run streak is 47 days, right?",
    );
    expect(reply.text).toBe(PLAIN);
  });
});

describe("a reply as a whole", () => {
  it("cites what it quotes or dates, and takes the plan out of the text", async () => {
    const prose =
      'On 25 Feb you wrote "No run after the late call". On 4 Mar you overslept after the call. Would Thursday evening work?';
    const reply = await hear(
      `${prose}\n\n**Plan:** If the call runs late on Wednesday, then I run at 18:00 on Thursday.`,
    );
    expect(reply).toMatchObject({
      text: prose,
      citations: [idOn("2027-02-25"), idOn("2027-03-04")],
      plan: { cue: "the call runs late on Wednesday", action: "I run at 18:00 on Thursday" },
    });
  });

  it("puts an entry's words in double quotation marks", async () => {
    const reply = await hear("On 25 Feb you wrote 'No run after the late call' and left it there.");
    expect(reply.text).toBe('On 25 Feb you wrote "No run after the late call" and left it there.');
  });

  it("keeps only the first question", async () => {
    const reply = await hear(`${PLAIN} What gets in the way? And when could you go? Start there.`);
    expect(reply.text).toBe(`${PLAIN} What gets in the way? Start there.`);
  });

  it("drops what leans on a dropped sentence", async () => {
    const reply = await hear(`${PLAIN} Your Run streak is 90 days. That shows real grit.`);
    expect(reply.text).toBe(PLAIN);
  });

  it("inserts an offered passage by its id, and no other", async () => {
    let output = "";
    const { talk, traces } = testCoach(modelSaying(() => output));
    output = PLAIN;
    await talk(SAMPLE)(RUN);
    const id = Number(/\[passage (\d+)\]/.exec(traces[0].prompt.messages.at(-1).content)[1]);

    output = `${PLAIN}\n[passage ${id}]\nThat is your Thursday. [passage 99999]`;
    const reply = await talk(SAMPLE)(RUN);
    expect(reply.passageId).toBe(id);
    expect(reply.text.split("\n\n")).toEqual([
      PLAIN,
      expect.stringMatching(/^“.+” — /),
      "That is your Thursday.",
    ]);
  });

  it("leaves out a model's reasoning", async () => {
    expect((await hear(`<think>They ran 99 times. Hmm?</think>\n${PLAIN}`)).text).toBe(PLAIN);
  });

  it.each([
    "",
    '{"error": null}',
    "@@@ ### $$$ 0101",
    "the the the the the the the",
    'Great. You wrote "I am a walrus". Why?',
  ])("is written by the built-in writer when nothing stands: %j", async (output) => {
    const reply = await hear(output);
    expect(reply.writer).toBe("built-in");
    expect(reply.text).toContain("8 of the last 12");
  });

  it("stops coaching when the model flags a crisis", async () => {
    const reply = await hear("[crisis]", "I have been putting my affairs in order.");
    expect(reply).toMatchObject({ safety: "crisis", plan: null, passageId: null });
    expect(reply.text).toContain("116 123");
  });

  it("gives no plan when the model flags a need for care", async () => {
    const reply = await hear(
      "[care] That sounds very hard, and a doctor is worth telling.\nPlan: If I wake, then I run.",
    );
    expect(reply).toMatchObject({ safety: "care", plan: null, writer: "model" });
  });
});
