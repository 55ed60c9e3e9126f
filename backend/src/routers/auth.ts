import { profileSchema } from "@habit-coach/core/schemas/records";
import * as z from "zod";

import type { Context } from "../context";
import type { Api } from "../http/api";
import { requirePairingCode } from "../http/local-guard";
import { signInSchema } from "../services/identity/provider";
import { createIdentityProviders } from "../services/identity/providers";
import { revokeSession } from "../services/sessions";
import { signIn } from "../services/sign-in";

export function authRoutes(api: Api, context: Context): void {
  const providers = createIdentityProviders(context);

  api.post(
    "/auth/session",
    {
      config: { public: true },
      schema: {
        summary: "Sign in, making the profile if there is none",
        body: signInSchema,
        response: {
          200: z.object({ token: z.string(), signOutKey: z.string(), profile: profileSchema }),
        },
      },
    },
    async ({ body }) => {
      await requirePairingCode(context, body.pairingCode);
      return signIn(context, providers, body);
    },
  );

  api.delete(
    "/auth/session",
    { schema: { summary: "Sign out, revoking this token", response: { 204: z.undefined() } } },
    async (request, reply) => {
      await revokeSession(context.db, request.account.tokenHash);
      return reply.status(204).send();
    },
  );

  api.post(
    "/auth/sign-out",
    {
      config: { public: true },
      schema: {
        summary: "Revoke a token by its signOutKey, for a device that signed out while offline",
        body: z.object({ key: z.string().regex(/^[\w-]{1,200}$/, "Use a session's signOutKey.") }),
        response: { 204: z.undefined() },
      },
    },
    async ({ body }, reply) => {
      await revokeSession(context.db, body.key);
      return reply.status(204).send();
    },
  );
}
