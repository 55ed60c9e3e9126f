import type { Database } from "./database";

export async function saveAppleGrant(
  db: Database,
  profileId: string,
  refreshToken: string,
): Promise<void> {
  await db
    .insertInto("apple_grants")
    .values({ profile_id: profileId, refresh_token: refreshToken })
    .onConflict((row) => row.column("profile_id").doUpdateSet({ refresh_token: refreshToken }))
    .execute();
}

export async function findAppleGrant(db: Database, profileId: string): Promise<string | undefined> {
  const row = await db
    .selectFrom("apple_grants")
    .select("refresh_token")
    .where("profile_id", "=", profileId)
    .executeTakeFirst();
  return row?.refresh_token;
}
