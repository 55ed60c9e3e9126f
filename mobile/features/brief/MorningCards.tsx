import { withholdsPassage } from "@habit-coach/core/safety/recent";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { useAccess } from "@/features/access/useAccess";
import { SupportCard } from "@/features/help/SupportCard";
import { useRecentRisk } from "@/features/help/useRecentRisk";
import { PassageCard } from "@/features/passage/components/PassageCard";
import { WithPassages } from "@/features/passage/components/WithPassages";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { BriefCard } from "./components/BriefCard";

function Invitation({ to }: { to: "subscribe" | "share" }): ReactElement {
  return (
    <Card
      tone="insight"
      eyebrow={t(`brief.${to}.title`)}
      onPress={() => router.push(to === "subscribe" ? "/paywall" : "/brief")}
    >
      <Words kind="small" tone="soft">
        {t(`brief.${to}.body`)}
      </Words>
      <Words kind="label">{t(`brief.${to}.action`)}</Words>
    </Card>
  );
}

/** Today's brief and passage. After a crisis entry, Today leads with support and sells nothing. */
export function MorningCards(): ReactElement | null {
  const today = useToday();
  const { subscriber, ai } = useAccess();
  const risk = useRecentRisk();
  if (risk.level === "crisis") return ai ? <BriefCard today={today} /> : null;
  if (!subscriber) return <Invitation to="subscribe" />;
  return (
    <Column gap="md">
      {ai ? <BriefCard today={today} /> : <Invitation to="share" />}
      <WithPassages>
        {({ dailyPassage }) =>
          withholdsPassage(risk, dailyPassage(today)) ? (
            <SupportCard risk={risk} />
          ) : (
            <PassageCard passage={dailyPassage(today)} date={today} />
          )
        }
      </WithPassages>
    </Column>
  );
}
