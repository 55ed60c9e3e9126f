import { LEDGER_ROW, newLedger } from "./ledger";
import { entityOfRow, shardNameOf } from "./shards";
import { Snapshot } from "./snapshot";
import type { RowChanges, Storage } from "./storage";
import { type RecordAddress, Transaction } from "./transaction";

export type ChangeOrigin = "local" | "server";

export interface RecordChange extends RecordAddress {
  /** What another browser tab wrote counts as "server": that tab's followers act on it. */
  origin: ChangeOrigin;
}

export interface Commit {
  rows: string[];
  records: RecordChange[];
}

export interface Database {
  snapshot: Snapshot;
  /** Runs one at a time. `work` runs again if another tab wrote first, so it must be pure. */
  transact<T>(origin: ChangeOrigin, work: (transaction: Transaction) => T): Promise<T>;
  /** Finishes the writes under way and refuses any more, so that storage can be opened again. */
  close(): Promise<void>;
}

function differences(before: Map<string, string>, after: Map<string, string>): RowChanges {
  const names = [...new Set([...before.keys(), ...after.keys()])];
  const changed = names.filter((name) => before.get(name) !== after.get(name));
  return new Map(changed.map((name) => [name, after.get(name) ?? null]));
}

function changedRecords(before: Snapshot, after: Snapshot, name: string): RecordChange[] {
  const entity = entityOfRow(name);
  if (!entity) return [];
  const [old, fresh] = [before.shard(name), after.shard(name)];
  return [...new Set([...old.keys(), ...fresh.keys()])]
    .filter((key) => JSON.stringify(old.get(key)) !== JSON.stringify(fresh.get(key)))
    .map((key) => ({ entity, key, origin: "server" }));
}

async function readOrCreate(storage: Storage, device: string): Promise<Map<string, string>> {
  for (;;) {
    const rows = await storage.read();
    if (rows.has(LEDGER_ROW)) return rows;
    await storage.write(new Map([[LEDGER_ROW, JSON.stringify(newLedger(device))]]));
  }
}

export async function openDatabase(
  storage: Storage,
  newDeviceId: string,
  onCommit: (commit: Commit) => void,
): Promise<Database> {
  const snapshot = new Snapshot(await readOrCreate(storage, newDeviceId));
  let tail: Promise<unknown> = Promise.resolve();
  // A write that rejects may still have landed, so storage is read again before the next.
  let outOfDate = false;
  let closed = false;

  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    if (closed) return Promise.reject(new Error("Sign in to save."));
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  }

  async function reload(): Promise<void> {
    const fresh = new Snapshot(await storage.read());
    outOfDate = false;
    const changes = differences(snapshot.rows, fresh.rows);
    const rows = [...changes.keys()];
    const records = rows.flatMap((name) => changedRecords(snapshot, fresh, name));
    snapshot.apply(changes);
    if (rows.length > 0) onCommit({ rows, records });
  }

  async function commit<T>(origin: ChangeOrigin, work: (on: Transaction) => T): Promise<T> {
    for (;;) {
      if (outOfDate) await reload();
      const transaction = new Transaction(snapshot);
      const result = work(transaction);
      const changes = transaction.changedRows();
      if (changes.size === 0) return result;
      outOfDate = true;
      if (!(await storage.write(changes))) continue;
      outOfDate = false;
      snapshot.apply(changes, transaction.shards);
      const records = transaction.touched
        .filter(({ entity, key }) => changes.has(shardNameOf(entity, key)))
        .map((address) => ({ ...address, origin }));
      onCommit({ rows: [...changes.keys()], records });
      return result;
    }
  }

  const stopWatching = storage.watch?.(() => {
    outOfDate = true;
    // If this read fails, the next write tries again and reports it.
    inTurn(reload).catch(() => undefined);
  });

  return {
    snapshot,
    transact: (origin, work) => inTurn(() => commit(origin, work)),
    async close() {
      closed = true;
      await tail;
      stopWatching?.();
    },
  };
}
