import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { shiftDay } from "@habit-coach/core/day";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { seededRandom } from "../../../bench/journal";
import { reflection } from "../../../e2e/support/records";
import { AUDIO, echoVoice, fillAccount, push, SUBSCRIBER } from "../../test/account-data";
import { startTestServer, type TestServer, type TestUser } from "../../test/server";
import { sqliteDriverOf } from "../db/database";
import { SQLITE_FILE } from "../db/sqlite";

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer({ overrides: { voice: echoVoice } });
});
afterEach(() => server.close());

async function fill(user: TestUser, secret: string) {
  await fillAccount(user, secret);
  await user.call("POST", "/ai/coach", { messageId: "m", text: `Tell me about ${secret}` });
  await user.call("POST", "/ai/report", { messageId: "m:reply", reason: secret });
  const vector = {
    profile_id: user.profile.id,
    entry_id: "e",
    hash: "h",
    bytes: Buffer.from(secret),
  };
  await server.context.db.insertInto("entry_vectors").values(vector).execute();
}

async function tablesHolding(text: string) {
  const { db } = server.context;
  const holding = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql<object>`select * from ${sql.table(name)}`.execute(db);
    if (rows.flatMap(Object.values).join().includes(text)) holding.push(name);
  }
  return holding.sort();
}

test("deleting an account removes its every row, and no one else's", async () => {
  const [ada, bob] = [
    await server.signIn("ada", SUBSCRIBER),
    await server.signIn("bob", SUBSCRIBER),
  ];
  await fill(ada, "marzipan");
  await fill(bob, "liquorice");
  const filled = ["entry_vectors", "photos", "recap_audio", "records", "reports"];
  expect(await tablesHolding("marzipan")).toEqual(filled);

  expect((await ada.call("DELETE", "/account")).status).toBe(204);
  for (const trace of ["marzipan", ada.profile.id, ada.profile.authUid]) {
    expect(await tablesHolding(trace)).toEqual([]);
  }
  expect(await tablesHolding("liquorice")).toEqual(filled);
  expect((await bob.call("GET", AUDIO)).status).toBe(200);
});

test("every table with a profile_id lets go of it when the profile goes", async () => {
  const { db, settings } = server.context;
  const owned = (await db.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => name === "profile_id"))
    .map(({ name }) => name);
  const query = settings.databaseUrl
    ? sql<{ name: string }>`select conrelid::regclass::text as name from pg_constraint
        where confrelid = 'profiles'::regclass and confdeltype in ('c', 'n')`
    : sql<{ name: string }>`select t.name from sqlite_schema t, pragma_foreign_key_list(t.name) k
        where k."table" = 'profiles' and k.on_delete in ('CASCADE', 'SET NULL')`;
  const released = (await query.execute(db)).rows.map(({ name }) => name);
  expect(released.sort()).toEqual(owned.sort());
});

test("all its tokens then say so, and signing in again starts from nothing", async () => {
  const [phone, tablet] = [await server.signIn("ada", SUBSCRIBER), await server.signIn("ada")];
  await fill(phone, "marzipan");
  await phone.call("DELETE", "/account");

  const again = await server.signIn("ada");
  expect(again.profile.id).not.toBe(phone.profile.id);
  expect(again.profile).toMatchObject({ tier: "free", aiSharing: false });
  const changes = [{ entity: "Reflection", record: reflection("2025-03-01") }];
  for (const answer of [
    await tablet.call("POST", "/sync", { changes }),
    await phone.call("DELETE", "/account"),
  ]) {
    expect([answer.status, answer.body.error.code]).toEqual([401, "account_deleted"]);
  }
  const pulled = (await again.call("GET", "/sync?since=0")).body.changes;
  expect(pulled.map(({ entity }: any) => entity)).toEqual(["Profile"]);
});

test("other parts are told before and after", async () => {
  const ada = await server.signIn("ada");
  const seen = vi.fn();
  const look = async () => void seen(await tablesHolding("local:ada"));
  server.context.hooks.accountDeleting.add(look);
  server.context.hooks.accountDeleted.add(look);
  await ada.call("DELETE", "/account");
  expect(seen.mock.calls).toEqual([[["profiles"]], [[]]]);
});

test.skipIf(process.env.TEST_DATABASE_URL)("no byte of it is left in SQLite's files", async () => {
  const folder = server.storage.env.DATA_DIR;
  const filesHolding = (text: string) =>
    readdirSync(folder).filter((name) => readFileSync(join(folder, name)).includes(text));
  const [ada, bob] = [await server.signIn("ada", SUBSCRIBER), await server.signIn("bob")];
  await fill(ada, "marzipan");
  // Entries that grow and shrink among another account's make SQLite move rows between pages.
  const random = seededRandom(7919);
  for (let round = 0; round < 300; round++) {
    const [user, word] = random() < 0.5 ? [ada, "marzipan "] : [bob, "liquorice "];
    const dates = new Set(
      Array.from({ length: 20 }, () => shiftDay("2023-01-01", Math.floor(random() * 400))),
    );
    const completedAt = new Date(Date.UTC(2025, 0, 1, round)).toISOString();
    const win = () => word.repeat(1 + random() * random() * 90);
    await push(
      user,
      "Reflection",
      ...[...dates].map((date) => reflection(date, { win: win(), completedAt })),
    );
  }
  expect(filesHolding("marzipan")).not.toEqual([]);

  await ada.call("DELETE", "/account");
  for (const trace of ["marzipan", ada.profile.id, ada.profile.authUid])
    expect(filesHolding(trace)).toEqual([]);
  expect(filesHolding("liquorice")).not.toEqual([]);
});

test.skipIf(process.env.TEST_DATABASE_URL)(
  "while the file is rewritten, reads are answered and writes wait their turn",
  async () => {
    const bob = await server.signIn("bob");
    await push(bob, "Reflection", reflection("2025-03-01"));
    const rewriter = new Sqlite(join(server.storage.env.DATA_DIR, SQLITE_FILE));
    const dates = async () =>
      (await bob.call("GET", "/sync")).body.changes.flatMap(({ record }) => record.date ?? []);
    let writing: Promise<void>;

    await sqliteDriverOf.get(server.context.db).standAsideFor(async () => {
      rewriter.exec("begin immediate");
      writing = push(bob, "Reflection", reflection("2025-03-02"));
      for (let read = 0; read < 5; read++) expect(await dates()).toEqual(["2025-03-01"]);
      rewriter.exec("commit").close();
    });
    await writing;
    expect(await dates()).toEqual(["2025-03-01", "2025-03-02"]);
  },
);
