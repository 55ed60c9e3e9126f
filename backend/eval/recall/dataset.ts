import { readFileSync } from "node:fs";
import { join } from "node:path";

import { type Day, localTimeOf } from "@habit-coach/core/day";
import { en } from "chrono-node";
import * as z from "zod";

import type { Searchable } from "../../src/coach/search/search";
import { UsageError } from "../../src/errors";

const name = z.union([z.string(), z.number()]).transform(String);

function dayIn(text: string): Day | undefined {
  if (/^\d{4}-\d\d-\d\d/.test(text)) return text.slice(0, 10);
  const dates = en.GB.parse(text).map(({ start }) => start);
  const date = dates.find((parts) => parts.isCertain("year"))?.date();
  return date && localTimeOf(date).slice(0, 10);
}

const turnSchema = z.object({
  conv: name,
  id: name,
  date: z.string().transform(dayIn).pipe(z.iso.date("not a date with its year")),
  speaker: z.string().nullish(),
  text: z.string(),
  caption: z.string().nullish(),
});

const questionSchema = z.object({
  conv: name,
  question: z.string(),
  evidence: z.array(name).optional(),
  type: z.string().optional(),
});

export type RecallQuestion = z.infer<typeof questionSchema>;

export interface Dataset {
  journals: Map<string, Searchable[]>;
  questions: RecallQuestion[];
}

function readLines<T>(file: string, schema: z.ZodType<T>): T[] {
  let place = file;
  try {
    const lines = readFileSync(file, "utf8").split("\n");
    return lines.flatMap((line, at) => {
      place = `${file}, line ${at + 1}`;
      return line.trim() ? [schema.parse(JSON.parse(line.trim()))] : [];
    });
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new UsageError(`${place}: ${reason}`);
  }
}

/** Each turn becomes one dated entry, in the journal of its conversation. */
export function readDataset(folder: string): Dataset {
  const journals = new Map<string, Searchable[]>();
  for (const turn of readLines(join(folder, "turns.jsonl"), turnSchema)) {
    const { conv, id, date, speaker, text, caption } = turn;
    const line = [speaker && `${speaker}:`, text, caption && `(${caption})`].filter(Boolean);
    if (!journals.has(conv)) journals.set(conv, []);
    journals.get(conv)!.push({ id, date, text: line.join(" ").replace(/\s+/g, " ") });
  }
  const questions = readLines(join(folder, "questions.jsonl"), questionSchema);
  const stray = questions.find(({ conv }) => !journals.has(conv));
  if (stray) throw new UsageError(`turns.jsonl has no conversation "${stray.conv}".`);
  return { journals, questions };
}
