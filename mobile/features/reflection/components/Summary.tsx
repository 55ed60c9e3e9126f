import type { Nights } from "@habit-coach/core/reflections/answers";
import { lookBack } from "@habit-coach/core/reflections/look-back";
import { reflectionRisk } from "@habit-coach/core/safety/recent";
import type { Reflection } from "@habit-coach/core/schemas/records";
import { memo } from "react";

import { goBack } from "@/components/ui/BackButton";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Page } from "@/components/ui/Page";
import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
import { useReadRisk } from "@/features/help/riskReader";
import { SupportCard } from "@/features/help/SupportCard";
import { shortDate } from "@/lib/text/dates";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { openEntry } from "../navigation";
import { spokenScore } from "../wording";
import { SummaryHero } from "./SummaryHero";
import { TalkButton } from "./TalkButton";
import { WeekCard } from "./WeekCard";

interface SummaryProps {
  entry: Reflection;
  nights: Nights;
}

export const Summary = memo(function Summary({ entry, nights }: SummaryProps) {
  const { date } = entry;
  const today = useToday();
  const read = useReadRisk();
  const risk = reflectionRisk(entry, read);
  if (risk.level === "crisis") {
    return (
      <Screen
        title={t("reflection.summary.crisisTitle")}
        footer={<Button kind="plain" label={t("common.done")} onPress={goBack} />}
      >
        <SupportCard risk={risk} />
      </Screen>
    );
  }

  const hurting = risk.level === "care";
  const past = hurting ? null : lookBack(nights, date, read);
  const pastWords = past && (past.entry.win.trim() || past.entry.lesson.trim());
  return (
    <Page
      footer={
        <Row wrap>
          <TalkButton date={date} />
          <Button label={t("common.done")} onPress={goBack} style={{ flexGrow: 3 }} />
        </Row>
      }
    >
      <SummaryHero entry={entry} nights={nights} today={today} quiet={hurting} />
      <SupportCard risk={risk} />
      <WeekCard nights={nights} date={date} today={today} />
      {past && (
        <Card
          tone="insight"
          eyebrow={t(`reflection.summary.${past.ago}`)}
          onPress={() => openEntry(past.entry.date)}
        >
          {!!pastWords && <Words numberOfLines={3}>{pastWords}</Words>}
          <Words kind="caption" tone="soft">
            {shortDate(past.entry.date, today)} · {spokenScore(past.entry.score)}
          </Words>
        </Card>
      )}
      {!past && !hurting && entry.goal.trim() !== "" && date === today && (
        <Card eyebrow={t("reflection.summary.tomorrow")}>
          <Words numberOfLines={3}>{entry.goal.trim()}</Words>
        </Card>
      )}
    </Page>
  );
});
