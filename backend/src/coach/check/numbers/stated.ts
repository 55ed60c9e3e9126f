import { answersText } from "@habit-coach/core/safety/recent";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { goalRecordFact } from "../../gather/commitment-facts";
import { type Fact, present } from "../../gather/fact";
import { entryStems, stemSet, stemsOf } from "../../language/stems";
import type { Evidence } from "../evidence";
import { sideAt } from "../read/clauses";
import { type Figure, figuresIn, says } from "../read/figures";
import { entryWords, plainWords } from "../quotations";
import { read } from "../read/reading";
import { entriesOver } from "../read/spans";
import { isAmount } from "./units";
import type { Claim } from "./subjects";
import { statesTally, type Tally } from "./tallies";
import { sense, senses, specifics } from "../read/vocabulary";

// Numbers that the check does not compute, and finds in the words of a fact, entry or message.

/** Words that make a fact about more than a habit's tally, each with those that recall it. */
const SUBJECTS = [
  /\b(?:goals?|commitments?|intentions?|promises?)\b/i,
  /\b(?:mention|wrote about|written about|c[oa]mes? up|appear|lesson|recur|shows? up|refer)/i,
  /\b(?:back(?! (?:in|on \d))|return|recover|restart|bounce|rebound)/i,
  /\b(?:gave a score|score of|scored?|rated|\d+s)\b/i,
];

function talliesIn(fact: Fact, claim: Claim): Tally[] {
  const { figures, clauses, bare } = read(fact.text, claim.evidence.history);
  const whole = figures.find(({ of }) => of)?.of ?? 0;
  const isComeback = / were back /.test(bare);
  return figures.flatMap((figure): Tally[] => {
    const tally = {
      value: figure.value,
      of: figure.of ?? whole,
      side: isComeback ? null : sideAt(clauses, figure),
    };
    return figure.form === "ratio" ||
      (figure.form === "plain" && Number.isInteger(figure.value) && figure.unit !== "") ||
      whole > 0
      ? [tally]
      : [];
  });
}

/** A fact grounds a number when it is on the same subject, over the same days. */
export function isInFacts(claim: Claim): boolean {
  const { figure, reading, evidence, thread, tracks, told, spans, side } = claim;
  const { history, facts, asked, messages } = evidence;
  const spoken = senses(stemSet(reading.sentence));
  const earlier = senses(stemSet(`${thread.shown.at(-1) ?? ""} ${messages.join(" ")}`));
  const goals = (spans ?? []).map((span) => goalRecordFact(history, span, ""));

  return present([...facts, ...goals]).some((fact) => {
    const subject = SUBJECTS.find((pattern) => pattern.test(fact.text));
    // The record of all goals says nothing of "this goal".
    const isOfAllGoals = / nightly goal/.test(fact.text);
    if (
      !subject ||
      (isOfAllGoals && /\b(?:kept|keep|missed) (?:it|this|that)\b/i.test(claim.words))
    )
      return false;
    if (fact.habitId && tracks.length > 0 && !tracks.some(({ habit }) => habit.id === fact.habitId))
      return false;
    if (fact.span && spans && !spans.some(({ first }) => first === fact.span!.first)) return false;
    const topic = fact.habitId ? [] : specifics(fact.text);
    const isSameTopic = topic.some((stem) => spoken.has(stem));
    const isImplied =
      told.length === 0 &&
      (topic.length === 0
        ? subject.test(reading.bare) ||
          (asked.includes(fact) &&
            tracks.length === 0 &&
            !SUBJECTS.some((other) => other.test(reading.bare)))
        : !claim.isHabitBound && topic.some((stem) => earlier.has(stem)));
    const isTelling = figure.form === "ratio" && subject.test(reading.bare) && topic.length === 0;
    if (!isSameTopic && !isImplied && !isTelling) return false;
    const mayBeWhole = /\bof(?: \w+)? $/i.test(figure.before);
    return talliesIn(fact, claim).some((tally) =>
      statesTally(figure, topic.length > 0 ? null : side, tally, { mayBeWhole }),
    );
  });
}

/** How many entries speak of what the clause speaks of. */
export function isMentionCount({ figure, reading, evidence, told, spans }: Claim): boolean {
  const quoted = reading.quotations.map(({ text }) => plainWords(text));
  if (
    figure.form !== "plain" ||
    !/^(?:time|entri|occasion|dai)$/.test(figure.unit) ||
    told.length + quoted.length === 0
  )
    return false;
  const holding = evidence.history.entries.filter((entry) =>
    quoted.length > 0
      ? quoted.some((words) => entryWords(entry).includes(words))
      : told.every((stem) => senses(entryStems(entry)).has(stem)),
  );
  return (spans?.map((span) => entriesOver(holding, span)) ?? [holding]).some(({ length }) =>
    says(figure, length),
  );
}

