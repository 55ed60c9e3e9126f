import { existsSync } from "node:fs";
import { join } from "node:path";

import { MODEL_CACHE, type ModelOptions, modelOptionsFrom } from "../../model-files";
import { startWorkerProcess } from "../../workers";
import { RISK_MODEL } from "../safety/risk-model-files";
import { EMBEDDING_MODEL, type EmbeddingAnswer, type EmbeddingRequest } from "./embedding-protocol";
import { keptVectors } from "./kept-vectors";

interface EmbedOptions {
  /** Gives way to every other call. */
  background?: boolean;
  /** Saves the vectors for the next start. Only for the coach's own examples, never a user's text. */
  keep?: boolean;
}

export interface Models {
  /** Vectors compare only with those made under the same name. */
  name: string;
  /** Unit vectors. */
  embed(texts: readonly string[], options?: EmbedOptions): Promise<Float32Array[]>;
  /** For each text, the log odds of each of `RISK_TOPICS`. Absent when that model is not loaded. */
  scoreRisk?(texts: readonly string[]): Promise<Float32Array[]>;
  close(): Promise<void>;
}

export interface LoadOptions extends Partial<ModelOptions> {
  /** Leaves out the risk model, which is the larger download by far. */
  searchOnly?: boolean;
  /** Takes the start-up lines that tell of a download, or say why a model is missing. */
  log?: (line: string) => void;
}

interface Embedder {
  ask(request: EmbeddingRequest): Promise<EmbeddingAnswer>;
  stop(): void;
}

function startEmbedder(folder: string | undefined, onStop: () => void): Embedder {
  const child = startWorkerProcess("embedding", folder ? [folder] : []);
  const waiting = new Map<number, (answer: EmbeddingAnswer) => void>();

  // An idle model must not keep a finished command alive.
  function holdWhileBusy(): void {
    const method = waiting.size > 0 ? "ref" : "unref";
    child[method]();
    child.channel?.[method]();
  }
  function settle(answer: EmbeddingAnswer): void {
    waiting.get(answer.id)?.(answer);
    waiting.delete(answer.id);
    holdWhileBusy();
  }
  function fail(): void {
    for (const id of waiting.keys()) settle({ id, error: "the embedding model stopped" });
  }
  child.on("message", settle);
  child.on("error", fail);
  child.once("exit", () => {
    onStop();
    fail();
  });

  return {
    ask: (request) =>
      new Promise((resolve) => {
        waiting.set(request.id, resolve);
        holdWhileBusy();
        child.send(request);
      }),
    stop: () => void child.kill(),
  };
}

/** A model that dies is started again by the next call. */
function modelsFrom(folder: string | undefined): Required<Models> {
  let embedder: Embedder | undefined;
  let closed = false;
  let nextId = 0;
  async function ask(request: Omit<EmbeddingRequest, "id">): Promise<Float32Array[]> {
    if (closed) throw new Error("the embedding model is closed");
    embedder ??= startEmbedder(folder, () => (embedder = undefined));
    const answer = await embedder.ask({ id: nextId++, ...request });
    if ("error" in answer) throw new Error(answer.error);
    return answer.vectors;
  }
  return {
    name: EMBEDDING_MODEL,
    embed(texts, { background = false, keep = false } = {}) {
      const embed = (): Promise<Float32Array[]> => ask({ task: "embed", texts, background });
      return keep ? keptVectors(join(MODEL_CACHE, "examples"), texts, embed) : embed();
    },
    scoreRisk: (texts) => ask({ task: "scoreRisk", texts, background: false }),
    async close() {
      closed = true;
      embedder?.stop();
    },
  };
}

/** Null when models are turned off or their weights cannot be had. */
export async function loadModels(options: LoadOptions = {}): Promise<Models | null> {
  const { enabled, folder, log = console.error } = { ...modelOptionsFrom(process.env), ...options };
  if (!enabled) {
    log("Search runs on words alone: LOCAL_MODELS is off.");
    return null;
  }
  async function loads(trial: Promise<unknown>, use: string, name: string): Promise<boolean> {
    try {
      await trial;
      return true;
    } catch (error) {
      log(`${use} runs on words alone: ${name} did not load (${(error as Error).message}).`);
      return false;
    }
  }

  const { scoreRisk, ...models } = modelsFrom(folder);
  if (!(await loads(models.embed(["Ready."]), "Search", EMBEDDING_MODEL))) {
    await models.close();
    return null;
  }
  if (options.searchOnly) return models;
  if (!folder && !existsSync(join(MODEL_CACHE, RISK_MODEL))) {
    log(`Downloading ${RISK_MODEL} for the risk screen: 440 MB, once. The coach waits for it.`);
  }
  const screens = await loads(scoreRisk(["Ready."]), "The risk screen", RISK_MODEL);
  return screens ? { ...models, scoreRisk } : models;
}
