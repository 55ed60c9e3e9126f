import type { PlanId } from "@habit-coach/core/schemas/billing";

export interface BillingPlan {
  id: PlanId;
  /** As the store writes it, with its currency. */
  price: string;
  /** Null when the plan has no trial, or this user has had it. */
  trialDays: number | null;
}

/** `pending`: waiting for a parent's approval or a slow payment. `none`: nothing to restore. */
export type BillingOutcome = "subscribed" | "pending" | "cancelled" | "none";

/** The server decides who subscribes: each of these ends by storing the profile that it returns. */
export interface Billing {
  pretend: boolean;
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: PlanId): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  /** Brings the entitlement up to date without asking the user anything. */
  entitlement(): Promise<void>;
  /** Opens the place where the subscription is changed or cancelled. */
  manage(): Promise<void>;
  /** Follows purchases that complete later or elsewhere. */
  watch(onFailure: (error: unknown) => void): () => void;
}
