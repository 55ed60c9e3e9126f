import { join } from "node:path";

import { AutoTokenizer, env } from "@huggingface/transformers";
import { InferenceSession, Tensor } from "onnxruntime-node";

import { MODEL_CACHE, withModelFiles } from "../../model-files";
import { SESSION_OPTIONS } from "../search/embedding-protocol";
import { adaptedGraph, downloadWeights, RISK_MODEL } from "./risk-model-files";

/** One score for each of `RISK_TOPICS`: the log of its odds against an ordinary text. */
type ScoreRisk = (text: string) => Promise<Float32Array>;

const MOST_TOKENS = 128;

export async function loadRiskModel(folder: string | undefined): Promise<ScoreRisk> {
  const tokenizer = await withModelFiles(RISK_MODEL, folder, async (location) => {
    const loaded = await AutoTokenizer.from_pretrained(RISK_MODEL, location);
    if (!location.local_files_only) await downloadWeights(env.remoteHost, location.cache_dir);
    return loaded;
  });
  const graph = await adaptedGraph(join(folder ?? MODEL_CACHE, RISK_MODEL));
  const session = await InferenceSession.create(graph, SESSION_OPTIONS);
  return async (text) => {
    const ids = tokenizer.encode(text).slice(0, MOST_TOKENS);
    const { scores } = await session.run({ ids: new Tensor("int64", ids, [1, ids.length]) });
    return scores!.data as Float32Array;
  };
}
