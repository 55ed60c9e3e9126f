import { ApiError, OfflineError } from "@/lib/api/errors";

import type { Problem } from "./queue";

const FAILURES_BEFORE_GIVING_UP = 3;
const FIRST_RETRY_MS = 1500;
const RETRY_GROWTH = 3;

/** The refusals that end by themselves once the user subscribes or shares again. */
export const ACCESS_CODES: readonly string[] = ["subscription_required", "ai_sharing_off"];

export type Verdict =
  | { next: "drop" }
  | { next: "wait"; failures: number; delayMs: number }
  | { next: "fail"; problem: Problem };

/** What becomes of a request whose attempt ended in `error`, after `failures` earlier ones. */
export function verdictOn(error: unknown, failures: number): Verdict {
  const refusal = error instanceof ApiError ? error : undefined;
  // After a 401 the request waits for its owner to sign in again.
  if (error instanceof OfflineError || refusal?.status === 401) {
    return { next: "wait", failures, delayMs: FIRST_RETRY_MS };
  }
  if (refusal?.code === "message_deleted") return { next: "drop" };

  const mayPass = !refusal || refusal.status >= 500;
  if (mayPass && failures + 1 < FAILURES_BEFORE_GIVING_UP) {
    const delayMs = FIRST_RETRY_MS * RETRY_GROWTH ** failures;
    return { next: "wait", failures: failures + 1, delayMs };
  }
  const { code, message } = refusal ?? { code: "unexpected", message: String(error) };
  return { next: "fail", problem: { code, message } };
}
