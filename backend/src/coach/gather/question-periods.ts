import { type Day, daysBetween } from "@habit-coach/core/day";

import {
  MONTH_NAMES,
  monthNumber,
  monthPeriod,
  type Period,
  shiftMonths,
} from "../search/calendar";
import { periodIn, periodsIn } from "../search/period";
import { lastDays, periodBefore, stretchAround, stretchOf } from "./score-facts";

const PARTS_OF_A_YEAR: Record<string, string> = {
  q1: "January and March",
  q2: "April and June",
  q3: "July and September",
  q4: "October and December",
  "first quarter": "January and March",
  "second quarter": "April and June",
  "third quarter": "July and September",
  "last quarter": "October and December",
  "first half": "January and June",
  "second half": "July and December",
};
const FEASTS: Record<string, string> = {
  "christmas eve": "24 December",
  "christmas day": "25 December",
  christmas: "25 December",
  "boxing day": "26 December",
  "new years eve": "31 December",
  "new years day": "1 January",
  "valentines day": "14 February",
  halloween: "31 October",
};
const PART_OF_A_YEAR = new RegExp(
  `\\b(?:the )?(${Object.keys(PARTS_OF_A_YEAR).join("|")}) (?:of )?(?=\\d{4}|(?:last|this) year)`,
  "gi",
);
const FEAST =
  /(?<=\b(?:on|since|before|after) )(?:christmas(?: eve| day)?|boxing day|new year'?s (?:eve|day)|valentine'?s day|halloween)\b/gi;
const A_MONTH = `(?:${MONTH_NAMES.join("|")})`;
const BARE_RANGE = new RegExp(
  `(?<!\\b(?:from|between|\\d\\w*|compare[ds]?) )\\b(${A_MONTH}(?: \\d{4})?)(?: (?:to|through|until) | ?[-–] ?)(?=${A_MONTH})`,
  "gi",
);
const IN_DIGITS = /\b(\d{1,2})[/.](\d{1,2})[/.](\d{4}|\d\d)\b/g;
const BARE_DATE = /(?<=\bon )the (\d{1,2})(?:st|nd|rd|th)(?=\W*$)/gi;
const BARE_YEAR = new RegExp(
  `(?<!(?:${MONTH_NAMES.join("|")}|\\b(?:jan|mar|jun|spring|summer|autumn|fall|winter|in|of|and|to|since|between|from|before|after|during)),? )\\b(?=20[0-4]\\d\\b(?![-/]| ?(?:steps|words|calories|m\\b)))`,
  "gi",
);

/** A question's dates in the wording that the period reader knows. */
export const withPlainDates = (text: string, today: Day): string =>
  text
    .replace(IN_DIGITS, (_, one: string, other: string, year: string) => {
      const [date, month] = Number(other) > 12 ? [other, one] : [one, other];
      return `${Number(date)} ${MONTH_NAMES[Number(month) - 1] ?? ""} ${year.padStart(4, "20")}`;
    })
    .replace(BARE_DATE, (_, date: string) => {
      const month = monthNumber(today) - Number(Number(date) > Number(today.slice(8)));
      return `${date} ${monthPeriod(month).label}`;
    })
    .replace(/\b(?:these|those) (?:last |past )?(?=\w+ (?:days|weeks|months))/gi, "the last ")
    .replace(/\b(?:jan|mar|jun)\b(?= (?:to|and|-|\d))/gi, (short) =>
      MONTH_NAMES.find((name) => name.toLowerCase().startsWith(short.toLowerCase()))!,
    )
    .replace(BARE_RANGE, "from $1 to ")
    .replace(/(?<=\b(?:was|did|has) )my (week|month|year)\b/gi, "the past $1")
    .replace(/\bthis fortnight\b/gi, "the past fortnight")
    .replace(PART_OF_A_YEAR, (_, part: string) => `between ${PARTS_OF_A_YEAR[part.toLowerCase()]} `)
    .replace(FEAST, (feast) => FEASTS[feast.toLowerCase().replace("'", "")]!)
    .replace(
      /\b(?:since the (?:start|beginning) of (?:the|this) year|year to date)\b/gi,
      "this year",
    )
    .replace(/\bthe (?:start|beginning) of (?=\d{4}|\p{Lu})/gu, "")
    .replace(
      /(?<!\d(?:st|nd|rd|th)? |\b(?:in|of|last|this|since|from|to|and|between|for|than|vs) )\b(?=(?:march|may)(?:\W*$| vs\b))/gi,
      "in ",
    )
    .replace(BARE_YEAR, "in ");

const AGAINST = /\b(?:than|versus|vs|compar\w+|against|up on|down on)\b/i;
const THIS_AND_LAST = new RegExp(
  `\\bthis (spring|summer|autumn|fall|winter|${A_MONTH})\\b.*\\blast (?:\\1|one)\\b`,
  "i",
);
export const compares = (text: string): boolean => AGAINST.test(text);

/** The stretch like `period` that holds today. */
function presentLike(period: Period, today: Day): Period {
  const stretch = stretchOf(period);
  if (stretch) return { ...stretchAround(today, stretch), last: today };
  return lastDays(daysBetween(period.first, period.last) + 1, today);
}

/** The period asked about, then any that it is to be set against. */
export function periodsAsked(text: string, today: Day): Period[] {
  const main = periodIn(text, today);
  if (!main) {
    const asksForATrend = /\b(?:than (?:before|usual|(?:I|it) used)|improv(?:ed|ing))\b/i.test(
      text,
    );
    const month = lastDays(30, today);
    return asksForATrend ? [month, periodBefore(month)] : [];
  }
  const others = periodsIn(text, today).filter(({ label }) => label !== main.label);
  if (others.length > 0 || !compares(text) || main.first === main.last) return [main, ...others];
  // Once it is over, "this winter" and "last winter" name the same one.
  const yearly = THIS_AND_LAST.exec(text)?.[1];
  const yearBefore = yearly && periodIn(`this ${yearly}`, shiftMonths(today, -12));
  if (yearBefore) return [main, yearBefore];
  // "More than last year" leaves out "this year".
  const opening = text.slice(0, AGAINST.exec(text)!.index);
  const isTheYardstick = !/^compare\b/i.test(text) && !periodIn(opening, today);
  return isTheYardstick && main.last < today
    ? [presentLike(main, today), main]
    : [main, periodBefore(main)];
}
