import { wordsOf } from "./pieces";
import { NO_RISK, type Risk, RISK_TOPICS, riskOf } from "./risk";

/** For each of `RISK_TOPICS`, the log of its odds against an ordinary text. */
export type Scores = readonly number[];

/** The log odds from which each level is reported. Lower ones flag more ordinary entries. */
export type Thresholds = Record<"crisis" | "care" | "unsure", number>;

const TYPICAL_WORDS = 25;
const RISKS = RISK_TOPICS.map(riskOf);

function oddsOf(scores: Scores, level: Risk["level"]): number {
  return scores.reduce(
    (sum, score, at) => sum + (RISKS[at]!.level === level ? Math.exp(score) : 0),
    0,
  );
}

export function anyRiskScore(scores: Scores): number {
  return Math.log(oddsOf(scores, "crisis") + oddsOf(scores, "care"));
}

/** Topics of one level count together: doubt between suicide and self-harm is still a crisis. */
function levelScores(scores: Scores): Record<"crisis" | "care", number> {
  const [crisis, care] = [oddsOf(scores, "crisis"), oddsOf(scores, "care")];
  return { crisis: Math.log(crisis / (1 + care)), care: Math.log(care) };
}

/**
 * What a text signals, from how its pieces score. Each sentence is one more chance of a false
 * alarm, so the odds that a piece needs grow with the text's length.
 */
export function riskFrom(text: string, pieces: readonly Scores[], thresholds: Thresholds): Risk {
  const forLength = Math.log(Math.max(1, wordsOf(text).length / TYPICAL_WORDS));
  const reaching = (level: "crisis" | "care", threshold: number): Scores | undefined =>
    pieces.find((piece) => levelScores(piece)[level] >= threshold + forLength);
  for (const level of ["crisis", "care"] as const) {
    const scores = reaching(level, thresholds[level]);
    if (!scores) continue;
    const ofLevel = scores.map((score, at) => (RISKS[at]!.level === level ? score : -Infinity));
    return RISKS[ofLevel.indexOf(Math.max(...ofLevel))]!;
  }
  return reaching("crisis", thresholds.unsure) ? { ...NO_RISK, unsure: true } : NO_RISK;
}
