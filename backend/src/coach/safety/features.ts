import { normalise } from "@habit-coach/core/safety/normalise";

import { cuesIn } from "./cues";

/** A feature's name and its strength. */
export type Feature = readonly [name: string, value: number];

// How much each kind of evidence counts beside the embedding; chosen on the development set.
const WORD = 0.35;
const CUE = 0.3;
const CUE_PAIR = 0.15;
const STEM_LENGTH = 5;
const TYPICAL_COUNT = 20;

/** Shrinks a longer list than a typical sentence has, so that weak signs cannot pile up. */
function weighted(names: readonly string[], strength: number): Feature[] {
  const value = strength * Math.min(1, Math.sqrt(TYPICAL_COUNT / names.length));
  return names.map((name) => [name, value]);
}

function wordFeatures(words: string): Feature[] {
  const stems = (words.match(/[a-z0-9]+/g) ?? []).map((word) => word.slice(0, STEM_LENGTH));
  const pairs = [...stems, "$"].map((stem, index) => `${stems[index - 1] ?? "^"} ${stem}`);
  return weighted([...new Set([...stems, ...pairs])], WORD);
}

function cueFeatures(words: string): Feature[] {
  const cues = cuesIn(words);
  const singles = cues.map((cue) => `+${cue}`);
  const pairs = singles.flatMap((cue, at) => singles.slice(at + 1).map((other) => cue + other));
  return [...weighted(singles, CUE), ...weighted(pairs, CUE_PAIR)];
}

/** What the classifier reads of one sentence: its meaning, its words and their classes. */
export function featuresOf(sentence: string, embedding: Float32Array): Feature[] {
  const words = normalise(sentence);
  return [
    ["#bias", 1],
    ...Array.from(embedding, (value, index): Feature => [`#${index}`, value]),
    ...wordFeatures(words),
    ...cueFeatures(words),
  ];
}
