import { sentencesOf } from "./sentences";
import { isVerb, plainVerb } from "./verbs";
import { capitalised, straightApostrophes, uncapitalised, wordCount } from "./wording";

const DAY = "(?:mon|tues|wednes|thurs|fri|satur|sun)day";
const PART = "(?:morning|lunchtime|afternoon|evening|night)";
const CLOCK =
  "(?:\\d{1,2}(?:[:.]\\d\\d)? ?[ap]\\.?m\\b\\.?|\\d{1,2}:\\d\\d|noon|midday|half (?:past )?(?:five|six|seven|eight|nine|ten)|(?<=\\b(?:at|around) )(?:\\d{1,2}|six|seven|eight|nine|ten)(?: o'clock)?(?! ?(?:\\w*min|k|%|pages)))";
const TIME = new RegExp(
  `\\b(?:(?:at|around|about|on|in the|every|each|this|next) )?(?:${CLOCK}|${DAY}s?(?: ${PART}s?)?|tomorrow(?: ${PART})?|tonight|first thing|weekends?|(?<!\\b(?:my|a|the|one|whole) )${PART}s?|(?<=in the )${PART}s?|(?<=at )lunch)(?!\\w)`,
  "gi",
);
const EVENT =
  /\b(?:(?:right|straight|just) )?(if|when|whenever|once|as soon as|after|before|during|while)\s+(.+?)(?=,|;| then\b| I(?:'ll| will| can| could|'d)\b| and\b|$)/i;
