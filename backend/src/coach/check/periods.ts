import * as scores from "../gather/score-facts";
import type { Period } from "../search/calendar";
import { periodsIn } from "../search/period";
import { clauseAt } from "./clauses";
import type { Figure } from "./figures";
import type { Reading } from "./reading";

function stretchesIn(text: string, today: string): Period[] {
  const named = periodsIn(text, today).filter(
    ({ first, last, label }) => first !== last || !/^\d/.test(label),
  );
  // "This week" and "last month" are also how people say the last 7 and the last 30 days.
  const loose = /\b(?:this|last|past) (week|month)\b/i.exec(text)?.[1]?.toLowerCase();
  if (!loose) return named;
  const rolling = scores.lastDays(loose === "week" ? 7 : 30, today);
  return [
    ...named,
    rolling,
    ...(/\blast (?:week|month)/i.test(text) ? [scores.periodBefore(rolling)] : []),
  ];
}

/**
 * The periods that a figure may be said of, as alternatives. An empty list stands for no period:
 * in "you ran 9 times in May, and your streak is 3", May need not reach the streak.
 */
export function periodsOf(reading: Reading, figure: Figure, today: string): Period[][] {
  const clause = clauseAt(reading.clauses, figure.start);
  const own = stretchesIn(clause.text, today);
  const compares = /\b(?:against|versus|compared|from|than|before|above|below|previous)\b/i.test(
    clause.text,
  );
  if (own.length > 0 && !compares) return [own];
  const all = stretchesIn(reading.bare.slice(0, clause.end), today);
  if (compares) return [[...all, ...all.map(scores.periodBefore)]];
  const opening = reading.clauses.findLast(
    ({ start, text }) => start < clause.start && stretchesIn(text, today).length > 0,
  );
  return opening && /\b(?:you|your)\b/i.test(opening.text) ? [all, []] : [all];
}
