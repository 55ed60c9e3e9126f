import type { Day } from "@habit-coach/core/day";
import { HIGHEST_SCORE, type Nights } from "@habit-coach/core/reflections/answers";
import { weekTrend } from "@habit-coach/core/reflections/week";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { DayDots } from "@/components/ui/DayDots";
import { Words } from "@/components/ui/Words";
import { gap, heatScale, palette } from "@/constants/theme";
import { shortDate } from "@/lib/text/dates";
import { t } from "@/locales";

import { weekdayOn } from "../wording";

const TALLEST_BAR = 56;

function trendWords(change: number): string {
  if (change === 0) return t("reflection.summary.level");
  return t(`reflection.summary.${change > 0 ? "up" : "down"}`, {
    change: Math.abs(change).toFixed(1),
  });
}

export function WeekCard({
  nights,
  date,
  today,
}: {
  nights: Nights;
  date: Day;
  today: Day;
}): ReactElement {
  const { days, written, change } = weekTrend(nights, date);
  const scores = days.flatMap((day) => {
    const entry = nights.get(day);
    return entry ? `${weekdayOn(day)} ${entry.score}` : [];
  });
  return (
    <Card
      eyebrow={
        date === today
          ? t("reflection.summary.week")
          : t("reflection.summary.weekTo", { date: shortDate(date, today) })
      }
    >
      <View aria-hidden style={styles.bars}>
        {days.map((day) => {
          const score = nights.get(day)?.score ?? 0;
          return (
            <View key={day} style={styles.column}>
              {score > 0 && (
                <Words kind="caption" tone={day === date ? "text" : "soft"}>
                  {score}
                </Words>
              )}
              <View
                style={[
                  styles.bar,
                  { height: Math.max(2, (TALLEST_BAR * score) / HIGHEST_SCORE) },
                  score > 0 && { backgroundColor: day === date ? palette.action : heatScale[2] },
                ]}
              />
            </View>
          );
        })}
      </View>
      <DayDots
        days={days}
        today={date}
        isFilled={(day) => nights.has(day)}
        label={`${t("reflection.summary.weekSpoken", { written })}: ${scores.join(", ")}`}
      />
      {change !== null && (
        <Words kind="small" centred tone={change > 0 ? "good" : "soft"}>
          {trendWords(change)}
        </Words>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, alignItems: "center", gap: gap.xs },
  bar: { width: 22, borderRadius: 6, backgroundColor: palette.track },
});
