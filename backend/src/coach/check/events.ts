import { daysBetween } from "@habit-coach/core/day";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { stemSet } from "../language/stems";
import { capitalised } from "../language/wording";
import {
  type Account,
  checkStretch,
  faultOn,
  isOfAnotherTime,
  isOutsideTheJournal,
} from "./accounts";
import { IN_WRITING } from "./attribution";
import {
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
import { type Clause, clauseAt, isFragment, neighbours, stanceAt } from "./read/clauses";
import { within } from "./read/places";
import { asksWhether, findsNothing, isBorneOut, type Reading, toldIn } from "./read/reading";
import { covers } from "./read/spans";
import { looksBack } from "./read/stance";
import { isBareWeekday, isOver, type Time, timesIn } from "./read/times";
import { senses, specifics } from "./read/vocabulary";

const DAYS_OF_A_PLAN = 120;
const DAYS_OF_A_SCHEDULE = 14;
const IMPRESSIONS =
  /(?<=(?:felt|feeling|sounded|seemed|¤ was) )(?!(?:an?|the|to|when|all|about|your) )\w+(?: \w+)?|\b\w{3,}(?:[ai]ble|ful|ous|tive)\b/gi;
/** After these a day is a landmark, and not when the thing happened. */
const LANDMARK =
  /\b(?:to|towards|(?<!entry |reflection )for|before|until|after|about|like|than) $/i;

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
