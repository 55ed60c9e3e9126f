import * as z from "zod";

import { clockTime, id, instant, name, weekdays } from "./fields";

// Blocking records stay on the device: they are never synced.

export const blockScheduleSchema = z.object({
  id,
  name: name(60),
  appSelectionToken: z.string().min(1, "Choose the apps to block."),
  days: weekdays,
  start: clockTime,
  end: clockTime,
  enabled: z.boolean(),
});

export const blockSessionSchema = z.object({
  id,
  startedAt: instant,
  endsAt: instant,
  source: z.enum(["manual", "schedule"]),
  state: z.enum(["active", "ended", "cancelled"]),
});

export type BlockSchedule = z.infer<typeof blockScheduleSchema>;
export type BlockSession = z.infer<typeof blockSessionSchema>;
