import { type Day, daysBetween } from "@habit-coach/core/day";

import { MONTH_NAMES, type Period } from "../search/calendar";

export const WEEKDAYS = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
] as const;

const LONG_DATE = new RegExp(`\\b(\\d{1,2}) (${MONTH_NAMES.join("|")}) (\\d{4})`, "g");

/** "3 Mar", with the year when it is not this one. */
export function sayDay(day: Day, today: Day): string {
  const date = `${Number(day.slice(8))} ${MONTH_NAMES[Number(day.slice(5, 7)) - 1]!.slice(0, 3)}`;
  return day.slice(0, 4) === today.slice(0, 4) ? date : `${date} ${day.slice(0, 4)}`;
}

/** "in March 2026", "on 3 Mar", "since June 2026". */
export function during({ first, last, label }: Period, today: Day): string {
  const short = label.replace(LONG_DATE, (_, date: string, month: string, year: string) =>
    [date, month.slice(0, 3), ...(year === today.slice(0, 4) ? [] : [year])].join(" "),
  );
  if (short.startsWith("the time ")) return short.slice("the time ".length);
  if (short.includes(" to ")) return `from ${short}`;
  return `${first === last && /^\d/.test(short) ? "on" : "in"} ${short}`;
}

export function howLongAgo(day: Day, today: Day): string {
  const days = daysBetween(day, today);
  return days === 0 ? "today" : days === 1 ? "yesterday" : `${days} days ago`;
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export const entriesCounted = (count: number): string => counted(count, "entry", "entries");

export function listed(items: readonly string[], joiner = "and"): string {
  if (items.length < 2) return items.join("");
  return `${items.slice(0, -1).join(", ")} ${joiner} ${items.at(-1)}`;
}

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Leaves "I" and abbreviations as they are. */
export function uncapitalised(text: string): string {
  return /^(?:I\b|[A-Z]{2})/.test(text) ? text : text.charAt(0).toLowerCase() + text.slice(1);
}

export const wordCount = (text: string): number => text.match(/\S+/g)?.length ?? 0;

/** Rounds halves up, which `toFixed` alone does not always do. */
export const oneDecimal = (value: number): string =>
  (Math.round(value * 10 + 1e-9) / 10).toFixed(1);

export function weekdaysIn(text: string): number[] {
  return [...text.matchAll(/\b(sun|mon|tues|wednes|thurs|fri|satur)days?\b/gi)].map(([, start]) =>
    WEEKDAYS.findIndex((name) => name.toLowerCase().startsWith(start!.toLowerCase())),
  );
}

export const straightApostrophes = (text: string): string => text.replace(/[’‘]/g, "'");

/** Replaces each `{name}`. The values are never read as templates themselves. */
export function filled(template: string, values: Record<string, string>): string {
  return template.replace(/\{(\w+)\}/g, (whole, name: string) => values[name] ?? whole);
}
