import { type Kysely, type Migration, Migrator, sql } from "kysely";

import { isSqlite } from "./dialect";
import { accounts } from "./migrations/001-accounts";
import { records } from "./migrations/002-records";
import { vectors } from "./migrations/003-vectors";
import { reports } from "./migrations/004-reports";
import { stores } from "./migrations/005-stores";
import { history } from "./migrations/006-history";
import type { Tables } from "./tables";

/** Run in the order of their names. A released migration never changes: add another. */
const MIGRATIONS: Record<string, Migration> = {
  "001-accounts": accounts,
  "002-records": records,
  "003-vectors": vectors,
  "004-reports": reports,
  "005-stores": stores,
  "006-history": history,
};

async function runMigrations(db: Kysely<Tables>): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

/** All or nothing. On PostgreSQL, Kysely brings its own transaction and a lock between processes. */
export async function migrate(db: Kysely<Tables>): Promise<void> {
  if (!isSqlite(db)) return runMigrations(db);
  // After a failure the caller closes the one connection, which rolls back.
  await sql`begin immediate`.execute(db);
  await runMigrations(db);
  await sql`commit`.execute(db);
}
