import { shiftDay, weekdayOf } from "@habit-coach/core/day";
import type { Passage } from "@habit-coach/core/passages";
import { answersText } from "@habit-coach/core/safety/recent";
import type { Reflection } from "@habit-coach/core/schemas/records";
import { wordsOf } from "@habit-coach/core/words";

import { addressesTheCoach } from "../language/excerpt";
import { weekdaysIn, wordCount } from "../language/wording";
import { ATTRIBUTES, IN_WRITING, isASaying, isNobodys } from "./attribution";
import { clauseAt, stanceAt } from "./read/clauses";
import { type Evidence, type Thread, Unsupported } from "./evidence";
import { timeAt } from "./frame";
import { nearest, wordIn } from "./read/places";
import type { Quotation, Reading } from "./read/reading";
import { covers } from "./read/spans";
import { isBareWeekday, isOver, type Time } from "./read/times";

export interface Sourced {
  quotation: Quotation;
  entry?: Reflection;
  /** Every entry that has the words. */
  matches?: Reflection[];
  /** The time that the sentence gives it. */
  time?: Time;
  passage?: Passage;
}

export const STOIC =
  /\b(?:Marcus(?: Aurelius)?|Aurelius|Seneca|Epictetus|Zeno|Musonius|Cato|Socrates|Aristotle|Stoics?|Meditations|Enchiridion)\b/;
const SIGNATURE = new RegExp(`^(?:[—–~]|--?) ?${STOIC.source}(?:,[^.]*)?\\.?$`);
const ANOTHER_TIME = wordIn("later earlier another also before once elsewhere again next then");

export const plainWords = (text: string): string => ` ${wordsOf(text).join(" ")} `;
const wordsByEntry = new WeakMap<Reflection, string>();

export function entryWords(entry: Reflection): string {
  let words = wordsByEntry.get(entry);
  if (words === undefined) wordsByEntry.set(entry, (words = plainWords(answersText(entry))));
  return words;
}

/** The user may know a Marcus too. */
export function stoicIn(text: string, { history }: Evidence): string | undefined {
  const name = STOIC.exec(text)?.[0];
  const isAFriend =
    name === "Marcus" &&
    history.entries.some((entry) => / marcus (?!aurelius)/.test(entryWords(entry)));
  return isAFriend ? undefined : name;
}

/** Case and punctuation aside, and with "…" or "[…]" standing for words left out. */
function finder(quotation: string): (words: string) => boolean {
  const parts = quotation
    .split(/\.{3}|…|\[[^\]]*\]/)
    .map(plainWords)
    .filter((part) => part.trim());
  return (words) => parts.every((part) => words.includes(part));
}

/** Whether an entry could be said to be of that time. "Last week" is said loosely; a date is not. */
export function isFrom({ date }: Reflection, time: Time): boolean {
  const { words } = time;
  if (isBareWeekday(time) && weekdaysIn(words).includes(weekdayOf(date))) return true;
  const slack = time.kind === "stretch" && /week|month/i.test(words) ? 2 : 0;
  return [...time.spans, ...time.otherYears].some(({ first, last }) =>
    covers({ first: shiftDay(first, -slack), last: shiftDay(last, slack) }, date),
  );
}

/** The time that the sentence puts a quotation at. */
function timeOf(quotation: Quotation, reading: Reading): Time | undefined {
  const { times, quotations, bare, clauses } = reading;
  const isPast = (time: Time): boolean =>
    time.kind === "date" || stanceAt(clauses, time) !== "ahead";
  const own = timeAt(reading, quotation);
  // "Your goal for today" was written last night.
  if (own && /\bfor $/i.test(bare.slice(0, own.start))) return undefined;
  if (own) return isPast(own) ? own : undefined;
  const spare = times.filter(
    (time) =>
      (time.kind === "date" || IN_WRITING.test(clauseAt(clauses, time).text)) &&
      !quotations.some((other) => timeAt(reading, other) === time),
  );
  const time =
    nearest(quotation, spare) ??
    times.findLast(({ kind, start }) => kind === "date" && start < quotation.start);
  const between =
    time && bare.slice(Math.min(time.end, quotation.end), Math.max(time.start, quotation.start));
  return time && !ANOTHER_TIME.test(between!) && !/\b(?:but|so)\b|;/.test(between!)
    ? time
    : undefined;
}

