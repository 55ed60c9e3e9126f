import { type Day, mondayOf, shiftDay } from "@habit-coach/core/day";

import {
  dayLabel,
  dayPeriod,
  MONTH_NAMES,
  monthNumber,
  monthPeriod,
  monthsFrom,
  type Period,
  shiftMonths,
  weekPeriod,
  yearPeriod,
} from "./calendar";

type Parts = Record<string, string | undefined>;

interface Phrase {
  pattern: RegExp;
  read(parts: Parts, today: Day): Period | null;
}

const COUNTS = "one two three four five six seven eight nine ten eleven twelve".split(" ");
const VAGUE_COUNTS: Record<string, number> = { a: 1, "couple of": 2, couple: 2, few: 3 };
const SEASON_STARTS: Record<string, number> = {
  spring: 2,
  summer: 5,
  autumn: 8,
  fall: 8,
  winter: 11,
};

const COUNT = `(?:a )?(?<count>\\d{1,3}|${[...COUNTS, ...Object.keys(VAGUE_COUNTS)].join("|")})`;
const UNIT = "(?<unit>day|night|week|fortnight|month|year)s?";
const MONTH = `(?<name>${MONTH_NAMES.map((name) => `${name}|${name.slice(0, 3)}`).join("|")}|sept)`;
const SEASON = `(?<name>${Object.keys(SEASON_STARTS).join("|")})`;
const YEAR = "(?<year>(?:19|20)\\d\\d)";
const OF_YEAR = `,? (?:of |in )?(?:${YEAR}|(?<whichYear>last|this) year)`;
// "May", "march", "spring" and "2000" are also ordinary words, so alone they need a lead-in.
const LEAD_IN =
  "in|during|since|from|between|until|till|through|throughout|before|after|of|for|about|was|over|than|with|versus|vs|early|late|mid|my";
const LED_IN = `(?<=\\b(?:${LEAD_IN})[ -](?:the )?)`;
const JOINED = "(?<=\\b(?:and|to|or) )";

function countOf(word = "a"): number {
  return VAGUE_COUNTS[word] ?? (Number(word) || COUNTS.indexOf(word) + 1);
}

function back(today: Day, count: number, unit: string): Day {
  if (unit === "year") return shiftMonths(today, -12 * count);
  if (unit === "month") return shiftMonths(today, -count);
  return shiftDay(today, -count * (unit === "week" ? 7 : unit === "fortnight" ? 14 : 1));
}

function calendarPeriod(day: Day, unit: string): Period {
  if (unit === "year") return yearPeriod(Number(day.slice(0, 4)));
  if (unit === "month") return monthPeriod(monthNumber(day));
  return unit === "day" || unit === "night" ? dayPeriod(day) : weekPeriod(day);
}

/** The latest run of months that has begun, or with "last" has ended, unless a year is named. */
function startMonth(offset: number, length: number, parts: Parts, today: Day): number {
  const now = monthNumber(today);
  const january = now - (now % 12);
  if (parts.year) return Number(parts.year) * 12 + offset;
  if (parts.whichYear) return january + offset - (parts.whichYear === "last" ? 12 : 0);
  const latest = parts.which === "last" ? now - length : now;
  return latest - ((latest - offset) % 12);
}

function readMonth(parts: Parts, today: Day): Period {
  const offset = MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(parts.name!));
  return monthPeriod(startMonth(offset, 1, parts, today));
}

function readSeason(parts: Parts, today: Day): Period {
  const start = startMonth(SEASON_STARTS[parts.name!]!, 3, parts, today);
  return monthsFrom(start, 3, `${monthPeriod(start).label} to ${monthPeriod(start + 2).label}`);
}

function readRolling({ count, unit }: Parts, today: Day): Period | null {
  const length = countOf(count);
  if (length === 0 || (unit === "year" && length > 100)) return null;
  const label = length === 1 ? `the past ${unit}` : `the last ${length} ${unit}s`;
  return { first: shiftDay(back(today, length, unit!), 1), last: today, label };
}

function readWeekend({ which }: Parts, today: Day): Period {
  const saturday = shiftDay(mondayOf(today), 5);
  const first = which === "this" ? saturday : shiftDay(saturday, -7);
  return { first, last: shiftDay(first, 1), label: `the weekend of ${dayLabel(first)}` };
}

const phrase = (source: string, read: Phrase["read"]): Phrase => ({
  pattern: new RegExp(`\\b${source}\\b`, "gi"),
  read,
});

/** Spans of days, which chrono reads as a single instant or not at all. */
export const PERIOD_PHRASES: readonly Phrase[] = [
  phrase(`${MONTH}\\.?${OF_YEAR}`, readMonth),
  phrase(`(?<which>last|this)(?: past)? ${MONTH}(?! (?:be|have|not|sound|seem|help))`, readMonth),
  phrase(`${LED_IN}${MONTH}`, readMonth),
  phrase(`(?!may|mar)${MONTH}(?<=\\w{4})`, readMonth),
  phrase(`${JOINED}${MONTH}(?=[?.,]|$| (?:last|this))`, readMonth),
  phrase(`${SEASON}${OF_YEAR}`, readSeason),
  phrase(`(?<which>last|this)(?: past)? ${SEASON}`, readSeason),
  phrase(`${LED_IN}${SEASON}`, readSeason),
  phrase(
    `(?:${LED_IN}|${JOINED})${YEAR}(?! ?(?:steps|words|calories|kcal|m|metres|meters|ml))`,
    ({ year }) => yearPeriod(Number(year)),
  ),
  phrase(`(?:past|last|previous) ${COUNT} ${UNIT}`, readRolling),
  phrase(`(?:past|the last) (?<unit>week|fortnight|month|year)(?! of)`, readRolling),
  phrase(`(?<which>last|this) (?<unit>week|month|year)(?! of)`, ({ which, unit }, today) =>
    calendarPeriod(back(today, which === "last" ? 1 : 0, unit!), unit!),
  ),
  phrase(`the (?<unit>week|month|year) before last`, ({ unit }, today) =>
    calendarPeriod(back(today, 2, unit!), unit!),
  ),
  phrase(`(?<which>last|this|over the|at the) weekend`, readWeekend),
  phrase(`(?:this time last year|(?:a|one) year ago)`, (_, today) =>
    monthPeriod(monthNumber(today) - 12),
  ),
  phrase(`${COUNT} ${UNIT} (?:ago|back)`, ({ count, unit }, today) =>
    countOf(count) > 100 && unit === "year"
      ? null
      : calendarPeriod(back(today, countOf(count), unit!), unit!),
  ),
  phrase(`the day before yesterday`, (_, today) => dayPeriod(shiftDay(today, -2))),
  phrase(`(?:yesterday|last night)`, (_, today) => dayPeriod(shiftDay(today, -1))),
  phrase(`today`, (_, today) => dayPeriod(today)),
];
