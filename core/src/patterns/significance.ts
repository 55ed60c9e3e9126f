const LARGEST_EXACT_GROUP = 16;

export const total = (scores: readonly number[]): number =>
  scores.reduce((sum, score) => sum + score, 0);

/** The share of all groups of this size, drawn from `all`, whose sum is at least `sum`. */
function exactTail(all: readonly number[], size: number, sum: number): number {
  const width = size * Math.max(...all) + 1;
  // ways[n][s]: how many choices of n scores add up to s.
  const ways = Array.from({ length: size + 1 }, () => new Float64Array(width));
  ways[0]![0] = 1;
  for (const score of all) {
    for (let n = size; n > 0; n--) {
      const [without, withScore] = [ways[n - 1]!, ways[n]!];
      for (let s = score; s < width; s++) withScore[s]! += without[s - score]!;
    }
  }
  const sums = [...ways[size]!];
  return total(sums.slice(sum)) / total(sums);
}

/** The same share by the normal curve, whose tail is bounded from above by Mills' ratio. */
function normalTail(all: readonly number[], size: number, sum: number): number {
  const mean = total(all) / all.length;
  const variance = total(all.map((score) => (score - mean) ** 2)) / (all.length - 1);
  const z = (sum - size * mean) / Math.sqrt(variance * size * (1 - size / all.length));
  return z > 0 ? Math.min(1, Math.exp(-(z * z) / 2) / (z * Math.sqrt(2 * Math.PI))) : 1;
}

/**
 * A one-sided permutation test: the chance that `higher` would beat `lower` by this much if the
 * habit made no difference. It assumes nothing about the spread of the scores, which are 1 to 10.
 */
export function chanceOfGap(higher: readonly number[], lower: readonly number[]): number {
  // Counting is cheaper from the smaller group, and mirrored scores swap the groups' roles.
  const mirror = (score: number): number => 11 - score;
  const [group, rest] =
    higher.length <= lower.length ? [higher, lower] : [lower.map(mirror), higher.map(mirror)];
  if (group.length === 0) return 1;
  const tail = group.length <= LARGEST_EXACT_GROUP ? exactTail : normalTail;
  return tail([...group, ...rest], group.length, total(group));
}
