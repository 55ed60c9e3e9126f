import type { Database } from "./database";

/** One wording of one recap. */
export interface AudioKey {
  profile_id: string;
  week_start: string;
  text_hash: string;
}

export async function findAudio(db: Database, key: AudioKey): Promise<Buffer | undefined> {
  const row = await db
    .selectFrom("recap_audio")
    .select("bytes")
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  return row?.bytes;
}

export function listAudio(db: Database, profileId: string): Promise<AudioKey[]> {
  return db
    .selectFrom("recap_audio")
    .select(["profile_id", "week_start", "text_hash"])
    .where("profile_id", "=", profileId)
    .execute();
}

export async function storeAudio(db: Database, key: AudioKey, bytes: Buffer): Promise<void> {
  await db
    .insertInto("recap_audio")
    .values({ ...key, bytes })
    .onConflict((conflict) =>
      conflict
        .columns(["profile_id", "week_start"])
        .doUpdateSet({ text_hash: key.text_hash, bytes }),
    )
    .execute();
}

export async function deleteAudio(db: Database, key: AudioKey): Promise<void> {
  await db
    .deleteFrom("recap_audio")
    .where((eb) => eb.and(key))
    .execute();
}
