import { createTokenVerifier, GOOGLE } from "./id-token";
import type { IdentityProvider } from "./provider";

/** Google's sign-in library cannot set a nonce, so none is checked. */
export function createGoogleProvider(clientIds: string[], fetcher: typeof fetch): IdentityProvider {
  const verifyToken = createTokenVerifier(GOOGLE, clientIds, fetcher);
  return { verify: async ({ idToken }) => ({ subject: (await verifyToken(idToken)).sub }) };
}
