import type { Day } from "@habit-coach/core/day";
import { LIMITS } from "@habit-coach/core/limits";
import { type NightRefusal, nightRefusal } from "@habit-coach/core/reflections/nights";
import { router } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";

import { StateCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

interface NightRefusedProps {
  reason: NightRefusal | "unwritten";
  /** A night to offer in place of today. */
  writable?: Day;
}

export function NightRefused({ reason, writable }: NightRefusedProps): ReactElement {
  const today = useToday();
  return (
    <Screen title={t("reflection.title")}>
      <StateCard
        icon={CalendarX}
        title={t(`reflection.refused.${reason}.title`)}
        body={t(`reflection.refused.${reason}.body`, { days: LIMITS.daysBack })}
      >
        <Button
          label={t(writable ? "reflection.refused.write" : "reflection.refused.tonight")}
          onPress={() =>
            router.replace({ pathname: "/reflect", params: { date: writable ?? today } })
          }
        />
        <Button
          kind="plain"
          label={t("reflection.refused.journal")}
          onPress={() => router.dismissTo("/journal")}
        />
      </StateCard>
    </Screen>
  );
}

/** For a link to a night that has no entry. */
export function NightMissing({ date }: { date: Day }): ReactElement {
  const refusal = nightRefusal(date, useToday(), new Set());
  if (refusal === null) return <NightRefused reason="unwritten" writable={date} />;
  return <NightRefused reason={refusal === "too-old" ? "unwritten" : refusal} />;
}
