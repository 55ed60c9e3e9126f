import { isVerb } from "./verbs";
import { capitalised, straightApostrophes } from "./wording";

const SHORTHAND: ReadonlyMap<string, string> = new Map(
  `i:I|im:I'm|ive:I've|i'm:I'm|i've:I've|i'd:I'd|i'll:I'll|dont:don't|didnt:didn't|doesnt:doesn't
  |cant:can't|wont:won't|isnt:isn't|wasnt:wasn't|havent:haven't|couldnt:couldn't|thats:that's
  |whats:what's|whens:when's|hows:how's|whos:who's|youre:you're|u:you|ur:your|wat:what|wot:what
  |wen:when|hw:how|wanna:want to|gonna:going to|gotta:have to|gimme:give me|cos:because|cuz:because
  |bc:because|coz:because|tmrw:tomorrow|tmr:tomorrow|tmw:tomorrow|tonite:tonight|yday:yesterday
  |avg:average|wk:week|wks:weeks|mth:month|yr:year|yrs:years|lst:last|abt:about|b4:before|rn:now
  |cba:I can't be bothered|nvm:never mind|arsed:bothered|pls:please|plz:please|ty:thanks|tnx:thanks|k:ok|kk:ok|ya:yes|yea:yes|ytd:this year
  |feb:February|apr:April|jul:July|aug:August|sep:September|sept:September|oct:October|nov:November
  |dec:December|tue:Tuesday|tues:Tuesday|weds:Wednesday|thu:Thursday|thurs:Thursday|fri:Friday
  |tbh:|lol:|lmao:|haha:|ngl:|btw:|ugh:|omg:`
    .split(/\s*\|/)
    .map((pair) => pair.split(":") as [string, string]),
);

const WORD = /(?<![\p{L}\p{N}'./-])\p{L}[\p{L}\p{N}']*/gu;

/** Text-message shorthand written out: "im gonna run tmrw" is "I'm going to run tomorrow". */
export function writtenOut(text: string): string {
  return straightApostrophes(text)
    .replace(WORD, (word) => SHORTHAND.get(word.toLowerCase()) ?? word)
    .replace(/\bjan\b/g, "January")
    .replace(/\b(?:mon|tues|wednes|thurs|fri|satur|sun)day/g, capitalised)
    .replace(/(?<=\b(?:was|been|last|am|I'm|feel|feeling|felt|got) )ill\b/g, "unwell")
    .replace(/\b(ill|id) (\p{L}+)/gu, (whole, word: string, next: string) =>
      isVerb(next) || /^(?:like|have|just|feel|probably|finally|rather)$/.test(next)
        ? `${word === "ill" ? "I'll" : "I'd"} ${next}`
        : whole,
    )
    .replace(/^[\s,.]+|\s+$/g, "")
    .replace(/ {2,}/g, " ");
}

/** Two letters swapped, one added or left out, or a wrong vowel. A wrong consonant too often makes another word. */
function isSlipFor(typed: string, meant: string): boolean {
  const at = [...typed, ""].findIndex((letter, index) => letter !== meant[index]);
  const [rest, meantRest] = [typed.slice(at), meant.slice(at)];
  if (rest.length > 1 && rest[1]! + rest[0]! + rest.slice(2) === meantRest) return true;
  const isInside = at > 0 && rest.length > 0 && meantRest.length > 0;
  const isLongEnough = meant.length >= 6;
  const swapsAVowel =
    /^[aeiou]{2}$/.test(`${rest[0]}${meantRest[0]}`) && rest.slice(1) === meantRest.slice(1);
  return (
    isInside &&
    isLongEnough &&
    (swapsAVowel || rest.slice(1) === meantRest || rest === meantRest.slice(1))
  );
}

/** Mends each word that is not `isKnown` and is one slip away from a word of `expected`. */
export function withSlipsMended(
  text: string,
  expected: readonly string[],
  isKnown: (word: string) => boolean,
): string {
  return text.replace(WORD, (word) => {
    const typed = word.toLowerCase();
    if (typed.length < 3 || expected.includes(typed)) return word;
    const meant = expected.find((one) => isSlipFor(typed, one));
    return meant && !isKnown(typed) ? meant : word;
  });
}
