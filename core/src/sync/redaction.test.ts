import { expect, test } from "vitest";

import { REMOVED_REPLY, withoutEntry } from "./redaction";

const entry = (id, win, goal = "") => ({ id, date: "2027-03-01", win, lesson: "", goal }) as any;
const gone = entry("gone", "Told Sam the truth about the loan, at last", "Call the clinic");
const kept = entry("kept", "Ran before work", "Call the clinic");
const plan = { cue: "it is after lunch", action: "I call the clinic", checkOn: "2027-03-03" };
const removed = { text: REMOVED_REPLY, citations: [], plan: null };

const replyOf = (text, fields = {}) =>
  ({ id: "reply", role: "coach", text, createdAt: "2027-03-02T09:00:00Z", ...fields }) as any;
const redact = (reply) => withoutEntry(reply, gone, (id) => (id === "kept" ? kept : undefined));

test("a reply that cites the entry loses its text and its plan, however it was put", () => {
  const fields = { citations: ["gone", "kept"], plan, safety: "care", replyTo: "asked" };
  expect(redact(replyOf("Coming clean took courage.", fields))).toMatchObject({
    ...removed,
    safety: "care",
    replyTo: "asked",
  });
});

test.each([
  ["retells a win", "You told Sam about that loan, and the truth helped.", {}],
  ["retells a goal", "Take this with you: calling the clinic comes first.", {}],
  ["offers the goal as a plan", "Is this small enough?", { plan }],
])("so does one that cites nothing but %s", (_, text, fields) => {
  expect(redact(replyOf(text, fields))).toMatchObject(removed);
});

test.each([
  [
    "shares a word or two",
    "Sam sounds like a good friend. The truth is that habits take time.",
    {},
  ],
  ["offers another plan", "Would this work?", { plan: { ...plan, action: "I walk" } }],
  ["has the goal from another night", "Would this work?", { plan, citations: ["kept"] }],
  ["came before the entry", "Would this work?", { plan, date: "2027-02-28" }],
  ["came long after it", "Would this work?", { plan, date: "2027-03-09" }],
])("a reply stays if it %s", (_, text, fields) => {
  const reply = replyOf(text, fields);
  expect(redact(reply)).toBe(reply);
});

test("a passing quotation goes alone, and a Stoic passage stays", () => {
  const text = '"At last" is not "perfect".\n\n“The truth.” — Marcus Aurelius';
  expect(redact(replyOf(text, { passageId: 3, date: "2027-06-01" })).text).toBe(
    '[deleted entry] is not "perfect".\n\n“The truth.” — Marcus Aurelius',
  );
});
