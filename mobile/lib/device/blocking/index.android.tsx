import { palette } from "@/constants/theme";
import { t } from "@/locales";
import { appBlocker, type NativePlan } from "@/modules/app-blocker/src/AppBlocker";

import { openSettings, permission, requestPermission } from "./android/access";
import { AppPicker } from "./android/AppPicker";
import { spansOf } from "./android/spans";
import { packagesOf } from "./android/token";
import type { Blocker, BlockPlan, BlockProblem } from "./types";

async function apply(plan: BlockPlan): Promise<BlockProblem | null> {
  const { ground, text, soft, action, onAction } = palette;
  const native: NativePlan = {
    ...spansOf(plan),
    lapsesAt: plan.lapsesAt,
    words: t("appPicker.cover", { returnObjects: true }),
    colours: { ground, text, soft, action, onAction },
  };
  try {
    // Stored even without permission, so that a block that was ended cannot come back with it.
    await appBlocker?.setPlan(JSON.stringify(native));
  } catch {
    return "failed";
  }
  const spans = [...native.weekly, ...native.once];
  if (spans.length === 0) return null;
  if ((await permission()) !== "granted") return "permission";
  return spans.some((span) => span.packages.length === 0) ? "failed" : null;
}

export const blocker: Blocker = {
  simulated: false,
  permission,
  requestPermission,
  openSettings,
  apply,
  countApps: (token) => packagesOf(token).length,
  AppPicker,
};
