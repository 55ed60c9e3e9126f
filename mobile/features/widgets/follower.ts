import { widgetTimeline } from "@habit-coach/core/widgets/timeline";

import { appLock } from "@/features/lock/appLock";
import { inTurn, onForeground } from "@/features/shell/following";
import { widgets } from "@/lib/device/widgets";
import { onSessionEnd } from "@/lib/session/session";
import { getRecords, getTracks } from "@/lib/store/records";
import { onRecordsChanged } from "@/lib/store/write";
import { getToday, onNewDay } from "@/lib/time/today";

import { namesDespiteLock } from "./names";

const SHOWN_ENTITIES = new Set(["Habit", "HabitLog", "Reflection"]);

let signedIn = false;
/** What the device holds, so that an unchanged timeline is not sent again. */
let shown: string | undefined;

const update = inTurn(async () => {
  const source = {
    tracks: getTracks(),
    written: getRecords("Reflection"),
    lockOn: appLock.get(),
    namesDespiteLock: namesDespiteLock.get(),
  };
  const timeline = signedIn ? widgetTimeline(source, getToday()) : [];
  // A change of time zone moves every 04:00.
  const state = JSON.stringify([timeline, new Date().getTimezoneOffset()]);
  if (state === shown) return;
  shown = undefined;
  await widgets.show(timeline);
  shown = state;
});

onSessionEnd(() => {
  signedIn = false;
  return update();
});

/** Keeps the widgets in step with habits, reflections and the lock. */
export function start(): () => void {
  signedIn = true;
  shown = undefined;
  const stops = [
    onRecordsChanged((changes) => {
      if (changes.some(({ entity }) => SHOWN_ENTITIES.has(entity))) void update();
    }),
    appLock.subscribe(update),
    namesDespiteLock.subscribe(update),
    onForeground(update),
    onNewDay(update),
  ];
  void update();
  return () => stops.forEach((stop) => stop());
}
