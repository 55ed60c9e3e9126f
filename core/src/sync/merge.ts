import type { Entity, Reflection } from "../schemas/records";
import { isWriting, keepingCopies, mergeWritings, writingIn } from "./conflicts";
import { hashOf } from "./hash";
import { hasNaturalKey, isMarker, type Stored } from "./keys";
import { isResent, judgeAfterRestore, trailOf, wonSince } from "./resent";
import { stampAfter, stampOf, withStamp } from "./stamps";
import type { Origin } from "./wire";

/** What the server remembers of how a record came to be. */
export interface Lineage {
  /** Who wrote the version that stands. */
  writer?: string;
  /** The latest write taken into account from each device. */
  writes?: Record<string, number>;
  /** Fingerprints of recent changes that came with no origin, to know them again. */
  recent?: string[];
  /** The stamp that the standing version arrived with, if that had to be capped. */
  claimed?: number;
  /** The stamp at which it won a tie, before it was stamped after the version that it replaced. */
  tiedAt?: number;
  /** The server's time when the standing version won, unless it was resent after a restore. */
  wonAt?: number;
  /** The server's time at the latest conflict. */
  contestedAt?: number;
  /** Fingerprints of the last versions that stood. */
  ancestors?: number[];
  /** The latest stamp that a device has brought from a history that the server lost. */
  resentUpTo?: number;
}

export interface Verdict {
  wins: boolean;
  /** Neither version was written with sight of the other. */
  concurrent: boolean;
  /** The version whose conflict copies the other has already taken into account. */
  staleCopies?: "held" | "arrived";
}

export interface Version {
  record: Stored;
  lineage: Lineage;
}

export interface Arrival {
  record: Stored;
  origin?: Origin;
}

export interface Clock {
  now: number;
  /** The sender's clock as it sent. */
  sentAt?: number;
}

/** Honest clocks differ by less than this, so their stamps are kept as they are. */
const CLOCK_TOLERANCE_MS = 60_000;

const FINGERPRINTS_KEPT = 16;
const SHARING_CONTROLS = ["aiSharing", "photoBackup", "recapPhotos"];

/** A stamp from the future goes back by as much as the sender's clock runs ahead. */
export function capStamp(claimed: number, { now, sentAt = now }: Clock): number {
  if (claimed <= now + CLOCK_TOLERANCE_MS) return claimed;
  return Math.min(now, claimed - (sentAt - now));
}

const fingerprintOf = (record: Stored): string => hashOf(JSON.stringify(record)).toString(36);
const writerOf = ({ record, origin }: Arrival): string =>
  origin ? `device:${origin.device}` : `id:${record.id}`;

function isRepeat(entity: Entity, { lineage }: Version, arrival: Arrival): boolean {
  const { record, origin } = arrival;
  if (origin)
    return !isResent(arrival) && origin.write <= (lineage.writes?.[writerOf(arrival)] ?? 0);
  return stampOf(entity, record) !== null && !!lineage.recent?.includes(fingerprintOf(record));
}

function noted(lineage: Lineage, arrival: Arrival): Lineage {
  const { record, origin } = arrival;
  if (isResent(arrival)) return lineage;
  if (origin)
    return { ...lineage, writes: { ...lineage.writes, [writerOf(arrival)]: origin.write } };
  const recent = [...(lineage.recent ?? []), fingerprintOf(record)].slice(-FINGERPRINTS_KEPT);
  return { ...lineage, recent };
}

/** Equal stamps break by content, so that the order of arrival does not matter. */
function contentOf(record: Stored): string {
  if (isMarker(record)) return "~";
  const fields = Object.entries(record).filter(
    ([name]) => !/^(id|profileId|conflictCopies|healthWritten|\w+At)$/.test(name),
  );
  return JSON.stringify(fields.sort(([a], [b]) => (a < b ? -1 : 1)));
}

const rankOf = (entity: Entity, { record, lineage }: Version): number =>
  lineage.tiedAt ?? stampOf(entity, record) ?? -Infinity;

function isLater(entity: Entity, held: Version, arrival: Arrival, clock: Clock): boolean {
  const claimed = stampOf(entity, arrival.record);
  if (claimed === null) return true;
  const capped = capStamp(claimed, clock);
  // Without an origin, two capped stamps can only be put in order as they were claimed.
  const [ours, theirs] =
    !arrival.origin && capped !== claimed && held.lineage.claimed
      ? [claimed, held.lineage.claimed]
      : [capped, rankOf(entity, held)];
  if (ours !== theirs) return ours > theirs;
  // A profile sent back whole carries the stamps that it was read with.
  if (entity === "Profile" && !arrival.origin) return true;
  return contentOf(arrival.record) > contentOf(held.record);
}

