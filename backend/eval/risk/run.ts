import { createScreen, type Screen } from "../../src/coach/safety/screen";
import { loadModels } from "../../src/coach/search/models";
import { scoreRisk, shareText } from "./score";

async function row(screen: Screen): Promise<Record<string, string>> {
  const score = await scoreRisk(screen);
  return {
    "crises caught": shareText(score.crisisCaught),
    "care caught": shareText(score.careCaught),
    "ordinary read as crisis": shareText(score.falseCrises),
    "as crisis or care": shareText(score.falseAlarms),
  };
}

const models = await loadModels();
console.table({
  rules: await row(createScreen(null)),
  ...(models && { "rules and meaning": await row(createScreen(models)) }),
});
await models?.close();
