import { healthStore } from "@/lib/device/health";
import type { HealthAccess } from "@/lib/device/health/types";
import { localValue } from "@/lib/store/local";
import { savePreferences } from "@/lib/store/write";

/** The connection takes effect for each device, so the synced `healthConnected` only records it. */
export const healthConnection = localValue("health-connection", false);

export async function disconnectHealth(): Promise<void> {
  await healthConnection.set(false);
  await savePreferences({ healthConnected: false, autoAdjustReminder: false });
}

export async function connectHealth(): Promise<HealthAccess> {
  const access = await healthStore.connect().catch((): HealthAccess => "unavailable");
  if (access === "denied") await disconnectHealth();
  if (access === "granted" || access === "withoutSleep") {
    await healthConnection.set(true);
    const adjusting = access === "granted" ? {} : { autoAdjustReminder: false };
    await savePreferences({ healthConnected: true, ...adjusting });
  }
  return access;
}
