import {
  type Journal,
  JOURNAL_FORMAT_VERSION,
  JOURNAL_LISTS,
} from "@habit-coach/core/schemas/journal";
import type { Entity } from "@habit-coach/core/schemas/records";
import { isMarker, keyOf, splitLogKey, type Stored } from "@habit-coach/core/sync/keys";

import type { Context } from "../../context";
import { holdsCommit } from "../../db/commits";
import type { RawChange } from "../../db/records";
import { pullPage } from "./pull";

/** `size` is the length of the record's JSON, which stands in for its memory. */
type Held = Map<string, { record: Stored; size: number }>;

interface Cached {
  cursor: number;
  head: number;
  size: number;
  records: Map<Entity, Held>;
  journal: Partial<Record<keyof Journal, unknown>>;
  latest: Promise<unknown>;
  expiry?: NodeJS.Timeout;
}

const RECORDS_PER_TURN = 500;
const CACHE_CHARACTERS = 48_000_000;
// Another process may delete the account, and this one must not hold its text for long.
const IDLE_MS = 10 * 60_000;

const cachesOf = new WeakMap<Context, Map<string, Cached>>();

const nothingRead = (): Omit<Cached, "latest"> => ({
  cursor: 0,
  head: 0,
  size: 0,
  records: new Map(),
  journal: {},
});

function heldOf(cached: Cached, entity: Entity): Held {
  const held: Held = cached.records.get(entity) ?? new Map();
  cached.records.set(entity, held);
  return held;
}

function drop(cached: Cached, entity: Entity, key: string): void {
  const held = heldOf(cached, entity);
  cached.size -= held.get(key)?.size ?? 0;
  held.delete(key);
  delete cached.journal[entity === "Profile" ? "profile" : JOURNAL_LISTS[entity]];
}

function take(cached: Cached, { entity, body }: RawChange): void {
  const record: Stored = JSON.parse(body);
  const key = keyOf(entity, record);
  drop(cached, entity, key);
  if (!isMarker(record)) {
    heldOf(cached, entity).set(key, { record, size: body.length });
    cached.size += body.length;
  } else if (entity === "Habit") {
    for (const logKey of heldOf(cached, "HabitLog").keys()) {
      if (splitLogKey(logKey).habitId === key) drop(cached, "HabitLog", logKey);
    }
  }
}

function oldestFirst(held: Held): Stored[] {
  const records = [...held.keys()].sort().flatMap((key) => held.get(key)?.record ?? []);
  const createdAt = (record: Stored): number =>
    "createdAt" in record ? Date.parse(record.createdAt) : 0;
  return records.sort((a, b) => createdAt(a) - createdAt(b));
}

async function bringUpToDate(
  context: Context,
  profileId: string,
  cached: Cached,
): Promise<Journal> {
  // The database may have been restored under a running server.
  if (!(await holdsCommit(context.db, profileId, cached.head)))
    Object.assign(cached, nothingRead());
  for (let more = true; more;) {
    const page = await pullPage(context.db, profileId, cached.cursor, RECORDS_PER_TURN);
    for (const change of page.changes) take(cached, change);
    ({ cursor: cached.cursor, head: cached.head, more } = page);
    // A first load is long, and sync must not wait for all of it.
    if (more) await new Promise(setImmediate);
  }
  const { journal } = cached;
  journal.profile ??= heldOf(cached, "Profile").get(profileId)?.record;
  for (const [entity, list] of Object.entries(JOURNAL_LISTS)) {
    journal[list] ??= oldestFirst(heldOf(cached, entity as Entity));
  }
  const deviceOnly = { blockSchedules: [], blockSessions: [] };
  return { ...journal, ...deviceOnly, formatVersion: JOURNAL_FORMAT_VERSION } as Journal;
}

function cacheOf(context: Context): Map<string, Cached> {
  const existing = cachesOf.get(context);
  if (existing) return existing;
  const cache = new Map<string, Cached>();
  cachesOf.set(context, cache);
  context.hooks.accountDeleted.add(({ id }) => evict(cache, id));
  context.hooks.closing.add(() => [...cache.keys()].forEach((id) => evict(cache, id)));
  return cache;
}

function evict(cache: Map<string, Cached>, profileId: string): void {
  clearTimeout(cache.get(profileId)?.expiry);
  cache.delete(profileId);
}

/**
 * An account's live records as of this call, each list oldest first. A list keeps its identity
 * until it changes, and is shared between callers, so it must not be modified.
 */
export async function loadJournal(context: Context, profileId: string): Promise<Journal> {
  const cache = cacheOf(context);
  const cached: Cached = cache.get(profileId) ?? { ...nothingRead(), latest: Promise.resolve() };
  evict(cache, profileId);
  cache.set(profileId, cached);
  cached.expiry = setTimeout(evict, IDLE_MS, cache, profileId).unref();

  const loading = cached.latest.then(() => bringUpToDate(context, profileId, cached));
  cached.latest = loading.catch(() => evict(cache, profileId));
  const journal = await loading;

  let total = [...cache.values()].reduce((sum, { size }) => sum + size, 0);
  for (const [id, { size }] of cache) {
    if (total <= CACHE_CHARACTERS || id === profileId) break;
    evict(cache, id);
    total -= size;
  }
  return journal;
}
