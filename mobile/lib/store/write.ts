import type { Day } from "@habit-coach/core/day";
import type { Entity, Preferences, RecordOf } from "@habit-coach/core/schemas/records";
import type { ListedEntity } from "@habit-coach/core/sync/keys";

import { device } from "../session/device";
import type { RecordChange } from "./database";
import type { Fields } from "./edits";
import type { Store, TallyChange, Updater } from "./openStore";

export type { RecordChange } from "./database";
export type { Fields } from "./edits";

export function signedInStore(): Store {
  const store = device.store();
  if (!store) throw new Error("Sign in to save.");
  return store;
}

/** Validates (throwing a ZodError), stamps, stores and queues. If it rejects, nothing changed. */
export async function saveRecord<E extends ListedEntity>(
  entity: E,
  fields: Fields<E>,
): Promise<RecordOf<E>> {
  return signedInStore().save(entity, fields);
}

/** Like `saveRecord`, but `change` sees every earlier write, so rapid taps each count. */
export async function updateRecord<E extends ListedEntity>(
  entity: E,
  key: string,
  change: Updater<E>,
): Promise<RecordOf<E>> {
  return signedInStore().update(entity, key, change);
}

/** Shows in the tracks at once. If it rejects, the earlier tally comes back. */
export async function changeLog(habitId: string, date: Day, change: TallyChange): Promise<void> {
  return signedInStore().changeLog(habitId, date, change);
}

/** A habit takes its logs with it, and a reflection what was made from it. */
export async function deleteRecords(entity: ListedEntity, keys: Iterable<string>): Promise<void> {
  return signedInStore().remove(entity, [...keys]);
}

export function deleteRecord(entity: ListedEntity, key: string): Promise<void> {
  return deleteRecords(entity, [key]);
}

/** Also clears messages from other devices that have not arrived here yet. */
export async function clearCoachMessages(): Promise<void> {
  return signedInStore().clearChat();
}

/** Leaves `completedAt` as it is, and never conflicts with an edit elsewhere. */
export async function markHealthWritten(date: Day): Promise<void> {
  return signedInStore().markHealthWritten(date);
}

export async function savePreferences(changes: Partial<Preferences>): Promise<void> {
  return signedInStore().savePreferences(changes);
}

/** Stores a record that a route other than sync returned. */
export async function acceptFromServer<E extends Entity>(
  entity: E,
  record: RecordOf<E>,
): Promise<void> {
  return device.store()?.accept(entity, record);
}

export function onRecordsChanged(listener: (changes: RecordChange[]) => void): () => void {
  return device.onCommit((commit) => {
    if (commit?.records.length) listener(commit.records);
  });
}
