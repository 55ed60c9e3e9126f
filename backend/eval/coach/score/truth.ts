// The record worked out afresh from raw rows, with none of the rules that the coach uses.
import type { Journal } from "@habit-coach/core/schemas/journal";
import type { Habit, Reflection } from "@habit-coach/core/schemas/records";
import { eachDayOfInterval, format, parseISO } from "date-fns";

import { TODAY } from "../part";

export type Span = readonly [first: string, last: string];
export const ALL_TIME: Span = ["2000-01-01", TODAY];

const within = (date: string, [first, last]: Span): boolean => first <= date && date <= last;

export const textOf = ({ win, lesson, goal }: Reflection): string => `${win}\n${lesson}\n${goal}`;

function entriesIn(journal: Journal, span: Span): Reflection[] {
  return journal.reflections.filter(({ date }) => within(date, span));
}

export function meanScore(journal: Journal, span: Span): number {
  const entries = entriesIn(journal, span);
  return entries.reduce((sum, { score }) => sum + score, 0) / entries.length;
}

/** Every date that ties for the highest or lowest score. */
export function extremeDays(journal: Journal, span: Span, end: "max" | "min"): string[] {
  const entries = entriesIn(journal, span);
  const extreme = Math[end](...entries.map(({ score }) => score));
  return entries.filter(({ score }) => score === extreme).map(({ date }) => date);
}

/** The days on which a do-habit was done, or a don't-habit slipped, oldest first. */
export function loggedDays(journal: Journal, habit: Habit, span: Span = ALL_TIME): string[] {
  return journal.habitLogs
    .filter(({ habitId, date }) => habitId === habit.id && within(date, span))
    .filter(({ count, slipped }) => (habit.kind === "do" ? count >= habit.targetCount : slipped))
    .map(({ date }) => date)
    .sort();
}

/** Oldest first. A do-habit not yet done today has not been missed. */
export function scheduledDays(journal: Journal, habit: Habit): { date: string; kept: boolean }[] {
  const logged = new Set(loggedDays(journal, habit));
  const life = { start: parseISO(habit.createdOn ?? habit.createdAt), end: parseISO(TODAY) };
  return eachDayOfInterval(life)
    .filter((day) => habit.scheduleDays.includes(day.getDay()))
    .map((day) => format(day, "yyyy-MM-dd"))
    .map((date) => ({ date, kept: logged.has(date) === (habit.kind === "do") }))
    .filter(({ date, kept }) => kept || date < TODAY || habit.kind === "dont");
}

export function streaks(journal: Journal, habit: Habit): { current: number; best: number } {
  let current = 0;
  let best = 0;
  for (const { kept } of scheduledDays(journal, habit)) {
    current = kept ? current + 1 : 0;
    best = Math.max(best, current);
  }
  return { current, best };
}
