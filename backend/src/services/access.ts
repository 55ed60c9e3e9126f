import type { Profile } from "@habit-coach/core/schemas/records";
import { isSubscriber } from "@habit-coach/core/subscription";

import { ApiError } from "../errors";

function requireSubscription(profile: Profile): void {
  if (isSubscriber(profile, new Date())) return;
  throw new ApiError(403, "subscription_required", "This needs a subscription.");
}

export const hasAiAccess = (profile: Profile): boolean =>
  profile.aiSharing && isSubscriber(profile, new Date());

/** The gate of every AI feature: a subscription first, then the user's consent. */
export function requireAiAccess(profile: Profile): void {
  requireSubscription(profile);
  if (profile.aiSharing) return;
  throw new ApiError(
    409,
    "ai_sharing_off",
    "AI sharing is off. Turn it on in Settings to use this.",
  );
}
