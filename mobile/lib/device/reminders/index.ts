import type { LocalTime } from "@habit-coach/core/day";
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  type SchedulableNotificationTriggerInput,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";

import { t } from "@/locales";

import type { ReminderPermission, Reminders } from "./types";

const CHANNEL = "evening-reminder";
/** A reminder's identifier is this, then its night. */
const PREFIX = "reflect:";

function permissionOf({ granted, canAskAgain }: NotificationPermissionsStatus): ReminderPermission {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "denied";
}

async function openChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  const channel = { name: t("reminders.channel"), importance: AndroidImportance.DEFAULT };
  await setNotificationChannelAsync(CHANNEL, channel);
}

/** iOS follows the wall clock through travel. Android has only instants, renewed on each opening. */
function triggerAt(at: LocalTime): SchedulableNotificationTriggerInput {
  if (Platform.OS === "android") {
    return { type: SchedulableTriggerInputTypes.DATE, date: new Date(at), channelId: CHANNEL };
  }
  const [year, month, day, hour, minute] = at.split(/[-T:]/).map(Number);
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute };
}

export const reminders: Reminders = {
  permission: async () => permissionOf(await getPermissionsAsync()),

  async ask() {
    // Android shows its question only once a channel exists.
    await openChannel();
    return permissionOf(await requestPermissionsAsync());
  },

  async replace(next) {
    await openChannel();
    // Scheduling under the same identifier replaces, so no night is ever left without its reminder.
    for (const { night, at } of next) {
      await scheduleNotificationAsync({
        identifier: PREFIX + night,
        content: {
          title: t("reminders.notification.title"),
          body: t("reminders.notification.body"),
          sound: true,
        },
        trigger: triggerAt(at),
      });
    }
    const wanted = new Set(next.map(({ night }) => PREFIX + night));
    for (const { identifier } of await getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(PREFIX) && !wanted.has(identifier)) {
        await cancelScheduledNotificationAsync(identifier);
      }
    }
  },

  onOpened(listener) {
    function report(response: NotificationResponse | null): void {
      const identifier = response?.notification.request.identifier;
      if (!identifier?.startsWith(PREFIX)) return;
      clearLastNotificationResponse();
      listener(identifier.slice(PREFIX.length));
    }
    report(getLastNotificationResponse());
    const taps = addNotificationResponseReceivedListener(report);
    return () => taps.remove();
  },
};
