import { withoutEntry } from "@habit-coach/core/sync/redaction";

import type { Context } from "../../context";
import { findRecord } from "../../db/records";
import { listReports, saveReport } from "../../db/reports";
import { ApiError } from "../../errors";

export async function reportReply(
  { db }: Context,
  profileId: string,
  { messageId, reason = "" }: { messageId: string; reason?: string },
): Promise<void> {
  const reply = await findRecord(db, profileId, "CoachMessage", messageId);
  if (reply?.role !== "coach") throw new ApiError(404, "not_found", "There is no such reply.");
  await saveReport(db, { profileId, reply, reason, reportedAt: new Date().toISOString() });
}

/** A deleted entry's words leave reported replies too. */
export function redactReportsOnDelete({ hooks }: Context): void {
  hooks.reflectionChanging.add(async ({ transaction, profileId, before, after }) => {
    if (after) return;
    for (const report of await listReports(transaction, profileId)) {
      const reply = withoutEntry(report.reply, before, () => undefined);
      if (reply !== report.reply) await saveReport(transaction, { ...report, reply });
    }
  });
}
