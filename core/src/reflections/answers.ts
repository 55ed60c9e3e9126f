import type { Reflection } from "../schemas/records";

export const QUESTIONS = ["win", "lesson", "goal"] as const;
export type Question = (typeof QUESTIONS)[number];

export const LOWEST_SCORE = 1;
export const HIGHEST_SCORE = 10;
/** A day at or under this is a hard one. */
export const LOW_SCORE = 4;
export const HIGH_SCORE = 8;

export type Nights = ReadonlyMap<string, Reflection>;

export function meanScore(nights: readonly Pick<Reflection, "score">[]): number | null {
  if (nights.length === 0) return null;
  return nights.reduce((sum, { score }) => sum + score, 0) / nights.length;
}
