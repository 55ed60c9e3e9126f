import type { Excerpt, IndexedEntry } from "./journal-index";
import type { Question } from "./question";
import { cosine } from "./vectors";

export interface Verdict {
  /** Whether the entry is about what was asked, rather than merely the nearest there is. */
  relevant: boolean;
  /** Relevant, or on a neighbouring subject: worth a look, but no evidence that a thing happened. */
  near: boolean;
  /** The line of the entry that matches best. */
  excerpt: string;
  /** The cosine of that line and the question, or 0 with no embeddings. */
  likeness: number;
}

/** Shares of the question's terms, with rare terms counting for more. */
const COVERAGE = { enough: 0.6, fair: 0.3 };
/** Cosines. In a diary, unrelated lines reach 0.35, and a neighbouring subject 0.5. */
const LIKENESS = { enough: 0.52, withSomeWords: 0.42, near: 0.3 };
/** From here on a message is talk rather than a look-up, and no entry would hold all its words. */
const TERMS_IN_TALK = 4;

export function judgeRelevance(
  { terms, periods, vector: asked }: Question,
  excerptCount: number,
): (entry: IndexedEntry) => Verdict {
  const rarityOf = (some: Question["terms"]): number =>
    some.reduce((sum, { scores }) => sum + Math.log(1 + (excerptCount + 1) / (scores.size + 1)), 0);
  const totalRarity = rarityOf(terms);
  const unwritten = terms.filter(({ scores }) => scores.size === 0);
  const isTalk = terms.length >= TERMS_IN_TALK;
  const asksAboutStranger = !isTalk && unwritten.some(({ isName }) => isName);

  function judge({ id, text, vector }: Excerpt): Verdict & { strength: number } {
    const shared = terms.filter(({ scores }) => scores.has(id));
    const coverage = rarityOf(shared) / totalRarity;
    const likeness = asked && vector ? cosine(asked, vector) : null;
    // A shared name alone makes two lines look alike, whatever else they say.
    const sharesSome =
      shared.some(({ isName }) => !isName) && (isTalk || coverage >= COVERAGE.fair);
    const sharesMuch = (shared.length >= 2 || coverage > 0.5) && (isTalk || unwritten.length === 0);
    const relevant =
      !asksAboutStranger &&
      (coverage >= COVERAGE.enough ||
        (sharesMuch && (likeness ?? 1) >= LIKENESS.near) ||
        (likeness ?? 0) >= (sharesSome ? LIKENESS.withSomeWords : LIKENESS.enough));
    const near = relevant || coverage >= COVERAGE.fair || (likeness ?? 0) >= LIKENESS.near;
    const strength = Number(relevant) * 2 + coverage / 2 + (likeness ?? 0);
    return { relevant, near, excerpt: text, likeness: likeness ?? 0, strength };
  }

  return ({ date, excerpts }) => {
    if (terms.length === 0) {
      const inPeriod = periods.some(({ first, last }) => first <= date && date <= last);
      return { relevant: inPeriod, near: inPeriod, excerpt: excerpts[0]!.text, likeness: 0 };
    }
    const { relevant, near, excerpt, likeness } = excerpts
      .map(judge)
      .reduce((best, next) => (next.strength > best.strength ? next : best));
    return { relevant, near, excerpt, likeness };
  };
}
