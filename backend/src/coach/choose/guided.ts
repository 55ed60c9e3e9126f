import type { Conversation } from "../conversation";
import { actionIn, stepIn } from "../language/answers/actions";
import { cueIn, HAS_A_SUBJECT } from "../language/answers/cues";
import { isAComplaint, reasonIn } from "../language/answers/obstacles";
import { ratingIn } from "../language/answers/ratings";
import { writtenOut } from "../language/spelling";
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
  /** The user has had enough questions. */
  wasCutShort?: boolean;
}

export const isClosing = ({ playbook, stage }: Guided): boolean => stage >= playbook.stages.length;

const MOST_STAGES_WITH_A_RETRY = 4;
const IS_VAGUE = /\b(?:more|less|better|stop|quit|healthier|fitter|things|everything|life)\b/i;
const OFFERS_A_STEP =
  /^(?:(?:maybe|perhaps|I guess|I suppose|I think) )?I(?:'ll| will| could| can|'m going to)\s/i;

/** People often answer another question than the one asked. */
function slotFor(asked: Slot, text: string): Slot {
  if (asked === "rating" || asked === "confidence") {
    return ratingIn(text) === null && cueIn(text) ? "cue" : asked;
  }
  const hopedFor = ["exception", "outcome", "action", "cue"].includes(asked);
  if (hopedFor && isAComplaint(text)) return "obstacle";
  if (asked !== "action" || stepIn(text) || !cueIn(text)) return asked;
  // "After work on Friday" gives a moment; "the Wednesday call wrecks Thursdays" does not.
  return HAS_A_SUBJECT.test(text) || /^the\b/i.test(text) ? "obstacle" : "cue";
}

/** Asked what could go wrong or right, "I'll get defensive" promises nothing. */
const isAForecast = (slot: Slot, text: string): boolean =>
  ["obstacle", "outcome", "reason"].includes(slot) && !cueIn(text);

function withAnswer(
  playbook: Playbook,
  answers: Answers,
  asked: Slot | undefined,
  text: string,
): Answers {
  if (!asked || shortMoveOf(text)) return answers;
  const slot = slotFor(asked, text);
  const told: Answers = { [slot]: text };
  const action = actionIn(text);
  if (slot === "aim") {
    told.obstacle = reasonIn(text) ?? undefined;
    if (playbook.id === "if-then" && action && !IS_VAGUE.test(action)) told.action = text;
    if (/\b\d+ out of 10\b/.test(text)) told.rating = text;
  } else if (action && OFFERS_A_STEP.test(text) && !isAForecast(slot, text)) {
    told.action = text;
  }
  const hasFailed = /\b(?:but|and then)\b/i.test(text);
  const isAMoment = !/^(?:it is (?:tomorrow|\w+day))?$/.test(cueIn(text) ?? "");
  if (told.action && isAMoment && !hasFailed) told.cue = text;
  return { ...answers, ...told };
}

function firstOpenStage({ stages }: Playbook, from: number, answers: Answers): number {
  // With a step of their own in hand, only its moment and their confidence are left to ask.
  const isSettled = (slot: Slot): boolean =>
    Boolean(answers[slot]) ||
    (Boolean(stepIn(answers.action ?? "")) && slot !== "cue" && slot !== "confidence");
  const open = stages.findIndex(({ slot }, at) => at >= from && !isSettled(slot));
  return open === -1 ? stages.length : open;
}

/** `opening` is the message that started it, unless that only named the method. */
export function begin(playbook: Playbook, opening: string | null): Guided {
  const answers = opening ? withAnswer(playbook, {}, "aim", opening) : {};
  const stage = firstOpenStage(playbook, 0, answers);
  return { playbook, stage, answers, answered: null, isNew: true, isRetry: false };
}

/** Past the stage in hand, if it asks for `slot`. */
export function skipping(guided: Guided, slot: Slot): Guided {
  const { playbook, stage, answers } = guided;
  if (playbook.stages[stage]?.slot !== slot) return guided;
  return { ...guided, stage: firstOpenStage(playbook, stage + 1, answers) };
}

/** `isBlank` is for "no idea" and its like, and `knowsTheStep` for talk about a habit to do. */
export function advance(
  { playbook, stage, answers, isRetry }: Guided,
  text: string,
  { isBlank = false, knowsTheStep = false }: { isBlank?: boolean; knowsTheStep?: boolean },
): Guided {
  const answered = playbook.stages[stage]?.slot ?? null;
  const updated = isBlank ? answers : withAnswer(playbook, answers, answered ?? undefined, text);
  const rest = { playbook, answers: updated, answered, isNew: false };
  // With no step named, asking when they will take it or how sure they are would be empty.
  const lacksAStep = answered === "action" && !stepIn(updated.action ?? "");
  const canSuggestOne = knowsTheStep || actionIn(updated.aim ?? "");
  if (lacksAStep && !isRetry && !isBlank && !canSuggestOne)
    return { ...rest, stage, isRetry: true };
  // A second try at the step uses up the turn that a long method has to spare.
  const isOutOfTurns = isRetry && playbook.stages.length > MOST_STAGES_WITH_A_RETRY;
  const next =
    lacksAStep || isOutOfTurns
      ? playbook.stages.length
      : firstOpenStage(playbook, stage + 1, updated);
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
      said = writtenOut(message.text);
      continue;
    }
    const next = message.playbook?.id === playbook.id ? message.playbook.stage : undefined;
    if (next !== undefined && (stage === undefined || next < stage)) {
      const askedForAim = playbook.stages[next]?.slot === "aim";
      answers = askedForAim ? {} : withAnswer(playbook, {}, "aim", said);
    } else if (next !== undefined && stage !== undefined) {
      const slot = playbook.stages[stage]?.slot;
      const wasAnAnswer =
        next > stage || (slot === "action" && slotFor(slot, said) === "cue" && !said.includes("?"));
      if (wasAnAnswer) answers = withAnswer(playbook, answers, slot, said);
    }
    stage = next;
  }
  const { stage: now } = lastReply.playbook;
  const isRetry =
    playbook.stages[now]?.slot === "action" && replies.at(-2)?.playbook?.stage === now;
  return { playbook, stage: now, answers, answered: null, isNew: false, isRetry };
}
