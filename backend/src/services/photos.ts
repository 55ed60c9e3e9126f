import { photosOf } from "@habit-coach/core/reflections/copies";

import type { Context } from "../context";
import type { Database } from "../db/database";
import { lockAccount } from "../db/profiles";
import { listRecords } from "../db/records";
import { ApiError } from "../errors";

export const PHOTO_NAME = /^\w[\w.-]{0,299}$/;

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

async function nightsWith(db: Database, profileId: string, name: string): Promise<string[]> {
  const reflections = await listRecords(db, profileId, "Reflection");
  return reflections.filter((entry) => photosOf(entry).includes(name)).map(({ date }) => date);
}

export async function savePhoto(
  { db }: Context,
  profileId: string,
  name: string,
  bytes: Buffer,
): Promise<void> {
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    throw new ApiError(415, "invalid_request", "body: Send a JPEG image.");
  }
  // Under the lock, an upload cannot outlive a delete or an opt-out that overtakes it.
  await db.transaction().execute(async (transaction) => {
    const { profile } = await lockAccount(transaction, profileId, 0);
    if (!profile.photoBackup) {
      throw new ApiError(409, "photo_backup_off", "Photo backup is off for this account.");
    }
    if ((await nightsWith(transaction, profileId, name)).length === 0) {
      throw new ApiError(
        409,
        "photo_unused",
        "No reflection has this photo. Sync the reflection first.",
      );
    }
    const content = { bytes, uploaded_at: new Date().toISOString() };
    await transaction
      .insertInto("photos")
      .values({ profile_id: profileId, name, ...content })
      .onConflict((conflict) => conflict.columns(["profile_id", "name"]).doUpdateSet(content))
      .execute();
  });
}

export async function readPhoto({ db }: Context, profileId: string, name: string): Promise<Buffer> {
  const { bytes } = await db
    .selectFrom("photos")
    .select("bytes")
    .where("profile_id", "=", profileId)
    .where("name", "=", name)
    .executeTakeFirstOrThrow(() => new ApiError(404, "not_found", "This photo is not backed up."));
  return bytes;
}

export async function listPhotos({ db }: Context, profileId: string): Promise<string[]> {
  const rows = await db
    .selectFrom("photos")
    .select("name")
    .where("profile_id", "=", profileId)
    .execute();
  return rows.map(({ name }) => name).sort();
}

export async function deletePhoto(db: Database, profileId: string, name: string): Promise<void> {
  await db
    .deleteFrom("photos")
    .where("profile_id", "=", profileId)
    .where("name", "=", name)
    .execute();
}

/** A photo is kept only while a reflection has it and backup is on. */
export function dropUnwantedPhotos({ db, hooks }: Context): void {
  hooks.reflectionChanging.add(async ({ transaction, profileId, before, after }) => {
    for (const name of photosOf(before)) {
      if (photosOf(after).includes(name) || !PHOTO_NAME.test(name)) continue;
      const nights = await nightsWith(transaction, profileId, name);
      if (nights.every((date) => date === before.date))
        await deletePhoto(transaction, profileId, name);
    }
  });

  hooks.recordsChanged.add(async ({ profileId, entities }) => {
    if (!entities.has("Profile")) return;
    await db.transaction().execute(async (transaction) => {
      const { profile } = await lockAccount(transaction, profileId, 0);
      if (profile.photoBackup) return;
      await transaction.deleteFrom("photos").where("profile_id", "=", profileId).execute();
    });
  });
}
