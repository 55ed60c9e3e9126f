import type { Database } from "./database";

/**
 * Whether a head that the server gave out is still in the account's history. A restored backup
 * gives sequence numbers out again, but never a head, which is the time of its commit.
 */
export async function holdsCommit(db: Database, profileId: string, head = 0): Promise<boolean> {
  if (head === 0) return true;
  const commit = await db
    .selectFrom("commits")
    .select("head")
    .where("profile_id", "=", profileId)
    .where("head", "=", head)
    .executeTakeFirst();
  return commit !== undefined;
}
