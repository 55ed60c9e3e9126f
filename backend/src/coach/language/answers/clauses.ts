import { sentencesOf } from "../sentences";
import { writtenOut } from "../spelling";
import { wordCount } from "../wording";

export const HEDGE =
  /^(?:(?:ok(?:ay)?|yes|yeah|no(?=[,.]| I\b|$)|well|so|and|but|then|maybe|perhaps|probably|honestly|actually|mostly|usually|just|really|also|instead|hmm+|um+|dunno|idk|i (?:think|guess|suppose|reckon)(?: that)?|how about|what about|because|it's that|say)\b[\s,.:]*)+/i;
/** "No wine on Thursdays, it wrecks Friday" is a step and then a remark. */
const AN_ASIDE = /, (?<=\S \S+ \S+, )(?=(?:it|which)\b)/g;
const LONGEST_PART = 20;

export const tidy = (text: string): string =>
  text
    .replace(/["“”?]/g, "")
    .replace(/\s+/g, " ")
    .replace(/^[\s,;:.-]+|[\s,;:.!-]+$/g, "");

export const clausesOf = (text: string): string[] =>
  sentencesOf(
    writtenOut(text)
      .replace(/(?<=\b(?:on|to|missing) )“[^”]*”/g, "it")
      .replace(/^.{0,70}\b(?:plan|goal|it): /i, "")
      .replace(/(?<=\p{L}{3}[.!]) (?=\p{Ll})/gu, "\n")
      .replace(AN_ASIDE, "\n"),
  ).map((sentence) => tidy(tidy(sentence).replace(HEDGE, "")));

export const fits = (part: string): boolean =>
  wordCount(part) <= LONGEST_PART && part.length <= 200;
