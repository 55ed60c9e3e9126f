import { timingSafeEqual } from "node:crypto";
import { isIP } from "node:net";

import type { FastifyInstance } from "fastify";

import type { Context } from "../context";
import { ApiError } from "../errors";
import { spendAllowance } from "../services/rate-limits";
import { sha256 } from "../services/sessions";

/**
 * In local mode a name is all that opens an account, so web pages must not reach the server.
 * One that points its own domain at this computer fails on Host; any other fails on Origin.
 */
export function guardLocalMode(app: FastifyInstance): void {
  app.addHook("onRequest", async ({ host, hostname, headers: { origin } }) => {
    if (hostname.toLowerCase() !== "localhost" && !isIP(hostname.replace(/^\[|\]$/g, ""))) {
      throw new ApiError(
        421,
        "wrong_host",
        "Local mode answers only at localhost or an IP address.",
      );
    }
    if (origin !== undefined && origin !== `http://${host}`) {
      throw new ApiError(403, "wrong_origin", "Local mode answers only its own pages.");
    }
  });
}

/** Guesses share one hourly allowance, whatever name they come with. */
export async function requirePairingCode(context: Context, given = ""): Promise<void> {
  const { pairingCode } = context.settings;
  if (pairingCode === null) return;
  await spendAllowance(context, "signIn", "pairing");
  const digest = (code: string): Buffer => Buffer.from(sha256(code.replace(/[\s-]/g, "")));
  if (timingSafeEqual(digest(given), digest(pairingCode))) return;
  throw new ApiError(
    400,
    "invalid_request",
    "pairingCode: Enter the code that the server printed.",
  );
}
