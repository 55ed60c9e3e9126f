import type { AiRequest } from "./queue";

/** A model on a home computer can take minutes; the server gives up before this does. */
export const MODEL_TIMEOUT_MS = 300_000;

/** How one kind of request is sent. */
export interface Task {
  /** False once the answer is here, or what it was for has been cleared or deleted. */
  isNeeded: (request: AiRequest) => boolean;
  /** Asks the server and stores its answer. */
  send: (request: AiRequest, signal: AbortSignal) => Promise<void>;
}
