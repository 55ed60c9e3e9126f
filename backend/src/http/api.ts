import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import * as z from "zod";

import type { Context } from "../context";
import { type Account, accountOfToken } from "../services/sessions";

/** Fastify, with requests typed by their zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module "fastify" {
  interface FastifyInstance {
    context: Context;
  }
  interface FastifyRequest {
    account: Account;
  }
  interface FastifyContextConfig {
    /** Answers without a token. */
    public?: boolean;
  }
}

/** A body that is a file. */
export function bytesSchema(mediaType: string): z.ZodType<Buffer, Buffer> {
  return z
    .custom<Buffer>(Buffer.isBuffer, `Send the file as ${mediaType}.`)
    .meta({ type: "string", contentMediaType: mediaType });
}

/** Every route of `api` needs a token, before its body is read, unless it is marked public. */
export function requireSessions(api: Api, context: Context): void {
  api.decorateRequest("account");
  api.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store").header("x-content-type-options", "nosniff");
    if (request.routeOptions.config.public) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    request.account = await accountOfToken(context, token ?? "");
  });
}
