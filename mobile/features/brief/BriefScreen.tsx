import type { Day } from "@habit-coach/core/day";
import { type ReactElement, useState } from "react";

import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { Screen } from "@/components/ui/Screen";
import { Gate } from "@/features/access/Gate";
import { SupportCard } from "@/features/help/SupportCard";
import { useRecentRisk } from "@/features/help/useRecentRisk";
import { DailyPassage } from "@/features/passage/components/DailyPassage";
import { longDate } from "@/lib/text/dates";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { BriefBody } from "./components/BriefBody";
import { BriefWaiting } from "./components/BriefWaiting";
import { useLatestBriefDate, useReadyBrief } from "./hooks";

function Brief(): ReactElement {
  const today = useToday();
  const latest = useLatestBriefDate(today);
  const [picked, setPicked] = useState<Day>();
  const date = picked === today ? today : latest;
  const brief = useReadyBrief(date);
  const risk = useRecentRisk();
  const inCrisis = risk.level === "crisis";
  const title = t(date === today ? "brief.title" : "brief.tomorrow");

  return (
    <Screen title={title} subtitle={longDate(date, today)}>
      {inCrisis && <SupportCard risk={risk} />}
      {latest !== today && (
        <Row role="radiogroup" aria-label={t("brief.days.label")}>
          {[today, latest].map((day) => (
            <Chip
              key={day}
              label={t(day === today ? "brief.days.today" : "brief.days.tomorrow")}
              selected={day === date}
              onPress={() => setPicked(day)}
            />
          ))}
        </Row>
      )}
      {brief ? <BriefBody brief={brief} /> : <BriefWaiting date={date} title={title} />}
      <DailyPassage date={date} eyebrow={t("passage.title")} supportShown={inCrisis} />
    </Screen>
  );
}

export function BriefScreen(): ReactElement {
  return (
    <Gate needs="ai" title={t("brief.title")}>
      <Brief />
    </Gate>
  );
}
