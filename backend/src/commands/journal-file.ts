import { readFileSync } from "node:fs";

import { type Journal, journalSchema } from "@habit-coach/core/schemas/journal";
import { wordsOf } from "@habit-coach/core/words";
import { unzipSync } from "fflate";

import { UsageError } from "../errors";

const MOST_BYTES = 200_000_000;
const MOST_PROBLEMS_NAMED = 5;
// macOS adds these when it zips a folder.
const IS_JOURNAL = /^(?!__MACOSX\/).*\.json$/i;

function unzipped(bytes: Buffer): Uint8Array {
  const files = Object.values(
    unzipSync(bytes, {
      filter: ({ name, originalSize }) => IS_JOURNAL.test(name) && originalSize <= MOST_BYTES,
    }),
  );
  if (files.length === 1) return files[0]!;
  throw new Error(
    `the zip holds ${files.length} JSON files of up to 200 MB, where an export holds one`,
  );
}

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Error("it is not UTF-8 text. Save it as UTF-8, or export it again");
  }
}

/** A log of no habit counts for nothing, which must not pass unsaid. */
function checkHabitIds({ habits, habitLogs }: Journal): void {
  const ids = new Set(habits.map(({ id }) => id));
  const byWords = new Map([...ids].map((id) => [wordsOf(id).join(), JSON.stringify(id)]));
  const strays = habitLogs.filter(({ habitId }) => !ids.has(habitId));
  for (const log of strays) {
    const meant = byWords.get(wordsOf(log.habitId).join());
    if (!meant) continue;
    const place = `habitLogs.${habitLogs.indexOf(log)}.habitId`;
    throw new Error(`${place} is ${JSON.stringify(log.habitId)}, but the habit's id is ${meant}`);
  }
  if (!strays[0]) return;
  const example = JSON.stringify(strays[0].habitId);
  console.error(
    `Logs left out, as no habit has their habitId: ${strays.length}, such as ${example}.`,
  );
}

function parsed(text: string): Journal {
  if (text.trim() === "") throw new Error("it is empty");
  const result = journalSchema.safeParse(JSON.parse(text));
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, MOST_PROBLEMS_NAMED)
    .map(({ path, message }) => `\n  ${path.join(".") || "the top level"}: ${message}`);
  throw new Error(`it is not an exported journal.${problems.join("")}`);
}

/** Reads an export: the JSON file, or the zip that also holds the photos. */
export function readJournalFile(path: string): Journal {
  try {
    const bytes = readFileSync(path);
    const journal = parsed(
      textOf(bytes.toString("latin1", 0, 2) === "PK" ? unzipped(bytes) : bytes),
    );
    checkHabitIds(journal);
    return journal;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const cause =
      error instanceof SyntaxError
        ? `it is not valid JSON (${message})`
        : code === "ENOENT"
          ? "there is no such file"
          : message;
    throw new UsageError(`Cannot read ${path}: ${cause}`);
  }
}
