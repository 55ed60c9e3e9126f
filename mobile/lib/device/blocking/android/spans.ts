import type { NativePlan, Span } from "@/modules/app-blocker/src/AppBlocker";

import type { BlockPlan } from "../types";
import { packagesOf } from "./token";

const DAY = 24 * 60;
const WEEK = 7 * DAY;

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function weeklySpans({ token, days, start, end }: BlockPlan["schedules"][number]): Span[] {
  const packages = packagesOf(token);
  return days.flatMap((day) => {
    const from = day * DAY + minutesOf(start);
    const to = (end <= start ? day + 1 : day) * DAY + minutesOf(end);
    if (to <= WEEK) return [{ from, to, packages }];
    // Saturday night runs on into the start of the week.
    return [
      { from, to: WEEK, packages },
      { from: 0, to: to - WEEK, packages },
    ];
  });
}

/** Flattens a plan, so that the Kotlin side only compares numbers. */
export function spansOf({ schedules, now }: BlockPlan): Pick<NativePlan, "weekly" | "once"> {
  return {
    weekly: schedules.flatMap(weeklySpans),
    once: now ? [{ from: now.startsAt, to: now.endsAt, packages: packagesOf(now.token) }] : [],
  };
}
