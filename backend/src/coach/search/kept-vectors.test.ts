import { mkdtemp, readdir, rm, truncate } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, onTestFinished, test, vi } from "vitest";

import { keptVectors } from "./kept-vectors";

test("embeds again only when the texts change or their file is damaged", async () => {
  const folder = await mkdtemp(join(tmpdir(), "kept-vectors-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const vectors = [Float32Array.of(0.5, -1), Float32Array.of(1, 0)];
  const embed = vi.fn(async () => vectors);

  await keptVectors(folder, ["a", "b"], embed);
  expect(await keptVectors(folder, ["a", "b"], embed)).toEqual(vectors);
  expect(embed).toHaveBeenCalledTimes(1);

  await truncate(join(folder, (await readdir(folder))[0]), 12);
  expect(await keptVectors(folder, ["a", "b"], embed)).toEqual(vectors);
  await keptVectors(folder, ["a", "c"], embed);
  expect(embed).toHaveBeenCalledTimes(3);
});
