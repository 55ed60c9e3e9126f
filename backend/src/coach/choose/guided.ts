import type { Conversation } from "../conversation";
import { actionIn } from "../language/answers/actions";
import { cueIn } from "../language/answers/cues";
import { isAComplaint, reasonIn } from "../language/answers/obstacles";
import { ratingIn } from "../language/answers/ratings";
import type { Library, Playbook, Slot } from "../library";
import { shortMoveOf } from "./short-moves";

export type Answers = Partial<Record<Slot, string>>;

/** A guided conversation, as of the reply being written. */
export interface Guided {
  playbook: Playbook;
  /** The stage that this reply puts. One past the last is the closing, which offers the plan. */
  stage: number;
  answers: Answers;
  /** The slot that the message in hand answered. Null on the first turn and after the closing. */
  answered: Slot | null;
  isNew: boolean;
  /** The same stage is being put for the second time. */
  isRetry: boolean;
}

export const isClosing = ({ playbook, stage }: Guided): boolean => stage >= playbook.stages.length;

/** People often answer another question than the one asked. */
function slotFor(asked: Slot, text: string): Slot {
  if (asked === "rating" || asked === "confidence") {
    return ratingIn(text) === null && cueIn(text) ? "cue" : asked;
  }
  if (asked === "action" && !actionIn(text) && !isAComplaint(text) && cueIn(text)) return "cue";
  const hopedFor =
    asked === "exception" || asked === "outcome" || asked === "action" || asked === "cue";
  return hopedFor && isAComplaint(text) ? "obstacle" : asked;
}

function withAnswer(
  playbook: Playbook,
  answers: Answers,
  asked: Slot | undefined,
  text: string,
): Answers {
  if (!asked || shortMoveOf(text)) return answers;
  const slot = slotFor(asked, text);
  const told: Answers = { [slot]: text };
  if (slot === "aim") {
    told.obstacle = reasonIn(text) ?? undefined;
    const isAnAct = !/\b(?:want|like|wish|hope|keep|more|better|help)\b/i.test(
      text.replace(/^.*plan: /i, ""),
    );
    if (playbook.id === "if-then" && isAnAct && actionIn(text)) told.action = text;
    if (/\b\d+ out of 10\b/.test(text)) told.rating = text;
  } else if (/^(?:maybe |perhaps )?I(?:['’]ll| will| could| can)\s/i.test(text) && actionIn(text)) {
    told.action = text;
  }
  if ((slot === "aim" || told.action) && actionIn(text) && cueIn(text) && !isAComplaint(text)) {
    told.action = told.cue = text;
  }
  return { ...answers, ...told };
}

function firstOpenStage({ stages }: Playbook, from: number, answers: Answers): number {
  const open = stages.findIndex(({ slot }, at) => at >= from && !answers[slot]);
  return open === -1 ? stages.length : open;
}

/** `opening` is the message that started it, unless that only named the method. */
export function begin(playbook: Playbook, opening: string | null): Guided {
  const answers = opening ? withAnswer(playbook, {}, "aim", opening) : {};
  const stage = firstOpenStage(playbook, 0, answers);
  return { playbook, stage, answers, answered: null, isNew: true, isRetry: false };
}

export function advance({ playbook, stage, answers, isRetry }: Guided, text: string): Guided {
  const answered = playbook.stages[stage]?.slot ?? null;
  const updated = withAnswer(playbook, answers, answered ?? undefined, text);
  const rest = { playbook, answers: updated, answered, isNew: false };
  // With no step named, asking when they will take it or how sure they are would be empty.
  const lacksAStep = answered === "action" && !actionIn(updated.action ?? "");
  if (lacksAStep && !isRetry && !shortMoveOf(text)) return { ...rest, stage, isRetry: true };
  const next =
    lacksAStep || isRetry ? playbook.stages.length : firstOpenStage(playbook, stage + 1, updated);
  return { ...rest, stage: next, isRetry: false };
}

/** Rebuilt from the stored messages alone, so it survives a restart and a change of device. */
export function underWay(
  { messages, replies, lastReply }: Conversation,
  library: Library,
): Guided | null {
  if (!lastReply?.playbook) return null;
  const playbook = library.playbooks[lastReply.playbook.id];
  let answers: Answers = {};
  let stage: number | undefined;
  let said = "";
  for (const message of messages) {
    if (message.role === "user") {
      said = message.text;
      continue;
    }
    const next = message.playbook?.id === playbook.id ? message.playbook.stage : undefined;
    if (next !== undefined && (stage === undefined || next < stage)) {
      const askedForAim = playbook.stages[next]?.slot === "aim";
      answers = askedForAim ? {} : withAnswer(playbook, {}, "aim", said);
    } else if (next !== undefined && stage !== undefined && next > stage) {
      answers = withAnswer(playbook, answers, playbook.stages[stage]?.slot, said);
    }
    stage = next;
  }
  const { stage: now } = lastReply.playbook;
  const isRetry =
    playbook.stages[now]?.slot === "action" && replies.at(-2)?.playbook?.stage === now;
  return { playbook, stage: now, answers, answered: null, isNew: false, isRetry };
}
