export const EMBEDDING_MODEL = "Xenova/all-MiniLM-L6-v2";

export const SESSION_OPTIONS = {
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
  // An arena would keep the weights as loaded, beside the runtime's repacked copy.
  enableCpuMemArena: false,
};

export interface EmbeddingRequest {
  id: number;
  /** Each text's meaning, or its score for each risk topic. */
  task: "embed" | "scoreRisk";
  texts: readonly string[];
  background: boolean;
}

export type EmbeddingAnswer =
  { id: number; vectors: Float32Array[] } | { id: number; error: string };
