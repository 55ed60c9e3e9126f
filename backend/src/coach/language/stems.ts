import { answersText } from "@habit-coach/core/safety/recent";
import type { Reflection } from "@habit-coach/core/schemas/records";
import { contentWords } from "@habit-coach/core/words";
import { stemmer } from "stemmer";

import { IRREGULAR_PAST } from "./verbs";

/** Letters that have no accent to strip, as an English keyboard types them. */
const TYPED_AS: Record<string, string> = { ø: "o", æ: "ae", ß: "ss", ł: "l", đ: "d" };
const MOST_REMEMBERED = 50_000;
const stems = new Map<string, string>();
const stemsByEntry = new WeakMap<Reflection, ReadonlySet<string>>();

/** "Ran", "runs" and "running" share a stem. */
export function stemOf(word: string): string {
  let stem = stems.get(word);
  if (stem === undefined) {
    if (stems.size >= MOST_REMEMBERED) stems.clear();
    stem = stemmer(IRREGULAR_PAST.get(word) ?? word.replace(/[øæßłđ]/g, (one) => TYPED_AS[one]!));
    stems.set(word, stem);
  }
  return stem;
}

export const stemsOf = (text: string): string[] => contentWords(text).map(stemOf);

export const stemSet = (text: string): ReadonlySet<string> => new Set(stemsOf(text));

export function entryStems(entry: Reflection): ReadonlySet<string> {
  let found = stemsByEntry.get(entry);
  if (!found) stemsByEntry.set(entry, (found = stemSet(answersText(entry))));
  return found;
}

export function sharedStems(text: string, wanted: ReadonlySet<string>): number {
  return [...stemSet(text)].filter((stem) => wanted.has(stem)).length;
}
