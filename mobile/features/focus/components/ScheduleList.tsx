import type { BlockSchedule } from "@habit-coach/core/schemas/blocking";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { LinkRow, RowGroup, SwitchRow } from "@/components/ui/ListRows";
import { noticeFailure } from "@/components/ui/notice";
import { Words } from "@/components/ui/Words";
import { shortWeekdayName, WEEK_FROM_MONDAY } from "@/lib/text/dates";
import { t } from "@/locales";

import { saveSchedule, schedules } from "../blocks";
import { useRunning } from "../useRunning";

function daysOf({ days }: BlockSchedule): string {
  const names = WEEK_FROM_MONDAY.filter((day) => days.includes(day)).map(shortWeekdayName);
  return names.length === 7 ? t("focus.everyDay") : names.join(", ");
}

export function ScheduleList(): ReactElement {
  const all = schedules.use();
  const { running } = useRunning();
  return (
    <Column>
      <Words level={2} kind="subheading">
        {t("focus.schedules")}
      </Words>
      {all.length === 0 && (
        <Words kind="small" tone="soft">
          {t("focus.noSchedules")}
        </Words>
      )}
      {all.map((schedule) => (
        <RowGroup key={schedule.id}>
          <SwitchRow
            label={schedule.name}
            detail={
              running.schedules.some(({ id }) => id === schedule.id)
                ? t("focus.until", { time: schedule.end })
                : undefined
            }
            value={schedule.enabled}
            onChange={(enabled) => noticeFailure(saveSchedule({ ...schedule, enabled }))}
          />
          <LinkRow
            label={`${schedule.start}–${schedule.end}`}
            detail={daysOf(schedule)}
            onPress={() =>
              router.push({ pathname: "/focus/schedule", params: { id: schedule.id } })
            }
          />
        </RowGroup>
      ))}
      <Button
        kind="plain"
        icon={Plus}
        label={t("focus.editor.new")}
        onPress={() => router.push("/focus/schedule")}
      />
    </Column>
  );
}
