/**
 * One expression from many phrases, for normalised text. In a phrase, " ~ " stands for up to four
 * words of the same sentence. Every repeat is bounded, so matching takes linear time.
 */
export function anyOf(phrases: readonly string[], flags = ""): RegExp {
  const source = phrases.join("|").replaceAll(" ~ ", "(?: [a-z0-9]{1,20}){0,4} ");
  return new RegExp(`\\b(?:${source})\\b`, flags);
}

/** Ends a phrase that means something else when it runs on: "I want to die" but not "to die for". */
export const CLAUSE_END =
  "(?= ?$| \\.| (?:and|but|so|because|i|im|ive|it|its|tonight|today|tomorrow|soon|now|anymore|again|already|sometimes|lately|tbh|for good|forever|at all|ever)\\b)";
