import type { Entity, Preferences, Profile } from "@habit-coach/core/schemas/records";
import { isMarker, keyOf, splitLogKey, type Stored } from "@habit-coach/core/sync/keys";
import { stampOf } from "@habit-coach/core/sync/stamps";
import type { ChangeResult, PullResponse } from "@habit-coach/core/sync/wire";

import { forgetHabitHistory } from "../store/deletes";
import type { QueueMark } from "../store/ledger";
import type { Transaction } from "../store/transaction";

function isOlder(entity: Entity, record: Stored, held: Stored | undefined): boolean {
  return held !== undefined && (stampOf(entity, record) ?? 0) < (stampOf(entity, held) ?? 0);
}

/** The server's profile, under the preferences that are still to be sent. */
function takeProfile(transaction: Transaction, arrived: Profile): void {
  const held = transaction.get("Profile", arrived.id) as Profile | undefined;
  if (isOlder("Profile", arrived, held)) return;
  const profile = { ...arrived };
  for (const mark of Object.values(transaction.ledger.queue)) {
    if (mark.entity !== "Profile" || !held) continue;
    const field = mark.key as keyof Preferences;
    Object.assign(profile, { [field]: held[field] });
    profile.fieldStamps = { ...profile.fieldStamps, [field]: held.fieldStamps?.[field] };
  }
  transaction.put("Profile", arrived.id, profile);
}

function take(transaction: Transaction, entity: Entity, key: string, record: Stored): void {
  if (entity === "HabitLog" && isMarker(transaction.get("Habit", splitLogKey(key).habitId))) return;
  transaction.put(entity, key, record);
  if (entity === "Habit" && isMarker(record)) forgetHabitHistory(transaction, key);
}

/** An unsent edit stays as it is: the server merges it when it is pushed. */
function receive(transaction: Transaction, entity: Entity, record: Stored): void {
  if (entity === "Profile") return takeProfile(transaction, record as Profile);
  const key = keyOf(entity, record);
  const mark = transaction.mark(entity, key);
  // The answer to a push under way may be older than the version passed over here.
  if (mark) transaction.setMark(mark);
  else if (!isOlder(entity, record, transaction.get(entity, key))) {
    take(transaction, entity, key, record);
  }
}

export function receiveHead({ ledger }: Transaction, head: number): void {
  ledger.head = Math.max(ledger.head ?? 0, head);
}

export function receivePage(transaction: Transaction, since: number, page: PullResponse): void {
  const { ledger } = transaction;
  // Another tab has pulled, or signed out, since this page was asked for.
  if (ledger.cursor !== since) return;
  for (const { entity, record } of page.changes) receive(transaction, entity, record);
  ledger.cursor = page.cursor;
  receiveHead(transaction, page.head);
  ledger.restored ||= !page.more;
}

/** For a record that a route other than sync returned. */
export function receiveAnswer(transaction: Transaction, entity: Entity, record: Stored): void {
  const key = keyOf(entity, record);
  const mark = transaction.mark(entity, key);
  const replacesPlaceholder = entity === "Brief" || entity === "WeeklyRecap";
  if (mark && replacesPlaceholder && !isMarker(transaction.get(entity, key))) {
    transaction.put(entity, key, record);
    transaction.setMark({ entity, key, write: 0, base: stampOf(entity, record) });
  } else receive(transaction, entity, record);
}

/** `results` answer the changes of one mark: any earlier delete, then the record. */
export function receiveResults(
  transaction: Transaction,
  sent: { mark: QueueMark; deletes: boolean },
  results: ChangeResult[],
): void {
  const { entity, key, revision } = sent.mark;
  const [first, last] = [results[0], results.at(-1)];
  if (!first || !last) throw new Error("The server left a change unanswered.");
  // Another version stands, so what was removed along with the entry is fetched again.
  if (entity === "Reflection" && sent.deletes && first.status === "stale") {
    transaction.ledger.cursor = 0;
  }
  const mark = transaction.mark(entity, key);
  if (mark?.revision !== revision) return;
  if (last.status === "refused") {
    transaction.setMark({ ...mark, refusal: last.error.message });
    return;
  }
  if (entity !== "Profile") {
    transaction.clearMark(entity, key);
    take(transaction, entity, key, last.record);
  } else if (!isOlder(entity, last.record, transaction.get(entity, last.record.id))) {
    transaction.clearMark(entity, key);
    takeProfile(transaction, last.record as Profile);
  }
}
