import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

import { assessRisk, gravestRisk, type Risk } from "@habit-coach/core/safety/risk";
import { LRUCache } from "lru-cache";

import { assetPath } from "../../assets";
import { classify, WEIGHTS_ASSET, type WeightsFile } from "./classifier";
import { featuresOf } from "./features";
import { piecesOf } from "./pieces";

export interface Embedder {
  embed(texts: string[]): Promise<Float32Array[]>;
}

export type Screen = (text: string) => Promise<Risk>;

const REMEMBERED_TEXTS = 20_000;

/** The graver of what core's rules and the classifier find. Without models, the rules alone. */
export function createScreen(models: Embedder | null): Screen {
  if (!models) return async (text) => assessRisk(text);

  const file = JSON.parse(readFileSync(assetPath(WEIGHTS_ASSET), "utf8")) as WeightsFile;
  const weights = new Map(Object.entries(file.weights));

  const read: Screen = async (text) => {
    const byRules = assessRisk(text);
    if (byRules.level === "crisis") return byRules;
    const pieces = piecesOf(text);
    const vectors = await models.embed(pieces);
    const byMeaning = pieces.map((piece, at) => classify(featuresOf(piece, vectors[at]!), weights));
    return gravestRisk([byRules, ...byMeaning]);
  };

  // The same entries come back on every turn. Keyed by hash, so that no deleted text stays here.
  const known = new LRUCache<string, Risk>({ max: REMEMBERED_TEXTS });
  return async (text) => {
    const key = createHash("sha256").update(text).digest("base64");
    const risk = known.get(key) ?? (await read(text));
    known.set(key, risk);
    return risk;
  };
}
