import { type Day, weekdayOf } from "@habit-coach/core/day";
import { day as daySchema } from "@habit-coach/core/schemas/fields";

import type { Span } from "../../gather/fact";
import { MONTH_NAMES } from "../../search/calendar";
import { ORDINAL, valueOf } from "./number-words";
import { placeOf } from "./places";
import { oneDay } from "./spans";
import type { Time } from "./times";

export const YEARS_BACK = 30;
const MONTH = `(?<month>${MONTH_NAMES.map((name) => `${name}|${name.slice(0, 3)}`).join("|")}|Sept)\\b`;
const DATE = `(?<date>${ORDINAL}|\\d{1,2})`;
const YEAR = "(?:\\.?,? (?:of )?(?<year>(?:19|20)\\d\\d\\b|last year))?";
const WEEKDAY = "(?:Mon|Tues?|Wed(?:nes)?|Thu(?:rs)?|Fri|Sat(?:ur)?|Sun)(?:day)?";
const CALENDAR_DATES = [
  `(?<year>\\d{4})-(?<month>\\d\\d)-(?<date>\\d\\d)`,
  `(?<date>\\d{1,2})[/.](?<month>\\d{1,2})[/.](?<year>\\d{4})`,
  `${DATE}\\.?(?: of| de)? ${MONTH}${YEAR}`,
  // The 3 in "3 and 10 Mar".
  `(?<!\\b(?:of|a|was|scored) |\\.)${DATE}(?=(?:(?:, | and |, and | to | or |[-–])\\d{1,2}(?:st|nd|rd|th)?)+ ${MONTH}${YEAR})`,
  `${MONTH}\\.? (?:the )?${DATE}\\b(?![:.]\\d|%| (?:times|days|of))${YEAR}`,
  `(?<=\\b(?:[Oo]n|and|since|from|by|until) the |day,? the )(?<date>\\d{1,2}(?:st|nd|rd|th))\\b(?! (?:day|time|week))`,
].map(
  (source) =>
    new RegExp(
      `\\b(?:(?<weekday>${WEEKDAY}),? \\(?(?:the )?)?${source}(?: \\((?<weekdayAfter>${WEEKDAY})\\))?`,
      "g",
    ),
);

/** A date parser is of no use here: it settles on one year, and skips what cannot be ("30 Feb"). */
function calendarDate(match: RegExpExecArray, today: Day): Time {
  const { date = "", month, year, weekdayAfter, weekday = weekdayAfter } = match.groups!;
  const thisYear = Number(today.slice(0, 4));
  const years = year
    ? [Number(year) || thisYear - 1]
    : Array.from({ length: month ? YEARS_BACK : 2 }, (_, back) => thisYear - back);
  const months = month
    ? [Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1]
    : MONTH_NAMES.map((_, at) => 12 - at);
  const padded = (value: number): string => String(value).padStart(2, "0");
  const days = years
    .flatMap((one) => months.map((other) => `${one}-${padded(other)}-${padded(valueOf(date))}`))
    .filter((day) => daySchema.safeParse(day).success);
  const latest = days.find((day) => day <= today) ?? days[0];
  const fits = (day: Day): boolean =>
    !weekday || "SunMonTueWedThuFriSat".indexOf(weekday.slice(0, 3)) === 3 * weekdayOf(day);
  const spansWhere = (isLatest: boolean): Span[] =>
    days.filter((day) => fits(day) && (day === latest) === isLatest).map(oneDay);
  return {
    ...placeOf(match),
    words: match[0],
    kind: "date",
    spans: spansWhere(true),
    otherYears: spansWhere(false),
  };
}

export const datesIn = (text: string, today: Day): Time[] =>
  CALENDAR_DATES.flatMap((pattern) =>
    [...text.matchAll(pattern)].map((match) => calendarDate(match, today)),
  );
