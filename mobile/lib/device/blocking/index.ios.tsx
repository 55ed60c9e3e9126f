import type { ReactElement } from "react";
import { Linking } from "react-native";
import * as system from "react-native-device-activity";

import { countOf, enforce, liftShields } from "./screenTime";
import type { AppPickerProps, Blocker, BlockPermission } from "./types";

/** The library reports a change 100 ms late, so closing at once would lose the choice. */
const LAST_CHANGE_MS = 300;

async function permission(): Promise<BlockPermission> {
  if (!system.isAvailable()) return "unavailable";
  // The status reads "not determined" for a moment after a launch and after the prompt.
  const status = await system.pollAuthorizationStatus();
  if (status === system.AuthorizationStatus.approved) return "granted";
  return status === system.AuthorizationStatus.denied ? "denied" : "askable";
}

/** An invisible anchor, from which the system presents its own picker. */
function AppPicker({ token, onPick, onClose }: AppPickerProps): ReactElement {
  return (
    <system.DeviceActivitySelectionSheetView
      style={{ position: "absolute", width: 1, height: 1 }}
      // The native prop refuses null.
      familyActivitySelection={token ?? undefined}
      onDismissRequest={() => setTimeout(onClose, LAST_CHANGE_MS)}
      onSelectionChange={({ nativeEvent }) => {
        const picked = nativeEvent.familyActivitySelection ?? null;
        // It also reports the selection that it opened with.
        if (picked !== token) onPick(picked);
      }}
    />
  );
}

export const blocker: Blocker = {
  simulated: false,
  permission,
  async requestPermission() {
    // Declining rejects; the status then tells the outcome.
    await system.requestAuthorization("individual").catch((error: unknown) => console.warn(error));
    return permission();
  },
  openSettings: () => void Linking.openSettings(),
  async apply(plan) {
    if (!plan.now && plan.schedules.length === 0) {
      liftShields();
      return null;
    }
    if ((await permission()) === "granted") return enforce(plan);
    liftShields();
    return "permission";
  },
  countApps: countOf,
  AppPicker,
};
