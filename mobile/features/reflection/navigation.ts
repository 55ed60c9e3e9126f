import type { Day } from "@habit-coach/core/day";
import { router } from "expo-router";

export function openEntry(date: Day): void {
  router.push({ pathname: "/entry/[date]", params: { date } });
}

export function writeNight(date: Day): void {
  router.push({ pathname: "/reflect", params: { date } });
}
