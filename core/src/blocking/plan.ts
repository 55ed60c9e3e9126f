export const BLOCK_MINUTES = { min: 15, usual: 30, max: 240 } as const;
export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 24 * 60;
export const WEEK_MINUTES = 7 * DAY_MINUTES;

/** In local time. An end that is not after the start is on the next day. */
export interface WeeklyBlock {
  id: string;
  token: string;
  days: number[];
  start: string;
  end: string;
}

/** All that the system is to enforce. Instants are epoch milliseconds. */
export interface BlockPlan {
  schedules: WeeklyBlock[];
  now: { token: string; startsAt: number; endsAt: number } | null;
  /** Set only when auto-renew is known to be off. */
  lapsesAt: number | null;
}

export const EMPTY_PLAN: BlockPlan = { schedules: [], now: null, lapsesAt: null };

export function clampMinutes(minutes: number): number {
  return Math.min(BLOCK_MINUTES.max, Math.max(BLOCK_MINUTES.min, Math.round(minutes)));
}

export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function lengthOf({ start, end }: Pick<WeeklyBlock, "start" | "end">): number {
  return (minuteOfDay(end) - minuteOfDay(start) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
}

/** Wall-clock minutes since Sunday 00:00. */
function minuteOfWeek(instant: number): number {
  const date = new Date(instant);
  return date.getDay() * DAY_MINUTES + date.getHours() * 60 + date.getMinutes();
}

export function startsOf({ days, start }: WeeklyBlock): number[] {
  return days.map((day) => day * DAY_MINUTES + minuteOfDay(start));
}

export function covering(schedules: WeeklyBlock[], minute: number): WeeklyBlock[] {
  return schedules.filter((block) =>
    startsOf(block).some(
      (start) => (minute - start + WEEK_MINUTES) % WEEK_MINUTES < lengthOf(block),
    ),
  );
}

export function tokensOf(blocks: { token: string }[]): string[] {
  return [...new Set(blocks.map(({ token }) => token))].sort();
}

/** The part of a plan that is in force at an instant. */
export function runningAt(plan: BlockPlan, instant: number): BlockPlan {
  const { now, lapsesAt } = plan;
  if (lapsesAt !== null && instant >= lapsesAt) return EMPTY_PLAN;
  return {
    schedules: covering(plan.schedules, minuteOfWeek(instant)),
    now: now && now.startsAt <= instant && instant < now.endsAt ? now : null,
    lapsesAt,
  };
}

/** The selections whose union is shielded at an instant. */
export function shieldedAt(plan: BlockPlan, instant: number): string[] {
  const { schedules, now } = runningAt(plan, instant);
  return tokensOf(now ? [...schedules, now] : schedules);
}

/** Milliseconds for which `runningAt` certainly stays the same: a minute at most. */
export function steadyFor({ now, lapsesAt }: BlockPlan, instant: number): number {
  const waits = [now?.endsAt, lapsesAt].map((edge) => (edge ?? 0) - instant);
  return Math.min(MINUTE_MS - (instant % MINUTE_MS), ...waits.filter((wait) => wait > 0));
}
