import type { FoundPattern } from "@habit-coach/core/patterns/find";

import { getRecords } from "@/lib/store/records";
import { deleteRecords, saveRecord } from "@/lib/store/write";

/** Keeps the synced and exported Pattern records in step with the cards. Screens never read them. */
export async function recordPatterns(found: readonly FoundPattern[]): Promise<void> {
  const stored = getRecords("Pattern");
  const gone = [...stored.keys()].filter((id) => !found.some(({ habitId }) => habitId === id));
  if (gone.length > 0) await deleteRecords("Pattern", gone);

  for (const { habitId, direction, lift, firm, completeDays, otherDays } of found) {
    const sampleDays = completeDays + otherDays;
    const before = stored.get(habitId);
    if (before?.lift === lift && before.sampleDays === sampleDays && before.firm === firm) continue;
    const computedAt = new Date().toISOString();
    await saveRecord("Pattern", { habitId, direction, lift, firm, sampleDays, computedAt });
  }
}
