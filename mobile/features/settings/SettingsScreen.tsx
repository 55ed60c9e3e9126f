import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { BelowFold } from "@/components/ui/BelowFold";
import { confirm } from "@/components/ui/confirm";
import { LinkRow, RowGroup } from "@/components/ui/ListRows";
import { noticeFailure } from "@/components/ui/notice";
import { Screen } from "@/components/ui/Screen";
import { signOut } from "@/lib/session/session";
import { getSyncStatus, isOnline, syncNow } from "@/lib/sync/status";
import { t } from "@/locales";

import { DeleteAllSheet } from "./components/DeleteAllSheet";
import { HealthRow } from "./components/device/HealthRow";
import { LockRow } from "./components/device/LockRow";
import { AutoAdjustRow, ReminderTimeRow } from "./components/device/ReminderRows";
import { SubscriptionRow } from "./components/device/SubscriptionRow";
import { WidgetNamesRow } from "./components/device/WidgetNamesRow";
import { ExportRow } from "./components/ExportRow";
import { SharingRows } from "./components/SharingRows";
import { SyncRow } from "./components/SyncRow";

async function signOutWithWarning(): Promise<void> {
  if (isOnline() && getSyncStatus().unsent > 0) await syncNow();
  const count = getSyncStatus().unsent;
  const warning = {
    title: t("settings.signOut.title"),
    body: t("settings.signOut.body", { count }),
    action: t("settings.signOut.label"),
  };
  if (count === 0 || (await confirm(warning))) await signOut();
}

export function SettingsScreen(): ReactElement {
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen title={t("settings.title")}>
      <RowGroup title={t("settings.groups.evening")}>
        <ReminderTimeRow />
        <AutoAdjustRow />
        <HealthRow />
      </RowGroup>
      <RowGroup title={t("settings.groups.privacy")}>
        <LockRow />
        <WidgetNamesRow />
      </RowGroup>
      <SharingRows />
      <BelowFold>
        <RowGroup title={t("settings.groups.account")}>
          <SubscriptionRow />
          <SyncRow />
          <LinkRow
            label={t("settings.help.label")}
            detail={t("settings.help.detail")}
            onPress={() => router.push("/help")}
          />
          <LinkRow
            label={t("settings.signOut.label")}
            onPress={() => noticeFailure(signOutWithWarning())}
          />
        </RowGroup>
        <RowGroup title={t("settings.groups.data")}>
          <ExportRow />
          <LinkRow
            label={t("settings.delete.label")}
            tone="danger"
            onPress={() => setDeleting(true)}
          />
        </RowGroup>
      </BelowFold>
      {deleting && <DeleteAllSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
