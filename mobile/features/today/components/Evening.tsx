import { type Day, daysEndingOn } from "@habit-coach/core/day";
import { meanScore } from "@habit-coach/core/reflections/answers";
import { reflectionStreak } from "@habit-coach/core/reflections/streak";
import Check from "lucide-react-native/icons/check";
import Flame from "lucide-react-native/icons/flame";
import Moon from "lucide-react-native/icons/moon";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { DayDots } from "@/components/ui/DayDots";
import { FigureBox } from "@/components/ui/FigureBox";
import { Row } from "@/components/ui/Flex";
import { NO_FIGURE } from "@/features/habits/format";
import { useHasDraft } from "@/features/reflection/drafts";
import { openEntry, writeNight } from "@/features/reflection/navigation";
import { useRecords } from "@/lib/store/records";
import { getToday } from "@/lib/time/today";
import { t } from "@/locales";

/** The way into tonight's reflection, and how the last seven went. */
export function Evening({ today }: { today: Day }): ReactElement {
  const reflections = useRecords("Reflection");
  const begun = useHasDraft(today);
  const streak = reflectionStreak(reflections, today);
  const week = daysEndingOn(today, 7);
  const nights = week.flatMap((day) => reflections.get(day) ?? []);

  return (
    <>
      {reflections.has(today) ? (
        <Button
          kind="plain"
          icon={Check}
          label={t("today.resume")}
          onPress={() => openEntry(today)}
        />
      ) : (
        <Button
          icon={Moon}
          label={t(begun ? "today.continue" : "today.start")}
          onPress={() => writeNight(getToday())}
          style={{ minHeight: 68 }}
        />
      )}
      <Row>
        <FigureBox
          label={t("today.streak")}
          value={t("common.daysShort", { count: streak })}
          spokenValue={t("common.days", { count: streak })}
          good={streak > 0}
          icon={Flame}
        />
        <FigureBox label={t("today.lastScore")} value={String(nights.at(-1)?.score ?? NO_FIGURE)} />
        <FigureBox label={t("today.weekMean")} value={meanScore(nights)?.toFixed(1) ?? NO_FIGURE} />
      </Row>
      <DayDots
        days={week}
        today={today}
        isFilled={(day) => reflections.has(day)}
        label={t("today.week", { count: nights.length })}
      />
    </>
  );
}
