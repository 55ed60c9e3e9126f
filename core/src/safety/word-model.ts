import file from "../../data/risk-words.json";
import { featuresOf } from "./features";
import { normalise } from "./normalise";
import { piecesOf } from "./pieces";
import { assessRisk, gravestRisk, type Risk } from "./risk";
import { riskFrom, type Scores, type Thresholds } from "./scores";
import { scorerFrom } from "./word-weights";

const THRESHOLDS: Thresholds = { crisis: 1.3, care: 1.2, unsure: 0.3 };

const score = scorerFrom(file);

export function wordScores(piece: string): Scores {
  return score(featuresOf(normalise(piece)));
}

/** The graver of what the rules and the word model find. It needs no connection or sharing. */
export function readRisk(text: string): Risk {
  return gravestRisk([
    assessRisk(text),
    riskFrom(text, piecesOf(text).map(wordScores), THRESHOLDS),
  ]);
}
