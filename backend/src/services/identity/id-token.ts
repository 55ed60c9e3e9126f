import { createRemoteJWKSet, customFetch, errors, type JWTPayload, jwtVerify } from "jose";

import { ApiError } from "../../errors";

export interface Issuer {
  name: string;
  issuers: string[];
  keysUrl: string;
}

export const APPLE: Issuer = {
  name: "Apple",
  issuers: ["https://appleid.apple.com"],
  keysUrl: "https://appleid.apple.com/auth/keys",
};

export const GOOGLE: Issuer = {
  name: "Google",
  issuers: ["https://accounts.google.com", "accounts.google.com"],
  keysUrl: "https://www.googleapis.com/oauth2/v3/certs",
};

export type TokenVerifier = (token: string) => Promise<JWTPayload & { sub: string }>;

const CLOCK_TOLERANCE_SECONDS = 30;
// The faults of a key set that could not be fetched; jose's other errors are the token's.
const KEY_SET_FAULTS = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

export function refusedToken({ name }: Issuer, why: string): ApiError {
  return new ApiError(401, "unauthorized", `This ${name} token ${why}. Sign in again.`);
}

export function issuerUnavailable({ name }: Issuer): ApiError {
  return new ApiError(503, "provider_unavailable", `${name} did not answer. Try again shortly.`);
}

function explain(issuer: Issuer, error: unknown): ApiError {
  if (!(error instanceof errors.JOSEError) || KEY_SET_FAULTS.includes(error.code)) {
    return issuerUnavailable(issuer);
  }
  if (error instanceof errors.JWTExpired) return refusedToken(issuer, "has expired");
  const misaddressed = error instanceof errors.JWTClaimValidationFailed && error.claim === "aud";
  return refusedToken(issuer, misaddressed ? "was made for another app" : "is not genuine");
}

/** Checks an identity token's signature, issuer, audience and expiry. */
export function createTokenVerifier(
  issuer: Issuer,
  audience: string[],
  fetcher: typeof fetch,
): TokenVerifier {
  const keys = createRemoteJWKSet(new URL(issuer.keysUrl), { [customFetch]: fetcher });
  return async (token) => {
    try {
      const { payload } = await jwtVerify<{ sub: string }>(token, keys, {
        algorithms: ["RS256"],
        issuer: issuer.issuers,
        audience,
        requiredClaims: ["sub", "exp"],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      throw explain(issuer, error);
    }
  };
}
