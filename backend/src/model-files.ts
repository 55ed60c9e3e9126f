import { existsSync } from "node:fs";
import { mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";

import envPaths from "env-paths";

/** Where the in-process models (search and speech) come from. */
export interface ModelOptions {
  enabled: boolean;
  /** The operator's folder of weights. With one, nothing is downloaded. */
  folder?: string;
}

/** The options of transformers.js that say where a model's files are. */
export interface ModelLocation {
  cache_dir: string;
  local_files_only: boolean;
}

export const MODEL_CACHE = join(envPaths("habit-coach", { suffix: "" }).cache, "models");

export function modelOptionsFrom(env: NodeJS.ProcessEnv): ModelOptions {
  return { enabled: env.LOCAL_MODELS !== "off", folder: env.LOCAL_MODELS_DIR || undefined };
}

/** Calls `load` on the files of the hub model `id`, which are downloaded on first use. */
export async function withModelFiles<T>(
  id: string,
  folder: string | undefined,
  load: (location: ModelLocation) => Promise<T>,
): Promise<T> {
  const root = folder ?? MODEL_CACHE;
  const home = join(root, id);
  if (existsSync(home)) return load({ cache_dir: root, local_files_only: true });
  if (folder) throw new Error(`${home} does not exist`);

  // The library writes in place, so an interrupted download would spoil the cache for good.
  await mkdir(dirname(home), { recursive: true });
  const staging = await mkdtemp(join(root, "download-"));
  try {
    const loaded = await load({ cache_dir: staging, local_files_only: false });
    await rename(join(staging, id), home).catch((error: unknown) => {
      // Another process may have finished the same download first.
      if (!existsSync(home)) throw error;
    });
    return loaded;
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}
