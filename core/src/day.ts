/** A calendar date, "YYYY-MM-DD", in no time zone. Days compare as strings. */
export type Day = string;

/** A wall-clock time, "YYYY-MM-DDTHH:mm", in no time zone. */
export type LocalTime = string;

const DAY_STARTS_AT_HOUR = 4;
export const EVERY_WEEKDAY: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

const MS_PER_DAY = 86_400_000;
const twoDigits = (value: number): string => String(value).padStart(2, "0");

// Streaks walk years of days for each habit, and making the string is most of that cost.
const daysByNumber = new Map<number, Day>();

/** Days since 1 January 1970. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / MS_PER_DAY;
}

export function dayFromNumber(number: number): Day {
  let day = daysByNumber.get(number);
  if (day === undefined) {
    day = new Date(number * MS_PER_DAY).toISOString().slice(0, 10);
    daysByNumber.set(number, day);
  }
  return day;
}

export function shiftDay(day: Day, by: number): Day {
  return dayFromNumber(dayNumber(day) + by);
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** Every day from `first` to `last`, both included. */
export function dayRange(first: Day, last: Day): Day[] {
  const start = dayNumber(first);
  const length = Math.max(0, dayNumber(last) - start + 1);
  return Array.from({ length }, (_, offset) => dayFromNumber(start + offset));
}

/** The `count` days that end on `last`, oldest first. */
export function daysEndingOn(last: Day, count: number): Day[] {
  return dayRange(shiftDay(last, 1 - count), last);
}

/** 0 is Sunday. */
export function weekdayOfNumber(number: number): number {
  return (((number + 4) % 7) + 7) % 7;
}

export function weekdayOf(day: Day): number {
  return weekdayOfNumber(dayNumber(day));
}

export function mondayOf(day: Day): Day {
  return shiftDay(day, -((weekdayOf(day) + 6) % 7));
}

/** 1 January is 1. */
export function dayOfYear(day: Day): number {
  return daysBetween(`${day.slice(0, 4)}-01-01`, day) + 1;
}

/** What this device's clock reads at `instant`. */
export function localTimeOf(instant: Date): LocalTime {
  const date = `${instant.getFullYear()}-${twoDigits(instant.getMonth() + 1)}-${twoDigits(instant.getDate())}`;
  return `${date}T${twoDigits(instant.getHours())}:${twoDigits(instant.getMinutes())}`;
}

/** The one rule for what day it is: the wall-clock date, or the one before until 04:00. */
export function dayAt(time: LocalTime | Date): Day {
  const local = typeof time === "string" ? time : localTimeOf(time);
  const date = local.slice(0, 10);
  return Number(local.slice(11, 13)) < DAY_STARTS_AT_HOUR ? shiftDay(date, -1) : date;
}

/** The instant at which `day` begins on this device. */
export function startOf(day: Day): Date {
  return new Date(`${day}T${twoDigits(DAY_STARTS_AT_HOUR)}:00`);
}
