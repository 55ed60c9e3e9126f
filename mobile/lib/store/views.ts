import type { Track } from "@habit-coach/core/habits/track";
import type { Entity, RecordOf } from "@habit-coach/core/schemas/records";
import { liveOnly, splitLogKey } from "@habit-coach/core/sync/keys";

import type { Commit } from "./database";
import { amended, type RecordList, sortedList } from "./recordList";
import { entityOfRow, shardNameOf } from "./shards";
import type { Snapshot } from "./snapshot";
import { Tracks } from "./tracks";

/** What screens read. Each value keeps its identity until a row that it came from changes. */
export class Views {
  readonly logs: Tracks;
  private readonly lists = new Map<Entity, RecordList>();

  constructor(private readonly snapshot: Snapshot) {
    this.logs = new Tracks(snapshot);
  }

  /** Live records by key, in order of creation or else of key. */
  records<E extends Entity>(entity: E): ReadonlyMap<string, RecordOf<E>> {
    let list = this.lists.get(entity);
    if (!list) {
      const names = this.snapshot.names(`${entity}/`).sort();
      list = sortedList(names.map((name) => this.snapshot.shard(name)));
      this.lists.set(entity, list);
    }
    return list.records as ReadonlyMap<string, RecordOf<E>>;
  }

  tracks(): readonly Track[] {
    return this.logs.tracksOf(this.records("Habit"));
  }

  follow({ rows, records }: Commit): void {
    const only = records.length === 1 ? records[0] : undefined;
    const tapped = only?.entity === "HabitLog" ? splitLogKey(only.key).date : undefined;
    const entities = new Set<Entity>();
    for (const name of rows) {
      const entity = entityOfRow(name);
      if (entity) entities.add(entity);
      if (entity === "HabitLog") this.logs.readRow(name, tapped);
    }

    for (const entity of entities) {
      const list = this.lists.get(entity);
      if (!list) continue;
      const changes = records
        .filter((change) => change.entity === entity)
        .map(({ key }) => {
          const stored = this.snapshot.shard(shardNameOf(entity, key)).get(key);
          return [key, liveOnly(stored)] as const;
        });
      // A wipe names no records.
      const next = changes.length > 0 && amended(list, changes);
      if (next) this.lists.set(entity, next);
      else this.lists.delete(entity);
    }
  }
}
