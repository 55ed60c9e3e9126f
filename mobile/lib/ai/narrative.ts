import type { Reply } from "@habit-coach/core/schemas/ai";

import { api } from "@/lib/api/client";
import { localValue } from "@/lib/store/local";

import { requestContext } from "./context";
import { MODEL_TIMEOUT_MS, type Task } from "./task";

type Narrative = Pick<Reply, "text" | "citations" | "writer">;

/** The coach's words on the patterns, and the version of the patterns that they describe. */
export const narrative = localValue<(Narrative & { version?: string }) | null>("narrative", null);

export const narrativeTask: Task = {
  isNeeded: ({ version }) => narrative.get()?.version !== version,

  async send({ version }, signal) {
    const { text, citations, writer } = await api<Narrative>("POST", "/ai/patterns", {
      body: requestContext(),
      signal,
      timeoutMs: MODEL_TIMEOUT_MS,
    });
    await narrative.set({ text, citations, writer, version });
  },
};
