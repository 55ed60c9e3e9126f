import { expect, test } from "vitest";

import { withoutQuotes } from "./cascade";

const entry = (id, win, lesson = "") => ({ id, win, lesson, goal: "" }) as any;
const gone = entry("gone", "Told Sam the truth, at last", "I said “no” too late");
const kept = entry("kept", "Ran before work");
const redact = (text, fields = {}) =>
  withoutQuotes({ id: "reply", role: "coach", text, ...fields } as any, gone, (id) =>
    id === "kept" ? kept : undefined,
  );

test("a reply loses its quotation and citation of the entry, and keeps the others", () => {
  const text = 'You wrote "told Sam the truth…" and then "Ran before work".';
  expect(redact(text, { citations: ["gone", "kept"] })).toMatchObject({
    text: 'You wrote [deleted entry] and then "Ran before work".',
    citations: ["kept"],
  });
});

test("a quotation of a version that was since edited goes too", () => {
  expect(redact('You wrote "lied to Sam".', { citations: ["gone"] }).text).toBe(
    "You wrote [deleted entry].",
  );
});

test("a reply that quotes without citing loses only what matches", () => {
  expect(redact('"The truth, at last" is not "perfect".').text).toBe(
    '[deleted entry] is not "perfect".',
  );
});

test("quotation marks inside the entry do not leave part of it behind", () => {
  expect(redact('You wrote "I said “no” too late".', { citations: ["gone"] }).text).toBe(
    "You wrote [deleted entry].",
  );
});

test("a Stoic passage stays", () => {
  const text = 'You wrote "at last".\n\n“Begin again.” — Marcus Aurelius';
  expect(redact(text, { citations: ["gone"], passageId: 3 }).text).toBe(
    "You wrote [deleted entry].\n\n“Begin again.” — Marcus Aurelius",
  );
});
