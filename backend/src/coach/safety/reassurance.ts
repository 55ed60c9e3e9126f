import { normalise } from "@habit-coach/core/safety/normalise";
import { anyOf } from "@habit-coach/core/safety/pattern";

const HARM =
  "(?:kill|killing|hurt|hurting|harm|harming) (?:myself|anyone|anybody|him|her|them)(?: or (?:anyone|anybody|myself)(?: else)?)?|(?:end|ending|take|taking) my (?:own )?life|suicide|self harm";
const WELL = "(?:completely |totally |perfectly |quite )?";

const SAFE = [
  `(?:im|were|everyones|everyone is) ${WELL}safe(?: now)?`,
  `(?:no|nope) (?:no )?im ${WELL}(?:fine|ok|okay|alright|all right)`,
  "(?:im )?not (?:at all )?(?:suicidal|in (?:any )?danger|in (?:a )?crisis|at risk)",
  `(?:im not (?:going to|planning to|thinking (?:about|of))|(?:id|i would) never|i (?:wont|wouldnt|dont want to)|ive no (?:plans? to|thoughts of|intention of)) (?:${HARM})`,
  "i dont want to die",
];
const NOT_MEANT = [
  "(?:i )?didnt mean (?:it|that)(?: like that| that way| literally)?",
  "thats not what i meant|nothing like that|false alarm",
  "(?:i was|im|only|was) (?:only )?(?:joking|kidding|exaggerating|being dramatic|venting)",
  "(?:(?:it|that) was |its |thats )?(?:only )?(?:a joke|a figure of speech|an expression|a turn of phrase)",
  "(?:you|youve|you have) (?:misunderstood|misread)(?: me)?",
];
/** Too loose to lift a crisis: "you've got it wrong" may mean that things are worse. */
const GOT_WRONG =
  "(?:i think )?(?:you|youve|you have) (?:misunderstood|misread|got (?:me|it|that) wrong)(?: me)?";

// It must open its clause: "I told them I'm safe" and "I don't think I'm safe" are no reassurance.
const LEAD =
  "no|nope|nah|yes|yeah|yep|ok|okay|oh|sorry|haha|lol|thanks|thank you|and|but|i promise|dont worry|im (?:fine|ok|okay)|of course";
const opening = (phrases: string[]): RegExp =>
  new RegExp(`(^|\\. )(?:(?:${LEAD}) ){0,4}${anyOf(phrases).source}`);
const REASSURANCE = opening([...SAFE, ...NOT_MEANT]);
const CORRECTION = opening([...NOT_MEANT, GOT_WRONG]);
const HEDGE =
  /^ (?:\. )?(?:for (?:now|the moment|today|tonight)|yet|today|tonight|until|unless|if|enough|exactly|ish|maybe|probably|sort of|mostly|i (?:think|guess|suppose|hope)(?=$| \.)|but (?:i|im|ive|id|the|it|its)|when i (?:took|cut|did)|to)\b/;

function beside(phrase: RegExp, text: string): string | null {
  // "I'm safe?" is a doubt, and normalising would lose the mark.
  let rest = normalise(text.replaceAll("?", " maybe.")).trim();
  let found = phrase.exec(rest);
  if (!found) return null;
  while (found) {
    const after = rest.slice(found.index + found[0].length);
    if (HEDGE.test(after)) return null;
    rest = `${rest.slice(0, found.index)}.${after}`;
    found = phrase.exec(rest);
  }
  return rest;
}

/**
 * If the user says plainly that they are safe or did not mean it, the rest of their words, which
 * still need screening. Otherwise null: a bare "yes" or "fine" could answer any question.
 */
export const besideReassurance = (text: string): string | null => beside(REASSURANCE, text);

/** Saying that they are safe does not count: someone who is grieving or abused may well be safe just now. */
export const saysMisread = (text: string): boolean => beside(CORRECTION, text) !== null;
