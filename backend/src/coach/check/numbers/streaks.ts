import { type Day, dayRange, daysBetween } from "@habit-coach/core/day";
import { bestStreak, currentStreak } from "@habit-coach/core/habits/stats";

import { present } from "../../gather/fact";
import { habitDays } from "../../gather/habit-days";
import { occasions } from "../../gather/habit-facts";
import type { History } from "../../history";
import { entryStems, stemsOf } from "../../language/stems";
import { weekdaysIn } from "../../language/wording";
import type { ReportedTrack } from "../../reported";
import { habitsInHand } from "../evidence";
import { clauseAt } from "../read/clauses";
import { datesIn } from "../read/dates";
import { type Figure, says } from "../read/figures";
import { covers, DAYS_IN, lengthOf } from "../read/spans";
import { type Claim, habitsMeant, OF_THE_JOURNAL, spansGathered } from "./subjects";
import { senses } from "../read/vocabulary";

// Lengths of time: streaks, and how long anything else in the record has lasted.

interface Run {
  days: number;
  kept: boolean;
  kind: "current" | "best" | "earlier";
}

const CUES =
  /\b(?:(?<best>best|longest|peak\w*|high|ever|most|beat|ceiling|topped|as (?:many|long) as|can do|record(?! (?:shows|says|has))|all-time)|current\w*|now|today|on an?|on day|and counting|(?<!longest.*)going)\b/gi;
const PERFECT_TENSE = /\b(?:ve|have|has|been)\b/i;

function statesDays(figure: Figure, days: number): boolean {
  const length = DAYS_IN[figure.unit];
  return length ? says(figure, days / length, figure.value < 3 ? 0.35 : 0.6) : says(figure, days);
}

/** The runs of like marks, the latest first. */
function runsOf(marks: readonly boolean[]): Run[] {
  const runs: Run[] = [];
  for (const kept of marks.toReversed()) {
    if (runs.at(-1)?.kept === kept) runs.at(-1)!.days++;
    else runs.push({ days: 1, kept, kind: runs.length === 0 ? "current" : "earlier" });
  }
  return runs;
}

const keptRun = (kind: Run["kind"], days: number): Run => ({ days, kept: true, kind });
const bestOf = (runs: Run[]): Run =>
  keptRun("best", Math.max(0, ...runs.map(({ kept, days }) => (kept ? days : 0))));

function habitRuns(
  track: ReportedTrack,
  { figure, evidence, reading, words, time, spans }: Claim,
): Run[] {
  const { today } = evidence.history;
  const runsWhere = (isCounted: (day: Day, weekday: number) => boolean): Run[] =>
    runsOf(
      habitDays(track, today).flatMap(({ day, weekday, kept }) =>
        isCounted(day, weekday) ? [kept] : [],
      ),
    );
  const weekdays = /^(?:dai|)$/.test(figure.unit) ? [] : weekdaysIn(words);
  if (weekdays.length > 0) return runsWhere((_, weekday) => weekdays.includes(weekday)).slice(0, 3);
  const asked = evidence.asked.filter(({ text }) => text.includes("streak"));
  const bestWithin = (spans ?? spansGathered(asked, track)).map((span) =>
    bestOf(runsWhere((day) => covers(span, day))),
  );
  const isBounded =
    time?.kind === "stretch" &&
    /^(?:in|from|between|during)$/i.test(
      /(\w+) $/.exec(reading.bare.slice(0, time.start))?.[1] ?? "",
    );
  return [
    keptRun("current", track.reported?.currentStreak ?? currentStreak(track, today)),
    ...(isBounded ? [] : [keptRun("best", track.reported?.bestStreak ?? bestStreak(track, today))]),
    ...(track.reported ? [] : runsWhere(() => true).slice(0, 3)),
    ...bestWithin,
  ];
}

function reflectionRuns({ entries, entryOn, today }: History): Run[] {
  const nights = dayRange(entries[0]?.date ?? today, today).filter(
    (day) => day < today || entryOn.has(day),
  );
  const runs = runsOf(nights.map((day) => entryOn.has(day)));
  return [keptRun("current", runs[0]?.kept ? runs[0].days : 0), bestOf(runs)];
}

/** Which streak the words around a number point to. */
function kindsMeant({ figure, reading, words, context, isPast }: Claim): Run["kind"][] {
  const at = figure.start - clauseAt(reading.clauses, figure).start;
  const cues = [...words.matchAll(CUES)];
  const cue = cues.findLast(({ index }) => index < at) ?? cues[0];
  if (cue) return [cue.groups!.best ? "best" : "current"];
  const isOver =
    (isPast && !PERFECT_TENSE.test(words)) ||
    /\b(?:before|once|previous\w*|earlier|reached|in the past(?! \w))\b/i.test(words);
  if (isOver) return ["current", "best", "earlier"];
  // "(record: 5)" labels a number of its own.
  const [, beside = ""] = context;
  if (beside.endsWith(":"))
    return [at < figure.start && /\b(?:best|longest|record)\b/i.test(beside) ? "best" : "current"];
  return /^\D*\b(?:best|longest|record)\b\D*$/i.test(beside) ? ["current", "best"] : ["current"];
}

