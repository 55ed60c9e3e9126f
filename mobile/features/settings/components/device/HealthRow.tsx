import type { ReactElement } from "react";

import { SwitchRow } from "@/components/ui/ListRows";
import { noticeFailure, showNotice } from "@/components/ui/notice";
import { connectHealth, disconnectHealth, healthConnection } from "@/features/health/connection";
import { healthStore } from "@/lib/device/health";
import { t } from "@/locales";

async function connect(): Promise<void> {
  const access = await connectHealth();
  if (access !== "granted") showNotice(t(`reminders.health.${access}`));
}

export function HealthRow(): ReactElement {
  return (
    <SwitchRow
      label={t("reminders.health.label")}
      detail={t(healthStore.simulated ? "reminders.health.simulated" : "reminders.health.detail")}
      value={healthConnection.use()}
      onChange={(on) => noticeFailure(on ? connect() : disconnectHealth())}
    />
  );
}
