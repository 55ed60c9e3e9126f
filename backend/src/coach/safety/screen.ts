import { assessRisk, type Risk } from "@habit-coach/core/safety/risk";

export interface Embedder {
  embed(texts: string[]): Promise<Float32Array[]>;
}

export type Screen = (text: string) => Promise<Risk>;

export function createScreen(_models: Embedder | null): Screen {
  return async (text) => assessRisk(text);
}
