import { LIMITS } from "@habit-coach/core/limits";
import type { Preferences, Profile } from "@habit-coach/core/schemas/records";
import { keepingCopies, writingIn } from "@habit-coach/core/sync/conflicts";
import { isMarker, type Stored } from "@habit-coach/core/sync/keys";
import type { PushedChange } from "@habit-coach/core/sync/wire";

import type { QueueMark } from "../store/ledger";
import type { Transaction } from "../store/transaction";

export interface Parcel {
  mark: QueueMark;
  changes: PushedChange[];
  /** Whether the first change is a delete. */
  deletes: boolean;
}

// Well under the limit, so that a slow connection can send a batch before the timeout.
const BATCH_BYTES = LIMITS.syncBytes / 8;

function changesOf(transaction: Transaction, profileId: string, mark: QueueMark): PushedChange[] {
  const { entity, key, write, base, discarded, copied, lostHead, deletion } = mark;
  const origin = { device: transaction.ledger.device, write, base, discarded, lostHead };
  if (entity === "Profile") {
    const profile = transaction.get(entity, profileId) as Profile;
    const field = key as keyof Preferences;
    const fieldStamps = { [field]: profile.fieldStamps?.[field] };
    return [{ entity, origin, record: { [field]: profile[field], fieldStamps } }];
  }
  const stored = transaction.get(entity, key) as Stored;
  const writing = writingIn(entity, stored);
  // Copies that the server has are left out, or one that was discarded elsewhere would return.
  const isUnsent = (copy: number): boolean => lostHead !== undefined || !!copied?.includes(copy);
  const record = writing ? keepingCopies(writing, isUnsent) : stored;
  const change = { entity, origin, record };
  if (!deletion) return [change];
  return [
    { entity, record: deletion.marker, origin: { ...origin, write: deletion.write } },
    change,
  ];
}

/** The oldest marks that fit one call. */
export function nextBatch(transaction: Transaction, profileId: string): Parcel[] {
  const batch: Parcel[] = [];
  let count = 0;
  let bytes = 0;
  for (const mark of Object.values(transaction.ledger.queue)) {
    if (mark.refusal) continue;
    const changes = changesOf(transaction, profileId, mark);
    count += changes.length;
    bytes += new TextEncoder().encode(JSON.stringify(changes)).length;
    if (batch.length > 0 && (count > LIMITS.syncChanges || bytes > BATCH_BYTES)) break;
    batch.push({ mark, changes, deletes: isMarker(changes[0]?.record) });
  }
  return batch;
}

/** The cause of a refusal may have gone, as when a habit was deleted to make room. */
export function requeueRefused(transaction: Transaction): void {
  for (const mark of Object.values(transaction.ledger.queue)) {
    if (mark.refusal) transaction.setMark({ ...mark, refusal: undefined });
  }
}
