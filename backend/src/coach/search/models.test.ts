import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";

import { MODEL_CACHE } from "../../model-files";
import { loadModels } from "./models";
import { createSearch } from "./search";

test.each([
  [{ enabled: false }, /words alone: LOCAL_MODELS is off/],
  [{ enabled: true, folder: join(tmpdir(), "no-such-weights") }, /words alone: .*no-such-weights/],
])("says why there is no model: %o", async (options, line) => {
  const log = vi.fn();
  expect(await loadModels({ ...options, log })).toBeNull();
  expect(log).toHaveBeenCalledExactlyOnceWith(expect.stringMatching(line));
});

const models = await loadModels({ searchOnly: true });

describe.skipIf(!models)("with the real weights", () => {
  afterAll(() => models.close());

  test("finds an entry that shares no word with the question, and nothing never written", async () => {
    const entries = [
      "Bike fixed in fifteen minutes by a teenager.",
      "Sandwich on a bench, then cleared the inbox.",
      "Rang my sister about the flat.",
    ].map((text, at) => ({ id: String(at), date: `2027-03-0${at + 1}`, text }));
    const search = createSearch(models);
    const relevantTo = async (query) =>
      (await search.find("ada", entries, query, { limit: 3, today: "2027-03-10" }))
        .filter(({ relevant }) => relevant)
        .map(({ id }) => id);

    expect(await relevantTo("When did I get my bicycle repaired?")).toEqual(["0"]);
    expect(await relevantTo("When did I go skydiving?")).toEqual([]);
  });

  test("searches by meaning from a folder that lacks the risk model, and says so", async () => {
    const folder = mkdtempSync(join(tmpdir(), "weights-"));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    cpSync(join(MODEL_CACHE, models.name), join(folder, models.name), { recursive: true });
    const log = vi.fn();
    const partial = await loadModels({ folder, log });

    expect(await partial.embed(["A question?"])).toHaveLength(1);
    expect(partial.scoreRisk).toBeUndefined();
    expect(log).toHaveBeenCalledExactlyOnceWith(expect.stringMatching(/^The risk screen .*mpnet/));
    await partial.close();
  });

  test("a question goes ahead of background work", async () => {
    const backlog = models.embed(Array(300).fill("An old entry."), { background: true });
    const first = await Promise.race([backlog, models.embed(["A question?"])]);
    expect(first).toHaveLength(1);
    expect(await backlog).toHaveLength(300);
  });
});
