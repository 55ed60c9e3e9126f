import { deviceLock } from "@/lib/device/lock";
import type { Recognition } from "@/lib/device/lock/types";
import { localValue } from "@/lib/store/local";
import { savePreferences } from "@/lib/store/write";
import { t } from "@/locales";

/** The lock takes effect for each device, so the synced `appLock` is only a record of the choice. */
export const appLock = localValue("app-lock", false);

export function recognise(): Promise<Recognition> {
  return deviceLock.authenticate(t("lock.prompt")).catch(() => "refused");
}

/** A device whose passcode has been removed can prove nothing, and removing it took the passcode. */
export function opensLock(recognition: Recognition): boolean {
  return recognition !== "refused";
}

/** Asks first either way. Resolves to why nothing changed, or null. */
export async function setAppLock(on: boolean): Promise<"refused" | "unavailable" | null> {
  const recognition = await recognise();
  if (recognition === "refused" || (on && recognition === "unavailable")) return recognition;
  await appLock.set(on);
  await savePreferences({ appLock: on });
  return null;
}
