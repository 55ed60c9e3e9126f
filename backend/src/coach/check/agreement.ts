import { daysBetween } from "@habit-coach/core/day";

import type { Polarity } from "./clauses";
import { type Figure, figuresIn } from "./figures";

export const DAYS_IN: Record<string, number> = {
  day: 1,
  night: 1,
  week: 7,
  month: 30.4,
  year: 365,
};

/** A ratio also states each of its sides, its whole and its percentage. */
export function implied(figure: Figure): Figure[] {
  const { kind, value, of = 0, polarity } = figure;
  if (kind !== "ratio" || of === 0) return [figure];
  const opposite: Polarity = polarity === "kept" ? "missed" : "kept";
  const sides = polarity
    ? [figure, { ...figure, value: of - value, polarity: opposite }]
    : [figure];
  return [
    ...sides.flatMap((side): Figure[] => [
      side,
      { ...side, kind: "count", of: undefined },
      { ...side, kind: "percent", value: (100 * side.value) / of, of: undefined },
    ]),
    { ...figure, kind: "window", value: of, of: undefined },
  ];
}

export function agrees(claim: Figure, known: Figure, clause: string): boolean {
  const { kind, value, hedged } = claim;
  const gap = Math.abs(value - known.value);
  if (kind === "score" || kind === "gap") {
    return known.kind === kind && gap <= (hedged ? 0.5 : Number.isInteger(value) ? 0.25 : 0.051);
  }
  if (claim.polarity && known.polarity && claim.polarity !== known.polarity) return false;
  if (kind === "percent") return known.kind === kind && gap <= (hedged ? 5 : 1);
  if (kind === "ratio") {
    const nearly = hedged && Math.abs(value / claim.of! - known.value / known.of!) <= 0.06;
    return known.kind === kind && (nearly || (gap === 0 && known.of === claim.of));
  }
  const scale = kind.endsWith("streak") ? (DAYS_IN[claim.unit] ?? 1) : 1;
  const isNear =
    Math.abs(value * scale - known.value) <=
    Math.max(scale / 2 - 0.5, hedged ? known.value * 0.1 : 0);
  const isTomorrows =
    kind === "streak" &&
    /\b(?:would|will) (?:be|make)|\bmakes? it\b/i.test(clause) &&
    value === known.value + 1;
  if (!isNear && !isTomorrows) return false;
  if (kind === "streak") {
    if (known.polarity === "missed" && claim.polarity !== "missed") return false;
    // "You have not run for 5 days" says what "you last ran 5 days ago" says.
    if (known.kind === "ago") return claim.polarity === "missed" && !/streak/i.test(clause);
    const isOver = /\b(?:had|once|reached|built|managed|before|earlier)\b/i.test(clause);
    return known.kind === kind || (isOver && known.kind === "best-streak");
  }
  if (kind !== "count") return known.kind === kind;
  if (known.kind === "window")
    return /\bscheduled\b|\bchances\b|\bof\b/i.test(clause) && !claim.polarity;
  if (known.kind === "streak" || known.kind === "ago") return DAYS_IN[claim.unit] === 1;
  return (
    (known.kind === "count" && (claim.unit === "entry") === (known.unit === "entry")) ||
    (known.unit === "entry" && !claim.polarity)
  );
}

/** The same number, of the same thing, in the user's own words. */
export function isEchoed(claim: Figure, texts: readonly string[]): boolean {
  return texts
    .flatMap((text) => figuresIn(text))
    .some(({ value, of, unit, kind }) => {
      if (value !== claim.value || of !== claim.of) return false;
      if (claim.kind === "amount") return unit === claim.unit || unit === "" || claim.unit === "";
      return claim.kind === "count" ? unit === claim.unit : kind === claim.kind;
    });
}

export function isRightlyAgo(
  { value, unit, hedged }: Figure,
  days: readonly string[],
  today: string,
): boolean {
  const length = DAYS_IN[unit] ?? 1;
  const slack = length === 1 ? Number(hedged) * 2 : length * 0.75;
  return days.some((day) => Math.abs(daysBetween(day, today) - value * length) <= slack);
}
