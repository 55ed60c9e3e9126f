import { weekdayOf } from "@habit-coach/core/day";
import { meanScore } from "@habit-coach/core/reflections/answers";
import type { Reflection } from "@habit-coach/core/schemas/records";

import type { Span } from "../../gather/fact";
import { oneDecimal, weekdaysIn } from "../../language/wording";
import { habitsInHand } from "../evidence";
import { says } from "../read/figures";
import { wordIn } from "../read/places";
import { entriesOver, spansBefore } from "../read/spans";
import { type Claim, spansGathered, spansMeant } from "./subjects";
import { isBareWeekday } from "../read/times";
import { ACTIVITIES } from "../read/vocabulary";

const AVERAGE = wordIn("averag\\w+ mean typical\\w* usual\\w* hover\\w* overall");
const LATELY = wordIn(`recent\\w* lately now current\\w* before previous prior earlier up down from
  rose risen fell fallen dropp\\w+ climb\\w+ dipp\\w+ improv\\w+ week\\w* month\\w*`);
const OTHER_DAYS = wordIn(
  "other\\w* non rest without (?:do|did)n['’]t not skip\\w* miss\\w* slip\\w* off",
);
const HIGHEST = wordIn("best highest top peak\\w* high");
const LOWEST = wordIn("worst lowest low bottom");
const UP = wordIn(
  "up above higher better rose risen rise climb\\w* improv\\w* gain\\w* jump\\w* increase\\w*",
);
const DOWN = wordIn("down below lower worse fell fallen drop\\w* dip\\w* declin\\w* decrease\\w*");

/** As the facts round it, so that a difference between two of them comes out the same. */
const roundedMean = (entries: readonly Reflection[]): number =>
  Number(oneDecimal(meanScore(entries) ?? NaN));

const decimalsIn = (text: string): number[] => (text.match(/\b\d\d?\.\d\b/g) ?? []).map(Number);

/** The sets of entries whose scores a number could be taken from. */
function groupsMeant(claim: Claim): Reflection[][] {
  const { evidence, reading, weekdays, words, compares, thread, time } = claim;
  const { history, facts, asked } = evidence;
  const gathered =
    LATELY.test(reading.bare) || reading.times.length > 0 || !AVERAGE.test(words) ? facts : asked;
  const spans = spansGathered(gathered);
  const isWeekday =
    time?.kind === "day" && isBareWeekday(time) && !Number.isInteger(claim.figure.value);
  const groups = spansMeant(isWeekday ? { ...claim, spans: null } : claim, spans).map((span) =>
    entriesOver(history.entries, span),
  );
  const isBound = (weekdays.length > 0 || isWeekday) && !OTHER_DAYS.test(words);
  const named =
    weekdays.length > 0
      ? weekdays
      : weekdaysIn(isWeekday ? time.words : `${reading.sentence} ${thread.shown.at(-1) ?? ""}`);
  const on = (days: number[], isOn: boolean): Reflection[][] =>
    groups.map((group) => group.filter(({ date }) => days.includes(weekdayOf(date)) === isOn));
  const onThose =
    named.length === 0
      ? []
      : [named, ...named.map((day) => [day])].flatMap((days) => on(days, true));
  const onOthers = named.length > 0 && (compares || OTHER_DAYS.test(words)) ? on(named, false) : [];
  return (isBound ? onThose : [...groups, ...onThose, ...onOthers]).filter(
    ({ length }) => length > 0,
  );
}

/** The average with a habit and without it, as the facts give them. */
function patternsMeant({
  evidence,
  tracks,
  thread,
  told,
}: Claim): { completeMean: number; otherMean: number }[] {
  const meant =
    tracks.length > 0
      ? tracks
      : told.some((stem) => ACTIVITIES.has(stem))
        ? []
        : habitsInHand(evidence, thread);
  return evidence.facts.flatMap(({ habitId, text }) => {
    const [completeMean, otherMean] = decimalsIn(text).slice(-2);
    return completeMean && otherMean && meant.some(({ habit }) => habit.id === habitId)
      ? [{ completeMean, otherMean }]
      : [];
  });
}

/** Each average in play, with the one of the span before it. */
function changesIn({
  evidence: { history, facts },
  mentioned,
}: Claim): { from: number; to: number }[] {
  const meanOver = (span: Span): number => roundedMean(entriesOver(history.entries, span));
  return [...mentioned, ...spansGathered(facts)].flatMap((span) =>
    spansBefore(span).map((before) => ({ from: meanOver(before), to: meanOver(span) })),
  );
}

const directionOf = (text: string): number => Number(UP.test(text)) - Number(DOWN.test(text));

