import { createOpenAICompatible } from "@ai-sdk/openai-compatible";
import { APICallError, streamText } from "ai";

import { TRUNCATED } from "../check/lines";

export interface Prompt {
  system: string;
  messages: { role: "user" | "assistant"; content: string }[];
}

export interface ChatModel {
  contextTokens: number;
  /** Throws `ModelError`, or the signal's reason once it is aborted. */
  stream(prompt: Prompt, signal?: AbortSignal): AsyncIterable<string>;
}

export interface ModelSettings {
  url: string;
  name: string;
  key?: string | null;
  contextTokens?: number;
  /** The longest silence, before the first word or between two. */
  timeoutMs?: number;
}

const FAILURES = {
  model_timeout: "The coach's model took too long to answer.",
  model_overloaded: "The coach's model is busy.",
  model_unavailable: "The coach's model cannot be reached.",
  model_cut_off: "The coach's model stopped in the middle of its reply.",
  model_context: "The request did not fit the model's context. Check COACH_MODEL_CONTEXT.",
  model_bad_response: "The coach's model server sent something that is not a reply.",
} as const;

export type ModelFailure = keyof typeof FAILURES;

/** It never carries the server's own error, which may repeat the prompt and so the diary. */
export class ModelError extends Error {
  constructor(
    readonly code: ModelFailure,
    readonly status?: number,
  ) {
    super(status ? `${FAILURES[code]} Its server answered ${status}.` : FAILURES[code]);
  }
}

const DEFAULT_CONTEXT_TOKENS = 4096;
const DEFAULT_TIMEOUT_MS = 60_000;

/** A reasoning model spends most of this before its first word. */
export const replyTokens = (contextTokens: number): number =>
  Math.min(4000, Math.floor(contextTokens / 7));

function failureOf(error: unknown, started: boolean): ModelError {
  const call = APICallError.isInstance(error) ? error : null;
  const detail = call ? `${call.message} ${call.responseBody}` : JSON.stringify(error);
  if (/context[ _-](?:size|length|window)|too many tokens/i.test(detail ?? "")) {
    return new ModelError("model_context");
  }
  const status = call?.statusCode;
  // Node's own fetch gives up after five minutes of silence, whatever the setting.
  if (/(?:Headers|Body) Timeout/.test(detail ?? "")) return new ModelError("model_timeout");
  if (started) return new ModelError("model_cut_off");
  if (status === 429 || status === 503 || status === 529) return new ModelError("model_overloaded");
  if (status === 408 || status === 504) return new ModelError("model_timeout");
  if (call && status !== 200) return new ModelError("model_unavailable", status);
  return new ModelError("model_bad_response");
}

export function connectModel(settings: ModelSettings): ChatModel {
  const { url, name, key, contextTokens = DEFAULT_CONTEXT_TOKENS } = settings;
  const provider = createOpenAICompatible({
    name: "coach",
    baseURL: url,
    apiKey: key ?? undefined,
  });

  async function* stream(prompt: Prompt, signal?: AbortSignal): AsyncGenerator<string> {
    const call = new AbortController();
    const silence = setTimeout(() => call.abort(), settings.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    const { fullStream } = streamText({
      ...prompt,
      model: provider.chatModel(name),
      maxOutputTokens: replyTokens(contextTokens),
      temperature: 0.5,
      maxRetries: 0,
      abortSignal: signal ? AbortSignal.any([signal, call.signal]) : call.signal,
      // The default prints the error, with the prompt in it.
      onError: () => {},
    });
    let started = false;
    let failure: unknown = null;
    try {
      for await (const part of fullStream) {
        silence.refresh();
        if (part.type === "error") throw part.error;
        if (part.type === "text-delta") {
          started = true;
          yield part.text;
        }
        if (part.type === "finish" && part.rawFinishReason) {
          if (part.finishReason === "length") yield TRUNCATED;
          return;
        }
      }
    } catch (error) {
      failure = error;
    } finally {
      clearTimeout(silence);
      if (call.signal.aborted) failure = new ModelError("model_timeout");
      call.abort();
    }
    signal?.throwIfAborted();
    throw failure instanceof ModelError ? failure : failureOf(failure, started);
  }
  return { contextTokens, stream };
}
