import {
  lengthOf,
  startsOf,
  WEEK_MINUTES,
  type WeeklyBlock,
} from "@habit-coach/core/blocking/plan";

import type { NativePlan, Span } from "@/modules/app-blocker/src/AppBlocker";

import type { BlockPlan } from "../types";
import { packagesOf } from "./token";

function weeklySpans(block: WeeklyBlock): Span[] {
  const packages = packagesOf(block.token);
  return startsOf(block).flatMap((from) => {
    const to = from + lengthOf(block);
    if (to <= WEEK_MINUTES) return [{ from, to, packages }];
    // Saturday night runs on into the start of the week.
    return [
      { from, to: WEEK_MINUTES, packages },
      { from: 0, to: to - WEEK_MINUTES, packages },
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
