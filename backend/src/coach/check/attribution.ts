import { wordCount } from "../language/wording";
import { clauseAt, stanceAt } from "./read/clauses";
import { anyOf, wordIn } from "./read/places";
import type { Quotation, Reading } from "./read/reading";
import { looksBack } from "./read/stance";

// Whether words in quotation marks are put in anyone's mouth.

const WRITING = `wrote written did_write jott\\w+ typed entry entries journal diary reflections? logged
  recorded`;
const UTTERANCE =
  anyOf(`words phrase line lessons? notes? motto mantra advice insight comment verdict
  observation reali[sz]ation conclusion remark takeaway promise maxim`);
/** Words that place a text in the journal, and not in this conversation. */
export const IN_WRITING = wordIn(WRITING);
export const SAYS =
  /\b(?:sa(?:id|ys?|ying)|wr(?:ote|ites|itten)(?! (?:about|on|to|for|an?|the|his|these|\w+ (?:books|letters))\b)|puts? it|noted?|told|tells|words|reminds?|reminded)\b/i;
export const ATTRIBUTES =
  wordIn(`${WRITING} said noted told mentioned described (?<!\\b(?:is|s|sometimes|often)_)called admitted
  your_(?:\\w+_){0,2}(?:${UTTERANCE}|goal|win) you_(?:always_|often_|\\w+ly_)?(?:write|say|call|keep|put_it)
  why_you\\S*_write according_to quot(?:e|ation) (?:the|your|their)_record saying_goes proverb recurr\\w+ theme (?:stands|stood|jumps)_out
  (?<!what_)(?:comes|came|coming|crops)_up`);
const RECALLS = wordIn("remember recall reread\\w* revisit\\w*");
const POINTS_AT_WORDS = wordIn(
  `${UTTERANCE} sentence (?:saying|this)(?=[,:]) familiar fits echoes`,
);
const CONTRASTS = wordIn(
  "like such_as than instead between not isn['’]t becomes? into from versus",
);
const INNER_VOICE =
  wordIn(`when whenever voice thought excuse head mind brain critic urge craving impression temptation
  tempting part_of_you whispers? insists? tells_you`);
const LONGEST_SCARE_QUOTE = 3;
const LONGEST_TERM = 4;

const isShort = ({ text }: Quotation): boolean => wordCount(text) <= LONGEST_SCARE_QUOTE;

/** A name for something: the "view from above", or what they call "amor fati". */
const isATerm = ({ text, start }: Quotation, bare: string): boolean =>
  wordCount(text) <= LONGEST_TERM &&
  /\b(?:an?|the|an? \w+|of|(?:call|term)\w*(?: it| this| that)?|(?:name|term|word) for .*) $/i.test(
    bare.slice(0, start),
  );

/** `sinceAuthor` runs from a Stoic's name to the quotation. A term or a supposed question is no saying. */
export function isASaying(quotation: Quotation, { bare }: Reading, sinceAuthor: string): boolean {
  if (/\b(?:would|might) ask\b|\bquestion\b/.test(sinceAuthor) && quotation.text.includes("?"))
    return false;
  const isInPassing = isShort(quotation) && !/(?:^\W*|that |[,:—] ?)$/.test(sinceAuthor);
  return (
    SAYS.test(sinceAuthor) ||
    ATTRIBUTES.test(/\byou.*/i.exec(bare)?.[0] ?? "") ||
    !(isInPassing || isATerm(quotation, bare))
  );
}

/** In a proposal, words are there to be tried unless they are marked as already said. */
function isOffered(quotation: Quotation, { bare, clauses }: Reading): boolean {
  const clause = clauseAt(clauses, quotation);
  const at = clauses.indexOf(clause);
  const previous = bare.slice(0, clause.start);
  const isAppended =
    !/\p{L}/u.test(clause.text) &&
    /^\W*(?:your|as you)\b|\byour (?:[\w ]+,|own \w+:)$/i.test(previous) &&
    !/\b(?:could|might|can) be\b/.test(previous);
  const framing = isAppended ? previous : clause.text;
  return (
    !ATTRIBUTES.test(
      framing.replace(
        /\b(?:in|into) your journal|\b(?:as|[Mm]ake) your (?:new )?\w+|your \w+ be\b|tonight['’]s \w+|.* (?:could|might|can) be\b/,
        "",
      ),
    ) && !clauses.slice(at + 1).some(({ text }) => ATTRIBUTES.test(text) && looksBack(text))
  );
}

/** Words to try out, a phrase in scare quotes, or one way of putting it against another. */
export function isNobodys(quotation: Quotation, reading: Reading): boolean {
  const { bare, clauses, quotations } = reading;
  const stance = stanceAt(clauses, quotation);
  const lead = bare.slice(0, quotation.start);
  if (RECALLS.test(lead) && (!isShort(quotation) || /\byou/i.test(lead))) return false;
  if (stance === "ahead") return isOffered(quotation, reading);
  const isSomeones =
    ATTRIBUTES.test(bare) ||
    /\bhabit(?: called| named| of)?,? $/i.test(lead) ||
    !/\p{L}/u.test(bare) ||
    /§\W*[—–-] ?\p{Lu}| \p{Lu}\p{Ll}+ (?:says|writes|puts)/u.test(bare);
  if (isSomeones) return false;
  const isReported =
    stance === "past" &&
    /\byour?\b/i.test(lead) &&
    !/n['’]t|\bno/.test(clauseAt(clauses, quotation).text);
  if (isATerm(quotation, bare) || (isShort(quotation) && !isReported)) return true;
  if (looksBack(bare)) return false;
  const isOfNoOne =
    !/\byour?s?\b/i.test(quotation.text.includes("?") ? lead : bare) &&
    (/^(?:An?|Another|Here['’]s an?) /.test(bare) || !POINTS_AT_WORDS.test(bare));
  return isOfNoOne || quotations.length > 1 || CONTRASTS.test(bare) || INNER_VOICE.test(lead);
}
