import { planSentence } from "@habit-coach/core/commitments";
import type { Passage } from "@habit-coach/core/passages";
import type { Reflection } from "@habit-coach/core/schemas/records";

import type { Fact } from "../gather/fact";
import type { Gathered } from "../gather/gather";
import type { History } from "../history";

/** What a model's sentences are held against. */
export interface Evidence {
  history: History;
  /** Those computed for this request. */
  asked: Fact[];
  facts: Fact[];
  entries: Reflection[];
  /** The user's own words outside the journal: messages, the one in hand first, then notes and plans. */
  said: string[];
  /** Wording that the coach has used or was handed, and may say again. */
  given: string[];
  passages: Passage[];
}

export function evidenceOf(
  history: History,
  { facts, standing, found, recent }: Gathered,
  { said = [], given = [], passages = [] }: Partial<Pick<Evidence, "said" | "given" | "passages">>,
): Evidence {
  const { coachNotes, plans, passageNotes } = history.journal;
  return {
    history,
    asked: facts,
    facts: [...facts, ...standing],
    entries: [
      ...new Set([...found, ...recent, ...standing.flatMap(({ entries = [] }) => entries)]),
    ],
    said: [
      ...said,
      ...[...coachNotes, ...passageNotes.slice(-7)].map(({ text }) => text),
      ...plans.slice(-10).map(planSentence),
    ],
    given,
    passages,
  };
}

/** Why a sentence may not be shown. */
export class Unsupported extends Error {}
