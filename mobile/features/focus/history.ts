import { historyWith, sessionsIn, type Stretch } from "@habit-coach/core/blocking/history";
import type { BlockPlan } from "@habit-coach/core/blocking/plan";
import type { BlockSession } from "@habit-coach/core/schemas/blocking";

import { localValue } from "@/lib/store/local";

const history = localValue<Stretch[]>("block-history", []);

/** Notes which schedules the system is enforcing from now on. */
export async function recordEnforced(plan: BlockPlan): Promise<void> {
  const now = new Date();
  const next = (earlier: Stretch[]): Stretch[] =>
    historyWith(earlier, plan, now.getTime(), -now.getTimezoneOffset());
  const changed = JSON.stringify(next(history.get())) !== JSON.stringify(history.get());
  if (changed) await history.update(next);
}

export function scheduledSessions(): BlockSession[] {
  return history.get().flatMap((stretch) => sessionsIn(stretch, Date.now()));
}
