import { type Day, shiftDay, weekdayOf } from "@habit-coach/core/day";

import type { Span } from "../../gather/fact";
import { weekdaysIn } from "../../language/wording";
import { shiftMonths, yearPeriod } from "../../search/calendar";
import { PERIOD_PHRASES } from "../../search/period-phrases";
import { datesIn, YEARS_BACK } from "./dates";
import { NUMBER, valueOf } from "./number-words";
import { overlap, type Place, placeOf, wordIn } from "./places";
import { allTime, DAYS_IN, lastDays, lengthOf, oneDay, shifted, spansBefore } from "./spans";

/** Words that point at a time: a calendar date, another single day, or a stretch of days. */
export interface Time extends Place {
  words: string;
  kind: "date" | "day" | "stretch";
  /** What a reader could take it to mean, the likeliest first. None if there is no such day. */
  spans: Span[];
  /** What it means in other years, when it names none. */
  otherYears: Span[];
  /** What "since" counts from. */
  origin?: Span;
}

const UNIT = "(?<unit>day|night|week|fortnight|month|year)s?";
const AGO = new RegExp(
  `\\b(?<![\\d,]|(?:two|three) )(?!\\d{3}|\\d,|\\w+ (?:thousand|hundred))(?<count>${NUMBER}|an?|a couple of|a few|several) ${UNIT} (?:ago|back)\\b`,
  "gi",
);
const ROLLING = new RegExp(
  `\\b(?<!(?:${NUMBER}|none|all)(?: \\w+){0,2} of (?:the|your) (?=\\w+ ${NUMBER}))(?:this past|this|last|past) (?:(?<count>${NUMBER}|few|couple of)[ -])?(?!(?<=(?:this|last|past) )(?:night|day)\\b)${UNIT}\\b(?! of| it was)`,
  "gi",
);
const YEAR = /\b20[0-4]\d\b(?! ?(?:steps|words|k?cal|m\b|metres|ml))/g;
const COMPARISON = wordIn(
  "this_(?:week|month) from than against versus vs compared above below (?:up|down)_on",
);
const ONE_WEEKDAY =
  /(?<!\b(?:a|every|each|next|one|any|single|your|the|per) |non-)\b(?:(?:last|this past) )?(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day\b(?!(?: (?:and|or) \w+day)? (?:runs|walks|sessions|mornings|evenings|nights|misses|slips)\b)/gi;

export const isBareWeekday = ({ words }: Time): boolean => /^(?!yester|to)\w+day$/i.test(words);

/** Whether it can only be looked back on. "Thursday" and "in October" may be the next ones. */
export const isOver = (time: Time, today: Day): boolean =>
  !isBareWeekday(time) &&
  (Boolean(time.origin) ||
    /\b(?:last|past|ago)\b/i.test(time.words) ||
    time.spans.every(
      ({ last }) => last < today && (time.otherYears.length === 0 || last > shiftDay(today, -120)),
    ));

export function timeOf(match: RegExpExecArray, spans: Span[], otherYears: Span[] = []): Time {
  const kind = spans[0] && lengthOf(spans[0]) === 1 ? "day" : "stretch";
  return { ...placeOf(match), words: match[0], kind, spans, otherYears };
}

function ago(match: RegExpExecArray, today: Day): Time {
  const { count = "", unit = "" } = match.groups!;
  const length = DAYS_IN[unit.toLowerCase()]!;
  const isVague = /few|several|couple/i.test(count);
  const centre = (isVague ? (/couple/i.test(count) ? 2.5 : 4) : valueOf(count) || 1) * length;
  const slack = Math.round(isVague ? centre * 0.55 : length === 1 ? 0 : length * 0.6);
  const day = shiftDay(today, -Math.min(Math.round(centre), 36_500));
  return timeOf(match, [{ first: shiftDay(day, -slack), last: shiftDay(day, slack) }]);
}

/** "This week" and "last month" are also how people say the last 7 and the last 30 days. */
function rolling(match: RegExpExecArray, today: Day): Time {
  const { count, unit = "" } = match.groups!;
  if (/^(?:this|last) year$/i.test(match[0])) return timeOf(match, []);
  const units = count ? valueOf(count) || (/few/i.test(count) ? 4 : 2) : 1;
  const spans = lastDays(units * DAYS_IN[unit.toLowerCase()]!, today);
  const isCompared = /^last \w+$/i.test(match[0]) && COMPARISON.test(match.input);
  return timeOf(match, [...spans, ...(isCompared ? spansBefore(spans[0]!).slice(0, 1) : [])]);
}

function weekday(match: RegExpExecArray, today: Day): Time {
  const back = (weekdayOf(today) - weekdaysIn(match[0])[0]! + 7) % 7;
  const mayBeEarlier = back === 0 || (back < 3 && /last/i.test(match[0]));
  return timeOf(
    match,
    (mayBeEarlier ? [back, back + 7] : [back]).map((days) => oneDay(shiftDay(today, -days))),
  );
}

const year = (match: RegExpExecArray): Time => timeOf(match, [yearPeriod(Number(match[0]))]);

/** Months, seasons, yesterday and the like, as the search reads them. */
function named(text: string, today: Day): Time[] {
  return PERIOD_PHRASES.flatMap(({ pattern, read }) =>
    [...text.replace(/[A-Z]/g, (letter) => letter.toLowerCase()).matchAll(pattern)].flatMap(
      (match) => {
        const { name, year, whichYear, count } = match.groups ?? {};
        const isAVerb = /^ma[ry]/.test(text.slice(match.index));
        const period =
          count || isAVerb || match[0].endsWith("ago") ? null : read(match.groups ?? {}, today);
        if (!period) return [];
        const otherYears = Array.from(
          { length: name && !year && !whichYear ? YEARS_BACK : 0 },
          (_, back) => ({
            first: shiftMonths(period.first, -12 * (back + 1)),
            last: shiftDay(shiftMonths(shiftDay(period.last, 1), -12 * (back + 1)), -1),
          }),
        );
        return [timeOf(match, [period], otherYears)];
      },
    ),
  );
}

/** "Since 3 Mar", "the week of 3 Mar" and "before March" reach beyond the time that they name. */
function widened(time: Time, text: string, today: Day): Time {
  const lead =
    /\b(since|week (?:of|beginning|starting|commencing)|before|until|by|after)(?: the| early| mid| late)?[ -]$/i
      .exec(text.slice(0, time.start))?.[1]
      ?.toLowerCase();
  if (!lead || (time.kind === "day" && lead !== "since")) return time;
  const widen = ({ first, last }: Span): Span => {
    if (lead.startsWith("week")) return { first, last: shiftDay(first, 6) };
    return /since|after/.test(lead) ? { first, last: today } : allTime(last);
  };
  return {
    ...time,
    kind: "stretch",
    origin: lead === "since" ? time.spans[0] : undefined,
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
  const others = [
    ...all(AGO, ago),
    ...named(text, today),
    ...all(ROLLING, rolling),
    ...all(ONE_WEEKDAY, weekday),
    ...all(YEAR, year),
  ];
  const times: Time[] = [];
  for (const time of [
    ...datesIn(text, today),
    ...others.sort((a, b) => b.end - b.start - (a.end - a.start)),
  ]) {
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
