import { closeSync, mkdirSync, openSync } from "node:fs";
import { join } from "node:path";

import {
  type Dialect,
  Kysely,
  PostgresDialect,
  type SqliteDatabase,
  SqliteDialect,
  type SqliteStatement,
} from "kysely";

import type { Log } from "../context";
import { UsageError } from "../errors";
import type { Settings } from "../settings";
import { migrate } from "./migrate";
import type { Tables } from "./tables";

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

export const SQLITE_FILE = "habit-coach.db";

const MOST_STATEMENTS = 200;
// Longer ones are batches, each of its own size and large once compiled.
const LONGEST_REUSED_QUERY = 1000;

/** Kysely prepares every query afresh; this spares the compiling. */
function reusingStatements(database: SqliteDatabase): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => database.close(),
    prepare(query) {
      if (query.length > LONGEST_REUSED_QUERY) return database.prepare(query);
      if (statements.size >= MOST_STATEMENTS) statements.clear();
      const statement = statements.get(query) ?? database.prepare(query);
      statements.set(query, statement);
      return statement;
    },
  };
}

async function sqliteDialect(dataDir: string): Promise<Dialect> {
  const { default: Sqlite } = await import("better-sqlite3");
  const file = join(dataDir, SQLITE_FILE);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite gives its log the permissions of this file.
  closeSync(openSync(file, "a", 0o600));
  const database = new Sqlite(file);
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("secure_delete = ON");
  database.pragma("foreign_keys = ON");
  return new SqliteDialect({ database: reusingStatements(database) });
}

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
    const dialect = await (databaseUrl
      ? postgresDialect(databaseUrl, log)
      : sqliteDialect(dataDir));
    db = new Kysely<Tables>({ dialect });
    await migrate(db);
    return db;
  } catch (cause) {
    await db?.destroy();
    const place = databaseUrl ? "at DATABASE_URL" : `in ${dataDir} (DATA_DIR)`;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new UsageError(`Cannot open the database ${place}: ${message || code}`, { cause });
  }
}
