import { ApiError } from "@/lib/api/errors";
import { onRecordsChanged } from "@/lib/store/write";
import { getSyncStatus, isOnline, onOnline, syncNow } from "@/lib/sync/status";

import { verdictOn } from "./failure";
import {
  aiQueue,
  type AiRequest,
  amendRequests,
  dropRequests,
  type QueuedRequest,
  sameRequest,
} from "./queue";
import { MODEL_TIMEOUT_MS, type Task } from "./task";

const GATEWAY_TIMEOUT = 504;

export interface Runner {
  tasks: Record<AiRequest["kind"], Task>;
  /** Whether the user is a subscriber who shares entries, at this moment. */
  mayAsk: () => boolean;
  onAnswered: (request: AiRequest) => void;
  onFailed: (request: AiRequest) => Promise<void>;
  /** The queue itself could not be stored. */
  onError: (error: unknown) => void;
}

/** Sends the requests that `takes` accepts, one at a time and in order. */
function runLane(takes: (request: AiRequest) => boolean, runner: Runner): () => void {
  const { tasks, mayAsk, onAnswered, onFailed, onError } = runner;
  let current: { request: AiRequest; abort: AbortController } | undefined;
  let stopped = false;

  const isNeeded = (request: AiRequest): boolean => tasks[request.kind].isNeeded(request);
  const isWaiting = (request: QueuedRequest): boolean => takes(request) && !request.problem;

  function pause(delayMs: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, delayMs);
      signal.addEventListener("abort", () => resolve(clearTimeout(timer)));
    });
  }

  /** Resolves to false if it was called off before anything was sent. */
  async function send(request: AiRequest, signal: AbortSignal): Promise<boolean> {
    // The server must see what was just logged or agreed, and we what another device withdrew.
    await syncNow();
    if (signal.aborted) return false;
    const { error } = getSyncStatus();
    if (error) throw error;
    await tasks[request.kind].send(request, signal);
    return true;
  }

  async function attempt(request: QueuedRequest, abort: AbortController): Promise<void> {
    const itself = (queued: AiRequest): boolean => sameRequest(queued, request);
    let overdue: ApiError | undefined;
    const deadline = setTimeout(() => {
      overdue = new ApiError(GATEWAY_TIMEOUT, "model_timeout", "No answer came in time.");
      abort.abort();
    }, MODEL_TIMEOUT_MS);
    try {
      if (!(await send(request, abort.signal)) || stopped) return;
      onAnswered(request);
      await dropRequests(itself);
    } catch (error) {
      if (abort.signal.aborted && !overdue) return;
      const verdict = verdictOn(overdue ?? error, request.failures);
      if (verdict.next === "drop") return await dropRequests(itself);
      if (verdict.next === "fail") {
        await amendRequests(itself, { problem: verdict.problem });
        return await onFailed(request);
      }
      await amendRequests(itself, { failures: verdict.failures });
      if (!abort.signal.aborted) await pause(verdict.delayMs, abort.signal);
    } finally {
      clearTimeout(deadline);
    }
  }

  function advance(): void {
    if (stopped) return;
    const waiting = aiQueue.get().filter((request) => isWaiting(request) && isNeeded(request));
    if (current) {
      const { request, abort } = current;
      if (!mayAsk() || !waiting.some((queued) => sameRequest(queued, request))) abort.abort();
      return;
    }
    const [request] = waiting;
    if (!request || !mayAsk() || !isOnline()) return;
    current = { request, abort: new AbortController() };
    attempt(request, current.abort).then(
      () => {
        current = undefined;
        advance();
      },
      (error: unknown) => {
        current = undefined;
        if (!stopped) onError(error);
      },
    );
  }

  function review(): void {
    dropRequests((request) => takes(request) && !isNeeded(request)).catch(onError);
    advance();
  }

  const stops = [aiQueue.subscribe(advance), onOnline(advance), onRecordsChanged(review)];
  review();
  return () => {
    stopped = true;
    current?.abort.abort();
    for (const stop of stops) stop();
  };
}

/** Works through the queue until the returned function is called. Chat never waits for a brief. */
export function runQueue(runner: Runner): () => void {
  const stops = [
    runLane(({ kind }) => kind === "coach", runner),
    runLane(({ kind }) => kind !== "coach", runner),
  ];
  return () => stops.forEach((stop) => stop());
}
