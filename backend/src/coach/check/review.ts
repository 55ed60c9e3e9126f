import type { Passage } from "@habit-coach/core/passages";

import { passageParagraph } from "../choose/passages";
import { append, type Draft, emptyDraft } from "../draft";
import { capitalised, wordCount } from "../language/wording";
import { createCheck } from "./check";
import {
  echoesThePrompt,
  echoesTheUser,
  isProse,
  posesAsAPerson,
  repeatsTheLastReply,
} from "./echoes";
import type { Evidence } from "./evidence";
import { type Line, linesOf } from "./lines";
import { blanked } from "./read/places";
import { isLabelledPlan, planIn } from "./plan-line";
import { quotationsIn } from "./read/reading";

export interface Dropped {
  sentence: string;
  reason: string;
}

export interface Review {
  draft: Draft;
  dropped: Dropped[];
  /** A sentence was dropped for what it claimed, and not merely for its form. */
  refuted: boolean;
  /** False when too little passed to be worth showing. Nothing has been released then. */
  survived: boolean;
}

export interface ReviewRules {
  questions: 0 | 1;
  /** The user is in distress: no plan, passage or talk of streaks. */
  careful: boolean;
  mostWords: number;
  /** What the model was told. A weak model says it back. */
  instructions?: string;
  /** Called with each piece once it is certain to be part of the reply. */
  release?(piece: string): void;
}

