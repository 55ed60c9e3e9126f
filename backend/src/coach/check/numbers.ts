import type { Track } from "@habit-coach/core/habits/track";
import { answersText } from "@habit-coach/core/safety/recent";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { entriesIn } from "../gather/score-facts";
import { periodsIn } from "../search/period";
import { agrees, implied, isEchoed, isRightlyAgo } from "./agreement";
import { isClaim, RECORD_UNITS } from "./claims";
import { clauseAt } from "./clauses";
import { daysMeant, isADifference, isLooseDuration } from "./derived";
import { type Evidence, Unsupported } from "./evidence";
import { type Figure, figuresIn } from "./figures";
import { read, type Reading } from "./reading";
import { factsFor } from "./support";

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
      (!/averag|mean/i.test(reading.bare) ||
        (/\ban? $/i.test(reading.bare.slice(0, figure.start)) && !/averag|mean/i.test(clause)));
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
    if (
      figure.unit === "" &&
      pointedTo.some(({ score }) => score === figure.value && figure.kind === "count")
    )
      return true;
    if (figure.kind === "ago") {
      return (
        isRightlyAgo(figure, daysMeant(reading, clause, evidence, pointedTo), today) ||
        isEchoed(figure, said)
      );
    }
    if (isLooseDuration(reading, figure, history) || isADifference(reading, figure)) return true;
    const facts = factsFor(reading, figure, evidence, carried);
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
