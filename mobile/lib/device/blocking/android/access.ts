import { AppState } from "react-native";

import { confirm } from "@/components/ui/confirm";
import { t } from "@/locales";
import { type Access, appBlocker } from "@/modules/app-blocker/src/AppBlocker";

import type { BlockPermission } from "../types";

/** Android never refuses for good: Settings can always be opened again. */
export async function permission(): Promise<BlockPermission> {
  if (!appBlocker) return "unavailable";
  return appBlocker.missingAccess() ? "askable" : "granted";
}

function visitSettings(access: Access): Promise<void> {
  return new Promise((resolve) => {
    appBlocker?.openAccess(access);
    const watch = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      watch.remove();
      resolve();
    });
  });
}

/** Explains each missing permission, as Play requires, then opens its page in Settings. */
export async function requestPermission(): Promise<BlockPermission> {
  for (const access of ["usage", "overlay"] as const) {
    if (appBlocker?.missingAccess() !== access) continue;
    const agreed = await confirm({
      title: t(`appPicker.access.${access}.title`),
      body: t(`appPicker.access.${access}.body`),
      action: t("common.openSettings"),
    });
    if (!agreed) return "denied";
    try {
      await visitSettings(access);
    } catch {
      // Some Android builds ship without these pages.
      return "unavailable";
    }
    if (appBlocker.missingAccess() === access) return "denied";
  }
  return permission();
}

export function openSettings(): void {
  appBlocker?.openAccess(appBlocker.missingAccess() ?? "usage");
}
