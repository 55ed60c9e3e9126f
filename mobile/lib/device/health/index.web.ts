import { simulatedState } from "../simulated";
import type { HealthAccess, HealthStore, MindfulSession } from "./types";

const access = simulatedState<HealthAccess>("health.access", "granted");
const sleep = simulatedState<{ start: string; end: string }[]>("health.sleep", []);
const mindful = simulatedState<MindfulSession[]>("health.mindful", []);

export const healthStore: HealthStore = {
  simulated: true,
  connect: async () => access.read(),

  async readSleep(from, to) {
    if (access.read() !== "granted") return [];
    return sleep
      .read()
      .map(({ start, end }) => ({ start: new Date(start), end: new Date(end) }))
      .filter(({ start, end }) => end > from && start < to);
  },

  async writeMindful(session) {
    if (access.read() !== "granted") return false;
    // Every write is kept, so that a second one would show.
    mindful.write([...mindful.read(), session]);
    return true;
  },
};
