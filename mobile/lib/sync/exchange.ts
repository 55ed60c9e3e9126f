import { type PullResponse, type PushResponse, SERVER_RESTORED } from "@habit-coach/core/sync/wire";

import type { ApiClient } from "../api/createClient";
import { ApiError } from "../api/errors";
import type { Store } from "../store/openStore";
import type { Transaction } from "../store/transaction";
import { receiveHead, receivePage, receiveResults } from "./incoming";
import { nextBatch, type Parcel } from "./outgoing";
import { adoptRestoredHistory } from "./recovery";

type Api = ApiClient["api"];

function whileSignedIn<T>(store: Store, work: (transaction: Transaction) => T): Promise<T> {
  return store.transact("server", (transaction) => {
    if (transaction.ledger.signedOut) throw new Error("Signed out.");
    return work(transaction);
  });
}

async function send(api: Api, batch: Parcel[], now: number, head = 0): Promise<PushResponse> {
  const changes = batch.flatMap((parcel) => parcel.changes);
  const body = { changes, head, sentAt: new Date(now).toISOString() };
  try {
    return await api<PushResponse>("POST", "/sync", { body });
  } catch (error) {
    // A record too large for any call travels alone, and must not hold up the rest.
    if (!(error instanceof ApiError && error.status === 413 && batch.length === 1)) throw error;
    const { code, message } = error;
    return { head, results: changes.map(() => ({ status: "refused", error: { code, message } })) };
  }
}

async function pushAll(store: Store, api: Api, now: () => number): Promise<void> {
  for (;;) {
    const batch = await whileSignedIn(store, (on) => nextBatch(on, store.profileId));
    if (batch.length === 0) return;
    const { results, head } = await send(api, batch, now(), store.ledger().head);
    await whileSignedIn(store, (transaction) => {
      const unread = [...results];
      for (const parcel of batch) {
        receiveResults(transaction, parcel, unread.splice(0, parcel.changes.length));
      }
      receiveHead(transaction, head);
    });
  }
}

const pull = (api: Api, since: number, head = 0): Promise<PullResponse> =>
  api("GET", `/sync?since=${since}&head=${head}`);

async function pullAll(store: Store, api: Api): Promise<void> {
  for (let more = true; more;) {
    const { cursor: since, head } = store.ledger();
    const page = await pull(api, since, head);
    await whileSignedIn(store, (transaction) => receivePage(transaction, since, page));
    more = page.more || store.ledger().cursor !== page.cursor;
  }
}

/** Only the whole of the server's history shows what it lacks. */
async function recover(store: Store, api: Api): Promise<void> {
  const { head: lostHead = 0 } = store.ledger();
  let everything = await pull(api, 0);
  while (everything.more) {
    const page = await pull(api, everything.cursor, everything.head);
    everything = { ...page, changes: [...everything.changes, ...page.changes] };
  }
  await whileSignedIn(store, (on) => adoptRestoredHistory(on, lostHead, everything));
}

/** Pushes the queue, then pulls what changed. */
export async function exchange(store: Store, api: Api, now: () => number): Promise<void> {
  const pushAndPull = (): Promise<void> => pushAll(store, api, now).then(() => pullAll(store, api));
  try {
    await pushAndPull();
  } catch (error) {
    if (!(error instanceof ApiError && error.code === SERVER_RESTORED)) throw error;
    await recover(store, api);
    await pushAndPull();
  }
}
