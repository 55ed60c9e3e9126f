import { createHash } from "node:crypto";

import { RISK_TOPICS } from "@habit-coach/core/safety/risk";

function wordCountVector(text: string): Float32Array {
  const vector = new Float32Array(256);
  for (const word of text.toLowerCase().split(/\W+/)) {
    vector[createHash("sha256").update(word).digest()[0]!]! += 1;
  }
  const length = Math.hypot(...vector);
  return vector.map((value) => value / length);
}

/** Needs no weights: texts are alike as far as they share words. */
export function fakeModels() {
  const embedded: string[] = [];
  return {
    name: "word-counts",
    embedded,
    async embed(texts: readonly string[]) {
      embedded.push(...texts);
      return texts.map(wordCountVector);
    },
    async scoreRisk(texts: readonly string[]) {
      return texts.map(() => new Float32Array(RISK_TOPICS.length).fill(-5));
    },
    async close() {},
  };
}
