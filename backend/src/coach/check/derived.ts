import { type Day, daysBetween } from "@habit-coach/core/day";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { present } from "../gather/fact";
import type { History } from "../history";
import { habitKeywords } from "../language/habit-names";
import { entryStems } from "../language/stems";
import { DAYS_IN } from "./agreement";
import { datesIn, latestPast } from "./dates";
import { specificStems } from "./events";
import type { Evidence } from "./evidence";
import type { Figure } from "./figures";
import type { Reading } from "./reading";

// Numbers that a model works out for itself, and that no fact states.

/** The days that "three weeks ago" could mean, going by what is said to have happened. */
export function daysMeant(
  reading: Reading,
  clause: string,
  { history, entries, facts }: Evidence,
  pointedTo: Reflection[],
): Day[] {
  if (pointedTo.length > 0) return pointedTo.map(({ date }) => date);
  const habitWords = new Set(
    reading.habits.flatMap(({ track }) => [...habitKeywords(track.habit)]),
  );
  const told = specificStems(clause.replace(/\S+ \w+ (?:ago|back)\b/i, "")).filter(
    (stem) => !habitWords.has(stem),
  );
  const shared = (entry: Reflection): number =>
    told.filter((stem) => entryStems(entry).has(stem)).length;
  const isOnlyAboutTheLog = told.length === 0 && habitWords.size > 0;
  const alike = entries.filter((entry) => !isOnlyAboutTheLog && shared(entry) * 2 >= told.length);
  const stated = facts.flatMap(({ text }) =>
    / ago\b/.test(text) ? datesIn(text, history.today) : [],
  );
  const logged = reading.habits.map(({ track }) => track.start);
  return present([
    ...alike.map(({ date }) => date),
    ...logged,
    ...stated.map((date) => latestPast(date, history.today)),
  ]);
}

/** "For three months", of nothing that is logged, only has to fit inside the journal. */
export function isLooseDuration(
  { bare, habits }: Reading,
  { kind, unit, value, start }: Figure,
  { entries, today }: History,
): boolean {
  const isDuration =
    kind === "count" &&
    /^(?:week|month|year)$/.test(unit) &&
    /\b(?:for|over|in|after) (?:about |nearly |under |just )?$/i.test(bare.slice(0, start));
  if (!isDuration || habits.length > 0 || /streak/i.test(bare)) return false;
  return (value - 0.5) * DAYS_IN[unit]! <= daysBetween(entries[0]?.date ?? today, today);
}

/** "Four short of your best", between two figures that are checked in their own right. */
export function isADifference({ bare, figures }: Reading, figure: Figure): boolean {
  if (
    !/^(?: \w+)? (?:short|more|fewer|less|behind|ahead|away|higher|lower)\b/i.test(
      bare.slice(figure.end),
    )
  )
    return false;
  const values = figures.filter((other) => other !== figure).map(({ value }) => value);
  return values.some((one) => values.some((other) => Math.abs(one - other - figure.value) < 0.01));
}
