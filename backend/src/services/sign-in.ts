import { randomUUID } from "node:crypto";

import type { Profile } from "@habit-coach/core/schemas/records";

import type { Context } from "../context";
import { findOrInsertProfile } from "../db/profiles";
import { ApiError } from "../errors";
import type { IdentityProviders, SignIn } from "./identity/provider";
import { spendAllowance } from "./rate-limits";
import { createSession } from "./sessions";

export function newProfile(authUid: string, timezone = "UTC"): Profile {
  return {
    id: randomUUID(),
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
): Promise<{ token: string; profile: Profile }> {
  const provider = providers.get(request.provider);
  if (!provider) {
    const offered = [...providers.keys()].join(", ");
    throw new ApiError(400, "invalid_request", `provider: This server offers ${offered}.`);
  }
  const identity = await provider.verify(request);
  const authUid = `${request.provider}:${identity.subject}`;
  await spendAllowance(context, "signIn", authUid);
  const stored = await findOrInsertProfile(context.db, newProfile(authUid, request.timezone));
  const profile = (await identity.prepare?.(stored)) ?? stored;
  return { token: await createSession(context.db, profile.id), profile };
}
