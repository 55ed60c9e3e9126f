import type { Entity, RecordOf } from "@habit-coach/core/schemas/records";
import { isMarker, type ListedEntity } from "@habit-coach/core/sync/keys";
import type { Version } from "@habit-coach/core/sync/merge";
import { sql } from "kysely";

import type { Database } from "./database";
import { accountDeleted } from "./profiles";

export interface Row extends Version {
  entity: Entity;
  key: string;
  /** 0 for a row that is never pulled. */
  seq: number;
}

/** A record as it is stored, ready to be sent without parsing. */
export interface RawChange {
  entity: Entity;
  seq: number;
  body: string;
}

export type RowFilter = { keys: readonly string[] } | { ids: readonly string[] } | "live";

const ROWS_PER_INSERT = 500;
const LOG_KEY_DATE_LENGTH = ":YYYY-MM-DD".length;

export const escaped = (text: string): string => JSON.stringify(text).slice(1, -1);

export async function selectRows(
  db: Database,
  profileId: string,
  entity: Entity,
  filter: RowFilter,
): Promise<Row[]> {
  const rows = await db
    .selectFrom("records")
    .select(["key", "seq", "body", "lineage"])
    .where("profile_id", "=", profileId)
    .where("entity", "=", entity)
    .where((eb) => {
      if (filter === "live") return eb("deleted", "=", 0);
      if ("keys" in filter) return eb("key", "in", filter.keys.map(escaped));
      return eb("id", "in", filter.ids.map(escaped));
    })
    .execute();
  return rows.map(({ key, seq, body, lineage }) => ({
    entity,
    key: JSON.parse(`"${key}"`),
    seq,
    record: JSON.parse(body),
    lineage: JSON.parse(lineage),
  }));
}

/** A live record by its natural key, or by its id if it has none. */
export async function findRecord<E extends ListedEntity>(
  db: Database,
  profileId: string,
  entity: E,
  key: string,
): Promise<RecordOf<E> | undefined> {
  const [row] = await selectRows(db, profileId, entity, { keys: [key] });
  return row && !isMarker(row.record) ? (row.record as RecordOf<E>) : undefined;
}

export async function listRecords<E extends ListedEntity>(
  db: Database,
  profileId: string,
  entity: E,
): Promise<RecordOf<E>[]> {
  const rows = await selectRows(db, profileId, entity, "live");
  return rows.map(({ record }) => record as RecordOf<E>);
}

export async function upsertRows(db: Database, profileId: string, rows: Row[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const values = rows.slice(start, start + ROWS_PER_INSERT).map((row) => ({
      profile_id: profileId,
      entity: row.entity,
      key: escaped(row.key),
      id: escaped(row.record.id),
      seq: row.seq,
      deleted: Number(isMarker(row.record)),
      body: JSON.stringify(row.record),
      lineage: JSON.stringify(row.lineage),
    }));
    await db
      .insertInto("records")
      .values(values)
      .onConflict((conflict) =>
        conflict.columns(["profile_id", "entity", "key"]).doUpdateSet(({ ref }) => ({
          id: ref("excluded.id"),
          seq: ref("excluded.seq"),
          deleted: ref("excluded.deleted"),
          body: ref("excluded.body"),
          lineage: ref("excluded.lineage"),
        })),
      )
      .execute();
  }
}

export async function deleteLogsOf(
  db: Database,
  profileId: string,
  habitId: string,
): Promise<void> {
  await db
    .deleteFrom("records")
    .where("profile_id", "=", profileId)
    .where("entity", "=", "HabitLog")
    .where(
      sql`substr(key, 1, length(key) - ${sql.lit(LOG_KEY_DATE_LENGTH)})`,
      "=",
      escaped(habitId),
    )
    .execute();
}

/** The profile, and the sequence number up to which every change has been committed. */
export async function selectHead(
  db: Database,
  profileId: string,
): Promise<{ profile: RawChange; lastSeq: number; head: number }> {
  const { body, seq, last_seq, head } = await db
    .selectFrom("profiles")
    .select(["body", "seq", "last_seq", "head"])
    .where("id", "=", profileId)
    .executeTakeFirstOrThrow(accountDeleted);
  return { profile: { entity: "Profile", seq, body }, lastSeq: last_seq, head };
}

export function selectChanges(
  db: Database,
  profileId: string,
  { after, upTo, limit }: { after: number; upTo: number; limit: number },
): Promise<RawChange[]> {
  return db
    .selectFrom("records")
    .select(["entity", "seq", "body"])
    .where("profile_id", "=", profileId)
    .where("seq", ">", after)
    .where("seq", "<=", upTo)
    .orderBy("seq")
    .limit(limit)
    .$castTo<RawChange>()
    .execute();
}
