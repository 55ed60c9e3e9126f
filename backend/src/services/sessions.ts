import { createHash, randomBytes } from "node:crypto";

import type { Profile } from "@habit-coach/core/schemas/records";

import type { Context } from "../context";
import type { Database } from "../db/database";
import { accountDeleted } from "../db/profiles";
import { ApiError } from "../errors";

export interface Account {
  profileId: string;
  /** As stored when this request began. */
  profile: Profile;
  tokenHash: string;
}

const unauthorized = (): ApiError => new ApiError(401, "unauthorized", "Sign in to continue.");

export const sha256 = (text: string): string => createHash("sha256").update(text).digest("hex");

export async function createSession(db: Database, profileId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({
      token_hash: sha256(token),
      profile_id: profileId,
      created_at: new Date().toISOString(),
    })
    .execute();
  return token;
}

export async function accountOfToken({ db, settings }: Context, token: string): Promise<Account> {
  const tokenHash = sha256(token);
  const row = await db
    .selectFrom("sessions")
    .leftJoin("profiles", "profiles.id", "sessions.profile_id")
    .select("profiles.body")
    .where("token_hash", "=", tokenHash)
    .executeTakeFirst();
  if (!row) throw unauthorized();
  if (row.body === null) throw accountDeleted();
  const profile: Profile = JSON.parse(row.body);
  // A database that began in local mode must not bring its pretend subscribers into production.
  if (!settings.localMode && /^(local|sample):/.test(profile.authUid)) throw unauthorized();
  return { profileId: profile.id, profile, tokenHash };
}

/** `key` is the token, or its hash, which a signed-out device can keep without risk. */
export async function revokeSession(db: Database, key: string): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("token_hash", "in", [key, sha256(key)])
    .execute();
}
