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
        response: { 200: z.object({ token: z.string(), profile: profileSchema }) },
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
      await revokeSession(context.db, request.account);
      return reply.status(204).send();
    },
  );
}
