import { randomUUID } from "node:crypto";

import { dayAt, shiftDay } from "@habit-coach/core/day";
import { assessRisk } from "@habit-coach/core/safety/risk";
import type { CoachAnswer, CoachRequest } from "@habit-coach/core/schemas/ai";
import { id } from "@habit-coach/core/schemas/fields";
import type { Journal } from "@habit-coach/core/schemas/journal";
import type { CoachMessage, Profile } from "@habit-coach/core/schemas/records";

import type { Coach } from "../../coach/coach";
import type { Listener } from "../../coach/deliver";
import type { Moment } from "../../coach/engine";
import type { Context } from "../../context";
import { ApiError } from "../../errors";
import { spendAllowance } from "../rate-limits";
import { saveServerRecord } from "../sync/server-records";
import { unlessDeleted, withModel } from "./failures";
import { journalFor } from "./journal";

export interface AiContext {
  context: Context;
  coach: Coach;
}

const timeOf = ({ createdAt }: CoachMessage): number => Date.parse(createdAt);

function answerOf(message: CoachMessage): CoachAnswer {
  const { text, citations = [], passageId = null, safety = "none", plan = null } = message;
  return { text, citations, passageId, safety, plan, writer: message.writer ?? "model", message };
}

/** Messages queued behind this one may have synced already, and are not yet part of the talk. */
function talkBefore({ coachMessages }: Journal, asked: CoachMessage): CoachMessage[] {
  const answered = new Set(coachMessages.map(({ replyTo }) => replyTo));
  return coachMessages.filter(
    (message) =>
      message.id !== asked.id &&
      (message.role === "coach" || answered.has(message.id) || timeOf(message) < timeOf(asked)),
  );
}

/** Tomorrow's brief may have been written before the crisis was told. */
async function softenNextBrief(
  { context, coach }: AiContext,
  profileId: string,
  moment: Moment,
): Promise<void> {
  const { journal } = await journalFor(context, profileId, moment);
  const date = shiftDay(dayAt(moment.now), 1);
  const next = journal.briefs.find((brief) => brief.date === date);
  if (next?.status !== "ready" || next.safety === "crisis") return;
  const softened = await coach.brief(journal, { ...moment, date });
  await saveServerRecord(context, profileId, "Brief", { ...softened, id: next.id });
}

/** Stores the message, then its one reply. Asking again with the same id gives that reply. */
export async function answerMessage(
  { context, coach }: AiContext,
  profile: Profile,
  request: CoachRequest,
  listener: Listener,
): Promise<CoachAnswer> {
  const { messageId = randomUUID(), text, playbook, habitStats } = request;
  const replyId = `${messageId}:reply`;
  if (!id.safeParse(replyId).success) {
    throw new ApiError(400, "invalid_request", "messageId: Keep it to 194 characters.");
  }
  const { journal, moment } = await journalFor(context, profile.id, request);
  const earlier = journal.coachMessages.find((message) => message.id === replyId);
  if (earlier) {
    listener.onSentence?.(earlier.text);
    return answerOf(earlier);
  }
  // Crisis wording is answered without a model, and never with a limit.
  if (assessRisk(text).level !== "crisis") await spendAllowance(context, "ai", profile.authUid);

  const date = dayAt(moment.now);
  const latest = journal.coachMessages.at(-1);
  const createdAt =
    request.createdAt ??
    new Date(Math.max(Date.now(), latest ? timeOf(latest) + 1 : 0)).toISOString();
  const asked = unlessDeleted(
    await saveServerRecord(context, profile.id, "CoachMessage", {
      id: messageId,
      role: "user",
      text,
      createdAt,
      date,
    }),
  );
  if (asked.role !== "user")
    throw new ApiError(400, "invalid_request", "messageId: That is a reply's id.");

  const talk = { ...journal, coachMessages: talkBefore(journal, asked) };
  const reply = await withModel(
    context,
    coach.reply(talk, { ...moment, text: asked.text, playbook, habitStats }, listener),
  );
  listener.signal?.throwIfAborted();
  const message = await saveServerRecord(context, profile.id, "CoachMessage", {
    ...reply,
    id: replyId,
    role: "coach",
    replyTo: messageId,
    date,
    // Straight after its message, however long that waited for a connection.
    createdAt: new Date(timeOf(asked) + 1).toISOString(),
  });
  if (reply.safety === "crisis") await softenNextBrief({ context, coach }, profile.id, moment);
  return answerOf(unlessDeleted(message));
}
