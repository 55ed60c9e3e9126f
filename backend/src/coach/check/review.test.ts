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

  it.each([
    'Here is a thought:\n"A man without a rudder drifts all day." - Seneca',
    'Here is a thought:\n"A man without a rudder drifts all day."\n— Seneca, Letters',
  ])("never shows a Stoic's name under words that are not his: %j", async (signed) => {
    const { text } = await hear(`${PLAIN} ${signed}`);
    expect(text).toContain(PLAIN);
    expect(text).not.toContain("Seneca");
  });

  it.each([
    [
      "Plan: If you're tired, then you walk instead.",
      { cue: "I am tired", action: "I walk instead" },
    ],
    ["If so, I'd like you to set aside some time.", null],
    ["Plan: If you say you're cooking, then you've actually been doing it often.", null],
  ])("reads the plan in %j", async (line, plan) => {
    const reply = await hear(`${PLAIN}\n${line}`, "What is Stoicism?");
    expect(reply.plan).toEqual(plan && expect.objectContaining(plan));
  });

  it("keeps only the first question", async () => {
    const reply = await hear(`${PLAIN} What gets in the way? And when could you go? Start there.`);
    expect(reply.text).toBe(`${PLAIN} What gets in the way? Start there.`);
  });

  it("does not spend the one question on a set-up that it answers itself", async () => {
    const reply = await hear(`The good news? ${PLAIN} What gets in the way?`);
    expect(reply.text).toBe(`The good news: ${PLAIN} What gets in the way?`);
    expect((await hear(`${PLAIN} The alarm? Or the call?`)).text).toBe(`${PLAIN} The alarm?`);
  });

  it("drops what leans on a dropped sentence", async () => {
    const reply = await hear(`${PLAIN} Your Run streak is 90 days. That shows real grit.`);
    expect(reply.text).toBe(PLAIN);
  });

  it("drops a lead-in with its quotation, and a connective with what it joined", async () => {
    const reply = await hear(
      `${PLAIN} Your entry reads:\n> I will never run again.\nBut start today.`,
    );
    expect(reply.text).toBe(`${PLAIN}\nStart today.`);
  });

  it("does not pass off the last reply as a new one", async () => {
    const say = testCoach(modelSaying(`${PLAIN} What gets in the way?`)).talk(SAMPLE);
    expect((await say(RUN)).writer).toBe("model");
    expect((await say("The late call, mostly.")).writer).toBe("built-in");
  });

  it("stops reading a model that goes round in circles", async () => {
    let sent = 0;
    async function* stream() {
      for (; sent < 100; sent++) yield `${PLAIN} `;
    }
    const reply = await testCoach({ contextTokens: 4096, stream }).talk(SAMPLE)(RUN);
    expect(reply.text).toBe(PLAIN);
    expect(sent).toBeLessThan(10);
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
    RUN,
    "Yes, I am a real person. I strive for progress, even on tough days like Mondays.",
    "This turn: say what the record shows, and offer a plan for that.",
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
