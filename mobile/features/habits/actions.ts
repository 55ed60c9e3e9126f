import type { Day } from "@habit-coach/core/day";
import { type Terms, withTerms } from "@habit-coach/core/habits/terms";
import type { Habit } from "@habit-coach/core/schemas/records";

import { getRecords, getTracks } from "@/lib/store/records";
import { changeLog, deleteRecord, saveRecord } from "@/lib/store/write";
import { getToday } from "@/lib/time/today";

export interface HabitForm extends Pick<Habit, "name" | "kind" | "scheduleDays" | "targetCount"> {
  collectionId: string | null;
  /** Set while the user is naming a new collection. */
  collectionName?: string;
}

async function collectionNamed(name: string): Promise<string> {
  const collections = [...getRecords("Collection").values()];
  const same = collections.find((other) => other.name.toLowerCase() === name.trim().toLowerCase());
  const order = Math.max(-1, ...collections.map((other) => other.order)) + 1;
  return (same ?? (await saveRecord("Collection", { name, order }))).id;
}

function fromToday(habit: Habit, change: Partial<Terms>): Habit {
  const track = getTracks().find((candidate) => candidate.habit.id === habit.id);
  return withTerms(habit, change, getToday(), track?.start);
}

export async function saveHabit(form: HabitForm, existing?: Habit): Promise<void> {
  const { name, kind, scheduleDays, collectionName } = form;
  const collectionId =
    collectionName === undefined ? form.collectionId : await collectionNamed(collectionName);
  const terms = { scheduleDays, targetCount: kind === "do" ? form.targetCount : 1 };
  const base = existing ?? { archived: false, createdAt: new Date().toISOString() };
  // A new kind starts afresh, or the days on which nothing was done would count as avoided.
  const habit =
    existing?.kind === kind
      ? fromToday(existing, terms)
      : { ...base, ...terms, createdOn: getToday(), earlierTerms: undefined };
  await saveRecord("Habit", { ...habit, name, kind, collectionId });
}

export async function setArchived(habit: Habit, archived: boolean): Promise<void> {
  await saveRecord("Habit", fromToday(habit, { archived }));
}

export function deleteHabit(habit: Habit): Promise<void> {
  return deleteRecord("Habit", habit.id);
}

export function addToCount(habitId: string, date: Day, step: number): Promise<void> {
  return changeLog(habitId, date, ({ count }) => ({ count: Math.max(0, count + step) }));
}

export function setSlipped(habitId: string, date: Day, slipped: boolean): Promise<void> {
  return changeLog(habitId, date, () => ({ slipped }));
}
