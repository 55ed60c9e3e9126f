import { wordsOf } from "@habit-coach/core/words";

import type { Conversation } from "../conversation";
import { inContext } from "../gather/follow-up";
import { hasASubject, type Question, readParts, respelled } from "../gather/question";
import { asksAboutThePast, isTerse } from "../gather/question-forms";
import { isWrittenOf } from "../gather/topic";
import type { History } from "../history";
import { habitKeywords } from "../language/habit-names";
import { stemOf } from "../language/stems";
import { wordCount } from "../language/wording";
import type { Library } from "../library";
import { withoutPeriods } from "../search/period";
import { createMatcher, type Embed } from "./matcher";

export interface Understood {
  /** The message with its shorthand written out and its typing slips mended. */
  meant: string;
  /** Its questions about the past, or with none, one reading of the whole message. */
  questions: [Question, ...Question[]];
  /** The question before this message, which "why?" is about. */
  previous: Question | undefined;
}

export interface Reader {
  read(message: string, history: History, conversation: Conversation): Promise<Understood>;
  warm(): Promise<unknown>;
}

const SAME_QUESTION = 0.62;
const MESSAGES_OF_CONTEXT = 3;
const MOST_QUESTIONS = 2;
const VAGUE_FORMS = [null, "when", "ever", "recall"];

/** A question without its habit and period, so that only what it asks is left to compare. */
function skeletonOf({ text, track }: Question, { today }: History): string {
  const isHabitWord = (word: string): boolean =>
    track !== undefined && habitKeywords(track.habit).has(stemOf(wordsOf(word)[0] ?? ""));
  return withoutPeriods(text, today)
    .replace(/\p{L}+/gu, (word) => (isHabitWord(word) ? "do it" : word))
    .replace(/(?:do it ?){2,}/g, "do it ")
    .replace(/\s+(?:in|during|for|over|of|since)?\s*(?=\W*$)/, "");
}

export function createReader({ questions: examples }: Library, embed: Embed | null): Reader {
  const kinds = Object.keys(examples) as (keyof typeof examples)[];
  const forms = createMatcher(kinds, (kind) => examples[kind], embed);

  /** Where the grammar names no figure, the nearest example may: "When was I most miserable?" */
  async function byMeaning(question: Question, history: History): Promise<Question> {
    const { form, text, terms, track, periods } = question;
    const mayAsk = asksAboutThePast(text) || (isTerse(text) && (track || periods.length > 0));
    const isAFragment = !track && periods.length === 0 && wordCount(text) <= 3;
    if (!mayAsk || isAFragment || !VAGUE_FORMS.includes(form)) return question;
    if (form && terms.length > 0 && isWrittenOf(history, question)) return question;
    const { item, score } = (await forms.rank(skeletonOf(question, history)))[0]!;
    if (item === "other" || score < SAME_QUESTION) return question;
    const keepsItsSubject = item === "count" || item === "first" || item === "last";
    if (keepsItsSubject && !track && periods.length === 0 && form) return question;
    return { ...question, form: item, terms: keepsItsSubject ? terms : [] };
  }

  async function understand(
    message: string,
    history: History,
    previous: Question | undefined,
  ): Promise<Understood> {
    const meant = respelled(message, history);
    const read = await Promise.all(readParts(meant, history).map((one) => byMeaning(one, history)));
    let context = previous;
    const parts = read.map((one) => {
      const part = inContext(one, context);
      if (part.form || hasASubject(part)) context = part;
      return part;
    });
    const [first = parts.at(-1)!, ...rest] = parts.filter(({ form }) => form);
    // "When was the race, and how did it go?" is one look-up.
    const others = rest.filter(
      ({ form, terms }) => form !== "recall" || terms.length === 0 || terms !== first.terms,
    );
    return { meant, questions: [first, ...others.slice(0, MOST_QUESTIONS - 1)], previous };
  }

  return {
    warm: forms.warm,
    async read(message, history, { messages }) {
      let previous: Question | undefined;
      const earlier = messages.filter(({ role }) => role === "user").slice(-MESSAGES_OF_CONTEXT);
      for (const { text } of earlier) {
        const last = (await understand(text, history, previous)).questions.at(-1)!;
        if (last.form || hasASubject(last)) previous = last;
      }
      return understand(message, history, previous);
    },
  };
}
