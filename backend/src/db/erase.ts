import { once } from "node:events";
import { join } from "node:path";

import { startWorkerProcess } from "../workers";
import { type Database, sqliteDriverOf } from "./database";
import { SQLITE_FILE } from "./sqlite";

/**
 * Leaves no trace of deleted rows in SQLite's files. That takes a rewrite, since secure_delete
 * misses the copies that rows leave behind when they move between pages. PostgreSQL reclaims its
 * rows by itself, later.
 */
export async function eraseDeletedRows(db: Database, dataDir: string): Promise<void> {
  await sqliteDriverOf.get(db)?.standAsideFor(async () => {
    const [code] = await once(startWorkerProcess("vacuum", [join(dataDir, SQLITE_FILE)]), "exit");
    if (code !== 0) throw new Error("The database file could not be rewritten.");
  });
}
