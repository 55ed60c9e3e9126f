import type { Profile } from "@habit-coach/core/schemas/records";

import { healthConnection } from "@/features/health/connection";
import { localValue } from "@/lib/store/local";

/** The time that sleep data gives. It stays on this device, apart from the manual time. */
export const timeFromSleep = localValue<string | null>("reminder-from-sleep", null);

export function adjustsToSleep(profile: Profile): boolean {
  return profile.autoAdjustReminder && healthConnection.get();
}

export function reminderTimeOf(profile: Profile): string {
  return (adjustsToSleep(profile) && timeFromSleep.get()) || profile.reminderTime;
}
