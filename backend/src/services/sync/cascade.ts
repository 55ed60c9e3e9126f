import { shiftDay } from "@habit-coach/core/day";
import type { CoachMessage, RecordOf, Reflection } from "@habit-coach/core/schemas/records";
import { consequencesOfDeleting, type Reader } from "@habit-coach/core/sync/cascade";
import { isMarker, type ListedEntity, markerOf, type Stored } from "@habit-coach/core/sync/keys";
import { withoutEntry } from "@habit-coach/core/sync/redaction";
import { isResent, wonSince } from "@habit-coach/core/sync/resent";
import { stampAfter, stampOf, withStamp } from "@habit-coach/core/sync/stamps";
import { WHOLE_CHAT } from "@habit-coach/core/sync/wire";

import type { LockedAccount } from "./locked-account";
import type { ListedChange } from "./parse-change";

// Far more than a reply cites, and fewer than either database takes as parameters.
const MOST_SOURCES = 10_000;

/** Replaces a record on the server's own authority, or with null deletes it. */
export async function overwrite(
  account: LockedAccount,
  { entity, key, record }: { entity: ListedEntity; key: string; record: Stored | null },
  now: number,
): Promise<void> {
  const held = await account.get(entity, key);
  const stamp = stampAfter(stampOf(entity, held?.record), now);
  const lineage = { writer: "server", writes: held?.lineage.writes, recent: held?.lineage.recent };
  if (record) account.put(entity, key, { record: withStamp(entity, record, stamp), lineage });
  else if (held && !isMarker(held.record)) {
    account.put(entity, key, { record: markerOf(held.record.id, key, stamp), lineage });
  }
}

export async function afterReflectionDeleted(
  account: LockedAccount,
  deleted: Reflection | Pick<Reflection, "id" | "date">,
  now: number,
): Promise<void> {
  const lists: Partial<Record<ListedEntity, unknown>> = {};
  for (const entity of ["Reflection", "Brief", "WeeklyRecap", "CoachMessage"] as const) {
    lists[entity] = await account.live(entity);
  }
  const read = ((entity) => lists[entity] ?? []) as Reader;
  for (const consequence of consequencesOfDeleting(deleted, read)) {
    const { entity, key, record } = consequence;
    // The next night's entry has not been edited, so it keeps its stamp and its writer.
    const held = entity === "Reflection" && (await account.get(entity, key));
    if (held && record) account.put(entity, key, { record, lineage: held.lineage });
    else await overwrite(account, consequence, now);
  }
}

export async function afterHabitDeleted(
  account: LockedAccount,
  habitId: string,
  now: number,
): Promise<void> {
  await account.dropLogsOf(habitId);
  await overwrite(account, { entity: "Pattern", key: habitId, record: null }, now);
}

export async function afterChatCleared(
  account: LockedAccount,
  clearedAt: number,
  now: number,
): Promise<void> {
  const messages = await account.live("CoachMessage");
  const isNewer = (message: CoachMessage): boolean =>
    (stampOf("CoachMessage", message) ?? 0) > clearedAt;
  const newer = new Set(messages.filter(isNewer).map(({ id }) => id));
  for (const { id, replyTo = id } of messages) {
    if (newer.has(id) && newer.has(replyTo)) continue;
    await overwrite(account, { entity: "CoachMessage", key: id, record: null }, now);
  }
}

/** Whether this is a message that a restore lost, and a later clearing has missed. */
export async function wasClearedMeanwhile(
  account: LockedAccount,
  change: ListedChange,
): Promise<boolean> {
  const { entity, record, origin } = change;
  if (entity !== "CoachMessage" || isMarker(record) || !isResent(change)) return false;
  const clearing = await account.get(entity, WHOLE_CHAT);
  if (!clearing || !wonSince(clearing.lineage, origin?.lostHead ?? Infinity)) return false;
  return (stampOf(entity, record) ?? 0) <= (stampOf(entity, clearing.record) ?? 0);
}

async function isDeleted(
  account: LockedAccount,
  entity: ListedEntity,
  key: string,
): Promise<boolean> {
  return isMarker((await account.get(entity, key))?.record);
}

/**
 * A record can arrive after the delete that should have reached it. Returns it as the cascade
 * would have left it: itself, a copy without the deleted parts, or null.
 */
export async function withoutDeletedSources(
  account: LockedAccount,
  entity: ListedEntity,
  record: RecordOf<ListedEntity>,
): Promise<RecordOf<ListedEntity> | null> {
  if ("habitId" in record)
    return (await isDeleted(account, "Habit", record.habitId)) ? null : record;
  if ("score" in record) {
    const orphaned =
      record.goalOutcome && (await isDeleted(account, entity, shiftDay(record.date, -1)));
    return orphaned ? { ...record, goalOutcome: null } : record;
  }
  if ("replyTo" in record && record.replyTo && (await isDeleted(account, entity, record.replyTo))) {
    return null;
  }
  const cited = [
    ...("citations" in record ? (record.citations ?? []) : []),
    ...("reflectionId" in record && record.reflectionId ? [record.reflectionId] : []),
  ];
  const sources = await account.withIds("Reflection", cited.slice(0, MOST_SOURCES));
  const deleted = sources.map((row) => row.record).find(isMarker);
  if (!deleted) return record;
  return "role" in record ? withoutEntry(record, deleted, () => undefined) : null;
}
