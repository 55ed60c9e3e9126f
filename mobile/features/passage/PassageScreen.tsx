import { day } from "@habit-coach/core/schemas/fields";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { goBack } from "@/components/ui/BackButton";
import { Screen } from "@/components/ui/Screen";
import { Gate } from "@/features/access/Gate";
import { useAccess } from "@/features/access/useAccess";
import { useRecord } from "@/lib/store/records";
import { longDate } from "@/lib/text/dates";
import { getToday } from "@/lib/time/today";
import { t } from "@/locales";

import { DailyPassage } from "./components/DailyPassage";

export function PassageScreen(): ReactElement {
  // Fixed on opening, so that a note begun before 04:00 stays with its passage.
  const [today] = useState(getToday);
  const date = day.safeParse(useLocalSearchParams().date).data ?? today;
  const { subscriber } = useAccess();
  const hasNote = useRecord("PassageNote", date) !== undefined;

  const screen = (
    <Screen title={t("passage.title")} subtitle={longDate(date, today)}>
      <DailyPassage date={date} onNoteDeleted={subscriber && date === today ? undefined : goBack} />
    </Screen>
  );
  // One's own notes are never gated.
  if (subscriber || hasNote) return screen;
  return (
    <Gate needs="subscription" title={t("passage.title")}>
      {screen}
    </Gate>
  );
}
