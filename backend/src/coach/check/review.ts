import type { Passage } from "@habit-coach/core/passages";

import { passageParagraph } from "../choose/passages";
import { append, type Draft, emptyDraft, type IfThen } from "../draft";
import { wordCount } from "../language/wording";
import { createCheck } from "./check";
import { blanked } from "./clauses";
import type { Evidence } from "./evidence";
import { type Line, linesOf } from "./lines";
import { quotationsIn } from "./reading";

export interface Dropped {
  sentence: string;
  reason: string;
}

export interface Review {
  draft: Draft;
  dropped: Dropped[];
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
const WORDS_OF_AN_ECHO = 4;
const LONGEST_SENTENCE = 900;
const PLAN =
  /^(?:- )?(?:(?:the |your |my |a )?plan:\s*)?["“]?(?:if|when) (.{3,200}?),? (?:then (?=I\b|you\b|\w)|(?<=, )(?=I\b))(.{3,200}?)[.!]?["”]?\.?$/i;
const LEANS_ON_THE_LAST =
  /^(?:That|Those|These|This (?:shows|means|suggests|tells|is)|Both|It (?:shows|means|was))\b/;
const POINTS_TO_A_CRISIS_LINE =
  /\b(?:(?:crisis|suicide) (?:help|hot|life|text )?-? ?line|suicide prevention|samaritans|988|thinking (?:about|of) (?:suicide|ending your life|killing yourself))\b/i;
const COACHING =
  /\bstreaks?\b|\bscheduled days?\b|\baverage\b|\bstoic|\bseneca\b|\bepictetus\b|\baurelius\b|\bendure\b|\bcalorie/i;
const NOT_PROSE =
  /<\/?[a-z|][^>]*>|^\s*[{}[\]]|```|\uFFFD|[\u0000-\u0008]|(.)\1{11}|\b(\S+)(?: \2\b){4}|^(?:Method|This turn|Their message|Passages? on offer|Facts|Habits|(?:Related|Latest) entries|Facts for this request)\b.{0,10}:|\), score \d+;/i;

function isProse(text: string): boolean {
  const letters = text.match(/[\p{L}\p{M}]/gu)?.length ?? 0;
  return text.length <= LONGEST_SENTENCE && !NOT_PROSE.test(text) && letters >= text.length * 0.4;
}

function planIn(text: string): IfThen | null {
  const [, cue, action] = PLAN.exec(text) ?? [];
  if (!cue || !action || /[<>?]/.test(text)) return null;
  const own = (part: string): string =>
    part
      .replace(/\byou are\b/gi, "I am")
      .replace(/\byou\b/gi, "I")
      .replace(/\byour\b/gi, "my");
  const isLabelled = /^(?:- )?(?:\w+ )?plan:/i.test(text);
  if (!isLabelled && !/^I\b/.test(action)) return null;
  return { cue: own(cue), action: /^(?:I|you)\b/i.test(action) ? own(action) : `I ${own(action)}` };
}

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
  let [released, questions, statedWords, words] = [0, 0, 0, 0];
  let nextGap: Line["gap"] | null = null;
  let lastWasDropped = false;

  const isCareful = (): boolean => rules.careful || draft.flag !== "none";

  const isEcho = (text: string): boolean =>
    wordCount(text) >= WORDS_OF_AN_ECHO &&
    (Boolean(rules.instructions?.includes(text.replace(/^- /, ""))) ||
      evidence.passages.some((passage) =>
        passage.text.includes(text.replace(/^[A-Z][a-z]+(?: [A-Z][a-z]+)?: /, "")),
      ));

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
    if (isEcho(text)) return "an echo of the prompt";
    if (seen.has(text)) return "a repetition";
    seen.add(text);
    if (lastWasDropped && LEANS_ON_THE_LAST.test(text)) return "it leans on a dropped sentence";
    if (isCareful() && COACHING.test(text)) return "coaching someone in distress";

    const plan = planIn(text);
    const isPlanLine =
      /^(?:- )?(?:\w+ )?plan:/i.test(text) && (plan !== null || /^plan:/i.test(text));
    if ((plan || isPlanLine) && isCareful()) return "a plan for someone in distress";
    const asks =
      blanked(text, quotationsIn(text)).match(/[?？]+/g)?.length ??
      Number(/\?["”]$/.test(text) && !/wrote|said/.test(text));
    if (questions + asks > rules.questions) return "one question too many";
    const verdict = check(text);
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
    show(verdict.text, gap);
    if (verdict.passage && draft.passageId === null) showPassage(verdict.passage);
    questions += asks;
    words += wordCount(text);
    if (asks === 0) statedWords += wordCount(text);
    return null;
  }

  function release(): void {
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
    const reason = take(line);
    lastWasDropped = reason !== null && reason !== "one question too many";
    if (reason) {
      dropped.push({ sentence: line.text, reason });
      if (line.gap !== " ") nextGap ??= line.gap;
    }
    if (statedWords >= WORDS_THAT_STAND_ALONE) release();
    if (words > rules.mostWords) break;
  }

  const onlyAsks = dropped.every(({ reason }) => reason === "one question too many");
  const survived = released > 0 || (draft.flag !== "crisis" && words > 0 && onlyAsks);
  if (survived) release();
  if (isCareful()) draft.plan = null;
  return { draft, dropped, survived };
}
