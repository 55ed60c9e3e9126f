import { LABELS, softmax } from "../../src/coach/safety/classifier";
import type { Feature } from "../../src/coach/safety/features";

export interface Sample {
  features: Feature[];
  /** An index into `LABELS`. */
  label: number;
}

const STEPS = 400;
const RATE = 2;
const MOMENTUM = 0.95;
/** The L2 penalty, against the loss summed over all samples. */
const PENALTY = 0.1;

/** A feature that only one sample has would be learnt by heart. */
function sharedFeatures(samples: readonly Sample[]): string[] {
  const counts = new Map<string, number>();
  for (const [name] of samples.flatMap(({ features }) => features)) {
    counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return [...counts.keys()].filter((name) => counts.get(name)! > 1).sort();
}

/** Multinomial logistic regression by full-batch gradient descent, so every run gives the same. */
export function fit(samples: readonly Sample[]): Map<string, number[]> {
  const names = sharedFeatures(samples);
  const width = LABELS.length;
  const offsets = new Map(names.map((name, index) => [name, index * width]));
  const rows = samples.map(({ features, label }) => {
    const kept = features.filter(([name]) => offsets.has(name));
    const at = Int32Array.from(kept, ([name]) => offsets.get(name)!);
    return { at, values: Float64Array.from(kept, ([, value]) => value), label };
  });
  const weights = new Float64Array(names.length * width);
  const velocity = new Float64Array(weights.length);

  for (let step = 0; step < STEPS; step++) {
    const gradient = weights.map((weight) => PENALTY * weight);
    for (const { at, values, label } of rows) {
      const scores = LABELS.map((_, k) => {
        let score = 0;
        for (let i = 0; i < at.length; i++) score += values[i]! * weights[at[i]! + k]!;
        return score;
      });
      softmax(scores).forEach((chance, k) => {
        const error = chance - Number(k === label);
        for (let i = 0; i < at.length; i++) gradient[at[i]! + k]! += error * values[i]!;
      });
    }
    for (let i = 0; i < weights.length; i++) {
      velocity[i] = MOMENTUM * velocity[i]! - (RATE * gradient[i]!) / rows.length;
      weights[i]! += velocity[i]!;
    }
  }
  return new Map([...offsets].map(([name, at]) => [name, [...weights.subarray(at, at + width)]]));
}
