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

function printRecall(label: string, scored: readonly Scored[]): void {
  const mean = scored.reduce((sum, { recall }) => sum + recall, 0) / scored.length;
  console.log(
    `${label.padEnd(16)}${(100 * mean).toFixed(1).padStart(5)}  (${scored.length} questions)`,
  );
}

function printReport(scored: readonly Scored[]): void {
  printRecall(`Recall@${RESULTS}`, scored);
  for (const key of ["conv", "type"] as const) {
    for (const value of new Set(scored.map((question) => question[key]))) {
      if (value)
        printRecall(
          `  ${value}`,
          scored.filter((question) => question[key] === value),
        );
    }
  }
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

  const models = await loadModels();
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
  if (!values.ranks) printReport(scored);
});
