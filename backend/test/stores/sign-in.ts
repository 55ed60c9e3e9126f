// Stand-ins for Apple's and Google's sign-in services, built from their documentation.
import { createHash, type KeyObject, randomUUID } from "node:crypto";

import type { FastifyInstance } from "fastify";
import { jwtVerify, SignJWT } from "jose";

import { BUNDLE_ID, GOOGLE_CLIENT_ID, rsaKeys, type StoreKeys } from "./keys";

const APPLE_ID = "https://appleid.apple.com";

function createIssuer(app: FastifyInstance, keysPath: string, defaults: object) {
  const { publicKey, privateKey } = rsaKeys();
  app.get(keysPath, async () => ({ keys: [{ ...publicKey.export({ format: "jwk" }), kid: "1" }] }));
  return (claims: object, key: KeyObject = privateKey) =>
    new SignJWT({ exp: Math.floor(Date.now() / 1000) + 600, ...defaults, ...claims })
      .setProtectedHeader({ alg: "RS256", kid: "1" })
      .sign(key);
}

export function mockGoogleSignIn(app: FastifyInstance) {
  const defaults = { iss: "https://accounts.google.com", aud: GOOGLE_CLIENT_ID };
  const token = createIssuer(app, "/www.googleapis.com/oauth2/v3/certs", defaults);
  return {
    token,
    body: async (sub: string, claims = {}, key?: KeyObject) => ({
      provider: "google",
      idToken: await token({ sub, ...claims }, key),
    }),
  };
}

export function mockAppleSignIn(app: FastifyInstance, keys: StoreKeys) {
  const token = createIssuer(app, "/appleid.apple.com/auth/keys", {
    iss: APPLE_ID,
    aud: BUNDLE_ID,
  });
  const codes = new Map<string, string>();
  const revoked: string[] = [];

  app.post<{ Body: Record<string, string>; Params: { action: string } }>(
    "/appleid.apple.com/auth/:action",
    async ({ body, params }, reply) => {
      const expected = { issuer: "TEAM", subject: body.client_id, audience: APPLE_ID };
      const client = await jwtVerify(body.client_secret!, keys.publicKeys.appleSignIn, expected);
      if (client.protectedHeader.kid !== "SIGNIN" || body.client_id !== BUNDLE_ID) {
        return reply.status(400).send({ error: "invalid_client" });
      }
      if (params.action === "revoke") return reply.send(void revoked.push(body.token!));
      const sub = codes.get(body.code!);
      if (!codes.delete(body.code!)) return reply.status(400).send({ error: "invalid_grant" });
      return { id_token: await token({ sub }), refresh_token: `refresh-${sub}` };
    },
  );

  return {
    revoked,
    async body(sub: string, claims = {}, key?: KeyObject) {
      const [nonce, authorizationCode] = [randomUUID(), randomUUID()];
      codes.set(authorizationCode, sub);
      const hashed = createHash("sha256").update(nonce).digest("hex");
      const idToken = await token({ sub, nonce: hashed, ...claims }, key);
      return { provider: "apple", idToken, nonce, authorizationCode };
    },
  };
}
