import { DIRECTORY_URL } from "@habit-coach/core/safety/helplines";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { ControlRow, LinkRow, RowGroup } from "@/components/ui/ListRows";
import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
import { t } from "@/locales";

import { HelpLines, reach, siteName } from "./HelpLines";

const STEPS = ["company", "distance", "doctor"] as const;

export function HelpScreen(): ReactElement {
  return (
    <Screen title={t("help.open")}>
      <Words tone="soft">{t("help.intro")}</Words>
      <Card>
        <HelpLines />
      </Card>
      <RowGroup title={t("help.meanwhile")}>
        {STEPS.map((step) => (
          <ControlRow
            key={step}
            label={t(`help.steps.${step}.label`)}
            detail={t(`help.steps.${step}.detail`)}
          />
        ))}
        <LinkRow
          label={t("help.elsewhere")}
          detail={t("help.elsewhereDetail", { site: siteName(DIRECTORY_URL) })}
          onPress={() => reach("", DIRECTORY_URL)}
        />
      </RowGroup>
      <Words kind="caption" tone="muted">
        {t("help.notCare")}
      </Words>
    </Screen>
  );
}
