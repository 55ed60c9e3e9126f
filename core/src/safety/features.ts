import { cuesIn } from "./cues";

/** A feature's name and its strength. */
export type Feature = readonly [name: string, value: number];

// How much each kind of evidence counts; chosen on the development set.
const WORD = 0.35;
const NEARBY_WORDS = 0.2;
const CUE = 0.3;
const CUE_PAIR = 0.15;
const STEM_LENGTH = 5;
const TYPICAL_COUNT = 16;

/** Shrinks a longer list than a typical sentence has, so that weak signs cannot pile up. */
function weighted(names: readonly string[], strength: number): Feature[] {
  const distinct = [...new Set(names)];
  const value = strength * Math.min(1, Math.sqrt(TYPICAL_COUNT / distinct.length));
  return distinct.map((name) => [name, value]);
}

/** Each item joined to those that stand from `nearest` to `furthest` places after it. */
function pairs(items: string[], joint: string, nearest: number, furthest: number): string[] {
  return items.flatMap((item, at) =>
    items.slice(at + nearest, at + furthest + 1).map((other) => item + joint + other),
  );
}

/** What the word model reads of normalised text: its words, their neighbours and their classes. */
export function featuresOf(words: string): Feature[] {
  const stems = (words.match(/[a-z0-9]+/g) ?? []).map((word) => word.slice(0, STEM_LENGTH));
  const cues = cuesIn(words).map((cue) => `+${cue}`);
  return [
    ["#bias", 1],
    ...weighted(stems, WORD),
    ...weighted(pairs(["^", ...stems, "$"], " ", 1, 1), WORD),
    ...weighted(pairs(stems, "~", 2, 3), NEARBY_WORDS),
    ...weighted(cues, CUE),
    ...weighted(pairs(cues, "", 1, cues.length), CUE_PAIR),
  ];
}
