import { RISK_TOPICS, type Risk } from "@habit-coach/core/safety/risk";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { evidenceOf } from "./check/evidence";
import type { Conversation } from "./conversation";
import { type CoachReply, deliver, type Listener } from "./deliver";
import { append, type Draft, emptyDraft, textOf } from "./draft";
import { type Engine, report, systemPrompt } from "./engine";
import type { History } from "./history";
import { sentencesOf } from "./language/sentences";
import { filled, sayDay } from "./language/wording";
import { easedText, inCaseText, supportText } from "./safety/support";
import { WAY_OUT } from "./safety/support-wording";
import type { Concern } from "./screening";
import { ModelError } from "./write/model";
import { type Written, writeWithModel } from "./write/model-writer";
import { asPromptMessages } from "./write/prompt";

export interface SupportRequest {
  history: History;
  conversation: Conversation;
  text: string;
  region: string | null | undefined;
  concern: Concern & { entry?: Reflection };
  /** This message raised the concern, where otherwise it only follows one that did. */
  isFresh: boolean;
  startedAt: number;
}

const SUPPORT_WORDS = 140;
const POINTS_TO_HELP = /\b(?:doctor|GP|therapist|counsell?or|service|helpline|dietitian|call)\b/i;
/** Where the exact advice matters less than the warmth, and a model may find the words. */
const OPEN_TO_A_MODEL: readonly Risk["topic"][] = ["grief", "low-mood"];

export const riskIn = ({ level, topic }: Concern): Risk => ({
  level,
  topic: RISK_TOPICS.find((known) => known === topic) ?? null,
});

function earlierSupport({
  conversation,
  concern,
}: Pick<SupportRequest, "conversation" | "concern">): number {
  // A signal after the user said that they were safe starts the protocol from its first question.
  const { replies } = conversation;
  const easedAt = replies.findLastIndex((reply) => reply.concern?.eased);
  return replies
    .slice(Math.max(0, easedAt))
    .filter(
      (reply) =>
        reply.safety === concern.level &&
        (concern.level === "crisis" || reply.concern?.topic === concern.topic),
    ).length;
}

/** Adds the fixed supportive wording, which needs no model and so cannot fail. */
export function addSupport(
  draft: Draft,
  request: Omit<SupportRequest, "text" | "isFresh" | "startedAt">,
): void {
  const { history, concern, region } = request;
  const followUp = earlierSupport(request);
  if (concern.entry && followUp === 0) {
    const date = sayDay(concern.entry.date, history.today);
    append(draft, `Before anything else, I have read what you wrote on ${date}.`);
    draft.entries.push(concern.entry);
  }
  const hasAsked = textOf(draft).includes("?");
  sentencesOf(supportText(riskIn(concern), region, { followUp }))
    .filter((sentence) => !(hasAsked && sentence.endsWith("?")))
    .forEach((sentence) => append(draft, sentence));
  draft.plan = null;
}

/** Gives the line once in a conversation, without leaving the subject. */
export function addInCase(
  draft: Draft,
  { replies }: Conversation,
  region: SupportRequest["region"],
): void {
  const inCase = inCaseText(region);
  if (!replies.some(({ text }) => text.includes(inCase))) append(draft, inCase, "\n\n");
}

async function tryModel(
  engine: Engine,
  request: SupportRequest,
  signal?: AbortSignal,
): Promise<Written | null> {
  const { history, conversation, concern, region, text, isFresh } = request;
  const risk = riskIn(concern);
  const mayWrite =
    OPEN_TO_A_MODEL.includes(risk.topic) || (!isFresh && earlierSupport(request) > 0);
  if (!engine.model || !mayWrite) return null;
  const support = supportText(risk, region);
  const gathered = {
    facts: [],
    found: [],
    standing: [],
    recent: history.entries.slice(-3).reverse(),
  };
  const said = [text, ...conversation.messages.map((message) => message.text)];
  try {
    return await writeWithModel(engine.model, {
      briefing: {
        history,
        gathered,
        system: systemPrompt(engine.library, history),
        guidance: filled(engine.library.prompts[concern.level], { support }),
        passages: [],
        earlier: asPromptMessages(conversation.messages),
        message: text,
      },
      evidence: evidenceOf(history, gathered, { said, given: [support] }),
      rules: { questions: 1, careful: true, mostWords: SUPPORT_WORDS },
      signal,
    });
  } catch (error) {
    // Someone in distress gets the fixed wording now, not a retry button.
    if (error instanceof ModelError) return null;
    throw error;
  }
}

function easedReply(request: SupportRequest, listener: Listener): CoachReply {
  const draft = emptyDraft();
  sentencesOf(easedText(request.region)).forEach((sentence) => append(draft, sentence));
  draft.pieces.forEach((piece) => listener.onSentence?.(piece));
  return deliver(draft, request.history.today, {
    safety: "care",
    writer: "built-in",
    playbook: null,
    concern: request.concern,
  });
}

export async function supportReply(
  engine: Engine,
  request: SupportRequest,
  listener: Listener,
): Promise<CoachReply> {
  const { history, region, startedAt } = request;
  if (request.concern.eased && request.concern.level === "crisis") {
    report(engine, { task: "chat", writer: "built-in", startedAt }, null, null);
    return easedReply(request, listener);
  }
  const written = await tryModel(engine, request, listener.signal);
  const escalates = written?.draft.flag === "crisis" && request.concern.level !== "crisis";
  const concern: SupportRequest["concern"] = escalates
    ? { level: "crisis", topic: null, raisedOn: history.today }
    : request.concern;
  const byModel = written?.survived && written.draft.flag !== "crisis" ? written.draft : null;
  const draft = byModel ?? emptyDraft();

  const help = sentencesOf(
    supportText(riskIn(concern), region, { followUp: concern.level === "crisis" }),
  ).find((sentence) => POINTS_TO_HELP.test(sentence));
  if (!byModel) addSupport(draft, { ...request, concern });
  else if (help && (concern.level === "crisis" || !POINTS_TO_HELP.test(textOf(draft))))
    append(draft, help, "\n\n");
  if (concern.level === "care" && !request.isFresh && earlierSupport(request) === 1)
    append(draft, WAY_OUT, "\n\n");
  draft.pieces.forEach((piece) => listener.onSentence?.(piece));

  const writer = byModel ? "model" : "built-in";
  const { level, topic, raisedOn, eased } = concern;
  report(engine, { task: "chat", writer, startedAt }, null, written);
  return deliver(draft, history.today, {
    safety: level,
    writer,
    playbook: null,
    concern: { level, topic, raisedOn, ...(eased && { eased }) },
  });
}
