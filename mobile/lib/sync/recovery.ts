import { type Entity, type Profile, RECORD_SCHEMAS } from "@habit-coach/core/schemas/records";
import { keyOf, type Stored } from "@habit-coach/core/sync/keys";
import { stampOf } from "@habit-coach/core/sync/stamps";
import type { PullResponse } from "@habit-coach/core/sync/wire";

import { markId } from "../store/ledger";
import type { Transaction } from "../store/transaction";
import { receivePage } from "./incoming";

type Resend = (entity: Entity, key: string, base: number | null) => void;

// A log is stored packed, so only its stamp is sure to read as the server's does.
const isSame = (entity: Entity, ours: Stored, theirs: Stored | undefined): boolean =>
  entity === "HabitLog"
    ? stampOf(entity, ours) === stampOf(entity, theirs)
    : JSON.stringify(ours) === JSON.stringify(theirs);

function resendPreferences(transaction: Transaction, theirs: Profile, resend: Resend): void {
  const ours = transaction.get("Profile", theirs.id) as Profile;
  const theirStamps: Record<string, string> = theirs.fieldStamps ?? {};
  for (const [field, stamp] of Object.entries(ours.fieldStamps ?? {})) {
    if (stamp !== theirStamps[field]) resend("Profile", field, Date.parse(stamp));
  }
  // Or the restored profile would be passed over as the older.
  transaction.put("Profile", ours.id, { ...ours, updatedAt: theirs.updatedAt });
}

/**
 * Takes up the history of a server that was restored from a backup. Whatever this device holds and
 * `everything` lacks, or has in another version, is queued, and the server merges it.
 */
export function adoptRestoredHistory(
  transaction: Transaction,
  lostHead: number,
  everything: PullResponse,
): void {
  const { ledger } = transaction;
  // Another tab got there first.
  if (ledger.head !== lostHead) return;
  for (const mark of Object.values(ledger.queue)) {
    transaction.setMark({ ...mark, lostHead: mark.lostHead ?? lostHead });
  }
  const resend: Resend = (entity, key, base) => {
    if (!transaction.mark(entity, key)) {
      transaction.setMark({ entity, key, write: 0, base, lostHead });
    }
  };
  const latest = new Map(
    everything.changes.map((change) => [
      markId(change.entity, keyOf(change.entity, change.record)),
      change,
    ]),
  );

  // In this order, entries arrive before the briefs and replies that cite them.
  for (const entity of Object.keys(RECORD_SCHEMAS) as Entity[]) {
    for (const ours of transaction.all(entity)) {
      const key = keyOf(entity, ours);
      const theirs = latest.get(markId(entity, key))?.record;
      if (entity === "Profile") resendPreferences(transaction, theirs as Profile, resend);
      else if (!isSame(entity, ours, theirs)) resend(entity, key, stampOf(entity, ours));
    }
  }
  ledger.head = everything.head;
  receivePage(transaction, ledger.cursor, everything);
}
