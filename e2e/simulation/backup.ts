import type { Database } from "../../backend/src/db/database";

const OWNED = ["sessions", "commits", "records"] as const;

/** Backs one account up, on either database. Returns what puts it back, under a running server. */
export async function backUp(db: Database, id: string) {
  const profile = await db.selectFrom("profiles").selectAll().where("id", "=", id).execute();
  const rows = await Promise.all(
    OWNED.map((table) => db.selectFrom(table).selectAll().where("profile_id", "=", id).execute()),
  );
  return (current: Database = db) =>
    current.transaction().execute(async (transaction) => {
      await transaction.deleteFrom("sessions").where("profile_id", "=", id).execute();
      await transaction.deleteFrom("profiles").where("id", "=", id).execute();
      await transaction.insertInto("profiles").values(profile).execute();
      for (const [index, table] of OWNED.entries()) {
        if (rows[index].length) await transaction.insertInto(table).values(rows[index]).execute();
      }
    });
}
