import { bestStreak } from "@habit-coach/core/habits/stats";

import { exchangesOf } from "@/features/coach/conversation";
import { getRecords, getTracks } from "@/lib/store/records";
import { getToday } from "@/lib/time/today";

import * as screens from "./screens";

/** Reads what Today had no need of, so that no other screen opens slower after years of use. */
async function readHistory(): Promise<void> {
  const steps = [
    ...getTracks().map((track) => () => bestStreak(track, getToday())),
    () => getRecords("CoachMessage"),
    () => exchangesOf(getRecords("CoachMessage")),
  ];
  for (const step of steps) {
    await new Promise((resolve) => setTimeout(resolve));
    step();
  }
}

/** One piece at a time, so that a tap never waits behind more than one. */
export async function preloadScreens(): Promise<void> {
  for (const screen of Object.values(screens)) await screen.preload();
  await readHistory();
}
