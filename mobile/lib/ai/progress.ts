import { create } from "zustand";

import { localValue } from "@/lib/store/local";
import { useOnline } from "@/lib/sync/status";

import { aiQueue, type AiRequest, type QueuedRequest, sameSubject } from "./queue";

/** The sentences so far of the reply being written. */
export const useProgress = create<{ partial?: { messageId: string; text: string } }>(() => ({}));

/** When this device last received a reply, by its own clock. */
export const repliedAt = localValue("repliedAt", 0);

export interface Waiting {
  status: "pending" | "offline" | "failed";
  request?: QueuedRequest;
}

/** Where an answer that has not arrived stands. */
export function useWaiting(kind: AiRequest["kind"], subject: string): Waiting {
  const request = aiQueue.use().find((queued) => sameSubject(queued, { kind, subject }));
  const online = useOnline();
  if (request?.problem) return { status: "failed", request };
  return { status: online ? "pending" : "offline", request };
}
