import { isPastForm, isVerb } from "../language/verbs";

export interface Place {
  start: number;
  end: number;
}

export interface Clause extends Place {
  text: string;
}

/** `claim` asserts something of the user's record, `proposal` looks ahead, `general` does neither. */
export type Mood = "claim" | "proposal" | "general";
export type Polarity = "kept" | "missed" | null;

const BREAK =
  /[;—–(]|[:,](?!\d)|\s-\s|\s(?=(?:but|so|because|while|whereas|though|although|against|versus|compared|which|up from|down from|and (?:you|your|on|then|missed|skipped|slipped|kept))\b)/gi;
const LOOKS_AHEAD =
  /^(?:try|could|would|should|might|will|ll|d|can|shall|let|aim|need|needs|want|going|tomorrow|next|suggest|say|even|imagine|suppose|scale|target|maybe|perhaps|instead)$/;
const SUPPOSES = /^(?:if|unless)$/;
const WHENEVER = /^(?:when|whenever|once|until|before|after)$/;
const SUBJECT =
  /^(?:you|ve|have|has|had|haven|t|i|it|that|which|who|they|he|she|and|only|just|already|also|never|still|last|first|actually|even|then|score|scores|streak|average)$/;
const ALWAYS_PAST = /^(?:was|were|had|wasn|weren|didn|did|ago|been)$/;
const OPENER = /^(?:so|then|and|but|or|just|now|please|first|today|tonight|simply)$/;
const MISSED =
  /\b(?:miss|skip|slip|laps|fail|broke)\w*|(?<!\bwhy )\b(?:not|never|without|no)\b|n['’]t\b/gi;
const KEPT =
  /\b(?:complet|avoid|manag)\w*|\b(?:kept|keeping|done|did(?! not)|hit|stuck|back|showed up)\b/gi;

/** Hides a stretch from later readers without moving anything else. */
export function blanked(text: string, places: readonly Place[]): string {
  return places.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + "§".repeat(end - start) + result.slice(end),
    text,
  );
}

export const placeOf = (match: RegExpExecArray): Place => ({
  start: match.index,
  end: match.index + match[0].length,
});

export function clausesOf(sentence: string): Clause[] {
  const breaks = [...sentence.matchAll(BREAK)].map((match) => placeOf(match).end);
  // ", but" breaks twice.
  const starts = [0, ...breaks.filter((end, at) => breaks[at + 1] !== end + 1)];
  return starts.map((start, at) => {
    const end = starts[at + 1] ?? sentence.length;
    return { start, end, text: sentence.slice(start, end) };
  });
}

export const clauseAt = (clauses: readonly Clause[], at: number): Clause =>
  clauses.findLast(({ start }) => start <= at)!;

/** The mood that the words leave, read left to right: "remember that you ran" ends as a claim. */
function moodAfter(text: string): Mood | null {
  // "I can see" and "I would say" introduce a claim, and propose nothing.
  const typed =
    text
      .replace(/\bI(?: can| would|['’]d) (?=see|note|say|add|point|tell|count)/g, "I ")
      .match(/\p{L}+/gu) ?? [];
  const words = typed.map((word) => word.toLowerCase());
  const first = words.findIndex((word) => !OPENER.test(word));
  let mood: Mood | null = /\b(?:how|what) about\b|\bwhy not\b/i.test(text) ? "proposal" : null;
  let supposing = false;
  for (const [at, word] of words.entries()) {
    const afterSubject =
      SUBJECT.test(words[at - 1] ?? "") ||
      (at > 0 && /^\p{Lu}/u.test(typed[at - 1]!) && !isVerb(words[at - 1]!));
    if (SUPPOSES.test(word)) supposing = !/\b(?:last|ago|since|already)\b/i.test(text);
    if (ALWAYS_PAST.test(word) || (isPastForm(word) && afterSubject)) {
      mood = supposing ? "proposal" : "claim";
    } else if (word === "d" && isPastForm(words[at + 1] ?? "")) {
      mood = "claim";
    } else if (LOOKS_AHEAD.test(word) || supposing || (word === "to" && words[at - 1] === "have")) {
      if (mood !== "claim" || !/^(?:even|next|going|instead)$/.test(word)) mood = "proposal";
    } else if (mood === null && (WHENEVER.test(word) || (at === first && isVerb(word)))) {
      const isNoun = /^(?:is|has|was|streak|sits|stands|)$/.test(words[at + 1] ?? "");
      if (!isNoun) mood = "proposal";
    } else if (mood === null && word === "you") {
      mood = "claim";
    }
  }
  return mood;
}

/** The mood of the sentence at one place in it. */
export function moodAt(clauses: readonly Clause[], at: number): Mood {
  const clause = clauseAt(clauses, at);
  const own = moodAfter(clause.text.slice(0, at - clause.start)) ?? moodAfter(clause.text);
  if (own) return own;
  if (/\b(?:is|are|counts?|beats?|takes?|makes?|means?|works?)\b|['’]s\b/i.test(clause.text)) {
    return "general";
  }
  // "On 3 Mar," and "against 6.2" have no verb, and lean on a neighbour.
  const earlier = clauses.filter(({ start }) => start < clause.start).reverse();
  const later = clauses.filter(({ start }) => start > clause.start);
  return [...earlier, ...later].map(({ text }) => moodAfter(text)).find(Boolean) ?? "general";
}

function polarityOf(text: string, at: number): Polarity {
  const marks = [
    ...[...text.matchAll(MISSED)].map(({ index }) => ({ index, polarity: "missed" as const })),
    ...[...text.matchAll(KEPT)].map(({ index }) => ({ index, polarity: "kept" as const })),
  ].sort((a, b) => a.index - b.index);
  const negated = /(?:n['’]t|\bnot|\bnever|\bwithout|\bno) (?:\w+ )?(?:miss|skip|slip|br[oe])/i;
  if (negated.test(text)) return "kept";
  if (/(?:n['’]t|\bnot|\bnever) (?:complet|manag|kep|keep|do)/i.test(text)) return "missed";
  return (marks.findLast(({ index }) => index < at) ?? marks[0])?.polarity ?? null;
}

export function polarityAt(clauses: readonly Clause[], at: number): Polarity {
  const clause = clauseAt(clauses, at);
  const own = polarityOf(clause.text, at - clause.start);
  const continues = /^\s*(?:against|versus|compared|including|up from|down from|but only|\d|on\b)/i;
  return (
    own ??
    (clause.start > 0 && continues.test(clause.text) ? polarityAt(clauses, clause.start - 1) : null)
  );
}
