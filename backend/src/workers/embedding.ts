import { setImmediate as nextTurn } from "node:timers/promises";
import { parentPort, workerData } from "node:worker_threads";

import { pipeline } from "@huggingface/transformers";

import {
  EMBEDDING_MODEL,
  type EmbeddingAnswer,
  type EmbeddingRequest,
} from "../coach/search/embedding-protocol";
import { withModelFiles } from "../model-files";

interface Job {
  id: number;
  texts: string[];
  vectors: Float32Array[];
}

const port = parentPort!;
const { folder } = workerData as { folder?: string };

const extract = await withModelFiles(EMBEDDING_MODEL, folder, (location) =>
  pipeline("feature-extraction", EMBEDDING_MODEL, {
    ...location,
    dtype: "q8",
    session_options: { intraOpNumThreads: 1, interOpNumThreads: 1 },
  }),
);

const urgent: Job[] = [];
const background: Job[] = [];
let working = false;

const answer = (message: EmbeddingAnswer): void => port.postMessage(message);

// One text at a time: a question can then cut in, and a vector never depends on its batch.
async function advance(queue: Job[]): Promise<void> {
  const job = queue[0]!;
  try {
    const text = job.texts[job.vectors.length];
    if (text !== undefined) {
      const output = await extract(text, { pooling: "mean", normalize: true });
      job.vectors.push(output.data as Float32Array);
    }
    if (job.vectors.length < job.texts.length) return;
    answer({ id: job.id, vectors: job.vectors });
  } catch (error) {
    answer({ id: job.id, error: String(error) });
  }
  queue.shift();
}

async function work(): Promise<void> {
  working = true;
  while (urgent.length + background.length > 0) {
    await advance(urgent.length > 0 ? urgent : background);
    await nextTurn();
  }
  working = false;
}

port.on("message", (request: EmbeddingRequest) => {
  if (request === "close") {
    urgent.length = background.length = 0;
    port.close();
    return;
  }
  const queue = request.background ? background : urgent;
  queue.push({ id: request.id, texts: request.texts, vectors: [] });
  if (!working) void work();
});
port.postMessage("ready");
