import { type BlockPlan, runningAt } from "@habit-coach/core/blocking/plan";
import { useEffect, useState } from "react";

import { useEnforcement } from "./enforcement";

/** What the system is enforcing this second. */
export function useRunning(): { running: BlockPlan; time: number } {
  const { enforced } = useEnforcement();
  const [tick, setTick] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setTick(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  // A block may have started since the last tick.
  const time = Math.max(tick, enforced.now?.startsAt ?? 0);
  return { running: runningAt(enforced, time), time };
}
