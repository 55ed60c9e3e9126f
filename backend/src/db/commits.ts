import type { CompiledQuery } from "kysely";

import type { Database } from "./database";

// Every sync call runs this query, and building it costs more than running it.
const lookups = new WeakMap<Database, CompiledQuery>();

function lookupOf(db: Database): CompiledQuery {
  const lookup =
    lookups.get(db) ??
    db
      .selectFrom("commits")
      .select("head")
      .where("profile_id", "=", "")
      .where("head", "=", 0)
      .compile();
  lookups.set(db, lookup);
  return lookup;
}

/**
 * Whether a head that the server gave out is still in the account's history. A restored backup
 * gives sequence numbers out again, but never a head, which is the time of its commit.
 */
export async function holdsCommit(db: Database, profileId: string, head = 0): Promise<boolean> {
  if (head === 0) return true;
  const { rows } = await db.executeQuery({ ...lookupOf(db), parameters: [profileId, head] });
  return rows.length > 0;
}
