import { meanScore } from "@habit-coach/core/reflections/answers";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { explanations } from "../../gather/diagnosis";
import { type History } from "../../history";
import { type Excerpt } from "../../language/excerpt";
import { oneDecimal, wordCount } from "../../language/wording";
import type { Turn } from "../../turn";
import type { Composer } from "./composer";
import { describeProgress, NOTHING_YET } from "./overviews";

const ANSWER_WORDS = 115;

function readEntry({ entries }: History, entry: Reflection, out: Composer): void {
  const usual = meanScore(entries)!;
  const side =
    Math.abs(entry.score - usual) < 0.5 ? "close to" : entry.score > usual ? "above" : "below";
  out.paragraph();
  if (entries.length >= 3)
    out.say(`That day was ${side} your overall average of ${oneDecimal(usual)}.`);
  if (entry.lesson.trim())
    out.say(
      "The lesson is the part to keep, and it will last only if it changes something you do.",
    );
  out.say(
    entry.goal.trim() ? "Shall we give the goal a time?" : "What would you like to do with it?",
  );
}

export function answerPast(turn: Turn, out: Composer): void {
  const { history, question, answers } = turn;
  const isAboutHabits = question.track || (question.form === "streak" && history.tracks.length > 0);
  if (history.entries.length === 0 && !isAboutHabits) return out.insist(NOTHING_YET);
  if (answers.every(({ length }) => length === 0)) {
    if (question.form !== "recall")
      out.insist("I'm not sure what to look up, so here is where things stand.");
    return describeProgress(turn, out);
  }
  for (const facts of answers) {
    let words = 0;
    out.paragraph();
    for (const fact of facts) {
      words += wordCount(fact.text);
      if (words > ANSWER_WORDS / answers.length && fact !== facts[0]) break;
      out.answer(fact);
    }
  }
  const wantsAReading = /\bwhy\b|\bhow(?:'s| is| am| are)\b/i.test(question.text);
  const [period] = question.periods;
  const inPeriod = ({ entry }: Excerpt): boolean =>
    !period || (entry.date >= period.first && entry.date <= period.last);
  if (question.track && wantsAReading)
    out.quote(explanations(history, question.track).filter(inPeriod));
  const entry = period && history.entryOn.get(period.first);
  if (entry && /\bmake of\b/i.test(question.text)) readEntry(history, entry, out);
}
