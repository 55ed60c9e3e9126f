import type { Day } from "@habit-coach/core/day";
import { isMet, statusOn, type Track } from "@habit-coach/core/habits/track";

import { habitDays } from "../gather/habit-days";
import { occasions } from "../gather/habit-facts";
import type { History } from "../history";
import { stemSet } from "../language/stems";
import { type Clause, sideAt } from "./read/clauses";
import { impliedSide } from "./frame";
import { nearest, within, wordIn } from "./read/places";
import { type Reading, toldIn } from "./read/reading";
import { OF_THE_JOURNAL } from "./numbers/subjects";
import { senses } from "./read/vocabulary";

const INTENDS = wordIn(
  "goal plan\\w* promis\\w+ meant want\\w* wrote said noted due scheduled start\\w* began aim\\w* to_do",
);
const LATEST = wordIn("last(?!_(?:two|three|few)) latest most_recent(?:ly)?");

function startsAStreak(track: Track, day: Day, today: Day, mayBeOver: boolean): boolean {
  const days = habitDays(track, today);
  const at = days.findIndex((one) => one.day === day);
  return (
    at !== -1 &&
    !days[at - 1]?.kept &&
    days.slice(at, mayBeOver ? at + 1 : undefined).every(({ kept }) => kept)
  );
}

function wasKept(track: Track, day: Day, { today, entryOn }: History): boolean {
  const status = statusOn(track, day, today);
  if (status === "complete" || status === "missed") return status === "complete";
  const won = senses(stemSet(entryOn.get(day)?.win ?? ""));
  return (
    (track.logs.has(day) && isMet(track, day)) ||
    [...senses(stemSet(track.habit.name))].some((stem) => won.has(stem))
  );
}

/**
 * Whether the log has a habit on that day as the clause says. Null when it says nothing of one.
 * `inHand` are the habits that it is about if the sentence names none.
 */
export function agreesWithLog(
  day: Day,
  clause: Clause,
  reading: Reading,
  history: History,
  inHand: Track[],
): boolean | null {
  const { today, entryOn } = history;
  const { text } = clause;
  const told = toldIn(reading, clause);
  const [named] = within(clause, reading.habits);
  const stated = sideAt(reading.clauses, named ?? clause);
  if (
    !named &&
    stated === "missed" &&
    OF_THE_JOURNAL.test(text) &&
    !/\bwrote (?:that|you)\b/.test(text)
  )
    return told.length > 0 ? null : !entryOn.has(day);

  function verdictOn(track: Track): boolean | null {
    if (/\bstreak (?:began|started)\b/i.test(text))
      return startsAStreak(track, day, today, /\b(?:best|longest|that)\b/i.test(text));
    const isOfTheLog =
      named ||
      (told.length === 0 &&
        /\b(?:miss|skip|slip|(?:ticked|did|done|kept|completed) (?:it\b|on ¤))/i.test(text));
    if (!isOfTheLog || INTENDS.test(text)) return null;
    const side = stated ?? impliedSide(track, text, told);
    if (LATEST.test(text) && within(clause, reading.figures).length === 0) {
      return (
        occasions(track, side ? side === "missed" : track.habit.kind === "dont", today).at(-1) ===
        day
      );
    }
    if (side !== "missed") return side && wasKept(track, day, history);
    // A habit that was not due was not done, but nor was it missed.
    return (
      statusOn(track, day, today) === "missed" || (!isMet(track, day) && /n['’]t|\bno/i.test(text))
    );
  }

  const habit = named ?? nearest(clause, reading.habits);
  const verdicts = (habit ? [habit.track] : inHand).map(verdictOn);
  return verdicts.includes(true) || (verdicts.includes(false) ? false : null);
}
