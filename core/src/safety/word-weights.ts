import type { Feature } from "./features";
import { RISK_TOPICS } from "./risk";

/**
 * Compact enough for a phone to download and parse. Each feature has one character for an ordinary
 * text and one for each topic, which counts its weight in steps from `ZERO`.
 */
export interface WeightsFile {
  features: string;
  weights: string;
}

export const LABEL_COUNT = 1 + RISK_TOPICS.length;
const STEP = 0.4;
const ZERO = "O".charCodeAt(0);
const MOST_STEPS = 46;

export function packWeights(rows: ReadonlyMap<string, readonly number[]>): WeightsFile {
  const character = (weight: number): string =>
    String.fromCharCode(
      ZERO + Math.max(-MOST_STEPS, Math.min(MOST_STEPS, Math.round(weight / STEP))),
    );
  return {
    features: [...rows.keys()].join(","),
    weights: [...rows.values()].flat().map(character).join(""),
  };
}

/** Gives, for each topic, the log of its odds against an ordinary text. */
export function scorerFrom(file: WeightsFile): (features: readonly Feature[]) => number[] {
  const starts = new Map(file.features.split(",").map((name, at) => [name, at * LABEL_COUNT]));
  return (features) => {
    const scores = RISK_TOPICS.map(() => 0);
    for (const [name, value] of features) {
      const start = starts.get(name);
      if (start === undefined) continue;
      const ordinary = file.weights.charCodeAt(start);
      for (let topic = 0; topic < scores.length; topic++) {
        scores[topic]! += value * STEP * (file.weights.charCodeAt(start + 1 + topic) - ordinary);
      }
    }
    return scores;
  };
}
