import type { Passage } from "@habit-coach/core/passages";

import { passageParagraph } from "../../choose/passages";
import type { Message } from "../../conversation";
import { append, type Draft, emptyDraft, textOf } from "../../draft";
import { type Fact, quoteFact } from "../../gather/fact";
import type { History } from "../../history";
import type { Excerpt } from "../../language/excerpt";
import { spoken } from "../../language/habit-wording";
import { wordCount } from "../../language/wording";

/** Builds a reply that says nothing the conversation has heard already. */
export interface Composer {
  draft: Draft;
  /** Whether the conversation has yet to hear this. */
  isNew(text: string): boolean;
  /** States a fact even if it was said before: the user has asked for it. */
  answer(fact: Fact): void;
  /** States a fact that is new and fits. */
  mention(fact: Fact | null | undefined | false): boolean;
  /** Quotes the first excerpt whose entry has not been cited. */
  quote(excerpts: readonly (Excerpt | undefined)[]): Excerpt | undefined;
  /** Says the first wording that is new, or nothing. */
  say(...wordings: readonly string[]): boolean;
  /** Says the first wording that is new, or else the one heard longest ago. */
  insist(...wordings: readonly string[]): void;
  passage(passage: Passage | undefined): boolean;
  paragraph(): void;
}

/** Evidence stops here, which leaves a closing step and a question within 120 words. */
export const CHAT_EVIDENCE_WORDS = 85;
const PASSAGE_ALLOWANCE = 18;

const unstressed = (text: string): string => text.replaceAll(" on only ", " on ");

export function createComposer(
  { today, tracks }: History,
  replies: readonly Message[],
  mostWords: number,
): Composer {
  const draft = emptyDraft();
  const heard = replies.map(({ text }) => text).join("\n");
  const cited = new Set(replies.flatMap(({ citations = [] }) => citations));
  let gap = " ";

  // Without its first word, so that "You ran…" is known again as "…who ran…".
  const isNew = (text: string): boolean =>
    !unstressed(`${heard}\n${textOf(draft)}`).includes(
      unstressed(spoken(text, tracks)).replace(/^You /, ""),
    );
  const fits = (text: string, extra = 0): boolean =>
    wordCount(`${textOf(draft)} ${text}`) <= mostWords + extra;

  function add({ text, entries = [] }: Fact): true {
    append(draft, text, gap);
    draft.entries.push(...entries);
    gap = " ";
    return true;
  }

  function state(fact: Fact): true {
    draft.stated.push(fact.text);
    return add({ ...fact, text: spoken(fact.text, tracks) });
  }

  const composer: Composer = {
    draft,
    isNew,
    answer: state,
    mention: (fact) => (fact && isNew(fact.text) && fits(fact.text) ? state(fact) : false),
    quote: (excerpts) =>
      excerpts.find(
        (excerpt) =>
          excerpt &&
          isNew(excerpt.text) &&
          !cited.has(excerpt.entry.id) &&
          composer.mention(quoteFact(excerpt, today)),
      ),
    say(...wordings) {
      const text = wordings.find(isNew);
      return text ? add({ text }) : false;
    },
    insist(...wordings) {
      const [text] = wordings.toSorted((a, b) => heard.lastIndexOf(a) - heard.lastIndexOf(b));
      if (text) add({ text });
    },
    passage(passage) {
      if (!passage || draft.passageId !== null || !fits(passage.text, PASSAGE_ALLOWANCE))
        return false;
      composer.paragraph();
      add({ text: passageParagraph(passage) });
      composer.paragraph();
      draft.passageId = passage.id;
      return true;
    },
    paragraph: () => void (gap = "\n\n"),
  };
  return composer;
}
