import { type Day, dayRange, daysBetween, shiftDay } from "@habit-coach/core/day";
import type { Reflection } from "@habit-coach/core/schemas/records";

import type { Span } from "../gather/fact";
import { entryStems, stemSet } from "../language/stems";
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
import { agreesWithLog, LATEST } from "./logged";
import { within } from "./read/places";
import { findsNothing, isBorneOut, read, type Reading, toldIn } from "./read/reading";
import { entriesOver, lengthOf } from "./read/spans";
import { looksBack } from "./read/stance";
import { isBareWeekday, type Time, timesIn } from "./read/times";
import { senses } from "./read/vocabulary";

/** What a sentence says happened at a time. */
interface Account {
  time: Time;
  spans: Span[];
  reading: Reading;
  evidence: Evidence;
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
  return [own, ...governed.filter(({ text }) => looksBack(text)), ...leantOn, ...describing];
}

function checkStretch({
  time,
  spans,
  reading,
  evidence,
  about,
  told,
  isAmong,
  logOn,
}: Account): void {
  const { history, facts } = evidence;
  const written = spans
    .flatMap((span) => entriesOver(history.entries, span))
    .flatMap((entry) => [...entryStems(entry)]);
  const stated = facts.flatMap(({ text, entries }) => (entries?.length ? [] : [...stemSet(text)]));
  const isCheckedElsewhere = about.some(
    (clause) => within(clause, [...reading.figures, ...reading.quotations]).length > 0,
  );
  const isOfSomeone = about.some(({ text }) => /\b(?:you|s?he|they|it)\b/i.test(text));
  // A stretch is summed up in freer words than a day, so one of them is enough.
  if (
    isOfSomeone &&
    !isCheckedElsewhere &&
    !isAmong([...written, ...stated], Math.max(0, told.length - 2))
  ) {
    throw new Unsupported("nothing like it at that time");
  }
  const isLatest = /\bago\b/.test(time.words) && about.some(({ text }) => LATEST.test(text));
  if (
    isLatest &&
    spans
      .flatMap(({ first, last }) => dayRange(first, last))
      .every((day) => logOn(day).includes(false))
  ) {
    throw new Unsupported("a habit's log says otherwise");
  }
}

/** Why the account cannot be of that day, or null. */
function faultOn(
  day: Day,
  { time, reading, evidence, isAmong, heard, logOn }: Account,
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
  if (!isAmong([...(entry ? entryStems(entry) : []), ...stemSet([goal, ...stating].join(" "))]))
    return "nothing like it on that date";
  const needsSomething = time.kind === "date" || /\b(?:wrote|entry)\b/.test(reading.bare);
  const hasSomething = entry || logged.includes(true) || stating.length + heard.length > 0;
  return needsSomething && !hasSomething ? "a date with nothing on it" : null;
}

function isOutsideTheJournal({ time, spans, reading, evidence }: Account): boolean {
  const { entries, tracks, today } = evidence.history;
  const [start = today] = [
    ...entries.slice(0, 1).map(({ date }) => date),
    ...tracks.map((track) => track.start),
  ].sort();
  if (/\bsince $/i.test(reading.bare.slice(0, time.start)))
    return spans.every(({ first }) => first < shiftDay(start, -92));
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
  const about = clausesAbout(time, reading);
  const stance = stanceAt(reading.clauses, time);
  const horizon = stance === "present" ? DAYS_OF_A_SCHEDULE : DAYS_OF_A_PLAN;
  const isComing = [...time.spans, ...time.otherYears].some(
    ({ first, last }) => last >= today && daysBetween(today, first) <= horizon,
  );
  const isInThePastTense =
    stance === "past" || (stance !== "ahead" && about.some(({ text }) => looksBack(text)));
  const isPast = isInThePastTense || (stance !== "ahead" && !isComing && !isBareWeekday(time));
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
  const spoken = stemSet((time.kind === "date" ? heard : statements).join(" "));
  // "Reread 3 Mar" and "Did you run on Sunday?" say nothing of what happened then.
  const telling =
    isPast && !/^(?:Did|Was|Were|Ha[sdv]e?)\b.*\?$/.test(reading.bare) ? about : about.slice(1);
  const told = [...new Set(telling.flatMap((clause) => toldIn(reading, clause)))];
  // A remark about a day may have a word of its own, as an account of it may not.
  const isRemark =
    about.some(({ text }) => /\b(?:felt|feeling|sounded|seemed)\b/i.test(text)) ||
    (!isInThePastTense && !/\byou\b/i.test(reading.bare));
  const account: Account = {
    time,
    reading,
    evidence,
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
