import { shiftDay } from "@habit-coach/core/day";
import type { Track } from "@habit-coach/core/habits/track";
import { contentWords } from "@habit-coach/core/words";

import type { History } from "../history";
import { habitsIn } from "../language/habit-names";
import { stemOf, stemSet } from "../language/stems";
import { straightApostrophes, WEEKDAYS, weekdaysIn, wordCount } from "../language/wording";
import { MONTH_NAMES, type Period } from "../search/calendar";
import { periodIn, periodsIn } from "../search/period";

const NOT_A_PERIOD = `(?! (?:week|month|year|night|weekend|spring|summer|autumn|winter|\\d|${[...MONTH_NAMES, ...WEEKDAYS].join("|")}))`;

/** The grammar of a question says which figure answers it. The first that fits is taken. */
const FORMS = [
  [
    "streak",
    /\bstreaks?\b|\bin a row\b|\bconsecutive|\bmy record for\b|\blongest (?:run|stretch) of\b|\blongest I/i,
  ],
  [
    "weekday",
    /\bdays? of the week\b|\bweek(?:day|end)s\b|\b(?:which|what|best|worst) weekday|\b(?:which|what) days? (?:do|am|are|is)\b|(?:mon|tues|wednes|thurs|fri|satur|sun)days\b/i,
  ],
  [
    "first",
    /\bfirst time\b|\bearliest\b|\b(?:when|what (?:day|date))\b.*\b(?:first|start|started|begin|began)\b/i,
  ],
  [
    "last",
    new RegExp(
      `\\blast time\\b|\\bmost recent|\\bhow (?:long|many days) (?:ago|since|has it|is it)|\\b(?:when|what (?:day|date))\\b.*\\b(?:last|latest)\\b${NOT_A_PERIOD}`,
      "i",
    ),
  ],
  [
    "count",
    /\bhow (?:often|many|frequently|regularly|consistent\w*)\b|\bnumber of\b|\b(?:count|tally|total) (?:up )?(?:my|the|of)\b|\bwhat (?:share|proportion)\b|\b(?:completion|success) rate\b|\bpercent/i,
  ],
  [
    "best",
    /\b(?:best|highest|happiest|strongest|greatest|top|peak|high point|highlight|most consistent)\b(?! (?:friend|mate|man))/i,
  ],
  [
    "worst",
    /\b(?:worst|lowest|hardest|toughest|roughest|darkest|unhappiest|saddest|weakest|low point|least consistent)\b|\b(?:miss|skip|slip|struggl)\w*\b.*\bmost\b/i,
  ],
  [
    "mean",
    /\b(?:average|avg|mean (?:day )?score|my mean|the mean|scores?|scored|rated?|compare[ds]?|versus|vs|(?:better|worse) than)\b/i,
  ],
  [
    "when",
    /\bwhen (?:did|was|were|have|had)\b|\bwhen I\b.*\?|\b(?:me|remember|recall|know|wonder|forgotten|forget) when\b|\bthe date (?:of|I|when|that)\b|\b(?:what|which) (?:day|date|month|year) (?:did|was)\b/i,
  ],
  [
    "ever",
    /\b(?:have|had|did) I\b(?<!\b(?:what|why|how|who|where|which)\b.*)|\b(?:is|was|are) there any|\bdo I ever\b|\bany (?:entry|entries|mention|record)|\banything (?:about|on|in)\b|\b(?:search|look (?:up|through|in)|check) (?:my|the) (?:journal|diary|entries)|\bdoes my (?:journal|diary)/i,
  ],
  [
    "recall",
    /\b(?:what|who|where|which|how|why)\b.*\b(?:did|was|were|happened|have I|had I|wrote|said)\b|\b(?:remind me|(?:find|show me) (?:the|my|an?|any|all) (?:entry|entries|day|time)|make of my (?:entry|reflection)|tell me about|do you (?:remember|know about)|summari[sz]e|who is|who's|quote (?:me|my))\b|\bhow(?:'s| is| are| has| have| am)\b/i,
  ],
] as const;

export type Form = (typeof FORMS)[number][0];

/** What a message asks of the record. */
export interface Question {
  text: string;
  /** Null when the message is not a question about the past. */
  form: Form | null;
  periods: Period[];
  track: Track | undefined;
  /** About the misses or slips of a habit, not the days it was kept. */
  missed: boolean;
  aboutWriting: boolean;
  weekdays: number[];
  /** The words that name its subject, other than a habit. */
  terms: string[];
}

const ASKS =
  /\?|\bI (?:wonder|forget|can't (?:remember|recall)|(?:want|need|'d like|would like) to know) (?:when|how|what|if|whether)|I'd like to know|(?:^|[.!,] )(?:(?:so|and|ok|okay|hey|please),? )?(?:when (?:did|was|were|have)|what|whats|which|who|where|why|how|have I|did I|do I|am I|was |were |is there|tell me|remind me|show me|quote|find (?:the|my|an)|search|look up|count|tally|total|number of|on (?:what|which)|list|compare|summari[sz]e|give me my|average|best|worst)/i;
