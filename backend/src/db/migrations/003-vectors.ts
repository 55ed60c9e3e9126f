import type { Migration } from "kysely";

import { bytesType } from "../dialect";
import { owner, required } from "./001-accounts";

export const vectors: Migration = {
  async up(db) {
    await db.schema
      .createTable("entry_vectors")
      .addColumn("profile_id", "text", owner)
      .addColumn("entry_id", "text", required)
      .addColumn("hash", "text", required)
      .addColumn("bytes", bytesType(db), required)
      .addPrimaryKeyConstraint("entry_vectors_key", ["profile_id", "entry_id"])
      .execute();
  },
};
