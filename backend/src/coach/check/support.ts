import type { Track } from "@habit-coach/core/habits/track";

import { goalRecordFact } from "../gather/commitment-facts";
import { type Fact, present } from "../gather/fact";
import { habitDays, missesIn, recentDays } from "../gather/habit-days";
import { habitPeriodFact, recordFact, weekdayRecordFact } from "../gather/habit-facts";
import * as scores from "../gather/score-facts";
import { habitDetail, habitSummary } from "../gather/standing";
import { activeTracks } from "../history";
import { stemSet } from "../language/stems";
import { weekdaysIn } from "../language/wording";
import { clauseAt } from "./clauses";
import type { Evidence } from "./evidence";
import type { Figure } from "./figures";
import { untrackedIn } from "./habits";
import { nearestTo, type Reading } from "./reading";
import { type Scope, scopesOf } from "./scope";

/** "All three misses were Wednesdays" holds only if the last three were. */
function allOnFact(track: Track, count: number, weekdays: number[], today: string): Fact[] {
  const misses = missesIn(habitDays(track, today)).slice(-count);
  const holds =
    misses.length === count && misses.every(({ weekday }) => weekdays.includes(weekday));
  return holds ? [{ text: `You missed ${count} times.` }] : [];
}

function habitFacts(
  track: Track,
  figure: Figure,
  scope: Scope,
  { history, facts }: Evidence,
): Fact[] {
  const { today } = history;
  const { periods, weekdays } = scope;
  const days = habitDays(track, today);
  const whole = figure.of ?? scope.window;
  if (scope.saysAll && weekdays.length > 0 && figure.polarity === "missed") {
    return allOnFact(track, figure.value, weekdays, today);
  }
  const windows = [
    days,
    recentDays(track, today),
    ...periods.map(({ first, last }) => days.filter(({ day }) => day >= first && day <= last)),
  ];
  const general = [
    ...facts.filter(({ habitId }) => habitId === track.habit.id),
    ...habitSummary(track, history),
    ...habitDetail(track, history),
  ].filter(
    ({ text }) =>
      (scope.aboutWeekdays || weekdaysIn(text).length === 0) &&
      (scope.aboutComebacks || !text.includes(" were back ")),
  );
  if (weekdays.length > 0 && !scope.otherDays) {
    const onWeekday = weekdays.flatMap((weekday) => {
      const latest = whole > 0 ? [days.filter((day) => day.weekday === weekday).slice(-whole)] : [];
      return [...windows, ...latest].map((window) => weekdayRecordFact(track, weekday, window));
    });
    return present([
      ...onWeekday,
      ...general.filter(({ text }) => weekdaysIn(text).some((day) => weekdays.includes(day))),
    ]);
  }
  const latest =
    whole > 0 && whole <= days.length ? [recordFact(track, today, days.slice(-whole))] : [];
  if (periods.length === 0 || figure.kind.endsWith("streak")) return [...general, ...latest];
  return [
    ...periods.map((period) => habitPeriodFact(track, period, today)),
    ...general.filter(({ span }) => periods.some(({ first }) => first === span?.first)),
    ...(scope.namesItsWindow ? latest : []),
  ];
}

