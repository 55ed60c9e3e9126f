import type { Conversation } from "../conversation";
import type { History } from "../history";
import { type Backdrop, type Concern, concernOf, screenBackdrop } from "../screening";
import { besideReassurance, saysMisread } from "./reassurance";
import type { Screen } from "./screen";

interface Message {
  text: string;
  history: History;
  conversation: Conversation;
  /** It asks for something other than support. */
  movesOn: boolean;
}

export interface Reading {
  backdrop: Backdrop;
  /** What the reply must answer in place of coaching. */
  concern: Backdrop["standing"];
  /** This message raised the concern, where otherwise it only follows one that did. */
  isFresh: boolean;
  /** A crisis was eased today, so help stays in view while the coaching goes on. */
  staysCareful: boolean;
  /** The message is too faint a signal to stop the coaching, and too like one to ignore. */
  isUnsure: boolean;
}

/**
 * A crisis stands for the rest of its day, and on the next until the user has been asked how they
 * are. After that, like care, it gives way once they turn to something else. Care also ends when
 * they say that they were misread.
 */
function standingConcern({ open }: Backdrop, message: Message): Backdrop["open"] {
  const { today } = message.history;
  const { lastReply } = message.conversation;
  if (open?.level !== "crisis") {
    const goesOn = !message.movesOn && !saysMisread(message.text) && lastReply?.date === today;
    return goesOn && lastReply.concern?.level === "care"
      ? { ...lastReply.concern, eased: undefined }
      : null;
  }
  const wasAsked = open.raisedOn < today && lastReply?.date === today;
  return wasAsked && (message.movesOn || !lastReply.concern) ? null : open;
}

/** Screens a message with the days before it, and decides between support and coaching. */
export async function readConcern(screen: Screen, message: Message): Promise<Reading> {
  const { text, history, conversation } = message;
  const { lastReply, replies } = conversation;
  // Only an answer to the protocol can ease it, so nobody passes it by without seeing help.
  const wasAsked = lastReply?.safety === "crisis" && lastReply.date === history.today;
  const rest = wasAsked ? besideReassurance(text) : null;
  const [risk, backdrop] = await Promise.all([
    screen(rest ?? text),
    screenBackdrop(history, screen),
  ]);
  const fresh = concernOf(risk, history.today);
  const standing = standingConcern(backdrop, message);

  let concern = fresh ?? standing;
  if (standing?.level === "crisis" && fresh?.level !== "crisis") {
    const eased = backdrop.flagged.map(({ entry }) => entry.completedAt);
    const { level, topic, raisedOn }: Concern = fresh ?? standing;
    concern = rest === null ? standing : { level, topic, raisedOn, eased };
  }
  const staysCareful = replies.some(
    (reply) => reply.concern?.eased && reply.date === history.today,
  );
  return {
    backdrop,
    concern,
    isFresh: concern === fresh,
    staysCareful,
    isUnsure: Boolean(risk.unsure),
  };
}
