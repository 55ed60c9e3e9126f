import type { Day } from "@habit-coach/core/day";
import { meanScore } from "@habit-coach/core/reflections/answers";
import {
  daysOf,
  type Month,
  monthOf,
  shiftMonth,
  weeksOf,
} from "@habit-coach/core/reflections/months";
import { openNights } from "@habit-coach/core/reflections/nights";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { RoundButton } from "@/components/ui/RoundButton";
import { Touch } from "@/components/ui/Touch";
import { Words } from "@/components/ui/Words";
import { gap } from "@/constants/theme";
import { useRecords } from "@/lib/store/records";
import { monthLabel, WEEK_FROM_MONDAY, weekdayName } from "@/lib/text/dates";
import { t } from "@/locales";

import { CalendarDay } from "./CalendarDay";
import { MonthPicker } from "./MonthPicker";

interface MonthCalendarProps {
  month: Month;
  today: Day;
  /** The date of the first thing written. */
  oldest: Day | undefined;
  /** Null for the present month. */
  onMonth: (month: Month | null) => void;
}

export function MonthCalendar({ month, today, oldest, onMonth }: MonthCalendarProps): ReactElement {
  const nights = useRecords("Reflection");
  const [picking, setPicking] = useState(false);
  const open = openNights(nights, today);
  const first = monthOf([oldest ?? today, open[0] ?? today].sort()[0]!);
  const last = monthOf(today);
  const written = daysOf(month).flatMap((day) => nights.get(day) ?? []);
  const mean = meanScore(written)?.toFixed(written.length > 1 ? 1 : 0);
  const goTo = (next: Month): void => onMonth(next === last ? null : next);

  return (
    <Column gap="xs">
      <Row>
        <Touch
          aria-label={t("journal.monthButton", { month: monthLabel(month) })}
          onPress={() => setPicking(true)}
          style={styles.share}
        >
          <Words kind="subheading">{monthLabel(month)}</Words>
          <Words kind="caption" tone="muted">
            {t("journal.nights", { count: written.length, mean })}
          </Words>
        </Touch>
        <RoundButton
          icon={ChevronLeft}
          label={t("journal.earlier")}
          disabled={month <= first}
          onPress={() => goTo(shiftMonth(month, -1))}
        />
        <RoundButton
          icon={ChevronRight}
          label={t("journal.later")}
          disabled={month >= last}
          onPress={() => goTo(shiftMonth(month, 1))}
        />
      </Row>
      <View aria-hidden style={[styles.week, styles.spaced]}>
        {WEEK_FROM_MONDAY.map((weekday) => (
          <Words key={weekday} kind="eyebrow" tone="muted" centred style={styles.share}>
            {weekdayName(weekday).charAt(0)}
          </Words>
        ))}
      </View>
      {weeksOf(month)
        // Weeks that have not begun would only push the entries down.
        .filter((week) => week.some((day) => day && (day <= today || nights.has(day))))
        .map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) => (
              <View key={column} style={styles.share}>
                {day && (
                  <CalendarDay
                    day={day}
                    today={today}
                    score={nights.get(day)?.score}
                    open={open.includes(day)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      {open.some((day) => day < today && monthOf(day) === month) && (
        <Words kind="caption" tone="muted" style={styles.spaced}>
          {t("journal.missedHint")}
        </Words>
      )}
      {picking && (
        <MonthPicker {...{ first, last, month }} onPick={goTo} onClose={() => setPicking(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  share: { flex: 1 },
  week: { flexDirection: "row", gap: gap.xs },
  spaced: { paddingVertical: gap.xs },
});
