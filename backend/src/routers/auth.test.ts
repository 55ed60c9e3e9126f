import { afterAll, beforeAll, expect, test } from "vitest";

import { startTestServer, type TestServer } from "../../test/server";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test("a new profile is free and shares nothing, whatever the body claims", async () => {
  const { body } = await server.call("POST", "/auth/session", {
    provider: "local",
    idToken: "Ada",
    timezone: "Europe/Zurich",
    authUid: "apple:someone",
    tier: "subscriber",
  });
  expect(body.profile).toMatchObject({
    authUid: "local:ada",
    tier: "free",
    aiSharing: false,
    reminderTime: "21:00",
    timezone: "Europe/Zurich",
  });
});

test("a name opens the same account however it is typed, even at the same moment", async () => {
  const spellings = ["Zoë Li", "  zoë   li ", "ZOE\u0308\u00a0LI"];
  const users = await Promise.all(spellings.map((name) => server.signIn(name)));
  expect(new Set(users.map(({ profile }) => profile.id)).size).toBe(1);
  expect(new Set(users.map(({ token }) => token)).size).toBe(3);
});

test("tokens are stored hashed, and signing out revokes only that one", async () => {
  const [phone, tablet] = [await server.signIn("two"), await server.signIn("two")];
  const rows = await server.context.db.selectFrom("sessions").selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(phone.token);

  expect((await phone.call("DELETE", "/auth/session")).status).toBe(204);
  expect((await phone.call("DELETE", "/auth/session")).body.error.code).toBe("unauthorized");
  expect((await tablet.call("DELETE", "/auth/session")).status).toBe(204);
});

test.each([
  [{ provider: "local" }, /^idToken: /],
  [{ provider: "local", idToken: "  " }, /^idToken: /],
  [{ provider: "local", idToken: "a".repeat(61) }, /^idToken: .*60/],
  [{ provider: "local", idToken: "a\0b" }, /^idToken: /],
  [{ provider: "constructor", idToken: "a" }, /^provider: .*local/],
  [[], /^body: /],
  [Buffer.from("{not json"), /JSON/],
])("bad input is refused by field: %j", async (body, message) => {
  const answer = await server.call("POST", "/auth/session", body, {
    "content-type": "application/json",
  });
  expect(answer.status).toBe(400);
  expect(answer.body).toEqual({
    error: { code: "invalid_request", message: expect.stringMatching(message) },
  });
});
