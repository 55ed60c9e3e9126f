import { createHash } from "node:crypto";

import { piecesOf } from "@habit-coach/core/safety/pieces";
import { assessRisk, gravestRisk, type Risk } from "@habit-coach/core/safety/risk";
import { riskFrom, type Thresholds } from "@habit-coach/core/safety/scores";
import { readRisk, wordScores } from "@habit-coach/core/safety/word-model";
import { LRUCache } from "lru-cache";

import type { Models } from "../search/models";

export type Screen = (text: string) => Promise<Risk>;

// Chosen on the development set; docs/safety.md has the figures.
const THRESHOLDS: Thresholds = { crisis: 1.5, care: 1.5, unsure: 0.3 };
const WORD_MODEL_SHARE = 0.6;
const REMEMBERED_TEXTS = 20_000;

/** The graver of what the rules and the two models find. Without models, what a phone finds. */
export function createScreen(models: Pick<Models, "scoreRisk"> | null): Screen {
  const read: Screen = async (text) => {
    if (!models) return readRisk(text);
    const byRules = assessRisk(text);
    if (byRules.level === "crisis") return byRules;
    const pieces = piecesOf(text);
    const byMeaning = await models.scoreRisk(pieces);
    const blended = pieces.map((piece, at) =>
      wordScores(piece).map(
        (score, topic) =>
          WORD_MODEL_SHARE * score + (1 - WORD_MODEL_SHARE) * byMeaning[at]![topic]!,
      ),
    );
    return gravestRisk([byRules, riskFrom(text, blended, THRESHOLDS)]);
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
