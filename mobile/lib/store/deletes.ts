import type { Reflection } from "@habit-coach/core/schemas/records";
import { consequencesOfDeleting } from "@habit-coach/core/sync/cascade";
import { isMarker, type ListedEntity, markerOf, splitLogKey } from "@habit-coach/core/sync/keys";
import { stampAfter, stampOf } from "@habit-coach/core/sync/stamps";
import { WHOLE_CHAT } from "@habit-coach/core/sync/wire";

import { putAndQueue } from "./edits";
import { logShardPrefix } from "./shards";
import type { Transaction } from "./transaction";

// What follows from a delete is applied here at once, but not queued: the server derives the same.

export function forgetHabitHistory(transaction: Transaction, habitId: string): void {
  transaction.forget(logShardPrefix(habitId));
  transaction.put("Pattern", habitId, null);
  transaction.clearMark("Pattern", habitId);
  for (const { entity, key } of Object.values(transaction.ledger.queue)) {
    if (entity === "HabitLog" && splitLogKey(key).habitId === habitId) {
      transaction.clearMark(entity, key);
    }
  }
}

function forgetWhatWasMadeFrom(transaction: Transaction, deleted: Reflection, now: number): void {
  const consequences = consequencesOfDeleting(deleted, (entity) => transaction.live(entity));
  for (const { entity, key, record } of consequences) {
    if (!record && transaction.mark(entity, key)) remove(transaction, entity, key, now);
    else transaction.put(entity, key, record);
  }
}

export function remove(
  transaction: Transaction,
  entity: ListedEntity,
  key: string,
  now: number,
): void {
  const record = transaction.get(entity, key);
  if (!record || isMarker(record)) return;
  const stamp = stampAfter(stampOf(entity, record), now);
  putAndQueue(transaction, entity, key, markerOf(record.id, key, stamp));
  if (entity === "Habit") forgetHabitHistory(transaction, key);
  if (entity === "Reflection") forgetWhatWasMadeFrom(transaction, record as Reflection, now);
}

/** The last marker reaches the messages that other devices wrote and this one has not pulled. */
export function removeChat(transaction: Transaction, now: number): void {
  for (const { id } of transaction.live("CoachMessage")) {
    remove(transaction, "CoachMessage", id, now);
  }
  putAndQueue(transaction, "CoachMessage", WHOLE_CHAT, markerOf(WHOLE_CHAT, WHOLE_CHAT, now));
}

/** For sign-out: only what the server does not have stays on the device. */
export function forgetSyncedRecords(transaction: Transaction): void {
  transaction.forget(
    "",
    ({ entity, key }) => entity === "Profile" || !!transaction.mark(entity, key),
  );
  transaction.ledger.cursor = 0;
  transaction.ledger.restored = false;
  transaction.ledger.signedOut = true;
}
