import { localTimeOf, shiftDay, startOf } from "@habit-coach/core/day";
import { remindersAhead } from "@habit-coach/core/reminders/nights";
import { reminderFromSleep, SLEEP_NIGHTS } from "@habit-coach/core/reminders/sleep";
import { router } from "expo-router";

import { healthConnection } from "@/features/health/connection";
import { inTurn, onForeground } from "@/features/shell/following";
import { healthStore } from "@/lib/device/health";
import { reminders } from "@/lib/device/reminders";
import { onSessionEnd } from "@/lib/session/session";
import { localValue } from "@/lib/store/local";
import { getProfile, getRecords } from "@/lib/store/records";
import { onRecordsChanged } from "@/lib/store/write";
import { getToday, onNewDay } from "@/lib/time/today";

import { askToRemind, checkReminderPermission, useReminderPermission } from "./permission";
import { adjustsToSleep, reminderTimeOf, timeFromSleep } from "./reminderTime";

/** Android would allow a second question, but one is enough. */
const askedAfterReflecting = localValue("reminder-asked", false);

async function readSleep(): Promise<void> {
  const today = getToday();
  const from = startOf(shiftDay(today, -SLEEP_NIGHTS));
  const sleep = adjustsToSleep(getProfile()) ? await healthStore.readSleep(from, new Date()) : [];
  const time = reminderFromSleep(sleep, today);
  if (time !== timeFromSleep.get()) await timeFromSleep.set(time);
}

/** For someone who skipped onboarding, the end of a reflection is when a reminder makes sense. */
async function offerReminders(): Promise<void> {
  if (useReminderPermission.getState().permission !== "askable") return;
  if (askedAfterReflecting.get()) return;
  await askedAfterReflecting.set(true);
  await askToRemind();
}

let signedIn = false;
/** What the device holds, so that an unchanged plan is not sent again. */
let scheduled: string | undefined;

const schedule = inTurn(async () => {
  const now = new Date();
  const written = getRecords("Reflection");
  const time = reminderTimeOf(getProfile());
  const next = signedIn
    ? remindersAhead(time, localTimeOf(now), (night) => written.has(night))
    : [];
  const state = JSON.stringify([next, now.getTimezoneOffset(), useReminderPermission.getState()]);
  if (state === scheduled) return;
  await reminders.replace(next);
  scheduled = state;
});

const followSleep = inTurn(readSleep);

async function refresh(): Promise<void> {
  await followSleep();
  await schedule();
}

function wake(): void {
  void checkReminderPermission();
  void refresh();
}

onSessionEnd(() => {
  signedIn = false;
  return schedule();
});

/** Keeps the device's reminders in step with the chosen time, sleep and the nights written. */
export function start(): () => void {
  signedIn = true;
  scheduled = undefined;
  const stops = [
    onRecordsChanged((changes) => {
      if (changes.some(({ entity }) => entity === "Profile")) void refresh();
      const reflected = changes.filter(({ entity }) => entity === "Reflection");
      if (reflected.length > 0) void schedule();
      if (reflected.some(({ origin }) => origin === "local")) void offerReminders();
    }),
    healthConnection.subscribe(refresh),
    useReminderPermission.subscribe(schedule),
    onForeground(wake),
    onNewDay(refresh),
    reminders.onOpened((date) => router.navigate({ pathname: "/reflect", params: { date } })),
  ];
  wake();
  return () => stops.forEach((stop) => stop());
}
