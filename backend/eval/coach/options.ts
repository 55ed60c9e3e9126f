import { parseArgs } from "node:util";

import * as z from "zod";

import { UsageError } from "../../src/errors";
import { givenPath } from "../command";
import { type Part, PARTS } from "./part";

export const SUITES = ["search", "built-in", "past", "truthful", "lying", "risk", "model"] as const;

export interface Options {
  suites: (typeof SUITES)[number][];
  parts: readonly Part[];
  /** Replies for each writer. */
  limit: number;
  /** Scores the saved replies, and calls no model. */
  rescore: boolean;
  out: string;
}

const USAGE = `Usage: npm run eval:coach -- [--only ${SUITES.join(",")}] [--part ${PARTS.join("|")}] [--limit N] [--rescore] [--out DIR]`;

const schema = z.object({
  only: z
    .string()
    .transform((names) => names.split(","))
    .pipe(z.array(z.enum(SUITES)))
    .optional(),
  part: z.enum(PARTS).optional(),
  limit: z.coerce.number().int().min(1).optional(),
  rescore: z.boolean().default(false),
  out: z.string().default(".cache/eval-coach"),
});

export function readOptions(hasModel: boolean): Options {
  const text = { type: "string" } as const;
  const { values } = parseArgs({
    options: { only: text, part: text, limit: text, out: text, rescore: { type: "boolean" } },
  });
  const parsed = schema.safeParse(values);
  if (!parsed.success) throw new UsageError(`${z.prettifyError(parsed.error)}\n${USAGE}`);
  const { only, part, limit = Infinity, rescore, out } = parsed.data;
  const suites = only ?? SUITES.filter((suite) => hasModel || suite !== "model");
  if ((rescore || suites.includes("model")) && !hasModel) {
    throw new UsageError("Set COACH_MODEL_URL and COACH_MODEL to say which model is meant.");
  }
  return { suites, parts: part ? [part] : PARTS, limit, rescore, out: givenPath(out) };
}
