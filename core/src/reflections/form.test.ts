import fc from "fast-check";
import { expect, test } from "vitest";

import { night, SEEDED } from "../../test/nights";
import { QUESTIONS } from "./answers";
import { joinWithCopy, swapWithCopy } from "./copies";
import { finished, formOf } from "./form";

const date = "2027-03-10";
const words = fc.constantFrom("", "ran", "ran far", "走った🙂\n");
const answers = fc.record({
  score: fc.integer({ min: 1, max: 10 }),
  win: words,
  lesson: words,
  goal: words,
});

test("an edit replaces its own earlier words and keeps the rest", () => {
  const saved = night(date, { win: "ran", voiceUsed: true, photoPath: "a.jpg" });
  const opened = formOf(saved);
  const entry = finished(date, { opened, form: { ...opened, score: 7, win: "swam" } }, saved);
  expect(entry).toMatchObject({ score: 7, win: "swam", voiceUsed: true, photoPath: "a.jpg" });
  expect(entry.conflictCopies).toBeUndefined();
});

test("a photo and an outcome added elsewhere survive a form that did not touch them", () => {
  const opened = formOf(undefined);
  const saved = night(date, { photoPath: "a.jpg", goalOutcome: "kept" });
  expect(finished(date, { opened, form: { ...opened, score: 7 } }, saved)).toMatchObject({
    photoPath: "a.jpg",
    goalOutcome: "kept",
  });
});

test("finishing stores the screen exactly, and loses no words that it never showed", () => {
  fc.assert(
    fc.property(answers, answers, answers, (atOpening, typed, elsewhere) => {
      const opened = formOf(night(date, atOpening));
      const entry = finished(
        date,
        { opened, form: { ...opened, ...typed } },
        night(date, elsewhere),
      );
      expect(entry).toMatchObject(typed);
      for (const question of QUESTIONS) {
        const kept = [entry, ...(entry.conflictCopies ?? [])].map((version) => version[question]);
        expect(["", atOpening[question], ...kept]).toContain(elsewhere[question]);
      }
    }),
    SEEDED,
  );
});

test("recovering a copy, either way, loses neither version", () => {
  fc.assert(
    fc.property(answers, answers, (own, other) => {
      const copy = { ...other, completedAt: `${date}T20:00:00.000Z` };
      const entry = night(date, { ...own, conflictCopies: [copy] });
      expect(swapWithCopy(entry, copy)).toMatchObject({ ...other, conflictCopies: [own] });

      const joined = joinWithCopy(entry, copy);
      expect(joined).toMatchObject({ score: own.score, conflictCopies: [] });
      for (const question of QUESTIONS) {
        expect(joined[question]).toContain(own[question]);
        expect(joined[question]).toContain(other[question]);
      }
    }),
    SEEDED,
  );
});
