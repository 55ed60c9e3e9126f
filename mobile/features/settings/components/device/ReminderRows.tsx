import { type ReactElement, useEffect } from "react";
import { Linking } from "react-native";

import { ControlRow, LinkRow, SwitchRow } from "@/components/ui/ListRows";
import { noticeFailure, showNotice } from "@/components/ui/notice";
import { TimeField } from "@/components/ui/TimeField";
import { connectHealth, healthConnection } from "@/features/health/connection";
import {
  askToRemind,
  checkReminderPermission,
  useReminderPermission,
} from "@/features/reminders/permission";
import { timeFromSleep } from "@/features/reminders/reminderTime";
import { useProfile } from "@/lib/store/records";
import { savePreferences } from "@/lib/store/write";
import { t } from "@/locales";

async function setAutoAdjust(on: boolean): Promise<void> {
  const access = on ? await connectHealth() : "granted";
  if (access === "granted") await savePreferences({ autoAdjustReminder: on });
  else showNotice(t(`reminders.health.${access}`));
}

export function ReminderTimeRow(): ReactElement {
  const { reminderTime } = useProfile();
  const { permission } = useReminderPermission();
  useEffect(() => void checkReminderPermission(), []);
  return (
    <>
      <ControlRow
        label={t("reminders.time")}
        detail={permission === "unsupported" ? t("reminders.cannotRemind") : undefined}
      >
        <TimeField
          label={t("reminders.time")}
          value={reminderTime}
          onChange={(time) => noticeFailure(savePreferences({ reminderTime: time }))}
        />
      </ControlRow>
      {(permission === "askable" || permission === "denied") && (
        <LinkRow
          label={t("reminders.allow")}
          detail={t(permission === "askable" ? "reminders.allowDetail" : "reminders.blocked")}
          onPress={permission === "askable" ? askToRemind : () => Linking.openSettings()}
        />
      )}
    </>
  );
}

export function AutoAdjustRow(): ReactElement {
  const { autoAdjustReminder, reminderTime } = useProfile();
  const on = healthConnection.use() && autoAdjustReminder;
  const adjusted = timeFromSleep.use();
  const whenOn = adjusted
    ? t("reminders.adjust.set", { time: adjusted })
    : t("reminders.adjust.noData", { time: reminderTime });
  return (
    <SwitchRow
      label={t("reminders.adjust.label")}
      detail={on ? whenOn : t("reminders.adjust.off")}
      value={on}
      onChange={(next) => noticeFailure(setAutoAdjust(next))}
    />
  );
}
