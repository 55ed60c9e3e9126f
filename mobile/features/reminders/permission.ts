import { create } from "zustand";

import { reminders } from "@/lib/device/reminders";
import type { ReminderPermission } from "@/lib/device/reminders/types";

/** Unset until the device has answered. */
export const useReminderPermission = create<{ permission?: ReminderPermission }>(() => ({}));

export async function checkReminderPermission(): Promise<void> {
  useReminderPermission.setState({ permission: await reminders.permission() });
}

/** Call when the user has just chosen a reminder time. It never asks twice. */
export async function askToRemind(): Promise<void> {
  useReminderPermission.setState({ permission: await reminders.ask() });
}
