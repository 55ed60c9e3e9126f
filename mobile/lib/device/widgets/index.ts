// The browser's version. Phones resolve index.ios.ts and index.android.ts.
import type { WidgetDay } from "@habit-coach/core/widgets/timeline";

import { simulatedState } from "../simulated";
import type { Widgets } from "./types";

const shown = simulatedState<readonly WidgetDay[]>("widgets", []);

export const widgets: Widgets = {
  simulated: true,
  show: async (timeline) => shown.write(timeline),
};
