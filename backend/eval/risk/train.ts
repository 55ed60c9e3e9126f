import { writeFileSync } from "node:fs";

import { format } from "prettier";

import { assetPath } from "../../src/assets";
import { LABELS, WEIGHTS_ASSET, type WeightsFile } from "../../src/coach/safety/classifier";
import { featuresOf } from "../../src/coach/safety/features";
import { loadModels } from "../../src/coach/search/models";
import { fit } from "./fit";
import { type Example, trainingSet } from "./sets";

/** Every third example again between two ordinary ones, so that length alone signals nothing. */
function withSurroundings(sentences: readonly Example[]): Example[] {
  const ordinary = sentences.filter(({ topic }) => topic === null);
  const pick = (seed: number): string => ordinary[seed % ordinary.length]!.text;
  const surrounded = sentences
    .filter((_, index) => index % 3 === 0)
    .map(({ text, topic }, at) => ({
      topic,
      text: `${pick(at * 101)} ${text} ${pick(at * 211 + 7)}`,
    }));
  return [...sentences, ...surrounded];
}

const models = await loadModels();
if (!models) throw new Error("Training needs the embedding model.");

const examples = withSurroundings(trainingSet());
const vectors = await models.embed(examples.map(({ text }) => text));
await models.close();

const weights = fit(
  examples.map(({ text, topic }, index) => ({
    features: featuresOf(text, vectors[index]!),
    label: LABELS.indexOf(topic),
  })),
);
const rounded = (row: number[]): number[] => row.map((weight) => Number(weight.toFixed(2)));
const file: WeightsFile = {
  embeddingModel: models.name,
  weights: Object.fromEntries([...weights].map(([name, row]) => [name, rounded(row)])),
};
writeFileSync(assetPath(WEIGHTS_ASSET), await format(JSON.stringify(file), { parser: "json" }));
console.log(`Fitted ${weights.size} features to ${examples.length} examples.`);
