import { steadyFor } from "@habit-coach/core/blocking/plan";

import { getAccess } from "@/features/access/useAccess";
import { onForeground } from "@/features/shell/following";
import { getSession, onSessionEnd } from "@/lib/session/session";
import { onRecordsChanged } from "@/lib/store/write";

import { currentPlan, schedules, sessions } from "./blocks";
import { applyPlan, setFollowing, useEnforcement } from "./enforcement";

onSessionEnd(() => setFollowing(false));

/** Keeps the system's shields in step with the blocks, the clock and the subscription. */
export function start(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function watchClock(): void {
    clearTimeout(timer);
    if (getSession().status !== "ready") return;
    const plan = currentPlan();
    if (!plan.now && plan.schedules.length === 0) return;
    timer = setTimeout(
      () => {
        if (getSession().status !== "ready") return;
        const over = plan.now !== null && plan.now.endsAt <= Date.now();
        if (over || !getAccess().subscriber) void applyPlan();
        else watchClock();
      },
      steadyFor(plan, Date.now()),
    );
  }

  const stops = [
    schedules.subscribe(applyPlan),
    sessions.subscribe(applyPlan),
    onForeground(applyPlan),
    onRecordsChanged((changes) => {
      if (changes.some(({ entity }) => entity === "Profile")) void applyPlan();
    }),
    useEnforcement.subscribe(watchClock),
    () => clearTimeout(timer),
  ];
  void setFollowing(true);
  return () => stops.forEach((stop) => stop());
}
