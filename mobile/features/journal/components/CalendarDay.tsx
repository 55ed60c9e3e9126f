import type { Day } from "@habit-coach/core/day";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touch } from "@/components/ui/Touch";
import { type Tone, Words } from "@/components/ui/Words";
import { corner, palette, size } from "@/constants/theme";
import { openEntry, writeNight } from "@/features/reflection/navigation";
import { spokenScore } from "@/features/reflection/wording";
import { longDate } from "@/lib/text/dates";
import { t } from "@/locales";

import { scoreLook } from "./ScoreTile";

interface CalendarDayProps {
  day: Day;
  today: Day;
  score: number | undefined;
  /** Unwritten, and recent enough to write. */
  open: boolean;
}

function Face({ day, mark, tone }: { day: Day; mark?: string | number; tone: Tone }): ReactElement {
  return (
    <>
      <Words kind="caption" tone={tone} maxFontSizeMultiplier={1.2} style={styles.date}>
        {Number(day.slice(8))}
      </Words>
      {mark !== undefined && (
        <Words kind="subheading" tone={tone} centred maxFontSizeMultiplier={1.2}>
          {mark}
        </Words>
      )}
    </>
  );
}

export const CalendarDay = memo(function CalendarDay({
  day,
  today,
  score,
  open,
}: CalendarDayProps): ReactElement {
  const date = longDate(day, today);
  if (score !== undefined) {
    const { backgroundColor, tone } = scoreLook(score);
    return (
      <Touch
        aria-label={`${date}: ${spokenScore(score)}`}
        onPress={() => openEntry(day)}
        style={[styles.cell, { backgroundColor }]}
      >
        <Face day={day} mark={score} tone={tone} />
      </Touch>
    );
  }
  if (open) {
    return (
      <Touch
        aria-label={t("journal.write", { date })}
        onPress={() => writeNight(day)}
        style={[styles.cell, styles.open, day === today && styles.today]}
      >
        <Face day={day} mark="+" tone={day === today ? "text" : "soft"} />
      </Touch>
    );
  }
  return (
    <View aria-hidden style={[styles.cell, day < today && styles.past]}>
      <Face day={day} tone="muted" />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    minWidth: 0,
    minHeight: size.target + 2,
    justifyContent: "flex-start",
    borderRadius: corner.sm,
    borderWidth: 1,
    borderColor: palette.clear,
  },
  date: { fontSize: 11, lineHeight: 13, paddingTop: 3, paddingLeft: 6 },
  open: { borderStyle: "dashed", borderColor: palette.outline },
  today: { borderColor: palette.action },
  past: { backgroundColor: palette.surface },
});
