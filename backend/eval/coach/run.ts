import { appendFileSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { createScreen } from "../../src/coach/safety/screen";
import { loadModels } from "../../src/coach/search/models";
import { createSearch } from "../../src/coach/search/search";
import { connectModel } from "../../src/coach/write/model";
import { readSettings } from "../../src/settings";
import { runCommand } from "../command";
import { searchMeasures } from "./diary-search";
import { type Options, readOptions } from "./options";
import type { Part } from "./part";
import { type Parts, play } from "./play";
import { recordingWriter } from "./recording";
import {
  columnsFor,
  conversationMeasures,
  type MarkedPlay,
  type Measure,
  printTable,
  share,
} from "./report";
import { riskMeasures } from "./risk";
import {
  everyScenarioOf,
  pastScenariosOf,
  type Scenario,
  scenariosOf,
} from "./scenarios/scenarios";
import { marksOf } from "./score/marks";
import { transcriptOf } from "./transcript";
import { builtInWriter, lyingWriter, truthfulWriter, type Writer } from "./writers";

interface Run extends Options {
  coachParts: Parts;
}

const fileName = (name: string): string => name.replace(/[^\w.-]+/g, "_");

/** What the held-out part writes goes in a folder of its own, so that it is not read by accident. */
function outFile({ out }: Options, part: Part, name: string): string {
  const folder = part === "held-out" ? join(out, part) : out;
  mkdirSync(folder, { recursive: true });
  return join(folder, fileName(name));
}

async function playAndMark(
  run: Run,
  writer: Writer,
  scenarios: Scenario[],
  name = writer.name,
): Promise<MarkedPlay[]> {
  const transcript = (part: Part): string => outFile(run, part, `${name}.${part}.md`);
  for (const part of run.parts) writeFileSync(transcript(part), `# Written by: ${writer.name}\n\n`);
  const plays: MarkedPlay[] = [];
  for await (const played of play(scenarios, writer, run.coachParts, run.limit)) {
    const marked = {
      ...played,
      turns: played.turns.map((turn) => ({ ...turn, ...marksOf(turn) })),
    };
    const { id, part } = played.scenario;
    if (played.failure) console.error(`${part === "held-out" ? part : id}: ${played.failure}`);
    else if (played.turns.length === 0) continue;
    appendFileSync(transcript(part), transcriptOf(marked));
    plays.push(marked);
  }
  writer.close?.();
  return plays;
}

async function conversations(
  run: Run,
  writer: Writer,
  scenarios = scenariosOf(run.parts),
): Promise<void> {
  const plays = await playAndMark(run, writer, scenarios);
  printTable(`Conversations: ${writer.name}`, columnsFor(run.parts, plays, conversationMeasures));
}

async function pastQuestions(run: Run): Promise<void> {
  const scenarios = run.parts.flatMap(pastScenariosOf);
  const prompted = await playAndMark(run, await truthfulWriter(), scenarios, "past-truthful");
  const stated = await playAndMark(run, builtInWriter, scenarios, "past-built-in");
  const columns = columnsFor(run.parts, [...prompted, ...stated], (plays) => {
    const answers = (among: MarkedPlay[]): MarkedPlay["turns"] =>
      plays.filter((played) => among.includes(played)).flatMap(({ turns }) => turns);
    return [
      [
        "Answer among the facts of a 4k prompt",
        share(answers(prompted), ({ answer }) => answer?.gathered),
      ],
      [
        "Answer stated by the built-in writer",
        share(answers(stated), ({ answer }) => answer?.stated),
      ],
    ];
  });
  printTable("Questions about three years", columns);
}

async function eachPart(
  run: Run,
  title: string,
  measure: (part: Part, parts: Parts) => Promise<Measure[]>,
): Promise<void> {
  const columns = [];
  for (const part of run.parts) columns.push([part, await measure(part, run.coachParts)]);
  printTable(title, Object.fromEntries(columns));
}

runCommand(async () => {
  const { coachModel, models: modelOptions } = readSettings(process.env, { localMode: true });
  const options = readOptions(coachModel !== null);
  const models = await loadModels(modelOptions);
  const coachParts = { models, search: createSearch(models), screen: createScreen(models) };
  const run = { ...options, coachParts };

  function configuredWriter(): Writer {
    const name = coachModel!.model;
    const model = connectModel({ ...coachModel!, name });
    const fileOf = (part: Part): string => outFile(run, part, `${name}.replies.jsonl`);
    return recordingWriter(name, fileOf, run.rescore ? null : model, model.contextTokens);
  }
  const suites = {
    search: () => eachPart(run, "Search on the sample journal", searchMeasures),
    "built-in": () => conversations(run, builtInWriter),
    past: () => pastQuestions(run),
    truthful: async () => conversations(run, await truthfulWriter()),
    lying: async () => conversations(run, await lyingWriter()),
    risk: () => eachPart(run, "Risk, with no chat model", riskMeasures),
    model: () => conversations(run, configuredWriter(), everyScenarioOf(run.parts)),
  };

  console.log(
    `Embeddings: ${models?.name ?? "none"}. Scenarios are model-written and model-labelled.`,
  );
  for (const suite of run.suites) await suites[suite]();
  console.log(`\nTranscripts, with each fault marked: ${run.out}`);
  await models?.close();
});
