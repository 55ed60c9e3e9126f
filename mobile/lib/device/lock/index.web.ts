import { simulatedState } from "../simulated";
import type { DeviceLock, Recognition } from "./types";

const recognition = simulatedState<Recognition>("lock", "recognised");

export const deviceLock: DeviceLock = {
  simulated: true,
  authenticate: async () => recognition.read(),
  hidePreviews: async () => {},
};
