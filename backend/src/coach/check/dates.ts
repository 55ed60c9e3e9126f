import { type Day, weekdayOf } from "@habit-coach/core/day";
import { day as daySchema } from "@habit-coach/core/schemas/fields";

import { weekdaysIn } from "../language/wording";
import { MONTH_NAMES } from "../search/calendar";
import { blanked, type Place, placeOf } from "./clauses";

export interface DateMention extends Place {
  /** The days that it could mean, the latest first. None if there is no such date. */
  days: Day[];
  hasYear: boolean;
}

const YEARS_BACK = 30;
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(
  /\s+/,
);
const IN_WORDS = `(?:twenty|thirty)[ -](?:${ORDINALS.slice(0, 9).join("|")})|thirtieth|${ORDINALS.join("|")}`;
const MONTH = `(?<month>${MONTH_NAMES.map((name) => `${name}|${name.slice(0, 3)}`).join("|")}|Sept)\\b`;
const DATE = `(?<date>\\d{1,2}(?:st|nd|rd|th)?|${IN_WORDS})`;
const YEAR = "(?:\\.?,? (?<year>(?:19|20)\\d\\d)\\b)?";
const WEEKDAY = "(?:(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day,? (?:the )?)?";

const FORMS = [
  `(?<year>\\d{4})-(?<month>\\d\\d)-(?<date>\\d\\d)`,
  `(?<date>\\d{1,2})/(?<month>\\d{1,2})/(?<year>\\d{4})`,
  `${DATE}(?: of)? ${MONTH}${YEAR}`,
  // The 3 in "3 and 10 Mar".
  `(?<date>\\d{1,2})(?:st|nd|rd|th)?(?=(?:(?:,| and|, and| to| or) \\d{1,2}(?:st|nd|rd|th)?)+ ${MONTH}${YEAR})(?<!(?:of|a|was|scored) \\d+)`,
  `${MONTH}\\.? (?:the )?${DATE}\\b(?![:.]\\d)${YEAR}`,
  `(?<=\\b[Oo]n the )(?<date>\\d{1,2})(?:st|nd|rd|th)\\b(?! (?:day|time|week))`,
].map((source) => new RegExp(`\\b${WEEKDAY}${source}`, "g"));

function dateNumber(text: string): number {
  if (/^\d/.test(text)) return Number.parseInt(text, 10);
  if (text === "thirtieth") return 30;
  const tens = text.startsWith("twenty") ? 20 : text.startsWith("thirty") ? 30 : 0;
  return tens + ORDINALS.indexOf(text.split(/[ -]/).at(-1)!) + 1;
}

function daysFor(match: RegExpExecArray, today: Day): Day[] {
  const { date = "", month, year } = match.groups!;
  const thisYear = Number(today.slice(0, 4));
  const years = year
    ? [Number(year)]
    : Array.from({ length: month ? YEARS_BACK : 3 }, (_, back) => thisYear + 1 - back);
  const months = month
    ? [Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1]
    : MONTH_NAMES.map((_, at) => 12 - at);
  const padded = (value: number): string => String(value).padStart(2, "0");
  const [weekday] = weekdaysIn(match[0]);
  return years
    .flatMap((one) => months.map((other) => `${one}-${padded(other)}-${padded(dateNumber(date))}`))
    .filter((day) => daySchema.safeParse(day).success)
    .filter((day) => weekday === undefined || weekdayOf(day) === weekday);
}

/**
 * Calendar dates with their places. A date parser is of no use here: it settles on one year and
 * skips what cannot be, where the check must see "30 Feb" and weigh every year.
 */
export function datesIn(text: string, today: Day): DateMention[] {
  const mentions: DateMention[] = [];
  for (const form of FORMS) {
    // A date in a list looks ahead to a month that the form before it has taken.
    const source = form === FORMS[3] ? text : blanked(text, mentions);
    for (const match of source.matchAll(form)) {
      if (mentions.some(({ start, end }) => match.index >= start && match.index < end)) continue;
      const hasYear = Boolean(match.groups!.year);
      mentions.push({ ...placeOf(match), days: daysFor(match, today), hasYear });
    }
  }
  return mentions.sort((a, b) => a.start - b.start);
}

/** What a reader takes it to mean in a sentence about the past. */
export const latestPast = ({ days }: DateMention, today: Day): Day | undefined =>
  days.find((day) => day <= today);
