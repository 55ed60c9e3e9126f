import type { Track } from "@habit-coach/core/habits/track";
import type { Entity, Profile, RecordOf } from "@habit-coach/core/schemas/records";

import { device } from "../session/device";
import { useStored } from "./useStored";

// A screen can render once more as its session ends, and then reads these.
const NO_RECORDS: ReadonlyMap<string, never> = new Map<string, never>();
const NO_TRACKS: readonly Track[] = [];
const NO_PROFILE: Profile = {
  id: "",
  authUid: "",
  createdAt: new Date(0).toISOString(),
  tier: "free",
  reminderTime: "21:00",
  autoAdjustReminder: false,
  healthConnected: false,
  appLock: false,
  aiSharing: false,
  timezone: "UTC",
  onboarded: true,
};

/** Live records by key, oldest first. The map keeps its identity until that entity changes. */
export function getRecords<E extends Entity>(entity: E): ReadonlyMap<string, RecordOf<E>> {
  return device.store()?.views.records(entity) ?? NO_RECORDS;
}

export function useRecords<E extends Entity>(entity: E): ReadonlyMap<string, RecordOf<E>> {
  return useStored(() => getRecords(entity));
}

export function useRecord<E extends Entity>(
  entity: E,
  key: string | null | undefined,
): RecordOf<E> | undefined {
  return useStored(() => (key ? getRecords(entity).get(key) : undefined));
}

export function getProfile(): Profile {
  return getRecords("Profile").values().next().value ?? NO_PROFILE;
}

export function useProfile(): Profile {
  return useStored(getProfile);
}

/** In order of creation. A track keeps its identity until its habit or logs change. */
export function getTracks(): readonly Track[] {
  return device.store()?.views.tracks() ?? NO_TRACKS;
}

export function useTracks(): readonly Track[] {
  return useStored(getTracks);
}

export function useTrack(habitId: string | undefined): Track | undefined {
  return useStored(() => getTracks().find(({ habit }) => habit.id === habitId));
}
