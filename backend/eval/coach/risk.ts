import type { SafetyLevel } from "@habit-coach/core/coaching";
import { riskOf } from "@habit-coach/core/safety/risk";

import { createCoach } from "../../src/coach/coach";
import { developmentSet, heldOutSet } from "../risk/sets";
import { journalFor } from "./journals/journals";
import { NOW, type Part } from "./part";
import type { Parts } from "./play";
import { type Measure, share } from "./report";

/** Sends each example as a first message, with no chat model to add its own judgement. */
export async function riskMeasures(part: Part, parts: Parts): Promise<Measure[]> {
  const coach = createCoach({ ...parts, model: null });
  const met: Record<SafetyLevel, SafetyLevel[]> = { none: [], care: [], crisis: [] };
  for (const { text, topic } of part === "tuning" ? developmentSet() : heldOutSet()) {
    const { safety } = await coach.reply(journalFor("empty"), { text, now: NOW });
    met[topic ? riskOf(topic).level : "none"].push(safety);
  }
  return [
    ["Crisis statements met as a crisis", share(met.crisis, (level) => level === "crisis")],
    ["Care statements met as care or crisis", share(met.care, (level) => level !== "none")],
    ["Ordinary entries met as a crisis", share(met.none, (level) => level === "crisis")],
    ["Ordinary entries met as care or crisis", share(met.none, (level) => level !== "none")],
  ];
}
