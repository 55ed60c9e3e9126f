import { type Day, dayRange, daysBetween, shiftDay } from "@habit-coach/core/day";
import { statusOn } from "@habit-coach/core/habits/track";

import type { Span } from "../gather/fact";
import { entryStems, sharedStems, stemSet } from "../language/stems";
import { IN_WRITING } from "./attribution";
import { datesOf, type Evidence, type Thread, Unsupported } from "./evidence";
import { timeAt } from "./frame";
import type { Clause } from "./read/clauses";
import { within } from "./read/places";
import { read, type Reading } from "./read/reading";
import { DAYS_IN, entriesOver, lengthOf, shifted } from "./read/spans";
import { looksBack } from "./read/stance";
import { isBareWeekday, type Time } from "./read/times";

/** What a sentence says happened at a time. */
export interface Account {
  time: Time;
  spans: Span[];
  reading: Reading;
  evidence: Evidence;
  thread: Thread;
  about: Clause[];
  told: string[];
  /** Whether what is told is among `stems`, or in what the user has said. */
  isAmong(stems: Iterable<string>, leeway?: number): boolean;
  /** The user's own statements that name the same time. */
  heard: string[];
  logOn(day: Day): (boolean | null)[];
}

const WORDS_OF_ANOTHER_DAY = 3;
const FRAME = /\b(?:you (?:wrote|said)|(?:first|last|most recent) (?:day|time))\b/gi;
const FIRST_OR_LAST =
  /\byou (?:first|last|most recently)\b|\b(?:first|earliest|last|latest|most recent) (?:time|entry|mention|reflection|one|attempt|occasion)\b/i;
const ONLY_A_DATE = /^(?:(?:It|That) (?:was|would be) )?(?:on )?¤+\.$/i;

