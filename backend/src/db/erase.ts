import { sql } from "kysely";

import type { Database } from "./database";
import { isSqlite } from "./dialect";

/** Leaves no trace of deleted rows in SQLite's files. PostgreSQL reclaims them by itself, later. */
export async function eraseDeletedRows(db: Database): Promise<void> {
  if (!isSqlite(db)) return;
  // secure_delete misses the copies that rows leave behind when they move between pages.
  await sql`vacuum`.execute(db);
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
