import { parseArgs } from "node:util";

import { openDatabase } from "../db/database";
import { listReports } from "../db/reports";
import { readSettings } from "../settings";

/** One JSON line a report, which also keeps a user's text from reaching the terminal as control codes. */
export async function run(args: string[]): Promise<void> {
  parseArgs({ args, options: {} });
  const db = await openDatabase(readSettings(process.env, { localMode: true }), console);
  const reports = await listReports(db);
  await db.destroy();
  for (const { reportedAt, profileId, reason, reply } of reports) {
    const { text, plan, writer } = reply;
    console.log(JSON.stringify({ reportedAt, profileId, reason, writer, text, plan }));
  }
  if (reports.length === 0) console.error("No reply has been reported.");
}