/** Where the later stamp is the wrong answer to a conflict: whether the arrival wins instead. */
function overruling(entity: Entity, held: Version, arrival: Arrival): boolean | undefined {
  const { record, origin } = arrival;
  if (!origin) return undefined;
  if (entity === "Profile") {
    // Sharing is turned on only by someone who has seen that it is off.
    return SHARING_CONTROLS.includes(record.id) ? "value" in record && !record.value : undefined;
  }
  if (entity === "Brief" || entity === "WeeklyRecap") {
    // A device only asks for these. The request may follow a delete, but never replaces an answer.
    if (isMarker(record)) return undefined;
    if (isMarker(held.record)) return true;
    return "status" in held.record && held.record.status === "ready" ? false : undefined;
  }
  if (isMarker(record) === isMarker(held.record)) return undefined;
  if (!hasNaturalKey(entity)) return isMarker(record);
  // Two entries that share only their date: deleting one must not take the other.
  const unrelated = origin.base === null && !held.lineage.writes?.[writerOf(arrival)];
  return unrelated && isWriting(entity) ? !isMarker(record) : undefined;
}

function judge(entity: Entity, held: Version, arrival: Arrival, clock: Clock): Verdict {
  const { record, origin } = arrival;
  // A deleted habit's logs are gone, so it cannot come back.
  if (entity === "Habit" && isMarker(held.record)) return { wins: false, concurrent: true };
  const afterRestore = judgeAfterRestore(entity, held, arrival);
  if (afterRestore) return afterRestore;
  const sameWriter = held.lineage.writer === writerOf(arrival) && !isResent(arrival);
  // The stamp of a lost version may since have been given to another.
  const sawIt =
    origin?.base === stampOf(entity, held.record) &&
    !wonSince(held.lineage, origin.lostHead ?? Infinity);
  if (origin && (sameWriter || sawIt)) {
    return { wins: true, concurrent: false };
  }
  const wins = overruling(entity, held, arrival) ?? isLater(entity, held, arrival, clock);
  const looksLikeAnEdit = !origin && wins && (sameWriter || record.id === held.record.id);
  return { wins, concurrent: !looksLikeAnEdit };
}

const isLiveReflection = (entity: Entity, record: Stored | undefined): record is Reflection =>
  entity === "Reflection" && record !== undefined && !isMarker(record);

function combined(
  entity: Entity,
  held: Stored,
  { record, origin }: Arrival,
  verdict: Verdict,
): Stored {
  const [standing, arrived] = [writingIn(entity, held), writingIn(entity, record)];
  if (!standing) return verdict.wins ? record : held;
  const kept = keepingCopies(
    standing,
    (copy) => verdict.staleCopies !== "held" && !origin?.discarded?.includes(copy),
  );
  if (!arrived) return verdict.wins ? record : kept;
  // A client with no origin sends a record back whole, with copies that may since have gone.
  const brought = keepingCopies(arrived, () => !!origin && verdict.staleCopies !== "arrived");
  return mergeWritings(kept, brought, verdict);
}

/** The server's one rule for a change. `record` keeps its identity if nothing in it changed. */
export function merge(
  entity: Entity,
  held: Version | undefined,
  arrival: Arrival,
  clock: Clock,
): Version & { applied: boolean } {
  const [ours, theirs] = [arrival.record, held?.record];
  if (held && isRepeat(entity, held, arrival)) {
    const bothLive = isLiveReflection(entity, ours) && isLiveReflection(entity, theirs);
    if (bothLive && ours.healthWritten && !theirs.healthWritten) {
      return { record: { ...theirs, healthWritten: true }, lineage: held.lineage, applied: true };
    }
    return { ...held, applied: false };
  }

  const claimed = stampOf(entity, ours) ?? clock.now;
  const capped = capStamp(claimed, clock);
  const verdict = held ? judge(entity, held, arrival, clock) : { wins: true, concurrent: false };
  const { wins, concurrent } = verdict;
  const stamp = wins ? stampAfter(stampOf(entity, theirs), capped) : capped;
  const stamped = stamp === stampOf(entity, ours) ? ours : withStamp(entity, ours, stamp);
  // Replies and briefs cite a record by id, so it keeps the one that it has.
  const named = theirs && !isMarker(theirs) ? { ...stamped, id: theirs.id } : stamped;

  const record = theirs ? combined(entity, theirs, { ...arrival, record: named }, verdict) : named;
  const lineage = {
    ...noted(held?.lineage ?? {}, arrival),
    ...trailOf(entity, held, arrival, verdict, clock.now),
  };
  if (wins) {
    lineage.writer = isResent(arrival) ? undefined : writerOf(arrival);
    const wonATie = held && concurrent && stamp !== capped && capped >= rankOf(entity, held);
    lineage.tiedAt = wonATie ? capped : undefined;
    lineage.claimed = capped === claimed ? undefined : claimed;
  }
  return { record, lineage, applied: wins };
}
