import { randomUUID } from "node:crypto";

import { type Migration, sql } from "kysely";

import { owner, required } from "./001-accounts";

// Milliseconds overflow an integer, and PostgreSQL's driver returns a bigint as text.
const MILLISECONDS = "double precision";

export const history: Migration = {
  async up(db) {
    await db.schema
      .alterTable("profiles")
      .addColumn("head", MILLISECONDS, (column) => column.notNull().defaultTo(0))
      .execute();
    await db.schema
      .createTable("commits")
      .addColumn("profile_id", "text", owner)
      .addColumn("head", MILLISECONDS, required)
      .addPrimaryKeyConstraint("commits_key", ["profile_id", "head"])
      .execute();
    await db.updateTable("profiles").set({ head: Date.now() }).execute();
    await sql`insert into commits (profile_id, head) select id, head from profiles`.execute(db);

    await db.schema.createTable("id_secret").addColumn("secret", "text", required).execute();
    await db.insertInto("id_secret").values({ secret: randomUUID() }).execute();
    await db.schema
      .createTable("retired_ids")
      .addColumn("hash", "text", (column) => column.primaryKey())
      .execute();
  },
};
