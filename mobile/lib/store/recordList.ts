import { isMarker } from "@habit-coach/core/sync/keys";

import type { Shard } from "./shards";

interface Place {
  key: string;
  createdAt: string;
}

/** Live records by key, in order of creation or else of key. It is replaced, never changed. */
export interface RecordList {
  records: ReadonlyMap<string, object>;
  /** No record sorts after this. */
  end: Place;
}

const BEGINNING: Place = { key: "", createdAt: "" };

const createdAtOf = (record: object): string => (record as Partial<Place>).createdAt ?? "";

function oldestFirst(a: Place, b: Place): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? -1 : 1;
  return a.key < b.key ? -1 : Number(a.key > b.key);
}

export function sortedList(shards: readonly Shard[]): RecordList {
  const places: (Place & { record: object })[] = [];
  for (const shard of shards) {
    shard.forEach((record, key) => {
      if (!isMarker(record)) places.push({ key, createdAt: createdAtOf(record), record });
    });
  }
  const records = new Map<string, object>();
  for (const { key, record } of places.sort(oldestFirst)) records.set(key, record);
  const { key, createdAt } = places.at(-1) ?? BEGINNING;
  return { records, end: { key, createdAt } };
}

/** The list after edits, deletes and additions at its end, or null if it must be sorted again. */
export function amended(
  list: RecordList,
  changes: readonly (readonly [key: string, record: object | undefined])[],
): RecordList | null {
  const records = new Map(list.records);
  let { end } = list;
  for (const [key, record] of changes) {
    if (!record) {
      records.delete(key);
      continue;
    }
    const place = { key, createdAt: createdAtOf(record) };
    const held = records.get(key);
    if (held ? createdAtOf(held) !== place.createdAt : oldestFirst(place, end) < 0) return null;
    if (!held) end = place;
    records.set(key, record);
  }
  return { records, end };
}
