import { join } from "node:path";
import { setImmediate as nextTurn } from "node:timers/promises";

import { pipeline } from "@huggingface/transformers";

import { loadAdaptedModel } from "../coach/safety/adapted-model";
import {
  EMBEDDING_MODEL,
  type EmbeddingAnswer,
  type EmbeddingRequest,
} from "../coach/search/embedding-protocol";
import { withModelFiles } from "../model-files";

interface Job extends EmbeddingRequest {
  vectors: Float32Array[];
}

const MOST_RISK_TOKENS = 128;

const loading = withModelFiles(EMBEDDING_MODEL, process.argv[2], async (location) => {
  const extract = await pipeline("feature-extraction", EMBEDDING_MODEL, {
    ...location,
    dtype: "q8",
    session_options: { intraOpNumThreads: 1, interOpNumThreads: 1 },
  });
  const scoreRisk = await loadAdaptedModel(
    join(location.cache_dir, EMBEDDING_MODEL, "onnx/model_quantized.onnx"),
  );
  return {
    embed: async (text: string) =>
      (await extract(text, { pooling: "mean", normalize: true })).data as Float32Array,
    scoreRisk: (text: string) =>
      scoreRisk(extract.tokenizer.encode(text).slice(0, MOST_RISK_TOKENS)),
  };
});
// Each job reports a failure instead.
loading.then(
  () => setImmediate(() => gc!()),
  () => {},
);

const jobs = new Set<Job>();

function finish(job: Job, answer: EmbeddingAnswer): void {
  jobs.delete(job);
  process.send!(answer, () => {});
}

// One text at a time: a question can then cut in, and a vector never depends on its batch.
async function advance(job: Job): Promise<void> {
  const { id, task, texts, vectors } = job;
  try {
    const model = await loading;
    const text = texts[vectors.length];
    if (text !== undefined) vectors.push(await model[task](text));
    if (vectors.length === texts.length) finish(job, { id, vectors });
  } catch (error) {
    finish(job, { id, error: error instanceof Error ? error.message : String(error) });
  }
}

let working = false;
async function work(): Promise<void> {
  working = true;
  while (jobs.size > 0) {
    const waiting = [...jobs];
    await advance(waiting.find((job) => !job.background) ?? waiting[0]!);
    await nextTurn();
  }
  working = false;
}

process.on("message", (request: EmbeddingRequest) => {
  jobs.add({ ...request, vectors: [] });
  if (!working) void work();
});
process.on("disconnect", () => process.exit());
