import type { Day } from "../day";
import type { Entity, RecordOf } from "../schemas/records";

/** Every synced entity but the profile, which merges by field and is never deleted. */
export type ListedEntity = Exclude<Entity, "Profile">;

/** What is left of a deleted record. */
export interface Marker {
  id: string;
  key: string;
  deleted: true;
  updatedAt: string;
}

export type Stored<E extends Entity = Entity> = RecordOf<E> | Marker;

type KeyFields = { id?: string; date?: Day; weekStart?: Day; habitId?: string };

const NATURAL_KEYS: Partial<Record<Entity, (record: KeyFields) => string | undefined>> = {
  Reflection: ({ date }) => date,
  Brief: ({ date }) => date,
  PassageNote: ({ date }) => date,
  WeeklyRecap: ({ weekStart }) => weekStart,
  Pattern: ({ habitId }) => habitId,
  HabitLog: ({ habitId = "", date = "" }) => logKey(habitId, date),
};

export function isMarker(record: object | undefined): record is Marker {
  return record !== undefined && "deleted" in record && record.deleted === true;
}

export function liveOnly<R extends object>(record: R | undefined): Exclude<R, Marker> | undefined {
  return isMarker(record) ? undefined : (record as Exclude<R, Marker>);
}

export function markerOf(id: string, key: string, stamp: number): Marker {
  return { id, key, deleted: true, updatedAt: new Date(stamp).toISOString() };
}

export function logKey(habitId: string, date: Day): string {
  return `${habitId}:${date}`;
}

export function splitLogKey(key: string): { habitId: string; date: Day } {
  return { habitId: key.slice(0, -11), date: key.slice(-10) };
}

export function hasNaturalKey(entity: Entity): boolean {
  return entity in NATURAL_KEYS;
}

/** What makes a record unique in its account, whatever its id. */
export function keyOf(entity: Entity, record: KeyFields | Marker): string {
  if (isMarker(record)) return record.key;
  return NATURAL_KEYS[entity]?.(record) ?? record.id ?? "";
}

/** The id that every device gives to the record with this natural key. */
export function derivedId(entity: Entity, profileId: string, key: string): string {
  return entity === "HabitLog" ? key : `${entity.toLowerCase()}:${key}:${profileId}`;
}
