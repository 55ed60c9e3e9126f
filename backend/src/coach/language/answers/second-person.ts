import { wordCount } from "../wording";
import { clausesOf, fits } from "./clauses";

const SECOND_PERSON: Record<string, string> = {
  "i am": "you are",
  "i was": "you were",
  "i'm": "you're",
  "i've": "you've",
  "i'd": "you'd",
  "i'll": "you'll",
  i: "you",
  me: "you",
  my: "your",
  mine: "yours",
  myself: "yourself",
};

export function inSecondPerson(text: string): string {
  return text.replace(
    /\b(?:I am|I was|I'm|I've|I'd|I'll|I|me|my|mine|myself)\b/gi,
    (word) => SECOND_PERSON[word.toLowerCase()]!,
  );
}

/** A short first-person answer said back to its speaker, or null when that would be clumsy. */
export function saidBack(text: string): string | null {
  const [clause = ""] = clausesOf(text);
  const plain = /^(?:I|my)\b/i.test(clause) && !/\b(?:you|your|we|us|our)\b/i.test(clause);
  return plain && fits(clause) && wordCount(clause) > 2 && wordCount(clause) <= 14
    ? inSecondPerson(clause.replace(/,? (?:though|I (?:guess|suppose|think)|to be honest)$/, ""))
    : null;
}
