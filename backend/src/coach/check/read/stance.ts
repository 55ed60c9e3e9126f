import { isPastForm, isVerb } from "../../language/verbs";
import { oneOf } from "./places";

/**
 * `past` and `present` assert something of the user, `ahead` proposes or supposes, and `general`
 * states something of no one. It is read from English's closed word classes, not from phrasings.
 */
export type Stance = "past" | "present" | "ahead" | "general";

const MODAL = oneOf(`can cannot could couldn would wouldn should shouldn might may must will
  shall ll d let try trying aim aiming need needs want wants going plan planning hope hoping suggest
  recommend picture tomorrow tonight next`);
const SUPPOSES = oneOf("if unless suppose imagine pretend");
const WHENEVER = oneOf("when whenever once until till before after as");
const ALWAYS_PAST = oneOf("was were had did been wasn weren hadn didn ago");
const RARER_PAST = oneOf(`brought became knew grew threw wore tore swore heard stood understood led
  fed hid shook stole struck hung blew dealt swept sank rose forgave overcame withdrew froze fled`);
const PRESENT_VERB = oneOf(`is are am isn aren s re m has hasn have haven ve does doesn do don seem
  show say suggest tend beat count matter work make stand feel look sound add help come go`);
/** What follows these is taken to be so, whatever the mood: "remember that you ran". */
const FACTIVE = oneOf(`see notice note remember recall forget consider mind realise realize know
  confirm given since because despite proud credit celebrate look`);
const SUBJECT = oneOf("you i it that which who they he she we ve have has haven hasn t d and");
const ADVERB =
  /^(?:\w+ly|only|just|already|also|never|still|last|first|even|then|once|not|now|yourself|ever|both|all|again|often|always|sometimes)$/;
const DETERMINER = oneOf(
  "a an the your my this these those each every any some no one two three four five six seven eight nine ten eleven twelve \\w+teen \\d+",
);
const LINK = oneOf("is are be being s re get gets feel feels stay keep leave it's with");
const OPENER = oneOf(`so then and but or just now please first simply maybe perhaps instead also
  never don t do why not even always today yes well ok okay ¤+`);
const NOT_A_VERB = new RegExp(
  `${DETERMINER.source}|${SUBJECT.source}|\\w\\w(?:ing|ed|ly)$|[^su]s$|^[\\d§¢]|` +
    oneOf(`in on at of for from to by with without over under across between during since after
    before against versus vs compared than as about around up down out off back among through per
    though although while whereas when where what how there here both all most more less fewer
    only nearly almost last recent current best longest overall average total score streak good
    great nice well still yet either neither none nothing plus because whose his her their our
    zero six seven eight nine ten eleven twelve \\w+teen \\w+ty half twice once same other another
    such like unlike within into despite ever again earlier later latest previous lowest highest
    worst record day`).source,
);
/** What may follow a verb that no list has. */
const OBJECT = oneOf(
  `it them yourself that up down out off in into for with to back what how §+ ¢+`,
);
const PROPOSES = /\b(?:(?:how|what) about|why not|what if)\b|^\W*say\W*$/i;
/** "The target is…" and "A useful rule:" go on to propose. */
const TASK = oneOf(`goal target job task aim challenge experiment step plan version minimum move bar
  rule reframe mantra script question suggestion option idea alternative homework success floor ceiling fallback`);
/** The only words after which "to do" reports what is done. */
const DOES_SO =
  oneOf(`tends? seems? appears? manages? continues? fails? scheduled due up down back close
  compared`);

const tokensOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/\bwon(?=['’]t)/g, "will")
    .replace(/(?<!\b(?:that|it|there|here|what|he|she|who|let))['’]s\b/g, "")
    .match(/[\p{L}\d]+|§+|¤+|¢+/gu) ?? [];

const isPresentVerb = (word = ""): boolean =>
  PRESENT_VERB.test(word) ||
  PRESENT_VERB.test(word.replace(/e?s$/, "")) ||
  /^\w+(?:ns|ts|kes|ives)$/.test(word);

function isImperative(words: string[], at: number): boolean {
  const [word, next = ""] = [words[at]!, words[at + 1]];
  const isASubject =
    isPresentVerb(next) ||
    ALWAYS_PAST.test(next) ||
    /^(?:streak|days|nights|at|and|on|)$/.test(next);
  return (
    (isVerb(word) || words[at - 1] === "t" || DETERMINER.test(next) || OBJECT.test(next)) &&
    !NOT_A_VERB.test(word) &&
    !isPastForm(word) &&
    !RARER_PAST.test(next) &&
    !FACTIVE.test(word) &&
    !isASubject
  );
}

/** The stance in force after each word. Null until the words have shown one. */
function stancesOf(text: string): (Stance | null)[] {
  const words = tokensOf(text);
  const first = words.findIndex((word) => !OPENER.test(word));
  let stance: Stance | null = PROPOSES.test(text) ? "ahead" : null;
  let supposing =
    /^\W*(?:once|when|after|until) you(?:['’]ve| have)\b(?!.*\b(?:before|past)\b)/i.test(text);
  const task = words.findIndex(
    (word, at) =>
      TASK.test(word) &&
      /^(?:isn?|for|here|now|tonight|tomorrow|i|of|¤+|)$/.test(words[at + 1] ?? ""),
  );
  return words.map((word, at): Stance | null => {
    const before = words.slice(0, at).findLast((one) => !ADVERB.test(one)) ?? "";
    const next = words[at + 1] ?? "";
    const isVerbHere = !DETERMINER.test(before) && !LINK.test(before);
    const isPast =
      ALWAYS_PAST.test(word) ||
      (word === "used" && before === "you") ||
      (RARER_PAST.test(word) && (stance !== "ahead" || SUBJECT.test(before)) && isVerbHere) ||
      (/^(?:ve|haven)$/.test(word) &&
        before === "you" &&
        next !== "got" &&
        !WHENEVER.test(words[at - 2] ?? "")) ||
      (/^(?:set|put|hit|read|run|cut|let|come|shown)$/.test(word) &&
        (/^(?:ve|have|has)$/.test(before) || (before === "d" && text.includes("¤")))) ||
      (isPastForm(word) &&
        !(word === "got" && before === "ve") &&
        words.length > 1 &&
        ((word === "left" && !DETERMINER.test(next) && next !== "you") ||
        (stance === "ahead" && !WHENEVER.test(words[first]!))
          ? SUBJECT.test(before) && before !== "and"
          : isVerbHere));

    if (
      (SUPPOSES.test(word) || (word === "rather" && next === "you")) &&
      !/^(?:anything|you look|you check)/.test(words.slice(at + 1).join(" "))
    ) {
      supposing =
        word !== "if" ||
        before === "what" ||
        /\bwere to\b/.test(text) ||
        !/\b(?:ago|since|already|can|could)\b|¤/i.test(text);
      return (stance = "ahead");
    }
    if (isPast) return (stance = supposing ? "ahead" : "past");
    if (FACTIVE.test(word) && stance === "ahead" && !supposing) return (stance = null);
    if (words[at - 2] === "i" && /^(?:say|tell|add|point|count|argue)$/.test(word))
      return (stance = null);
    const isReported = /\byou (?:said|wrote|told me)\b/i.test(text);
    if (
      stance === "past" &&
      (isReported || !/^(?:can|could|would|should|might|will|ll)$/.test(word))
    )
      return stance;
    if (MODAL.test(word) && (!DETERMINER.test(before) || /ould$/.test(word)))
      return (stance = "ahead");
    if (word === "to" && at > first && !DOES_SO.test(before) && (isVerb(next) || next === "have"))
      return (stance = "ahead");
    const introduces = (/^isn?$/.test(word) && next !== "working") || (!next && /:\s*$/.test(text));
    if (introduces && task !== -1 && task <= at && at - task <= 5) return (stance = "ahead");
    if ((word === "i" && words[at - 1] === "then") || (word === "by" && next.endsWith("ing")))
      return (stance = "ahead");
    if (word === "do" && next !== "you" && (at < first || first === -1)) return (stance = "ahead");
    if (at === first && ((WHENEVER.test(word) && next === "you") || isImperative(words, at)))
      return (stance = "ahead");
    if (
      word === "you" &&
      !supposing &&
      !WHENEVER.test(before) &&
      !(stance && /^(?:what|how|where|who)$/.test(before))
    ) {
      // "It teaches you more": a verb that no list has, with "you" as its object.
      if (
        stance === null &&
        before.endsWith("s") &&
        /^(?:more|an?|the|that|nothing|to)$/.test(next)
      )
        return (stance = "general");
      const isSubject = stance === null || /^(?:re|ve|are|have|haven|average|usually)$/.test(next);
      if (/^(?:can|could|would|should|might|may|will|ll|d)$/.test(next) && stance === null)
        return null;
      if (isSubject) return (stance = "present");
    }
    if (
      stance === null &&
      isPresentVerb(word) &&
      (isVerbHere || /^(?:is|are|isn|aren)$/.test(word) || (/\d/.test(before) && next === "you"))
    ) {
      stance = words.slice(0, at).includes("your") ? "present" : "general";
    }
    return stance;
  });
}

/** The stance at a place in a clause: that of the words before it, else of those after. */
export function stanceIn(clause: string, at: number): Stance | null {
  // "That would be 80 times since October" counts what has happened, whatever its mood.
  if (/^\S+ (?:times|days|nights) since\b/.test(clause.slice(at))) return "past";
  const stances = stancesOf(clause);
  const count = tokensOf(clause.slice(0, at)).length;
  return stances[count - 1] ?? stances.slice(count).find(Boolean) ?? null;
}

export const looksBack = (clause: string): boolean => stancesOf(clause).includes("past");
