import { type Day, dayFromNumber, dayNumber } from "@habit-coach/core/day";
import type { Tally } from "@habit-coach/core/habits/track";
import type { Entity, HabitLog } from "@habit-coach/core/schemas/records";
import { hashOf } from "@habit-coach/core/sync/hash";
import {
  isMarker,
  keyOf,
  logKey,
  markerOf,
  splitLogKey,
  type Stored,
} from "@habit-coach/core/sync/keys";

/** The records of one storage row, by key, delete markers included. */
export type Shard = ReadonlyMap<string, Stored>;

/** Logs are most of the data, so each is a tuple. A count of -1 is a delete marker. */
type PackedLog = [day: number, count: number, slipped: 0 | 1, stamp: number, ownId?: string];

const BY_MONTH: readonly Entity[] = ["Reflection", "Brief", "PassageNote", "WeeklyRecap"];
const CHAT_SHARDS = 64;

export function logShardPrefix(habitId: string): string {
  return `HabitLog/${JSON.stringify(habitId)}/`;
}

export function shardNameOf(entity: Entity, key: string): string {
  if (entity === "HabitLog") {
    const { habitId, date } = splitLogKey(key);
    return logShardPrefix(habitId) + date.slice(0, 4);
  }
  if (BY_MONTH.includes(entity)) return `${entity}/${key.slice(0, 7)}`;
  return `${entity}/${entity === "CoachMessage" ? hashOf(key) % CHAT_SHARDS : 0}`;
}

/** Undefined for a row that holds no records. */
export function entityOfRow(name: string): Entity | undefined {
  return /^[A-Z]\w+(?=\/)/.exec(name)?.[0] as Entity | undefined;
}

function pack(key: string, log: Stored<"HabitLog">): PackedLog {
  const day = dayNumber(splitLogKey(key).date);
  const packed: PackedLog = isMarker(log)
    ? [day, -1, 0, Date.parse(log.updatedAt)]
    : [day, log.count, log.slipped ? 1 : 0, Date.parse(log.loggedAt)];
  if (log.id !== key) packed.push(log.id);
  return packed;
}

function unpack(habitId: string, [day, count, slipped, stamp, ownId]: PackedLog): Stored {
  const date = dayFromNumber(day);
  const key = logKey(habitId, date);
  const id = ownId ?? key;
  if (count < 0) return markerOf(id, key, stamp);
  const loggedAt = new Date(stamp).toISOString();
  return { id, habitId, date, count, slipped: slipped === 1, loggedAt } satisfies HabitLog;
}

function unpackAll(name: string, text: string): Stored[] {
  const habitId = JSON.parse(name.slice(name.indexOf("/") + 1, name.lastIndexOf("/")));
  return (JSON.parse(text) as PackedLog[]).map((packed) => unpack(habitId, packed));
}

export function encodeShard(name: string, shard: Shard): string {
  if (entityOfRow(name) !== "HabitLog") return JSON.stringify([...shard.values()]);
  return JSON.stringify(Array.from(shard, ([key, log]) => pack(key, log as Stored<"HabitLog">)));
}

export function decodeShard(name: string, text: string): Shard {
  const entity = entityOfRow(name) as Entity;
  const records: Stored[] = entity === "HabitLog" ? unpackAll(name, text) : JSON.parse(text);
  return new Map(records.map((record) => [keyOf(entity, record), record]));
}

// Years of logs hold only a handful of different tallies.
const tallies: Tally[] = [];

/** Reads only what streaks need, which spares start-up the ids and stamps of every log. */
export function readTallies(text: string): Map<Day, Tally> {
  const byDay = new Map<Day, Tally>();
  for (const log of JSON.parse(text) as PackedLog[]) {
    const count = log[1];
    if (count < 0) continue;
    const tally = (tallies[count * 2 + log[2]] ??= { count, slipped: log[2] === 1 });
    byDay.set(dayFromNumber(log[0]), tally);
  }
  return byDay;
}
