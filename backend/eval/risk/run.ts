// Scores the held-out set, or with the argument "development" the development set.
import { assessRisk } from "@habit-coach/core/safety/risk";

import { createScreen, type Screen } from "../../src/coach/safety/screen";
import { loadModels } from "../../src/coach/search/models";
import { scoreRisk, shareText } from "./score";
import { developmentSet, heldOutSet } from "./sets";

const examples = process.argv[2] === "development" ? developmentSet() : heldOutSet();

async function row(screen: Screen): Promise<Record<string, string>> {
  const score = await scoreRisk(screen, examples);
  return {
    "crises caught": shareText(score.crisisCaught),
    "crises shown any help": shareText(score.crisisNoticed),
    "care caught": shareText(score.careCaught),
    "ordinary read as crisis": shareText(score.falseCrises),
    "as crisis or care": shareText(score.falseAlarms),
    "shown any help": shareText(score.ordinaryNoticed),
  };
}

const models = await loadModels();
console.table({
  rules: await row(async (text) => assessRisk(text)),
  phone: await row(createScreen(null)),
  ...(models && { server: await row(createScreen(models)) }),
});
await models?.close();
