import type { ReactElement } from "react";

import { SwitchRow } from "@/components/ui/ListRows";
import { noticeFailure, showNotice } from "@/components/ui/notice";
import { appLock, setAppLock } from "@/features/lock/appLock";
import { deviceLock } from "@/lib/device/lock";
import { t } from "@/locales";

async function change(on: boolean): Promise<void> {
  const problem = await setAppLock(on);
  if (problem) showNotice(t(`lock.row.${problem}`));
}

export function LockRow(): ReactElement {
  return (
    <SwitchRow
      label={t("lock.row.label")}
      detail={t(deviceLock.simulated ? "lock.row.simulated" : "lock.row.detail")}
      value={appLock.use()}
      onChange={(on) => noticeFailure(change(on))}
    />
  );
}
