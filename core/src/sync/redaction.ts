import { shiftDay } from "../day";
import { QUESTIONS } from "../reflections/answers";
import type { CoachMessage, Reflection } from "../schemas/records";
import { contentWords, wordsOf } from "../words";
import type { Copy } from "./conflicts";

const REMOVED_QUOTE = "[deleted entry]";
export const REMOVED_REPLY = `This reply drew on a ${REMOVED_QUOTE}, and was removed with it.`;

const QUOTATION = /“([^”]*)”|"([^"]*)"/g;
const SENTENCE_END = /[.!?\n]+/;
// Later than this, a likeness in wording is more likely to be chance.
const RETOLD_WITHIN_DAYS = 7;
const SHARE_RETOLD = 2 / 3;
const FEWEST_WORDS = { win: 3, lesson: 3, goal: 2, plan: 1 };
// Enough to tell words apart, and few enough that "calling" meets "call".
const STEM_LETTERS = 4;

const versionsOf = (entry: Reflection): Copy[] => [entry, ...(entry.conflictCopies ?? [])];
const spaced = (text: string): string => ` ${wordsOf(text).join(" ")} `;
const stemsOf = (text: string): Set<string> =>
  new Set(contentWords(text).map((word) => word.slice(0, STEM_LETTERS)));

function says(entry: Reflection, quotation: string): boolean {
  const answers = versionsOf(entry).flatMap((version) => QUESTIONS.map((one) => version[one]));
  const words = spaced(answers.join());
  const parts = quotation.split(/…|\.\.\./).filter((part) => wordsOf(part).length > 0);
  return parts.length > 0 && parts.every((part) => words.includes(spaced(part)));
}

/** Whether one sentence of `text` has most of the words of one sentence of `answer`. */
function echoes(text: string, answer: string, fewest: number): boolean {
  const sentences = text.split(SENTENCE_END).map(stemsOf);
  return answer.split(SENTENCE_END).some((sentence) => {
    const own = [...stemsOf(sentence)];
    const needed = Math.max(fewest, own.length * SHARE_RETOLD);
    return sentences.some((stems) => own.filter((stem) => stems.has(stem)).length >= needed);
  });
}

function retells({ text, plan, createdAt, date }: CoachMessage, entry: Reflection): boolean {
  const day = date ?? createdAt.slice(0, 10);
  if (day < entry.date || day > shiftDay(entry.date, RETOLD_WITHIN_DAYS)) return false;
  return versionsOf(entry).some(
    (version) =>
      QUESTIONS.some((question) => echoes(text, version[question], FEWEST_WORDS[question])) ||
      (plan && echoes(`${plan.cue} ${plan.action}`, version.goal, FEWEST_WORDS.plan)),
  );
}

/**
 * A reply that cites a deleted entry, or retells it, loses its text and the plan that it offered,
 * since any sentence may be a paraphrase. Any other reply loses only its quotations of the entry.
 * Returns the reply itself if nothing goes.
 */
export function withoutEntry(
  reply: CoachMessage,
  deleted: Reflection | Pick<Reflection, "id">,
  findReflection: (id: string) => Reflection | undefined,
): CoachMessage {
  const removed = { ...reply, text: REMOVED_REPLY, citations: [], plan: null, passageId: null };
  if (reply.citations?.includes(deleted.id)) return removed;
  if (!("win" in deleted) || reply.text === REMOVED_REPLY) return reply;

  const cited = (reply.citations ?? []).flatMap((id) => findReflection(id) ?? []);
  if (retells(reply, deleted) && !cited.some((other) => retells(reply, other))) return removed;
  const text = reply.text.replace(QUOTATION, (whole, curly?: string, straight?: string) => {
    // Curly marks in a reply with a passage hold the passage, not the user's words.
    if (curly !== undefined && typeof reply.passageId === "number") return whole;
    const quotation = curly ?? straight ?? "";
    const isOnlyFromIt = says(deleted, quotation) && !cited.some((other) => says(other, quotation));
    return isOnlyFromIt ? REMOVED_QUOTE : whole;
  });
  return text === reply.text ? reply : { ...reply, text };
}
