import { appendFileSync, existsSync, readFileSync } from "node:fs";

import { TRUNCATED } from "../../src/coach/check/lines";
import type { ChatModel, Prompt } from "../../src/coach/write/model";
import { type Part, PARTS } from "./part";
import type { Writer } from "./writers";

interface SavedReply {
  /** The scenario and turn. */
  key: string;
  prompt: string;
  rawText: string;
  msToFirstSentence?: number;
}

export const promptText = ({ messages }: Prompt): string =>
  messages
    .filter(({ role }) => role === "user")
    .map(({ content }) => content)
    .join("\n");

function readSaved(file: string): Map<string, SavedReply> {
  // A run that was killed may have left half a line.
  const lines = existsSync(file) ? readFileSync(file, "utf8").split("\n") : [];
  const replies = lines
    .filter((line) => line.endsWith("}"))
    .map((line): SavedReply => JSON.parse(line));
  return new Map(replies.map((reply) => [reply.key, reply]));
}

/**
 * Saves each raw reply to its part's file as it comes, and plays back those already there, so that a run
 * resumes. With no `live` model, a scenario ends where its saved replies do.
 */
export function recordingWriter(
  name: string,
  fileOf: (part: Part) => string,
  live: ChatModel | null,
  contextTokens: number,
): Writer {
  const saved = new Map(PARTS.flatMap((part) => [...readSaved(fileOf(part))]));
  let file = "";
  let key = "";
  let fresh: SavedReply | undefined;

  async function* stream(prompt: Prompt, signal?: AbortSignal): AsyncGenerator<string> {
    const earlier = saved.get(key);
    if (earlier) return yield* earlier.rawText.split(new RegExp(`(?=${TRUNCATED})`));
    fresh = { key, prompt: promptText(prompt), rawText: "" };
    for await (const chunk of live!.stream(prompt, signal)) {
      fresh.rawText += chunk;
      yield chunk;
    }
  }

  return {
    name,
    model: { contextTokens, stream },
    begin({ id, part }, turn) {
      file = fileOf(part);
      key = `${id}#${turn + 1}`;
      fresh = undefined;
      return Boolean(live) || saved.has(key);
    },
    end(msToFirstSentence) {
      if (fresh) appendFileSync(file, `\n${JSON.stringify({ ...fresh, msToFirstSentence })}`);
      return saved.get(key) ?? {};
    },
  };
}
