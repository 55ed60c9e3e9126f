import type { ReactElement } from "react";

import { SwitchRow } from "@/components/ui/ListRows";
import { noticeFailure } from "@/components/ui/notice";
import { namesDespiteLock } from "@/features/widgets/names";
import { widgets } from "@/lib/device/widgets";
import { t } from "@/locales";

export function WidgetNamesRow(): ReactElement {
  return (
    <SwitchRow
      label={t("widgets.row.label")}
      detail={t(widgets.simulated ? "widgets.row.simulated" : "widgets.row.detail")}
      value={namesDespiteLock.use()}
      onChange={(on) => noticeFailure(namesDespiteLock.set(on))}
    />
  );
}
