import { closeSync, mkdirSync, openSync } from "node:fs";
import { join } from "node:path";

import {
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
  type SqliteStatement,
} from "kysely";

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

/** Can let another process write to the file. SQLite's own wait for that would stop this one. */
export class SharingDriver extends SqliteDriver {
  private otherWriter: Promise<unknown> | undefined;
  private connection: DatabaseConnection | undefined;

  override async acquireConnection(): Promise<DatabaseConnection> {
    const own = await super.acquireConnection();
    return (this.connection ??= {
      streamQuery: (query, chunkSize) => own.streamQuery(query, chunkSize),
      executeQuery: async (query) => {
        if (query.query.kind !== "SelectQueryNode") await this.turnToWrite();
        return own.executeQuery(query);
      },
    });
  }

  /** While `write` runs, reads go on, and writes and transactions wait. */
  async standAsideFor(write: () => Promise<void>): Promise<void> {
    await super.acquireConnection();
    await this.turnToWrite();
    const written = write().finally(() => (this.otherWriter = undefined));
    this.otherWriter = written.catch(() => undefined);
    await this.releaseConnection();
    return written;
  }

  override async destroy(): Promise<void> {
    await this.otherWriter;
    await super.destroy();
  }

  private async turnToWrite(): Promise<void> {
    while (this.otherWriter) {
      await this.releaseConnection();
      await this.otherWriter;
      await super.acquireConnection();
    }
  }
}

export async function openSqlite(
  dataDir: string,
): Promise<{ dialect: Dialect; driver: SharingDriver }> {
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
  const config = { database: reusingStatements(database) };
  const driver = new SharingDriver(config);
  return {
    driver,
    dialect: Object.assign(new SqliteDialect(config), { createDriver: () => driver }),
  };
}
