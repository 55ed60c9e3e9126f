import type { Day } from "@habit-coach/core/day";
import { currentStreak } from "@habit-coach/core/habits/stats";
import { dueOn, type Track } from "@habit-coach/core/habits/track";
import { memo, type ReactElement } from "react";

import { useDrawn } from "@/components/ui/BelowFold";
import { Column } from "@/components/ui/Flex";
import { useTracks } from "@/lib/store/records";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { LogRow } from "./LogRow";

// As many as Today shows without scrolling, on a tall phone.
const FIRST_ROWS = 6;

const HabitOnDay = memo(function HabitOnDay({
  track,
  day,
  today,
}: {
  track: Track;
  day: Day;
  today: Day;
}) {
  const detail = t("habits.streak", { count: currentStreak(track, today) });
  return <LogRow track={track} day={day} title={track.habit.name} detail={detail} />;
});

export function HabitChecklist({ day }: { day: Day }): ReactElement {
  const today = useToday();
  const due = dueOn(useTracks(), day);
  const shown = useDrawn() ? due : due.slice(0, FIRST_ROWS);
  return (
    <Column>
      {shown.map((track) => (
        <HabitOnDay key={track.habit.id} track={track} day={day} today={today} />
      ))}
    </Column>
  );
}
