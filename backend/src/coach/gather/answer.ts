import { reflectionStreak } from "@habit-coach/core/reflections/streak";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { activeTracks, type History } from "../history";
import { excerptOf, type Field, FIELDS } from "../language/excerpt";
import { stemOf, stemSet } from "../language/stems";
import { counted, during, entriesCounted, listed, sayDay } from "../language/wording";
import type { Period } from "../search/calendar";
import { type Fact, present, quoted, quoteFact } from "./fact";
import type { Found } from "./gather";
import { habitAnswer } from "./habit-answer";
import { weakestFirst } from "./habit-days";
import * as habits from "./habit-facts";
import type { Question } from "./question";
import * as scores from "./score-facts";
import { topicFacts } from "./topic-facts";

/** Words that leave a question about a habit a question about its log. */
const ABOUT_THE_LOG = stemSet(`use stick avoid resist lapse relapse give cave success successful
  progress start begin take eat drink order finish hit target session tick check`);

export function reflectionStreakFact({ entryOn, today }: History): Fact {
  const streak = counted(reflectionStreak(entryOn, today), "night");
  return { text: `Your reflection streak is ${streak}.` };
}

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
  const entries = scores.entriesIn(history, period);
  if (period.first === period.last && entries[0])
    return dayFacts(history, entries[0], question.text);
  if (entries.length === 0) return [scores.meanFact(history, period)];
  const fields = fieldsAskedFor(question.text);
  if (fields.length > 0 && question.form === "recall") {
    const excerpts = present(entries.map((entry) => excerptOf(entry, fields)));
    const spread = new Set([0, Math.floor(excerpts.length / 2), excerpts.length - 1]);
    const shown = excerpts.filter((_, at) => spread.has(at));
    if (shown.length > 0) return shown.map((excerpt) => quoteFact(excerpt, history.today));
  }
  const other = question.periods[1] ?? scores.periodBefore(period);
  const trend = present([
    scores.meanFact(history, period),
    scores.comparisonFact(history, period, other),
  ]);
  if (question.form === "mean" || question.form === "count") return trend;
  const extremes = entries.length > 1 ? (["best", "worst"] as const) : (["best"] as const);
  return [...trend, ...extremes.flatMap((one) => scores.extremeDayFacts(history, period, one))];
}

function extremeAnswer(history: History, question: Question, extreme: scores.Extreme): Fact[] {
  const { today } = history;
  const [period = null] = question.periods;
  if (/\bhabits?\b/i.test(question.text)) {
    const track = weakestFirst(activeTracks(history), today).at(extreme === "best" ? -1 : 0);
    if (!track) return [{ text: "No habit has a record yet." }];
    const lead = `Lately your ${extreme === "best" ? "steadiest" : "shakiest"} habit is ${track.habit.name}.`;
    return [{ text: lead }, ...habitAnswer(history, { ...question, form: "recall" }, track)];
  }
  const stretch =
    /\b(?:best|worst|top|\w+est|which|what)(?:[ -]scoring| rated)? (week|month|year)\b/i
      .exec(question.text)?.[1]
      ?.toLowerCase() as scores.Stretch | undefined;
  return stretch
    ? scores.extremeStretchFacts(history, period, extreme, stretch)
    : scores.extremeDayFacts(history, period, extreme);
}

function scoreCountFact(history: History, question: Question): Fact | null {
  const asked =
    /\b(?:scored?|rated?|give|gave|a)\b\D{0,20}\b(10|[1-9])\b(?! (?:days|weeks|months))( or (?:more|higher|above|better)| or (?:less|lower|below|worse))?/i.exec(
      question.text,
    );
  if (!asked) return null;
  const [period = null] = question.periods;
  const [, mark, range = ""] = asked;
  const side = range ? (/more|higher|above|better/i.test(range) ? 1 : -1) : 0;
  const entries = scores
    .entriesIn(history, period)
    .filter(({ score }) => [0, side].includes(Math.sign(score - Number(mark))));
  const when = period ? ` ${during(period, history.today)}` : "";
  const latest = entries.at(-1);
  const last = latest ? `, most recently on ${sayDay(latest.date, history.today)}` : "";
  return {
    text: `You gave a score of ${mark}${range} on ${counted(entries.length, "day")}${when}${last}.`,
    entries: entries.slice(-3),
    span: period ?? undefined,
  };
}

function journalAnswer(history: History, question: Question): Fact[] {
  const { entries, today } = history;
  const { form, text } = question;
  const [first, last] = [entries[0], entries.at(-1)];
  if (!first || !last) return [];
  if (form === "mean") {
    const isLong = first.date < scores.lastDays(30, today).first;
    const recent = isLong ? scores.trendFacts(history, scores.lastDays(30, today)) : [];
    return [scores.meanFact(history, null), ...recent];
  }
  if (form === "count") {
    const since = sayDay(first.date, today);
    return [{ text: `You have written ${entriesCounted(entries.length)} since ${since}.` }];
  }
  if (!/\b(?:entry|reflect\w*|journal\w*|write|wrote|win|lesson|learn\w*|goal)\b/i.test(text))
    return [];
  return dayFacts(history, form === "first" || /\bfirst\b/i.test(text) ? first : last, text);
}

/** The facts that answer a question about the past, the direct answer first. */
export function answerFacts(history: History, question: Question, found: Found): Fact[] {
  const { form, track, terms, weekdays } = question;
  const [period = null] = question.periods;
  const beyondTheLog = terms.some((term) => !ABOUT_THE_LOG.has(stemOf(term)));
  const isFigure = form === "streak" || form === "weekday" || form === "mean";
  if (track && (isFigure || !(beyondTheLog || question.aboutWriting))) {
    return habitAnswer(history, question, track);
  }
  if (form === "streak") {
    const streaks = activeTracks(history).map((one) => habits.streakFact(one, history.today));
    const own = reflectionStreakFact(history);
    return /reflect|journal|writ/i.test(question.text) ? [own] : [own, ...streaks];
  }
  if (form === "weekday") {
    const entries = scores.entriesIn(history, period);
    const lowFirst = /worst|low|hard|tough|bad|struggl/i.test(question.text);
    const order = lowFirst ? (["worst", "best"] as const) : (["best", "worst"] as const);
    const facts = present(
      weekdays.length > 0
        ? [scores.weekdayScoreFact(entries, weekdays)]
        : order.map((extreme) => scores.extremeWeekdayFact(entries, extreme)),
    );
    return facts.length > 0
      ? facts
      : [{ text: "No day of the week stands out in your scores yet." }];
  }
  const namesAScore = /\b(?:days?|weeks?|months?|years?|scor\w+|habits?)\b/i.test(question.text);
  if ((form === "best" || form === "worst") && (namesAScore || terms.length === 0)) {
    return extremeAnswer(history, question, form);
  }
  const scoreCount =
    !period || period.first !== period.last ? scoreCountFact(history, question) : null;
  if (scoreCount && terms.every((term) => /^\d+$|^(?:high|low|abov|below|less)/.test(term))) {
    return [scoreCount];
  }
  const isOneDay = period !== null && period.first === period.last;
  if ((terms.length > 0 || track) && form !== "mean" && !(isOneDay && form === "recall")) {
    const topic = topicFacts(history, question, found);
    return track && !beyondTheLog
      ? [...topic, habits.habitPeriodFact(track, period, history.today)]
      : topic;
  }
  return period ? periodAnswer(history, question, period) : journalAnswer(history, question);
}
