import { type Day, dayRange, daysBetween, shiftDay } from "@habit-coach/core/day";
import { statusOn } from "@habit-coach/core/habits/track";
import type { Reflection } from "@habit-coach/core/schemas/records";

import type { Span } from "../gather/fact";
import { entryStems, sharedStems, stemSet } from "../language/stems";
import { capitalised } from "../language/wording";
import { type Clause, clauseAt, isFragment, neighbours, stanceAt } from "./read/clauses";
import {
  datesOf,
  type Evidence,
  habitsInHand,
  spansOf,
  statementsOf,
  type Thread,
  Unsupported,
} from "./evidence";
import { checkExtreme } from "./extremes";
import { timeAt } from "./frame";
import { agreesWithLog } from "./logged";
import { IN_WRITING } from "./attribution";
import { within } from "./read/places";
import { asksWhether, findsNothing, isBorneOut, read, type Reading, toldIn } from "./read/reading";
import { covers, DAYS_IN, entriesOver, lengthOf } from "./read/spans";
import { looksBack } from "./read/stance";
import { isBareWeekday, isOver, type Time, timesIn } from "./read/times";
import { senses, specifics } from "./read/vocabulary";

/** What a sentence says happened at a time. */
interface Account {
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

const DAYS_OF_A_PLAN = 120;
const DAYS_OF_A_SCHEDULE = 14;
const WORDS_OF_ANOTHER_DAY = 3;
const FIRST_OR_LAST =
  /\byou (?:first|last|most recently)\b|\b(?:first|earliest|last|latest|most recent) (?:time|entry|mention|reflection|one|attempt|occasion)\b/i;
const ONLY_A_DATE = /^(?:(?:It|That) (?:was|would be) )?(?:on )?¤+\.$/i;
const IMPRESSIONS =
  /(?<=(?:felt|feeling|sounded|seemed|¤ was) )(?!(?:an?|the|to|when|all|about|your) )\w+(?: \w+)?|\b\w{3,}(?:[ai]ble|ful|ous|tive)\b/gi;
/** After these a day is a landmark, and not when the thing happened. */
const LANDMARK = /\b(?:to|towards|for|before|until|after|about|like|than) $/i;

function clausesAbout(time: Time, reading: Reading): Clause[] {
  const { clauses, times } = reading;
  const own = clauseAt(clauses, time);
  const next = clauses[clauses.indexOf(own) + 1];
  const governed = clauses.filter(
    (clause) =>
      clause !== own &&
      ((timeAt(reading, clause) === time && within(clause, times).length === 0) ||
        (clause === next &&
          /^\W*(?:when|where|after|because|the (?:day|night))\b/i.test(clause.text))),
  );
  const leantOn = [own, ...governed].every(isFragment)
    ? neighbours(clauses, own)
        .filter((one) => !isFragment(one))
        .slice(0, 1)
    : [];
  const describing =
    next && /\bentry\W*$/.test(own.text) && /^\W*(?:which|where)\b/.test(next.text) ? [next] : [];
  const isTold = (clause: Clause): boolean =>
    looksBack(clause.text) ||
    (clause === next &&
      time.kind === "date" &&
      isFragment(own) &&
      stanceAt(clauses, clause) !== "ahead");
  return [own, ...governed.filter(isTold), ...leantOn, ...describing];
}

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

function checkStretch(account: Account): void {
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
function faultOn(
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
function isOfAnotherTime({ time, spans, reading, evidence, about }: Account): boolean {
  const words = about.map(({ text }) => text).join(" ");
  const fit = (entries: Reflection[]): number =>
    Math.max(0, ...entries.map((entry) => sharedStems(words, entryStems(entry))));
  const elsewhere = fit(evidence.entries);
  if (
    about.flatMap((clause) => within(clause, reading.times)).length > 1 ||
    time.origin ||
    elsewhere < stemSet(words).size * 0.7
  )
    return false;
  const around = spans.map(({ first, last }) => ({ first: shiftDay(first, -1), last }));
  return (
    elsewhere >=
    WORDS_OF_ANOTHER_DAY +
      fit(around.flatMap((span) => entriesOver(evidence.history.entries, span)))
  );
}

/** "Two weeks ago, on 25 Feb" and "9 Mar (yesterday)" name one day twice. */
function disagreesWithItsDate(time: Time, { times, bare }: Reading): boolean {
  return (
    /ago$|^yesterday$/i.test(time.words) &&
    times.some(
      (other) =>
        other.kind === "date" &&
        /^[ ,(—]+(?:on |just |only |about |which was )*$/.test(
          bare.slice(Math.min(time.end, other.end), Math.max(time.start, other.start)),
        ) &&
        ![...other.spans, ...other.otherYears].some(({ first }) => covers(time.spans[0]!, first)),
    )
  );
}

function isOutsideTheJournal({ time, spans, reading, evidence }: Account): boolean {
  const { entries, tracks, today } = evidence.history;
  const [start = today] = [
    ...entries.slice(0, 1).map(({ date }) => date),
    ...tracks.map((track) => track.start),
  ].sort();
  if (time.origin) return time.origin.last < start;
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

/** A time that no quotation vouches for. Returns the entry that it points to, if any. */
export function checkTime(
  time: Time,
  reading: Reading,
  evidence: Evidence,
  thread: Thread,
): Reflection | undefined {
  const { history, said } = evidence;
  const { today } = history;
  if (time.kind === "day" && LANDMARK.test(reading.bare.slice(0, time.start))) return undefined;
  const about = clausesAbout(time, reading);
  const stance = stanceAt(reading.clauses, time);
  const horizon = stance === "present" ? DAYS_OF_A_SCHEDULE : DAYS_OF_A_PLAN;
  const isComing = [...time.spans, ...time.otherYears].some(
    ({ first, last }) => last >= today && daysBetween(today, first) <= horizon,
  );
  const isInThePastTense =
    stance === "past" ||
    (stance !== "ahead" &&
      about.some(
        ({ text }) => looksBack(text) || (time.kind === "date" && /\bentry\b/.test(text)),
      ));
  const isPast =
    isInThePastTense ||
    (stance !== "ahead" &&
      !isComing &&
      !isBareWeekday(time) &&
      (time.kind === "date" || /\byou/i.test(reading.bare) || isOver(time, today)));
  if (!isPast && (isComing || !(time.kind === "date" || /\b\d{4}\b|\bago\b/.test(time.words))))
    return undefined;

  const namesIt = (text: string): boolean =>
    timesIn(text.replace(/(?<=\d\w* (?:of )?)[a-z]/g, capitalised), today).some(({ spans }) =>
      spans.some(({ first }) => first === time.spans[0]?.first),
    );
  if (
    about.some((clause) => findsNothing(reading, clause)) &&
    (time.kind !== "date" || said.some(namesIt))
  )
    return undefined;
  const statements = statementsOf(evidence);
  const heard = statements.filter(namesIt);
  const isTheirs = !isInThePastTense && heard.length > 0;
  if (isTheirs && time.otherYears.some(({ first }) => first > today)) return undefined;
  const spoken = stemSet((time.kind === "date" ? heard : statements).join(" "));
  // "Reread 3 Mar" says nothing of what happened then.
  const isAsked =
    asksWhether(reading) && (time.kind !== "date" || !/^(?:Wh|How)/.test(reading.bare));
  const telling = isPast && !isAsked ? about : about.slice(1);
  const told = [...new Set(telling.flatMap((clause) => toldIn(reading, clause)))];
  // A remark about a day may have a word of its own, as an account of it may not.
  const impressions = reading.bare.match(IMPRESSIONS) ?? [];
  const isRemark =
    specifics(impressions.join(" ")).length > 0 ||
    (!isInThePastTense && !/\byour?\b/i.test(reading.bare) && !IN_WRITING.test(reading.bare));
  const account: Account = {
    time,
    reading,
    evidence,
    thread,
    about,
    told,
    heard,
    spans: spansOf(time, evidence).filter(({ first }) => first <= today),
    isAmong: (stems, leeway = 0) =>
      isBorneOut(told, senses([...stems, ...spoken]), reading, leeway + Number(isRemark)),
    logOn: (day) =>
      telling.map((clause) =>
        agreesWithLog(day, clause, reading, history, habitsInHand(evidence, thread)),
      ),
  };

  if (isOutsideTheJournal(account)) {
    if (heard.length > 0 && account.isAmong([])) return undefined;
    throw new Unsupported("a time outside the journal");
  }
  if (isInThePastTense && heard.length === 0 && isOfAnotherTime(account))
    throw new Unsupported("an entry under the wrong date");
  if (disagreesWithItsDate(time, reading)) throw new Unsupported("two times that disagree");
  const labels = reading.clauses.filter((one) => isFragment(one) && timeAt(reading, one) === time);
  checkExtreme(time, [...about, ...labels].map(({ text }) => text).join(" "), reading, evidence);
  if (time.kind === "stretch") return void checkStretch(account);

  const faults = account.spans.map(({ first }) => faultOn(first, account));
  const day = account.spans[faults.indexOf(null)]?.first;
  if (!day) throw new Unsupported(faults[0]!);
  return time.kind === "date" || told.length + reading.figures.length > 0
    ? history.entryOn.get(day)
    : undefined;
}
