import { wordCount } from "../wording";

const RATINGS = "zero one two three four five six seven eight nine ten".split(" ");

/** The number in "maybe a 6", from 0 to 10. */
export function ratingIn(text: string): number | null {
  const word = new RegExp(
    `\\b(?:10|\\d|${RATINGS.join("|")})\\b(?![:.]\\d| ?[ap]m| ?min)`,
    "i",
  ).exec(text)?.[0];
  if (!word || wordCount(text) > 12) return null;
  return /\d/.test(word) ? Number(word) : RATINGS.indexOf(word.toLowerCase());
}
