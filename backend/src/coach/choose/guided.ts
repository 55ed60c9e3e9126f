import type { Conversation } from "../conversation";
import { actionIn, cueIn, reasonIn } from "../language/intentions";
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
}

export const isClosing = ({ playbook, stage }: Guided): boolean => stage >= playbook.stages.length;

function withAnswer(answers: Answers, slot: Slot | undefined, text: string): Answers {
  if (!slot || shortMoveOf(text)) return answers;
  const volunteered: Answers = {};
  const reason = slot === "aim" && reasonIn(text);
  if (reason) volunteered.obstacle = reason;
  if (slot === "aim" && /\b\d+ out of 10\b/.test(text)) volunteered.rating = text;
  if (
    slot !== "aim" &&
    /^(?:maybe |perhaps )?I(?:['’]ll| will| could| can)\s/i.test(text) &&
    actionIn(text)
  ) {
    volunteered.action = text;
  }
  const isAStep = slot === "action" || slot === "aim" || volunteered.action;
  if (isAStep && actionIn(text) && cueIn(text)) {
    volunteered.cue = text;
    volunteered.action = text;
  }
  return { ...answers, ...volunteered, [slot]: text };
}

function firstOpenStage({ stages }: Playbook, from: number, answers: Answers): number {
  const open = stages.findIndex(({ slot }, at) => at >= from && !answers[slot]);
  return open === -1 ? stages.length : open;
}

/** `opening` is the message that started it, unless that only named the method. */
export function begin(playbook: Playbook, opening: string | null): Guided {
  const answers = opening ? withAnswer({}, "aim", opening) : {};
  const stage = firstOpenStage(playbook, 0, answers);
  return { playbook, stage, answers, answered: null, isNew: true };
}

export function advance({ playbook, stage, answers }: Guided, text: string): Guided {
  const answered = playbook.stages[stage]?.slot ?? null;
  const updated = withAnswer(answers, answered ?? undefined, text);
  const next = firstOpenStage(playbook, stage + 1, updated);
  return { playbook, stage: next, answers: updated, answered, isNew: false };
}

/** Rebuilt from the stored messages alone, so it survives a restart and a change of device. */
export function underWay({ messages, lastReply }: Conversation, library: Library): Guided | null {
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
      answers = askedForAim ? {} : withAnswer({}, "aim", said);
    } else if (next !== undefined && stage !== undefined && next > stage) {
      answers = withAnswer(answers, playbook.stages[stage]?.slot, said);
    }
    stage = next;
  }
  return { playbook, stage: lastReply.playbook.stage, answers, answered: null, isNew: false };
}
