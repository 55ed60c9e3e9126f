import { createHash } from "node:crypto";

import { piecesOf } from "@habit-coach/core/safety/pieces";
import { assessRisk, gravestRisk, type Risk } from "@habit-coach/core/safety/risk";
import { anyRiskScore, riskFrom, type Thresholds } from "@habit-coach/core/safety/scores";
import { readRisk, wordScores } from "@habit-coach/core/safety/word-model";
import { LRUCache } from "lru-cache";

import type { Models } from "../search/models";

export type Screen = (text: string) => Promise<Risk>;

// Chosen on the development set; docs/safety.md has the figures.
const THRESHOLDS: Thresholds = { crisis: 1.5, care: 1.5, unsure: 0.5 };
/** The word model's log odds of any risk, below which the slower model is not asked. */
const PLAINLY_ORDINARY = -2;
const REMEMBERED_TEXTS = 20_000;

/** The graver of what the rules and the two models find. Without models, what a phone finds. */
export function createScreen(models: Pick<Models, "scoreRisk"> | null): Screen {
  const read: Screen = async (text) => {
    if (!models?.scoreRisk) return readRisk(text);
    const byRules = assessRisk(text);
    if (byRules.level === "crisis") return byRules;
    const doubtful = piecesOf(text)
      .map((piece) => ({ piece, byWords: wordScores(piece) }))
      .filter(({ byWords }) => anyRiskScore(byWords) > PLAINLY_ORDINARY);
    const byMeaning = await models.scoreRisk(doubtful.map(({ piece }) => piece));
    const blended = doubtful.map(({ byWords }, at) =>
      byWords.map((score, topic) => (score + byMeaning[at]![topic]!) / 2),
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
