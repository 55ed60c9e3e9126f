import type { Profile } from "./schemas/records";

/**
 * A device that is offline cannot see a renewal, so the paid-through date ends a subscription
 * only when auto-renew is known to be off. Any other lapse is the server's to confirm, in `tier`.
 */
export function isSubscriber(
  { tier, paidThrough, autoRenews }: Pick<Profile, "tier" | "paidThrough" | "autoRenews">,
  now: Date,
): boolean {
  if (tier !== "subscriber") return false;
  return !(autoRenews === false && paidThrough && Date.parse(paidThrough) <= now.getTime());
}
