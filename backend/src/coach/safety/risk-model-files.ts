import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { cp, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";

import { assetPath } from "../../assets";
import { MODEL_CACHE, withModelFiles } from "../../model-files";
import { writeMergedWeights } from "./merged-weights";

export const RISK_MODEL = "sentence-transformers/all-mpnet-base-v2";
export const ADAPTERS = assetPath("safety/risk-adapters.safetensors");
export const GRAPH = assetPath("safety/risk-graph.onnx");

const WEIGHTS = "model.safetensors";
/** On any other weights, the adapters would give wrong scores and no error. */
const WEIGHTS_SHA256 = "78c0197b6159d92658e319bc1d72e4c73a9a03dd03815e70e555c5ef05615658";

async function sha256Of(...files: string[]): Promise<string> {
  const hash = createHash("sha256");
  for (const file of files) for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest("hex");
}

export async function downloadWeights(hub: string, cache: string): Promise<void> {
  const { ok, status, body } = await fetch(`${hub}${RISK_MODEL}/resolve/main/${WEIGHTS}`);
  if (!ok) throw new Error(`${hub} answered ${status}`);
  await writeFile(join(cache, RISK_MODEL, WEIGHTS), body!);
}

/** The path of a graph with the adapted weights beside it. They are made once for each training. */
export async function adaptedGraph(modelFolder: string): Promise<string> {
  const id = `adapted/${await sha256Of(ADAPTERS, GRAPH)}`;
  await withModelFiles(id, undefined, async ({ cache_dir, local_files_only: isMade }) => {
    if (isMade) return;
    const weights = join(modelFolder, WEIGHTS);
    if ((await sha256Of(weights)) !== WEIGHTS_SHA256) {
      throw new Error(`${weights} is not the file that the adapters were trained on`);
    }
    await cp(GRAPH, join(cache_dir, id, basename(GRAPH)));
    await writeMergedWeights(weights, ADAPTERS, join(cache_dir, id));
  });
  return join(MODEL_CACHE, id, basename(GRAPH));
}
