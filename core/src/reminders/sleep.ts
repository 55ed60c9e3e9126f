import { type Day, localTimeOf, shiftDay } from "../day";

export interface SleepSpan {
  start: Date;
  end: Date;
}

export const SLEEP_NIGHTS = 7;

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;
const NOON = 12 * 60;
const WIND_DOWN_MINUTES = 60;
const EARLIEST_REMINDER = 19 * 60;
const LATEST_REMINDER = 23 * 60 + 30;
const LONGEST_WAKING_MINUTES = 45;
const SHORTEST_SLEEP_MINUTES = 90;
const SHORTEST_DAYTIME_SLEEP_MINUTES = 240;
const DAYTIME = { from: 9 * 60, to: 18 * 60 };

const minuteOfDay = (instant: Date): number => instant.getHours() * 60 + instant.getMinutes();

/** Joins a night's stages, and its copies from several sources, into stretches of sleep. */
function stretchesOf(spans: readonly SleepSpan[]): SleepSpan[] {
  const stretches: SleepSpan[] = [];
  for (const span of [...spans].sort((a, b) => a.start.getTime() - b.start.getTime())) {
    const last = stretches.at(-1);
    if (!last || span.start.getTime() - last.end.getTime() > LONGEST_WAKING_MINUTES * MINUTE_MS) {
      stretches.push({ ...span });
    } else if (span.end > last.end) {
      last.end = span.end;
    }
  }
  return stretches;
}

function isNap({ start, end }: SleepSpan): boolean {
  const byDay = minuteOfDay(start) >= DAYTIME.from && minuteOfDay(start) < DAYTIME.to;
  const shortest = byDay ? SHORTEST_DAYTIME_SLEEP_MINUTES : SHORTEST_SLEEP_MINUTES;
  return end.getTime() - start.getTime() < shortest * MINUTE_MS;
}

/** Each night's first sleep, in minutes from that night's midnight before: 00:30 is 24.5 hours. */
function startsByNight(spans: readonly SleepSpan[]): Map<Day, number> {
  const starts = new Map<Day, number>();
  for (const { start } of stretchesOf(spans).filter((stretch) => !isNap(stretch))) {
    const date = localTimeOf(start).slice(0, 10);
    const afterMidnight = minuteOfDay(start) < NOON;
    const night = afterMidnight ? shiftDay(date, -1) : date;
    if (starts.has(night)) continue;
    starts.set(night, minuteOfDay(start) + (afterMidnight ? MINUTES_PER_DAY : 0));
  }
  return starts;
}

function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return Math.round((sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2);
}

/** "HH:mm", an hour before the median sleep start of the nights before `today`; null without any. */
export function reminderFromSleep(spans: readonly SleepSpan[], today: Day): string | null {
  const firstNight = shiftDay(today, -SLEEP_NIGHTS);
  const starts = [...startsByNight(spans)]
    .filter(([night]) => night >= firstNight && night < today)
    .map(([, start]) => start);
  if (starts.length === 0) return null;
  const wanted = median(starts) - WIND_DOWN_MINUTES;
  const minutes = Math.min(Math.max(wanted, EARLIEST_REMINDER), LATEST_REMINDER);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
}
