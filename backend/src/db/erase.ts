import { sql } from "kysely";

import type { Database } from "./database";
import { isSqlite } from "./dialect";

/**
 * Leaves no trace of deleted rows in SQLite's files, whose log holds earlier copies of each page.
 * PostgreSQL reclaims them by its own vacuum.
 */
export async function eraseDeletedRows(db: Database): Promise<void> {
  if (isSqlite(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
