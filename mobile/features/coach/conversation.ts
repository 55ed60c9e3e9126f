import type { PlaybookId, SafetyLevel } from "@habit-coach/core/coaching";
import { type Day, startOf } from "@habit-coach/core/day";
import type { CoachMessage } from "@habit-coach/core/schemas/records";

import { getReadRisk } from "@/features/help/riskReader";
import type { QueuedRequest } from "@/lib/ai/queue";

/** A message with its reply. Pairing them keeps the order right when two clocks disagree. */
export interface Exchange {
  id: string;
  at: number;
  question?: CoachMessage;
  reply?: CoachMessage;
  /** The coach says here that it is an AI and not therapy. */
  notice: boolean;
}

/** A pause this long ends a sitting, and a sitting this long repeats the notice. */
export const SITTING_MS = 3 * 60 * 60 * 1000;

export function sittingIsOver(lastAt: number, now: number, today: Day): boolean {
  return now - lastAt >= SITTING_MS || lastAt < startOf(today).getTime();
}

type Messages = ReadonlyMap<string, CoachMessage>;

// The map is replaced, never changed, so years of talk are paired once however many read them.
const paired = new WeakMap<Messages, readonly Exchange[]>();

/** Oldest first. */
export function exchangesOf(messages: Messages): readonly Exchange[] {
  const exchanges = paired.get(messages) ?? pair(messages);
  paired.set(messages, exchanges);
  return exchanges;
}

function pair(messages: Messages): Exchange[] {
  const byId = new Map<string, Exchange>();
  for (const message of messages.values()) {
    const first = messages.get(message.replyTo ?? message.id) ?? message;
    const exchange = byId.get(first.id) ?? {
      id: first.id,
      at: Date.parse(first.createdAt),
      notice: false,
    };
    exchange[message.role === "user" ? "question" : "reply"] = message;
    byId.set(first.id, exchange);
  }
  const exchanges = [...byId.values()].sort((a, b) => a.at - b.at);
  let noticedAt = -Infinity;
  for (const exchange of exchanges) {
    exchange.notice = exchange.at - noticedAt >= SITTING_MS;
    if (exchange.notice) noticedAt = exchange.at;
  }
  return exchanges;
}

export interface Guidance {
  underWay: PlaybookId | null;
  /** The user has left it, and the server hears so with the next message. */
  left: boolean;
}

/** The guided conversation under way. `leftAt` is the exchange after which the user left one. */
export function guidanceOf(
  exchanges: readonly Exchange[],
  queue: readonly QueuedRequest[],
  leftAt: string | null,
): Guidance {
  for (let index = exchanges.length - 1; index >= 0; index--) {
    const { id, reply } = exchanges[index]!;
    if (id === leftAt) return { underWay: null, left: true };
    if (reply) return { underWay: reply.playbook?.id ?? null, left: false };
    const { playbook, problem } = queue.find(({ subject }) => subject === id) ?? {};
    if (playbook && playbook !== "none" && !problem) return { underWay: playbook, left: false };
  }
  return { underWay: null, left: false };
}

/** How each exchange since `since` was read: by the server, or until it answers, by this device. */
export function safetySince(exchanges: readonly Exchange[], since: number): SafetyLevel[] {
  return exchanges
    .filter(({ at }) => at >= since)
    .map(({ question, reply }) =>
      reply ? (reply.safety ?? "none") : getReadRisk()(question?.text ?? "").level,
    );
}
