import type { Profile } from "@habit-coach/core/schemas/records";

import type { Context } from "../context";
import { profileIdFor } from "../db/profile-ids";
import { findOrInsertProfile } from "../db/profiles";
import { ApiError } from "../errors";
import type { IdentityProviders, SignIn } from "./identity/provider";
import { spendAllowance } from "./rate-limits";
import { createSession, sha256 } from "./sessions";

export function newProfile(id: string, authUid: string, timezone = "UTC"): Profile {
  return {
    id,
    authUid,
    createdAt: new Date().toISOString(),
    reminderTime: "21:00",
    autoAdjustReminder: false,
    healthConnected: false,
    appLock: false,
    aiSharing: false,
    tier: "free",
    trialEndsAt: null,
    timezone,
  };
}

export async function signIn(
  context: Context,
  providers: IdentityProviders,
  request: SignIn,
): Promise<{ token: string; signOutKey: string; profile: Profile }> {
  const provider = providers.get(request.provider);
  if (!provider) {
    const offered = [...providers.keys()].join(", ");
    throw new ApiError(400, "invalid_request", `provider: This server offers ${offered}.`);
  }
  const identity = await provider.verify(request);
  const authUid = `${request.provider}:${identity.subject}`;
  await spendAllowance(context, "signIn", authUid);
  const fresh = newProfile(await profileIdFor(context.db, authUid), authUid, request.timezone);
  const stored = await findOrInsertProfile(context.db, fresh);
  const profile = (await identity.prepare?.(stored)) ?? stored;
  const token = await createSession(context.db, profile.id);
  return { token, signOutKey: sha256(token), profile };
}
