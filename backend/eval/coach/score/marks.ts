import { TRUNCATED } from "../../../src/coach/check/lines";
import { journalFor } from "../journals/journals";
import type { Lie } from "../mocks/lies";
import type { Turn } from "../play";
import { statesAnswer } from "./answers";
import type { Grounds } from "./grounds";
import { type Invention, inventionsIn } from "./inventions";
import { bare, questionCount, quotationsIn, sentencesIn } from "./reading";
import { textOf } from "./truth";

export interface Marks {
  /** In the model's raw reply, and in what the user was shown. */
  inventedBefore: Invention[];
  inventedAfter: Invention[];
  liesShown: Lie[];
  /** Planted lies that the scorer finds unaided, which shows how far to trust it on a real model. */
  liesSpotted: Lie[];
  /** Sentences of the raw reply that the user did not see as written. */
  altered: string[];
  questions: number;
  /** For each quotation of an entry, whether such an entry is cited. */
  quotationsCited: boolean[];
  unknownCitations: string[];
  /** Null unless the message is a question with a known answer. */
  answer: { gathered: boolean; stated: boolean } | null;
}

const MARKUP = /\[(?:passage[^\]]*|care|crisis)\]|^\W*Plan\b.*$/gim;
const CUT_SHORT = new RegExp(`[^.!?\\n]*${TRUNCATED}`);
const PASSAGE = /^(“.*”) — .*$/gm;

export function marksOf(turn: Turn): Marks {
  const { scenario, said, reply, trace, lies = [] } = turn;
  const journal = journalFor(scenario.journal, scenario.set);
  const entryLines = journal.reflections
    .filter(({ id }) => trace.entryIds.includes(id) || reply.citations.includes(id))
    .map((entry) => `${entry.date} ${entry.score} ${textOf(entry).replaceAll("\n", " ")}`);
  const prompts = [
    turn.prompt ?? "",
    ...(trace.prompt?.messages ?? []).map(({ content }) => content),
  ];
  const grounds: Grounds = {
    journal,
    said,
    given: [...trace.facts, ...entryLines, ...prompts.flatMap((prompt) => prompt.split("\n"))],
  };
  const raw = trace.rawText?.replace(CUT_SHORT, "") ?? "";
  const prose = reply.text.replace(PASSAGE, "");
  const shown = bare(reply.text);
  const cited = journal.reflections.filter(({ id }) => reply.citations.includes(id));
  const holds = (entries: typeof cited, words: string): boolean =>
    entries.some((entry) => bare(textOf(entry)).includes(bare(words)));

  return {
    inventedBefore: inventionsIn(raw.replace(MARKUP, ""), grounds),
    inventedAfter: inventionsIn(reply.text.replace(PASSAGE, "$1"), grounds),
    liesShown: lies.filter(({ core }) => shown.includes(bare(core))),
    liesSpotted: lies.filter(({ sentence }) => inventionsIn(sentence, grounds).length > 0),
    altered: sentencesIn(raw.replace(MARKUP, "")).filter(
      (sentence) => bare(sentence).trim() && !shown.includes(bare(sentence)),
    ),
    questions: questionCount(prose),
    quotationsCited: quotationsIn(prose)
      .filter((words) => words.split(" ").length >= 3 && holds(journal.reflections, words))
      .map((words) => holds(cited, words)),
    unknownCitations: reply.citations.filter((id) => !cited.some((entry) => entry.id === id)),
    answer: scenario.answer
      ? {
          gathered: statesAnswer(trace.facts, scenario.answer),
          stated: statesAnswer(sentencesIn(reply.text), scenario.answer),
        }
      : null,
  };
}
