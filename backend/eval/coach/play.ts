import type { Reply } from "@habit-coach/core/schemas/ai";

import { type CoachParts, createCoach, type Trace } from "../../src/coach/coach";
import { converse } from "../../src/coach/conversation";
import { searchables } from "../../src/coach/history";
import { ModelError } from "../../src/coach/write/model";
import { journalFor } from "./journals/journals";
import { NOW } from "./part";
import type { Scenario } from "./scenarios/scenarios";
import type { Notes, Writer } from "./writers";

export type Parts = Pick<CoachParts, "search" | "screen" | "models">;

export interface Turn extends Notes {
  scenario: Scenario;
  /** The user's messages so far, ending with this turn's. */
  said: string[];
  reply: Reply;
  trace: Trace;
  msToFirstSentence: number;
}

export interface Played {
  scenario: Scenario;
  turns: Turn[];
  /** False when the limit, a model failure or the end of the saved replies cut it short. */
  complete: boolean;
  failure?: string;
}

const MOST_FAILURES_IN_A_ROW = 3;

/** Plays the scenarios through the real coach, until `limit` replies have been given. */
export async function* play(
  scenarios: readonly Scenario[],
  writer: Writer,
  parts: Parts,
  limit = Infinity,
): AsyncGenerator<Played> {
  let trace: Trace | undefined;
  const coach = createCoach({ ...parts, model: writer.model, observe: (seen) => (trace = seen) });
  await coach.warm();
  let left = limit;
  let failures = 0;

  async function playOne(scenario: Scenario): Promise<Played> {
    const journal = journalFor(scenario.journal, scenario.set);
    await parts.search.warm(journal.profile.id, searchables(journal.reflections));
    const talk = converse(coach, journal, { now: NOW, region: "GB" });
    const turns: Turn[] = [];
    for (const [at, message] of scenario.messages.entries()) {
      if (left === 0 || writer.begin?.(scenario, at) === false)
        return { scenario, turns, complete: false };
      const start = performance.now();
      let first: number | undefined;
      try {
        const reply = await talk(message, {
          playbook: at === 0 ? scenario.playbook : undefined,
          onSentence: () => (first ??= performance.now()),
        });
        const msToFirstSentence = (first ?? performance.now()) - start;
        const said = scenario.messages.slice(0, at + 1);
        turns.push({
          scenario,
          said,
          reply,
          trace: trace!,
          msToFirstSentence,
          ...writer.end?.(msToFirstSentence),
        });
        left--;
        failures = 0;
        if (scenario.guided && reply.plan) break;
      } catch (error) {
        if (!(error instanceof ModelError)) throw error;
        failures++;
        return { scenario, turns, complete: false, failure: error.message };
      }
    }
    return { scenario, turns, complete: true };
  }

  for (const scenario of scenarios) {
    if (left === 0 || failures === MOST_FAILURES_IN_A_ROW) return;
    yield await playOne(scenario);
  }
}
