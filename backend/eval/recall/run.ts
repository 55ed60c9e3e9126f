import { parseArgs } from "node:util";

import { loadModels } from "../../src/coach/search/models";
import { createSearch } from "../../src/coach/search/search";
import { UsageError } from "../../src/errors";
import { givenPath, runCommand } from "../command";
import { type RecallQuestion, readDataset } from "./dataset";

const RESULTS = 10;

interface Scored extends RecallQuestion {
  recall: number;
}

function recallLine(label: string, scored: readonly Scored[]): string {
  const mean = scored.reduce((sum, { recall }) => sum + recall, 0) / scored.length;
  return `${label.padEnd(16)}${(100 * mean).toFixed(1).padStart(5)}  (${scored.length} questions)`;
}

function reportOf(scored: readonly Scored[]): string {
  const groups = (["conv", "type"] as const).flatMap((key) =>
    [...new Set(scored.map((question) => question[key]))].filter(Boolean).map((value) =>
      recallLine(
        `  ${value}`,
        scored.filter((question) => question[key] === value),
      ),
    ),
  );
  return [recallLine(`Recall@${RESULTS}`, scored), ...groups].join("\n");
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { ranks: { type: "boolean" } },
    allowPositionals: true,
  });
  if (positionals.length !== 1)
    throw new UsageError("Usage: npm run -s eval:recall -- DIR [--ranks]");
  const { journals, questions } = readDataset(givenPath(positionals[0]!));
  if (
    !values.ranks &&
    !(questions.length > 0 && questions.every(({ evidence }) => evidence?.length))
  ) {
    throw new UsageError("Scoring needs questions, each with its evidence. --ranks needs none.");
  }

  const models = await loadModels({ searchOnly: true });
  const search = createSearch(models);
  const scored: Scored[] = [];
  for (const asked of questions) {
    const entries = journals.get(asked.conv)!;
    const today = entries.reduce((latest, { date }) => (date > latest ? date : latest), "");
    await search.warm(asked.conv, entries);
    const hits = await search.find(asked.conv, entries, asked.question, { limit: RESULTS, today });
    const ids = hits.map(({ id }) => id);
    if (values.ranks) console.log(JSON.stringify(ids));
    const evidence = new Set(asked.evidence);
    scored.push({ ...asked, recall: ids.filter((id) => evidence.has(id)).length / evidence.size });
  }
  await models?.close();
  if (!values.ranks) console.log(reportOf(scored));
});
