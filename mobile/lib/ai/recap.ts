import { type Day, daysEndingOn, mondayOf, shiftDay } from "@habit-coach/core/day";
import type { Reflection, WeeklyRecap } from "@habit-coach/core/schemas/records";

import { api } from "@/lib/api/client";
import { getRecords } from "@/lib/store/records";
import { acceptFromServer } from "@/lib/store/write";

import { requestContext } from "./context";
import type { AiRequest } from "./queue";
import { MODEL_TIMEOUT_MS, type Task } from "./task";

export const ENTRIES_FOR_RECAP = 3;

export function lastWeekStart(today: Day): Day {
  return shiftDay(mondayOf(today), -7);
}

export function entriesOfWeek(
  weekStart: Day,
  reflections: ReadonlyMap<Day, Reflection> = getRecords("Reflection"),
): Reflection[] {
  return daysEndingOn(shiftDay(weekStart, 6), 7).flatMap((day) => reflections.get(day) ?? []);
}

export function recapRequest(weekStart: Day): AiRequest {
  const dates = entriesOfWeek(weekStart).map(({ date }) => date);
  return { kind: "recap", subject: weekStart, version: dates.join() };
}

export const recapTask: Task = {
  isNeeded: ({ subject: weekStart }) =>
    getRecords("WeeklyRecap").get(weekStart)?.status !== "ready" &&
    entriesOfWeek(weekStart).length >= ENTRIES_FOR_RECAP,

  async send({ subject: weekStart }, signal) {
    const { recap } = await api<{ recap: WeeklyRecap }>("POST", "/ai/recap", {
      body: { ...requestContext(), weekStart },
      signal,
      timeoutMs: MODEL_TIMEOUT_MS,
    });
    await acceptFromServer("WeeklyRecap", recap);
  },
};
