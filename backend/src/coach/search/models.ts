import { once } from "node:events";
import type { Worker } from "node:worker_threads";

import { type ModelOptions, modelOptionsFrom } from "../../model-files";
import { startWorker } from "../../workers";
import { EMBEDDING_MODEL, type EmbeddingAnswer, type EmbeddingRequest } from "./embedding-protocol";

export interface Models {
  /** Vectors compare only with those made under the same name. */
  name: string;
  /** Unit vectors. Background work gives way to every other call. */
  embed(texts: readonly string[], options?: { background?: boolean }): Promise<Float32Array[]>;
  close(): Promise<void>;
}

export interface LoadOptions extends Partial<ModelOptions> {
  /** Takes the start-up line that says why there are no models. */
  log?: (line: string) => void;
}

interface Waiter {
  resolve(vectors: Float32Array[]): void;
  reject(error: Error): void;
}

/** Null when models are turned off or their weights cannot be had. */
export async function loadModels(options: LoadOptions = {}): Promise<Models | null> {
  const { enabled, folder, log = console.error } = { ...modelOptionsFrom(process.env), ...options };
  if (!enabled) {
    log("Search runs on words alone: LOCAL_MODELS is off.");
    return null;
  }
  const worker = startWorker("embedding", { workerData: { folder } });
  try {
    await once(worker, "message");
    return modelsIn(worker);
  } catch (error) {
    log(`Search runs on words alone: ${EMBEDDING_MODEL} did not load (${String(error)}).`);
    return null;
  }
}

function modelsIn(worker: Worker): Models {
  const waiters = new Map<number, Waiter>();
  const send = (request: EmbeddingRequest): void => worker.postMessage(request);
  let nextId = 0;
  let stopped: Error | undefined;

  worker.on("message", (answer: EmbeddingAnswer) => {
    const waiter = waiters.get(answer.id);
    waiters.delete(answer.id);
    if (waiters.size === 0 && !stopped) worker.unref();
    if ("vectors" in answer) waiter?.resolve(answer.vectors);
    else waiter?.reject(new Error(answer.error));
  });
  worker.on("error", (error) => (stopped = error));
  const exited = new Promise<void>((resolve) => {
    worker.once("exit", () => {
      stopped ??= new Error("The embedding model has stopped.");
      for (const waiter of waiters.values()) waiter.reject(stopped);
      waiters.clear();
      resolve();
    });
  });
  worker.unref();

  return {
    name: EMBEDDING_MODEL,
    embed(texts, { background = false } = {}) {
      return new Promise((resolve, reject) => {
        if (stopped) throw stopped;
        const id = nextId++;
        waiters.set(id, { resolve, reject });
        worker.ref();
        send({ id, texts: [...texts], background });
      });
    },
    // Terminating a thread while the native runtime is at work can crash the process.
    close() {
      stopped ??= new Error("The embedding model is closed.");
      worker.ref();
      send("close");
      return exited;
    },
  };
}
