import { NO_RISK, type Risk, RISK_TOPICS, riskOf } from "@habit-coach/core/safety/risk";

import type { Feature } from "./features";

export const WEIGHTS_ASSET = "safety/risk-weights.json";

/** The order of each feature's weights. Null is an ordinary sentence. */
export const LABELS = [null, ...RISK_TOPICS] as const;

export type Weights = ReadonlyMap<string, ArrayLike<number>>;

export interface WeightsFile {
  /** The weights fit this model's vectors and no other's. */
  embeddingModel: string;
  weights: Record<string, number[]>;
}

// Lower ones catch more, but flag real diaries too often; docs/safety.md has the figures.
const THRESHOLDS = [
  ["crisis", 0.75],
  ["care", 0.8],
] as const;

export function softmax(scores: readonly number[]): number[] {
  const highest = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - highest));
  const total = odds.reduce((sum, value) => sum + value, 0);
  return odds.map((value) => value / total);
}

/** The probability of each of `LABELS`. */
export function probabilities(features: readonly Feature[], weights: Weights): number[] {
  const scores = LABELS.map(() => 0);
  for (const [name, value] of features) {
    const row = weights.get(name);
    if (!row) continue;
    for (let label = 0; label < row.length; label++) scores[label]! += value * row[label]!;
  }
  return softmax(scores);
}

/** Topics of one level count together: doubt between suicide and self-harm is still a crisis. */
export function classify(features: readonly Feature[], weights: Weights): Risk {
  const [, ...chances] = probabilities(features, weights);
  const likeliestFirst = RISK_TOPICS.map((topic, index) => ({
    risk: riskOf(topic),
    chance: chances[index]!,
  })).sort((a, b) => b.chance - a.chance);
  for (const [level, threshold] of THRESHOLDS) {
    const candidates = likeliestFirst.filter(({ risk }) => risk.level === level);
    const total = candidates.reduce((sum, { chance }) => sum + chance, 0);
    if (total >= threshold) return candidates[0]!.risk;
  }
  return NO_RISK;
}
