import * as scores from "../gather/score-facts";
import { weekdaysIn } from "../language/wording";
import type { Period } from "../search/calendar";
import { periodsIn } from "../search/period";
import { clauseAt } from "./clauses";
import type { Evidence } from "./evidence";
import type { Figure } from "./figures";
import type { Reading } from "./reading";

/** What a sentence says that a figure covers. */
export interface Scope {
  periods: Period[];
  weekdays: number[];
  otherDays: boolean;
  aboutWeekdays: boolean;
  aboutComebacks: boolean;
  namesItsWindow: boolean;
  /** The 12 of "4 times in the last 12 scheduled days", or 0. */
  window: number;
  saysAll: boolean;
}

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
function periodsOf(reading: Reading, figure: Figure, today: string): Period[][] {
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

export function scopesOf(
  reading: Reading,
  figure: Figure,
  { history: { today }, said }: Evidence,
): Scope[] {
  const clause = clauseAt(reading.clauses, figure.start).text;
  const plural = /\b\w+days\b/gi;
  const scope = {
    window: reading.figures.find(({ kind }) => kind === "window")?.value ?? 0,
    saysAll: /\ball (?:of )?(?:your |the )?$/i.test(reading.bare.slice(0, figure.start)),
    weekdays: /\bweekends\b/i.test(clause)
      ? [6, 0]
      : weekdaysIn(
          ((figure.kind === "score" ? reading.bare : clause).match(plural) ?? []).join(" "),
        ),
    otherDays: /^\W*other\b/.test(reading.bare.slice(figure.end)),
    aboutWeekdays:
      weekdaysIn(reading.bare).length > 0 || /\b(?:other|those|them)\b/i.test(reading.bare),
    aboutComebacks: /\b(?:back|return|recover|restart|bounce)/i.test(reading.bare),
    namesItsWindow: /last|past/i.test(reading.bare.slice(figure.start, figure.end)),
  };
  const named = periodsOf(reading, figure, today);
  // A reply need not repeat the period that it was asked about.
  const asked =
    named.flat().length === 0
      ? stretchesIn((said[0] ?? "").replace(/\bmy week\b/i, "last week"), today)
      : [];
  return [...named, ...(asked.length > 0 ? [asked] : [])].map((periods) => ({ ...scope, periods }));
}
