// Screen Time has one shared blocklist, and with the app closed only stored actions run. So every
// callback rebuilds the whole list, which makes the order of an end and the next start irrelevant.
import {
  BLOCK_MINUTES,
  type BlockPlan,
  DAY_MINUTES,
  MINUTE_MS,
  shieldedAt,
  tokensOf,
  WEEK_MINUTES,
} from "@habit-coach/core/blocking/plan";
import { type Segment, segmentsOf } from "@habit-coach/core/blocking/segments";
import * as system from "react-native-device-activity";

import type { BlockProblem } from "./types";

const MOST_APPS = 50;
/** Of the system's 20 activities, one is kept for Block now and one for a lapse. */
const MOST_SEGMENTS = 18;
const ACTIVITY_PREFIX = "focus-";

interface Monitor {
  schedule: system.DeviceActivitySchedule;
  onStart: system.Action[];
  onEnd: system.Action[];
}

function recurring({ start, length, daily }: Segment): system.DeviceActivitySchedule {
  const at = (minute: number): system.DateComponents => ({
    ...(!daily && { weekday: Math.floor((minute % WEEK_MINUTES) / DAY_MINUTES) + 1 }),
    hour: Math.floor((minute % DAY_MINUTES) / 60),
    minute: minute % 60,
  });
  return { intervalStart: at(start), intervalEnd: at(start + length), repeats: true };
}

function once(from: number, to: number): system.DeviceActivitySchedule {
  const at = (date: Date): system.DateComponents => ({
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    second: date.getSeconds(),
    // These are instants, which travel and daylight saving must not move.
    timeZoneOffsetInSeconds: -date.getTimezoneOffset() * 60,
  });
  return { intervalStart: at(new Date(from)), intervalEnd: at(new Date(to)), repeats: false };
}

function monitorsFor(
  plan: BlockPlan,
  segments: Segment[],
  idOf: (token: string) => string,
): Monitor[] {
  const { now, lapsesAt } = plan;
  function only(tokens: string[], from?: number): system.Action[] {
    const when = from === undefined ? {} : { neverTriggerBefore: new Date(from) };
    return [
      { type: "resetBlocks", ...when },
      ...tokens.map((token): system.Action => ({
        type: "blockSelection",
        familyActivitySelectionId: idOf(token),
        ...when,
      })),
    ];
  }
  // Actions can wait for a date but cannot expire, so a later rebuild overrides an earlier one.
  const lapse = lapsesAt === null ? [] : only([], lapsesAt);
  const rebuild = (tokens: string[]): system.Action[] => [
    ...(now ? only([...tokens, now.token]) : []),
    ...only(tokens, now?.endsAt),
    ...lapse,
  ];

  const monitors = segments.map((segment) => ({
    schedule: recurring(segment),
    onStart: rebuild(segment.tokens),
    onEnd: rebuild(segment.after),
  }));
  if (now) {
    const onEnd = [...only(shieldedAt(plan, now.endsAt)), ...lapse];
    monitors.push({ schedule: once(now.startsAt, now.endsAt), onStart: [], onEnd });
  }
  if (lapsesAt !== null && monitors.length > 0) {
    const schedule = once(lapsesAt, lapsesAt + BLOCK_MINUTES.min * MINUTE_MS);
    monitors.push({ schedule, onStart: only([]), onEnd: only([]) });
  }
  return monitors;
}

/** The apps, categories and sites in a selection. One that the system cannot read has none. */
export function countOf(token: string): number {
  const counts = system.activitySelectionMetadata({ activitySelectionToken: token });
  // The Swift record spells it so; the library's type says `webDomainCount`.
  const { webdomainCount = 0 } = (counts ?? {}) as { webdomainCount?: number };
  return counts ? counts.applicationCount + counts.categoryCount + webdomainCount : 0;
}

function appsInUnion(tokens: string[]): number {
  const all = tokens.reduce(
    (a, b) =>
      system.union({ activitySelectionToken: a }, { activitySelectionToken: b })
        ?.familyActivitySelection ?? a,
  );
  return system.activitySelectionMetadata({ activitySelectionToken: all })?.applicationCount ?? 0;
}

function problemIn(plan: BlockPlan, segments: Segment[]): BlockProblem | null {
  if (segments.length > MOST_SEGMENTS) return "too-many-schedules";
  if (segments.some(({ length }) => length < BLOCK_MINUTES.min)) return "too-short";
  const shields = segments.map(({ tokens }) => tokens);
  if (plan.now) {
    const { startsAt, endsAt } = plan.now;
    for (let time = startsAt; time < endsAt; time += BLOCK_MINUTES.min * MINUTE_MS)
      shields.push(shieldedAt(plan, time));
    shields.push(shieldedAt(plan, endsAt - 1));
  }
  return shields.some((tokens) => tokens.length > 0 && appsInUnion(tokens) > MOST_APPS)
    ? "too-many-apps"
    : null;
}

export function liftShields(): void {
  // Stopping a running interval fires its end, so its actions go first.
  // By prefix, which also takes the events that those ends left behind last time.
  system.cleanUpAfterActivity(ACTIVITY_PREFIX);
  system.stopMonitoring();
  system.resetBlocks();
  system.userDefaultsRemove("familyActivitySelectionIds");
}

/** Enforces all of a plan, or none of it and says why. */
export async function enforce(plan: BlockPlan): Promise<BlockProblem | null> {
  liftShields();
  try {
    const segments = segmentsOf(plan.schedules);
    const tokens = tokensOf(plan.now ? [...plan.schedules, plan.now] : plan.schedules);
    const problem = tokens.some((token) => countOf(token) === 0)
      ? "failed"
      : problemIn(plan, segments);
    if (problem) return problem;

    const idOf = (token: string): string => `selection-${tokens.indexOf(token)}`;
    for (const token of tokens)
      system.setFamilyActivitySelectionId({ id: idOf(token), familyActivitySelection: token });
    for (const token of shieldedAt(plan, Date.now()))
      system.blockSelection({ activitySelectionId: idOf(token) });
    for (const [index, { schedule, onStart, onEnd }] of monitorsFor(
      plan,
      segments,
      idOf,
    ).entries()) {
      // A fresh name, so that a stopped monitor's late end finds no actions.
      const activityName = `${ACTIVITY_PREFIX}${index}-${Date.now()}`;
      system.configureActions({ activityName, callbackName: "intervalDidStart", actions: onStart });
      system.configureActions({ activityName, callbackName: "intervalDidEnd", actions: onEnd });
      await system.startMonitoring(activityName, schedule, []);
    }
    return null;
  } catch (error) {
    console.warn("Screen Time refused the plan.", error);
    // A shield without its monitor would never lift.
    liftShields();
    return "failed";
  }
}
