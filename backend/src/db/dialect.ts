import { type Kysely, SqliteAdapter } from "kysely";

export function isSqlite<T>(db: Kysely<T>): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

export function bytesType<T>(db: Kysely<T>): "blob" | "bytea" {
  return isSqlite(db) ? "blob" : "bytea";
}
