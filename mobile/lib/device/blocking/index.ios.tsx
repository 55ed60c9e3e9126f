import type { ReactElement } from "react";
import { Linking } from "react-native";
import * as system from "react-native-device-activity";

import { enforce, liftShields } from "./screenTime";
import type { AppPickerProps, Blocker, BlockPermission } from "./types";

async function permission(): Promise<BlockPermission> {
  if (!system.isAvailable()) return "unavailable";
  // The status reads "not determined" for a moment after a launch and after the prompt.
  const status = await system.pollAuthorizationStatus();
  if (status === system.AuthorizationStatus.approved) return "granted";
  return status === system.AuthorizationStatus.denied ? "denied" : "askable";
}

function countOf(selection?: system.ActivitySelectionMetadata): number {
  return selection
    ? selection.applicationCount + selection.categoryCount + selection.webDomainCount
    : 0;
}

/** An invisible anchor, from which the system presents its own picker. */
function AppPicker({ token, onPick, onClose }: AppPickerProps): ReactElement {
  return (
    <system.DeviceActivitySelectionSheetView
      style={{ position: "absolute", width: 1, height: 1 }}
      familyActivitySelection={token}
      onDismissRequest={onClose}
      onSelectionChange={({ nativeEvent }) => {
        const count = countOf(nativeEvent);
        onPick(count > 0 ? nativeEvent.familyActivitySelection : null, count);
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
  countApps: (token) =>
    countOf(system.activitySelectionMetadata({ activitySelectionToken: token })),
  AppPicker,
};
