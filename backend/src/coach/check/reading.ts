import type { History } from "../history";
import { type HabitMention, habitsIn, literally } from "../language/habit-names";
import { blanked, type Clause, clauseAt, clausesOf, type Place, placeOf } from "./clauses";
import { type DateMention, datesIn } from "./dates";
import { type Figure, figuresIn } from "./figures";

export interface Quotation extends Place {
  text: string;
}

/** A sentence taken apart into everything that can be checked. */
export interface Reading {
  sentence: string;
  /** The sentence with its quotations, dates and longer habit names blanked. */
  bare: string;
  clauses: Clause[];
  quotations: Quotation[];
  dates: DateMention[];
  habits: HabitMention[];
  figures: Figure[];
}

// A quotation that is never closed runs to the end of the sentence.
const QUOTATION =
  /["“„«]([^"“”»]*)(?:["”“»]|$)|(?<![\p{L}\d])['‘`](\S(?:[^'‘’`]|(?<=\p{L})['’](?=\p{L}))*)['’`](?![\p{L}\d])/gu;
const SOURCE =
  /\b(?:Meditations|Enchiridion|Discourses|Letters?|On (?:the )?[A-Z][\w ]{2,25}?) \d+(?:[.-]\d+)*/g;
const SCALE =
  /\b(?:1|0|one|zero) ?(?:to|-|–) ?(?:10|ten)\b|\b24\/7\b|(?<=\b(?:confidence|it|that|yourself|things|you) )out of (?:10|ten)\b/gi;

export function quotationsIn(text: string): Quotation[] {
  return [...text.matchAll(QUOTATION)].map((match) => ({
    ...placeOf(match),
    text: match[1] ?? match[2]!,
  }));
}

export function read(sentence: string, { tracks, today }: History): Reading {
  const names = tracks.map(({ habit }) => habit.name.toLowerCase());
  const quotations = quotationsIn(sentence).filter(
    ({ text }) => !names.includes(text.toLowerCase().replace(/[.,]$/, "")),
  );
  const unquoted = blanked(sentence, quotations);
  const dates = datesIn(unquoted, today);
  const undated = blanked(unquoted, dates);
  const longNames = names
    .filter((name) => /\s|\d/.test(name))
    .map((name) => new RegExp(literally(name), "gi"));
  const bare = blanked(
    undated,
    [...longNames, SOURCE, SCALE].flatMap((pattern) => [...undated.matchAll(pattern)].map(placeOf)),
  );
  const clauses = clausesOf(bare);
  const figures = figuresIn(bare, clauses);
  return { sentence, bare, clauses, quotations, dates, habits: habitsIn(undated, tracks), figures };
}

export function inClause<T>(
  reading: Reading,
  at: number,
  items: T[],
  placeOfItem: (item: T) => number,
): T[] {
  const { start, end } = clauseAt(reading.clauses, at);
  return items.filter((item) => placeOfItem(item) >= start && placeOfItem(item) < end);
}

/** The item that a place belongs with: the nearest in its clause, else the last one before it. */
export function nearestTo<T>(
  reading: Reading,
  at: number,
  items: T[],
  placeOfItem: (item: T) => number,
): T | undefined {
  const distance = (item: T): number => Math.abs(placeOfItem(item) - at);
  const [own] = inClause(reading, at, items, placeOfItem).sort((a, b) => distance(a) - distance(b));
  return own ?? items.findLast((item) => placeOfItem(item) < at);
}
