import { type Dialect, Kysely, PostgresDialect } from "kysely";

import type { Log } from "../context";
import { UsageError } from "../errors";
import type { Settings } from "../settings";
import { migrate } from "./migrate";
import { openSqlite, type SharingDriver } from "./sqlite";
import type { Tables } from "./tables";

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

/** Has no entry for PostgreSQL. */
export const sqliteDriverOf = new WeakMap<Database, SharingDriver>();

async function postgresDialect(connectionString: string, log: Log): Promise<Dialect> {
  const { default: pg } = await import("pg");
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // Unheard, a connection that the server drops while idle would end the process.
  pool.on("error", (err) => log.warn({ err }, "database connection lost"));
  return new PostgresDialect({ pool });
}

/** Opens SQLite in the data folder, or PostgreSQL if it has an address, and brings it up to date. */
export async function openDatabase(
  { dataDir, databaseUrl }: Pick<Settings, "dataDir" | "databaseUrl">,
  log: Log,
): Promise<Database> {
  let db: Database | undefined;
  try {
    if (databaseUrl) db = new Kysely<Tables>({ dialect: await postgresDialect(databaseUrl, log) });
    else {
      const { dialect, driver } = await openSqlite(dataDir);
      db = new Kysely<Tables>({ dialect });
      sqliteDriverOf.set(db, driver);
    }
    await migrate(db);
    return db;
  } catch (cause) {
    await db?.destroy();
    const place = databaseUrl ? "at DATABASE_URL" : `in ${dataDir} (DATA_DIR)`;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new UsageError(`Cannot open the database ${place}: ${message || code}`, { cause });
  }
}
