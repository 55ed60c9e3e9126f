import type { Entity, PassageNote, Reflection } from "../schemas/records";
import { hashOf } from "./hash";
import { isMarker, type Stored } from "./keys";

/** The user's own words for a date, of which a conflict loses none. */
export type Writing = Reflection | PassageNote;
export type Copy = NonNullable<Reflection["conflictCopies"]>[number];
export type NoteCopy = NonNullable<PassageNote["conflictCopies"]>[number];
type Words = Copy | NoteCopy;

export const isWriting = (entity: Entity): boolean =>
  entity === "Reflection" || entity === "PassageNote";

export function writingIn(entity: Entity, record: Stored | undefined): Writing | undefined {
  return isWriting(entity) && !isMarker(record) ? (record as Writing | undefined) : undefined;
}

export const wordsOf = (version: Words): string =>
  JSON.stringify(
    "text" in version ? [version.text] : [version.score, version.win, version.lesson, version.goal],
  );

const fingerprintOf = (version: Words): number => hashOf(wordsOf(version));
const copiesOf = (writing: Writing | undefined): Words[] => writing?.conflictCopies ?? [];
const versionsOf = (writing: Writing | undefined): Words[] =>
  writing ? [writing, ...copiesOf(writing)] : [];

function missingFrom(these: Words[], those: Words[]): number[] {
  const known = those.map(fingerprintOf);
  return these.map(fingerprintOf).filter((fingerprint) => !known.includes(fingerprint));
}

/** Fingerprints of the versions that the user saw and chose not to keep. */
export function discardedBy(after: Writing | undefined, before: Writing | undefined): number[] {
  return missingFrom(versionsOf(before), versionsOf(after));
}

/** Fingerprints of the copies that an edit makes, as when it swaps an entry with its copy. */
export function copiedBy(after: Writing | undefined, before: Writing | undefined): number[] {
  return missingFrom(copiesOf(after), copiesOf(before));
}

function withCopies<W extends Writing>(writing: W, copies: Words[]): W {
  return { ...writing, conflictCopies: copies.length > 0 ? copies : undefined };
}

export function keepingCopies<W extends Writing>(
  writing: W,
  keep: (fingerprint: number) => boolean,
): W {
  const kept = copiesOf(writing).filter((copy) => keep(fingerprintOf(copy)));
  return kept.length === copiesOf(writing).length ? writing : withCopies(writing, kept);
}

/** Screens tell an entry's copies apart by their stamps, so no two may share one. */
export function copyOf(entry: Copy, others: Copy[]): Copy {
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

function inheriting(winner: Reflection, loser: Reflection, concurrent: boolean): Reflection {
  const merged = {
    ...winner,
    healthWritten: winner.healthWritten || loser.healthWritten,
    firstCompletedAt: earliest(winner.firstCompletedAt, loser.firstCompletedAt),
  };
  if (concurrent && loser.photoPath) merged.photoPath ??= loser.photoPath;
  if (concurrent && loser.goalOutcome) merged.goalOutcome ??= loser.goalOutcome;
  return merged;
}

/**
 * One entry or note from two versions of it, with the copies of both. If they are `concurrent`,
 * written without sight of each other, the one that loses is kept as a copy too.
 */
export function mergeWritings(
  held: Writing,
  arrived: Writing,
  { wins, concurrent }: { wins: boolean; concurrent: boolean },
): Writing {
  const [winner, loser] = wins ? [arrived, held] : [held, arrived];
  const copies: Words[] = [];
  for (const version of [...copiesOf(held), ...copiesOf(arrived), ...(concurrent ? [loser] : [])]) {
    if ([winner, ...copies].map(wordsOf).includes(wordsOf(version))) continue;
    copies.push("text" in version ? { text: version.text } : copyOf(version, copies as Copy[]));
  }
  const merged = "text" in winner ? winner : inheriting(winner, loser as Reflection, concurrent);
  return withCopies(merged, copies);
}
