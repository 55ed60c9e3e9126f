import type { Track } from "@habit-coach/core/habits/track";

import type { Span } from "../gather/fact";
import { weekdaysIn } from "../language/wording";
import { type Clause, clauseAt, isFragment, neighbours, type Side, sideAt } from "./read/clauses";
import { type Evidence, spansOf } from "./evidence";
import { nearest, type Place, within, wordIn } from "./read/places";
import { type Reading, toldIn } from "./read/reading";
import { allTime } from "./read/spans";
import type { Time } from "./read/times";

/** What a sentence says that one of its numbers is about. Each cue narrows what may ground it. */
export interface Frame {
  /** Its clause, as written. */
  words: string;
  /** Those words and the clauses that they lean on, nearest first. */
  context: string[];
  tracks: Track[];
  /** Whether the habit is named in the clause itself, or in an opening that governs it. */
  isHabitBound: boolean;
  time: Time | undefined;
  /** Null when no time binds it. */
  spans: Span[] | null;
  weekdays: number[];
  side: Side;
  /** It stands against another number: "up from 7.1". */
  compares: boolean;
  /** What its clause speaks of that is neither a habit nor the record. */
  told: string[];
}

const COMPARES =
  /^\W*(?:up|down|from(?! ¤+\W*$)|whereas|while)\b|^\D*\b(?:against|versus|vs|compared|(?<!more |less |fewer )than|above|below|beats?)\b/i;
const ALL_TIME =
  wordIn(`overall all-time all_time lifetime usual baseline long-run long-term in_all in_total altogether
  whole_(?:journal|record|history) entire since_you_(?:started|began) ever`);
const INDULGED = wordIn(
  "ordered used drank drunk had ate smoked vaped scrolled checked (?:were|been)_on gave_in",
);
const WEEKDAYS = /\b(?:\w+days|weekends|weekdays)\b|(?<!\b(?:next|any|the|per) )\b\w+day\b/gi;

/** The clauses whose cues hold for this one: itself, openings with no number, and a subject that it shares. */
function governing(reading: Reading, clause: Clause): Clause[] {
  const { clauses, figures, quotations } = reading;
  const at = clauses.indexOf(clause);
  const isEmpty = (one: Clause): boolean => within(one, [...figures, ...quotations]).length === 0;
  const isOpening = (one: Clause): boolean =>
    isEmpty(one) &&
    (isFragment(one) ||
      /^\W*(?:\w+ )?(?:when|on|in|over|during|since|for|with|looking)\b|:\W*$/i.test(one.text));
  const previous = clauses[at - 1];
  const leans = isFragment(clause) || /^\W*(?:and|or|which|where|when) (?!you)/i.test(clause.text);
  const earlier =
    previous && !COMPARES.test(clause.text) && (isOpening(previous) || leans)
      ? governing(reading, previous)
      : [];
  return [clause, ...earlier];
}

/** The time that a place is said of. */
export function timeAt(reading: Reading, place: Place): Time | undefined {
  const { clauses, times, figures, quotations } = reading;
  const clause = clauseAt(clauses, place);
  const next = clauses[clauses.indexOf(clause) + 1];
  const trailing =
    next &&
    isFragment(next) &&
    !COMPARES.test(next.text) &&
    within(next, [...figures, ...quotations]).length === 0 &&
    !/^\W*(?:and|but|most recently|including|the (?:last|latest))\b/i.test(next.text)
      ? [next]
      : [];
  const [own, ...opening] = governing(reading, clause);
  const found =
    [
      own!,
      ...trailing.filter(({ end }) => end >= reading.bare.length - 1 || /\(\W*$/.test(clause.text)),
      ...opening,
    ]
      .map((one) => within(one, times))
      .find(({ length }) => length > 0) ?? [];
  const dates = found.filter(({ kind }) => kind === "date");
  return nearest(place, dates.length > 0 ? dates : found);
}

function weekdaysNamed(written: string, bare: string): number[] {
  const words =
    (
      bare.match(WEEKDAYS) ??
      written.match(/\b\w+day(?= (?:is|has|averages|remains|runs|misses)\b|:)/g)
    )?.join(" ") ?? "";
  if (/weekends/i.test(words)) return [6, 0];
  return /weekdays/i.test(words) ? [1, 2, 3, 4, 5] : weekdaysIn(words);
}

/** With no word for keeping or missing: a do-habit that is named was done, and a vice that is used was a slip. */
export function impliedSide({ habit }: Track, words: string, told: string[]): Side {
  if (habit.kind === "do") return told.length === 0 ? "kept" : null;
  return INDULGED.test(words) && !/free|\b(?:no|off|streak)\b/i.test(words) ? "missed" : null;
}

export function frameOf(place: Place, reading: Reading, evidence: Evidence): Frame {
  const { clauses, habits, sentence, bare } = reading;
  const clause = clauseAt(clauses, place);
  const binding = governing(reading, clause);
  const named = [...binding, ...neighbours(clauses, clause)].find(
    (one) => within(one, habits).length > 0,
  );
  const time = timeAt(reading, place);
  // "2026 against 2025 (5.5 and 5.6)" does not say which number is whose.
  const rivals = reading.times.filter(
    (one) =>
      one === time ||
      (time?.kind === one.kind &&
        clauseAt(clauses, time) !== clause &&
        clauseAt(clauses, one) === clauseAt(clauses, time)),
  );
  const isAllTime = ALL_TIME.test(clause.text) && !time;
  return {
    words: sentence.slice(clause.start, clause.end),
    context: [clause, ...neighbours(clauses, clause)].map(({ text }) => text),
    tracks: named ? [...new Set(within(named, habits).map(({ track }) => track))] : [],
    isHabitBound: binding.some((one) => one === named),
    time,
    spans: time
      ? rivals.flatMap((one) => spansOf(one, evidence))
      : isAllTime
        ? [allTime(evidence.history.today)]
        : null,
    weekdays:
      binding
        .map(({ start, end }) => weekdaysNamed(sentence.slice(start, end), bare.slice(start, end)))
        .find(({ length }) => length > 0) ?? [],
    side: sideAt(clauses, place),
    compares: COMPARES.test(clause.text),
    told: toldIn(reading, clause),
  };
}
