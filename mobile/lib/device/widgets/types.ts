import type { WidgetDay } from "@habit-coach/core/widgets/timeline";

export interface Widgets {
  simulated: boolean;
  /** Replaces all that the widgets hold. An empty timeline clears them. */
  show(timeline: readonly WidgetDay[]): Promise<void>;
}
