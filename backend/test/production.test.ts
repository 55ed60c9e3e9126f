import { afterAll, beforeAll, expect, test } from "vitest";

import { caller, startTestServer, type TestServer } from "./server";
import { newProfile } from "../src/services/sign-in";
import { findOrInsertProfile } from "../src/db/profiles";
import { createSession } from "../src/services/sessions";

let local: TestServer;
let production: TestServer;
beforeAll(async () => {
  local = await startTestServer();
  production = await startTestServer({ storage: local.storage, settings: { localMode: false } });
});
afterAll(async () => {
  await production.close();
  await local.close();
});

test.each(["local", "sample"])(
  "production has no %s sign-in, nor takes its tokens",
  async (provider) => {
    const signIn = { provider, idToken: "2025-03-01" };
    expect((await production.call("POST", "/auth/session", signIn)).body.error.message).toMatch(
      /^provider: /,
    );
    const { token } = (await local.call("POST", "/auth/session", signIn)).body;
    expect((await caller(local.url, token)("GET", "/photos")).status).toBe(200);
    expect((await caller(production.url, token)("GET", "/photos")).status).toBe(401);
  },
);

test("production has no pretend purchases", async () => {
  const { db } = production.context;
  const profile = await findOrInsertProfile(db, newProfile("apple:1"));
  const call = caller(production.url, await createSession(db, profile.id));
  expect((await call("POST", "/billing/verify", { store: "local", planId: "annual" })).status).toBe(
    400,
  );
  expect((await call("GET", "/sync")).body.changes[0].record.tier).toBe("free");
});

test("production answers at a domain name, and says that it is not local", async () => {
  const answer = await production.app.inject({ url: "/config", headers: { host: "api.example" } });
  expect(answer.json().localMode).toBe(false);
});
