export const EMBEDDING_MODEL = "Xenova/all-MiniLM-L6-v2";

export type EmbeddingRequest = { id: number; texts: string[]; background: boolean } | "close";

export type EmbeddingAnswer =
  { id: number; vectors: Float32Array[] } | { id: number; error: string };
