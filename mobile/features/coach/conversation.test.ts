import { exchangesOf, guidanceOf, safetySince } from "./conversation";
import { asSentence, paragraphsOf, splitAtDates } from "./paragraphs";
import { nameFromPlan, tidyPlan, timeInPlan } from "./planParts";

const at = (time) => `2027-03-01T${time}:00.000Z`;
const said = (id, time, text = "Hello") => ({ id, role: "user", text, createdAt: at(time) });
const answered = (id, time, fields = {}) => ({
  id: `${id}:reply`,
  role: "coach",
  text: "Hi",
  replyTo: id,
  createdAt: at(time),
  ...fields,
});
const talk = (...messages) => exchangesOf(new Map(messages.map((one) => [one.id, one])));

test("a reply follows its own message, whatever the server's clock says", () => {
  const exchanges = talk(
    answered("b", "08:00"),
    said("b", "10:01"),
    said("a", "10:00"),
    answered("a", "12:00"),
  );
  expect(exchanges.map(({ question, reply }) => [question.id, reply.id])).toEqual([
    ["a", "a:reply"],
    ["b", "b:reply"],
  ]);
});

test("the notice comes at the start and every three hours, however steady the talk", () => {
  const times = ["09:00", "10:30", "11:59", "12:00", "14:00", "15:10"];
  const exchanges = talk(...times.map((time) => said(time, time)));
  expect(exchanges.filter(({ notice }) => notice).map(({ id }) => id)).toEqual([
    "09:00",
    "12:00",
    "15:10",
  ]);
});

test("a method shows from its tap, follows the replies, and can be left while one is awaited", () => {
  const queue = [{ kind: "coach", subject: "a", playbook: "woop", failures: 0 }];
  const first = [said("a", "09:00")];
  expect(guidanceOf(talk(...first), queue, null).underWay).toBe("woop");

  const second = [...first, answered("a", "09:00", { playbook: { id: "woop", stage: 1 } })];
  expect(guidanceOf(talk(...second, said("b", "09:01")), [], null).underWay).toBe("woop");
  expect(guidanceOf(talk(...second, said("b", "09:01")), [], "a")).toEqual({
    underWay: null,
    left: true,
  });

  const third = [...second, said("b", "09:01"), answered("b", "09:01", { playbook: null })];
  expect(guidanceOf(talk(...third), [], "a")).toEqual({ underWay: null, left: false });
});

test("a crisis message counts before any server has read it", () => {
  expect(safetySince(talk(said("a", "09:00", "I want to kill myself")), 0)).toEqual(["crisis"]);
});

test("a passage is told from prose that quotes an entry", () => {
  expect(
    paragraphsOf(
      '“Too tired” — you wrote that.\n\n“Say "no" to it.” — Seneca, Letters 13.4-5\n\nTry it.',
    ),
  ).toEqual([
    { prose: "“Too tired” — you wrote that." },
    { passage: { text: 'Say "no" to it.', author: "Seneca", source: "Letters 13.4-5" } },
    { prose: "Try it." },
  ]);
  expect(splitAtDates("On 13 Mar and 3 Mar 2026.")).toEqual([
    "On ",
    "13 Mar",
    " and ",
    "3 Mar 2026",
    ".",
  ]);
  expect([" Run ", "Why?", "a".repeat(900)].map(asSentence)).toEqual([
    "Run.",
    "Why?",
    `${"a".repeat(300)}…`,
  ]);
});

test.each([
  ["I worked late", "I run at 12:30 on Wednesday", "Run at 12:30 on Wednesday", "12:30"],
  ["it is 9.15 pm", "I'll put my phone away", "Put my phone away", "21:15"],
  ["it is 12am", "I will stop", "Stop", "00:00"],
  ["I have 2 amber days", "I walk 3.50 km", "Walk 3.50 km", undefined],
])("if %s, then %s", (cue, action, name, time) => {
  expect([nameFromPlan({ action }), timeInPlan({ cue, action })]).toEqual([name, time]);
});

test("a long action is cut at a word to fit a habit's name", () => {
  expect(nameFromPlan({ action: `I ${"write slowly ".repeat(9)}` })).toBe(
    "Write slowly write slowly write slowly write slowly write",
  );
});

test("a plan typed with its own If and then is the same plan", () => {
  expect(tidyPlan({ cue: " If it rains, ", action: "Then I stretch." })).toEqual({
    cue: "it rains",
    action: "I stretch",
  });
});
