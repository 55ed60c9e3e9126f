import { shiftDay, startOf } from "@habit-coach/core/day";
import { createWidget } from "expo-widgets";

import { faceOf } from "./face";
import { HabitsLayout, ReflectLayout, StreakLayout } from "./iosLayouts";
import type { Widgets } from "./types";

// The names are declared in plugins/widgets.js.
const installed = [
  createWidget("Streak", StreakLayout),
  createWidget("Habits", HabitsLayout),
  createWidget("Reflect", ReflectLayout),
];

let shown = false;

export const widgets: Widgets = {
  simulated: false,
  async show(timeline) {
    shown = true;
    const last = timeline.at(-1);
    const entries = [
      ...timeline.map((day) => ({ date: startOf(day.day), props: faceOf(day) })),
      // iOS keeps the last entry for ever, so it must not be a day's.
      { date: last ? startOf(shiftDay(last.day, 1)) : new Date(), props: faceOf(null) },
    ];
    installed.forEach((widget) => widget.updateTimeline(entries));
  },
};

/** A widget with no layout or no entries draws an error, as it would before the first sign-in. */
export async function fillEmptyWidgets(): Promise<void> {
  const held = await installed[0]!.getTimeline();
  if (held.length === 0 && !shown) await widgets.show([]);
}
