import type { PlanId } from "@habit-coach/core/schemas/billing";
import type { Profile } from "@habit-coach/core/schemas/records";
import { addDays } from "date-fns/addDays";

import type { Context } from "../../context";
import { updateProfile } from "../../db/profiles";
import { ApiError } from "../../errors";

const TRIAL_DAYS = 7;
const FIRST_PERIOD_DAYS = { annual: TRIAL_DAYS, monthly: 30, weekly: 7 };

/** Local mode's pretend purchase. "none" lets the subscription lapse. */
export async function setLocalPlan(
  { db, settings }: Context,
  profileId: string,
  planId: PlanId | "none",
): Promise<Profile> {
  if (!settings.localMode) {
    throw new ApiError(400, "invalid_request", "store: Pretend purchases are for local mode only.");
  }
  const inDays = (days: number): string => addDays(new Date(), days).toISOString();
  return updateProfile(db, profileId, (profile) => ({
    ...profile,
    tier: planId === "none" ? "free" : "subscriber",
    trialEndsAt: planId === "annual" ? inDays(TRIAL_DAYS) : null,
    paidThrough: planId === "none" ? null : inDays(FIRST_PERIOD_DAYS[planId]),
    autoRenews: planId !== "none",
  }));
}
