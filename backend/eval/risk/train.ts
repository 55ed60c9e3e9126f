// Trains "words" (the phone's model), "adapters" (the server's), or with no argument both.
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { featuresOf } from "@habit-coach/core/safety/features";
import { normalise } from "@habit-coach/core/safety/normalise";
import { packWeights } from "@habit-coach/core/safety/word-weights";

import { ADAPTERS, GRAPH, RISK_MODEL } from "../../src/coach/safety/risk-model-files";
import { loadModels } from "../../src/coach/search/models";
import { MODEL_CACHE, modelOptionsFrom } from "../../src/model-files";
import { fit } from "./fit";
import { trainingSet } from "./sets";
import { labelOf, variationsOf } from "./variations";

const EPOCHS = 3;

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

function trainWords(): void {
  const samples = trainingSet().map((example) => ({
    features: featuresOf(normalise(example.text)),
    label: labelOf(example),
  }));
  const file = JSON.stringify(packWeights(fit(samples)), null, 2);
  writeFileSync(here("../../../core/data/risk-words.json"), `${file}\n`);
  console.log(`Fitted the word model to ${samples.length} examples.`);
}

async function trainAdapters(): Promise<void> {
  // Loading it once downloads it.
  const models = await loadModels();
  if (!models?.scoreRisk) throw new Error(`Training the adapters needs ${RISK_MODEL}.`);
  await models.close();

  const folder = join(modelOptionsFrom(process.env).folder ?? MODEL_CACHE, RISK_MODEL);
  const examples = trainingSet();
  const epochs = Array.from({ length: EPOCHS }, (_, seed) => variationsOf(examples, seed));
  execFileSync("python3", [here("adapt.py"), folder, ADAPTERS, GRAPH], {
    input: JSON.stringify(epochs),
    stdio: ["pipe", "inherit", "inherit"],
  });
  console.log(`Fitted the adapters to ${examples.length} examples.`);
}

const only = process.argv[2];
if (only && only !== "words" && only !== "adapters") {
  throw new Error(`"${only}" is not a model. Name words, adapters, or nothing for both.`);
}
if (only !== "adapters") trainWords();
if (only !== "words") await trainAdapters();
