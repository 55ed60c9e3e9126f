import { type Day, shiftDay } from "@habit-coach/core/day";

import { briefRequest, isCurrent } from "@/lib/ai/brief";
import { type AiRequest, enqueue } from "@/lib/ai/queue";
import { getRecords } from "@/lib/store/records";
import { saveRecord } from "@/lib/store/write";

/** Today's brief, generic if last night has no entry, and tomorrow's once tonight has one. */
export function briefsDue(today: Day): AiRequest[] {
  const dates = getRecords("Reflection").has(today) ? [today, shiftDay(today, 1)] : [today];
  return dates.map(briefRequest);
}

/** Queues the brief that follows a saved reflection. A morning long past gets no new one. */
export async function renewBrief(night: Day, today: Day): Promise<void> {
  const date = shiftDay(night, 1);
  const reflection = getRecords("Reflection").get(night);
  const brief = getRecords("Brief").get(date);
  if (!reflection || isCurrent(brief, reflection) || (date < today && !brief)) return;
  const pending = saveRecord("Brief", {
    date,
    reflectionId: reflection.id,
    focus: "",
    actions: [],
    status: "pending",
    // What the server read in the earlier version holds until it has read this one.
    safety: brief?.safety,
  });
  await Promise.all([pending, enqueue(briefRequest(date))]);
}

export async function markBriefFailed(date: Day): Promise<void> {
  const brief = getRecords("Brief").get(date);
  if (brief?.status === "pending") await saveRecord("Brief", { ...brief, status: "failed" });
}
