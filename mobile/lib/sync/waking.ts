import { AppState } from "react-native";

import { device } from "../session/device";
import { watchNetwork } from "./network";

let watching = false;

/** Syncs when the network returns or the app comes to the front, without waiting out a backoff. */
export function syncOnWaking(): void {
  if (watching) return;
  watching = true;
  watchNetwork((connected) => {
    // Only the server's answer turns `online` back on: a network is not yet a connection.
    if (!connected) device.status.setState({ online: false });
    else void device.syncNow();
  });
  AppState.addEventListener("change", (state) => {
    if (state === "active") void device.syncNow();
  });
}