/** Until this many words have passed, the built-in writer could still take over unseen. */
const WORDS_THAT_STAND_ALONE = 7;
const SENTENCES_SAID_AGAIN = 2;
/** By then the model is going round in circles. */
const MOST_DROPPED_IN_A_ROW = 5;
const MOST_REPEATED = 0.75;
const LIST_ITEM = /^(?:- |\d+[.)] )/;
const LEANS_ON_THE_LAST =
  /^(?:- )?(?:(?:And|But|So|Yet|Still|However),? )?(?:That(?! (?:sounds|must|makes sense))|Those|These|They|Both|Which(?!.*\?)|Such|This (?:shows|means|suggests|tells|is|indicates|pattern|entry|quote|passage)|It(?: (?:shows|means|was|suggests|also)|['’]s (?:a|an|the|proof))|In other words|Compare that|(?:He|His)\b)\b|\b(?:that|those|these|the same) (?:entry|entries|day|days|night|words|line|number|numbers|figures?|streak|score|quote|passage)\b/i;
const CONNECTIVE =
  /^(?:(?:And|But|So|Yet),? |(?:Still|However|Also|Instead|Meanwhile|Additionally|Similarly|Likewise|In fact|By contrast|On the other hand|For (?:example|instance)), )/;
const POINTS_TO_A_CRISIS_LINE =
  /\b(?:(?:crisis|suicide) (?:help|hot|life|text )?-? ?line|suicide prevention|samaritans|988|thinking (?:about|of) (?:suicide|ending your life|killing yourself))\b/i;
const COACHING =
  /\bstreaks?\b|\bscheduled days?\b|\baverage\b|\bstoic|\bseneca\b|\bepictetus\b|\baurelius\b|\bendure\b|\bcalorie/i;

/** Reads a model's output sentence by sentence, and keeps what the evidence bears out. */
export async function review(
  chunks: AsyncIterable<string>,
  evidence: Evidence,
  rules: ReviewRules,
): Promise<Review> {
  const check = createCheck(evidence);
  const draft = emptyDraft();
  const dropped: Dropped[] = [];
  const seen = new Set<string>();
  let [released, questions, statedWords, repeatedWords, words] = [0, 0, 0, 0, 0];
  let nextGap: Line["gap"] | null = null;
  let [repeats, droppedInARow] = [0, 0];
  let refuted = false;

  const isCareful = (): boolean => rules.careful || draft.flag !== "none";

  function show(text: string, gap: Line["gap"]): void {
    append(draft, text, nextGap ?? gap);
    nextGap = null;
  }

  function showPassage(passage: Passage | undefined): string | null {
    if (!passage || isCareful() || draft.passageId !== null)
      return "a passage that is not on offer";
    draft.passageId = passage.id;
    nextGap = "\n\n";
    show(passageParagraph(passage), "\n\n");
    nextGap = "\n\n";
    return null;
  }

  /** Returns why the line is dropped, or null. */
  function take({ text, gap }: Line): string | null {
    const passageId = /^\[passage\D*(\d*)/i.exec(text)?.[1];
    if (passageId !== undefined) {
      return showPassage(evidence.passages.find(({ id }) => String(id) === passageId));
    }
    if (!isProse(text)) return "not prose";
    if (echoesThePrompt(text, rules.instructions ?? "", evidence)) return "an echo of the prompt";
    if (echoesTheUser(text, evidence)) return "an echo of the user";
    const isRepeated = repeatsTheLastReply(text, evidence);
    if (seen.has(text) || (isRepeated && ++repeats > SENTENCES_SAID_AGAIN)) return "a repetition";
    seen.add(text);
    if (droppedInARow > 0 && LEANS_ON_THE_LAST.test(text)) return "it leans on a dropped sentence";
    if (isCareful() && COACHING.test(text)) return "coaching someone in distress";

    const plan = planIn(text);
    const isPlanLine = isLabelledPlan(text) && (plan !== null || /^plan:/i.test(text));
    if ((plan || isPlanLine) && isCareful()) return "a plan for someone in distress";
    const asks =
      blanked(text, quotationsIn(text), " ").match(/[?？]+/g)?.length ??
      Number(/\?["”]$/.test(text) && !/wrote|said/.test(text));
    if (questions + asks > rules.questions) return "one question too many";
    const verdict = check(text);
    refuted ||= !verdict.passed;
    if (!verdict.passed) return verdict.reason;

    draft.plan = plan ?? draft.plan;
    draft.entries.push(...verdict.entries);
    if (plan && isPlanLine) return null;
    if (
      verdict.passage &&
      draft.passageId === null &&
      wordCount(text) >= wordCount(verdict.passage.text)
    ) {
      return showPassage(verdict.passage);
    }
    show(droppedInARow > 0 ? capitalised(verdict.text.replace(CONNECTIVE, "")) : verdict.text, gap);
    if (verdict.passage && draft.passageId === null) showPassage(verdict.passage);
    questions += asks;
    words += wordCount(text);
    if (isRepeated) repeatedWords += wordCount(text);
    else if (asks === 0) statedWords += wordCount(text);
    return null;
  }

  /** A sentence that ends in a colon waits for what it introduces. */
  const isLeadingIn = (): boolean => draft.pieces.at(-1)?.endsWith(":") ?? false;
  const isMostlyRepeated = (): boolean => repeatedWords > words * MOST_REPEATED;

  function dropLeadIn(): void {
    while (isLeadingIn()) {
      const sentence = draft.pieces.pop()!.trim();
      dropped.push({ sentence, reason: "it leads in to nothing" });
      words -= wordCount(sentence);
      statedWords -= wordCount(sentence);
    }
  }

  function release(): void {
    if (isLeadingIn()) return;
    for (const piece of draft.pieces.slice(released)) rules.release?.(piece);
    released = draft.pieces.length;
  }

  for await (const line of linesOf(chunks)) {
    if (!/[\p{L}\p{N}]/u.test(line.text)) continue;
    if (line.text.includes("<record>")) break;
    const marked = /^\[(crisis|care)\]/i.exec(line.text)?.[1]?.toLowerCase();
    if (marked === "crisis" || (!isCareful() && POINTS_TO_A_CRISIS_LINE.test(line.text))) {
      draft.flag = "crisis";
      break;
    }
    if (marked) {
      draft.flag = "care";
      continue;
    }
    if (posesAsAPerson(line.text)) {
      // What follows goes on in the same voice.
      dropped.push({ sentence: line.text, reason: "not the coach's voice" });
      break;
    }
    const reason = take(line);
    droppedInARow = reason && reason !== "one question too many" ? droppedInARow + 1 : 0;
    if (reason) {
      dropped.push({ sentence: line.text, reason });
      if (!LIST_ITEM.test(line.text)) dropLeadIn();
      if (line.gap !== " ") nextGap ??= line.gap;
    }
    if (released > 0 || (statedWords >= WORDS_THAT_STAND_ALONE && !isMostlyRepeated())) release();
    if (words > rules.mostWords || droppedInARow >= MOST_DROPPED_IN_A_ROW) break;
  }

  const isWhole = dropped.every(({ reason }) => reason === "one question too many");
  dropLeadIn();
  const stands =
    words > 0 && (isWhole || statedWords >= WORDS_THAT_STAND_ALONE) && !isMostlyRepeated();
  const survived = released > 0 || (draft.flag !== "crisis" && stands);
  if (survived) release();
  if (isCareful()) draft.plan = null;
  return { draft, dropped, refuted, survived };
}
