import { type Day, dayAt, shiftDay } from "@habit-coach/core/day";
import type { Journal } from "@habit-coach/core/schemas/journal";
import type { CoachMessage } from "@habit-coach/core/schemas/records";

import type { ChatRequest } from "./chat";
import type { Coach } from "./coach";
import type { CoachReply, Listener } from "./deliver";
import type { Moment } from "./engine";
import type { History } from "./history";

export type Message = CoachMessage & { date: Day };

/** Today's and yesterday's messages. Older ones are history, and no longer steer a reply. */
export interface Conversation {
  messages: readonly Message[];
  replies: readonly Message[];
  lastReply: Message | undefined;
}

export function conversationOf({ messages, today }: History): Conversation {
  const since = shiftDay(today, -1);
  const current = messages.filter(({ date }) => date >= since && date <= today);
  const replies = current.filter(({ role }) => role === "coach");
  return { messages: current, replies, lastReply: replies.at(-1) };
}

export type Talk = (
  text: string,
  options?: Listener & Pick<ChatRequest, "playbook">,
) => Promise<CoachReply>;

/** A conversation held in memory, going on from the journal's own messages. */
export function converse(coach: Coach, journal: Journal, moment: Moment): Talk {
  const coachMessages = [...journal.coachMessages];
  const date = dayAt(moment.now);
  const latest = coachMessages.reduce(
    (time, { createdAt }) => Math.max(time, Date.parse(createdAt)),
    0,
  );
  const stamp = (): Pick<CoachMessage, "id" | "createdAt" | "date"> => ({
    id: `message-${coachMessages.length}`,
    createdAt: new Date(latest + coachMessages.length + 1).toISOString(),
    date,
  });
  return async (text, { playbook, ...listener } = {}) => {
    const reply = await coach.reply(
      { ...journal, coachMessages },
      { ...moment, text, playbook },
      listener,
    );
    coachMessages.push({ ...stamp(), role: "user", text });
    coachMessages.push({ ...stamp(), role: "coach", ...reply });
    return reply;
  };
}
