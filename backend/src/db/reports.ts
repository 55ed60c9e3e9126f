import type { CoachMessage } from "@habit-coach/core/schemas/records";

import type { Database } from "./database";

/** A reply that its reader sent to the operator. It outlives a cleared chat, not the account. */
export interface Report {
  profileId: string;
  reportedAt: string;
  reason: string;
  reply: CoachMessage;
}

export async function saveReport(db: Database, report: Report): Promise<void> {
  const body = JSON.stringify(report);
  await db
    .insertInto("reports")
    .values({ profile_id: report.profileId, message_id: JSON.stringify(report.reply.id), body })
    .onConflict((conflict) => conflict.columns(["profile_id", "message_id"]).doUpdateSet({ body }))
    .execute();
}

/** Oldest first; one account's, or everyone's. */
export async function listReports(db: Database, profileId?: string): Promise<Report[]> {
  const all = db.selectFrom("reports").select("body");
  const rows = await (profileId ? all.where("profile_id", "=", profileId) : all).execute();
  return rows
    .map(({ body }): Report => JSON.parse(body))
    .sort((a, b) => (a.reportedAt < b.reportedAt ? -1 : 1));
}
