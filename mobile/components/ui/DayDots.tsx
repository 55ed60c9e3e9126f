import { type Day, weekdayOf } from "@habit-coach/core/day";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { corner, gap, palette } from "@/constants/theme";
import { weekdayName } from "@/lib/text/dates";

import { Words } from "./Words";

interface DayDotsProps {
  days: readonly Day[];
  today: Day;
  isFilled: (day: Day) => boolean;
  /** The text equivalent of the dots. */
  label: string;
}

export function DayDots({ days, today, isFilled, label }: DayDotsProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.week}>
      {days.map((day) => (
        <View key={day} style={styles.day}>
          <Words kind="eyebrow" tone={day === today ? "text" : "soft"}>
            {weekdayName(weekdayOf(day)).charAt(0)}
          </Words>
          <View
            style={[styles.dot, day === today && styles.today, isFilled(day) && styles.filled]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row", alignSelf: "stretch" },
  day: { flex: 1, alignItems: "center", gap: gap.xs },
  dot: {
    width: 10,
    height: 10,
    margin: 2,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  today: { width: 14, height: 14, margin: 0 },
  filled: { backgroundColor: palette.action, borderColor: palette.action },
});
