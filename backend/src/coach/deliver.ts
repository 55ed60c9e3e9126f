import { type Day, shiftDay, weekdayOf } from "@habit-coach/core/day";
import type { Reply } from "@habit-coach/core/schemas/ai";
import type { CoachMessage } from "@habit-coach/core/schemas/records";

import { citationsOf, type Draft, type IfThen, textOf } from "./draft";
import { weekdaysIn } from "./language/wording";

/** A reply, with what the next turn needs to know of it. */
export type CoachReply = Reply & Required<Pick<CoachMessage, "playbook" | "concern">>;

export interface Listener {
  /** Called in order. The pieces joined are the reply's text. */
  onSentence?(text: string): void;
  signal?: AbortSignal;
}

/** The next weekday that the cue names, or else tomorrow. */
function checkDay({ cue }: IfThen, today: Day): Day {
  const waits = weekdaysIn(cue).map((weekday) => (weekday - weekdayOf(today) + 7) % 7 || 7);
  return shiftDay(today, waits.length > 0 ? Math.min(...waits) : 1);
}

export function deliver(
  draft: Draft,
  today: Day,
  rest: Pick<CoachReply, "safety" | "writer" | "playbook" | "concern">,
): CoachReply {
  const { plan } = draft;
  return {
    text: textOf(draft),
    citations: citationsOf(draft),
    passageId: draft.passageId,
    plan: plan && { cue: plan.cue, action: plan.action, checkOn: checkDay(plan, today) },
    ...rest,
  };
}
