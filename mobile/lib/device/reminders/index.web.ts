import type { NightReminder } from "@habit-coach/core/reminders/nights";

import { simulatedState } from "../simulated";
import type { Reminders } from "./types";

const scheduled = simulatedState<readonly NightReminder[]>("reminders", []);

export const reminders: Reminders = {
  permission: async () => "unsupported",
  ask: async () => "unsupported",
  replace: async (next) => scheduled.write(next),
  onOpened: () => () => {},
};
