import { sql } from "kysely";
import { afterEach, beforeEach, expect, test } from "vitest";

import { createTestStorage, type TestStorage } from "../../test/database";
import { readSettings } from "../settings";
import { openDatabase } from "./database";

let storage: TestStorage;
beforeEach(async () => {
  storage = await createTestStorage();
});
afterEach(() => storage.remove());

const open = () => openDatabase(readSettings(storage.env, { localMode: true }), console);

test.runIf(process.env.TEST_DATABASE_URL)("servers that start together migrate once", async () => {
  const databases = await Promise.all(Array.from({ length: 6 }, open));
  for (const db of databases) {
    expect(await db.selectFrom("profiles").selectAll().execute()).toEqual([]);
    await db.destroy();
  }
});

test("a database from a later release is refused, saying why", async () => {
  const db = await open();
  await sql`insert into kysely_migration (name, timestamp) values ('999-later', '2999-01-01')`.execute(
    db,
  );
  await db.destroy();
  await expect(open()).rejects.toThrow(/Cannot open the database.*999-later/);
});
