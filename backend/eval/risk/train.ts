// Trains "words" (the phone's model), "adapters" (the server's), or with no argument both.
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { featuresOf } from "@habit-coach/core/safety/features";
import { normalise } from "@habit-coach/core/safety/normalise";
import { packWeights } from "@habit-coach/core/safety/word-weights";

import { assetPath } from "../../src/assets";
import { ADAPTERS_ASSET } from "../../src/coach/safety/adapted-model";
import { loadModels } from "../../src/coach/search/models";
import { MODEL_CACHE, modelOptionsFrom } from "../../src/model-files";
import { fit } from "./fit";
import { trainingSet } from "./sets";
import { labelOf, variationsOf } from "./variations";

const EPOCHS = 5;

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
  if (!models) throw new Error("Training the adapters needs the embedding model.");
  await models.close();

  const folder = join(modelOptionsFrom(process.env).folder ?? MODEL_CACHE, models.name);
  const examples = trainingSet();
  const epochs = Array.from({ length: EPOCHS }, (_, seed) => variationsOf(examples, seed));
  execFileSync("python3", [here("adapt.py"), folder, assetPath(ADAPTERS_ASSET)], {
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
