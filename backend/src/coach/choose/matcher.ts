import { contentWords, wordsOf } from "@habit-coach/core/words";
import { LRUCache } from "lru-cache";

import { stemOf } from "../language/stems";
import { wordCount } from "../language/wording";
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

export interface Embed {
  embedExamples(texts: readonly string[]): Promise<Float32Array[]>;
  embedOne(text: string): Promise<Float32Array>;
}

export const LIKELY = 0.42;
export const FAIR = 0.48;
export const CLEAR = 0.55;
export const UNMISTAKABLE = 0.72;

const MOST_CLAUSES = 3;
/** A clause is surer than the ramble around it, but says less of what the message is for. */
const CLAUSE_WEIGHT = 0.85;
const FILLER_WEIGHT = 0.35;
const PAIR_WEIGHT = 0.5;

export function dot(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += a[at]! * b[at]!;
  return sum;
}

/** One message is matched several times in a turn, and again as context in the next few. */
export function remembering(models: Models): Embed {
  const vectors = new LRUCache<string, Float32Array>({
    max: 500,
    ttl: 600_000,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: async (text) => (await models.embed([text]))[0],
  });
  return {
    embedExamples: (texts) => models.embed(texts, { keep: true }),
    embedOne: (text) => vectors.forceFetch(text),
  };
}

function clausesIn(text: string): string[] {
  const clauses = text
    .split(/[.,;!?]+\s|\s(?:and|but|so) (?=I\b)/)
    .filter((one) => wordCount(one) >= 3);
  return clauses.length > 1 || wordCount(text) > wordCount(clauses[0] ?? text)
    ? [...new Set([...clauses.slice(0, MOST_CLAUSES - 1), clauses.at(-1)!])]
    : [];
}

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

function byMeaning(examples: string[], models: Embed): Likeness {
  let embedding: Promise<Float32Array[]> | undefined;
  return async (text) => {
    const vectors = await (embedding ??= models.embedExamples(examples).catch((error: unknown) => {
      embedding = undefined;
      throw error;
    }));
    const asked = await models.embedOne(text);
    return vectors.map((vector) => dot(vector, asked));
  };
}

/** Finds the item whose examples a text is most like: by wording, and with weights by meaning too. */
export function createMatcher<T>(
  items: readonly T[],
  examplesOf: (item: T) => readonly string[],
  models: Embed | null,
): Matcher<T> {
  const owners = items.flatMap((item) => examplesOf(item).map(() => item));
  const examples = items.flatMap(examplesOf);
  const wording = byWords(examples);
  const meaning = models && byMeaning(examples, models);

  async function likeness(text: string): Promise<number[]> {
    const [words, sense] = await Promise.all([wording(text), meaning?.(text)]);
    // Wording alone runs lower than meaning for the same likeness; the power evens the scales.
    return words.map((word, at) =>
      sense ? 0.75 * sense[at]! + 0.25 * Math.sqrt(word) : word ** 0.7,
    );
  }

  async function rank(text: string): Promise<Match<T>[]> {
    const [whole, ...clauses] = await Promise.all([text, ...clausesIn(text)].map(likeness));
    const best = new Map<T, number>();
    owners.forEach((item, at) => {
      const parts = clauses.map((scores) => CLAUSE_WEIGHT * scores[at]!);
      best.set(item, Math.max(best.get(item) ?? 0, whole![at]!, ...parts));
    });
    return [...best].map(([item, score]) => ({ item, score })).sort((a, b) => b.score - a.score);
  }
  return { rank, warm: () => rank("ready") };
}
