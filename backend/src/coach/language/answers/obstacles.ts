import { isPastForm, isVerb } from "../verbs";
import { uncapitalised } from "../wording";
import { actionIn } from "./actions";
import { clausesOf, fits } from "./clauses";
import { cueIn, HAS_A_SUBJECT } from "./cues";

const FEELING =
  /^(?:too |so |very )?(?:tired|exhausted|bored|stressed|anxious|lazy|hungry|busy|nervous|scared|angry|lonely|overwhelmed)\b/i;

/** "The demo could break" as a condition is "the demo breaks". */
function inThePresent(clause: string): string {
  return clause
    .replace(/ (?:always|usually|mostly|just|probably)\b/g, "")
    .replace(
      /^((?:(?:the|my|a|our) )?\w+)(?:'ll| will| might| could| may) (\w+)/,
      (_, subject: string, verb: string) => {
        const isPlural = /^(?:I|we|they|people)$|[^s]s$/i.test(subject);
        if (verb === "be") return `${subject} ${subject === "I" ? "am" : isPlural ? "are" : "is"}`;
        return `${subject} ${isPlural ? verb : verb === "have" ? "has" : verb + (/(?:s|sh|ch|o)$/.test(verb) ? "es" : "s")}`;
      },
    );
}

/** An obstacle, worded to follow "If": "I feel too tired", "the meeting runs late". */
export function obstacleCue(text: string): string | null {
  const [sentence = ""] = clausesOf(text);
  const [clause = ""] = sentence
    .replace(/^(?:when|if|whenever|that(?= (?:I|he|she|they|it|my|the)\b)) /i, "")
    .replace(/^im\b/i, "I'm")
    .split(/,? (?:so|and then|and I|but)\b|[,;]/i);
  const words = clause.split(" ");
  if (!clause || !fits(clause)) return null;
  if (FEELING.test(clause)) return `I feel ${uncapitalised(clause)}`;
  if (HAS_A_SUBJECT.test(clause)) {
    const isOver = words
      .slice(0, 3)
      .some(
        (word, at) =>
          isPastForm(word.replace("'", "")) &&
          !/^(?:get|gets|feel|am|I'm|is|too)$/i.test(words[at - 1] ?? ""),
      );
    return isOver ? null : inThePresent(uncapitalised(clause));
  }
  if (/^(?!no |enough |free |spare |the |my |over)\p{L}+ ?time$/iu.test(clause))
    return `it is ${uncapitalised(clause)}`;
  const isThing = words.length <= 3 && !isVerb(words[0]!.replace(/^work$/i, ""));
  return (
    cueIn(clause) ??
    (isThing
      ? `${uncapitalised(clause)} ${/[^s]s$/.test(clause) ? "get" : "gets"} in the way`
      : null)
  );
}

/** The reason given in passing: "... because I get home late". */
export function reasonIn(text: string): string | null {
  return /\b(?:because|cos|since) (?:of )?([^.!?]+)/i.exec(text)?.[1] ?? null;
}

export const isAComplaint = (text: string): boolean =>
  !actionIn(text) &&
  /\b(?:too (?:tired|busy|late|much)|(?:I['’]?m|I am|I get) (?:just |so |always |too )*(?:tired|exhausted|busy|stressed)|no (?:time|energy|point)|I (?:can['’]?t|never|keep \w+ing))\b/i.test(
    text,
  );
