import { stemSet, stemsOf } from "../language/stems";

/** The words that a question is put in, as opposed to what it asks about. */
const ASKING_TERMS = stemSet(`write say tell mention note remember remind recall show find entry
  journal diary reflection happen anything something thing kind type sort time day date last first
  often many long ago please maybe like think know since during past previous recently lately may
  might must anywhere anyone someone far exactly actually talk`);

/** The terms of `query` that say what it is about. */
export function subjectTerms(query: string): string[] {
  return [...stemSet(query)].filter((term) => !ASKING_TERMS.has(term));
}

/** The terms that `query` capitalises after a lower-case word or "I". */
export function namesIn(query: string): Set<string> {
  return new Set(query.match(/(?<=\b(?:I|\p{Ll}+) )\p{Lu}\p{Ll}+/gu)?.flatMap(stemsOf));
}
