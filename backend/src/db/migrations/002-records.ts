import type { Migration } from "kysely";

import { owner, required } from "./001-accounts";

export const records: Migration = {
  async up(db) {
    await db.schema
      .createTable("records")
      .addColumn("profile_id", "text", owner)
      .addColumn("entity", "text", required)
      .addColumn("key", "text", required)
      .addColumn("id", "text", required)
      .addColumn("seq", "integer", required)
      .addColumn("deleted", "integer", required)
      .addColumn("body", "text", required)
      .addColumn("lineage", "text", required)
      .addPrimaryKeyConstraint("records_key", ["profile_id", "entity", "key"])
      .execute();
    await db.schema
      .createIndex("records_by_seq")
      .on("records")
      .columns(["profile_id", "seq"])
      .execute();
  },
};
