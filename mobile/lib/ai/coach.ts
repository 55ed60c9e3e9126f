import type { CoachAnswer, CoachEvent, CoachRequest } from "@habit-coach/core/schemas/ai";

import { ApiError, apiResponse, OfflineError } from "@/lib/api/client";
import { getRecords } from "@/lib/store/records";
import { acceptFromServer } from "@/lib/store/write";
import { syncNow } from "@/lib/sync/status";

import { requestContext } from "./context";
import { repliedAt, useProgress } from "./progress";
import { MODEL_TIMEOUT_MS, type Task } from "./task";

const BAD_GATEWAY = 502;

/** Reads a reply's lines. A chunk may end anywhere, even inside a character. */
export async function readReply(
  body: ReadableStream<Uint8Array>,
  onText: (soFar: string) => void,
): Promise<CoachAnswer> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let unfinished = "";
  let text = "";
  for (;;) {
    const { done, value } = await reader.read().catch(() => {
      throw new OfflineError();
    });
    const lines = (unfinished + decoder.decode(value, { stream: !done })).split("\n");
    unfinished = done ? "" : lines.pop()!;
    for (const line of lines.filter(Boolean)) {
      const event = JSON.parse(line) as CoachEvent;
      if (event.type === "done") return event.answer;
      if (event.type === "error") {
        throw new ApiError(BAD_GATEWAY, event.error.code, event.error.message);
      }
      onText((text += event.text));
    }
    if (done) throw new ApiError(BAD_GATEWAY, "model_cut_off", "The reply was cut off.");
  }
}

export const coachTask: Task = {
  isNeeded({ subject }) {
    const messages = getRecords("CoachMessage");
    return messages.has(subject) && !messages.has(`${subject}:reply`);
  },

  async send({ subject: messageId, playbook }, signal) {
    const { text, createdAt } = getRecords("CoachMessage").get(messageId)!;
    const body: CoachRequest = { ...requestContext(), messageId, text, createdAt, playbook };
    try {
      const response = await apiResponse("POST", "/ai/coach", {
        body,
        signal,
        headers: { accept: "application/x-ndjson" },
        timeoutMs: MODEL_TIMEOUT_MS,
      });
      const answer = await readReply(response.body!, (soFar) =>
        useProgress.setState({ partial: { messageId, text: soFar } }),
      );
      if (signal.aborted) return;
      await Promise.all([
        repliedAt.set(Date.now()),
        acceptFromServer("CoachMessage", answer.message),
      ]);
      // The server may also have rewritten tomorrow's brief.
      if (answer.safety === "crisis") void syncNow();
    } finally {
      useProgress.setState({ partial: undefined });
    }
  },
};
