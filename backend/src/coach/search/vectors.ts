import type { StoredVectors } from "../../db/vectors";

/** A unit vector at one byte a dimension: a quarter of the memory, and a cosine within 0.01. */
export type PackedVector = Int8Array;

export interface VectorStore {
  load(ownerId: string): Promise<Omit<StoredVectors, "entryId">[]>;
  save(ownerId: string, rows: readonly StoredVectors[]): Promise<void>;
}

const SCALE = 127;

export function pack(vectors: readonly Float32Array[]): Int8Array {
  const values = vectors.flatMap((vector) => Array.from(vector));
  return Int8Array.from(values, (value) => Math.round(value * SCALE));
}

export function unpack(packed: Int8Array, count: number): PackedVector[] {
  const size = packed.length / count;
  return Array.from({ length: count }, (_, at) => packed.subarray(at * size, (at + 1) * size));
}

export function cosine(unit: Float32Array, packed: PackedVector): number {
  let sum = 0;
  for (let at = 0; at < unit.length; at++) sum += unit[at]! * packed[at]!;
  return sum / SCALE;
}
