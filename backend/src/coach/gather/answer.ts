import { daysBetween } from "@habit-coach/core/day";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { activeTracks, type History } from "../history";
import { excerptOf, type Field, FIELDS } from "../language/excerpt";
import { habitsIn } from "../language/habit-names";
import { nounOf } from "../language/habit-wording";
import { stemOf, stemSet } from "../language/stems";
import { capitalised, counted, during, entriesCounted, listed, sayDay } from "../language/wording";
import type { Period } from "../search/calendar";
import { goalRecordFact, unkeptGoalFacts } from "./commitment-facts";
import { type Fact, present, quoted, quoteFact } from "./fact";
import type { Found } from "./gather";
import { habitAnswer } from "./habit-answer";
import { weakestFirst } from "./habit-days";
import * as habits from "./habit-facts";
import { marksFacts } from "./marks";
import type { Question } from "./question";
import * as scores from "./score-facts";
import { reflectionStreakFact } from "./standing";
import { rankedDayFacts, tellingExcerpts } from "./ranked-days";
import { isWrittenOf, namesAThing } from "./topic";
import { topicFacts } from "./topic-facts";

/** Words that leave a question about a habit a question about its log. */
const ABOUT_THE_LOG = stemSet(`use stick avoid resist lapse relapse give cave success successful
  progress start begin take eat drink order finish hit target session tick check without free stay
  clean meet reach fit practice practise run stretch spell`);

const fieldsAskedFor = (text: string): Field[] =>
  FIELDS.filter((field) =>
    new RegExp(`\\b${field === "lesson" ? "(?:lesson|learn)" : field}(?:s|t|ed)?\\b`, "i").test(
      text,
    ),
  );

function dayFacts(history: History, entry: Reflection, asked: string): Fact[] {
  const fields = fieldsAskedFor(asked);
  const excerpts = present((fields.length ? fields : FIELDS).map((one) => excerptOf(entry, [one])));
  const parts = [`you scored the day ${entry.score}`, ...excerpts.map(quoted)];
  return [{ text: `On ${sayDay(entry.date, history.today)} ${listed(parts)}.`, entries: [entry] }];
}

function periodAnswer(history: History, question: Question, period: Period): Fact[] {
  const { form, text } = question;
  const entries = scores.entriesIn(history, period);
  if (question.periods.every(({ first, last }) => first === last)) {
    return question.periods.slice(0, 2).flatMap((day) => {
      const entry = history.entryOn.get(day.first);
      return entry ? dayFacts(history, entry, text) : [scores.meanFact(history, day)];
    });
  }
  if (entries.length === 0) return [scores.meanFact(history, period)];
  const fields = fieldsAskedFor(text);
  const asksWhat = fields.length > 0 || /^what\b.*\b(?:writ|wrote|do|doing|up to)\b/i.test(text);
  if (asksWhat && form === "recall") {
    const excerpts = present(entries.map((entry) => excerptOf(entry, fields[0] ? fields : FIELDS)));
    const spread = new Set([0, Math.floor(excerpts.length / 2), excerpts.length - 1]);
    const shown = excerpts.filter((_, at) => spread.has(at));
    const quotes = shown.map((excerpt) => quoteFact(excerpt, history.today));
    return [scores.meanFact(history, period), ...quotes];
  }
  if (form === "count" && /\b(?:entr|reflect|journal|writ|wrote)/i.test(text)) {
    const when = capitalised(during(period, history.today));
    const nights = daysBetween(period.first, period.last) + 1;
    return [
      {
        text: `${when} you wrote ${entriesCounted(entries.length)}, out of ${counted(nights, "night")}.`,
        span: period,
      },
    ];
  }
  const other = question.periods[1] ?? scores.periodBefore(period);
  const trend = present([
    scores.meanFact(history, period),
    scores.comparisonFact(history, period, other) ??
      (question.compares && scores.meanFact(history, other)),
  ]);
  if (form === "mean" || form === "count") return trend;
  const side = /\b(?:bad|low|hard|rough|awful|wrong|drop|dip)/i.test(text)
    ? "worst"
    : /\bwhy\b/i.test(text) && "best";
  if (side)
    return [
      ...trend,
      ...tellingExcerpts(entries, side).map((one) => quoteFact(one, history.today)),
    ];
  const extremes = entries.length > 1 ? (["best", "worst"] as const) : (["best"] as const);
  return present([
    ...trend,
    goalRecordFact(history, period, "Over that time"),
    ...extremes.flatMap((one) => scores.extremeDayFacts(history, period, one)),
  ]);
}

function everyHabitAnswer(history: History, question: Question): Fact[] {
  const { today } = history;
  const { form } = question;
  const [period] = question.periods;
  const ranked = weakestFirst(activeTracks(history), today, period);
  if (ranked.length === 0) return [{ text: "No habit has a record yet." }];
  const recordOf = (track: (typeof ranked)[number]): Fact =>
    period ? habits.habitPeriodFact(track, period, today) : habits.recordFact(track, today);
  if (form !== "best" && form !== "worst") return ranked.map(recordOf);
  const track = ranked.at(form === "best" ? -1 : 0)!;
  const when = period ? `${during(period, today)} was` : "lately is";
  const text = `Your ${form === "best" ? "steadiest" : "shakiest"} habit ${when} ${nounOf(track)}.`;
  return [{ text }, recordOf(track)];
}

