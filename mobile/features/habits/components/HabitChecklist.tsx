import type { Day } from "@habit-coach/core/day";
import { currentStreak } from "@habit-coach/core/habits/stats";
import { dueOn, type Track } from "@habit-coach/core/habits/track";
import { memo, type ReactElement } from "react";

import { Column } from "@/components/ui/Flex";
import { useTracks } from "@/lib/store/records";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { LogRow } from "./LogRow";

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
  return (
    <Column>
      {due.map((track) => (
        <HabitOnDay key={track.habit.id} track={track} day={day} today={today} />
      ))}
    </Column>
  );
}
