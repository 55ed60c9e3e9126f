import type { SafetyLevel } from "@habit-coach/core/coaching";
import { type Day, shiftDay, startOf } from "@habit-coach/core/day";
import { RISK_DAYS } from "@habit-coach/core/safety/recent";

import { useRecentRisk } from "@/features/help/useRecentRisk";
import { repliedAt } from "@/lib/ai/progress";
import { aiQueue } from "@/lib/ai/queue";

import { type Exchange, safetySince, sittingIsOver } from "../conversation";
import { useArrival } from "./useArrival";

interface Sitting {
  /** Nothing has been said in this sitting, so the coach opens it. */
  fresh: boolean;
  arrivedAt: number;
  safety: SafetyLevel;
}

export function useSitting(exchanges: readonly Exchange[], today: Day): Sitting {
  const arrivedAt = useArrival();
  const last = exchanges.at(-1);
  const awaited = aiQueue.use().some(({ subject, problem }) => subject === last?.id && !problem);
  // A reply that arrived late has yet to be read, so it counts from then.
  const lastReply = repliedAt.use();
  const lastAt = last ? Math.max(last.at, lastReply) : -Infinity;
  const lapsed = sittingIsOver(lastAt, arrivedAt, today);

  const levels = [
    useRecentRisk().level,
    ...safetySince(exchanges, startOf(shiftDay(today, 1 - RISK_DAYS)).getTime()),
  ];
  const safety = (["crisis", "care"] as const).find((level) => levels.includes(level)) ?? "none";
  return { fresh: lapsed && !awaited, arrivedAt, safety };
}
