export const EMBEDDING_MODEL = "Xenova/all-MiniLM-L6-v2";

export interface EmbeddingRequest {
  id: number;
  /** Each text's meaning, or its score for each risk topic. */
  task: "embed" | "scoreRisk";
  texts: readonly string[];
  background: boolean;
}

export type EmbeddingAnswer =
  { id: number; vectors: Float32Array[] } | { id: number; error: string };
