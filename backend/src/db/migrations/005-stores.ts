import type { Migration } from "kysely";

import { owner, required } from "./001-accounts";

export const stores: Migration = {
  async up(db) {
    await db.schema
      .createTable("purchases")
      .addColumn("store", "text", required)
      .addColumn("purchase_id", "text", required)
      .addColumn("profile_id", "text", owner)
      .addColumn("paid_through", "text")
      .addColumn("trial_ends_at", "text")
      .addColumn("auto_renews", "integer", required)
      .addColumn("checked_at", "text", required)
      .addPrimaryKeyConstraint("purchases_key", ["store", "purchase_id"])
      .execute();
    await db.schema
      .createIndex("purchases_by_profile")
      .on("purchases")
      .column("profile_id")
      .execute();
    await db.schema
      .createTable("apple_grants")
      .addColumn("profile_id", "text", (column) => owner(column).primaryKey())
      .addColumn("refresh_token", "text", required)
      .execute();
  },
};
