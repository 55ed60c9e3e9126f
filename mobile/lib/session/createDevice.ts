import type { Profile } from "@habit-coach/core/schemas/records";
import { createStore, type StoreApi } from "zustand/vanilla";

import { type ApiClient, type Connection, createClient } from "../api/createClient";
import { ApiError } from "../api/errors";
import type { Commit } from "../store/database";
import { forgetSyncedRecords } from "../store/deletes";
import { createListeners } from "../store/listeners";
import { openStore, type Store } from "../store/openStore";
import type { Storage } from "../store/storage";
import {
  IDLE_STATUS,
  startSync,
  type SyncEngine,
  type SyncStatus,
  type Timing,
} from "../sync/engine";
import type { Credentials, Keychain } from "./credentials";
import { createSignOuts } from "./signOuts";

export interface Session {
  status: "loading" | "unreadable" | "signed-out" | "restoring" | "ready";
  notice?: "expired" | "deleted";
}

export interface SessionEnd {
  profileId: string;
  /** The account was deleted. Otherwise, whatever exists only on this device must stay. */
  wiped: boolean;
}

export type SignInBody = { provider: string; idToken: string } & Record<string, unknown>;

/** All that the app needs from the platform, so that tests can run several devices in Node. */
export interface Ports extends Timing, Pick<Connection, "baseUrl" | "fetch"> {
  keychain: Keychain;
  storageFor(profileId: string): Storage;
  randomId(): string;
}

export interface Device {
  client: ApiClient;
  session: StoreApi<Session>;
  status: StoreApi<SyncStatus>;
  store(): Store | undefined;
  restoreSession(): Promise<void>;
  signIn(body: SignInBody): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  syncNow(): Promise<void>;
  /** Null when a store opens or closes. */
  onCommit(listener: (commit: Commit | null) => void): () => void;
  onSessionEnd(listener: (end: SessionEnd) => void | Promise<void>): () => void;
  onSubscriptionRequired(listener: () => void): () => void;
}

export function createDevice(ports: Ports): Device {
  const session = createStore<Session>(() => ({ status: "loading" }));
  const status = createStore<SyncStatus>(() => ({ ...IDLE_STATUS, online: true }));
  const commits = createListeners<Commit | null>();
  const endings = createListeners<SessionEnd>();
  const paywalls = createListeners();
  let active: (Credentials & { store: Store; sync: SyncEngine; leaving?: boolean }) | undefined;
  let transitions: Promise<unknown> = Promise.resolve();

  /** Signing in, signing out and a 401 can coincide, and each must finish before the next. */
  function inTurn(transition: () => Promise<void>): Promise<void> {
    const done = transitions.then(transition);
    transitions = done.catch(() => undefined);
    return done;
  }

  const client = createClient({
    ...ports,
    token: () => active?.token,
    onReachability: (online) => status.setState({ online }),
    onRefusal({ code }, token) {
      if (code === "subscription_required") paywalls.emit();
      // Not awaited: a listener to the session's end may be waiting for this very call.
      if (code === "unauthorized") end(token, "expired").catch(console.error);
      if (code === "account_deleted") end(token, "deleted").catch(console.error);
    },
  });

  const signOuts = createSignOuts(ports, client);

  async function close(next: Session): Promise<void> {
    active?.sync.stop();
    const closing = active?.store.close();
    active = undefined;
    session.setState(next, true);
    commits.emit(null);
    await closing;
  }

  async function open(credentials: Credentials, signedIn?: Profile): Promise<void> {
    const { profileId } = credentials;
    const store = await openStore(ports.storageFor(profileId), { ...ports, profileId });
    if (signedIn) {
      // A restored server's profile must not replace preferences that only this device has left.
      if (!store.ledger().head) await store.accept("Profile", signedIn);
      await ports.keychain.write(credentials);
    }
    active = { ...credentials, store, sync: startSync(store, client, status, ports) };
    const announce = (commit: Commit | null): void => {
      // Followers must not take a store that is being emptied for entries that the user deleted.
      if (active?.store !== store || store.ledger().signedOut) return;
      commits.emit(commit);
      const next = store.ledger().restored ? "ready" : "restoring";
      if (session.getState().status !== next) session.setState({ status: next }, true);
    };
    store.onCommit(announce);
    announce(null);
  }

  /** The token goes last, so that if the app is killed on the way, the server says it again. */
  function end(token: string | undefined, notice?: Session["notice"]): Promise<void> {
    return inTurn(async () => {
      if (!active || active.token !== token) return;
      const { store, leaving } = active;
      const wiped = notice === "deleted";
      await endings.emitInTurn({ profileId: store.profileId, wiped });
      if (wiped && store.ledger().device) await store.transact("server", (on) => on.wipe());
      else if (leaving) await store.transact("server", forgetSyncedRecords);
      if (leaving && !wiped) await signOuts.add(active).catch(console.error);
      await ports.keychain.write(null).finally(() => close({ status: "signed-out", notice }));
    });
  }

  const restoreSession = (): Promise<void> =>
    inTurn(async () => {
      try {
        const credentials = await ports.keychain.read();
        void signOuts.send();
        if (credentials && credentials.token === active?.token) return;
        await close({ status: credentials ? "loading" : "signed-out" });
        if (credentials) await open(credentials);
      } catch (error) {
        console.error(error);
        await close({ status: "unreadable" });
      }
    });
  ports.keychain.watch?.(() => void restoreSession());

  return {
    client,
    session,
    status,
    store: () => active?.store,
    restoreSession,
    async syncNow() {
      void signOuts.send();
      await active?.sync.syncNow();
    },
    onCommit: commits.add,
    onSessionEnd: endings.add,
    onSubscriptionRequired: paywalls.add,

    async signIn(body) {
      type Answer = { token: string; signOutKey: string; profile: Profile };
      const { token, signOutKey, profile } = await client.api<Answer>("POST", "/auth/session", {
        body,
      });
      await inTurn(async () => {
        if (active) await close({ status: "signed-out" });
        await open({ token, signOutKey, profileId: profile.id }, profile);
      });
    },

    async signOut() {
      if (!active) return;
      const { token, sync } = active;
      active.leaving = true;
      if (status.getState().unsent > 0) await sync.syncNow();
      await end(token);
      void signOuts.send();
    },

    async deleteAccount() {
      const token = active?.token;
      await client.api("DELETE", "/account").catch((error: unknown) => {
        // An earlier try went through, and its answer was lost.
        if (!(error instanceof ApiError && error.code === "account_deleted")) throw error;
      });
      await end(token, "deleted");
    },
  };
}
