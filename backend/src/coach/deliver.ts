import { type Day, shiftDay, weekdayOf } from "@habit-coach/core/day";
import type { Reply } from "@habit-coach/core/schemas/ai";
import type { CoachMessage } from "@habit-coach/core/schemas/records";

import { citationsOf, type Draft, type IfThen, textOf } from "./draft";
import { WEEKDAYS, weekdaysIn } from "./language/wording";

/** A reply, with what the next turn needs to know of it. */
export type CoachReply = Reply & Required<Pick<CoachMessage, "playbook" | "concern">>;

export interface Listener {
  /** Called in order. The pieces joined are the reply's text. */
  onSentence?(text: string): void;
  signal?: AbortSignal;
}

/** A plan is read again on other days, when "tomorrow" and "tonight" would be wrong. */
function timeless(cue: string, today: Day): string {
  const tomorrow = WEEKDAYS[weekdayOf(shiftDay(today, 1))]!;
  return cue
    .replace(/(?<=\b(?:is|it's) )tomorrow\b(?!')/i, tomorrow)
    .replace(/\btomorrow\b(?!')/i, `on ${tomorrow}`)
    .replace(/\btomorrow's/i, `${tomorrow}'s`)
    .replace(/(?<=\bis )(?:tonight|this evening)$/i, "the evening")
    .replace(/\b(?:tonight|this evening)\b/i, "in the evening")
    .replace(/(?<!\bis) today\b(?!')/i, "");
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
    plan: plan && {
      cue: timeless(plan.cue, today),
      action: plan.action,
      checkOn: checkDay(plan, today),
    },
    ...rest,
  };
}
