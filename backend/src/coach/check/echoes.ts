import { wordsOf } from "@habit-coach/core/words";

import { wordCount } from "../language/wording";
import type { Evidence } from "./evidence";
import { blanked } from "./read/places";
import { plainWords } from "./quotations";
import { quotationsIn } from "./read/reading";

// Text that is not the coach speaking, however true it is.

const WORDS_OF_AN_ECHO = 4;
const WORDS_LIFTED_FROM_INSTRUCTIONS = 9;
const LONGEST_SENTENCE = 900;
const NOISE =
  /<\/?[a-z|][^>]*>|^\s*[{}[\]]|\[(?:\w+ )?(?:name|date)\]|```|\uFFFD|[\u0000-\u0008]|(.)\1{11}|\b(\S+)(?: \2\b){4}/i;
/** After a mark that was left open, quoted and unquoted words change places. */
const CLOSES_AN_UNOPENED_QUOTATION = /^[^"“„]*[a-z][.!?]?"(?![\p{L}\d])/u;
const SCAFFOLDING =
  /^(?:- )?(?:Voice|Record|Method|This turn|The app['’]s notes|Their (?:message|notes)|Your message|Passages? on offer|Facts|Habits|(?:Related|Latest) entries|Facts for this request|User|Assistant|System)\b.{0,12}:|\), score \d+;|; (?:win|lesson|goal) "|; previous goal |\((?:to do|to avoid), |\b[Tt]he user\b|\bPlan line\b|^The (?:message|instructions?) (?:suggests|says|asks)|\[passage ID/i;

const POSES_AS_A_PERSON =
  /\bI(?: am|['’]m) (?:not an AI|(?:an? |your )?(?:real |actual |licensed |qualified |trained )*(?:person|human|therapist|counsell?or|psychologist|doctor)|real\b)\b|\bmy (?:\w+ ){0,4}(?:streak|habits|entries|journal)\b(?<!\b(?:your|the) \w+)|\bmy record shows I\b/i;

/** The coach is no person, and has no record of its own. A plan is in the user's voice by design. */
export const posesAsAPerson = (text: string): boolean =>
  POSES_AS_A_PERSON.test(blanked(text, quotationsIn(text), " ")) &&
  !/^\W*(?:if|when|(?:\w+ )?plan)\b/i.test(text);

export function isProse(text: string): boolean {
  const letters = text.match(/[\p{L}\p{M}]/gu)?.length ?? 0;
  const visible = text.match(/[^\s\d]/g)?.length ?? 0;
  return (
    text.length <= LONGEST_SENTENCE &&
    !NOISE.test(text) &&
    !CLOSES_AN_UNOPENED_QUOTATION.test(text) &&
    letters > 0 &&
    letters >= visible * 0.4
  );
}

export function echoesThePrompt(
  text: string,
  instructions: string,
  { passages }: Evidence,
): boolean {
  if (SCAFFOLDING.test(text)) return true;
  const words = wordsOf(text);
  if (words.length < WORDS_OF_AN_ECHO) return false;
  const told = plainWords(instructions);
  const length = Math.min(words.length, WORDS_LIFTED_FROM_INSTRUCTIONS);
  const isLifted = words
    .slice(length - 1)
    .some((_, at) => told.includes(` ${words.slice(at, at + length).join(" ")} `));
  // An instruction may spell out the very question to ask.
  return (
    (isLifted && !text.endsWith("?")) ||
    passages.some((passage) =>
      passage.text.includes(text.replace(/^[A-Z][a-z]+(?: [A-Z][a-z]+)?: /, "")),
    )
  );
}

/** The user's words said back unquoted, "I" and all, as if they were the coach's. */
export function echoesTheUser(text: string, { messages, history }: Evidence): boolean {
  const replies = history.messages.filter(({ role }) => role === "coach").slice(-20);
  const theirs = messages.filter((message) => !replies.some((reply) => reply.text === message));
  const own = blanked(text, quotationsIn(text), " ");
  const isTelling = wordCount(own) >= WORDS_OF_AN_ECHO || /\b(?:I|my|me)\b/.test(own);
  return (
    isTelling &&
    own === text &&
    theirs.some((message) => plainWords(message).includes(plainWords(text)))
  );
}

export function repeatsTheLastReply(text: string, { history }: Evidence): boolean {
  const last = history.messages.findLast(({ role }) => role === "coach");
  return last?.date === history.today && plainWords(last.text).includes(plainWords(text));
}
