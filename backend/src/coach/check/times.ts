import { type Day, daysBetween, shiftDay, weekdayOf } from "@habit-coach/core/day";
import { day as daySchema } from "@habit-coach/core/schemas/fields";

import type { Span } from "../gather/fact";
import { weekdaysIn } from "../language/wording";
import { MONTH_NAMES, shiftMonths, yearPeriod } from "../search/calendar";
import { PERIOD_PHRASES } from "../search/period-phrases";
import { NUMBER, ORDINAL, valueOf } from "./number-words";
import { overlap, type Place, placeOf } from "./places";

/** Words that point at a time: a calendar date, another single day, or a stretch of days. */
export interface Time extends Place {
  kind: "date" | "day" | "stretch";
  /** What a reader could take it to mean, the likeliest first. None if there is no such day. */
  spans: Span[];
  /** What it means in other years, when it names none. */
  otherYears: Span[];
}

const YEARS_BACK = 30;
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
  `(?<=\\b(?:[Oo]n|and|since|from) the |day,? the )(?<date>\\d{1,2}(?:st|nd|rd|th))\\b(?! (?:day|time|week))`,
].map((source) => new RegExp(`\\b(?:(?<weekday>${WEEKDAY}),? \\(?(?:the )?)?${source}`, "g"));

const DAYS_IN: Record<string, number> = {
  day: 1,
  night: 1,
  week: 7,
  fortnight: 14,
  month: 30,
  year: 365,
};
const UNIT = "(?<unit>day|night|week|fortnight|month|year)s?";
const AGO = new RegExp(
  `\\b(?<![\\d,]|(?:two|three) )(?!\\d{3}|\\d,|\\w+ (?:thousand|hundred))(?<count>${NUMBER}|an?|a couple of|a few|several) ${UNIT} (?:ago|back)\\b`,
  "gi",
);
const ROLLING = new RegExp(
  `\\b(?<!(?:${NUMBER}|none|all)(?: \\w+){0,2} of (?:the|your) (?=\\w+ ${NUMBER}))(?:this past|this|last|past) (?:(?<count>${NUMBER}|few|couple of)[ -])?(?!(?<!(?:\\d|\\w+ \\w+)[ -])(?:night|day)\\b)${UNIT}\\b(?! of)`,
  "gi",
);
const ONE_WEEKDAY =
  /(?<!\b(?:a|every|each|next|one|any|single|your|the|per) )\b(?:(?:last|this past) )?(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day\b/gi;

const oneDay = (day: Day): Span => ({ first: day, last: day });
export const covers = ({ first, last }: Span, day: Day): boolean => day >= first && day <= last;
export const lengthOf = ({ first, last }: Span): number => daysBetween(first, last) + 1;
const shifted = ({ first, last }: Span, by: number): Span => ({
  first: shiftDay(first, by),
  last: shiftDay(last, by),
});

/** A date parser is of no use here: it settles on one year, and skips what cannot be ("30 Feb"). */
function calendarDate(match: RegExpExecArray, today: Day): Time {
  const { date = "", month, year, weekday } = match.groups!;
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
    kind: "date",
    spans: spansWhere(true),
    otherYears: spansWhere(false),
  };
}

function ago(match: RegExpExecArray, today: Day): Time {
  const { count = "", unit = "" } = match.groups!;
  const length = DAYS_IN[unit.toLowerCase()]!;
  const isVague = /few|several|couple/i.test(count);
  const centre = (isVague ? (/couple/i.test(count) ? 2.5 : 4) : valueOf(count) || 1) * length;
  const slack = Math.round(isVague ? centre * 0.55 : length === 1 ? 0 : length * 0.6);
  const day = shiftDay(today, -Math.min(Math.round(centre), 36_500));
  const spans = [{ first: shiftDay(day, -slack), last: shiftDay(day, slack) }];
  return { ...placeOf(match), kind: slack === 0 ? "day" : "stretch", spans, otherYears: [] };
}

/** "This week" and "last month" are also how people say the last 7 and the last 30 days. */
function rolling(match: RegExpExecArray, today: Day): Time {
  const { count, unit = "" } = match.groups!;
  const units = count ? valueOf(count) || (/few/i.test(count) ? 4 : 2) : 1;
  const length = Math.min(Math.round(units * DAYS_IN[unit.toLowerCase()]!), 36_500);
  const latest = { first: shiftDay(today, 1 - length), last: today };
  const isBeforeThis =
    /^last \w+$/i.test(match[0]) &&
    /\b(?:this (?:week|month)|from|than|against|versus|vs|compared|above|below|(?:up|down) on)\b/i.test(
      match.input,
    );
  const spans = [latest, shifted(latest, -1), ...(isBeforeThis ? [shifted(latest, -length)] : [])];
  return {
    ...placeOf(match),
    kind: "stretch",
    spans: /^(?:this|last) year$/i.test(match[0]) ? [] : spans,
    otherYears: [],
  };
}

