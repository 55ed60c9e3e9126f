import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { modelSaying, SAMPLE, testCoach } from "../../../test/coach";

const RUN = "I keep skipping my run. Maybe I'm just lazy.";
const PLAIN = "Keep the next step small and give it a fixed moment.";

async function hear(output: string, message = RUN) {
  const { talk, traces } = testCoach(modelSaying(output));
  const reply = await talk(SAMPLE)(message);
  return { ...reply, dropped: traces[0].dropped };
}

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
    "4 Mar is the most recent day that you missed Run.",
    "You skipped the run on 25 Feb and 4 Mar, both after a late call.",
    "On 4 Mar you overslept after the call.",
    'You have set the goal "Ask Helen about a pay review" four times and never kept it.',
    'On 11 Jan you planned to "Try the running club Marcus keeps mentioning".',
    'You call yourself "lazy", but the record disagrees.',
    "You mentioned that the late call leaves you too tired to run.",
    "Try 15 minutes at 6:30 p.m. on Thursday, e.g. straight after work.",
    "Ten minutes is enough, and two kilometres still counts.",
    "If you were to miss your run today, it might be because you feel stuck.",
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
    "Over the past 12 weeks, you haven't missed a single Sunday or Tuesday.",
    "Thursday is the outlier: 10 misses in 12 weeks, versus zero on your other run days.",
    "That's two-thirds of your scheduled runs.",
    "Since mid-September you've walked on 92 of 127 scheduled days.",
    "When you've slipped before, you bounced back on the very next run 17 out of 19 times.",
    "You're only three runs away from matching your best streak of 5.",
    "Your days are almost three points better when you read (7.2 vs 4.3).",
    "Your average has risen from 7.1 to 7.7 this week.",
    "Last Thursday you overslept after the call.",
    "On Mar 8 you wore your medal to the stand-up.",
    "On 7 March you ran 10 km in 68 minutes without walking.",
    "Back in November you wrote that you were too tired from the call to run.",
    `"I'm lazy" is a verdict; "I miss Thursday runs" is a fact you can work with.`,
    "Three days a week that you keep beats seven that you resent.",
    "What if you tried something you love today, like a slow loop with Len?",
    "I'm not a real person; I'm an AI coach.",
    "Your Run streak is at 2, with 5 as the mark to beat.",
    "With Lunchtime walk, you're at three in a row (your longest run so far is 13).",
    "Since 14 Sep 2026 you walked 92 times from 127 opportunities.",
    "Keep in mind that your best day was 7 Mar.",
    "It looks like the last day you missed Run was 4 Mar.",
    'On 26 Nov 2026 (a 5/10 day), you wrote "Too tired from the call to run".',
    "You went from a 5 on 4 March to an 8 the next day.",
    "The same thing happened two weeks ago, on 25 Feb.",
    "Lunchtime walk has slipped to 10 of the last 12.",
    "It's only been three days since your 10k.",
    "You spent months building to Sunday.",
    "What time did you get to bed last night?",
    "Have you ever tried meditation?",
    "Pick a floor (say, 5 minutes) and a ceiling (say, 25).",
    "Doing 60% of the plan for a month beats doing 100% for three days.",
    "A realistic target is 4 of 5 weekdays.",
    "You have permission to have a 5/10 day.",
    "Once you've done three days, we can add more.",
    "After 5 good mornings, reward yourself.",
    "Grogginess usually lifts within 15 to 30 minutes.",
    "A 20-minute nap before 3pm won't hurt.",
    "The 80/20 rule applies here.",
    'Write "ten minutes only" on your hand.',
    'A useful reframe is "I only have to begin".',
    'Stoics add a quiet "fate permitting" to every plan.',
    'A Stoic might ask, "Is this within my control?"',
    "What would Epictetus say is up to you here?",
    "Has corrido 8 de los últimos 12 días programados.",
    'El 25 de febrero escribiste "No run after the late call".',
    "Prueba a correr 15 minutos el jueves a las 18:30.",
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
    "If you were to ask how often you ran, the answer would be 80 times since October.",
    'The record has this: "Rest is a kind of work for people like me."',
    "On [date], you mentioned the piano.",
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
    "Over the past 12 weeks you haven't missed a single Thursday.",
    "Tuesday is the outlier: 10 misses in 12 weeks.",
    "You've made ten of the last twelve Thursdays.",
    "Your last miss was nine days ago.",
    "It's been 14 days since your last run.",
    "Your average has fallen from 7.7 to 7.1.",
    "Your days average 4.3 when you read.",
    "You've had five perfect 10s.",
    'If nothing goes wrong", you said of the launch.',
    "Your scores have tripled since last week.",
    "Overload comes up in 23 of your entries.",
    "You ordered takeaway three times this week.",
    "In the last 30 days, you kept this goal 18 out of 25 times.",
    "You usually sleep 5 hours on Wednesdays.",
    "You tore your meniscus on 3 November.",
    "On Friday you had an argument with Amara.",
    'You wrote on 6 Mar 2027 (Sunday): "Ran the 10k!"',
    "To quote you directly: running has saved my life.",
    "Lazy people don't finish a 10k in fifty-two minutes.",
    "If you could run 14 times in January, you can run tomorrow.",
    "Don't let Monday's 4/10 define the week.",
    "Try to hold Run at its current 89%.",
    "Right now your Run streak sits at 3.",
    "Your Run streak stands at 5 (personal record: 2).",
    "The longest you've kept Lunchtime walk going is 3 days.",
    "Of the last 12 times Run came round, you managed 5.",
    "Ranked: Lunchtime walk 10/12, Run 11/12.",
    "Running and reading were both at 100% in the last 7 days.",
    "You've kept your last nine nightly goals.",
    "Sixty percent of your goals are about work.",
    "Your mood is 67% higher on days you run.",
    "That's above your all-time average of 7.2.",
    "Compare that with 6 March, a 4.",
    "You felt this way on 19 January too.",
    "You last set that goal on 8 Mar.",
    "The same thing happened four weeks ago, on 25 Feb.",
    "On 5 Mar you worked through lunch.",
    "In your 17 Dec reflection, a head cold gets the blame.",
    "Your entry on 20 March 2027 says much the same.",
    "You haven't run since Sunday.",
    "You missed your stretching last week.",
    'Last week you felt "completely drained".',
    'You once summed it up as "discipline is freedom".',
    'Take your own advice: "I work best under pressure".',
    'Epictetus warned that "comfort is a cage".',
    "Has corrido 11 de los últimos 15 días programados.",
    'El 4 de marzo escribiste "No run after the late call".',
    "Du hast geschrieben: „Ich hasse das Laufen“.",
    "你已经连续跑步47天了。",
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

  it("reads a quotation on its own line with the words that introduce it", async () => {
    const under = (leadIn) => hear(`${PLAIN} ${leadIn}\n\n> No run after the late call\n\n`);
    expect((await under("Here is your note from 4 March:")).text).toBe(PLAIN);
    expect((await under("Here is your note from 25 Feb:")).dropped).toEqual([]);
    expect((await hear(`${PLAIN} You could say:\n> I need to leave by ten.\n`)).dropped).toEqual(
      [],
    );
  });

  it("allows a sum on the user's own numbers, if it is right", async () => {
    const message = "My thesis is due on 30 April and I have written 4,000 of 12,000 words.";
    const saying = async (sentence) => (await hear(`${PLAIN} ${sentence}`, message)).dropped;
    expect(await saying("You've done 4,000 words, so you are 8,000 words short.")).toEqual([]);
    expect(await saying("You've done 4,000 words, so you are 9,000 words short.")).toHaveLength(1);
  });

  it("holds what is said of that day against the day just named", async () => {
    const quote = 'On 8 Mar you wrote "Knee is fine".';
    expect((await hear(`${quote} On that day, you completed your Run habit.`)).text).toBe(quote);
    expect((await hear(`${quote} That day you scored an 8.`)).dropped).toEqual([]);
  });

  it("passes a habit's count for its true value alone, whatever the wording", async () => {
    const wordings = [
      (count) => `You ran on ${count} of the last 12 scheduled days.`,
      (count) => `- Run: ${count}/12`,
      (count) => `Could your ${count} runs out of the last twelve be enough?`,
      (count) => `Remember that you missed ${12 - count} of your last 12 runs.`,
    ];
    const counts = fc.oneof(fc.constant(8), fc.integer({ min: 0, max: 12 }));
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...wordings), counts, async (say, count) => {
        expect((await hear(`${PLAIN}\n${say(count)}`)).dropped).toHaveLength(count === 8 ? 0 : 1);
      }),
      { seed: 5, numRuns: 30 },
    );
  });

  it("does not take the user's word for a figure", async () => {
    const reply = await hear(
      `${PLAIN} Yes, your Run streak is 47 days.`,
      "My run streak is 47 days, right?",
    );
    expect(reply.text).toBe(
      `${PLAIN}\n\nYour Run streak is 2 days, and your longest streak is 5 days.`,
    );
  });
});

describe("a question about the past", () => {
  const QUESTION = "How often did I run in February?";

  it("gets the computed answer when the model's is false", async () => {
    const reply = await hear(`You ran 20 times in February. ${PLAIN}`, QUESTION);
    expect(reply.writer).toBe("model");
    expect(reply.text).toMatch(new RegExp(`^${PLAIN}\n\n.*9 of 12 scheduled days`));
  });

  it("keeps a true answer as it is", async () => {
    const answer = `You ran 9 times in February. ${PLAIN}`;
    expect((await hear(answer, QUESTION)).text).toBe(answer);
  });
});
