import ShieldOff from "lucide-react-native/icons/shield-off";
import type { ReactElement } from "react";

import { ErrorCard, StateCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { blocker } from "@/lib/device/blocking";
import { t } from "@/locales";

import { applyPlan, useEnforcement } from "../enforcement";

function ask(): void {
  void blocker.requestPermission().then(applyPlan, applyPlan);
}

function openSettings(): void {
  blocker.openSettings();
  void applyPlan();
}

/** Why the system is not enforcing blocks, if it is not. */
export function Obstacle(): ReactElement | null {
  const { permission, problem } = useEnforcement();
  if (permission && permission !== "granted") {
    return (
      <StateCard
        icon={ShieldOff}
        title={t(`focus.${permission}.title`)}
        body={t(`focus.${permission}.body`)}
      >
        {permission === "askable" && <Button label={t("focus.allow")} onPress={ask} />}
        {permission === "denied" && (
          <Button label={t("common.openSettings")} onPress={openSettings} />
        )}
      </StateCard>
    );
  }
  if (!problem) return null;
  return (
    <ErrorCard
      title={t("focus.notRunning")}
      body={t(`focus.problem.${problem}`)}
      onRetry={applyPlan}
    />
  );
}