function scoreFacts(
  scope: Scope,
  track: Track | undefined,
  { history, facts, asked }: Evidence,
  bare: string,
): Fact[] {
  const { periods, weekdays } = scope;
  const byHabit = facts.filter(({ habitId }) => habitId && (!track || habitId === track.habit.id));
  if (
    /\b(?:on|the) (?:the )?days\b|\bdays (?:you|when|with)\b|\bwhen you\b|\bother days\b|\bwithout\b|\w+ing days\b|\bgoes with\b/i.test(
      bare,
    ) &&
    weekdays.length === 0
  )
    return byHabit;
  if (weekdays.length > 0) {
    return present([
      ...weekdays.map((weekday) => scores.weekdayScoreFact(history.entries, [weekday])),
      scores.weekdayScoreFact(history.entries, weekdays),
      scores.meanFact(history, null),
      ...asked.filter(({ text }) => weekdaysIn(text).some((day) => weekdays.includes(day))),
    ]);
  }
  if (periods.length > 0) {
    const gaps = periods.flatMap((one) =>
      [scores.periodBefore(one), ...periods].map((other) =>
        scores.comparisonFact(history, one, other),
      ),
    );
    const extremes = /\b(?:best|high|low|worst|peak)/i.test(bare)
      ? (["best", "worst"] as const)
      : [];
    return [
      ...periods.map((period) => scores.meanFact(history, period)),
      ...present(gaps).map(({ text }) => ({ text: text.replace(/ your average.*/, "") })),
      ...periods.flatMap((period) =>
        extremes.flatMap((one) => scores.extremeDayFacts(history, period, one)),
      ),
    ];
  }
  const lately =
    /\b(?:recent|lately|now|before|up|down|from|rose|fell|risen|dropped|climbed)/i.test(bare);
  const overall = facts.filter(({ habitId, span }) => !habitId && span && lately);
  return [...asked, ...overall, ...(track ? byHabit : []), scores.meanFact(history, null)];
}

function factsWithin(
  scope: Scope,
  reading: Reading,
  figure: Figure,
  evidence: Evidence,
  carried: Track | undefined,
): Fact[] {
  const { history, facts } = evidence;
  const clause = clauseAt(reading.clauses, figure.start).text;
  const subject = reading.habits.length > 0 ? clause : reading.bare;
  const ownSubject =
    /\b(?:reflect|journal(?:l?ed|l?ing)|entr(?:y|ies)|goals?|written|wrote|mention|lesson)/i.test(
      subject,
    );
  const named = (
    nearestTo(reading, figure.start, reading.habits, ({ at }) => at) ?? reading.habits[0]
  )?.track;
  if (figure.kind === "score" || figure.kind === "gap") {
    return present([
      ...scoreFacts(scope, named, evidence, reading.bare),
      ...(figure.kind === "gap" && !named ? evidence.asked : []),
      /\b(?:overall|all-time|usual)\b/i.test(clause) && scores.meanFact(history, null),
    ]);
  }

  const unbound = facts.filter(({ habitId }) => !habitId);
  const untracked = untrackedIn(clause, evidence);
  if (untracked.length > 0)
    return unbound.filter(({ text }) => untracked.some((stem) => stemSet(text).has(stem)));
  if (ownSubject) {
    const inPeriod = scope.periods.flatMap((period) =>
      present([scores.meanFact(history, period), goalRecordFact(history, period, "Then")]),
    );
    const aboutEntries = /\bentr|reflections/i.test(clause) && !/mention|about/i.test(clause);
    return aboutEntries && inPeriod.length > 0
      ? [...inPeriod, ...evidence.asked]
      : [...unbound, ...inPeriod];
  }
  if (named) return habitFacts(named, figure, scope, evidence);

  const asked = history.tracks.filter(({ habit }) =>
    evidence.asked.some(({ habitId }) => habitId === habit.id),
  );
  const likely = carried ? [carried] : asked.length > 0 ? asked : activeTracks(history);
  const isBare = figure.kind.endsWith("streak") || figure.kind === "ratio";
  if (figure.polarity === "missed")
    return likely.flatMap((track) => habitFacts(track, figure, scope, evidence));
  return [
    ...(isBare || carried
      ? unbound
      : unbound.filter((fact) => evidence.asked.includes(fact) || fact.entries?.length)),
    ...likely.flatMap((track) => habitFacts(track, figure, scope, evidence)),
  ];
}

/**
 * The facts that a figure may rest on: those about the habit, period and weekday that its sentence
 * names. `carried` is the habit that earlier sentences were about.
 */
export function factsFor(
  reading: Reading,
  figure: Figure,
  evidence: Evidence,
  carried: Track | undefined,
): Fact[] {
  return scopesOf(reading, figure, evidence).flatMap((scope) =>
    factsWithin(scope, reading, figure, evidence, carried),
  );
}
