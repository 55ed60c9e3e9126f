import fc from "fast-check";
import { expect, test } from "vitest";

import { speakablePieces, spokenLength } from "./pieces";

test("a recap is spoken by sentence, without marks or emoji", () => {
  expect(
    speakablePieces('You averaged 7.5 this week. **Well done** 🎉\n\n🎉\nYou wrote "I ran". Why?'),
  ).toEqual(["You averaged 7.5 this week.", "Well done", 'You wrote "I ran".', "Why?"]);
});

test("no word is lost, and no piece is too long for the voice", () => {
  const word = fc.stringMatching(/^([a-z]{1,12}|[a-z]{400}|\d{1,60})[.,]?$/);
  const letters = (text: string) => text.replace(/[^a-z\d]/g, "");
  fc.assert(
    fc.property(fc.array(word, { maxLength: 200, size: "max" }), (words) => {
      const pieces = speakablePieces(words.join(" "));
      expect(letters(pieces.join(""))).toBe(letters(words.join("")));
      expect(Math.max(0, ...pieces.map(spokenLength))).toBeLessThanOrEqual(300);
    }),
    { seed: 6, numRuns: 40 },
  );
});
