import { type Ledger, LEDGER_ROW, parseLedger } from "./ledger";
import { decodeShard, type Shard } from "./shards";
import { applyRowChanges, type RowChanges } from "./storage";

const EMPTY_SHARD: Shard = new Map();

/** What storage holds. A row is parsed when it is first needed. */
export class Snapshot {
  private readonly shards = new Map<string, Shard>();
  private parsedLedger: Ledger | undefined;

  constructor(readonly rows: Map<string, string>) {}

  /** Undefined once the profile's data has been wiped. */
  get ledger(): Ledger | undefined {
    const text = this.rows.get(LEDGER_ROW);
    return text === undefined ? undefined : (this.parsedLedger ??= parseLedger(text));
  }

  shard(name: string): Shard {
    const text = this.rows.get(name);
    if (text === undefined) return EMPTY_SHARD;
    const shard = this.shards.get(name) ?? decodeShard(name, text);
    this.shards.set(name, shard);
    return shard;
  }

  names(prefix: string): string[] {
    return [...this.rows.keys()].filter((name) => name.startsWith(prefix));
  }

  /** Passing the shards that were just encoded keeps the identity of their unchanged records. */
  apply(changes: RowChanges, encoded: ReadonlyMap<string, Shard> = new Map()): void {
    applyRowChanges(this.rows, changes);
    if (changes.has(LEDGER_ROW)) this.parsedLedger = undefined;
    for (const name of changes.keys()) {
      const shard = encoded.get(name);
      if (shard) this.shards.set(name, shard);
      else this.shards.delete(name);
    }
  }
}