/** The dates that are listed with one: "15 Feb, 19 Feb and 1 Mar". */
const listAround = (time: Time, { times, bare }: Reading): Time[] =>
  times.filter(({ start }) =>
    /^(?:[¤, ]|and)*$/.test(bare.slice(Math.min(start, time.start), Math.max(start, time.start))),
  );

function sourceOf(
  quotation: Quotation,
  reading: Reading,
  evidence: Evidence,
  thread: Thread,
): Sourced {
  const { history, said, given, passages, facts } = evidence;
  const { bare } = reading;
  const holds = finder(quotation.text);
  const passage = passages.find(({ text }) => holds(plainWords(text)));
  const author = stoicIn(bare, evidence);
  if (passage && wordCount(quotation.text) > 2) {
    const named = !author || `${passage.author} ${passage.source} Stoics`.includes(author);
    if (named && !/\byou (?:\w+ )?(?:wrote|said)/i.test(bare)) return { quotation, passage };
  }
  const sinceAuthor = bare.slice(0, quotation.start).split(STOIC).at(-1)!;
  const isTheirSaying = author && isASaying(quotation, reading, sinceAuthor);
  const isSigned =
    /^\W*[—–-] ?\p{Lu}/u.test(bare.slice(quotation.end)) &&
    STOIC.test(bare.slice(quotation.end, quotation.end + 20));
  if (
    isSigned ||
    (isTheirSaying && !/(?<!reminds? |tells? |ask )\byou(?:r|['’]ve)?\b/i.test(sinceAuthor))
  ) {
    throw new Unsupported("a Stoic quotation that is not an offered passage");
  }
  if (addressesTheCoach(quotation.text)) throw new Unsupported("an instruction from an entry");

  const time = timeOf(quotation, reading);
  const matches = history.entries.filter((entry) => holds(entryWords(entry))).reverse();
  // "Look at 3 Mar. You wrote…" dates the words as surely as one sentence would.
  const goesOn =
    !time &&
    thread.quoted.length === 0 &&
    thread.entries.length > 0 &&
    !ANOTHER_TIME.test(bare) &&
    /^\W*(?:$|(?:That \w+,? )?(?:You|It|Your entry) (?:wrote|said|noted|says|reads?)\b)/i.test(
      bare,
    );
  const timely = matches.filter((entry) =>
    time ? isFrom(entry, time) : !goesOn || thread.entries.includes(entry),
  );
  const entry =
    timely.find((one) => thread.entries.includes(one)) ??
    timely.find((one) => evidence.entries.includes(one)) ??
    timely[0];
  const listed = time && reading.quotations.length === 1 ? listAround(time, reading) : [];
  if (entry && !listed.every((one) => matches.some((match) => isFrom(match, one))))
    throw new Unsupported("a quotation under the wrong date");
  const isElsewhere = [...said, ...given, ...history.tracks.map(({ habit }) => habit.name)].some(
    (text) => holds(plainWords(text)),
  );
  const isInThisTalk =
    isElsewhere &&
    (!time || time.kind === "day") &&
    !IN_WRITING.test(clauseAt(reading.clauses, quotation).text);
  if (
    entry &&
    (time?.kind === "date" || !isInThisTalk) &&
    (time || wordCount(quotation.text) > 2 || ATTRIBUTES.test(bare))
  )
    return { quotation, entry, matches, time };

  const isAPlan = facts.some(({ text, entries }) => !entries && holds(plainWords(text)));
  const isDenied =
    isElsewhere && /\b(?:no|not|nothing|never)\b|n['’]t\b/i.test(bare.slice(0, quotation.start));
  const isInANote = said.slice(evidence.messages.length).some((text) => holds(plainWords(text)));
  if (isInThisTalk || isAPlan || isDenied || isInANote) return { quotation };
  const isDated =
    time &&
    (time.kind === "date" || (isOver(time, history.today) && wordCount(quotation.text) > 2));
  if ((author && !isTheirSaying) || (!isDated && isNobodys(quotation, reading)))
    return { quotation };
  throw new Unsupported(
    matches.length > 0 ? "a quotation under the wrong date" : "an invented quotation",
  );
}

/** On a line of its own, it would sign whatever came before. Code signs the real passages. */
export function checkSignature({ bare }: Reading): void {
  if (SIGNATURE.test(bare))
    throw new Unsupported("a Stoic quotation that is not an offered passage");
}

/** Words in quotation marks must be someone's, unless they are plainly nobody's. */
export const checkQuotations = (reading: Reading, evidence: Evidence, thread: Thread): Sourced[] =>
  reading.quotations.map((quotation) => sourceOf(quotation, reading, evidence, thread));
