import type { Feature } from "@habit-coach/core/safety/features";
import { LABEL_COUNT } from "@habit-coach/core/safety/word-weights";

export interface Sample {
  features: Feature[];
  /** 0 for an ordinary text, or else its topic's place, counting from 1. */
  label: number;
}

const STEPS = 250;
const RATE = 4;
const MOMENTUM = 0.95;
/** The L2 penalty, against the loss summed over all samples. */
const PENALTY = 0.2;
/** As many as fit the phone's download. */
const KEPT_FEATURES = 24_000;

/**
 * How freely each feature's weights may grow: more where it tells signals from ordinary texts
 * (Wang and Manning, 2012). A feature of one sample alone would be learnt by heart, and is left out.
 */
function freedomOf(samples: readonly Sample[]): Map<string, number> {
  const counts = new Map<string, [ordinary: number, signal: number]>();
  for (const { features, label } of samples) {
    for (const [name] of features) {
      if (!counts.has(name)) counts.set(name, [0, 0]);
      counts.get(name)![label > 0 ? 1 : 0]++;
    }
  }
  const [ordinaryTexts, signalTexts] = counts.get("#bias")!;
  return new Map(
    [...counts]
      .filter(([, [ordinary, signal]]) => ordinary + signal > 1)
      .map(([name, [ordinary, signal]]) => {
        const ratio = (signal + 1) / signalTexts / ((ordinary + 1) / ordinaryTexts);
        return [name, 0.4 + 0.6 * Math.abs(Math.log(ratio))];
      }),
  );
}

function softmax(scores: Float64Array): Float64Array {
  const odds = scores.map(Math.exp);
  const total = odds.reduce((sum, value) => sum + value);
  return odds.map((value) => value / total);
}

/** Multinomial logistic regression by full-batch gradient descent, so every run gives the same. */
function regress(samples: readonly Sample[], freedom: Map<string, number>): Map<string, number[]> {
  const offsets = new Map([...freedom.keys()].map((name, index) => [name, index * LABEL_COUNT]));
  const rows = samples.map(({ features, label }) => {
    const kept = features.filter(([name]) => offsets.has(name));
    const at = Int32Array.from(kept, ([name]) => offsets.get(name)!);
    const values = Float64Array.from(kept, ([name, value]) => value * freedom.get(name)!);
    return { at, values, label };
  });
  const weights = new Float64Array(offsets.size * LABEL_COUNT);
  const velocity = new Float64Array(weights.length);

  for (let step = 0; step < STEPS; step++) {
    const gradient = weights.map((weight) => PENALTY * weight);
    for (const { at, values, label } of rows) {
      const scores = new Float64Array(LABEL_COUNT);
      for (let i = 0; i < at.length; i++) {
        for (let k = 0; k < LABEL_COUNT; k++) scores[k]! += values[i]! * weights[at[i]! + k]!;
      }
      const errors = softmax(scores);
      errors[label]!--;
      for (let i = 0; i < at.length; i++) {
        for (let k = 0; k < LABEL_COUNT; k++) gradient[at[i]! + k]! += errors[k]! * values[i]!;
      }
    }
    for (let i = 0; i < weights.length; i++) {
      velocity[i] = MOMENTUM * velocity[i]! - (RATE * gradient[i]!) / rows.length;
      weights[i]! += velocity[i]!;
    }
  }
  return new Map(
    [...offsets].map(([name, at]) => [
      name,
      Array.from(weights.subarray(at, at + LABEL_COUNT), (weight) => weight * freedom.get(name)!),
    ]),
  );
}

/** Fits every feature, and then the weightiest ones again. */
export function fit(samples: readonly Sample[]): Map<string, number[]> {
  const freedom = freedomOf(samples);
  const kept = [...regress(samples, freedom)]
    .map(([name, row]) => ({ name, size: Math.hypot(...row) }))
    .sort((a, b) => b.size - a.size)
    .slice(0, KEPT_FEATURES)
    .map(({ name }) => name)
    .sort();
  return regress(samples, new Map(kept.map((name) => [name, freedom.get(name)!])));
}
