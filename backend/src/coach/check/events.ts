import { type Day, dayRange, daysBetween, shiftDay } from "@habit-coach/core/day";
import { isMet, statusOn } from "@habit-coach/core/habits/track";
import type { Reflection } from "@habit-coach/core/schemas/records";

import type { Span } from "../gather/fact";
import { habitDays } from "../gather/habit-days";
import { occasions } from "../gather/habit-facts";
import { extremeEntries, extremeStretchFacts } from "../gather/score-facts";
import { sentencesOf } from "../language/sentences";
import { entryStems, stemSet } from "../language/stems";
import { type Clause, clauseAt, isFragment, neighbours, sideAt, stanceAt } from "./clauses";
import {
  datesOf,
  type Evidence,
  habitsInHand,
  spansOf,
  type Thread,
  Unsupported,
} from "./evidence";
import { impliedSide, timeAt } from "./frame";
import { entriesOver } from "./measures";
import { nearest, within, wordIn } from "./places";
import { isBorneOut, read, type Reading, toldIn } from "./reading";
import { looksBack } from "./stance";
import { covers, lengthOf, type Time, timesIn } from "./times";
import { senses } from "./vocabulary";

const INTENDS = wordIn(
  "goal plan\\w* promis\\w+ meant want\\w* wrote said noted due scheduled start\\w* began aim\\w* to_do",
);
export const FINDS_NOTHING =
  /\b(?:no|nothing|never)\b.{0,30}\b(?:habit|entr|record|log|writ|wrote|mention|reflect|track)|(?:n['’]t|\bnot|\bcannot) (?:\w+ )?(?:find|see|have|write|log|track|one of|among|in your)|\b(?:find|found|see) no/i;
const LATEST = /\b(?:last|latest|most recent(?:ly)?)\b/i;
const EXTREME =
  /(?<!one of |among )\b(?:your|the) (?:very |single )?(best|highest|top|strongest|worst|lowest|toughest|hardest|weakest)(?:[ -](?:scoring|rated))? (day|score|month|week)\b/i;
const DAYS_OF_A_PLAN = 120;
const DAYS_OF_A_SCHEDULE = 14;

/** The clauses that say what happened at a time. */
function clausesAbout(time: Time, reading: Reading): Clause[] {
  const { clauses, times } = reading;
  const own = clauseAt(clauses, time);
  const governed = clauses.filter(
    (clause) => timeAt(reading, clause) === time && within(clause, times).length === 0,
  );
  const next = clauses[clauses.indexOf(own) + 1];
  const goesOn =
    next && /^\W*(?:when|where|after|because|the (?:day|night))\b/i.test(next.text) ? [next] : [];
  const found = [...new Set([own, ...governed, ...goesOn])];
  const leantOn = found.every(isFragment)
    ? neighbours(clauses, own)
        .filter((one) => !isFragment(one))
        .slice(0, 1)
    : [];
  return [...found, ...leantOn].filter(
    (clause) => clause === own || leantOn.includes(clause) || looksBack(clause.text),
  );
}

/** Whether the log has a habit on that day as the clause says. Null when it says nothing of one. */
function agreesWithLog(
  day: Day,
  clause: Clause,
  reading: Reading,
  evidence: Evidence,
  thread: Thread,
): boolean | null {
  const { today, entryOn } = evidence.history;
  const { text } = clause;
  const told = toldIn(reading, clause);
  const [named] = within(clause, reading.habits);
  const stated = sideAt(reading.clauses, named ?? clause);
  if (!named && stated === "missed" && /\b(?:journal|reflect|entr|writ)/i.test(text))
    return told.length > 0 ? null : !entryOn.has(day);
  if (/\bstreak (?:began|started)\b/i.test(text)) {
    const days = (named ? [named.track] : habitsInHand(evidence, thread)).map((track) =>
      habitDays(track, today),
    );
    return days.length === 0
      ? null
      : days.some((some) =>
          some.some(
            (one, at) =>
              one.day === day &&
              one.kept &&
              some.slice(at).every(({ kept }) => kept || /\b(?:best|longest|that)\b/i.test(text)) &&
              !some[at - 1]?.kept,
          ),
        );
  }
  const isOfTheLog = named || (told.length === 0 && /\b(?:miss|skip|slip)/i.test(text));
  if (!isOfTheLog || INTENDS.test(text)) return null;

  const habit = named ?? nearest(clause, reading.habits);
  const verdicts = (habit ? [habit.track] : habitsInHand(evidence, thread)).map((track) => {
    const side = stated ?? impliedSide(track, text, told);
    const isLatest =
      LATEST.test(text) && within(clause, reading.figures).length === 0 && !/\btwo\b/.test(text);
    if (isLatest)
      return (
        occasions(track, side ? side === "missed" : track.habit.kind === "dont", today).at(-1) ===
        day
      );
    if (!side) return null;
    const status = statusOn(track, day, today);
    if (side === "missed")
      return (
        status === "missed" ||
        (status !== "complete" && !isMet(track, day) && /n['’]t|\bno/i.test(text))
      );
    const won = senses(stemSet(entryOn.get(day)?.win ?? ""));
    const isWrittenUp =
      status !== "missed" && [...senses(stemSet(track.habit.name))].some((stem) => won.has(stem));
    return status === "complete" || (track.logs.has(day) && isMet(track, day)) || isWrittenUp;
  });
  return verdicts.includes(true) || (verdicts.includes(false) ? false : null);
}

function checkExtreme(
  time: Time,
  spans: Span[],
  about: Clause[],
  reading: Reading,
  evidence: Evidence,
): void {
  const { history, facts, asked } = evidence;
  const text = [
    ...about,
    ...reading.clauses.filter((one) => isFragment(one) && timeAt(reading, one) === time),
  ]
    .map((one) => one.text)
    .join(" ");
  const [, word, unit] = EXTREME.exec(text) ?? [];
  const isMonth = /month/i.test(unit ?? "");
  if (
    !word ||
    /week/i.test(unit!) ||
    (time.kind === "stretch") !== isMonth ||
    (/\bof the week\b|\bis\b/.test(text) && time.kind === "day")
  )
    return;
  const extreme = /best|high|top|strong/i.test(word) ? "best" : "worst";
  if (isMonth) {
    const periods = [
      null,
      ...reading.times.flatMap(({ spans: [span] }) => (span ? [{ ...span, label: "" }] : [])),
    ];
    const ranked = [
      ...periods
        .filter((one) => !one || daysBetween(one.first, one.last) > 31)
        .flatMap((period) => extremeStretchFacts(history, period, extreme, "month").slice(0, 1)),
      ...asked.filter((fact) =>
        fact.text.includes(`${extreme === "best" ? "best" : "lowest"} month`),
      ),
    ];
    const isOne = spans.some(
      ({ first, last }) =>
        daysBetween(first, last) > 31 || ranked.some(({ span }) => span?.first === first),
    );
    if (!isOne && reading.habits.length === 0) throw new Unsupported("not the best or worst month");
    return;
  }
  const stretches = reading.times
    .filter(({ kind }) => kind === "stretch")
    .flatMap((one) => spansOf(one, evidence));
  const isNarrowed = /\b(?:recent|lately|week|month|since|in a while)/i.test(reading.bare);
  const scopes =
    stretches.length > 0
      ? stretches
      : (isNarrowed ? facts : asked).flatMap(({ span }) => (span ? [span] : []));
  const groups = [history.entries, ...scopes.map((span) => entriesOver(history.entries, span))];
  if (
    !groups.some((group) =>
      extremeEntries(group, extreme).some(({ date }) => spans.some((span) => covers(span, date))),
    )
  ) {
    throw new Unsupported("not the best or worst day");
  }
}

/** What the user has stated in this conversation, as against asked. */
export const statementsOf = ({ said }: Evidence): string[] =>
  said.flatMap(sentencesOf).filter((sentence) => !sentence.endsWith("?"));

/** A time that no quotation vouches for. Returns the entry that it points to, if any. */
export function checkTime(
  time: Time,
  reading: Reading,
  evidence: Evidence,
  thread: Thread,
): Reflection | undefined {
  const { history, facts, said } = evidence;
  const { today, entries, tracks, entryOn } = history;
  const about = clausesAbout(time, reading);
  const stance = stanceAt(reading.clauses, time);
  const isOver =
    time.spans.every(({ last }) => last < today) &&
    !/^\w+day$/.test(reading.sentence.slice(time.start, time.end));
  const isTense =
    stance === "past" || (stance !== "ahead" && about.some(({ text }) => looksBack(text)));
  const isComing = [...time.spans, ...time.otherYears].some(
    ({ first, last }) =>
      last >= today &&
      daysBetween(today, first) <= (stance === "present" ? DAYS_OF_A_SCHEDULE : DAYS_OF_A_PLAN),
  );
  const words = reading.sentence.slice(time.start, time.end);
  const isCalendar = time.kind === "date" || /\b\d{4}\b|\bago\b/.test(words);
  const isPast = isTense || (stance !== "ahead" && isOver && !isComing);
  if (!isPast && (isComing || !isCalendar)) return undefined;

  const spans = spansOf(time, evidence).filter(({ first }) => first <= today);
  const isTheirs = (text: string): boolean =>
    timesIn(text, today).some((other) =>
      other.spans.some(({ first }) => first === time.spans[0]?.first),
    );
  const repeatsThem = said.some(isTheirs);
  if (FINDS_NOTHING.test(reading.bare) && (repeatsThem || time.kind !== "date")) return undefined;
  const told = [
    ...new Set(
      about
        .filter((clause) => isPast || clause !== clauseAt(reading.clauses, time))
        .flatMap((clause) => toldIn(reading, clause)),
    ),
  ];
  const statements = statementsOf(evidence);
  const heard = senses(
    stemSet((time.kind === "date" ? statements.filter(isTheirs) : statements).join(" ")),
  );
  // A remark about a day may be in words of its own, as an account of it may not.
  const isRemark =
    about.some(({ text }) => /\b(?:felt|feeling|sounded|seemed)\b/i.test(text)) ||
    (!isTense && !/\byou\b/i.test(reading.bare));
  const leeway = Number(isRemark);
  const isTold = (known: Set<string>): boolean =>
    isBorneOut(told, new Set([...known, ...heard]), reading, leeway);
  const isHeard = statements.some(isTheirs) && isTold(heard);
  const [start = today] = [
    ...entries.slice(0, 1).map(({ date }) => date),
    ...tracks.map((track) => track.start),
  ].sort();
  if (!isHeard && spans.every(({ last }) => last < start))
    throw new Unsupported("a time outside the journal");
  const reachesBack =
    /\b(?:past|last) \w+ \w+s$/.test(words) &&
    spans.every((span) => lengthOf(span) > 31 + 2 * daysBetween(start, today));
  if (reachesBack && !isHeard) throw new Unsupported("a time outside the journal");
  checkExtreme(time, spans, about, reading, evidence);

  const logOn = (day: Day): (boolean | null)[] =>
    about.map((clause) => agreesWithLog(day, clause, reading, evidence, thread));
  if (time.kind === "stretch") {
    const hasFigure = about.some(
      (clause) => within(clause, [...reading.figures, ...reading.quotations]).length > 0,
    );
    const known = senses([
      ...spans
        .flatMap((span) => entriesOver(entries, span))
        .flatMap((entry) => [...entryStems(entry)]),
      ...facts.flatMap(({ text, entries: own }) => (own?.length ? [] : [...stemSet(text)])),
    ]);
    const isAnAccount =
      about.some(({ text }) => /\b(?:you|s?he|they|it)\b/i.test(text)) && told.length > leeway;
    if (
      isPast &&
      !hasFigure &&
      isAnAccount &&
      !isBorneOut(told, new Set([...known, ...heard]), reading, Math.max(0, told.length - 2))
    )
      throw new Unsupported("nothing like it at that time");
    const isLatest = /\bago\b/.test(words) && about.some(({ text }) => LATEST.test(text));
    if (
      isLatest &&
      !spans
        .flatMap(({ first, last }) => dayRange(first, last))
        .some((day) => !logOn(day).includes(false))
    )
      throw new Unsupported("a habit's log says otherwise");
    return undefined;
  }

  // The user knows better than a log that they have yet to fill in.
  const isCorrected = statements
    .filter(isTheirs)
    .some((text) =>
      read(text, history).habits.some(({ track }) =>
        reading.habits.some((habit) => habit.track === track),
      ),
    );
  let reason = "a date with nothing on it";
  for (const { first: day } of spans) {
    const entry = entryOn.get(day);
    const stating = facts.filter((fact) => datesOf(fact, today).some(({ first }) => first === day));
    const logged = isPast || stance === null ? logOn(day) : [];
    // "Did both" is told by the goal of the night before.
    const goal =
      entry?.goalOutcome === "kept" || /\b(?:goal|plan|meant)/i.test(reading.bare)
        ? entryOn.get(shiftDay(day, -1))?.goal
        : "";
    const known = senses([
      ...(entry ? entryStems(entry) : []),
      ...stemSet([goal, ...stating.map(({ text }) => text)].join(" ")),
    ]);
    if (logged.includes(false) && !isCorrected)
      reason = "a habit's log says otherwise for that date";
    else if (!isTold(known)) reason = "nothing like it on that date";
    else if (
      entry ||
      logged.includes(true) ||
      stating.length > 0 ||
      isHeard ||
      (time.kind === "day" && !/\b(?:wrote|entry)\b/.test(reading.bare))
    )
      return time.kind === "date" || told.some((stem) => known.has(stem)) ? entry : undefined;
  }
  throw new Unsupported(reason);
}
