import type { Track } from "@habit-coach/core/habits/track";
import { contentWords } from "@habit-coach/core/words";

import type { History } from "../history";
import { habitMeant } from "../language/habit-synonyms";
import { sentencesOf } from "../language/sentences";
import { withSlipsMended, writtenOut } from "../language/spelling";
import { entryStems, stemOf, stemSet } from "../language/stems";
import { plainVerb } from "../language/verbs";
import { WEEKDAYS, weekdaysIn } from "../language/wording";
import { MONTH_NAMES, type Period } from "../search/calendar";
import { withoutPeriods } from "../search/period";
import { type Marks, marksIn } from "./marks";
import { asksAboutThePast, type Form, formOf, isAsked, isTerse } from "./question-forms";
import { compares, periodsAsked, withPlainDates } from "./question-periods";
import { type Stretch, stretchAskedIn } from "./score-facts";

/** What a message asks of the record. */
export interface Question {
  /** The part of the message that asks, or all of it when none does. */
  text: string;
  /** Null when the message is not a question about the past. */
  form: Form | null;
  periods: Period[];
  /** The first two periods are to be set against each other. */
  compares: boolean;
  track: Track | undefined;
  /** About the misses or slips of a habit, not the days it was kept. */
  missed: boolean;
  aboutWriting: boolean;
  weekdays: number[];
  /** The "month" of "my best month". */
  stretch: Stretch | undefined;
  marks: Marks | null;
  /** The words that name its subject, other than a habit. */
  terms: string[];
}

