import { evidenceOf } from "./check/evidence";
import { type Engine, systemPrompt } from "./engine";
import type { Gathered } from "./gather/gather";
import type { History } from "./history";
import { type Written, writeWithModel } from "./write/model-writer";

const MOST_WORDS = 260;

/** The model's checked text for a task that is not a chat turn. Null with no model set. */
export async function commission(
  { model, library }: Engine,
  task: "brief" | "recap" | "patterns",
  { history, gather, signal }: { history: History; gather(): Gathered; signal?: AbortSignal },
): Promise<Written | null> {
  if (!model) return null;
  const gathered = gather();
  return writeWithModel(model, {
    briefing: {
      history,
      gathered,
      system: systemPrompt(library, history),
      guidance: library.prompts[task],
      passages: [],
      earlier: [],
    },
    evidence: evidenceOf(history, gathered, {}),
    rules: { questions: 0, careful: false, mostWords: MOST_WORDS },
    signal,
  });
}
