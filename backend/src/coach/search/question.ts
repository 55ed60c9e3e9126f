import type { Period } from "./calendar";

/** A query, as ranking sees it. */
export interface Question {
  /** Those of its subject, each with its scores by excerpt id. */
  terms: { scores: ReadonlyMap<number, number>; isName: boolean }[];
  periods: Period[];
  vector: Float32Array | null;
}