function weekdayAnswer(history: History, { periods, weekdays, text }: Question): Fact[] {
  const entries = scores.entriesIn(history, periods[0] ?? null);
  const lowFirst = /worst|low|hard|tough|bad|struggl/i.test(text);
  const order = lowFirst ? (["worst", "best"] as const) : (["best", "worst"] as const);
  const facts = present(
    weekdays.length > 0
      ? [scores.weekdayScoreFact(entries, weekdays)]
      : order.map((extreme) => scores.extremeWeekdayFact(entries, extreme)),
  );
  return facts.length > 0 ? facts : [{ text: "No day of the week stands out in your scores yet." }];
}

function journalAnswer(history: History, { form, text }: Question): Fact[] {
  const { entries, today } = history;
  const [first, last] = [entries[0], entries.at(-1)];
  if (!first || !last) return [];
  if (form === "mean") {
    const isLong = first.date < scores.lastDays(30, today).first;
    const recent = isLong ? scores.trendFacts(history, scores.lastDays(30, today)) : [];
    return [scores.meanFact(history, null), ...recent];
  }
  if (!/\b(?:entr|reflect|journal|diary|writ|wrote|win|lesson|learn|goal|app\b)/i.test(text))
    return [];
  if (form === "count" || /\bhow long have\b/i.test(text)) {
    const since = sayDay(first.date, today);
    return [{ text: `You have written ${entriesCounted(entries.length)} since ${since}.` }];
  }
  return dayFacts(history, form === "first" || /\bfirst\b/i.test(text) ? first : last, text);
}

/** A question that names a habit may be about its log, or about something written beside it. */
function withHabit(history: History, question: Question, found: Found): Fact[] {
  const { form, track, aboutWriting } = question;
  const terms = question.terms.filter((term) => !ABOUT_THE_LOG.has(stemOf(term)));
  const narrowed = { ...question, terms };
  const log = (): Fact[] => habitAnswer(history, question, track!);
  if (
    /\bhow (?:far|many (?:kilo\w+|km|miles|minutes|hours|pages|steps))\b(?! back)/i.test(
      question.text,
    )
  )
    return [
      { text: "The log counts days, not amounts, so I can't add that up." },
      ...log().slice(0, 1),
    ];
  const isFigure = ["streak", "weekday", "mean", "effect"].includes(form!);
  if (isFigure || (terms.length === 0 && !aboutWriting)) return log();
  const isWritten = aboutWriting || isWrittenOf(history, narrowed);
  // "When did I run a marathon?" is not one for the log, but "On how many occasions did I run?" is.
  const afterTheHabit = question.text.slice(habitsIn(question.text, [track!])[0]?.at ?? Infinity);
  if (!isWritten && !namesAThing({ ...narrowed, text: afterTheHabit })) return log();
  const topic = topicFacts(history, narrowed, found);
  const isOneForTheLog = form === "count" || form === "last";
  return isOneForTheLog && !aboutWriting
    ? [...topic.slice(0, 2), { text: "Here is what the habit log says." }, ...log().slice(0, 1)]
    : topic;
}

/** The facts that answer a question about the past, the direct answer first. */
export function answerFacts(history: History, question: Question, found: Found): Fact[] {
  const { form, terms, text, marks } = question;
  const { today } = history;
  const [period = null] = question.periods;
  if (question.track) return withHabit(history, question, found);
  if (form === "streak") {
    const streaks = activeTracks(history).map((one) => habits.streakFact(one, today));
    const own = reflectionStreakFact(history);
    return /reflect|journal|writ/i.test(text) ? [own] : [own, ...streaks];
  }
  if (/\bhabits?\b/i.test(text) && terms.length === 0) return everyHabitAnswer(history, question);
  if (form === "weekday") return weekdayAnswer(history, question);
  // A word that no entry holds is likelier a turn of phrase than the subject.
  const hasATopic = terms.length > 0 && (isWrittenOf(history, question) || namesAThing(question));
  if (form === "best" || form === "worst") {
    const { stretch } = question;
    if (stretch) return scores.extremeStretchFacts(history, period, form, stretch);
    if (/\b(?:two|three|four|five|[2-5]|top|\w+st) (?:\w+st )?days\b/i.test(text))
      return rankedDayFacts(history, period, form);
    if (!hasATopic || /\b(?:days?|dates?|scor\w+|rat(?:ed?|ing)|point|when)\b/i.test(text))
      return scores.extremeDayFacts(history, period, form);
  }
  const isOneDay = period !== null && period.first === period.last;
  if (marks && !hasATopic && !isOneDay) return marksFacts(history, question, marks);
  if (/\bgoals?\b/i.test(text) && form === "count" && terms.length === 0) {
    const repeated = /\bset\b/i.test(text) ? unkeptGoalFacts(history) : [];
    if (repeated.length > 0) return repeated;
    const span = period ?? { first: history.entries[0]?.date ?? today, last: today };
    const when = period ? capitalised(during(period, today)) : "In your whole journal";
    return [goalRecordFact(history, span, when) ?? { text: `${when} I find no goal marked.` }];
  }
  const isAboutThePeriod = form === "recall" && period && (isOneDay || !hasATopic);
  const isAboutScores = form === "mean" && !(hasATopic && !period && /^compare\b/i.test(text));
  if (terms.length > 0 && !isAboutScores && !isAboutThePeriod)
    return topicFacts(history, question, found);
  return period ? periodAnswer(history, question, period) : journalAnswer(history, question);
}
