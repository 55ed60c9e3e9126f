import type { Migration } from "kysely";

import { owner, required } from "./001-accounts";

export const reports: Migration = {
  async up(db) {
    await db.schema
      .createTable("reports")
      .addColumn("profile_id", "text", owner)
      .addColumn("message_id", "text", required)
      .addColumn("body", "text", required)
      .addPrimaryKeyConstraint("reports_key", ["profile_id", "message_id"])
      .execute();
  },
};
