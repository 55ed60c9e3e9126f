import type { Preferences, Profile } from "../schemas/records";
import type { Stored } from "./keys";
import { type Clock, type Lineage, merge } from "./merge";
import { stampAfter, stampOf, withStamp } from "./stamps";
import type { Origin, ProfileChange } from "./wire";

type Field = keyof Preferences;
type FieldRecord = { id: Field; value: unknown; updatedAt?: string };

export function fieldsIn({ updatedAt, fieldStamps, ...values }: ProfileChange): Field[] {
  return (Object.keys(values) as Field[]).filter((field) => values[field] !== undefined);
}

/** Devices keep the newer of two profiles, so every change to one must pass through this. */
export function restamped(profile: Profile, now: number): Profile {
  const fieldStamps = Object.values(profile.fieldStamps ?? {}).map(Date.parse);
  const stamp = Math.max(stampAfter(stampOf("Profile", profile), now), ...fieldStamps);
  return withStamp("Profile", profile, stamp);
}

/** Merges one preference as if it were a record of its own. */
export function mergeField(
  { profile, lineage }: { profile: Profile; lineage: Lineage },
  field: Field,
  { change, origin }: { change: ProfileChange; origin?: Origin },
  clock: Clock,
): { profile: Profile; lineage: Lineage; applied: boolean } {
  const asRecord = (value: unknown, updatedAt: string | undefined): Stored =>
    ({ id: field, value, updatedAt }) satisfies FieldRecord as unknown as Stored;
  const held = { record: asRecord(profile[field], profile.fieldStamps?.[field]), lineage };
  const record = asRecord(change[field], change.fieldStamps?.[field] ?? change.updatedAt);
  const merged = merge("Profile", held, { record, origin }, clock);
  if (!merged.applied) return { profile, lineage: merged.lineage, applied: false };

  const { value, updatedAt } = merged.record as unknown as FieldRecord;
  const fieldStamps = { ...profile.fieldStamps, [field]: updatedAt };
  return {
    profile: { ...profile, [field]: value, fieldStamps },
    lineage: merged.lineage,
    applied: true,
  };
}