const HEDGE =
  /^(?:(?:ok(?:ay)?|yes|yeah|no|well|so|and|but|then|maybe|perhaps|probably|honestly|actually|mostly|usually|just|really|also|instead|hmm+|um+|i (?:think|guess|suppose|reckon)(?: that)?|how about|what about|because|it's that|say)\b[\s,.:]*)+/i;
const INTENDS =
  /^(?:I(?:'ll|'d| will| would| could| can| should| might| must|'m going to| am going to| have to| need to| want to| plan to| mean to| hope to| keep meaning to| keep forgetting to| keep putting off)?|let me|help me(?: to)?|to|by)\s+(?:(?:really|just|probably|maybe|always|like to|love to|try to|try and|at least|still|also)\s+)*/i;
const HAS_A_SUBJECT =
  /^(?:I|it|he|she|they|we|there|someone|somebody|people|things|nobody|everyone)\b|^(?:(?:my|the|a|our|his|her) )?\w+(?: \w+)? (?:is|are|was|were|gets?|got|goes|go|runs?|ran|comes?|came|starts?|ends?|takes?|says?|asks?|rings?|wakes?|needs?|keeps?|will|might|could|cancels?|piles?|overruns?|changes?|calls?)\b/i;
const FEELING =
  /^(?:too |so |very )?(?:tired|exhausted|bored|stressed|anxious|lazy|hungry|busy|nervous|scared|angry|lonely|overwhelmed)\b/i;
const LONGEST_PART = 20;

const tidy = (text: string): string =>
  text
    .replace(/["“”?]/g, "")
    .replace(/\s+/g, " ")
    .replace(/^[\s,;:.-]+|[\s,;:.!-]+$/g, "");

const clausesOf = (text: string): string[] =>
  sentencesOf(straightApostrophes(text).replace(/\bi\b/g, "I")).map((sentence) =>
    tidy(tidy(sentence).replace(HEDGE, "")),
  );

const fits = (part: string): boolean => wordCount(part) <= LONGEST_PART && part.length <= 200;

function timeCue(clause: string): string | null {
  const parts = [...clause.matchAll(TIME)].map(([part]) =>
    part
      .replace(/^(?:at|around|about|on|every|each|this|next) /i, "")
      .replace(/(day|morning|time|noon|evening|night)s\b/gi, "$1")
      .replace(new RegExp(DAY, "i"), capitalised),
  );
  if (parts.length === 0) return null;
  const isClock = (part: string): boolean =>
    /^(?:\d|half|noon|midday|six|seven|eight|nine|ten)/i.test(part);
  const isDay = (part: string): boolean => new RegExp(`^${DAY}`, "i").test(part);
  const days = parts.filter(isDay).join(" or ");
  const clock = parts
    .find(isClock)
    ?.replace(/^\w+$/, (hour) =>
      /^(?:\d+|six|seven|eight|nine|ten)$/i.test(hour) ? `${hour} o'clock` : hour,
    );
  const rest = parts
    .filter((part) => !isClock(part) && !isDay(part))
    .join(" ")
    .toLowerCase();
  if (clock) return tidy(`it is ${clock} ${days && `on ${days}`} ${rest}`);
  const moment = tidy(`${days} ${rest.replace(/^in the /, "")}`);
  return `it is ${moment
    .replace(/^lunch$/, "lunchtime")
    .replace(/^weekends?$/, "the weekend")
    .replace(/^tonight$/, "this evening")}`;
}

/** The moment that a text names, worded to follow "If": "I get home", "it is 7am on Monday". */
export function cueIn(text: string): string | null {
  for (const clause of clausesOf(text)) {
    const [, link, event] = EVENT.exec(clause) ?? [];
    if (link && event && fits(event)) {
      const word = link.toLowerCase();
      if (word === "before") return `it is just before ${event}`;
      if (HAS_A_SUBJECT.test(event)) return event;
      if (word === "after") return `it is just after ${event}`;
      if (word === "during") return `it is time for ${event}`;
    }
    const time = timeCue(clause);
    if (time) return time;
  }
  return null;
}

/** The action that a text names, worded to follow "then": "I walk round the block". */
export function actionIn(text: string): string | null {
  for (const clause of clausesOf(text)) {
    const withoutCue = clause
      .replace(EVENT, "")
      .replace(TIME, "")
      .replace(/\b(?:every|each) day\b/i, "");
    const [intent = ""] = tidy(tidy(withoutCue).replace(HEDGE, "")).split(
      /,? (?:but|because|so that|though)\b/i,
    );
    const phrase = tidy(intent.replace(INTENDS, "").replace(/^(?:try|start) (?=\w+ing\b)/i, ""));
    const [first = "", ...rest] = phrase.split(" ");
    const verb = plainVerb(first);
    if (
      !fits(phrase) ||
      /^(?:keep \w+ing|get \w+(?:ed|er)\b|be\b|think\b|do(?: it| that)?$|lose\b|skip\b)/i.test(
        phrase,
      )
    )
      continue;
    if (verb) return ["I", verb, ...rest].join(" ").replace(/ (?:and|or|at|on|instead)$/, "");
    if (
      /^(?:an?|one|two|five|ten|fifteen|twenty|\d+)[ -]\w*\s?(?:min|page|walk|run|short|quick|lap|push|k)/i.test(
        phrase,
      )
    ) {
      return `I do ${uncapitalised(phrase)}`;
    }
    // A verb that is not on the list is still a verb after "I will".
    if (/^I(?:'ll| will| could| can)\s/i.test(intent) && rest.length > 0 && !/^not\b/.test(phrase))
      return `I ${phrase}`;
  }
  return null;
}

/** An obstacle, worded to follow "If": "I feel too tired", "the meeting runs late". */
export function obstacleCue(text: string): string | null {
  const [sentence = ""] = clausesOf(text);
  const [clause = ""] = sentence
    .replace(/^(?:when|if|whenever) /i, "")
    .split(/,? (?:so|and then|and I|but)\b|[,;]/i);
  if (!clause || !fits(clause)) return null;
  if (FEELING.test(clause)) return `I feel ${uncapitalised(clause)}`;
  if (HAS_A_SUBJECT.test(clause)) {
    const isOver = /\b(?:was|were|had|did|didn't|got|went|came|ran|said|felt|\w{3,}[^e]ed)\b/.test(
      clause
        .split(" ")
        .slice(0, 4)
        .join(" ")
        .replace(/\b(?:tired|bored|stressed|exhausted|distracted|scared|overwhelmed)\b/, ""),
    );
    return isOver
      ? null
      : uncapitalised(clause).replace(/(?:'ll| will| might| could| always| usually| just)\b/g, "");
  }
  const isThing = wordCount(clause) <= 4 && !isVerb(clause.split(" ")[1] ?? "");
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

const SECOND_PERSON: Record<string, string> = {
  "i am": "you are",
  "i was": "you were",
  "i'm": "you're",
  "i've": "you've",
  "i'd": "you'd",
  "i'll": "you'll",
  i: "you",
  me: "you",
  my: "your",
  mine: "yours",
  myself: "yourself",
};

export function inSecondPerson(text: string): string {
  return text.replace(
    /\b(?:I am|I was|I'm|I've|I'd|I'll|I|me|my|mine|myself)\b/gi,
    (word) => SECOND_PERSON[word.toLowerCase()]!,
  );
}

/** A short first-person answer said back to its speaker, or null when that would be clumsy. */
export function saidBack(text: string): string | null {
  const [clause = ""] = clausesOf(text);
  const plain = /^(?:I|my)\b/i.test(clause) && !/\b(?:you|your|we|us|our)\b/i.test(clause);
  return plain && fits(clause) && wordCount(clause) > 2 ? inSecondPerson(clause) : null;
}
