import { randomUUID } from "node:crypto";

import { addDays } from "date-fns/addDays";
import fastify from "fastify";

import { findProfile } from "../../src/db/profiles";
import { readStoreSettings } from "../../src/store-settings";
import { caller, startTestServer, type TestUser } from "../server";
import { createStoreKeys } from "./keys";
import { mockAppStore, mockPlayStore, type Sale } from "./shops";
import { mockAppleSignIn, mockGoogleSignIn } from "./sign-in";

/** A server outside local mode, whose every request to Apple or Google goes to loopback mocks. */
export async function startProduction(env: Record<string, string> = {}) {
  const keys = await createStoreKeys();
  const sales = new Map<string, Sale>();
  const outage = { on: false };
  const logged: string[] = [];

  const mocks = fastify({ forceCloseConnections: true });
  mocks.addContentTypeParser(/^application\/x-www-form/, { parseAs: "string" }, (_, text, done) =>
    done(null, Object.fromEntries(new URLSearchParams(text as string))),
  );
  // Google's library retries its token service with long pauses, so an outage spares that one.
  mocks.addHook("onRequest", async ({ url }, reply) => {
    if (outage.on && !url.startsWith("/oauth2.")) await reply.status(503).send();
  });
  const signIns = { apple: mockAppleSignIn(mocks, keys), google: mockGoogleSignIn(mocks) };
  const shops = {
    apple: mockAppStore(mocks, keys, sales),
    google: mockPlayStore(mocks, keys, sales, signIns.google.token),
  };
  const mocksUrl = await mocks.listen({ host: "127.0.0.1", port: 0 });
  const toMocks: typeof fetch = (url, init) =>
    fetch(`${mocksUrl}/${String(url).replace(/^https:\/\//, "")}`, init);

  const server = await startTestServer({
    settings: {
      localMode: false,
      stores: { ...readStoreSettings({ ...keys.env, ...env }), fetch: toMocks },
    },
    overrides: { logStream: { write: (line) => void logged.push(line) } },
  });

  return {
    server,
    keys,
    signIns,
    shops,
    sales,
    logged,
    async duringOutage<T>(action: () => Promise<T>): Promise<T> {
      outage.on = true;
      return action().finally(() => (outage.on = false));
    },
    async signIn(provider: "apple" | "google", sub: string = randomUUID()): Promise<TestUser> {
      const { body } = await server.call(
        "POST",
        "/auth/session",
        await signIns[provider].body(sub),
      );
      return { ...body, call: caller(server.url, body.token) };
    },
    sell(fields: Partial<Sale> = {}): Sale {
      const sale: Sale = {
        id: String(2_000_000 + Math.floor(Math.random() * 2 ** 48)),
        state: "active",
        expires: addDays(new Date(), 30),
        renews: true,
        productId: "coach.monthly",
        ...fields,
      };
      sales.set(sale.id, sale);
      return sale;
    },
    profileOf: (user: TestUser) => findProfile(server.context.db, user.profile.id),
    async close() {
      await server.close();
      await mocks.close();
      keys.remove();
    },
  };
}

export type Production = Awaited<ReturnType<typeof startProduction>>;
