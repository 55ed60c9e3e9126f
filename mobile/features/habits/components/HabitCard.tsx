import { type Day, daysEndingOn } from "@habit-coach/core/day";
import { currentStreak, rateOver } from "@habit-coach/core/habits/stats";
import { statusOn, type Track } from "@habit-coach/core/habits/track";
import type { Habit } from "@habit-coach/core/schemas/records";
import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Touch } from "@/components/ui/Touch";
import { Words } from "@/components/ui/Words";
import { corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";

import { formatRate } from "../format";

interface HabitCardProps {
  track: Track;
  today: Day;
  onMenu: (habit: Habit) => void;
}

export const HabitCard = memo(function HabitCard({ track, today, onMenu }: HabitCardProps) {
  const { habit } = track;
  const streak = t("habits.streak", { count: currentStreak(track, today) });
  const rate = t("habits.weekRate", { rate: formatRate(rateOver(track, 7, today)) });
  return (
    <View style={styles.card}>
      <Touch
        onPress={() => router.push({ pathname: "/habit/[id]", params: { id: habit.id } })}
        onLongPress={() => onMenu(habit)}
        style={styles.main}
      >
        <View style={styles.text}>
          <Words kind="strong" tone={habit.archived ? "muted" : "text"}>
            {habit.name}
          </Words>
          <Words kind="caption" tone="muted">{`${streak} · ${rate}`}</Words>
        </View>
        <View aria-hidden style={styles.week}>
          {daysEndingOn(today, 7).map((day) => (
            <View key={day} style={[styles.dot, styles[statusOn(track, day, today)]]} />
          ))}
        </View>
      </Touch>
      <Touch aria-label={t("habits.menu", { name: habit.name })} onPress={() => onMenu(habit)}>
        {/* A character, since an icon on every card slows the list. */}
        <Words aria-hidden centred tone="muted" allowFontScaling={false}>
          •••
        </Words>
      </Touch>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    marginBottom: gap.sm,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: gap.sm,
    paddingVertical: 12,
    paddingLeft: gap.md,
  },
  text: { flex: 1, minWidth: 0 },
  week: { flexDirection: "row", gap: gap.xs },
  dot: { width: 10, height: 10, borderRadius: corner.pill },
  complete: { backgroundColor: palette.action },
  missed: { borderWidth: 1, borderColor: palette.outline },
  open: { borderWidth: 1, borderColor: palette.action },
  off: { backgroundColor: palette.track, transform: [{ scale: 0.5 }] },
});
