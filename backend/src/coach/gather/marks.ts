import { HIGH_SCORE, HIGHEST_SCORE, LOW_SCORE } from "@habit-coach/core/reflections/answers";

import type { History } from "../history";
import { excerptOf } from "../language/excerpt";
import { counted, during, sayDay } from "../language/wording";
import { type Fact, present, quoteFact } from "./fact";
import type { Question } from "./question";
import { entriesIn } from "./score-facts";

/** A range of day scores that a question picks out: "a 10", "under 5", "bad days". */
export interface Marks {
  least: number;
  most: number;
}

const MARK =
  /\b(?:(?<under>under|below|less than|lower than)|(?<over>over|above|more than|higher than)|(?<atLeast>at least)|scored?|rated?|hit|gave|given?|an?(?: perfect)?|many)(?: (?:a|an|the|day|it|myself|of))* (?<mark>10|[1-9]|ten(?=s?\b(?! \w+s\b)))(?!\d|[:.]\d|k|st|nd|rd|th|[ap]m| ?(?:days? (?:streak|in a row)|days|weeks|months|years|min|km|miles?|pages|[A-Z][a-z]{2}))s?(?<side>\+|(?: out of 10|\/10)? or (?:more|higher|above|better|over|less|lower|below|worse|under))?/;

export function marksIn(text: string): Marks | null {
  const { under, over, atLeast, mark, side = "" } = MARK.exec(text)?.groups ?? {};
  if (!mark) {
    if (/\b(?:bad|rough|low|awful|terrible) days?\b/i.test(text))
      return { least: 1, most: LOW_SCORE };
    const isHigh = /\b(?:good|great) days?\b/i.test(text);
    return isHigh ? { least: HIGH_SCORE, most: HIGHEST_SCORE } : null;
  }
  const score = Number(mark) || HIGHEST_SCORE;
  if (under || /less|lower|below|worse|under/.test(side))
    return { least: 1, most: under ? score - 1 : score };
  if (over || atLeast || side) return { least: over ? score + 1 : score, most: HIGHEST_SCORE };
  return { least: score, most: score };
}

/** How often, and when, the day's score fell within `marks`. */
export function marksFacts(history: History, question: Question, { least, most }: Marks): Fact[] {
  const { today } = history;
  const [period = null] = question.periods;
  const range = least === most ? least : least === 1 ? `${most} or less` : `${least} or more`;
  const when = period ? ` ${during(period, today)}` : "";
  const entries = entriesIn(history, period).filter(({ score }) => score >= least && score <= most);
  const isFirst = question.form === "first";
  const entry = entries.at(isFirst ? 0 : -1);
  if (!entry) return [{ text: `I find no day${when} with a score of ${range}.` }];
  const excerpt = excerptOf(entry, most <= LOW_SCORE ? ["lesson", "win"] : ["win", "lesson"]);
  return present([
    {
      text: `You gave a score of ${range} on ${counted(entries.length, "day")}${when}, ${isFirst ? "first" : "most recently"} on ${sayDay(entry.date, today)}.`,
      entries: [entry],
      span: period ?? undefined,
    },
    excerpt && quoteFact(excerpt, today),
  ]);
}
