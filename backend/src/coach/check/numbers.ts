import { daysBetween } from "@habit-coach/core/day";
import type { Track } from "@habit-coach/core/habits/track";
import { answersText } from "@habit-coach/core/safety/recent";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { present } from "../gather/fact";
import { entriesIn } from "../gather/score-facts";
import { periodsIn } from "../search/period";
import { clauseAt, moodAt, type Polarity } from "./clauses";
import { datesIn, latestPast } from "./dates";
import { type Evidence, Unsupported } from "./evidence";
import { type Figure, figuresIn } from "./figures";
import { read, type Reading } from "./reading";
import { factsFor } from "./support";

const DAYS_IN: Record<string, number> = {
  dai: 1,
  day: 1,
  night: 1,
  week: 7,
  month: 30.4,
  year: 365,
};
const RECORD_UNITS =
  /^(?:da[iy]|night|week|month|year|time|entri|miss|slip|reflect|session|goal|habit)$/;
const RHETORICAL =
  /^(?:thing|option|idea|wai|way|part|question|step|reason|choic|side|pattern|observ|kind|half|halv)$/;

/** Whether a number says something about the user's record, as a proposed time or amount does not. */
function isClaim(reading: Reading, figure: Figure): boolean {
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
  if (mood !== "general") return mood === "claim";
  if (kind === "amount")
    return /\byour\b.*\b(?:average|total|longest|fastest|record)\b/i.test(clause);
  if (kind === "score") return !Number.isInteger(value) || /\b(?:average|scor)/i.test(clause);
  return (
    kind === "percent" ||
    kind === "ratio" ||
    value > 3 ||
    /\b(?:your|that['’]s|that is)\b/i.test(clause)
  );
}

/** A ratio also states each of its sides, its whole and its percentage. */
function implied(figure: Figure): Figure[] {
  const { kind, value, of = 0, polarity } = figure;
  if (kind !== "ratio" || of === 0) return [figure];
  const opposite: Polarity = polarity === "kept" ? "missed" : "kept";
  const sides = polarity
    ? [figure, { ...figure, value: of - value, polarity: opposite }]
    : [figure];
  return [
    ...sides.flatMap((side): Figure[] => [
      side,
      { ...side, kind: "count", of: undefined },
      { ...side, kind: "percent", value: (100 * side.value) / of, of: undefined },
    ]),
    { ...figure, kind: "window", value: of, of: undefined },
  ];
}

function agrees(claim: Figure, known: Figure, clause: string): boolean {
  const { kind, value, hedged } = claim;
  const gap = Math.abs(value - known.value);
  if (kind === "score" || kind === "gap") {
    return known.kind === kind && gap <= (hedged ? 0.5 : Number.isInteger(value) ? 0.25 : 0.051);
  }
  if (claim.polarity && known.polarity && claim.polarity !== known.polarity) return false;
  if (kind === "percent") return known.kind === kind && gap <= (hedged ? 5 : 1);
  if (kind === "ratio") {
    const nearly = hedged && Math.abs(value / claim.of! - known.value / known.of!) <= 0.06;
    return known.kind === kind && (nearly || (gap === 0 && known.of === claim.of));
  }
  const scale = kind.endsWith("streak") ? (DAYS_IN[claim.unit] ?? 1) : 1;
  const isNear =
    Math.abs(value * scale - known.value) <=
    Math.max(scale / 2 - 0.5, hedged ? known.value * 0.1 : 0);
  if (!isNear) return false;
  if (kind === "streak") {
    if (claim.polarity === "missed" && known.kind === "ago") return true;
    const isOver = /\b(?:had|once|reached|built|managed|before|earlier)\b/i.test(clause);
    return known.kind === kind || (isOver && known.kind === "best-streak");
  }
  if (kind !== "count") return known.kind === kind;
  if (known.kind === "window")
    return /\bscheduled\b|\bchances\b|\bof\b/i.test(clause) && !claim.polarity;
  if (known.kind === "streak" || known.kind === "ago") return DAYS_IN[claim.unit] === 1;
  return (
    (known.kind === "count" && (claim.unit === "entri") === (known.unit === "entri")) ||
    (known.unit === "entri" && !claim.polarity)
  );
}

/** The same number, of the same thing, in the user's own words. */
function isEchoed(claim: Figure, texts: readonly string[]): boolean {
  return texts
    .flatMap((text) => figuresIn(text))
    .some(({ value, of, unit, kind }) => {
      if (value !== claim.value || of !== claim.of) return false;
      if (claim.kind === "amount") return unit === claim.unit || unit === "" || claim.unit === "";
      return claim.kind === "count" ? unit === claim.unit : kind === claim.kind;
    });
}

function isRightlyAgo(
  { value, unit, hedged }: Figure,
  days: readonly string[],
  today: string,
): boolean {
  const length = DAYS_IN[unit] ?? 1;
  const slack = length === 1 ? Number(hedged) * 2 : length * 0.75;
  return days.some((day) => Math.abs(daysBetween(day, today) - value * length) <= slack);
}

/** `pointedTo` holds the entries that the sentence quotes or dates. */
export function checkNumbers(
  reading: Reading,
  evidence: Evidence,
  { pointedTo, carried }: { pointedTo: Reflection[]; carried: Track | undefined },
): void {
  const { history, said, given } = evidence;
  const { today } = history;

  function isSupported(figure: Figure): boolean {
    const clause = clauseAt(reading.clauses, figure.start).text;
    const periods = periodsIn(reading.bare, today);
    const isOneScore =
      figure.kind === "score" &&
      Number.isInteger(figure.value) &&
      !/averag|mean/i.test(reading.bare);
    if (isOneScore) {
      const rated =
        pointedTo.length > 0
          ? pointedTo
          : periods.length > 0
            ? periods.flatMap((period) => entriesIn(history, period))
            : evidence.entries;
      const isSuperlative =
        /\b(?:best|highest|worst|lowest)\b/i.test(clause) && pointedTo.length === 0;
      if (!isSuperlative && rated.some(({ score }) => score === figure.value)) return true;
      if (pointedTo.length > 0) return false;
      if (figuresIn(said.join("\n")).some(({ value }) => value === figure.value)) return true;
    }
    const facts = factsFor(reading, figure, evidence, carried);
    if (figure.kind === "ago") {
      const dated = facts.flatMap(({ text }) =>
        datesIn(text, today).map((date) => latestPast(date, today)),
      );
      const entries =
        pointedTo.length > 0 ? pointedTo : reading.habits.length > 0 ? [] : evidence.entries;
      const days = [
        ...entries.map(({ date }) => date),
        ...(pointedTo.length > 0 ? [] : present(dated)),
      ];
      return isRightlyAgo(figure, days, today) || isEchoed(figure, said);
    }
    const known = facts.flatMap(({ text }) => read(text, history).figures.flatMap(implied));
    // "You ran 9 of 12" says what "you completed" says.
    const isDoing =
      !figure.polarity &&
      reading.habits.some(({ track }) => track.habit.kind === "do") &&
      /\byou(?:['’]ve| have)? (?!were|had|have)\w+/i.test(clause);
    const claim: Figure = isDoing ? { ...figure, polarity: "kept" } : figure;
    if (known.some((other) => agrees(claim, other, clause))) return true;
    if (figure.unit === "habit" && figure.value <= history.tracks.length) return true;

    // What the user asserts about their record is theirs to say, and no evidence that it is so.
    const isRecord = figure.kind !== "amount" && figure.kind !== "count";
    const isAttributed =
      /\byou (?:say|said|mention|told|think|feel|remember)|\bnot (?:\w+ )?$|rather than $/i.test(
        reading.bare.slice(0, figure.start),
      );
    const entries = pointedTo.length > 0 ? pointedTo : isRecord ? [] : evidence.entries;
    const isLogged =
      figure.kind === "count" && reading.habits.length > 0 && RECORD_UNITS.test(figure.unit);
    return isEchoed(figure, [
      ...(isLogged && pointedTo.length === 0 ? [] : entries.map(answersText)),
      ...(isRecord && !isAttributed ? [] : said),
      ...(figure.kind === "amount"
        ? [...given, ...history.tracks.map(({ habit }) => habit.name)]
        : []),
    ]);
  }

  for (const figure of reading.figures) {
    if (isClaim(reading, figure) && !isSupported(figure)) {
      throw new Unsupported(`a number that the record does not bear out (${figure.kind})`);
    }
  }
}
