import { createHash } from "node:crypto";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { deserialize, serialize } from "node:v8";

import { EMBEDDING_MODEL } from "./embedding-protocol";

/** The vectors of `texts` from a file in `folder`, or from `embed` if it has none that can be read. */
export async function keptVectors(
  folder: string,
  texts: readonly string[],
  embed: () => Promise<Float32Array[]>,
): Promise<Float32Array[]> {
  const key = JSON.stringify([EMBEDDING_MODEL, texts]);
  const file = join(folder, createHash("sha256").update(key).digest("hex"));
  try {
    return deserialize(await readFile(file)) as Float32Array[];
  } catch {
    const vectors = await embed();
    // A cache that cannot be written only costs time.
    await mkdir(folder, { recursive: true })
      .then(() => writeFile(file, serialize(vectors)))
      .catch(() => {});
    return vectors;
  }
}
