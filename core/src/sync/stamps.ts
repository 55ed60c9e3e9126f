import type { Entity } from "../schemas/records";
import { isMarker } from "./keys";

type StampField = "loggedAt" | "completedAt" | "updatedAt";
type Stamped = { id: string } & Partial<Record<StampField, string>>;

function stampField(entity: Entity, record: object): StampField {
  if (isMarker(record)) return "updatedAt";
  if (entity === "HabitLog") return "loggedAt";
  return entity === "Reflection" ? "completedAt" : "updatedAt";
}

/** When this version was written, in milliseconds. Null for no version, or one with no stamp. */
export function stampOf(entity: Entity, record: Stamped | undefined): number | null {
  const stamp = record?.[stampField(entity, record)];
  return stamp ? Date.parse(stamp) : null;
}

export function withStamp<R extends object>(entity: Entity, record: R, stamp: number): R {
  return { ...record, [stampField(entity, record)]: new Date(stamp).toISOString() };
}

/** A write is stamped after the version that it replaces, even by a clock that runs behind. */
export function stampAfter(previous: number | null, now: number): number {
  return previous === null ? now : Math.max(now, previous + 1);
}