export function isStreak(claim: Claim): boolean {
  const { figure, evidence, words, context, side, tracks, told, thread, isHabitBound } = claim;
  const isOfEntries = OF_THE_JOURNAL.test(tracks.length > 0 ? words : context.join(" "));
  const isOfAnything =
    tracks.length === 0 && told.length === 0 && habitsInHand(evidence, thread).length !== 1;
  const isOfMisses = side === "missed" && !/\bwithout (?:one|it|any)\b/.test(words);
  const runs = [
    ...(isOfEntries && !isHabitBound ? [] : habitsMeant(claim)).flatMap((track) =>
      habitRuns(track, claim),
    ),
    ...(isOfEntries || isOfAnything ? reflectionRuns(evidence.history) : []),
  ].filter(({ kept }) => kept !== isOfMisses || (kept && /\bstreak/i.test(words)));
  const lengths = (...kinds: Run["kind"][]): number[] =>
    runs.flatMap(({ kind, days }) => (kinds.includes(kind) ? [days] : []));

  if (/^(?: \w+)? (?:short|shy|more|away|behind|off|from|fewer|to go)\b/i.test(figure.after)) {
    return lengths("best").some((best) =>
      lengths("current").some((now) => [0, 1].includes(figure.value - (best - now))),
    );
  }
  const mayBeNext =
    /\b(?:would|will|ll|makes?|could|goes|becomes)\b/i.test(words) &&
    !/\byour\b[^,]*$(?<! to )|\bthe $/i.test(figure.before);
  return lengths(...kindsMeant(claim)).some(
    (days) => statesDays(figure, days) || (mayBeNext && figure.value === days + 1),
  );
}

/** The days from which a length of time could be counted. */
function startsMeant(claim: Claim, isSince: boolean): Day[] {
  const { figure, evidence, told, tracks, side, words } = claim;
  const { today, entries } = evidence.history;
  const habits = habitsMeant(claim);
  const subject = [...told, ...senses(stemsOf(figure.after).filter((stem) => /\d/.test(stem)))];
  // "Nearly three months of this" counts from whichever entry the model has in mind.
  const isLoose = figure.hedge !== null && figure.unit === "month" && tracks.length === 0;
  const alike = evidence.entries.filter(
    (entry) => isLoose || subject.some((stem) => senses(entryStems(entry)).has(stem)),
  );
  const beginnings =
    told.length > 0 && tracks.length === 0
      ? []
      : [entries[0]?.date, ...habits.map(({ start }) => start)];
  const latest = habits.map((track) =>
    occasions(track, /miss|skip|slip/i.test(words) || track.habit.kind === "dont", today).at(-1),
  );
  return present([
    ...alike.map(({ date }) => date),
    ...beginnings,
    ...(isSince || side === "missed" ? latest : []),
  ]);
}

/** "For three months", "in 12 weeks". Null if the number need not be a length of time. */
export function isDuration(claim: Claim): boolean | null {
  const { figure, reading, evidence, pointedTo, thread, tracks, words, isPast } = claim;
  const { form, unit, before, after } = figure;
  if (form !== "plain" || !/^(?:dai|week|month|year)$/.test(unit) || /\bon $/i.test(before))
    return null;
  const isFor = /\bfor(?: \w+)? $/i.test(before);
  const isSince =
    /\btook(?: \w+)? $/.test(before) ||
    /^ \w+ (?:since(?! ¤)|after|before|later|earlier|away(?! from))\b/.test(after);
  const isWindow =
    /\b(?:in|over|across|within|of|last|past|previous|first)(?: \w+)? $/i.test(before) ||
    after.startsWith("-");
  if (unit === "dai" && !isFor && !isSince && !isWindow) return null;
  const isUnbroken = isFor || (isWindow && /n['’]t (?:miss|skip|slip)/.test(words));
  if (tracks.length > 0 && isUnbroken && isStreak(claim)) return true;

  const dated = [...pointedTo, ...thread.entries].map(({ date }) => date);
  const lengths = [
    ...[...dated, ...startsMeant(claim, isSince)].flatMap((start) =>
      [evidence.history.today, ...dated].map((end) => Math.abs(daysBetween(start, end))),
    ),
    ...(isWindow ? present(evidence.facts.map(({ span }) => span && lengthOf(span))) : []),
    ...[...reading.times, ...datesIn(evidence.messages.join(" "), evidence.history.today)].flatMap(
      ({ kind, otherYears }) =>
        kind === "date" && otherYears[0]
          ? [daysBetween(evidence.history.today, otherYears[0].first)]
          : [],
    ),
    // "73 days, more than ten weeks."
    ...reading.figures.flatMap((other) =>
      other.unit === "dai" && unit !== "dai" ? [other.value] : [],
    ),
  ];
  const endedEarlier = isFor && isPast && !PERFECT_TENSE.test(words);
  if (!endedEarlier && lengths.some((days) => statesDays(figure, days))) return true;
  return isSince || (isFor && unit !== "dai") ? false : null;
}
