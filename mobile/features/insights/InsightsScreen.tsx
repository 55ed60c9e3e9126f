import type { ReactElement } from "react";

import { Screen } from "@/components/ui/Screen";
import { AiConsentCard } from "@/features/access/AiConsentCard";
import { Gate } from "@/features/access/Gate";
import { useAccess } from "@/features/access/useAccess";
import { RecapList } from "@/features/recap/RecapList";
import { t } from "@/locales";

import { Patterns } from "./components/Patterns";

export function InsightsScreen(): ReactElement {
  const { ai } = useAccess();
  return (
    <Gate tab needs="subscription" title={t("insights.title")}>
      <Screen tab title={t("insights.title")}>
        <Patterns />
        {ai ? <RecapList /> : <AiConsentCard />}
      </Screen>
    </Gate>
  );
}