function weekday(match: RegExpExecArray, today: Day): Time {
  const back = (weekdayOf(today) - weekdaysIn(match[0])[0]! + 7) % 7;
  const spans = [
    back,
    ...(back === 0 || (back < 3 && /last/i.test(match[0])) ? [back + 7] : []),
  ].map((days) => oneDay(shiftDay(today, -days)));
  return { ...placeOf(match), kind: "day", spans, otherYears: [] };
}

const year = (match: RegExpExecArray): Time => ({
  ...placeOf(match),
  kind: "stretch",
  spans: [yearPeriod(Number(match[0]))],
  otherYears: [],
});

function named(text: string, today: Day): Time[] {
  return PERIOD_PHRASES.flatMap(({ pattern, read }) =>
    [...text.toLowerCase().matchAll(pattern)].flatMap((match): Time[] => {
      const period = /\b(?:ago|back)$|^(?:past|last|previous) \S+ (?!\d{4})\w+$/.test(match[0])
        ? null
        : read(match.groups ?? {}, today);
      if (!period || (/^ma[ry]/.test(match[0]) && text[match.index] === "m")) return [];
      const isOpen = match.groups?.name && !match.groups.year && !match.groups.whichYear;
      const otherYears = Array.from({ length: isOpen ? YEARS_BACK : 0 }, (_, back) => ({
        first: shiftMonths(period.first, -12 * (back + 1)),
        last: shiftDay(shiftMonths(shiftDay(period.last, 1), -12 * (back + 1)), -1),
      }));
      return [
        {
          ...placeOf(match),
          kind: period.first === period.last ? "day" : "stretch",
          spans: [period],
          otherYears,
        },
      ];
    }),
  );
}

/** "Since 3 Mar", "the week of 3 Mar" and "before March" reach beyond the time that they name. */
function widened(time: Time, text: string, today: Day): Time {
  const lead =
    /\b(since|week (?:of|beginning|starting|commencing)|before|until|by|after)(?: the| early| late)?[ -]$/i
      .exec(text.slice(0, time.start))?.[1]
      ?.toLowerCase();
  if (!lead || (time.kind === "day" && lead !== "since")) return time;
  const widen = ({ first, last }: Span): Span => {
    if (lead.startsWith("week")) return { first, last: shiftDay(first, 6) };
    return /since|after/.test(lead) ? { first, last: today } : { first: "1970-01-01", last };
  };
  return {
    ...time,
    kind: "stretch",
    spans: [
      ...time.spans,
      ...(lead === "since" && time.kind !== "stretch"
        ? time.spans.map((span) => shifted(span, 1))
        : []),
    ].map(widen),
    otherYears: time.otherYears.map(widen),
  };
}

/** In reading order. Where readings overlap, the longer one; where they coincide, both. */
export function timesIn(text: string, today: Day): Time[] {
  const all = (pattern: RegExp, read: typeof ago): Time[] =>
    [...text.matchAll(pattern)].map((match) => read(match, today));
  const dates = CALENDAR_DATES.flatMap((pattern) => all(pattern, calendarDate));
  const others = [
    ...all(AGO, ago),
    ...named(text, today),
    ...all(ROLLING, rolling),
    ...all(ONE_WEEKDAY, weekday),
    ...all(/\b20[0-4]\d\b(?! ?(?:steps|words|k?cal|m\b|metres|ml))/g, year),
  ];
  const times: Time[] = [];
  for (const time of [...dates, ...others.sort((a, b) => b.end - b.start - (a.end - a.start))]) {
    const taken = times.find((other) => overlap(time, other));
    if (!taken) times.push(time);
    else if (taken.end === time.end && /^(?:the )?$/i.test(text.slice(taken.start, time.start)))
      taken.spans.push(...time.spans);
  }
  return times
    .sort((a, b) => a.start - b.start)
    .reduce<Time[]>((joined, time) => {
      const last = joined.at(-1);
      const [from, to] = [last?.spans[0], time.spans[0]];
      const link =
        last && text.slice(0, last.start).slice(-8) + "|" + text.slice(last.end, time.start);
      if (
        !last ||
        !from ||
        !to ||
        !/between \| and $|\|(?:[-–]| (?:to|through|until) )$/i.test(link!)
      )
        return [...joined, widened(time, text, today)];
      const spans = [{ first: from.first, last: to.last }];
      return [
        ...joined.slice(0, -1),
        { ...last, end: time.end, kind: "stretch", spans, otherYears: [] },
      ];
    }, []);
}
