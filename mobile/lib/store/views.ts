import type { Day } from "@habit-coach/core/day";
import { type Tally, type Track, trackOf } from "@habit-coach/core/habits/track";
import type { Entity, Habit, RecordOf } from "@habit-coach/core/schemas/records";
import { isMarker } from "@habit-coach/core/sync/keys";

import { entityOfRow, logShardPrefix, readTallies } from "./shards";
import type { Snapshot } from "./snapshot";

type Keyed = [key: string, record: object];

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
const createdAt = ([, record]: Keyed): string =>
  "createdAt" in record ? String(record.createdAt) : "";
const oldestFirst = (a: Keyed, b: Keyed): number =>
  compare(createdAt(a), createdAt(b)) || compare(a[0], b[0]);

/** What screens read. Each value keeps its identity until a row that it came from changes. */
export class Views {
  private readonly lists = new Map<Entity, ReadonlyMap<string, unknown>>();
  /** By the prefix of the habit's log rows. */
  private readonly tracksByPrefix = new Map<string, Track>();
  private trackList: readonly Track[] | undefined;

  constructor(private readonly snapshot: Snapshot) {}

  /** Live records by key, in order of creation or else of key. */
  records<E extends Entity>(entity: E): ReadonlyMap<string, RecordOf<E>> {
    if (!this.lists.has(entity)) {
      const entries = this.snapshot
        .names(`${entity}/`)
        .flatMap((name) => [...this.snapshot.shard(name)])
        .filter(([, record]) => !isMarker(record));
      this.lists.set(entity, new Map(entries.sort(oldestFirst)));
    }
    return this.lists.get(entity) as ReadonlyMap<string, RecordOf<E>>;
  }

  tracks(): readonly Track[] {
    this.trackList ??= Array.from(this.records("Habit").values(), (habit) => this.track(habit));
    return this.trackList;
  }

  invalidate(rows: readonly string[]): void {
    for (const name of rows) {
      const entity = entityOfRow(name);
      if (entity) this.lists.delete(entity);
      if (entity === "Habit" || entity === "HabitLog") this.trackList = undefined;
      if (entity === "HabitLog") this.tracksByPrefix.delete(name.replace(/[^/]*$/, ""));
    }
  }

  private track(habit: Habit): Track {
    const prefix = logShardPrefix(habit.id);
    const known = this.tracksByPrefix.get(prefix);
    if (known?.habit === habit) return known;
    const track = trackOf(habit, known?.logs ?? this.tallies(prefix));
    this.tracksByPrefix.set(prefix, track);
    return track;
  }

  private tallies(prefix: string): Map<Day, Tally> {
    const tallies = new Map<Day, Tally>();
    for (const name of this.snapshot.names(prefix)) {
      readTallies(this.snapshot.rows.get(name) ?? "[]", tallies);
    }
    return tallies;
  }
}
