import { createHash, createPrivateKey } from "node:crypto";

import type { Profile } from "@habit-coach/core/schemas/records";
import { SignJWT } from "jose";

import type { Context } from "../../context";
import { findAppleGrant, saveAppleGrant } from "../../db/apple-grants";
import { ApiError } from "../../errors";
import type { AppleSettings } from "../../store-settings";
import { APPLE, createTokenVerifier, issuerUnavailable, refusedToken } from "./id-token";
import type { IdentityProvider } from "./provider";

const APPLE_ID = "https://appleid.apple.com";

function clientSecret(apple: AppleSettings): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: apple.APPLE_SIGN_IN_KEY_ID })
    .setIssuer(apple.APPLE_TEAM_ID)
    .setSubject(apple.APPLE_BUNDLE_ID)
    .setAudience(APPLE_ID)
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(createPrivateKey(apple.APPLE_SIGN_IN_KEY_FILE));
}

/** Sign in with Apple. It keeps each account's refresh token, to revoke it on deletion. */
export function createAppleProvider(context: Context, apple: AppleSettings): IdentityProvider {
  const { db, log, hooks, settings } = context;
  const verifyToken = createTokenVerifier(APPLE, [apple.APPLE_BUNDLE_ID], settings.stores.fetch);

  async function post(path: string, fields: Record<string, string>): Promise<Response> {
    const client = { client_id: apple.APPLE_BUNDLE_ID, client_secret: await clientSecret(apple) };
    const body = new URLSearchParams({ ...client, ...fields });
    const response = await settings.stores
      .fetch(APPLE_ID + path, { method: "POST", body })
      .catch(() => null);
    if (!response || response.status >= 500 || response.status === 429) {
      throw issuerUnavailable(APPLE);
    }
    return response;
  }

  // A code works once, so a captured sign-in cannot be played again.
  async function exchange(code: string, subject: string): Promise<string> {
    const response = await post("/auth/token", { grant_type: "authorization_code", code });
    const grant = (await response.json()) as Record<"error" | "id_token" | "refresh_token", string>;
    if (grant.error === "invalid_grant") throw refusedToken(APPLE, "is used up or has expired");
    if (!response.ok) {
      log.error({ reason: grant.error }, "Apple refused this server's sign-in key");
      throw issuerUnavailable(APPLE);
    }
    const { sub } = await verifyToken(grant.id_token);
    if (sub !== subject) throw refusedToken(APPLE, "came with someone else's code");
    return grant.refresh_token;
  }

  // An outage stops the deletion, to be tried again. A refusal would never pass, so it does not.
  async function revoke(profile: Profile): Promise<void> {
    const token = await findAppleGrant(db, profile.id);
    if (!token) return;
    const { ok, status } = await post("/auth/revoke", { token, token_type_hint: "refresh_token" });
    if (!ok) log.error({ status }, "Apple refused to revoke a sign-in");
  }
  hooks.accountDeleting.add(revoke);

  return {
    async verify({ idToken, nonce, authorizationCode }) {
      if (!nonce || !authorizationCode) {
        const field = nonce ? "authorizationCode" : "nonce";
        throw new ApiError(400, "invalid_request", `${field}: Sign in with Apple needs it.`);
      }
      const claims = await verifyToken(idToken);
      if (claims.nonce !== createHash("sha256").update(nonce).digest("hex")) {
        throw refusedToken(APPLE, "belongs to another sign-in");
      }
      const refreshToken = await exchange(authorizationCode, claims.sub);
      return {
        subject: claims.sub,
        async prepare(profile) {
          await saveAppleGrant(db, profile.id, refreshToken);
          return profile;
        },
      };
    },
  };
}
