import type { ChangeResult, PullResponse, PushResponse } from "@habit-coach/core/sync/wire";

import type { ApiClient } from "../api/createClient";
import { ApiError } from "../api/errors";
import type { Store } from "../store/openStore";
import type { Transaction } from "../store/transaction";
import { receivePage, receiveResults } from "./incoming";
import { nextBatch, type Parcel } from "./outgoing";

function whileSignedIn<T>(store: Store, work: (transaction: Transaction) => T): Promise<T> {
  return store.transact("server", (transaction) => {
    if (transaction.ledger.signedOut) throw new Error("Signed out.");
    return work(transaction);
  });
}

async function send(api: ApiClient["api"], batch: Parcel[], now: number): Promise<ChangeResult[]> {
  const changes = batch.flatMap((parcel) => parcel.changes);
  const body = { changes, sentAt: new Date(now).toISOString() };
  try {
    return (await api<PushResponse>("POST", "/sync", { body })).results;
  } catch (error) {
    // A record too large for any call travels alone, and must not hold up the rest.
    if (!(error instanceof ApiError && error.status === 413 && batch.length === 1)) throw error;
    const { code, message } = error;
    return changes.map(() => ({ status: "refused", error: { code, message } }));
  }
}

export async function pushAll(
  store: Store,
  api: ApiClient["api"],
  now: () => number,
): Promise<void> {
  for (;;) {
    const batch = await whileSignedIn(store, (on) => nextBatch(on, store.profileId));
    if (batch.length === 0) return;
    const results = await send(api, batch, now());
    await whileSignedIn(store, (transaction) => {
      const unread = [...results];
      for (const parcel of batch) {
        receiveResults(transaction, parcel, unread.splice(0, parcel.changes.length));
      }
    });
  }
}

export async function pullAll(store: Store, api: ApiClient["api"]): Promise<void> {
  for (let more = true; more;) {
    const since = store.ledger().cursor;
    const page = await api<PullResponse>("GET", `/sync?since=${since}`);
    await whileSignedIn(store, (transaction) => receivePage(transaction, since, page));
    more = page.more || store.ledger().cursor !== page.cursor;
  }
}
