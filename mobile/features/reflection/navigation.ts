import type { Day } from "@habit-coach/core/day";
import { router } from "expo-router";

export function openEntry(date: Day): void {
  router.push({ pathname: "/entry/[date]", params: { date } });
}

/** Never stacks a second form for the night, which would overwrite the draft of the first. */
export function writeNight(date: Day): void {
  router.navigate({ pathname: "/reflect", params: { date } });
}
