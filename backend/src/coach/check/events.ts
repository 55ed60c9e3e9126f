import { type Day, daysBetween } from "@habit-coach/core/day";
import { isMet } from "@habit-coach/core/habits/track";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { occasions } from "../gather/habit-facts";
import { extremeEntries } from "../gather/score-facts";
import { entryStems, stemSet, stemsOf } from "../language/stems";
import { isPastForm } from "../language/verbs";
import { MONTH_NAMES } from "../search/calendar";
import { clauseAt, moodAt, polarityAt } from "./clauses";
import { type DateMention, datesIn, latestPast } from "./dates";
import { type Evidence, Unsupported } from "./evidence";
import { nearestTo, type Reading } from "./reading";

/** Words that any remark about a journal may use, and that so say nothing about what happened. */
const COACH_TALK = stemSet(`write say note mention describe tell entry journal reflection record log
  day night week month morning evening time score rate give average best worst low high good bad
  great hard rough tough strong better goal lesson win plan set keep miss skip slip complete habit
  streak first last recent recently latest earlier later back look example instance like show
  notice thing something way well same similar feel make take come happen start begin since ago
  remember recall stand reread consider today yesterday point clear clearly exactly actually already pattern really think know see
  monday tuesday wednesday thursday friday saturday sunday ${MONTH_NAMES.join(" ")}`);

export const specificStems = (text: string): string[] =>
  stemsOf(text).filter((stem) => !COACH_TALK.has(stem) && !/^\d+$/.test(stem));

function checkAgainstLog(
  reading: Reading,
  date: DateMention,
  day: Day,
  evidence: Evidence,
): boolean {
  const mention =
    nearestTo(reading, date.start, reading.habits, ({ at }) => at) ?? reading.habits[0];
  if (!mention) return false;
  const { track, at } = mention;
  const clause = clauseAt(reading.clauses, at);
  if (
    /\b(?:goal|plan|promis|meant|want|wrote|said|since|week of|from|before|after|until|start|began)/i.test(
      reading.bare.slice(Math.min(clause.start, date.start), Math.max(at, date.start)),
    )
  )
    return false;
  const asVerb = isPastForm(/^\p{L}+/u.exec(reading.sentence.slice(at))?.[0] ?? "");
  const polarity =
    polarityAt(reading.clauses, at) ?? (asVerb && track.habit.kind === "do" ? "kept" : null);
  const isLatest = /\b(?:last|most recent)\b(?! (?:\d|week|month|year|night))/i.test(clause.text);
  if (!polarity && !isLatest) return false;

  const missed = polarity === "missed" || (polarity === null && track.habit.kind === "dont");
  const { today, entryOn } = evidence.history;
  const days = occasions(track, missed, today);
  const entry = entryOn.get(day);
  const toldOf =
    !missed &&
    !track.logs.has(day) &&
    entry &&
    stemsOf(track.habit.name).some((stem) => stemSet(entry.win).has(stem));
  const holds =
    isLatest && reading.dates.length === 1
      ? days.at(-1) === day
      : days.includes(day) || (!missed && track.logs.has(day) && isMet(track, day)) || toldOf;
  if (!holds) throw new Unsupported("a habit's log says otherwise for that date");
  return true;
}

/** A date that no quotation vouches for. Returns the entry that it points to, if any. */
export function checkDate(
  reading: Reading,
  date: DateMention,
  evidence: Evidence,
): Reflection | undefined {
  const { today, entryOn, entries } = evidence.history;
  const mentionedIn = (text: string): Day | undefined =>
    datesIn(text, today)
      .flatMap((other) =>
        other.hasYear ? other.days : other.days.filter((day) => day.startsWith(today.slice(0, 4))),
      )
      .find((day) => date.days.includes(day));
  const isAhead = date.days.some((day) => day >= today && daysBetween(today, day) <= 120);
  if (isAhead && moodAt(reading.clauses, date.start) !== "claim") return undefined;
  if (date.days.includes(today) && /\btoday\b/i.test(reading.bare)) return undefined;

  const facts = evidence.facts.filter(({ text }) => mentionedIn(text));
  const gathered = evidence.entries.filter((entry) => date.days.includes(entry.date));
  const day =
    (facts[0] && mentionedIn(facts[0].text)) ?? gathered[0]?.date ?? latestPast(date, today);
  if (!day) throw new Unsupported("a date that has not been");
  const entry = entryOn.get(day);
  const logged = checkAgainstLog(reading, date, day, evidence);

  const nearby = reading.bare.slice(Math.max(0, date.start - 45), date.end + 30);
  const extreme = /(?<!one of )\byour (?:very )?(best|highest|worst|lowest)\b/i.exec(nearby)?.[1];
  if (extreme && reading.dates.length === 1 && !/streak/i.test(reading.bare)) {
    const side = /best|highest/i.test(extreme) ? "best" : "worst";
    const stated = facts.some(({ text }) =>
      (side === "best" ? /best|highest/ : /lowest/).test(text),
    );
    const scope = /\b(?:recent|lately|week|month)/i.test(reading.bare)
      ? entries.filter((one) => Math.abs(daysBetween(one.date, day)) < 4)
      : entries;
    if (!stated && !extremeEntries(scope, side).some((one) => one === entry)) {
      throw new Unsupported("not the best or worst day");
    }
  }

  const usersOwn = evidence.said.some((text) => mentionedIn(text));
  const deniesIt = /\b(?:no|nothing|not)\b|n['’]t\b/i.test(reading.bare);
  if (logged || (usersOwn && (deniesIt || day > today))) return entry;
  if (!entry && facts.length === 0 && !usersOwn) throw new Unsupported("a date with nothing on it");

  const known = stemSet(facts.map(({ text }) => text).join(" "));
  const told = specificStems(
    reading.bare.split(/[;—]|, (?:so|which|but)\b/).find((part) => part.includes("§")) ?? "",
  );
  const fits = told.some((stem) => known.has(stem) || (entry && entryStems(entry).has(stem)));
  // Its figures are checked against that day, which says more than its words can.
  const scored = reading.figures.some(({ kind }) => kind === "score" || facts.length > 0);
  // A feeling may be put in other words than the entry's; an event may not.
  const isFeeling = /\b(?:was|were|felt|sounded|seemed)\b/i.test(reading.bare);
  if (
    !fits &&
    !scored &&
    (told.length >= (isFeeling ? 2 : 1) || (facts.length === 0 && gathered.length === 0))
  ) {
    throw new Unsupported("nothing like it on that date");
  }
  return entry;
}
