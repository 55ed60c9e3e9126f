import type { Entity, RecordOf } from "@habit-coach/core/schemas/records";
import { isMarker, type Stored } from "@habit-coach/core/sync/keys";

import { type Ledger, LEDGER_ROW, markId, type QueueMark } from "./ledger";
import { encodeShard, entityOfRow, type Shard, shardNameOf } from "./shards";
import type { Snapshot } from "./snapshot";
import type { RowChanges } from "./storage";

export interface RecordAddress {
  entity: Entity;
  key: string;
}

/** Changes on top of a snapshot, which they leave as it is until storage has taken them. */
export class Transaction {
  readonly shards = new Map<string, Map<string, Stored>>();
  readonly touched: RecordAddress[] = [];
  readonly ledger: Ledger;
  private readonly rows = new Map<string, string | null>();

  constructor(private readonly snapshot: Snapshot) {
    const { ledger } = snapshot;
    if (!ledger) throw new Error("This account's data has been removed from the device.");
    this.ledger = { ...ledger, queue: { ...ledger.queue } };
  }

  get<E extends Entity>(entity: E, key: string): Stored<E> | undefined {
    return this.shard(shardNameOf(entity, key)).get(key) as Stored<E> | undefined;
  }

  /** Delete markers included. */
  all<E extends Entity>(entity: E): Stored<E>[] {
    const shards = this.shardNames(`${entity}/`).map((name) => this.shard(name));
    return shards.flatMap((shard) => [...shard.values()]) as Stored<E>[];
  }

  live<E extends Entity>(entity: E): RecordOf<E>[] {
    return this.all(entity).filter((record) => !isMarker(record)) as RecordOf<E>[];
  }

  /** With null, forgets the record without leaving a marker. */
  put(entity: Entity, key: string, record: Stored | null): void {
    const name = shardNameOf(entity, key);
    const shard = this.shards.get(name) ?? new Map(this.snapshot.shard(name));
    this.shards.set(name, shard);
    if (record) shard.set(key, record);
    else shard.delete(key);
    this.touched.push({ entity, key });
  }

  /** Forgets the records in the rows under `prefix`, other than those to keep. */
  forget(prefix: string, keep: (address: RecordAddress) => boolean = () => false): void {
    for (const name of this.shardNames(prefix)) {
      const entity = entityOfRow(name) as Entity;
      for (const key of [...this.shard(name).keys()]) {
        if (!keep({ entity, key })) this.put(entity, key, null);
      }
    }
  }

  mark(entity: Entity, key: string): QueueMark | undefined {
    return this.ledger.queue[markId(entity, key)];
  }

  /** Queues a record, or renews its mark, under a new revision. */
  setMark(mark: Omit<QueueMark, "revision">): void {
    this.ledger.queue[markId(mark.entity, mark.key)] = { ...mark, revision: this.nextNumber() };
  }

  clearMark(entity: Entity, key: string): void {
    delete this.ledger.queue[markId(entity, key)];
  }

  nextNumber(): number {
    return ++this.ledger.counter;
  }

  row(name: string): string | undefined {
    return this.snapshot.rows.get(name);
  }

  setRow(name: string, text: string | null): void {
    this.rows.set(name, text);
  }

  /** Removes every row, the ledger too, after which no transaction can start. */
  wipe(): void {
    for (const name of this.snapshot.rows.keys()) this.rows.set(name, null);
  }

  changedRows(): RowChanges {
    const rows = new Map([[LEDGER_ROW, JSON.stringify(this.ledger)], ...this.rows]);
    for (const [name, shard] of this.shards) {
      rows.set(name, shard.size > 0 ? encodeShard(name, shard) : null);
    }
    return new Map([...rows].filter(([name, text]) => text !== (this.row(name) ?? null)));
  }

  private shard(name: string): Shard {
    return this.shards.get(name) ?? this.snapshot.shard(name);
  }

  private shardNames(prefix: string): string[] {
    const names = new Set([...this.snapshot.rows.keys(), ...this.shards.keys()]);
    return [...names].filter((name) => name.startsWith(prefix) && entityOfRow(name));
  }
}
