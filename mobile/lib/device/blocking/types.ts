import type { BlockPlan } from "@habit-coach/core/blocking/plan";
import type { ComponentType } from "react";

export type { BlockPlan };
export type BlockPermission = "granted" | "askable" | "denied" | "unavailable";
export type BlockProblem =
  "permission" | "too-many-apps" | "too-many-schedules" | "too-short" | "failed";

export interface AppPickerProps {
  token: string | null;
  /** May come with every change. The picker stays open until it calls `onClose`. */
  onPick(token: string | null): void;
  onClose(): void;
}

export interface Blocker {
  /** True where nothing is really blocked. */
  simulated: boolean;
  permission(): Promise<BlockPermission>;
  requestPermission(): Promise<BlockPermission>;
  openSettings(): void;
  /** Replaces everything that the system enforces. An empty plan lifts every shield. */
  apply(plan: BlockPlan): Promise<BlockProblem | null>;
  countApps(token: string): number;
  AppPicker: ComponentType<AppPickerProps>;
}
