import { contentWords, wordsOf } from "@habit-coach/core/words";

import { stemOf } from "../language/stems";
import type { Models } from "../search/models";

export interface Match<T> {
  item: T;
  /** Cosine likeness to the item's nearest example. */
  score: number;
}

export interface Matcher<T> {
  /** Every item, the nearest first. */
  rank(text: string): Promise<Match<T>[]>;
  warm(): Promise<unknown>;
}

type Likeness = (text: string) => Promise<number[]>;

const FILLER_WEIGHT = 0.35;
const PAIR_WEIGHT = 0.5;

export const dot = (a: Float32Array, b: Float32Array): number =>
  a.reduce((sum, value, at) => sum + value * b[at]!, 0);

function wordVector(text: string): Map<string, number> {
  const content = new Set(contentWords(text));
  const words = wordsOf(text);
  const weights = new Map<string, number>();
  words.forEach((word, at) => {
    weights.set(stemOf(word), content.has(word) ? 1 : FILLER_WEIGHT);
    if (at > 0) weights.set(`${stemOf(words[at - 1]!)} ${stemOf(word)}`, PAIR_WEIGHT);
  });
  const length = Math.sqrt([...weights.values()].reduce((sum, weight) => sum + weight ** 2, 0));
  return new Map([...weights].map(([term, weight]) => [term, weight / length]));
}

function byWords(examples: string[]): Likeness {
  const vectors = examples.map(wordVector);
  return async (text) => {
    const asked = wordVector(text);
    return vectors.map((vector) =>
      [...vector].reduce((sum, [term, weight]) => sum + weight * (asked.get(term) ?? 0), 0),
    );
  };
}

function byMeaning(examples: string[], models: Models): Likeness {
  let vectors: Float32Array[] | undefined;
  return async (text) => {
    vectors ??= await models.embed(examples);
    const [asked] = await models.embed([text]);
    return vectors.map((vector) => dot(vector, asked!));
  };
}

/** Finds the item whose examples a text is most like: by wording, and with weights by meaning too. */
export function createMatcher<T>(
  items: readonly T[],
  examplesOf: (item: T) => readonly string[],
  models: Models | null,
): Matcher<T> {
  const owners = items.flatMap((item) => examplesOf(item).map(() => item));
  const examples = items.flatMap(examplesOf);
  const wording = byWords(examples);
  const meaning = models && byMeaning(examples, models);

  async function rank(text: string): Promise<Match<T>[]> {
    const [words, sense] = await Promise.all([wording(text), meaning?.(text)]);
    const best = new Map<T, number>();
    owners.forEach((item, at) => {
      // Wording alone runs lower than meaning for the same likeness; the power evens the scales.
      const score = sense ? 0.75 * sense[at]! + 0.25 * Math.sqrt(words[at]!) : words[at]! ** 0.7;
      best.set(item, Math.max(best.get(item) ?? 0, score));
    });
    return [...best].map(([item, score]) => ({ item, score })).sort((a, b) => b.score - a.score);
  }
  return { rank, warm: () => rank("ready") };
}
