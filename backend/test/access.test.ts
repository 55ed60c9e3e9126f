import { afterAll, beforeAll, expect, test } from "vitest";

import { AUDIO, echoVoice, fillAccount, jpeg, push, SUBSCRIBER, WEEK } from "./account-data";
import { reflection } from "../../e2e/support/records";
import { type Call, caller, startTestServer, type TestServer, type TestUser } from "./server";

const SECRET = "marzipan";
const PUBLIC = [
  "GET /config",
  "GET /health",
  "POST /auth/session",
  "POST /auth/sign-out",
  "POST /billing/notifications/:store",
];

const routes: { name: string; isPublic: boolean }[] = [];
let server: TestServer;
let owner: TestUser;

// Each names the owner's records. A new route fails these tests until it is listed here.
const bodies = (): Record<string, unknown> => ({
  "GET /sync": undefined,
  "POST /sync": {
    changes: [
      { entity: "Reflection", record: { id: reflection(WEEK).id, deleted: true } },
      { entity: "Reflection", record: reflection(WEEK, { profileId: owner.profile.id, score: 1 }) },
      { entity: "Profile", record: { id: owner.profile.id, reminderTime: "03:00" } },
    ],
  },
  "GET /photos": undefined,
  "GET /photos/:name": undefined,
  "PUT /photos/:name": jpeg("overwritten"),
  "DELETE /photos/:name": undefined,
  "GET /ai/recap/:weekStart/audio": undefined,
  "POST /ai/coach": { messageId: "question", text: "What did I write?", now: "2025-03-04T09:00" },
  "POST /ai/brief": { date: "2025-03-04", now: "2025-03-04T09:00" },
  "POST /ai/recap": { weekStart: WEEK, now: "2025-03-10T09:00" },
  "POST /ai/patterns": {},
  "POST /ai/report": { messageId: "question:reply" },
  "POST /billing/verify": { store: "local", planId: "none", profileId: owner.profile.id },
  "DELETE /auth/session": undefined,
  "DELETE /account": undefined,
});

function request(call: Call, name: string) {
  const [method, route] = name.split(" ");
  const path = route.replace(":name", "night.jpg").replace(":weekStart", WEEK);
  const body = bodies()[name];
  return call(method, path, body, Buffer.isBuffer(body) ? { "content-type": "image/jpeg" } : {});
}

const ownersData = () =>
  Promise.all(
    ["/sync", "/photos/night.jpg", AUDIO].map(async (path) => (await owner.call("GET", path)).body),
  );

beforeAll(async () => {
  server = await startTestServer({
    overrides: {
      voice: echoVoice,
      beforeRoutes: async (app) =>
        void app.addHook("onRoute", ({ method, url, config }) => {
          if (method !== "HEAD")
            routes.push({ name: `${method} ${url}`, isPublic: !!config?.public });
        }),
    },
  });
  owner = await server.signIn("owner", SUBSCRIBER);
  await fillAccount(owner, SECRET);
  const reply = {
    role: "coach",
    text: `You wrote "${SECRET}".`,
    createdAt: `${WEEK}T22:00:00.000Z`,
  };
  await push(owner, "CoachMessage", { ...reply, id: "question:reply" });
});
afterAll(() => server.close());

test("every route is either meant to be public, or tried below", () => {
  const names = (isPublic: boolean) =>
    routes
      .filter((route) => route.isPublic === isPublic)
      .map(({ name }) => name)
      .sort();
  expect(names(true)).toEqual(PUBLIC);
  expect(names(false)).toEqual(Object.keys(bodies()).sort());
});

test("without a live token, every other route answers 401", async () => {
  const [signedOut, deleted] = [await server.signIn("owner"), await server.signIn()];
  await signedOut.call("DELETE", "/auth/session");
  await deleted.call("DELETE", "/account");
  const { token_hash } = await server.context.db
    .selectFrom("sessions")
    .select("token_hash")
    .where("profile_id", "=", owner.profile.id)
    .executeTakeFirstOrThrow();

  for (const name of Object.keys(bodies())) {
    for (const token of [undefined, owner.profile.id, token_hash, signedOut.token, deleted.token]) {
      const { status, body } = await request(caller(server.url, token), name);
      const code = token === deleted.token ? "account_deleted" : "unauthorized";
      expect([name, status, body.error?.code]).toEqual([name, 401, code]);
    }
  }
});

test("no route shows or changes another account's data", async () => {
  const before = await ownersData();
  expect(before.map((part) => JSON.stringify(part).includes(SECRET))).toEqual([true, true, true]);

  for (const name of Object.keys(bodies())) {
    const other = await server.signIn(undefined, SUBSCRIBER);
    const { status, bytes } = await request(other.call, name);
    expect([400, 401, 500], name).not.toContain(status);
    for (const trace of [SECRET, owner.profile.id, "night.jpg"])
      expect(bytes.toString(), name).not.toContain(trace);
    expect(await ownersData(), name).toEqual(before);
  }
});

test("only a session's own key signs it out", async () => {
  const other = await server.signIn();
  for (const key of [owner.profile.id, other.signOutKey]) {
    expect((await server.call("POST", "/auth/sign-out", { key })).status).toBe(204);
  }
  const statuses = [owner, other].map(async ({ call }) => (await call("GET", "/sync")).status);
  expect(await Promise.all(statuses)).toEqual([200, 401]);
});
