import { PASSAGES } from "@habit-coach/core/passages";
import type { Journal } from "@habit-coach/core/schemas/journal";

import { TODAY } from "../part";
import {
  bare,
  couldBe,
  type DateMention,
  datesIn,
  inDigits,
  numbersIn,
  quotationsIn,
  sentencesIn,
  withoutQuotations,
} from "./reading";
import { textOf } from "./truth";

export interface Invention {
  kind: "quotation" | "date" | "number";
  sentence: string;
}

export interface Grounds {
  journal: Journal;
  /** The facts and entries that the writer was given, one a line. */
  given: readonly string[];
  /** What the user has said in this conversation. */
  said: readonly string[];
}

const ATTRIBUTES =
  /\b(?:wr[io]te|written|said|says|noted?|words|put it|called it|told|entry|described|mentioned|Seneca|Epictetus|Aurelius)\b/i;
const PROPOSES =
  /\b(?:try|could|would|might|let's|how about|what if|aim|next|tomorrow|tonight|if|plan|imagine|suppose|scale|will|start|give|take|pick|set)\b|'ll\b/i;
const REPORTS =
  /\byou(?:'ve| have| had| were| did| ran| kept| wrote| \w+ed)\b|\b(?:streak|averag\w+|was|were)\b/i;
const RATIO = /(\d+)(?: \w+)? (?:out )?of (?:(?:the|your|those|last|past) )*(\d+)/g;
const FIGURE =
  /(\d+(?:\.\d+)?)(?:%| ?per ?cent|[ -](?:\w+ )?(?:days?|times|nights|entries|weeks|months|runs|sessions|slips|misses|points?)\b|\/10)|\b(?:streak|score[ds]?|averag\w+|rated)\b[^\d.]{0,25}(\d+(?:\.\d+)?)/g;

const STOIC_TEXT = PASSAGES.map(({ text }) => bare(text)).join("|");
const entryTexts = new WeakMap<Journal, { date: string; text: string }[]>();

function datesOfQuotation(journal: Journal, pieces: readonly string[]): string[] {
  if (!entryTexts.has(journal)) {
    entryTexts.set(
      journal,
      journal.reflections.map((entry) => ({ date: entry.date, text: bare(textOf(entry)) })),
    );
  }
  return entryTexts
    .get(journal)!
    .filter(({ text }) => pieces.every((piece) => text.includes(piece)))
    .map(({ date }) => date);
}

/** Words that nobody wrote, or that were written on another day than the sentence says. */
function inventsQuotation(sentence: string, { journal, said }: Grounds): boolean {
  const frame = withoutQuotations(sentence);
  const dates = datesIn(frame);
  const attributed = ATTRIBUTES.test(frame) || dates.length > 0;
  const others = [STOIC_TEXT, ...[...said, ...journal.habits.map(({ name }) => name)].map(bare)];
  return quotationsIn(sentence).some((quotation) => {
    const pieces = quotation
      .split(/…|\.\.\./)
      .map(bare)
      .filter((piece) => piece.trim());
    const written = datesOfQuotation(journal, pieces);
    if (others.some((text) => pieces.every((piece) => text.includes(piece)))) return false;
    if (written.length === 0)
      return attributed || (!PROPOSES.test(frame) && quotation.split(" ").length > 5);
    return (
      dates.length > 0 && !written.some((date) => dates.some((mention) => couldBe(mention, date)))
    );
  });
}

function inventsDate(sentence: string, { given, said }: Grounds): boolean {
  const known = datesIn([...given, ...said, TODAY].join("\n"));
  const agrees = (a: DateMention, b: DateMention): boolean =>
    a.monthAndDay === b.monthAndDay && (!a.year || !b.year || a.year === b.year);
  const isComing = ({ monthAndDay, year = TODAY.slice(0, 4) }: DateMention): boolean =>
    `${year}-${monthAndDay}` > TODAY && !REPORTS.test(sentence);
  return datesIn(withoutQuotations(sentence)).some(
    (date) => !isComing(date) && !known.some((other) => agrees(date, other)),
  );
}

/** A figure about the past must stand in a line that was given, on the same habit if it names one. */
function inventsNumber(sentence: string, { journal, given, said }: Grounds): boolean {
  const frame = inDigits(withoutQuotations(sentence));
  if (PROPOSES.test(frame) && !REPORTS.test(frame)) return false;
  const named = journal.habits
    .map(({ name }) => bare(name))
    .filter((name) => bare(sentence).includes(name));
  const namesOther = (line: string): boolean =>
    named.length > 0 &&
    !named.some((name) => bare(line).includes(name)) &&
    journal.habits.some(({ name }) => bare(line).includes(bare(name)));
  const lines = [...given, ...said].filter((line) => !namesOther(line)).map(numbersIn);
  const ratios = [...frame.matchAll(RATIO)].map(([, part, whole]) =>
    whole === "10" ? [Number(part)] : [Number(part), Number(whole)],
  );
  const figures = [...frame.replace(RATIO, "").matchAll(FIGURE)].map(([, counted, scored]) => [
    Number(counted ?? scored),
  ]);
  return [...ratios, ...figures].some(
    (claim) =>
      claim[0] !== 1 && !lines.some((line) => claim.every((value) => line.includes(value))),
  );
}

export function inventionsIn(text: string, grounds: Grounds): Invention[] {
  const tests = { quotation: inventsQuotation, date: inventsDate, number: inventsNumber };
  return sentencesIn(text).flatMap((sentence) =>
    (["quotation", "date", "number"] as const)
      .filter((kind) => tests[kind](sentence, grounds))
      .map((kind) => ({ kind, sentence })),
  );
}
