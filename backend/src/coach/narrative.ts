import type { Reply } from "@habit-coach/core/schemas/ai";
import type { Journal } from "@habit-coach/core/schemas/journal";

import { commission } from "./commission";
import { citationsOf, textOf } from "./draft";
import { type Engine, type Moment, report } from "./engine";
import { type Gathered, gatherAround } from "./gather/gather";
import { patternFacts } from "./gather/standing";
import { historyOf } from "./history";
import { createComposer } from "./write/built-in/composer";
import { describePatterns } from "./write/built-in/overviews";

export type Narrative = Pick<Reply, "text" | "citations" | "writer">;

const NARRATIVE_WORDS = 100;

/** The words that go with the pattern cards. */
export async function narrative(
  engine: Engine,
  journal: Journal,
  { now }: Moment,
  signal?: AbortSignal,
): Promise<Narrative> {
  const startedAt = performance.now();
  const history = historyOf(journal, now);
  const facts = patternFacts(history);
  const gather = (): Gathered => gatherAround(history, facts, []);
  // With no pattern to tell of, a model could only make one up.
  const written =
    facts.length > 0 ? await commission(engine, "patterns", { history, gather, signal }) : null;
  const byModel = written?.survived && written.draft.flag === "none" ? written.draft : null;

  const out = createComposer(history, [], NARRATIVE_WORDS);
  if (!byModel) describePatterns({ history, focus: undefined, text: "" }, out);
  const draft = byModel ?? out.draft;
  const writer = byModel ? "model" : "built-in";
  report(engine, { task: "patterns", writer, startedAt, stated: draft.stated }, gather, written);
  return { text: textOf(draft), citations: citationsOf(draft), writer };
}
