import type { Entity } from "@habit-coach/core/schemas/records";
import type { StoreApi } from "zustand/vanilla";

import type { ApiClient } from "../api/createClient";
import type { Store } from "../store/openStore";
import { exchange } from "./exchange";
import { requeueRefused } from "./outgoing";

export interface SyncStatus {
  /** Whether the server answered the last call, and the network has not been lost since. */
  online: boolean;
  syncing: boolean;
  /** Refused records count too. */
  unsent: number;
  refused: { entity: Entity; key: string; message: string }[];
  lastSyncedAt: string | null;
  /** Why the last attempt failed. */
  error: Error | null;
}

export interface Timing {
  now(): number;
  /** Runs `task` after a delay, unless the returned function is called first. */
  later(delayMs: number, task: () => void): () => void;
}

export interface SyncEngine {
  /** Resolves after an attempt that began after this call. It never rejects: see the status. */
  syncNow(): Promise<void>;
  stop(): void;
}

export const IDLE_STATUS: Omit<SyncStatus, "online"> = {
  syncing: false,
  unsent: 0,
  refused: [],
  lastSyncedAt: null,
  error: null,
};

const AFTER_WRITE_MS = 200;
const POLL_MS = 30_000;
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 60_000;

export function startSync(
  store: Store,
  client: ApiClient,
  status: StoreApi<SyncStatus>,
  { now, later }: Timing,
): SyncEngine {
  const stopped = new AbortController();
  const api: ApiClient["api"] = (method, path, options) =>
    client.api(method, path, { ...options, signal: stopped.signal });
  let running: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | undefined;
  let cancelTimer = (): void => undefined;
  let failures = 0;

  function report(changes: Partial<SyncStatus>): void {
    if (stopped.signal.aborted) return;
    const marks = Object.values(store.ledger().queue);
    const refused = marks.flatMap(({ entity, key, refusal }) =>
      refusal ? [{ entity, key, message: refusal }] : [],
    );
    status.setState({ ...changes, unsent: marks.length, refused });
  }

  function schedule(delayMs: number): void {
    cancelTimer();
    if (!stopped.signal.aborted) cancelTimer = later(delayMs, () => void syncNow());
  }

  async function attempt(): Promise<void> {
    waiting = undefined;
    if (stopped.signal.aborted) return;
    report({ syncing: true });
    try {
      await store.transact("server", requeueRefused);
      await exchange(store, api, now);
      failures = 0;
      report({ syncing: false, error: null, lastSyncedAt: new Date(now()).toISOString() });
      const { unsent, refused } = status.getState();
      schedule(unsent > refused.length ? AFTER_WRITE_MS : POLL_MS);
    } catch (error) {
      report({ syncing: false, error: error as Error });
      schedule(Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS));
    }
  }

  function syncNow(): Promise<void> {
    running = waiting ??= running.then(attempt);
    return running;
  }

  const unsubscribe = store.onCommit(({ records }) => {
    report({});
    if (failures === 0 && records.some(({ origin }) => origin === "local")) {
      schedule(AFTER_WRITE_MS);
    }
  });
  report({});
  schedule(0);

  return {
    syncNow,
    stop() {
      stopped.abort();
      unsubscribe();
      cancelTimer();
      status.setState(IDLE_STATUS);
    },
  };
}
