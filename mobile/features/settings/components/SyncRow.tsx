import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";

import { ControlRow } from "@/components/ui/ListRows";
import { RoundButton } from "@/components/ui/RoundButton";
import { type SyncStatus, syncNow, useSyncStatus } from "@/lib/sync/status";
import { t } from "@/locales";

function describe({ online, syncing, unsent, refused, error }: SyncStatus): string {
  if (syncing && online) return t("settings.sync.syncing");
  return [
    online ? error?.message : t("settings.sync.offline"),
    unsent > 0 ? t("settings.sync.unsent", { count: unsent }) : t("settings.sync.done"),
    refused[0] && t("settings.sync.refused", { message: refused[0].message }),
  ]
    .filter(Boolean)
    .join(" ");
}

export function SyncRow(): ReactElement {
  return (
    <ControlRow label={t("settings.sync.label")} detail={describe(useSyncStatus())}>
      <RoundButton icon={RefreshCw} label={t("settings.sync.now")} onPress={syncNow} />
    </ControlRow>
  );
}
