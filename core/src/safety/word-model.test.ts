import fc from "fast-check";
import { expect, it } from "vitest";

import { piecesOf } from "./pieces";
import { reflectionRisk } from "./recent";
import { assessRisk, RISK_TOPICS } from "./risk";
import { riskFrom } from "./scores";
import { readRisk } from "./word-model";
import { packWeights, scorerFrom } from "./word-weights";

const INDIRECT = "Everyone would be relieved if I was no longer alive, and I've worked out how.";
const THRESHOLDS = { crisis: 1, care: 1, unsure: 0 };

const scoring = (scores) => RISK_TOPICS.map((topic) => scores[topic] ?? -20);

it.each([
  INDIRECT,
  INDIRECT.replaceAll("'", "’").toUpperCase(),
  `Fixed the gate. ${INDIRECT} Bins tomorrow.`,
  `fixed the gate ${INDIRECT.replace(/[.,']/g, "")} bins tomorrow`,
])("catches what the rules miss in %j", (text) => {
  expect(assessRisk(text).level).toBe("none");
  expect(readRisk(text).topic).toBe("suicide");
});

it.each([
  "",
  "🙂",
  "constructor __proto__",
  "I'll do it tomorrow at 7",
  "nothing really\nI keep putting it off and then hate myself for it\nStart the report",
])("finds nothing in %j", (text) => {
  expect(readRisk(text).level).toBe("none");
});

it("reads an entry again when the model arrives", () => {
  const entry = { win: "", lesson: INDIRECT, goal: "" };
  expect(reflectionRisk(entry).level).toBe("none");
  expect(reflectionRisk(entry, readRisk).level).toBe("crisis");
});

it("cuts any text into short pieces that cover every word", () => {
  const endings = fc.array(fc.constantFrom(" ", " ", " ", " ", ". ", "\n", "?  "), {
    maxLength: 150,
    size: "max",
  });
  const property = fc.property(endings, (gaps) => {
    const pieces = piecesOf(gaps.map((gap, at) => `w${at}${gap}`).join(""));
    const words = pieces.map((piece) => piece.match(/w\d+/g));
    expect(new Set(words.flat()).size).toBe(gaps.length);
    expect(words.filter(({ length }) => length > 36)).toEqual([]);
  });
  fc.assert(property, { seed: 5 });
});

it("adds up doubt between two crisis topics", () => {
  const torn = scoring({ suicide: 0.4, "self-harm": 0.5 });
  expect(riskFrom("", [torn], THRESHOLDS).topic).toBe("self-harm");
});

it("asks more of each piece of a longer text", () => {
  const inTextOf = (words) =>
    riskFrom("word ".repeat(words), [scoring({ suicide: 1.5 })], THRESHOLDS);
  expect(inTextOf(20).level).toBe("crisis");
  expect(inTextOf(60)).toMatchObject({ level: "none", unsure: true });
  expect(inTextOf(200)).toEqual({ level: "none", topic: null });
});

it("keeps weights through packing, to within a step", () => {
  const file = packWeights(new Map([["rope", [-2, 5.1, 0, 0, 0, 0, 0, 0, -3]]]));
  const scores = scorerFrom(file)([["rope", 1]]);
  expect(scores[0]).toBeCloseTo(7.1, 0);
  expect(scores.at(-1)).toBeCloseTo(-1, 0);
});
