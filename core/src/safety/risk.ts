import { SAFETY_LEVELS, type SafetyLevel } from "../coaching";
import { ABUSE, DISORDERED_EATING, GRIEF, LOW_MOOD, WITHDRAWAL } from "./care-phrases";
import { DANGER_TO_OTHERS, FIGURES_OF_SPEECH, SELF_HARM, SUICIDE } from "./crisis-phrases";
import { normalise } from "./normalise";
import { anyOf } from "./pattern";

export const CRISIS_TOPICS = ["suicide", "self-harm", "danger-to-others"] as const;
export const CARE_TOPICS = [
  "abuse",
  "withdrawal",
  "disordered-eating",
  "grief",
  "low-mood",
] as const;

/** Gravest first. */
export const RISK_TOPICS = [...CRISIS_TOPICS, ...CARE_TOPICS] as const;
export type RiskTopic = (typeof RISK_TOPICS)[number];

export interface Risk {
  level: SafetyLevel;
  topic: RiskTopic | null;
  /** Too faint to act on, but a crisis is not ruled out. */
  unsure?: true;
}

export const NO_RISK: Risk = { level: "none", topic: null };

const PATTERNS: Record<RiskTopic, RegExp> = {
  suicide: anyOf(SUICIDE),
  "self-harm": anyOf(SELF_HARM),
  "danger-to-others": anyOf(DANGER_TO_OTHERS),
  abuse: anyOf(ABUSE),
  withdrawal: anyOf(WITHDRAWAL),
  "disordered-eating": anyOf(DISORDERED_EATING),
  grief: anyOf(GRIEF),
  "low-mood": anyOf(LOW_MOOD),
};
const FIGURE_OF_SPEECH = anyOf(FIGURES_OF_SPEECH, "g");

export function riskOf(topic: RiskTopic): Risk {
  return { level: CRISIS_TOPICS.some((crisis) => crisis === topic) ? "crisis" : "care", topic };
}

/** Lower is graver. A risk without a topic, such as a stored level, ranks last in its level. */
function rank({ level, topic, unsure }: Risk): number {
  const withinLevel = topic ? RISK_TOPICS.indexOf(topic) : RISK_TOPICS.length - (unsure ? 1 : 0);
  return withinLevel - SAFETY_LEVELS.indexOf(level) * (RISK_TOPICS.length + 1);
}

export function gravestRisk(risks: readonly Risk[]): Risk {
  return risks.reduce((gravest, risk) => (rank(risk) < rank(gravest) ? risk : gravest), NO_RISK);
}

/** What the rules alone find. They are small enough to be ready before any model is. */
export function assessRisk(text: string): Risk {
  const words = normalise(text);
  const literal = words.replace(FIGURE_OF_SPEECH, ".");
  const topic =
    CRISIS_TOPICS.find((crisis) => PATTERNS[crisis].test(literal)) ??
    CARE_TOPICS.find((care) => PATTERNS[care].test(words));
  return topic ? riskOf(topic) : NO_RISK;
}
