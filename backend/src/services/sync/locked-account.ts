import type { Entity, Profile, RecordOf } from "@habit-coach/core/schemas/records";
import { isMarker, splitLogKey } from "@habit-coach/core/sync/keys";
import type { Version } from "@habit-coach/core/sync/merge";
import { restamped } from "@habit-coach/core/sync/profile";

import type { Database } from "../../db/database";
import { lockAccount, writeProfile } from "../../db/profiles";
import { deleteLogsOf, type Row, selectRows, upsertRows } from "../../db/records";

const addressOf = (entity: Entity, key: string): string => `${entity}/${key}`;

/** One account's records under its lock. Writes gather in memory until `flush`. */
export class LockedAccount {
  readonly changedEntities = new Set<Entity>();
  /** Undefined for a key that is known to have no row. */
  private readonly rows = new Map<string, Row | undefined>();
  private readonly unwritten = new Map<string, { row: Row; changed: boolean }>();
  private readonly listed = new Set<Entity>();

  private constructor(
    readonly transaction: Database,
    public profile: Profile,
    /** Final only after `flush`. */
    public head: number,
    private seq: number,
    private readonly reservedUpTo: number,
  ) {}

  /** Taking the lock reserves sequence numbers too; `flush` takes more if these run out. */
  static async lock(transaction: Database, id: string, expected: number): Promise<LockedAccount> {
    const { profile, lastSeq, head } = await lockAccount(transaction, id, expected);
    return new LockedAccount(transaction, profile, head, lastSeq - expected, lastSeq);
  }

  /** Fetches in one query what `get` would fetch one by one. */
  async preload(entity: Entity, keys: readonly string[]): Promise<void> {
    const unknown = [...new Set(keys)].filter((key) => !this.rows.has(addressOf(entity, key)));
    if (unknown.length === 0) return;
    this.remember(await selectRows(this.transaction, this.profile.id, entity, { keys: unknown }));
    for (const key of unknown) {
      const address = addressOf(entity, key);
      this.rows.set(address, this.rows.get(address));
    }
  }

  async get(entity: Entity, key: string): Promise<Row | undefined> {
    await this.preload(entity, [key]);
    return this.rows.get(addressOf(entity, key));
  }

  async withIds(entity: Entity, ids: readonly string[]): Promise<Row[]> {
    if (ids.length === 0) return [];
    this.remember(await selectRows(this.transaction, this.profile.id, entity, { ids }));
    return this.known(entity).filter(({ record }) => ids.includes(record.id));
  }

  async live<E extends Entity>(entity: E): Promise<RecordOf<E>[]> {
    if (!this.listed.has(entity)) {
      this.remember(await selectRows(this.transaction, this.profile.id, entity, "live"));
      this.listed.add(entity);
    }
    const records = this.known(entity).map(({ record }) => record);
    return records.filter((record) => !isMarker(record)) as RecordOf<E>[];
  }

  /** The row must have been read first. Devices pull it again only if its record is a new object. */
  put(entity: Entity, key: string, { record, lineage }: Version): void {
    const address = addressOf(entity, key);
    const held = this.rows.get(address);
    if (held?.record === record && held.lineage === lineage) return;
    const row = { entity, key, record, lineage, seq: held?.seq ?? 0 };
    // A Profile row only holds the lineage of one preference.
    const isNew = entity !== "Profile" && held?.record !== record;
    this.rows.set(address, row);
    this.unwritten.set(address, { row, changed: isNew || !!this.unwritten.get(address)?.changed });
    if (isNew) this.changedEntities.add(entity);
  }

  setProfile(profile: Profile, now: number): void {
    this.profile = restamped(profile, now);
    this.changedEntities.add("Profile");
  }

  /** They leave no markers: whoever sees the habit's marker drops its logs. */
  async dropLogsOf(habitId: string): Promise<void> {
    await deleteLogsOf(this.transaction, this.profile.id, habitId);
    for (const { key } of this.known("HabitLog")) {
      if (splitLogKey(key).habitId !== habitId) continue;
      this.rows.set(addressOf("HabitLog", key), undefined);
      this.unwritten.delete(addressOf("HabitLog", key));
    }
    this.changedEntities.add("HabitLog");
  }

  async flush(): Promise<void> {
    const { transaction, profile } = this;
    const rows = Array.from(this.unwritten.values(), ({ row, changed }) =>
      changed ? { ...row, seq: ++this.seq } : row,
    );
    await upsertRows(transaction, profile.id, rows);
    if (this.changedEntities.has("Profile")) await writeProfile(transaction, profile, ++this.seq);
    if (this.seq > this.reservedUpTo) {
      this.head = (await lockAccount(transaction, profile.id, this.seq - this.reservedUpTo)).head;
    }
  }

  private remember(rows: Row[]): void {
    for (const row of rows) {
      const address = addressOf(row.entity, row.key);
      if (!this.rows.has(address)) this.rows.set(address, row);
    }
  }

  private known(entity: Entity): Row[] {
    return [...this.rows.values()].filter((row): row is Row => row?.entity === entity);
  }
}
