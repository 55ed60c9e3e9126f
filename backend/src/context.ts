import type { Entity, Profile, Reflection } from "@habit-coach/core/schemas/records";

import type { Database } from "./db/database";
import type { Settings } from "./settings";

/** Logs take ids, counts and errors, never entry text. */
export type Log = Record<"info" | "warn" | "error", (fields: object, message: string) => void>;

export interface Hook<Event> {
  add(listener: (event: Event) => void | Promise<void>): void;
  run(event: Event): Promise<void>;
}

export interface Hooks {
  /** Before the account's rows go. A listener that throws stops the deletion. */
  accountDeleting: Hook<Profile>;
  /** After they have gone: drop whatever is held in memory. */
  accountDeleted: Hook<Profile>;
  /** After a commit that changed or deleted records of these entities. */
  recordsChanged: Hook<{ profileId: string; entities: ReadonlySet<Entity> }>;
  /** Inside the transaction that changes or deletes a reflection. `after` is null for a delete. */
  reflectionChanging: Hook<{
    transaction: Database;
    profileId: string;
    before: Reflection;
    after: Reflection | null;
  }>;
  /** On shutdown, before the database closes. */
  closing: Hook<void>;
}

/** What every service is built from. */
export interface Context {
  settings: Settings;
  db: Database;
  log: Log;
  hooks: Hooks;
}

function createHook<Event>(): Hook<Event> {
  const listeners: Parameters<Hook<Event>["add"]>[0][] = [];
  return {
    add: (listener) => void listeners.push(listener),
    async run(event) {
      for (const listener of listeners) await listener(event);
    },
  };
}

export function createHooks(): Hooks {
  return {
    accountDeleting: createHook(),
    accountDeleted: createHook(),
    recordsChanged: createHook(),
    reflectionChanging: createHook(),
    closing: createHook(),
  };
}
