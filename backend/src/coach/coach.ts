import { setImmediate as nextTurn } from "node:timers/promises";

import type { Day } from "@habit-coach/core/day";
import type { Journal } from "@habit-coach/core/schemas/journal";

import { brief, type WrittenBrief } from "./brief";
import { chat, type ChatRequest } from "./chat";
import { createChooser } from "./choose/choose";
import type { CoachReply, Listener } from "./deliver";
import type { Engine, Moment } from "./engine";
import { loadLibrary } from "./library";
import { type Narrative, narrative } from "./narrative";
import { recap, type WrittenRecap } from "./recap";
import type { Models } from "./search/models";
import { periodsIn } from "./search/period";

export type { CoachReply } from "./deliver";
export type { Trace } from "./engine";

export interface CoachParts extends Pick<Engine, "model" | "search" | "screen" | "observe"> {
  /** Embeddings for choosing a method. Without them the choice goes by wording. */
  models?: Models | null;
}

/** Each call is a function of a journal and a request: the coach stores nothing. */
export interface Coach {
  /** The conversation so far is `journal.coachMessages`, without the message in hand. */
  reply(journal: Journal, request: ChatRequest, listener?: Listener): Promise<CoachReply>;
  brief(
    journal: Journal,
    request: Moment & { date: Day },
    signal?: AbortSignal,
  ): Promise<WrittenBrief>;
  recap(
    journal: Journal,
    request: Moment & { weekStart: Day },
    signal?: AbortSignal,
  ): Promise<WrittenRecap | null>;
  patterns(journal: Journal, request: Moment, signal?: AbortSignal): Promise<Narrative>;
  /** Does ahead of time the work that would slow the first reply. */
  warm(): Promise<unknown>;
}

// V8 compiles a pattern to machine code on its second use, and again for text beyond Latin-1.
const REHEARSALS = [
  "I slept badly on Friday 3 March 2000",
  "I gave up last week",
  "I don’t know why",
];

export function createCoach({ models = null, ...parts }: CoachParts): Coach {
  const library = loadLibrary();
  const engine: Engine = { ...parts, library, chooser: createChooser(library, models) };
  return {
    reply: (journal, request, listener = {}) => chat(engine, journal, request, listener),
    brief: (...request) => brief(engine, ...request),
    recap: (...request) => recap(engine, ...request),
    patterns: (...request) => narrative(engine, ...request),
    async warm() {
      for (const text of REHEARSALS) {
        periodsIn(text, "2001-01-01");
        await engine.screen(text);
        await nextTurn();
      }
      return engine.chooser.warm();
    },
  };
}
