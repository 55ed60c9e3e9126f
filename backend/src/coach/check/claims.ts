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
  const isDefinite =
    /\b(?:your|the|that|those|this|all) (?:\w+ )?$|\b(?:streak|average|rate|score|record) (?:of|is|at|stands at|sits at) (?:\w+ )?$/i.test(
      before,
    );
  const measuresRecord = kind !== "amount" && (kind !== "count" || RECORD_UNITS.test(unit));
  if (
    isDefinite &&
    measuresRecord &&
    !/\b(?:next|first) $/i.test(before) &&
    (kind !== "count" || value > 2)
  )
    return true;

  const mood = moodAt(reading.clauses, start);
  const isAboutThem = /\byou/i.test(reading.bare) || reading.dates.length > 0;
  if (kind === "amount" && !isAboutThem) return false;
  if (mood !== "general") return mood === "claim";
  if (kind === "amount")
    return /\byour\b.*\b(?:average|total|longest|fastest|record)\b/i.test(clause);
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