const ABOUT_MISSES = /\b(?:miss|skip|slip|fail|br[eo]a?ke?|lapse|relapse|forg[eo]t|not\b|didn't)/i;
const ABOUT_KEEPING =
  /\b(?:keep|kept|avoid|stick|stuck|manage|resist|without|free|clean|sober|stay|not\b|succe)/i;
const ABOUT_WRITING =
  /\b(?:writ|wrote|mention|talk(?:ed)? about|sa(?:y|id) |entr(?:y|ies)|(?:comes?|came|crops?|brought|bring|shows?) up|appear|journal|diary)/i;
const NAMES_THE_JOURNAL = /\b(?:my (?:journal|diary)|entry|entries|mention|wrote|written)/i;
const ABOUT_AN_EFFECT =
  /\b(?:better|worse|happier|higher|lower|scores?|average|mood)\b.*\b(?:when|if|after|days(?: that)?) I\b|\b(?:affect|effect|impact|difference|mood|help(?:s|ing)?(?: me)?\W*$|\b(?:does|do|is)\b.*\bmak(?:es?|ing) (?:me|my)|cause)/i;

/** The words that any question might be built from, whatever it is about. */
const FRAME_WORDS =
  `last first time times often many frequently regularly number write wrote written
  mention mentioned talk say note record journal diary entry entries reflection reflect day days night
  week weekday weekend month year date today yesterday tomorrow ago since past previous recent recently
  lately latest earliest oldest newest long far total altogether overall best worst highest lowest
  happiest hardest toughest strongest weakest average mean score rate rating compare comparison versus vs
  better worse streak row current longest tell remind show list give summarise summarize summary recap
  remember know happen happened anything something thing things come miss skip slip fail complete
  completion log keep manage habit goal lesson win learn set please thanks hey ok okay roughly exactly
  actually usually during between around back spring summer autumn winter quote words percent point make
  count tally search find look check wonder forget recall want need good bad well typical typically high
  low peak highlight greatest roughest darkest unhappiest saddest share proportion consecutive fare
  percentage consistent consistently think like whole tend scheduled early late never always break
  appear bring brought crop pop pull dig curious idea separate different occasion across throughout
  review detailed guess enough sure pretty take course feature figure turn whereabouts whether mind able possible moment least
  calendar general generally approximately stage take within now right quick question mood happier less improve used usual anywhere somewhere else
  ${MONTH_NAMES.join(" ")} jan mar jun ${WEEKDAYS.join(" ")}
  two three four five six seven eight nine ten twelve few couple`.toLowerCase();
const FRAME = stemSet(FRAME_WORDS);
const OFTEN_MISTYPED = [
  ..."when what how did the about which many".split(" "),
  ...FRAME_WORDS.split(/\s+/).filter(({ length }) => length > 3),
];

/** The message as it was meant, with shorthand written out and typing slips mended. */
export function respelled(message: string, { tracks, entries }: History): string {
  const habitWords = tracks.flatMap(({ habit }) => contentWords(habit.name));
  const isKnown = (word: string): boolean =>
    FRAME.has(stemOf(word)) ||
    plainVerb(word) !== null ||
    contentWords(word).length === 0 ||
    habitWords.some((one) => stemOf(one) === stemOf(word)) ||
    entries.some((entry) => entryStems(entry).has(stemOf(word)));
  return withSlipsMended(writtenOut(message), [...OFTEN_MISTYPED, ...habitWords], isKnown);
}

function formFor(
  text: string,
  { track, periods }: Pick<Question, "track" | "periods">,
): Form | null {
  const worded = formOf(text);
  const [period] = periods;
  const isAStretch = period !== undefined && period.first !== period.last;
  if (asksAboutThePast(text)) {
    // "Why am I always tired on Thursdays?" is not answered by Thursday's average.
    if (worded === "weekday" && /^why\b.*\bI\b/i.test(text)) return null;
    if (periods.length > 1 && /\b(?:happier|better|worse)\b/i.test(text)) return "mean";
    if (track && ABOUT_AN_EFFECT.test(text)) return "effect";
    // A question about a stretch of the past is one for the record, however it is put.
    const looksBack =
      (isAStretch && !/\bthis week\b/i.test(text)) ||
      NAMES_THE_JOURNAL.test(text) ||
      (track && /^(?:am I|is my|are my)\b/i.test(text));
    return worded ?? (looksBack ? "recall" : null);
  }
  if (!isTerse(text)) return null;
  const namesAFigure =
    /\b(?:streaks?|average|scores?|count|tally|total|number|mentions?|entry|entries|vs|versus|date|longest)\b|\b(?:\w+st|top) (?:\w+ )?(?:day|week|month|year|habit|time)\b/i;
  if (worded && (namesAFigure.test(text) || (track && /^(?:last|first|most) /i.test(text))))
    return worded;
  return track && isAStretch && period.label.search(/week/) < 0 ? "count" : null;
}

function readPart(part: string, { tracks, today }: History): Question {
  const text = withPlainDates(part, today);
  const habit = habitMeant(text, tracks);
  const track = habit?.track;
  const periods = periodsAsked(text, today);
  const undated = periods.length > 0 ? withoutPeriods(text, today) : text;
  const marks = track ? null : marksIn(periods.length > 0 ? undated : text);
  const isOfTheFrame = (word: string): boolean =>
    FRAME.has(stemOf(word)) ||
    Boolean(habit?.stems.has(stemOf(word))) ||
    (marks !== null &&
      /^(?:\d+s?|under|below|above|least|higher|lower|perfect|great|rough|awful|terrible)$/.test(
        word,
      ));
  return {
    text,
    form: formFor(text, { track, periods }),
    track,
    periods,
    compares: periods.length > 1 && (compares(text) || /\bor\b|improv/i.test(text)),
    missed:
      track?.habit.kind === "dont"
        ? !ABOUT_KEEPING.test(text) || /\b(?:slip|fail|lapse|cave)/i.test(text)
        : ABOUT_MISSES.test(text),
    aboutWriting: ABOUT_WRITING.test(text),
    weekdays: /\bweekends\b/i.test(text) ? [6, 0] : weekdaysIn(text),
    stretch: stretchAskedIn(text),
    marks,
    terms: [...new Set(contentWords(undated))].filter((word) => !isOfTheFrame(word)),
  };
}

const NEW_QUESTION =
  /(?:[,;:]| -| —|,? (?:and|also|but|plus)) (?=(?:how|when|what|which|did|have|can you|could you|do you)\b(?! (?:I|it|he|she|we|they)\b(?<!(?:did|have) \w+)))(?!(?<=, )which (?:is|was|means|meant|makes|made)\b[^?]*$)/i;
const MOST_PARTS = 8;

export const hasASubject = ({ track, terms }: Question): boolean =>
  Boolean(track) || terms.length > 0;

/** The message part by part, so that a preamble or a second question does not blur the first. */
export function readParts(message: string, history: History): Question[] {
  const parts = sentencesOf(message.replace(/(?<=\p{Ll}{3}[.!]) (?=\p{Ll})/gu, "\n"))
    .flatMap((sentence) => sentence.split(NEW_QUESTION))
    .slice(-MOST_PARTS)
    .map((part) => readPart(part, history));
  if (parts.length === 1) return parts;
  const asking = parts.filter(({ form, text }) => form && isAsked(text));
  const [only] = asking;
  // "In November, which day scored least?" and "Chess: how often?" are single questions.
  const completesIt = (part: Question): boolean =>
    !asking.includes(part) &&
    ((only!.periods.length === 0 && part.periods.some(({ first }) => first < history.today)) ||
      (!hasASubject(only!) && (part.track !== undefined || part.form !== null)));
  if (only && (asking.length > 1 || !parts.some(completesIt))) return parts;
  const whole = readPart(message, history);
  return [{ ...whole, form: whole.form ?? (only ? formOf(whole.text) : null) }];
}
