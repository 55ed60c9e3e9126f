import type { ColumnDefinitionBuilder, Migration } from "kysely";

import { bytesType } from "../dialect";

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull();

/** A `profile_id` column whose rows go when the account does. */
export const owner = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references("profiles.id").onDelete("cascade");

export const accounts: Migration = {
  async up(db) {
    await db.schema
      .createTable("profiles")
      .addColumn("id", "text", (column) => column.primaryKey())
      .addColumn("auth_uid", "text", (column) => column.notNull().unique())
      .addColumn("body", "text", required)
      .addColumn("seq", "integer", (column) => column.notNull().defaultTo(1))
      .addColumn("last_seq", "integer", (column) => column.notNull().defaultTo(1))
      .execute();
    await db.schema
      .createTable("sessions")
      .addColumn("token_hash", "text", (column) => column.primaryKey())
      .addColumn("profile_id", "text", (column) =>
        column.references("profiles.id").onDelete("set null"),
      )
      .addColumn("created_at", "text", required)
      .execute();
    await db.schema
      .createIndex("sessions_by_profile")
      .on("sessions")
      .column("profile_id")
      .execute();
    await db.schema
      .createTable("rate_limits")
      .addColumn("key", "text", (column) => column.primaryKey())
      .addColumn("hour", "integer", required)
      .addColumn("used", "integer", required)
      .execute();
    await db.schema
      .createTable("photos")
      .addColumn("profile_id", "text", owner)
      .addColumn("name", "text", required)
      .addColumn("uploaded_at", "text", required)
      .addColumn("bytes", bytesType(db), required)
      .addPrimaryKeyConstraint("photos_key", ["profile_id", "name"])
      .execute();
    await db.schema
      .createTable("recap_audio")
      .addColumn("profile_id", "text", owner)
      .addColumn("week_start", "text", required)
      .addColumn("text_hash", "text", required)
      .addColumn("bytes", bytesType(db), required)
      .addPrimaryKeyConstraint("recap_audio_key", ["profile_id", "week_start"])
      .execute();
  },
};