function isSame(claim: Figure, other: Figure): boolean {
  const isLoose = (figure: Figure): boolean => figure.unit === "" || figure.form === "clock";
  const units =
    sense(claim.unit) === sense(other.unit) ||
    isLoose(claim) ||
    (isLoose(other) &&
      !/\ban? $/.test(other.before) &&
      /^(?:minut|hour|km|dai|time|week)$/.test(claim.unit));
  const isAlike =
    claim.form === other.form
      ? claim.form !== "every"
      : [claim, other].every(({ form }) => /plain|clock|ratio/.test(form));
  const isRating = claim.of === 10 && other.form === "plain";
  const isAPart = claim.form === "plain" && other.form === "ratio";
  return (
    units &&
    isAlike &&
    (isAPart
      ? [other.value, other.of!].some((value) => says(claim, value))
      : says(claim, other.value) && (claim.of === other.of || isRating))
  );
}

// "One" is too often a pronoun to be read as a number, but may be said back as one.
const figuresOf = (text: string): Figure[] =>
  figuresIn(text.replace(/\b(?:one|an?(?= (?:hour|minute|week|month|year)))\b/gi, "1"));

/** The same number in words that the sentence is plainly about: the conversation, or a dated entry. */
export const isInTexts = ({ figure }: Claim, texts: readonly string[]): boolean =>
  texts.flatMap(figuresOf).some((other) => isSame(figure, other));

/** Sums on what the user has just said: "4,000 of 12,000" leaves 8,000, and is a third. */
export function followsFromTheirs({ figure, evidence }: Claim): boolean {
  const theirs = evidence.messages.flatMap(figuresOf).filter(({ form }) => form !== "clock");
  if (figure.form === "percent")
    return theirs.some(({ value, of }) => of && says(figure, (100 * value) / of, 2));
  const values = present(theirs.flatMap(({ value, of }) => [value, of]));
  // Small numbers can be made from almost any two.
  return (
    figure.value > 20 &&
    values.some((one, at) =>
      values
        .slice(at + 1)
        .some((other) => [Math.abs(one - other), one * other].includes(figure.value)),
    )
  );
}

/** One fact, retold: a number that is borne out vouches for the others that the fact has beside it. */
export function shareAFact(claim: Claim, grounded: Claim): boolean {
  const { figure, evidence, tracks, time, side } = claim;
  const isOnItsSubject =
    tracks.every((track) => grounded.tracks.includes(track)) &&
    (!time || time === grounded.time) &&
    (!side || !grounded.side || side === grounded.side);
  const isAWindow = /\b(?:in|over|last|past) $/i.test(grounded.figure.before);
  if (
    isAWindow ||
    figure.form !== "plain" ||
    figure.value === grounded.figure.value ||
    !isOnItsSubject ||
    isAmount(figure, claim.reading)
  )
    return false;
  const isTelling = grounded.figure.value > 12 || !Number.isInteger(grounded.figure.value);
  return evidence.facts.some((fact) => {
    const values = read(fact.text, evidence.history)
      .figures.filter(
        ({ unit, value }) => value !== figure.value || figure.unit !== "entri" || unit === "entri",
      )
      .flatMap(({ value, of }) => [value, of]);
    const isMeant =
      grounded.tracks.length > 0
        ? grounded.tracks.some(({ habit }) => habit.id === fact.habitId)
        : isTelling || evidence.asked.includes(fact);
    return isMeant && values.includes(figure.value) && values.includes(grounded.figure.value);
  });
}

/** Whether the model had the number in front of it, or the one that it follows. */
export function wasShown(
  { value, of }: Figure,
  { facts, entries, said, given }: Evidence,
): boolean {
  return [...facts.map(({ text }) => text), ...entries.map(answersText), ...said, ...given]
    .flatMap(figuresOf)
    .some((other) =>
      of
        ? other.of === of && other.value === value
        : [other.value, other.of].includes(value) ||
          (other.value + 1 === value && /streak/.test(other.before)),
    );
}

/** Among many entries any number turns up, so it must count the same thing, on the same subject. */
export function isInEntries(
  { figure, told, tracks }: Claim,
  entries: readonly Reflection[],
): boolean {
  const subject = [...told, ...senses(tracks.flatMap(({ habit }) => stemsOf(habit.name)))].filter(
    (stem) => stem !== sense(figure.unit),
  );
  return entries.some((entry) => {
    const stems = senses(entryStems(entry));
    const isAlike =
      (subject.length === 0 &&
        (figure.unit !== "" ||
          figure.form === "clock" ||
          / (?:at|till|until) $/.test(figure.before))) ||
      subject.some((stem) => stems.has(stem)) ||
      (told.every((stem) => stem === sense(figure.unit)) && figure.unit !== "");
    const isTyped = (other: Figure): boolean =>
      other.unit === figure.unit && (other.form === "clock") === (figure.form === "clock");
    return (
      isAlike &&
      figuresOf(answersText(entry)).some((other) => isSame(figure, other) && isTyped(other))
    );
  });
}
