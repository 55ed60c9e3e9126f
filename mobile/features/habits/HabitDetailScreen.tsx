import { daysEndingOn } from "@habit-coach/core/day";
import { bestStreak, currentStreak, rateOver } from "@habit-coach/core/habits/stats";
import { isScheduled } from "@habit-coach/core/habits/track";
import { LIMITS } from "@habit-coach/core/limits";
import { useLocalSearchParams } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flame from "lucide-react-native/icons/flame";
import { type ReactElement, useState } from "react";

import { goBack } from "@/components/ui/BackButton";
import { useDrawn } from "@/components/ui/BelowFold";
import { Card } from "@/components/ui/Card";
import { FigureBox } from "@/components/ui/FigureBox";
import { Column, Row } from "@/components/ui/Flex";
import { Hero } from "@/components/ui/Hero";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
import { relativeDate } from "@/lib/text/dates";
import { useTrack } from "@/lib/store/records";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { HabitMenu } from "./components/HabitMenu";
import { HeatMap } from "./components/HeatMap";
import { LogRow } from "./components/LogRow";
import { MissingHabit } from "./components/MissingHabit";
import { WeeklyChart } from "./components/WeeklyChart";
import { formatRate, formatSchedule } from "./format";

export function HabitDetailScreen(): ReactElement {
  const today = useToday();
  const track = useTrack(useLocalSearchParams<{ id: string }>().id);
  const [menuOpen, setMenuOpen] = useState(false);
  const drawn = useDrawn();
  if (!track) return <MissingHabit />;

  const { habit } = track;
  const streak = currentStreak(track, today);
  return (
    <Screen
      title={habit.name}
      subtitle={[
        t(`habits.kind.${habit.kind}`),
        habit.archived ? t("habits.archived") : formatSchedule(habit),
      ].join(" · ")}
      actions={
        <RoundButton
          icon={Ellipsis}
          label={t("habits.menu", { name: habit.name })}
          onPress={() => setMenuOpen(true)}
        />
      }
    >
      <Hero>
        <Row>
          <FigureBox
            label={t("habits.detail.current")}
            value={String(streak)}
            good={streak > 0}
            icon={Flame}
          />
          <FigureBox label={t("habits.detail.best")} value={String(bestStreak(track, today))} />
        </Row>
        <Row>
          {[30, 90].map((count) => (
            <FigureBox
              key={count}
              label={t("habits.detail.rate", { count })}
              value={formatRate(rateOver(track, count, today))}
            />
          ))}
        </Row>
      </Hero>
      <Card eyebrow={t("habits.detail.heatMap")}>
        <HeatMap track={track} today={today} />
      </Card>
      <Card eyebrow={t("habits.detail.chart")}>
        <WeeklyChart track={track} today={today} />
        <Words kind="caption" tone="muted">
          {t("habits.detail.chartNote")}
        </Words>
      </Card>
      {drawn && !habit.archived && (
        <Column>
          <Words level={2} kind="subheading">
            {t("habits.detail.past")}
          </Words>
          {daysEndingOn(today, LIMITS.daysBack + 1)
            .reverse()
            .map((day) => (
              <LogRow
                key={day}
                track={track}
                day={day}
                title={relativeDate(day, today)}
                detail={
                  day >= track.start && !isScheduled(track, day) ? t("habits.dayOff") : undefined
                }
              />
            ))}
        </Column>
      )}
      {menuOpen && (
        <HabitMenu habit={habit} onClose={() => setMenuOpen(false)} onDeleted={goBack} />
      )}
    </Screen>
  );
}
