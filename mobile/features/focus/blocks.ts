import { type BlockPlan, clampMinutes, MINUTE_MS } from "@habit-coach/core/blocking/plan";
import {
  type BlockSchedule,
  type BlockSession,
  blockScheduleSchema,
  blockSessionSchema,
} from "@habit-coach/core/schemas/blocking";
import type { Journal } from "@habit-coach/core/schemas/journal";
import { randomUUID } from "expo-crypto";

import { getAccess } from "@/features/access/useAccess";
import { localValue } from "@/lib/store/local";
import { getProfile } from "@/lib/store/records";

import { scheduledSessions } from "./history";

type Session = BlockSession & { token: string };

export const schedules = localValue<BlockSchedule[]>("block-schedules", []);
export const sessions = localValue<Session[]>("block-sessions", []);
/** The apps chosen for Block now. */
export const chosenApps = localValue<string | null>("block-apps", null);

export const isOpen = ({ state }: BlockSession): boolean => state === "active";

// An iOS selection runs to kilobytes, which years of sessions must not each keep.
const closed = (all: Session[], state: Session["state"]): Session[] =>
  all.map((session) => ({ ...session, token: "", ...(isOpen(session) && { state }) }));

export function startBlock(token: string, minutes: number): Promise<void> {
  const now = Date.now();
  const session: Session = {
    id: randomUUID(),
    token,
    startedAt: new Date(now).toISOString(),
    endsAt: new Date(now + clampMinutes(minutes) * MINUTE_MS).toISOString(),
    source: "manual",
    state: "active",
  };
  return sessions.update((all) => [...closed(all, "cancelled"), session]);
}

/** Does nothing until apps have been chosen, and never cuts a running block short. */
export async function startOnChosenApps(minutes: number): Promise<void> {
  const token = chosenApps.get();
  if (token && !sessions.get().some(isOpen)) await startBlock(token, minutes);
}

export function endBlockEarly(): Promise<void> {
  return sessions.update((all) => closed(all, "cancelled"));
}

export async function saveSchedule(fields: BlockSchedule): Promise<void> {
  const saved = blockScheduleSchema.parse(fields);
  await schedules.update((all) =>
    all.some(({ id }) => id === saved.id)
      ? all.map((one) => (one.id === saved.id ? saved : one))
      : [...all, saved],
  );
}

export function deleteSchedule(id: string): Promise<void> {
  return schedules.update((all) => all.filter((one) => one.id !== id));
}

/** Closes a block whose time is up. A lapse also switches schedules off, and keeps them. */
export async function settleBlocks(): Promise<void> {
  const lapsed = !getAccess().subscriber;
  const open = sessions.get().find(isOpen);
  if (open && (lapsed || Date.parse(open.endsAt) <= Date.now())) {
    await sessions.update((all) => closed(all, "ended"));
  }
  if (lapsed && schedules.get().some(({ enabled }) => enabled)) {
    await schedules.update((all) => all.map((one) => ({ ...one, enabled: false })));
  }
}

export function currentPlan(): BlockPlan {
  const { autoRenews, paidThrough } = getProfile();
  const open = sessions.get().find(isOpen);
  return {
    schedules: schedules
      .get()
      .filter(({ enabled }) => enabled)
      .map(({ id, appSelectionToken: token, days, start, end }) => ({
        id,
        token,
        days,
        start,
        end,
      })),
    now: open
      ? { token: open.token, startsAt: Date.parse(open.startedAt), endsAt: Date.parse(open.endsAt) }
      : null,
    lapsesAt: autoRenews === false && paidThrough ? Date.parse(paidThrough) : null,
  };
}

/** Parsing drops the selection tokens, which never leave the device. */
export function exportableBlocks(): Pick<Journal, "blockSchedules" | "blockSessions"> {
  return {
    blockSchedules: blockScheduleSchema
      .omit({ appSelectionToken: true })
      .array()
      .parse(schedules.get()),
    blockSessions: blockSessionSchema.array().parse([...sessions.get(), ...scheduledSessions()]),
  };
}
