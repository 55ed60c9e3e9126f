import type { Reflection } from "@habit-coach/core/schemas/records";
import { wordsOf } from "@habit-coach/core/words";

import type { History } from "../history";
import { habitKeywords } from "../language/habit-names";
import { withNames } from "../language/names";
import { entryStems, sharedStems, stemOf, stemSet } from "../language/stems";
import { isPastForm, isVerb } from "../language/verbs";
import type { Question } from "./question";

/** A question says "visit Lisbon" where the entry says "flew to Lisbon". */
const LIGHT_WORDS = stemSet(`visit see meet take make try use play eat buy start begin feel trip
  spend watch finish attend bring went place person people experience problem issue trouble subject
  topic word finally stuff`);

export interface Topic {
  name: string;
  stems: ReadonlySet<string>;
  matches: Reflection[];
}

export const holding = (entries: readonly Reflection[], stems: readonly string[]): Reflection[] =>
  entries.filter((entry) => stems.every((stem) => entryStems(entry).has(stem)));

/** The stretch of the question that holds `words`, as it was typed. */
function nameFor(words: readonly string[], { text }: Question): string {
  const typed = [...text.matchAll(/[\p{L}\p{N}'’-]+/gu)].filter(([word]) =>
    wordsOf(word).some((part) => words.includes(part)),
  );
  const [first, last] = [typed[0], typed.at(-1)];
  if (!first || !last) return words.length === 1 ? words[0]! : "that";
  const before = text.slice(0, first.index);
  const lead = /\b(?:my|the|an?) $/i.exec(before)?.[0] ?? "";
  const name = lead + text.slice(first.index, last.index + last[0].length);
  const isAClause =
    /\b(?:I|we)(?: (?:last|first|ever))? $/i.test(before) ||
    (!lead && (isPastForm(first[0]) || (isVerb(first[0]) && first !== last)));
  return isAClause || /[?"“”]|\bI\b/.test(name) || name.length > 60
    ? "that"
    : name.replace(/\bmy\b/gi, "your").replace(/\b(?:I|me)\b/g, "you");
}

/** The terms that stand where a noun does: "a marathon", "with Penelope". */
export function thingsIn({ text, terms }: Question): string[] {
  const places = text.matchAll(
    /(?<=\b(?:an?|the|my|our|that|with|to|in|at|about|of) (?:\w+ )?)[\p{L}\d]+|(?<=\w )\p{Lu}\p{Ll}+/gu,
  );
  return [...places]
    .map(([word]) => wordsOf(word)[0]!)
    .filter((word) => terms.includes(word) && !LIGHT_WORDS.has(stemOf(word)));
}

export const namesAThing = (question: Question): boolean => thingsIn(question).length > 0;

export function topicOf(question: Question, entries: readonly Reflection[]): Topic {
  const { terms, track, text } = question;
  const keywords = track ? habitKeywords(track.habit) : new Set<string>();
  const named = wordsOf(text).filter((word) => keywords.has(stemOf(word)));
  const all = [...terms, ...(track && named.length + terms.length === 0 ? keywords : named)];
  const weighty = all.filter((word) => !LIGHT_WORDS.has(stemOf(word)));
  const topicFor = (words: string[]): Topic => {
    const stems = words.map(stemOf);
    const matches = holding(entries, stems);
    return { name: withNames(nameFor(words, question), matches), stems: new Set(stems), matches };
  };
  const [strict, loose] = [topicFor(all), topicFor(weighty.length > 0 ? weighty : all)];
  const isOnlyAGoal = strict.matches.every(
    ({ goal }) => sharedStems(goal, strict.stems) === strict.stems.size,
  );
  const wantsThemAll = ["count", "first", "last"].includes(question.form!);
  return isOnlyAGoal || wantsThemAll ? loose : strict;
}

export const isWrittenOf = ({ entries }: History, question: Question): boolean =>
  topicOf(question, entries).matches.length > 0;
