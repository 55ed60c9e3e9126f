import type { Profile } from "@habit-coach/core/schemas/records";
import { isSubscriber } from "@habit-coach/core/subscription";

import { getProfile, useProfile } from "@/lib/store/records";

export interface Access {
  subscriber: boolean;
  /** A subscriber who has agreed to AI sharing. */
  ai: boolean;
}

function accessOf(profile: Profile): Access {
  const subscriber = isSubscriber(profile, new Date());
  return { subscriber, ai: subscriber && profile.aiSharing };
}

export function getAccess(): Access {
  return accessOf(getProfile());
}

export function useAccess(): Access {
  return accessOf(useProfile());
}
