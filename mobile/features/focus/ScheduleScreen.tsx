import type { BlockSchedule } from "@habit-coach/core/schemas/blocking";
import { clockTime } from "@habit-coach/core/schemas/fields";
import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { FieldError } from "@/components/ui/FieldError";
import { Column } from "@/components/ui/Flex";
import { ControlRow, RowGroup } from "@/components/ui/ListRows";
import { Screen } from "@/components/ui/Screen";
import { TimeField } from "@/components/ui/TimeField";
import { WeekdayPicker } from "@/components/ui/WeekdayPicker";
import { Gate } from "@/features/access/Gate";
import { t } from "@/locales";

import { chosenApps, schedules } from "./blocks";
import { AppsRow } from "./components/AppsRow";
import { Obstacle } from "./components/Obstacle";
import { useScheduleForm } from "./useScheduleForm";

type Params = { id?: string; name?: string; start?: string };

/** An hour on weekdays, from the time that a coach's plan names. */
function newSchedule(params: Params): BlockSchedule {
  const start = clockTime.safeParse(params.start).data ?? "09:00";
  const endHour = String((Number(start.slice(0, 2)) + 1) % 24).padStart(2, "0");
  return {
    id: randomUUID(),
    name: params.name ?? "",
    appSelectionToken: chosenApps.get() ?? "",
    days: [1, 2, 3, 4, 5],
    start,
    end: endHour + start.slice(2),
    enabled: true,
  };
}

function Editor(): ReactElement {
  const params = useLocalSearchParams<Params>();
  const existing = schedules.use().find(({ id }) => id === params.id);
  const { form, errors, change, save, remove } = useScheduleForm(
    () => existing ?? newSchedule(params),
  );
  const footer = (
    <>
      <FieldError message={errors.save} />
      <Button label={t("common.save")} onPress={save} />
    </>
  );
  return (
    <Screen title={t(existing ? "focus.editor.edit" : "focus.editor.new")} footer={footer}>
      <Obstacle />
      <Field
        label={t("focus.editor.name")}
        placeholder={t("focus.editor.placeholder")}
        value={form.name}
        error={errors.name}
        onChangeText={(name) => change({ name })}
      />
      <Column>
        <RowGroup>
          <AppsRow
            token={form.appSelectionToken || null}
            onChange={(token) => change({ appSelectionToken: token ?? "" })}
          />
        </RowGroup>
        <FieldError message={errors.appSelectionToken} />
      </Column>
      <WeekdayPicker
        label={t("focus.editor.days")}
        value={form.days}
        error={errors.days}
        onChange={(days) => change({ days })}
      />
      <Column>
        <RowGroup>
          <ControlRow label={t("focus.editor.start")}>
            <TimeField
              label={t("focus.editor.start")}
              value={form.start}
              onChange={(start) => change({ start })}
            />
          </ControlRow>
          <ControlRow
            label={t("focus.editor.end")}
            detail={form.end <= form.start ? t("focus.editor.nextDay") : undefined}
          >
            <TimeField
              label={t("focus.editor.end")}
              value={form.end}
              onChange={(end) => change({ end })}
            />
          </ControlRow>
        </RowGroup>
        <FieldError message={errors.start ?? errors.end} />
      </Column>
      {existing && <Button kind="danger" label={t("focus.editor.delete")} onPress={remove} />}
    </Screen>
  );
}

export function ScheduleScreen(): ReactElement {
  return (
    <Gate needs="subscription" title={t("focus.title")}>
      <Editor />
    </Gate>
  );
}
