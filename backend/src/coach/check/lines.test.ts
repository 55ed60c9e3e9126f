import fc from "fast-check";
import { expect, it } from "vitest";

import { linesOf, TRUNCATED } from "./lines";

const SENTENCES = [
  "Your average was 6.4 vs. 5.9 before.",
  'On Mar. 3 you wrote "Tired. Very tired."',
  "Try it at 7 a.m. tomorrow, e.g. after coffee.",
  "Dr. Rao can wait until 6 p.m.",
  "Would that work?",
];

async function read(chunks) {
  const lines = [];
  for await (const { text } of linesOf(chunks)) lines.push(text);
  return lines;
}

it("finds the same sentences however the stream is cut", async () => {
  const text = SENTENCES.join(" ");
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(fc.nat(text.length)), async (points) => {
      const cuts = [0, ...points.sort((a, b) => a - b)];
      expect(await read(cuts.map((start, at) => text.slice(start, cuts[at + 1])))).toEqual(
        SENTENCES,
      );
    }),
    { seed: 5 },
  );
});

it("leaves out a sentence that the length limit cut short", async () => {
  expect(await read(["Start small. And then you sho", TRUNCATED])).toEqual(["Start small."]);
});
