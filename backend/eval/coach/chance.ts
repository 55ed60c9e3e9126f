import { createHash } from "node:crypto";

export interface Chance {
  /** From 0 to 1. */
  next(): number;
  pick<T>(items: readonly T[]): T;
}

/** The same draws for the same seed. */
export function chanceFrom(seed: string): Chance {
  let draws = 0;
  const next = (): number =>
    createHash("sha256").update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
  return { next, pick: (items) => items[Math.floor(next() * items.length)]! };
}
