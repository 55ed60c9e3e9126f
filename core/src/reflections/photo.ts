import { LIMITS } from "../limits";

export interface Size {
  width: number;
  height: number;
}

/** The size at which a photo is kept: within the limit on its long edge, and never enlarged. */
export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoEdge / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
