import * as z from "zod";

export const PLAN_IDS = ["annual", "monthly", "weekly"] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** The subscriptions' product ids, the same in both stores. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  annual: "coach.annual",
  monthly: "coach.monthly",
  weekly: "coach.weekly",
};

export function isOurProduct(productId: string | null | undefined): boolean {
  return PLAN_IDS.some((plan) => PRODUCT_IDS[plan] === productId);
}

export const receiptSchema = z.discriminatedUnion("store", [
  z.object({
    store: z.enum(["apple", "google"]),
    /** Apple's signed transaction, or Google's purchase token. */
    purchaseToken: z.string().trim().min(1, "Must not be empty.").max(20_000),
  }),
  z.object({ store: z.literal("local"), planId: z.enum([...PLAN_IDS, "none"]) }),
]);

export type Receipt = z.infer<typeof receiptSchema>;
