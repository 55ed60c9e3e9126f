import type { SafetyLevel } from "@habit-coach/core/coaching";
import type { PlanOffer, Reflection } from "@habit-coach/core/schemas/records";

export type IfThen = Pick<PlanOffer, "cue" | "action">;

/** A reply from either writer, before it is delivered. */
export interface Draft {
  /** Sentences, each with its leading space or line break. */
  pieces: string[];
  entries: Reflection[];
  passageId: number | null;
  plan: IfThen | null;
  /** Risk that the model saw and the screen did not. */
  flag: SafetyLevel;
  /** The computed facts that the built-in writer stated. */
  stated: string[];
}

export const emptyDraft = (): Draft => ({
  pieces: [],
  entries: [],
  passageId: null,
  plan: null,
  flag: "none",
  stated: [],
});

export const textOf = ({ pieces }: Draft): string => pieces.join("");

export const citationsOf = ({ entries }: Pick<Draft, "entries">): string[] => [
  ...new Set(entries.map(({ id }) => id)),
];

export function append(draft: Draft, sentence: string, gap = " "): void {
  draft.pieces.push(draft.pieces.length === 0 ? sentence : gap + sentence);
}