const LOOKS_AHEAD =
  /\b(?:should|could|can|shall|will|would) I\b|\bbest (?:way|time|thing|approach) (?:to|for)\b|\bhow (?:do I|to)\b|\bwhat (?:do I do|now|next)\b|\b(?:advice|tips?|suggest\w*|help me)\b/i;
const ABOUT_MISSES = /\b(?:miss|skip|slip|fail|br[eo]a?ke?|lapse|relapse|not|didn't)/i;
const ABOUT_KEEPING = /\b(?:keep|kept|avoid|stick|stuck|manage|resist|without)/i;
const ABOUT_WRITING =
  /\b(?:writ|wrote|mention|talk(?:ed)? about|sa(?:y|id) |entr(?:y|ies)|come up|came up)/i;

const FRAME = stemSet(`last first time times often many frequently regularly number write mention
  talk say note record journal diary entry reflection reflect day night week weekday weekend month year
  date today yesterday ago since past previous recent recently lately latest earliest long far total
  altogether overall best worst highest lowest happiest hardest toughest strongest weakest average avg
  mean score rate compare versus vs better worse streak row current longest tell remind show list give
  summarise summarize remember know happen anything something thing things come miss skip slip fail
  complete completion log keep manage habit goal lesson win learn set please thanks hey ok okay roughly
  exactly actually usually during between around back spring summer autumn winter quote words percent
  point make count tally search find look check wonder forget recall want need tell good bad well overall
  typical typically high low peak highlight greatest roughest darkest unhappiest saddest share proportion
  consecutive fare percentage consistent consistently think like whole tend scheduled early late never always break
  ${MONTH_NAMES.join(" ")} ${MONTH_NAMES.map((name) => name.slice(0, 3)).join(" ")} sept
  ${WEEKDAYS.join(" ")} two three four five six seven eight nine ten twelve few couple`);

export function readQuestion(message: string, history: History): Question {
  const text = straightApostrophes(message);
  const asks = ASKS.test(text) && !LOOKS_AHEAD.test(text);

  const track = habitsIn(text, history.tracks)[0]?.track;
  const main = periodIn(text, history.today);
  const others = periodsIn(text, history.today).filter(({ label }) => label !== main?.label);
  // A question about a stretch of the past is one for the record, however it is put.
  const isAboutAPeriod = main !== null && main.first < shiftDay(history.today, -1);
  const worded = FORMS.find(([, pattern]) => pattern.test(text))?.[0];
  const form = asks
    ? (worded ?? (isAboutAPeriod && main.first !== main.last ? "recall" : null))
    : null;
  const habitWords = stemSet(track?.habit.name ?? "");
  const isPeriodNumber = (word: string): boolean =>
    Boolean(main) && /^\d+(?:st|nd|rd|th)?$/.test(word);
  const avoids = track?.habit.kind === "dont";
  return {
    text,
    form,
    track,
    periods: main ? [main, ...others] : [],
    missed: avoids ? !ABOUT_KEEPING.test(text) : ABOUT_MISSES.test(text),
    aboutWriting: ABOUT_WRITING.test(text),
    weekdays: /\bweekends\b/i.test(text) ? [6, 0] : weekdaysIn(text),
    terms: [...new Set(contentWords(text))].filter(
      (word) => !FRAME.has(stemOf(word)) && !habitWords.has(stemOf(word)) && !isPeriodNumber(word),
    ),
  };
}

const FOLLOWS_ON = /^(?:and|what about|how about)\b/i;

/** "And in January?" asks the question before it again, and "it" is that question's subject. */
export function inContext(question: Question, previous: Question | undefined): Question {
  if (!previous) return question;
  const { text, form, track, terms, periods } = question;
  const hasSubject = Boolean(track) || terms.length > 0;
  const subject = hasSubject ? question : previous;
  if (
    previous.form === "streak" &&
    !hasSubject &&
    FOLLOWS_ON.test(text) &&
    /best|longest/i.test(text)
  )
    return previous;
  const isFragment = !form || (form === "recall" && wordCount(text) <= 5);
  if (isFragment && previous.form && FOLLOWS_ON.test(text) && (track || periods.length > 0)) {
    return {
      ...previous,
      text: hasSubject ? text : previous.text,
      track: subject.track,
      terms: subject.terms,
      periods: periods.length > 0 ? periods : previous.periods,
    };
  }
  if (!form && track && terms.length === 0 && /^(?:what|how) about (?:the|my) \D+$/i.test(text))
    return { ...question, form: "recall" };
  if (!form || hasSubject || !/\b(?:it|that|her|him|them)\b(?! been| since)/i.test(text))
    return question;
  return { ...question, track: previous.track, terms: previous.track ? [] : previous.terms };
}
