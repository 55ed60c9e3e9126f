import type { Day } from "@habit-coach/core/day";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { useAccess } from "@/features/access/useAccess";
import { WaitingNote } from "@/features/coach/components/WaitingNote";
import { useWaiting } from "@/lib/ai/progress";
import { ENTRIES_FOR_RECAP, entriesOfWeek, lastWeekStart } from "@/lib/ai/recap";
import { useRecords } from "@/lib/store/records";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { RecapCard } from "./components/RecapCard";
import { weekLabel } from "./weekLabel";

const PAGE = 6;

function AwaitedRecap({ weekStart, today }: { weekStart: Day; today: Day }): ReactElement {
  const count = entriesOfWeek(weekStart, useRecords("Reflection")).length;
  const waiting = useWaiting("recap", weekStart);
  return (
    <Card eyebrow={weekLabel(weekStart, today)}>
      {count < ENTRIES_FOR_RECAP ? (
        <>
          <Words kind="strong">{t("recap.tooFew.title")}</Words>
          <Words kind="small" tone="soft">
            {t("recap.tooFew.body", { count, needed: ENTRIES_FOR_RECAP })}
          </Words>
        </>
      ) : (
        <WaitingNote
          waiting={waiting}
          pending={t("recap.pending")}
          offline={t("recap.offline")}
          failed={t("recap.failed")}
        />
      )}
    </Card>
  );
}

/** The weekly recaps, latest first. One is open at a time, so only one can be playing. */
export function RecapList(): ReactElement | null {
  const today = useToday();
  const { ai } = useAccess();
  const lastWeek = lastWeekStart(today);
  const [openWeek, setOpenWeek] = useState<Day | null>(lastWeek);
  const [shown, setShown] = useState(PAGE);
  const recaps = [...useRecords("WeeklyRecap").values()]
    .filter(({ status }) => status === "ready")
    .sort((a, b) => (a.weekStart < b.weekStart ? 1 : -1));

  if (!ai) return null;
  return (
    <Column>
      <Words level={2} kind="subheading">
        {t("recap.title")}
      </Words>
      {!recaps.some(({ weekStart }) => weekStart === lastWeek) && (
        <AwaitedRecap weekStart={lastWeek} today={today} />
      )}
      {recaps.slice(0, shown).map((recap) => (
        <RecapCard
          key={recap.weekStart}
          recap={recap}
          today={today}
          open={recap.weekStart === openWeek}
          onToggle={() => setOpenWeek(recap.weekStart === openWeek ? null : recap.weekStart)}
        />
      ))}
      {shown < recaps.length && (
        <Button kind="link" label={t("recap.earlier")} onPress={() => setShown(shown + PAGE)} />
      )}
    </Column>
  );
}
