import type { Profile } from "@habit-coach/core/schemas/records";
import { restamped } from "@habit-coach/core/sync/profile";
import { sql } from "kysely";

import { ApiError } from "../errors";
import type { Database } from "./database";

export const accountDeleted = (): ApiError =>
  new ApiError(401, "account_deleted", "This account has been deleted.");

export async function findProfile(db: Database, id: string): Promise<Profile | undefined> {
  const row = await db
    .selectFrom("profiles")
    .select("body")
    .where("id", "=", id)
    .executeTakeFirst();
  return row && JSON.parse(row.body);
}

/** Stores `fresh`, unless its `authUid` already has a profile. Returns the one that stands. */
export async function findOrInsertProfile(db: Database, fresh: Profile): Promise<Profile> {
  await db
    .insertInto("profiles")
    .values({ id: fresh.id, auth_uid: fresh.authUid, body: JSON.stringify(fresh) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { body } = await db
    .selectFrom("profiles")
    .select("body")
    .where("auth_uid", "=", fresh.authUid)
    .executeTakeFirstOrThrow(accountDeleted);
  return JSON.parse(body);
}

/**
 * Reserves `count` sequence numbers, ending at `lastSeq`. The account's row stays locked until the
 * transaction ends, so its writes commit in sequence order, whichever process makes them.
 */
export async function lockAccount(
  transaction: Database,
  id: string,
  count: number,
): Promise<{ profile: Profile; lastSeq: number; head: number }> {
  const now = count > 0 ? Date.now() : 0;
  const nextHead = sql<number>`case when head < ${now} then ${now} else head + ${Math.sign(count)} end`;
  const { body, last_seq, head } = await transaction
    .updateTable("profiles")
    .set((eb) => ({ last_seq: eb("last_seq", "+", count), head: nextHead }))
    .where("id", "=", id)
    .returning(["body", "last_seq", "head"])
    .executeTakeFirstOrThrow(accountDeleted);
  if (count > 0) await transaction.insertInto("commits").values({ profile_id: id, head }).execute();
  return { profile: JSON.parse(body), lastSeq: last_seq, head };
}

export async function writeProfile(
  transaction: Database,
  profile: Profile,
  seq: number,
): Promise<void> {
  await transaction
    .updateTable("profiles")
    .set({ body: JSON.stringify(profile), seq })
    .where("id", "=", profile.id)
    .execute();
}

/** Changes a profile under the account's lock, so that every device pulls the result. */
export function updateProfile(
  db: Database,
  id: string,
  change: (profile: Profile) => Profile,
): Promise<Profile> {
  return db.transaction().execute(async (transaction) => {
    const { profile, lastSeq } = await lockAccount(transaction, id, 1);
    const changed = restamped(change(profile), Date.now());
    await writeProfile(transaction, changed, lastSeq);
    return changed;
  });
}
