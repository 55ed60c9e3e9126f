import * as z from "zod";

import type { Context } from "../context";
import type { Api } from "../http/api";

const configSchema = z.object({
  localMode: z.boolean(),
  needsPairingCode: z.boolean(),
  coach: z.object({
    writer: z.enum(["model", "built-in"]),
    model: z.string().nullable(),
    host: z.string().nullable(),
  }),
});

export function statusRoutes(api: Api, { settings }: Context): void {
  const { localMode, pairingCode, coachModel } = settings;

  api.get(
    "/health",
    {
      config: { public: true },
      schema: {
        summary: "Whether the server is up",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => ({ status: "ok" as const }),
  );

  api.get(
    "/config",
    {
      config: { public: true },
      schema: {
        summary: "What the app needs to know before sign-in",
        response: { 200: configSchema },
      },
    },
    async () => ({
      localMode,
      needsPairingCode: pairingCode !== null,
      coach: {
        writer: coachModel ? ("model" as const) : ("built-in" as const),
        model: coachModel?.model ?? null,
        host: coachModel && new URL(coachModel.url).host,
      },
    }),
  );
}
