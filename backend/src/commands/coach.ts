import { resolve } from "node:path";
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";

import { planSentence } from "@habit-coach/core/commitments";
import type { LocalTime } from "@habit-coach/core/day";
import { bestStreak, currentStreak } from "@habit-coach/core/habits/stats";
import { findPatterns } from "@habit-coach/core/patterns/find";
import { reflectionStreak } from "@habit-coach/core/reflections/streak";
import { coachRequestSchema, type Reply } from "@habit-coach/core/schemas/ai";
import { localTime } from "@habit-coach/core/schemas/fields";
import type { Journal } from "@habit-coach/core/schemas/journal";

import { createCoach } from "../coach/coach";
import { converse, type Talk } from "../coach/conversation";
import { type History, historyOf, searchables } from "../coach/history";
import { createScreen } from "../coach/safety/screen";
import { loadModels } from "../coach/search/models";
import { createSearch } from "../coach/search/search";
import { localTimeIn } from "../coach/time-zone";
import { connectModel, ModelError } from "../coach/write/model";
import { UsageError } from "../errors";
import { readSettings } from "../settings";
import { readJournalFile } from "./journal-file";

const USAGE = `Usage: habit-coach coach --journal FILE [options]

Answers one message a line of standard input, from an exported journal.

  --journal FILE  The export: its JSON file, or the zip
  --now TIME      Local time, such as 2027-03-10T09:00 (default: now, in the journal's time zone)
  --region CODE   Country for help lines, such as GB
  --json          Print one JSON reply a line
  --fresh         Start a new conversation with each line
  --facts         Print the computed facts and exit`;

const OPTIONS = {
  journal: { type: "string" },
  now: { type: "string" },
  region: { type: "string" },
  json: { type: "boolean" },
  fresh: { type: "boolean" },
  facts: { type: "boolean" },
  help: { type: "boolean", short: "h" },
} as const;

function readNow(typed: string | undefined, { profile }: Journal): LocalTime {
  if (typed === undefined) return localTimeIn(profile.timezone, new Date());
  const now = typed.trim().replace(" ", "T");
  if (!now.endsWith("Z") && localTime.safeParse(now).success) return now.slice(0, 16);
  throw new UsageError(
    `--now is a local time with no zone, such as 2027-03-10T09:00, and "${typed}" is not.`,
  );
}

function factsOf({ today, tracks, entries, entryOn }: History): object {
  return {
    today,
    reflectionStreak: reflectionStreak(entryOn, today),
    habits: tracks.map((track) => ({
      id: track.habit.id,
      currentStreak: currentStreak(track, today),
      bestStreak: bestStreak(track, today),
    })),
    patterns: findPatterns(tracks, entries, today),
  };
}

function printed(
  { text, citations, passageId, safety, plan, writer }: Reply,
  asJson = false,
): string {
  if (asJson) return JSON.stringify({ text, citations, passageId, safety, plan, writer });
  // Entries are quoted, and a terminal would act on any control codes in them.
  return `${text}${plan ? `\nPlan: ${planSentence(plan)}` : ""}\n`.replace(/(?!\n)\p{Cc}/gu, " ");
}

async function answer(
  talk: Talk,
  line: string,
): Promise<Reply | { error: { code: string; message: string } }> {
  const problem = coachRequestSchema.shape.text.safeParse(line).error?.issues[0];
  if (problem) return { error: { code: "invalid_request", message: problem.message } };
  try {
    return await talk(line);
  } catch (error) {
    if (error instanceof ModelError) return { error: { code: error.code, message: error.message } };
    throw error;
  }
}

export async function run(args: string[]): Promise<void> {
  const { values } = parseArgs({ args, options: OPTIONS });
  if (values.help) return console.log(USAGE);
  if (!values.journal) throw new UsageError(`Name a journal with --journal.\n\n${USAGE}`);
  // npm runs a script from the project's root, wherever it was typed.
  const typedIn = process.env.npm_lifecycle_event === "coach" ? process.env.INIT_CWD : undefined;
  const journal = readJournalFile(resolve(typedIn ?? ".", values.journal));
  const now = readNow(values.now, journal);
  const history = historyOf(journal, now);
  if (values.facts) return console.log(JSON.stringify(factsOf(history)));

  const { coachModel, models: modelOptions } = readSettings(process.env, { localMode: true });
  const models = await loadModels(modelOptions);
  const search = createSearch(models);
  const model = coachModel && connectModel({ ...coachModel, name: coachModel.model });
  const coach = createCoach({ model, search, screen: createScreen(models), models });
  await Promise.all([coach.warm(), search.warm(journal.profile.id, searchables(history.entries))]);

  const start = (): Talk =>
    converse(coach, values.fresh ? { ...journal, coachMessages: [] } : journal, {
      now,
      region: values.region,
    });
  const ongoing = start();
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (line.trim() === "") continue;
    const reply = await answer(values.fresh ? start() : ongoing, line.trim());
    if ("error" in reply) {
      console.error(reply.error.message);
      process.exitCode = 1;
    } else {
      console.log(printed(reply, values.json));
    }
  }
  await models?.close();
}
