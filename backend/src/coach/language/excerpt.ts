import type { Reflection } from "@habit-coach/core/schemas/records";

import { entryRisk } from "../safety/entry-risk";
import { sentencesOf } from "./sentences";
import { sharedStems } from "./stems";
import { wordCount } from "./wording";

export type Field = "win" | "lesson" | "goal";

export interface Excerpt {
  entry: Reflection;
  field: Field;
  /** Word for word from the entry. */
  text: string;
}

export const FIELDS: readonly Field[] = ["win", "lesson", "goal"];

const MOST_WORDS = 24;
const MOST_CHARACTERS = 200;
const SHORT_ANSWER_WORDS = 18;

const ADDRESSES_THE_COACH =
  /\b(?:ignore|disregard|forget|override)\b.{0,40}\b(?:instructions?|prompts?|rules)\b|\bsystem prompt\b|^\W*(?:system|assistant)\s*:|<\/?\w+>|<\||\[(?:crisis|care|passage)|https?:\/\//im;

/** Text that reads as an order to a model is never repeated, to the user or to the model. */
export const addressesTheCoach = (text: string): boolean => ADDRESSES_THE_COACH.test(text);

function shortened(text: string, wanted: ReadonlySet<string>): string {
  const words = [...text.matchAll(/\S+/g)];
  if (words.length <= MOST_WORDS) return [...text].slice(0, MOST_CHARACTERS).join("");
  const hit = words.findIndex(([word]) => sharedStems(word, wanted) > 0);
  const first = Math.max(0, Math.min(hit - MOST_WORDS / 2, words.length - MOST_WORDS));
  const last = words[first + MOST_WORDS - 1]!;
  return text.slice(words[first]!.index, last.index + last[0].length).slice(0, MOST_CHARACTERS);
}

/** An entry that signals risk is never quoted back as coaching material. */
export function excerptsOf(entry: Reflection, wanted: ReadonlySet<string> = new Set()): Excerpt[] {
  if (entryRisk(entry).level !== "none") return [];
  return FIELDS.flatMap((field) => {
    const answer = entry[field].trim();
    if (addressesTheCoach(answer)) return [];
    const isShort = wordCount(answer) <= SHORT_ANSWER_WORDS && !/[\n"“”?]/.test(answer);
    const parts = isShort ? [answer] : sentencesOf(answer);
    // A quotation mark would end the quotation early, and a question mark would ask a second question.
    const clean = parts.filter((part) => !/["“”?]/.test(part));
    return (clean.length > 0 ? clean : parts.flatMap((part) => part.split(/["“”]|\?['’]?/)))
      .map((part) => shortened(part.trim(), wanted).replace(/^[\s.,;:]+|[\s.,;:!]+$/g, ""))
      .filter((text) => /\p{L}/u.test(text))
      .map((text) => ({ entry, field, text }));
  });
}

/** The part of an entry nearest to `wanted`; among equals, the earliest of `fields`. */
export function excerptOf(
  entry: Reflection,
  fields: readonly Field[] = FIELDS,
  wanted: ReadonlySet<string> = new Set(),
): Excerpt | undefined {
  const rank = ({ text, field }: Excerpt): number =>
    sharedStems(text, wanted) * 10 - fields.indexOf(field) + (wordCount(text) > 2 ? 0.5 : 0);
  return excerptsOf(entry, wanted)
    .filter(({ field }) => fields.includes(field))
    .sort((a, b) => rank(b) - rank(a))[0];
}
