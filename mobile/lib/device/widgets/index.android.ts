import { dayAt, shiftDay, startOf } from "@habit-coach/core/day";
import { type WidgetDay, widgetDayAt } from "@habit-coach/core/widgets/timeline";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { requestWidgetUpdate, type WidgetTaskHandlerProps } from "react-native-android-widget";

import { homeScreen } from "@/modules/home-screen/src/HomeScreen";

import { ANDROID_LAYOUTS } from "./androidLayouts";
import { type Face, faceOf } from "./face";
import type { Widgets } from "./types";

const STORAGE_KEY = "habit-coach/widgets";

async function storedFace(): Promise<Face> {
  try {
    const timeline = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "[]") as WidgetDay[];
    return faceOf(widgetDayAt(timeline, new Date()));
  } catch (error) {
    console.warn(error);
    return faceOf(null);
  }
}

/** A restart forgets both of these, and then draws every widget. */
function prepareToDraw(): void {
  homeScreen.sharePictures();
  homeScreen.redrawAt(startOf(shiftDay(dayAt(new Date()), 1)).getTime());
}

/** Android has no timelines: it wakes this, with the app closed, to draw whatever day it is. */
export async function drawWidget({
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  prepareToDraw();
  const layout = ANDROID_LAYOUTS[widgetInfo.widgetName];
  if (layout) renderWidget(layout(await storedFace()));
}

export const widgets: Widgets = {
  simulated: false,
  async show(timeline) {
    if (timeline.length === 0) await AsyncStorage.removeItem(STORAGE_KEY);
    else await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(timeline));
    prepareToDraw();
    const face = faceOf(widgetDayAt(timeline, new Date()));
    for (const [widgetName, layout] of Object.entries(ANDROID_LAYOUTS)) {
      await requestWidgetUpdate({ widgetName, renderWidget: () => layout(face) });
    }
  },
};
