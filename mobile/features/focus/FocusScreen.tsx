import type { ReactElement } from "react";

import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
import { Gate } from "@/features/access/Gate";
import { blocker } from "@/lib/device/blocking";
import { t } from "@/locales";

import { isOpen, sessions } from "./blocks";
import { BlockNow } from "./components/BlockNow";
import { Obstacle } from "./components/Obstacle";
import { OpenBlock } from "./components/OpenBlock";
import { ScheduleList } from "./components/ScheduleList";
import { useEnforcement } from "./enforcement";

export function FocusScreen(): ReactElement {
  const { permission } = useEnforcement();
  const open = sessions.use().some(isOpen);
  return (
    <Gate needs="subscription" title={t("focus.title")}>
      <Screen title={t("focus.title")}>
        {blocker.simulated && (
          <Words kind="small" tone="soft">
            {t("focus.simulated")}
          </Words>
        )}
        <Obstacle />
        {open ? <OpenBlock /> : (permission ?? "granted") === "granted" && <BlockNow />}
        <ScheduleList />
      </Screen>
    </Gate>
  );
}
