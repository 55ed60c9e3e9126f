import type { SafetyLevel } from "../coaching";
import { type Commitment, commitmentsOf, duePlans, unkeptGoals } from "../commitments";
import { type Day, shiftDay } from "../day";
import type { Track } from "../habits/track";
import type { Plan, Reflection } from "../schemas/records";
import { type Gap, latestGap } from "./gaps";
import { type Starter, startersFor } from "./starters";

export type Opener =
  | { kind: "plan"; plan: Plan }
  | { kind: "goal"; commitment: Commitment }
  /** Oldest first. */
  | { kind: "unkept"; commitments: Commitment[] }
  | ({ kind: "gap" } & Gap);

export interface Opening {
  openers: Opener[];
  starters: Starter[];
}

export interface OpeningFacts {
  reflections: ReadonlyMap<Day, Reflection>;
  tracks: readonly Track[];
  plans: Iterable<Plan>;
  /** What the last days' entries and messages signal. */
  safety: SafetyLevel;
  today: Day;
}

const MOST_PLANS = 2;
const MOST_OPENERS = 3;
const STILL_LIVE_DAYS = 14;

/** One hard truth a sitting is enough. */
function hardTruth(commitments: Commitment[], { tracks, today }: OpeningFacts): Opener | null {
  const since = shiftDay(today, -STILL_LIVE_DAYS);
  const unkept = unkeptGoals(commitments).find((group) => group.at(-1)!.setOn >= since);
  if (unkept) return { kind: "unkept", commitments: unkept };
  const gap = latestGap(commitments, tracks, today);
  return gap && { kind: "gap", ...gap };
}

/** What the coach opens with. In a crisis that is nothing, and in distress no hard truth. */
export function openingFor(facts: OpeningFacts): Opening {
  const { reflections, tracks, plans, safety, today } = facts;
  if (safety === "crisis") return { openers: [], starters: [] };

  const commitments = commitmentsOf(reflections.values()).filter(({ setOn }) => setOn <= today);
  // The latest, or two plans left unanswered would hide every later one.
  const openers: Opener[] = duePlans(plans, today)
    .slice(-MOST_PLANS)
    .map((plan) => ({ kind: "plan", plan }));
  if (safety === "care") return { openers, starters: [] };

  const truth = hardTruth(commitments, facts);
  const latest = commitments.at(-1);
  const saidAlready = truth?.kind === "unkept" && truth.commitments.at(-1) === latest;
  if (latest && latest.dueOn >= today && !latest.outcome && !saidAlready) {
    openers.push({ kind: "goal", commitment: latest });
  }
  if (truth) openers.push(truth);
  return {
    openers: openers.slice(0, MOST_OPENERS),
    starters: startersFor(reflections, tracks, today),
  };
}
