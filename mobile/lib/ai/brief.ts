import { type Day, shiftDay } from "@habit-coach/core/day";
import type { Brief, Reflection } from "@habit-coach/core/schemas/records";

import { api } from "@/lib/api/client";
import { getRecords } from "@/lib/store/records";
import { acceptFromServer } from "@/lib/store/write";
import { getToday } from "@/lib/time/today";

import { requestContext } from "./context";
import type { AiRequest } from "./queue";
import { MODEL_TIMEOUT_MS, type Task } from "./task";

/** Whether `brief` is ready, and was written from the night before as it now stands. */
export function isCurrent(brief: Brief | undefined, lastNight: Reflection | undefined): boolean {
  if (brief?.status !== "ready") return false;
  if (!lastNight) return !brief.reflectionId;
  return Date.parse(brief.reflectionCompletedAt ?? "") === Date.parse(lastNight.completedAt);
}

function nightBefore(date: Day): Reflection | undefined {
  return getRecords("Reflection").get(shiftDay(date, -1));
}

export function briefRequest(date: Day): AiRequest {
  return { kind: "brief", subject: date, version: nightBefore(date)?.completedAt };
}

export const briefTask: Task = {
  isNeeded({ subject: date, version }) {
    const lastNight = nightBefore(date);
    const entryWasDeleted = version !== undefined && !lastNight;
    // No screen shows it any more, and today's would wait behind it.
    const genericAndPast = !lastNight && date < getToday();
    if (entryWasDeleted || genericAndPast) return false;
    return !isCurrent(getRecords("Brief").get(date), lastNight);
  },

  async send({ subject: date }, signal) {
    const { brief } = await api<{ brief: Brief }>("POST", "/ai/brief", {
      body: { ...requestContext(), date },
      signal,
      timeoutMs: MODEL_TIMEOUT_MS,
    });
    await acceptFromServer("Brief", brief);
  },
};
