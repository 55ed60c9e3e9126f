import { signInAsync } from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

import type { Credential } from "./types";

/** Asks for neither name nor email. Null when the user backs out. */
export async function proveWithApple(): Promise<Credential | null> {
  const nonce = randomUUID();
  try {
    // The library passes the nonce on as it is, so the token carries only the hash.
    const { identityToken, authorizationCode } = await signInAsync({
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode) throw new Error("Apple returned no token.");
    return { idToken: identityToken, authorizationCode, nonce };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}
