import type { Reflection } from "../schemas/records";
import { hashOf } from "./hash";

export type Copy = NonNullable<Reflection["conflictCopies"]>[number];

const answersOf = ({ score, win, lesson, goal }: Copy): string =>
  JSON.stringify([score, win, lesson, goal]);

const fingerprintOf = (version: Copy): number => hashOf(answersOf(version));

function versionsOf(entry: Reflection | undefined): Copy[] {
  return entry ? [entry, ...(entry.conflictCopies ?? [])] : [];
}

/** Fingerprints of the versions of an entry that the user saw and chose not to keep. */
export function discardedBy(
  after: Reflection | undefined,
  before: Reflection | undefined,
): number[] {
  const kept = versionsOf(after).map(fingerprintOf);
  return versionsOf(before)
    .map(fingerprintOf)
    .filter((fingerprint) => !kept.includes(fingerprint));
}

export function withoutCopies(entry: Reflection, discarded: readonly number[] = []): Reflection {
  const copies = entry.conflictCopies ?? [];
  const kept = copies.filter((copy) => !discarded.includes(fingerprintOf(copy)));
  if (kept.length === copies.length) return entry;
  return { ...entry, conflictCopies: kept.length > 0 ? kept : undefined };
}

/** Screens tell copies apart by their stamps, so no two may share one. */
export function copyOf(entry: Reflection, others: Copy[]): Copy {
  const { score, win, lesson, goal, completedAt, photoPath } = entry;
  const taken = new Set(others.map((copy) => Date.parse(copy.completedAt)));
  let stamp = Date.parse(completedAt);
  while (taken.has(stamp)) stamp++;
  const copy = { score, win, lesson, goal, completedAt: new Date(stamp).toISOString() };
  return photoPath ? { ...copy, photoPath } : copy;
}

function earliest(a: string | undefined, b: string | undefined): string | undefined {
  return a && b && Date.parse(b) < Date.parse(a) ? b : (a ?? b);
}

/**
 * One night's entry from two versions of it. If they are `concurrent`, written without sight of
 * each other, the one that loses is kept as a copy.
 */
export function mergeReflections(
  held: Reflection,
  arrived: Reflection,
  { wins, concurrent }: { wins: boolean; concurrent: boolean },
): Reflection {
  const [winner, loser] = wins ? [arrived, held] : [held, arrived];
  const copies = [...(held.conflictCopies ?? [])];
  const merged = {
    ...winner,
    healthWritten: held.healthWritten || arrived.healthWritten,
    firstCompletedAt: earliest(held.firstCompletedAt, arrived.firstCompletedAt),
  };
  if (concurrent) {
    if (!copies.map(answersOf).includes(answersOf(loser))) copies.push(copyOf(loser, copies));
    if (loser.photoPath) merged.photoPath ??= loser.photoPath;
    if (loser.goalOutcome) merged.goalOutcome ??= loser.goalOutcome;
  }
  const others = copies.filter((copy) => answersOf(copy) !== answersOf(winner));
  return { ...merged, conflictCopies: others.length > 0 ? others : undefined };
}
