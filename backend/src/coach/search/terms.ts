import { contentWords } from "@habit-coach/core/words";
import { stem } from "porter2";

// A diary says "ran" where a question says "run", and a stemmer does not know that they are one.
const IRREGULAR_FORMS = `become became|begin began begun|break broke broken|bring brought|build built
|buy bought|catch caught|child children|choose chose chosen|come came|deal dealt|dig dug
|draw drew drawn|drink drank drunk|drive drove driven|eat ate eaten|fall fell fallen|feed fed
|feel felt|fight fought|find found|fly flew flown|foot feet|forget forgot forgotten
|forgive forgave forgiven|give gave given|grow grew grown|hang hung|hear heard|hide hid hidden
|hold held|keep kept|know knew known|lead led|learn learnt|lend lent|lose lost|make made|man men
|meet met|oversleep overslept|pay paid|ride rode ridden|ring rang rung|run ran|say said
|see saw seen|sell sold|send sent|sing sang sung|sit sat|sleep slept|speak spoke spoken|spend spent
|stand stood|steal stole stolen|stick stuck|swim swam swum|take took taken|teach taught|tell told
|think thought|throw threw thrown|tooth teeth|understand understood|wake woke woken|wear wore worn
|win won|woman women|write wrote written`;

const BASE_FORMS = new Map(
  IRREGULAR_FORMS.split("|").flatMap((group) => {
    const [base, ...forms] = group.trim().split(" ");
    return forms.map((form) => [form, base!] as const);
  }),
);

const termOf = (word: string): string => stem(BASE_FORMS.get(word) ?? word);

/** The words that a question is put in, as opposed to what it asks about. */
const ASKING_TERMS = new Set(
  `write say tell mention note remember remind recall show find entry journal diary reflection
  happen anything something thing kind type sort time day date last first often many long ago
  please maybe like think know since during ever past previous recently lately may might must
  anywhere anyone someone far exactly actually talk`
    .split(/\s+/)
    .map(termOf),
);

export function termsOf(text: string): string[] {
  return contentWords(text).map(termOf);
}

/** The terms of `query` that say what it is about. */
export function subjectTerms(query: string): string[] {
  return [...new Set(termsOf(query))].filter((term) => !ASKING_TERMS.has(term));
}

/** The terms that `query` capitalises after a lower-case word or "I". */
export function namesIn(query: string): Set<string> {
  return new Set(query.match(/(?<=\b(?:I|\p{Ll}+) )\p{Lu}\p{Ll}+/gu)?.flatMap(termsOf));
}
