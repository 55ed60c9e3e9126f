import type { Track } from "@habit-coach/core/habits/track";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { present, type Span } from "../../gather/fact";
import { activeTracks } from "../../history";
import { type Evidence, habitsInHand, type Thread } from "../evidence";
import { type Figure, figuresIn } from "../read/figures";
import type { Frame } from "../frame";
import { wordIn } from "../read/places";
import type { Reading } from "../read/reading";
import { allTime, shifted, spansBefore } from "../read/spans";
import { ACTIVITIES } from "../read/vocabulary";
import { bothSides, statesTally } from "./tallies";

/** A number that needs grounds, with all that its sentence says of it. */
export interface Claim extends Frame {
  figure: Figure;
  reading: Reading;
  evidence: Evidence;
  thread: Thread;
  /** The entries that the sentence quotes or dates. */
  pointedTo: Reflection[];
  /** Spans that the sentence, the reply or the question has named. */
  mentioned: Span[];
  isPast: boolean;
}

export const OF_THE_JOURNAL = wordIn(`entr(?:y|ies) reflect\\w* journal(?:l?ed|l?ing)
  check(?:ed)?[_-]ins? (?:wrote|written|writing)(?!_about)`);
export const OF_SOMETHING_WRITTEN = wordIn(`goals? commitments? intentions? mention\\w*
  (?:wrote|written)(?=_about|_["“]) lessons? plans?`);
const EARLIER = wordIn("before previous prior earlier preceding");

/** A number with no habit named is about the habit in hand, unless its clause is about something else. */
export function habitsMeant({
  figure,
  reading,
  tracks,
  told,
  words,
  side,
  thread,
  evidence,
}: Claim): Track[] {
  if (told.some((stem) => ACTIVITIES.has(stem))) return [];
  if (tracks.length > 0) return tracks;
  if (/\b(?:low|bad|rough|hard|tough|great|happy) days\b/.test(words)) return [];
  // A ratio, a share or a large count is seldom right by chance, so it needs less to tie it to a habit.
  const isTelling =
    figure.form === "percent"
      ? figure.value % 5 !== 0 || told.length === 0
      : figure.form !== "plain" || figure.value > 31;
  const isOfTheLog = side !== null || /streak|best|record/i.test(words);
  if (
    (told.length > Number(isOfTheLog) && !isTelling) ||
    OF_THE_JOURNAL.test(words) ||
    OF_SOMETHING_WRITTEN.test(figure.unit ? words : reading.bare)
  )
    return [];
  const inHand = [
    ...habitsInHand(evidence, thread),
    ...(isTelling ? habitsInHand(evidence, {}) : []),
  ];
  const isOfAnyHabit = told.length === 0 && (isOfTheLog || (isTelling && !/\byou\b/i.test(words)));
  const possible = [
    ...new Set(inHand.length === 0 && isOfAnyHabit ? activeTracks(evidence.history) : inHand),
  ];
  // Among several habits any share turns up somewhere, so it must be one that a fact gives.
  const hasTheShare = ({ habit }: Track): boolean =>
    evidence.facts
      .filter(({ habitId }) => habitId === habit.id)
      .flatMap(({ text }) => figuresIn(text))
      .some(
        ({ value, of }) =>
          of && bothSides(value, of).some((tally) => statesTally(figure, null, tally)),
      );
  return figure.form === "percent" && possible.length > 2 ? possible.filter(hasTheShare) : possible;
}

/** The spans that a number may cover: the one that it names, or else any that is in play. */
export function spansMeant(
  { spans, mentioned, words, compares, evidence }: Claim,
  gathered: Span[],
): Span[] {
  // "The last 7 days" may or may not count today, until a fact settles it.
  const isGathered = (span: Span): boolean =>
    gathered.some(({ first, last }) => first === span.first && last === span.last);
  const isMeant = (span: Span): boolean => isGathered(span) || !isGathered(shifted(span, 1));
  if (spans) return spans.filter(isMeant);
  const inPlay = [...mentioned.filter(isMeant), ...gathered];
  const earlier = compares || EARLIER.test(words) ? inPlay.flatMap(spansBefore) : [];
  return [allTime(evidence.history.today), ...inPlay, ...earlier];
}

/** The spans of the facts about one habit, or about none. */
export const spansGathered = (facts: Evidence["facts"], track?: Track): Span[] =>
  present(facts.map(({ habitId, span }) => habitId === track?.habit.id && span));
