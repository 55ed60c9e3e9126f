import { once } from "node:events";
import { get } from "node:http";
import { json } from "node:stream/consumers";

import { afterAll, beforeAll, expect, test } from "vitest";

import { findOrInsertProfile } from "../src/db/profiles";
import { createSession } from "../src/services/sessions";
import { newProfile } from "../src/services/sign-in";
import { runCommand } from "./command";
import { caller, startTestServer, type TestServer } from "./server";
import { createStoreKeys } from "./stores/keys";

let local: TestServer;
let keys: Awaited<ReturnType<typeof createStoreKeys>>;
let serve: ReturnType<typeof runCommand>;
let url: string;
beforeAll(async () => {
  local = await startTestServer();
  keys = await createStoreKeys();
  serve = runCommand(["serve"], { ...local.storage.env, ...keys.env });
  url = await serve.url;
});
afterAll(async () => {
  await serve.stop();
  await keys.remove();
  await local.close();
});

test.each(["local", "sample"])(
  "production has no %s sign-in, nor takes its tokens",
  async (provider) => {
    const signIn = { provider, idToken: "2025-03-01" };
    expect((await caller(url)("POST", "/auth/session", signIn)).body.error.message).toMatch(
      /^provider: /,
    );
    const { token } = (await local.call("POST", "/auth/session", signIn)).body;
    expect((await caller(local.url, token)("GET", "/photos")).status).toBe(200);
    expect((await caller(url, token)("GET", "/photos")).status).toBe(401);
  },
);

test("production has no pretend purchases", async () => {
  const { db } = local.context;
  const profile = await findOrInsertProfile(db, newProfile("id", "apple:1"));
  const call = caller(url, await createSession(db, profile.id));
  expect((await call("POST", "/billing/verify", { store: "local", planId: "annual" })).status).toBe(
    400,
  );
  expect((await call("GET", "/sync")).body.changes[0].record.tier).toBe("free");
});

test("production answers at a domain name, and serves no local app", async () => {
  const [answer] = await once(
    get(`${url}/config`, { headers: { host: "api.example" } }),
    "response",
  );
  expect(await json(answer)).toMatchObject({ localMode: false });
  expect((await caller(url)("GET", "/", undefined, { accept: "text/html" })).status).toBe(404);
});