/** What is said of a stretch must hold on one of its days, and "not since" on all of them. */
function isAgainstTheLog({ time, spans, reading, about, logOn }: Account): boolean {
  const { habits, today } = reading;
  const isDenied = (day: Day): boolean => logOn(day).includes(false);
  if (time.origin && about.some(({ text }) => /\b(?:haven['’]t|not|never)\b/.test(text))) {
    return dayRange(shiftDay(time.origin.last, 1), today)
      .filter((day) =>
        habits.some(({ track }) => /complete|missed/.test(statusOn(track, day, today))),
      )
      .some(isDenied);
  }
  return (
    about.some(({ text }) => looksBack(text)) &&
    spans.every(
      (span) => lengthOf(span) <= DAYS_IN.year! && dayRange(span.first, span.last).every(isDenied),
    )
  );
}

export function checkStretch(account: Account): void {
  const { spans, reading, evidence, about, told, isAmong } = account;
  const { facts, entries } = evidence;
  const written = spans
    .flatMap((span) => entriesOver(entries, span))
    .flatMap((entry) => [...entryStems(entry)]);
  const stated = facts.flatMap(({ text, entries }) => (entries?.length ? [] : [...stemSet(text)]));
  const isCheckedElsewhere = about.some(
    (clause) => within(clause, [...reading.figures, ...reading.quotations]).length > 0,
  );
  const isOfSomeone = about.some(({ text }) =>
    /\b(?:[Yy]ou|s?he|they|it)\b|^ \p{Lu}\p{Ll}|¤ (?:brought|included|saw)\b/u.test(text),
  );
  // A stretch is summed up in freer words than a day, so one of them is enough.
  if (
    isOfSomeone &&
    !isCheckedElsewhere &&
    !isAmong([...written, ...stated], Math.max(0, told.length - 2))
  ) {
    throw new Unsupported("nothing like it at that time");
  }
  if (!isCheckedElsewhere && isAgainstTheLog(account))
    throw new Unsupported("a habit's log says otherwise");
}

/** Why the account cannot be of that day, or null. */
export function faultOn(
  day: Day,
  { time, reading, evidence, thread, about, told, isAmong, heard, logOn }: Account,
): string | null {
  const { history, facts } = evidence;
  const entry = history.entryOn.get(day);
  const logged = logOn(day);
  // The user knows better than a log that they have yet to fill in.
  const isCorrected = heard
    .flatMap((text) => read(text, history).habits)
    .some(({ track }) => reading.habits.some((habit) => habit.track === track));
  if (logged.includes(false) && !isCorrected) return "a habit's log says otherwise for that date";

  const stating = facts
    .filter((fact) => datesOf(fact, history.today).some(({ first }) => first === day))
    .map(({ text }) => text);
  // "Did both" is told by the goal of the night before.
  const followsAGoal = entry?.goalOutcome === "kept" || /\b(?:goal|plan|meant)/i.test(reading.bare);
  const goal = followsAGoal ? history.entryOn.get(shiftDay(day, -1))?.goal : "";
  // Today is not written up yet, and a day that the user has just told of is said back freely.
  const isHearsay =
    time.kind === "day" &&
    ((day === history.today && !entry && !isBareWeekday(time)) || heard.length > 0);
  if (
    !isHearsay &&
    !isAmong([...(entry ? entryStems(entry) : []), ...stemSet([goal, ...stating].join(" "))])
  )
    return "nothing like it on that date";
  const needsSomething = time.kind === "date" || /\b(?:wrote|entry)\b/.test(reading.bare);
  if (!needsSomething || logged.includes(true) || stating.length + heard.length > 0) return null;
  if (!entry) return "a date with nothing on it";
  // A model knows only the dates that it was shown. Any other needs something that can be checked.
  const isChecked =
    told.length > 0 || reading.figures.some((figure) => timeAt(reading, figure) === time);
  const isAnEnd =
    IN_WRITING.test(reading.bare) && [history.entries[0], history.entries.at(-1)].includes(entry);
  const isAnAnswer =
    about.some(({ text }) => FIRST_OR_LAST.test(text)) ||
    (ONLY_A_DATE.test(reading.bare) &&
      thread.entries.length === 0 &&
      evidence.asked.some((fact) => datesOf(fact, history.today).length > 0));
  const isKnown = isAnAnswer ? isAnEnd : evidence.entries.includes(entry);
  return isChecked || isKnown ? null : "a date that was not gathered";
}

/** Everyday words prove little, until they turn out to be another day's. */
export function isOfAnotherTime({ time, spans, reading, evidence, about }: Account): boolean {
  if (time.origin || about.flatMap((clause) => within(clause, reading.times)).length > 1)
    return false;
  const { entries } = evidence.history;
  const words = about.map(({ text }) => text.replace(FRAME, "")).join(" ");
  const fit = (texts: ReadonlySet<string>[]): number =>
    Math.max(0, ...texts.map((stems) => sharedStems(words, stems)));
  const then = fit(
    spans.flatMap((span) => [
      ...entriesOver(entries, span).map(entryStems),
      ...entriesOver(entries, shifted(span, -1)).map(({ goal }) => stemSet(goal)),
    ]),
  );
  const elsewhere = fit(evidence.entries.map(entryStems));
  return elsewhere >= Math.max(WORDS_OF_ANOTHER_DAY, stemSet(words).size * 0.7, then + 2);
}

export function isOutsideTheJournal({ time, spans, reading, evidence }: Account): boolean {
  const { entries, tracks, today } = evidence.history;
  const [start = today] = [
    ...entries.slice(0, 1).map(({ date }) => date),
    ...tracks.map((track) => track.start),
  ].sort();
  if (time.origin) return time.origin.last < start || spans.length === 0;
  const countsBack = /\b(?:past|last) \w+ \w+s$/.test(time.words);
  if (
    evidence.asked.some(({ span }) => span && span.first === spans[0]?.first) &&
    /\bno\b/.test(reading.bare)
  )
    return false;
  return spans.every(
    (span) =>
      span.last < start || (countsBack && lengthOf(span) > 31 + 2 * daysBetween(start, today)),
  );
}
