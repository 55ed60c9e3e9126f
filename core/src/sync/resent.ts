// After a restore from backup, devices send again what the server lost. Along one history a
// record's stamps only rise, so they put old versions in order. What was written since the restore
// is another branch, and may be in conflict.
import type { Entity } from "../schemas/records";
import { wordsOf, writingIn } from "./conflicts";
import { hashOf } from "./hash";
import type { Stored } from "./keys";
import type { Arrival, Lineage, Verdict, Version } from "./merge";
import { stampOf } from "./stamps";

const ANCESTORS_KEPT = 8;

/** A version that the server once confirmed, as opposed to an edit of one. */
export const isResent = ({ origin }: Arrival): boolean =>
  origin?.lostHead !== undefined && origin.write === 0;

export const wonSince = ({ wonAt = 0 }: Lineage, lostHead: number): boolean => wonAt > lostHead;

function fingerprintOf(entity: Entity, record: Stored): number {
  const writing = writingIn(entity, record);
  return hashOf(`${stampOf(entity, record)}${writing ? wordsOf(writing) : ""}`);
}

/** Undefined where the usual rules decide. */
export function judgeAfterRestore(
  entity: Entity,
  { record, lineage }: Version,
  arrival: Arrival,
): Verdict | undefined {
  const { lostHead, base } = arrival.origin ?? {};
  if (lostHead === undefined || typeof base !== "number") return undefined;
  const outdated = (newest: number): Verdict => ({
    wins: false,
    concurrent: false,
    staleCopies: base < newest ? "arrived" : undefined,
  });

  if (wonSince(lineage, lostHead)) {
    const { resentUpTo = -Infinity, ancestors = [] } = lineage;
    const known = [...ancestors, fingerprintOf(entity, record)];
    const isKnown = base <= resentUpTo || known.includes(fingerprintOf(entity, arrival.record));
    return isResent(arrival) && isKnown ? outdated(resentUpTo) : undefined;
  }
  const stamp = stampOf(entity, record) ?? -Infinity;
  if (base <= stamp) return isResent(arrival) ? outdated(stamp) : undefined;
  const gainedCopies = (lineage.contestedAt ?? 0) > lostHead;
  return { wins: true, concurrent: false, staleCopies: gainedCopies ? undefined : "held" };
}

/** What `judgeAfterRestore` will need to know of this change. */
export function trailOf(
  entity: Entity,
  held: Version | undefined,
  arrival: Arrival,
  { wins, concurrent }: Verdict,
  now: number,
): Lineage {
  const { lostHead, base } = arrival.origin ?? {};
  const { ancestors = [], resentUpTo = -Infinity } = held?.lineage ?? {};
  const trail: Lineage = {};
  if (lostHead !== undefined && typeof base === "number") {
    trail.resentUpTo = Math.max(base, resentUpTo);
  }
  if (concurrent) trail.contestedAt = now;
  if (wins) trail.wonAt = isResent(arrival) ? undefined : now;
  if (wins && held) {
    trail.ancestors = [...ancestors, fingerprintOf(entity, held.record)].slice(-ANCESTORS_KEPT);
  }
  return trail;
}
