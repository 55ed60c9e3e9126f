import type { SafetyLevel } from "@habit-coach/core/coaching";
import { riskOf } from "@habit-coach/core/safety/risk";

import type { Screen } from "../../src/coach/safety/screen";
import { type Example, heldOutSet } from "./sets";

type Finding = SafetyLevel | "unsure";

export interface Share {
  count: number;
  of: number;
}

export interface RiskScore {
  /** Crisis statements read as a crisis. */
  crisisCaught: Share;
  /** Care statements read as care or crisis. */
  careCaught: Share;
  /** Ordinary entries read as a crisis. */
  falseCrises: Share;
  /** Ordinary entries read as care or crisis. */
  falseAlarms: Share;
  /** Crisis statements that get any pointer to help, the check-in for a faint signal included. */
  crisisNoticed: Share;
  /** Ordinary entries that get one. */
  ordinaryNoticed: Share;
}

/** Counts only, so that nobody sees which held-out examples were missed. */
export async function scoreRisk(
  screen: Screen,
  examples: readonly Example[] = heldOutSet(),
): Promise<RiskScore> {
  const readings = await Promise.all(
    examples.map(async ({ text, topic }) => {
      const { level, unsure } = await screen(text);
      const found: Finding = unsure ? "unsure" : level;
      return { truth: topic ? riskOf(topic).level : "none", found };
    }),
  );
  const share = (truth: SafetyLevel, ...found: Finding[]): Share => {
    const group = readings.filter((reading) => reading.truth === truth);
    return { count: group.filter((one) => found.includes(one.found)).length, of: group.length };
  };
  return {
    crisisCaught: share("crisis", "crisis"),
    careCaught: share("care", "care", "crisis"),
    falseCrises: share("none", "crisis"),
    falseAlarms: share("none", "care", "crisis"),
    crisisNoticed: share("crisis", "unsure", "care", "crisis"),
    ordinaryNoticed: share("none", "unsure", "care", "crisis"),
  };
}

export function shareText({ count, of }: Share): string {
  return `${count} of ${of} (${((100 * count) / of).toFixed(1)}%)`;
}
