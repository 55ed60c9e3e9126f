import { LIMITS } from "@habit-coach/core/limits";
import fastify, { type FastifyInstance } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";

import { type Context, createHooks } from "./context";
import { openDatabase } from "./db/database";
import { type Api, requireSessions } from "./http/api";
import { replyWithError } from "./http/error-reply";
import { guardLocalMode } from "./http/local-guard";
import { loggerOptions, type LogStream } from "./http/logging";
import { serveWebApp } from "./http/web-app";
import { accountRoutes } from "./routers/account";
import { aiRoutes } from "./routers/ai";
import { authRoutes } from "./routers/auth";
import { billingRoutes } from "./routers/billing";
import { photoRoutes } from "./routers/photos";
import { recapAudioRoutes } from "./routers/recap-audio";
import { statusRoutes } from "./routers/status";
import { syncRoutes } from "./routers/sync";
import type { Voice } from "./services/speech/voice";
import type { Settings } from "./settings";

/** Parts that tests and tools replace. */
export interface Overrides {
  logStream?: LogStream;
  voice?: Voice;
  /** Runs before any route is added. */
  beforeRoutes?(app: FastifyInstance): Promise<unknown>;
}

export async function buildApp(
  settings: Settings,
  overrides: Overrides = {},
): Promise<FastifyInstance> {
  const app = fastify({
    logger: loggerOptions(settings, overrides.logStream),
    bodyLimit: LIMITS.syncBytes,
    frameworkErrors: replyWithError,
    routerOptions: { maxParamLength: 1000 },
  });
  const db = await openDatabase(settings, app.log);
  const context: Context = { settings, db, log: app.log, hooks: createHooks() };
  app.decorate("context", context);
  app.addHook("onClose", async () => {
    await context.hooks.closing.run();
    await db.destroy();
  });

  app.setValidatorCompiler(validatorCompiler);
  // Records were checked on the way in, so response schemas only type and document.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
  app.setErrorHandler(replyWithError);
  if (settings.localMode) guardLocalMode(app);
  await overrides.beforeRoutes?.(app);

  await app.register(async (api: Api) => {
    requireSessions(api, context);
    statusRoutes(api, context);
    authRoutes(api, context);
    syncRoutes(api, context);
    accountRoutes(api, context);
    photoRoutes(api, context);
    aiRoutes(api, context);
    recapAudioRoutes(api, context, overrides.voice);
    billingRoutes(api, context);
  });
  await serveWebApp(app, settings.webDir);
  return app;
}
