import { type BlockPlan, EMPTY_PLAN } from "@habit-coach/core/blocking/plan";
import { create } from "zustand";

import { getAccess } from "@/features/access/useAccess";
import { inTurn } from "@/features/shell/following";
import { blocker } from "@/lib/device/blocking";
import type { BlockPermission, BlockProblem } from "@/lib/device/blocking/types";
import { getSession } from "@/lib/session/session";

import { currentPlan, settleBlocks } from "./blocks";
import { recordEnforced } from "./history";

interface Enforcement {
  permission?: BlockPermission;
  problem: BlockProblem | null;
  /** What the system accepted. Screens call a block active only from this. */
  enforced: BlockPlan;
}

export const useEnforcement = create<Enforcement>(() => ({ problem: null, enforced: EMPTY_PLAN }));

const warn = (error: unknown): void => console.warn(error);

let following = false;

/** Hands the system the present plan: an empty one after a lapse or once signed out. */
export const applyPlan = inTurn(async () => {
  const signedIn = (): boolean => following && getSession().status === "ready";
  // A full disk must not keep a shield up.
  if (signedIn()) await settleBlocks().catch(warn);
  const plan = signedIn() && getAccess().subscriber ? currentPlan() : EMPTY_PLAN;
  const problem = await blocker.apply(plan).catch((): BlockProblem => "failed");
  const enforced = problem ? EMPTY_PLAN : plan;
  useEnforcement.setState({ problem, enforced });
  // Also while signing out, when the account's store is still open.
  if (getSession().status === "ready") await recordEnforced(enforced).catch(warn);
  if (signedIn()) useEnforcement.setState({ permission: await blocker.permission() });
});

export function setFollowing(value: boolean): Promise<void> {
  following = value;
  return applyPlan();
}
