import { type Day, daysBetween } from "@habit-coach/core/day";

import type { Excerpt, IndexedEntry } from "./journal-index";
import type { Period } from "./period";
import type { Question } from "./question";
import { judgeRelevance, type Verdict } from "./relevance";
import { cosine } from "./vectors";

export interface Hit extends Verdict {
  id: string;
  /** Orders the hits of one search, and means nothing across searches. */
  score: number;
}

interface Row {
  entry: IndexedEntry;
  excerpt: Excerpt;
  /** The first and last row of the same date. */
  day: { first: number; last: number };
}

// Log-odds, from a fit on two conversations: see docs/evaluation.md.
const WEIGHTS = {
  words: 0.7,
  meaning: 4,
  meaningBefore: 5,
  meaningOfDay: 7,
  period: 2.5,
  length: 1.5,
};
/** What a word counts for in the excerpts around its own, by their distance after it. */
const WORD_REACH = new Map([
  [0, 1],
  [1, 0.7],
  [2, 0.5],
  [-1, 0.5],
  [-2, 0.3],
]);
const WORD_REACH_IN_DAY = 0.2;
const FULL_LENGTH_TERMS = 40;
// People write about a thing for days afterwards, and seldom long before.
const FADE_DAYS = { after: 7, before: 2 };

function rowsOf(entries: readonly IndexedEntry[]): Row[] {
  const rows: Row[] = [];
  for (const entry of entries.toSorted((a, b) => (a.date < b.date ? -1 : +(a.date > b.date)))) {
    for (const excerpt of entry.excerpts) {
      const previous = rows.at(-1);
      const day =
        previous?.entry.date === entry.date ? previous.day : { first: rows.length, last: 0 };
      day.last = rows.length;
      rows.push({ entry, excerpt, day });
    }
  }
  return rows;
}

function wordScores(rows: readonly Row[], terms: Question["terms"]): Float64Array {
  const places = new Map(rows.map(({ excerpt }, at) => [excerpt.id, at]));
  const total = new Float64Array(rows.length);
  for (const { scores } of terms) {
    const best = new Float64Array(rows.length);
    for (const [id, score] of scores) {
      const place = places.get(id)!;
      const { first, last } = rows[place]!.day;
      for (let at = first; at <= last; at++) {
        best[at] = Math.max(best[at]!, score * (WORD_REACH.get(at - place) ?? WORD_REACH_IN_DAY));
      }
    }
    best.forEach((score, at) => (total[at]! += score));
  }
  return total;
}

/** Each cosine counts from the journal's mean, where an excerpt still without a vector sits. */
function meaningScores(rows: readonly Row[], asked: Float32Array): number[] {
  const cosines = rows.map(({ excerpt: { vector } }) => vector && cosine(asked, vector));
  const known = cosines.filter((value) => value !== undefined);
  const mean = known.reduce((sum, value) => sum + value, 0) / known.length;
  const lifts = cosines.map((value) => (value === undefined ? 0 : value - mean));
  let ofDay = 0;
  return rows.map(({ day }, at) => {
    if (at === day.first) ofDay = lifts.slice(at, day.last + 1).reduce((a, b) => Math.max(a, b));
    const before = (steps: number): number => (at - steps < day.first ? 0 : lifts[at - steps]!);
    return (
      WEIGHTS.meaning * lifts[at]! +
      (WEIGHTS.meaningBefore * (before(1) + before(2))) / 2 +
      WEIGHTS.meaningOfDay * ofDay
    );
  });
}

/** 1 inside a period, fading outside it. */
function nearness(date: Day, periods: readonly Period[]): number {
  const each = periods.map(({ first, last }) => {
    if (date > last) return Math.exp(-daysBetween(last, date) / FADE_DAYS.after);
    return date < first ? Math.exp(-daysBetween(date, first) / FADE_DAYS.before) / 2 : 1;
  });
  return Math.max(0, ...each);
}

/** The best `limit` entries, each scored by its best excerpt. Of two that tie, the later leads. */
export function rank(entries: readonly IndexedEntry[], question: Question, limit: number): Hit[] {
  const rows = rowsOf(entries);
  const byWords = wordScores(rows, question.terms);
  const byMeaning = question.vector && meaningScores(rows, question.vector);
  const best = new Map<IndexedEntry, number>();
  rows.forEach(({ entry, excerpt }, at) => {
    const score =
      WEIGHTS.words * byWords[at]! +
      (byMeaning?.[at] ?? 0) +
      WEIGHTS.period * nearness(entry.date, question.periods) +
      WEIGHTS.length * Math.log1p(Math.min(excerpt.termCount, FULL_LENGTH_TERMS));
    best.set(entry, Math.max(score, best.get(entry) ?? -Infinity));
  });
  const judge = judgeRelevance(question, rows.length);
  return [...best]
    .reverse()
    .sort(([, a], [, b]) => b - a)
    .slice(0, limit)
    .map(([entry, score]) => ({ id: entry.id, score, ...judge(entry) }));
}
