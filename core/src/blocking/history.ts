// A schedule runs with the app closed, so what is kept is when it was in force, a row for each
// change. Its sessions are worked out from that.
import { weekdayOfNumber } from "../day";
import type { BlockSession } from "../schemas/blocking";
import {
  type BlockPlan,
  DAY_MINUTES,
  lengthOf,
  MINUTE_MS,
  minuteOfDay,
  type WeeklyBlock,
} from "./plan";

const DAY_MS = DAY_MINUTES * MINUTE_MS;

interface Times extends Omit<WeeklyBlock, "token"> {
  /** Minutes ahead of UTC, so that past sessions do not move with travel. */
  offset: number;
}

export interface Stretch extends Times {
  from: number;
  /** In the future when it is to end with the subscription. */
  until: number | null;
}

const keyOf = ({ id, days, start, end, offset }: Times): string =>
  JSON.stringify([id, days, start, end, offset]);

/** The history once the system enforces `plan` from `now`. */
export function historyWith(
  history: Stretch[],
  plan: BlockPlan,
  now: number,
  offset: number,
): Stretch[] {
  const wanted = plan.schedules.map(({ id, days, start, end }) => ({
    id,
    days,
    start,
    end,
    offset,
  }));
  const fresh = new Map(wanted.map((times) => [keyOf(times), times]));
  const kept = history.map((stretch) => {
    if (stretch.until !== null && stretch.until <= now) return stretch;
    const goesOn = fresh.delete(keyOf(stretch));
    return { ...stretch, until: goesOn ? plan.lapsesAt : now };
  });
  const added = [...fresh.values()].map((times) => ({ ...times, from: now, until: plan.lapsesAt }));
  return [...kept, ...added];
}

/** One session for each time that a schedule has run, up to `now`. */
export function sessionsIn(stretch: Stretch, now: number): BlockSession[] {
  const { id, days, from } = stretch;
  const offset = stretch.offset * MINUTE_MS;
  const until = stretch.until ?? Infinity;
  const sessions: BlockSession[] = [];
  // From the day before, whose overnight block may still have been running.
  for (let day = Math.floor((from + offset) / DAY_MS) - 1; ; day++) {
    const due = day * DAY_MS + minuteOfDay(stretch.start) * MINUTE_MS - offset;
    const [starts, ends] = [Math.max(due, from), due + lengthOf(stretch) * MINUTE_MS];
    if (starts >= until || starts > now) return sessions;
    if (ends <= from || !days.includes(weekdayOfNumber(day))) continue;
    const over = until < ends ? "cancelled" : "ended";
    sessions.push({
      id: `${id}:${starts}`,
      startedAt: new Date(starts).toISOString(),
      endsAt: new Date(ends).toISOString(),
      source: "schedule",
      state: Math.min(until, ends) <= now ? over : "active",
    });
  }
}
