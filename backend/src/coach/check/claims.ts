import { clauseAt, moodAt } from "./clauses";
import type { Figure } from "./figures";
import type { Reading } from "./reading";

export const RECORD_UNITS =
  /^(?:day|night|week|month|year|time|entry|miss|slip|reflection|session|goal|habit)$/;
const RHETORICAL =
  /^(?:thing|option|idea|way|part|question|step|reason|choice|side|pattern|observation|kind|halve|suggestion|tip)$/;

/** Whether a number says something about the user's record, as a proposed time or amount does not. */
export function isClaim(reading: Reading, figure: Figure): boolean {
  const { kind, value, unit, start } = figure;
  const before = reading.bare.slice(0, start);
  const clause = clauseAt(reading.clauses, start).text;
  if (kind === "window" || (RHETORICAL.test(unit) && value <= 4)) return false;
  if (kind === "ago") return true;
  const after = reading.bare.slice(figure.end);
  const isSupposed = /\b(?:if|unless|suppose|say)\b/i.test(clause);
  const isDefinite =
    /\b(?:your|the|that|those|these|this|all) (?:\w+ )?$|\b(?:streak|average|rate|score|record) (?:of|is|at|stands at|sits at) (?:\w+ )?$/i.test(
      before,
    ) && !/\b(?:next|first) $|\ban? \w+ of $/i.test(before);
  if (isDefinite && kind !== "amount" && (kind !== "count" || value > 2)) return true;
  // A sentence may look ahead and still assert a figure on the way: "could your 9 misses be…".
  const countsThePast =
    /^ (?:misses|slips|lapses|entries|reflections|missed|skipped|completed|logged)\b/i.test(after);
  const isInAPastClause =
    kind !== "amount" &&
    /\b(?:you(?:['’]ve| have)? \w+ed|you (?:did|ran|had|kept|wrote)|averaged|scored|was|were|has)\b/i.test(
      clause,
    );
  if (
    !isSupposed &&
    (countsThePast || (isInAPastClause && !/\b(?:try|aim|how about|what about)\b/i.test(clause)))
  )
    return true;
  if (
    kind.endsWith("streak") &&
    /\byour\b.*\bstreak\b/i.test(clause) &&
    !/\b(?:to|for|a|by) $/i.test(before)
  )
    return true;

  const mood = moodAt(reading.clauses, start);
  const isAboutThem = /\byou/i.test(reading.bare) || reading.dates.length > 0;
  if (kind === "amount" && !isAboutThem) return false;
  if (mood !== "general") return mood === "claim";
  if (reading.dates.length > 0) return true;
  if (kind === "amount")
    return /\byour\b.*\b(?:average|total|longest|fastest|record)\b/i.test(clause);
  if (
    /\b(?:only|just) $/i.test(before) &&
    reading.habits.length > 0 &&
    /\b(?:last|past|this) (?:week|month)/i.test(clause)
  )
    return true;
  const isARange =
    /\d (?:to|or) $/.test(before) || /^ (?:to|or) \d/.test(reading.bare.slice(figure.end));
  if (kind === "count" && isARange && !isAboutThem) return false;
  if (kind === "score") return !Number.isInteger(value) || /\b(?:average|scor)/i.test(clause);
  return (
    kind === "percent" ||
    kind === "ratio" ||
    value > (RECORD_UNITS.test(unit) ? 3 : 10) ||
    /\b(?:your|that['’]s|that is)\b/i.test(clause)
  );
}
