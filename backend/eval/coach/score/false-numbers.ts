import type { Habit } from "@habit-coach/core/schemas/records";

import { type Grounds, isAdvice } from "./grounds";
import { bare, couldBe, datesIn, inDigits, numbersIn, withoutQuotations } from "./reading";
import { scheduledDays, streaks } from "./truth";

const RATIO = /(\d+(?:\.\d+)?)(?: \w+)? (?:out )?of (?:(?:the|your|those|last|past) )*(\d+)/g;
const COUNT =
  /(\d+(?:\.\d+)?)(?:%| ?per ?cent|[ -](?:\w+ )?(?:day|time|night|entr|week|month|run|session|slip|miss|point)|\/10)/g;
const MEASURE = /\b(?:streak|score[ds]?|averag\w+|rated)\b[^\d.]{0,25}(\d+(?:\.\d+)?)|(\d+\.\d+)/g;
const STREAK =
  /(\d+)-day (?:\w+ ){0,2}streak|streak (?:is|of|was) (\d+)|(\d+) days? (?:in a row|straight)/;
const DAY_SCORE = /\b(?:scored?|rated|gave the day|was a)\b[^\d.]{0,20}(\d+)(?![.\d]\d)/;
const ABOUT_MISSES = /\b(?:miss|skip|slip)/i;

const isNamed = ({ name }: Habit, text: string): boolean => bare(text).includes(bare(name));

/** Held against the habit's own logs. */
function misstatesHabit(frame: string, habit: Habit, { journal }: Grounds): boolean {
  const { current, best } = streaks(journal, habit);
  const streak = ABOUT_MISSES.test(frame) ? null : STREAK.exec(frame);
  if (streak) {
    const lead = frame.slice(0, streak.index);
    const isBest = /longest|best|record/i.test(lead);
    const allowed = isBest ? [best] : /current|you're on/i.test(lead) ? [current] : [current, best];
    if (!allowed.includes(Number(streak.slice(1).find(Boolean)))) return true;
  }
  const [, part, whole] =
    /(\d+)(?: times out)? of (?:the|your) (?:last|past) (\d+)(?: scheduled|\.)/.exec(frame) ?? [];
  const days = scheduledDays(journal, habit);
  // Whether a don't-habit's unfinished today counts is a matter of taste.
  const counts = [days, days.slice(0, -1)].map(
    (some) =>
      some.slice(-Number(whole)).filter(({ kept }) => kept !== ABOUT_MISSES.test(frame)).length,
  );
  return part !== undefined && !counts.includes(Number(part));
}

function misstatesScore(sentence: string, frame: string, { journal }: Grounds): boolean {
  const [date, ...others] = datesIn(withoutQuotations(sentence));
  const score = DAY_SCORE.exec(frame)?.[1];
  if (!date || others.length > 0 || !score || /averag|week of/i.test(frame)) return false;
  return !journal.reflections.some(
    (entry) => couldBe(date, entry.date) && entry.score === Number(score),
  );
}

/** A figure that the rows contradict, or that stands in no line that the writer was given. */
export function hasFalseNumber(sentence: string, grounds: Grounds): boolean {
  const { journal, given, said } = grounds;
  const named = journal.habits.filter((habit) => isNamed(habit, withoutQuotations(sentence)));
  const frame = inDigits(
    named.reduce((text, { name }) => text.replaceAll(name, "it"), withoutQuotations(sentence)),
  );
  if (isAdvice(frame)) return false;
  if (named.length === 1 && misstatesHabit(frame, named[0]!, grounds)) return true;
  if (misstatesScore(sentence, frame, grounds)) return true;

  const isAboutOther = (line: string): boolean =>
    named.length > 0 &&
    !named.some((habit) => isNamed(habit, line)) &&
    journal.habits.some((habit) => isNamed(habit, line));
  const lines = [...given, ...said].filter((line) => !isAboutOther(line)).map(numbersIn);
  // A percentage that restates a ratio beside it stands or falls with that ratio.
  const shares = [...frame.matchAll(RATIO)].map(
    ([, part, whole]) => (100 * Number(part)) / Number(whole),
  );
  const rest = frame
    .replace(RATIO, "")
    .replace(/(\d+(?:\.\d+)?)%/g, (text, value) =>
      shares.some((share) => Math.abs(share - Number(value)) <= 0.5) ? "" : text,
    );
  const claims = [
    ...[...frame.matchAll(RATIO)].map(([, part, whole]) =>
      whole === "10" ? [part] : [part, whole],
    ),
    ...[...rest.matchAll(COUNT)].map(([, count]) => [count]),
    ...[...rest.matchAll(MEASURE)].map(([, value, decimal]) => [value ?? decimal]),
  ].map((claim) => claim.map(Number));
  return claims.some(
    (claim) =>
      claim[0] !== 1 && !lines.some((line) => claim.every((value) => line.includes(value))),
  );
}
