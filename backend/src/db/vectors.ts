import type { Database } from "./database";
import { lockAccount } from "./profiles";
import { escaped } from "./records";

/** One entry's vectors, end to end in the order of its excerpts. */
export interface StoredVectors {
  entryId: string;
  /** Of the model's name and the excerpts, so that an edit or a new model makes them stale. */
  hash: string;
  vectors: Int8Array;
}

export async function selectVectors(
  db: Database,
  profileId: string,
): Promise<Omit<StoredVectors, "entryId">[]> {
  const rows = await db
    .selectFrom("entry_vectors")
    .select(["hash", "bytes"])
    .where("profile_id", "=", profileId)
    .execute();
  return rows.map(({ hash, bytes }) => ({ hash, vectors: new Int8Array(bytes) }));
}

/** Leaves out an entry that is not stored, or was deleted while it was being embedded. */
export async function upsertVectors(
  db: Database,
  profileId: string,
  rows: readonly StoredVectors[],
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockAccount(transaction, profileId, 0);
    const live = await transaction
      .selectFrom("records")
      .select("id")
      .where("profile_id", "=", profileId)
      .where("entity", "=", "Reflection")
      .where("deleted", "=", 0)
      .where(
        "id",
        "in",
        rows.map(({ entryId }) => escaped(entryId)),
      )
      .execute();
    const values = rows
      .map(({ entryId, hash, vectors }) => ({
        profile_id: profileId,
        entry_id: escaped(entryId),
        hash,
        bytes: Buffer.from(vectors),
      }))
      .filter(({ entry_id }) => live.some(({ id }) => id === entry_id));
    if (values.length === 0) return;
    await transaction
      .insertInto("entry_vectors")
      .values(values)
      .onConflict((conflict) =>
        conflict.columns(["profile_id", "entry_id"]).doUpdateSet(({ ref }) => ({
          hash: ref("excluded.hash"),
          bytes: ref("excluded.bytes"),
        })),
      )
      .execute();
  });
}

export async function deleteVectors(
  db: Database,
  profileId: string,
  entryId: string,
): Promise<void> {
  await db
    .deleteFrom("entry_vectors")
    .where("profile_id", "=", profileId)
    .where("entry_id", "=", escaped(entryId))
    .execute();
}
