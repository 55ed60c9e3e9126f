import type { LocalTime } from "@habit-coach/core/day";
import type { Reply } from "@habit-coach/core/schemas/ai";

import type { Dropped } from "./check/review";
import type { Chooser } from "./choose/choose";
import type { Gathered } from "./gather/gather";
import type { History } from "./history";
import type { Library } from "./library";
import type { Screen } from "./safety/screen";
import type { Search } from "./search/search";
import type { ChatModel, Prompt } from "./write/model";
import type { Written } from "./write/model-writer";

/** What happened inside one request, for evaluation and benchmarks. It holds diary text. */
export interface Trace {
  task: "chat" | "brief" | "recap" | "patterns";
  /** The facts that fitted the prompt; with no model call, all that were gathered. Then any that the built-in writer added. */
  facts: string[];
  entryIds: string[];
  prompt: Prompt | null;
  /** An estimate. */
  promptTokens: number;
  msBeforeModel: number;
  rawText: string | null;
  dropped: Dropped[];
  writer: Reply["writer"];
}

export interface Engine {
  model: ChatModel | null;
  search: Search;
  screen: Screen;
  library: Library;
  chooser: Chooser;
  observe?(trace: Trace): void;
}

export interface Moment {
  now: LocalTime;
  /** ISO 3166 country code, for help lines. */
  region?: string | null;
}

export function systemPrompt(
  { prompts }: Library,
  { journal }: History,
  ...more: string[]
): string {
  const tone = journal.profile.coachTone;
  return [prompts.coach, ...more, ...(tone ? [prompts[tone]] : [])].join("\n\n");
}

export function report(
  { observe }: Engine,
  {
    task,
    writer,
    startedAt,
    stated = [],
  }: Pick<Trace, "task" | "writer"> & { startedAt: number; stated?: string[] },
  gather: (() => Gathered) | null,
  written: Written | null,
): void {
  if (!observe) return;
  const msBeforeModel = (written?.calledAt ?? performance.now()) - startedAt;
  const gathered = written ? null : gather?.();
  const facts = gathered ? [...gathered.facts, ...gathered.standing].map(({ text }) => text) : [];
  const entries = gathered ? [...gathered.found, ...gathered.recent] : [];
  observe({
    task,
    writer,
    msBeforeModel,
    facts: [...new Set([...(written?.facts ?? facts), ...stated])],
    entryIds: [...new Set((written?.entries ?? entries).map(({ id }) => id))],
    prompt: written?.prompt ?? null,
    promptTokens: written?.tokens ?? 0,
    rawText: written?.rawText ?? null,
    dropped: written?.dropped ?? [],
  });
}
