import type { Reflection } from "../schemas/records";

type Copy = NonNullable<Reflection["conflictCopies"]>[number];

export interface Verdict {
  /** Whether the arriving version replaces the held one. */
  wins: boolean;
  /** Whether it was written without sight of the held one. */
  concurrent: boolean;
  /** The `completedAt` of each copy that its writer has dismissed. */
  dismissed: readonly string[];
}

const saysTheSame = (a: Copy, b: Copy): boolean =>
  a.score === b.score && a.win === b.win && a.lesson === b.lesson && a.goal === b.goal;

/** A copy is dismissed by its stamp, so no two may share one. */
function copyOf({ score, win, lesson, goal, completedAt }: Reflection, others: Copy[]): Copy {
  const taken = new Set(others.map((copy) => Date.parse(copy.completedAt)));
  let stamp = Date.parse(completedAt);
  while (taken.has(stamp)) stamp++;
  return { score, win, lesson, goal, completedAt: new Date(stamp).toISOString() };
}

function earliest(a: string | undefined, b: string | undefined): string | undefined {
  return a && b && Date.parse(b) < Date.parse(a) ? b : (a ?? b);
}

/** One night's entry from two versions of it, losing nothing that either writer has not seen. */
export function mergeReflections(
  held: Reflection,
  arrived: Reflection,
  { wins, concurrent, dismissed }: Verdict,
): Reflection {
  const [winner, loser] = wins ? [arrived, held] : [held, arrived];
  const copies = (held.conflictCopies ?? []).filter((c) => !dismissed.includes(c.completedAt));
  const merged = {
    ...winner,
    healthWritten: held.healthWritten || arrived.healthWritten,
    firstCompletedAt: earliest(held.firstCompletedAt, arrived.firstCompletedAt),
  };
  if (concurrent) {
    if (![winner, ...copies].some((kept) => saysTheSame(kept, loser))) {
      copies.push(copyOf(loser, copies));
    }
    if (loser.photoPath) merged.photoPath ??= loser.photoPath;
    if (loser.goalOutcome) merged.goalOutcome ??= loser.goalOutcome;
  }
  return { ...merged, conflictCopies: copies.length > 0 ? copies : undefined };
}
