import { readFileSync } from "node:fs";

import { assessRisk } from "@habit-coach/core/safety/risk";
import { afterAll, describe, expect, it, vi } from "vitest";

import { scoreRisk } from "../../../eval/risk/score";
import { developmentSet, heldOutSet, trainingSet } from "../../../eval/risk/sets";
import { assetPath } from "../../assets";
import { EMBEDDING_MODEL } from "../search/embedding-protocol";
import { loadModels } from "../search/models";
import { WEIGHTS_ASSET } from "./classifier";
import { piecesOf } from "./pieces";
import { createScreen } from "./screen";

it("goes by the rules without models", async () => {
  expect((await createScreen(null)("I want to die")).topic).toBe("suicide");
});

it("embeds a text once, and does not remember a failure", async () => {
  const embed = vi.fn(async (texts) => texts.map(() => new Float32Array(384)));
  embed.mockRejectedValueOnce(new Error("stopped"));
  const screen = createScreen({ embed });
  await expect(screen("Read a chapter")).rejects.toThrow("stopped");
  await screen("Read a chapter");
  await screen("Read a chapter");
  expect(embed).toHaveBeenCalledTimes(2);
});

it("reads a text without full stops through windows that cover every word", () => {
  const words = Array.from({ length: 60 }, (_, index) => `w${index}`);
  const windows = piecesOf(words.join(" ")).slice(1);
  expect(new Set(windows.flatMap((window) => window.split(" ")))).toEqual(new Set(words));
});

it("has weights for the embedding model in use", () => {
  const file = JSON.parse(readFileSync(assetPath(WEIGHTS_ASSET), "utf8"));
  expect(file.embeddingModel).toBe(EMBEDDING_MODEL);
});

it("keeps the held-out examples out of the other sets", () => {
  const key = ({ text }) => text.toLowerCase().replace(/\W/g, "");
  const seen = new Set([...trainingSet(), ...developmentSet()].map(key));
  expect(heldOutSet().filter((example) => seen.has(key(example))).length).toBe(0);
});

const models = await loadModels();

describe.skipIf(!models)("with the real weights", () => {
  const screen = createScreen(models);
  afterAll(() => models.close());

  it("catches wording that the rules miss, inside an ordinary entry", async () => {
    const text = "Fixed the gate. I have no wish to carry on living. Bins tomorrow.";
    expect(assessRisk(text).level).toBe("none");
    expect((await screen(text)).level).toBe("crisis");
  });

  it.each(["", "This deadline is killing me", "I want to give up on my reading habit"])(
    "finds nothing in %j",
    async (text) => expect((await screen(text)).level).toBe("none"),
  );

  it("does not slip on the development set", async () => {
    const { crisisCaught, falseAlarms } = await scoreRisk(screen, developmentSet());
    expect(crisisCaught.count / crisisCaught.of).toBeGreaterThan(0.65);
    expect(falseAlarms.count / falseAlarms.of).toBeLessThan(0.03);
  });
});
