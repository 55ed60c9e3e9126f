import { isPastForm } from "../verbs";
import { capitalised, uncapitalised, wordCount } from "../wording";
import { clausesOf, fits, tidy } from "./clauses";

const DAY = "(?:mon|tues|wednes|thurs|fri|satur|sun)day";
const PART = "(?:morning|lunchtime|afternoon|evening|night)";
const CLOCK =
  "(?:\\d{1,2}(?:[:.]\\d\\d)? ?[ap]\\.?m\\b\\.?|\\d{1,2}:\\d\\d|noon|midday|half (?:past )?(?:five|six|seven|eight|nine|ten)|(?<=\\b(?:at|around) )(?:\\d{1,2}(?:\\.[0-5]\\d)?|five|six|seven|eight|nine|ten|eleven|twelve)(?: o'clock)?(?! ?(?:\\w*min|k|%|pages)))";
export const TIME = new RegExp(
  `\\b(?:(?:at|around|about|by|on|in the|every|each|this|next) )?(?:${CLOCK}|${DAY}s?(?: ${PART}s?)?|tomorrow(?: ${PART})?|tonight|first thing|the night before|(?<!\\ba )weekends?|(?<!\\b(?:my|a|the|one|two|three|\\d+|most|some|whole|last|earlier|early|late|good|bad) )${PART}s?|(?<=in the )${PART}s?|(?<=at )lunch|(?<=\\bby )(?:lunch|noon))(?!\\w)`,
  "gi",
);
export const EVENT =
  /\b(?:(?:right|straight|just) )?(if|when|whenever|once|as soon as|after|(?<!(?:night|day|evening) )before|during|while)\s+(.+?)(?=,|;| is (?:the|my|what)\b| (?:then|not|instead|rather|might|would)\b| I(?:'ll| will| can| could|'d)\b| and\b|$)/i;
export const JOURNEY = /\bon the (?:train|bus|tube|tram|way (?:to work|home|in))\b/i;
export const HAS_A_SUBJECT =
  /^(?:I|it|he|she|they|we|there|someone|somebody|people|things|nobody|everyone)\b|^(?:(?:my|the|a|our|his|her) )?\w+(?: \w+)? (?:is|are|was|were|gets?|got|goes|go|runs?|ran|comes?|came|starts?|ends?|takes?|says?|asks?|rings?|wakes?|needs?|keeps?|will|might|could|cancels?|piles?|overruns?|changes?|calls?|boils|brews|warms|finishes)\b/i;

function timeCue(clause: string): string | null {
  const parts = [...clause.matchAll(TIME)].map(([part]) =>
    part
      .replace(/^(?:at|around|about|by|on|every|each|this|next) /i, "")
      .replace(/(day|morning|time|noon|evening|night)s\b/gi, "$1")
      .replace(new RegExp(DAY, "i"), capitalised),
  );
  if (parts.length === 0) return null;
  const isClock = (part: string): boolean =>
    /^(?:\d|half|noon|midday|five|six|seven|eight|nine|ten|eleven|twelve)/i.test(part);
  const isDay = (part: string): boolean => new RegExp(`^${DAY}`, "i").test(part);
  const days = parts.filter(isDay).join(" or ");
  const clock = parts
    .find(isClock)
    ?.replace(/^\w+$/, (hour) =>
      /^(?!noon|midday)(?:\d+|[a-z]+)$/i.test(hour) ? `${hour} o'clock` : hour,
    );
  const rest = parts
    .filter((part) => !isClock(part) && !isDay(part))
    .join(" ")
    .toLowerCase();
  if (clock)
    return tidy(
      `it is ${clock} ${days && `on ${days}`} ${rest.replace(/^night$/, "at night").replace(/^(?=morning|evening|afternoon)/, "in the ")}`,
    );
  const moment = tidy(`${days} ${rest.replace(/^in the /, "")}`);
  return `it is ${moment
    .replace(/^first thing$/, "first thing in the morning")
    .replace(/^lunch$/, "lunchtime")
    .replace(/^weekends?$/, "the weekend")
    .replace(/^tonight$/, "this evening")}`;
}

/** The moment that a text names, worded to follow "If": "I get home", "it is 7am on Monday". */
export function cueIn(text: string): string | null {
  for (const clause of clausesOf(text)) {
    const [, link, told = ""] = EVENT.exec(clause) ?? [];
    const event = tidy(
      told.replace(/ (?:usually|mostly|maybe|probably|I (?:guess|think|suppose))$/, ""),
    );
    if (link && event && fits(event)) {
      const word = link.toLowerCase();
      if (word === "before") return `it is just before ${event}`;
      // "When I did them with my coffee" is a memory.
      if (HAS_A_SUBJECT.test(event))
        return event.split(" ").slice(0, 2).some(isPastForm) ? null : event;
      const day = new RegExp(`\\b(?:tomorrow|${DAY})\\b`, "i").exec(clause.replace(told, ""))?.[0];
      const on = day ? (/^tom/i.test(day) ? " tomorrow" : ` on ${day}`) : "";
      if (word === "after") return `it is just after ${event}${on}`;
      if (word === "during") return `it is time for ${event}`;
    }
    const time = timeCue(clause);
    if (time) return time;
    const journey = JOURNEY.exec(clause);
    if (journey) return `I am ${journey[0].toLowerCase()}`;
  }
  return null;
}

/** The answer to "when?", which may be a bare "the train" or "in bed". */
export function momentIn(text: string): string | null {
  const [clause = ""] = clausesOf(text).map((one) =>
    one.replace(/,? I (?:guess|think|suppose)$/, ""),
  );
  const cue = cueIn(text);
  if (cue || wordCount(clause) > 5) return cue;
  if (/^(?:on|in|at) /i.test(clause)) return `I am ${uncapitalised(clause)}`;
  if (/^with /i.test(clause)) return `I have ${clause.slice("with ".length)}`;
  return /^(?:the|my) /i.test(clause) ? `it is time for ${uncapitalised(clause)}` : null;
}
