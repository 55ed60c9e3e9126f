import type { Side } from "../read/clauses";
import { type Figure, says } from "../read/figures";

/** So many of so many, on one side. A count with no whole has `of` 0. */
export interface Tally {
  value: number;
  of: number;
  side: Side;
}

const ROUGHLY = 6;

export const bothSides = (kept: number, of: number): Tally[] => [
  { value: kept, of, side: "kept" },
  { value: of - kept, of, side: "missed" },
];

/** Whether a figure states a tally: as a ratio, a share, its count or its whole. */
export function statesTally(
  figure: Figure,
  side: Side,
  tally: Tally,
  { mayBeWhole = false } = {},
): boolean {
  const { form, value, of = 0, hedge } = figure;
  if (form === "plain" && mayBeWhole && says(figure, tally.of)) return true;
  if (side && tally.side && side !== tally.side) return false;
  if (form === "plain") return says(figure, tally.value);
  if (tally.of === 0) return false;
  const share = (100 * tally.value) / tally.of;
  if (form === "every") return share >= (hedge ? 75 : 100);
  if (form === "percent") {
    // Halves, thirds and quarters are round figures.
    const isRound = value % 25 === 0 || !Number.isInteger(value);
    const slack = hedge ? ROUGHLY : isRound ? 3 : 1;
    return Math.abs(value - share) <= slack || (hedge !== "about" && says(figure, share));
  }
  if (of === tally.of) return value === tally.value;
  // "Two out of three" and "about 7 in 10" are shares.
  const isAShare = form === "ratio" && tally.of > of && (of <= 5 || (of === 10 && hedge !== null));
  return isAShare && Math.abs((100 * value) / of - share) <= (hedge ? ROUGHLY : 1);
}
