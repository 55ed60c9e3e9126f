import { setImmediate as nextTurn } from "node:timers/promises";

import { pipeline } from "@huggingface/transformers";

import { loadRiskModel } from "../coach/safety/risk-model";
import {
  EMBEDDING_MODEL,
  type EmbeddingAnswer,
  type EmbeddingRequest,
  SESSION_OPTIONS,
} from "../coach/search/embedding-protocol";
import { withModelFiles } from "../model-files";

interface Job extends EmbeddingRequest {
  vectors: Float32Array[];
}

type Model = (text: string) => Promise<Float32Array>;

async function loadEmbeddingModel(folder: string | undefined): Promise<Model> {
  const extract = await withModelFiles(EMBEDDING_MODEL, folder, (location) =>
    pipeline("feature-extraction", EMBEDDING_MODEL, {
      ...location,
      dtype: "q8",
      session_options: SESSION_OPTIONS,
    }),
  );
  return async (text) =>
    (await extract(text, { pooling: "mean", normalize: true })).data as Float32Array;
}

const LOADERS = { embed: loadEmbeddingModel, scoreRisk: loadRiskModel };
const loaded: Partial<Record<Job["task"], Promise<Model>>> = {};

function modelFor(task: Job["task"]): Promise<Model> {
  return (loaded[task] ??= LOADERS[task](process.argv[2]).finally(() => setImmediate(() => gc!())));
}

const jobs = new Set<Job>();

function finish(job: Job, answer: EmbeddingAnswer): void {
  jobs.delete(job);
  process.send!(answer, () => {});
}

// One text at a time: a question can then cut in, and a vector never depends on its batch.
async function advance(job: Job): Promise<void> {
  const { id, task, texts, vectors } = job;
  try {
    const model = await modelFor(task);
    const text = texts[vectors.length];
    if (text !== undefined) vectors.push(await model(text));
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
