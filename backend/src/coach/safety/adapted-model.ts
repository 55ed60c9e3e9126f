import { readFile } from "node:fs/promises";

import { InferenceSession, Tensor } from "onnxruntime-node";
import protobuf from "protobufjs";

import { assetPath } from "../../assets";

export const ADAPTERS_ASSET = "safety/risk-adapters.onnx";

/** One score for each of `RISK_TOPICS`: the log of its odds against an ordinary text. */
export type ScoreRisk = (tokenIds: readonly number[]) => Promise<Float32Array>;

// Of an ONNX file, only the weights. Decoding drops every field that is not named here.
const WeightsOnly = protobuf
  .parse(
    `syntax = "proto3";
    message Model { Graph graph = 7; }
    message Graph { repeated bytes initializer = 5; }`,
  )
  .root.lookupType("Model");

/** The embedding model's weights under our graph and adapters. Joined protobuf messages merge. */
export async function loadAdaptedModel(embeddingModelFile: string): Promise<ScoreRisk> {
  const weights = WeightsOnly.encode(WeightsOnly.decode(await readFile(embeddingModelFile)));
  const model = Buffer.concat([await readFile(assetPath(ADAPTERS_ASSET)), weights.finish()]);
  const session = await InferenceSession.create(model, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    logSeverityLevel: 3,
  });
  return async (tokenIds) => {
    const { scores } = await session.run({
      ids: new Tensor("int64", tokenIds, [1, tokenIds.length]),
    });
    return scores!.data as Float32Array;
  };
}
