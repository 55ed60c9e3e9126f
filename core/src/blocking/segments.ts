import {
  covering,
  DAY_MINUTES,
  lengthOf,
  startsOf,
  tokensOf,
  WEEK_MINUTES,
  type WeeklyBlock,
} from "./plan";

export interface Segment {
  /** Minutes since Sunday 00:00, or since midnight if daily. */
  start: number;
  length: number;
  daily: boolean;
  tokens: string[];
  /** What is shielded once it has ended. */
  after: string[];
}

function weeklySegments(schedules: WeeklyBlock[]): Segment[] {
  const edges = schedules.flatMap((block) =>
    startsOf(block).flatMap((start) => [start, (start + lengthOf(block)) % WEEK_MINUTES]),
  );
  const cuts = [...new Set(edges)].sort((a, b) => a - b);
  const tokensAt = (minute: number): string[] => tokensOf(covering(schedules, minute));
  return cuts
    .map((start, index) => {
      const end = cuts[(index + 1) % cuts.length]!;
      const length = (end - start + WEEK_MINUTES) % WEEK_MINUTES;
      return { start, length, daily: false, tokens: tokensAt(start), after: tokensAt(end) };
    })
    .filter(({ tokens }) => tokens.length > 0);
}

/** Cuts schedules into stretches that never overlap. One that recurs every day is listed once. */
export function segmentsOf(schedules: WeeklyBlock[]): Segment[] {
  const alike = new Map<string, Segment[]>();
  for (const segment of weeklySegments(schedules)) {
    const key = JSON.stringify({ ...segment, start: segment.start % DAY_MINUTES });
    alike.set(key, [...(alike.get(key) ?? []), segment]);
  }
  // A whole day needs its weekday, or its start and end would read the same.
  return [...alike.values()].flatMap((group) =>
    group.length === 7 && group[0]!.length < DAY_MINUTES ? { ...group[0]!, daily: true } : group,
  );
}