/** "Up from 7.1 to 7.7" must be the right way up, and the right way round. */
function isMisordered(claim: Claim): boolean {
  const { figure, reading } = claim;
  const others = reading.figures.filter(
    (other) => other !== figure && other.value <= 10 && other.isDecimal,
  );
  const to =
    others.find(({ start }) => /\bto $/.test(reading.bare.slice(0, start))) ??
    others.findLast(({ start, unit }) => start < figure.start && unit !== "point");
  if (!to || !/\bfrom $/i.test(figure.before)) return false;
  const isBackwards = changesIn(claim).some(
    (change) => change.to === figure.value && change.from === to.value && change.from !== change.to,
  );
  return (
    (isBackwards && claim.tracks.length === 0) ||
    directionOf(reading.bare) * (to.value - figure.value) < 0
  );
}

function isGap(claim: Claim, slack: number): boolean {
  const { figure, evidence, words, reading, thread } = claim;
  const { history } = evidence;
  const changes = changesIn(claim).map(({ from, to }) => to - from);
  const matching = changes.filter((change) => says(figure, Math.abs(change), slack));
  const direction = directionOf(words);
  if (claim.tracks.length === 0 && matching.length > 0)
    return matching.some((change) => change * direction >= 0);
  const stated = [reading.bare, thread.shown.at(-1) ?? ""]
    .flatMap(decimalsIn)
    .concat(claim.pointedTo.map(({ score }) => score))
    .filter((value) => value !== figure.value);
  const overall = roundedMean(history.entries);
  return [
    ...patternsMeant(claim).map(({ completeMean, otherMean }) => completeMean - otherMean),
    ...stated.flatMap((one) => stated.map((other) => one - other)),
    ...(claim.tracks.length > 0
      ? []
      : groupsMeant({ ...claim, spans: null }).map((group) => roundedMean(group) - overall)),
  ].some((gap) => gap !== 0 && says(figure, Math.abs(gap), slack));
}

/** A day's score, an average, or the difference between two averages. */
export function isScored(claim: Claim): boolean {
  const { figure, words, time, pointedTo, thread, compares, isHabitBound, context } = claim;
  const isWhole = Number.isInteger(figure.value) && !figure.isDecimal;
  const slack = isWhole ? 0.25 : 0.051;
  const { before } = figure;
  const isDifference =
    /^(?:point|higher|lower|better)$/.test(figure.unit) ||
    (/\b(?:by|up|down|(?:gap|drop|rise|difference) of)(?: \w+)? $|\+$/i.test(before) &&
      !/\b(?:from|to|at) $/i.test(before)) ||
    /^ (?:above|below|up|down)\b/i.test(figure.after);
  if (isDifference) return isGap(claim, slack);

  if (isMisordered(claim)) return false;
  const isOneDay = isWhole && (!AVERAGE.test(words) || /\ban? $/i.test(before));
  const isExtreme = HIGHEST.test(words) !== LOWEST.test(words);
  if (isOneDay && time?.kind !== "stretch") {
    const days = time
      ? claim.spans!.flatMap((span) => entriesOver(claim.evidence.history.entries, span))
      : pointedTo.length > 0
        ? pointedTo
        : /\b(?:that|it|same)\b/i.test(words)
          ? thread.entries
          : [];
    if (days.length > 0 || time?.kind === "date")
      return days.some(({ score }) => score === figure.value);
  }

  const isWithout = OTHER_DAYS.test(words) || (!compares && claim.side === "missed");
  const isWith =
    !isWithout &&
    isHabitBound &&
    !compares &&
    claim.tracks.some(({ habit }) => habit.kind === "do" || claim.side === "kept") &&
    !context.slice(1).some((text) => OTHER_DAYS.test(text) && !/\d/.test(text));
  const isPatternMean = patternsMeant(claim).some(
    ({ completeMean, otherMean }) =>
      (!isWithout && says(figure, completeMean, slack)) ||
      (!isWith && says(figure, otherMean, slack)),
  );
  const isOfAPeriod = claim.tracks.length === 0 && (claim.spans || claim.weekdays.length > 0);
  if (isPatternMean && !isOfAPeriod) return true;
  const isConditional = isHabitBound && !claim.spans && claim.weekdays.length === 0;
  if (
    isConditional ||
    (claim.told.length > 0 && !isOneDay && /\b(?:days|when|after|with)\b/i.test(words))
  )
    return false;

  return groupsMeant(claim).some((group) => {
    const scores = group.map(({ score }) => score);
    if (says(figure, roundedMean(group), slack)) return true;
    if (!isOneDay || (claim.told.length > 0 && !time)) return false;
    // Every score is some day's, so with no time given it must be a day that the model saw.
    if (!isExtreme)
      return group.some(
        (entry) => entry.score === figure.value && (time || claim.evidence.entries.includes(entry)),
      );
    return figure.value === (HIGHEST.test(words) ? Math.max(...scores) : Math.min(...scores));
  });
}
