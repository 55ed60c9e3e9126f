import type { PlaybookId } from "@habit-coach/core/coaching";

import { localValue } from "@/lib/store/local";

export interface AiRequest {
  kind: "coach" | "brief" | "recap" | "patterns";
  /** The message's id, the brief's date or the recap's Monday. One request waits for each. */
  subject: string;
  /** Stands for what the answer is made from. A new version replaces the waiting request. */
  version?: string;
  playbook?: PlaybookId | "none";
}

export interface Problem {
  code: string;
  message: string;
}

export interface QueuedRequest extends AiRequest {
  /** Server failures so far. Being offline is not one. */
  failures: number;
  /** Set once it has failed or been stopped. It then waits for a retry. */
  problem?: Problem;
}

type Name = Pick<AiRequest, "kind" | "subject">;
type Filter = (request: QueuedRequest) => boolean;

export const aiQueue = localValue<readonly QueuedRequest[]>("aiQueue", []);

export function sameSubject(a: Name, b: Name): boolean {
  return a.kind === b.kind && a.subject === b.subject;
}

export function sameRequest(a: AiRequest, b: AiRequest): boolean {
  return sameSubject(a, b) && a.version === b.version;
}

/** Asking again for what is already waiting, or has failed, changes nothing. */
export async function enqueue(request: AiRequest): Promise<void> {
  if (aiQueue.get().some((queued) => sameRequest(queued, request))) return;
  await aiQueue.update((queue) => [
    ...queue.filter((queued) => !sameSubject(queued, request)),
    { ...request, failures: 0 },
  ]);
}

export async function dropRequests(matches: Filter): Promise<void> {
  if (!aiQueue.get().some(matches)) return;
  await aiQueue.update((queue) => queue.filter((request) => !matches(request)));
}

export async function amendRequests(
  matches: Filter,
  fields: Partial<QueuedRequest>,
): Promise<void> {
  if (!aiQueue.get().some(matches)) return;
  await aiQueue.update((queue) => queue.map((one) => (matches(one) ? { ...one, ...fields } : one)));
}

export function retryRequests(matches: Filter): Promise<void> {
  return amendRequests(matches, { failures: 0, problem: undefined });
}
