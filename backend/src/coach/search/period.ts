import { type Day, shiftDay, weekdayOf } from "@habit-coach/core/day";
import { en, type ParsedComponents } from "chrono-node";

import { dayLabel, dayPeriod, type Period, shiftMonths } from "./calendar";
import { PERIOD_PHRASES } from "./period-phrases";

export type { Period } from "./calendar";

interface Mention {
  start: number;
  end: number;
  period: Period | null;
}

const BEFORE_ANY_JOURNAL: Day = "1970-01-01";
const NAMED_DAY = /[a-z]{3}|\d{4}/i;
const PAST_WEEKDAY = /^(?!next|this coming).*(?:mon|tues|wednes|thurs|fri|satur|sun)day/i;

const plain = (query: string): string => query.toLowerCase().replace(/\s+/g, " ");

function dayOf(date: ParsedComponents): Day {
  const part = (name: "month" | "day"): string => String(date.get(name)).padStart(2, "0");
  return `${date.get("year")}-${part("month")}-${part("day")}`;
}

function pastDay(date: ParsedComponents, today: Day): Day {
  if (date.isCertain("year")) return dayOf(date);
  const day = today.slice(0, 4) + dayOf(date).slice(4);
  return shiftMonths(day, day > today ? -12 : 0);
}

/** Dates and weekdays. "7/10" is a score here and "sat" a verb, so both are passed over. */
function namedDays(query: string, today: Day): Mention[] {
  return en.GB.parse(query, new Date(`${today}T12:00`)).flatMap(({ index, text, start, end }) => {
    const place = { start: index, end: index + text.length };
    if (start.isCertain("day") && /\d/.test(text) && NAMED_DAY.test(text)) {
      if ([...start.tags()].some((tag) => /relative|casual/i.test(tag))) return [];
      const first = pastDay(start, today);
      const period = end ? between(first, pastDay(end, today)) : dayPeriod(first);
      return [{ ...place, period }];
    }
    if (!start.isCertain("weekday") || !PAST_WEEKDAY.test(text)) return [];
    if (/\b(?:every|each|next) $/i.test(query.slice(0, index))) return [];
    const daysAgo = (weekdayOf(today) - start.get("weekday")! + 7) % 7;
    const day = shiftDay(today, -(daysAgo === 0 && /last/i.test(text) ? 7 : daysAgo));
    return [{ ...place, period: dayPeriod(day) }];
  });
}

function between(first: Day, last: Day): Period {
  const from = first > last ? shiftMonths(first, -12) : first;
  if (from === last) return dayPeriod(last);
  return { first: from, last, label: `${dayLabel(from)} to ${dayLabel(last)}` };
}

/** In reading order; where two readings overlap, the longer one. */
function mentionsIn(query: string, today: Day): Mention[] {
  const spans = PERIOD_PHRASES.flatMap(({ pattern, read }) =>
    [...query.matchAll(pattern)].map((match) => ({
      start: match.index,
      end: match.index + match[0].length,
      period: read(match.groups ?? {}, today),
    })),
  );
  const longestFirst = [...spans, ...namedDays(query, today)].sort(
    (a, b) => b.end - b.start - (a.end - a.start),
  );
  const kept: Mention[] = [];
  for (const mention of longestFirst) {
    if (kept.every(({ start, end }) => mention.end <= start || mention.start >= end)) {
      kept.push(mention);
    }
  }
  return kept.sort((a, b) => a.start - b.start);
}

function widened(period: Period, lead: string, today: Day): Period {
  const word = /\b(since|after|before) (?:the )?$/.exec(lead)?.[1];
  const label = `the time ${word} ${period.label}`;
  if (word === "since") return { first: period.first, last: today, label };
  if (word === "after") return { first: shiftDay(period.last, 1), last: today, label };
  if (word !== "before" || /\b(?:day|week|weekend|night|month) before (?:the )?$/.test(lead)) {
    return period;
  }
  return { first: BEFORE_ANY_JOURNAL, last: shiftDay(period.first, -1), label };
}

/** Every period that `query` names, in reading order. None reaches past `today`. */
export function periodsIn(query: string, today: Day): Period[] {
  const text = plain(query);
  const periods: Period[] = [];
  let previous: Mention | undefined;
  for (const mention of mentionsIn(text, today)) {
    if (!mention.period) continue;
    const lead = text.slice(0, mention.start);
    const link = previous && text.slice(previous.end, mention.start);
    const opening = previous && /\b(between|from) $/.exec(text.slice(0, previous.start));
    if (previous?.period && opening && /^ (?:and|to|until|till|through) $/.test(link ?? "")) {
      periods.splice(-1, 1, rangeOf(previous.period, mention.period));
    } else {
      periods.push(widened(mention.period, lead, today));
    }
    previous = mention;
  }
  return periods
    .map((period) => (period.last > today ? { ...period, last: today } : period))
    .filter(({ first, last }) => first <= last);
}

/** In "from March to May 2025", March takes its year from May. */
function rangeOf(from: Period, to: Period): Period {
  let first = from.first;
  while (first > to.last) first = shiftMonths(first, -12);
  return between(first, to.last);
}

/** The past period that `query` is about. "Today" gives way to any other that it names. */
export function periodIn(query: string, today: Day): Period | null {
  const periods = periodsIn(query, today);
  return (
    periods.find(({ first, label }) => first !== today || label !== dayLabel(today)) ??
    periods[0] ??
    null
  );
}

/** `query` in lower case, less the words that name a period. */
export function withoutPeriods(query: string, today: Day): string {
  const text = plain(query);
  return mentionsIn(text, today).reduceRight(
    (rest, { start, end }) => rest.slice(0, start) + rest.slice(end),
    text,
  );
}
