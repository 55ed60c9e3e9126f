import { EVERY_WEEKDAY } from "@habit-coach/core/day";
import { hasHistory } from "@habit-coach/core/habits/stats";
import { LIMITS } from "@habit-coach/core/limits";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect, useEffectEvent } from "react";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { FieldError } from "@/components/ui/FieldError";
import { Column, Row } from "@/components/ui/Flex";
import { ControlRow, RowGroup } from "@/components/ui/ListRows";
import { Screen } from "@/components/ui/Screen";
import { Stepper } from "@/components/ui/Stepper";
import { useDiscardGuard } from "@/components/ui/useDiscardGuard";
import { WeekdayPicker } from "@/components/ui/WeekdayPicker";
import { Words } from "@/components/ui/Words";
import { useTrack } from "@/lib/store/records";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import type { HabitForm } from "./actions";
import { CollectionPicker } from "./components/CollectionPicker";
import { MissingHabit } from "./components/MissingHabit";
import { useHabitForm } from "./hooks/useHabitForm";

// Its own component, because the guard draws its caller a second time.
function Leaving({ changed, saved }: { changed: boolean; saved: boolean }): null {
  const leave = useEffectEvent(useDiscardGuard(changed));
  useEffect(() => {
    if (saved) leave();
  }, [saved]);
  return null;
}

export function HabitEditorScreen(): ReactElement {
  const params = useLocalSearchParams<{ id?: string; kind?: string; name?: string }>();
  const today = useToday();
  const track = useTrack(params.id ?? "");
  const initial: HabitForm = {
    name: params.name ?? "",
    kind: params.kind === "dont" ? "dont" : "do",
    scheduleDays: [...EVERY_WEEKDAY],
    targetCount: 1,
    ...track?.habit,
    collectionId: track?.habit.collectionId ?? null,
  };
  const { form, errors, changed, saving, saved, change, save } = useHabitForm(
    initial,
    track?.habit,
  );
  const kindFixed = !!track && hasHistory(track, today);
  if (params.id && !track) return <MissingHabit />;

  const footer = (
    <>
      <FieldError message={errors.save} />
      <Button label={t("common.save")} busy={saving} onPress={save} />
    </>
  );
  return (
    <Screen title={t(track ? "habits.editor.edit" : "habits.editor.new")} footer={footer}>
      <Leaving changed={changed} saved={saved} />
      <Field
        label={t("habits.editor.name")}
        placeholder={t(`habits.editor.placeholder.${form.kind}`)}
        autoFocus={!track}
        value={form.name}
        error={errors.name}
        onChangeText={(name) => change({ name })}
      />
      <Column>
        <Words kind="label" tone="soft">
          {t("habits.editor.kind")}
        </Words>
        <Row role="radiogroup" aria-label={t("habits.editor.kind")}>
          {(["do", "dont"] as const).map((kind) => (
            <Chip
              key={kind}
              label={t(`habits.kind.${kind}`)}
              selected={form.kind === kind}
              disabled={kindFixed && form.kind !== kind}
              onPress={() => change({ kind })}
            />
          ))}
        </Row>
        {kindFixed && (
          <Words kind="caption" tone="muted">
            {t("habits.editor.kindFixed")}
          </Words>
        )}
      </Column>
      <CollectionPicker value={form} error={errors.collectionName} onChange={change} />
      <WeekdayPicker
        label={t("habits.editor.days")}
        value={form.scheduleDays}
        error={errors.scheduleDays}
        onChange={(scheduleDays) => change({ scheduleDays })}
      />
      {form.kind === "do" && (
        <RowGroup>
          <ControlRow label={t("habits.editor.target")}>
            <Stepper
              label={t("habits.editor.target")}
              min={1}
              max={LIMITS.habitTarget}
              value={form.targetCount}
              onChange={(targetCount) => change({ targetCount })}
            />
          </ControlRow>
        </RowGroup>
      )}
      {track && (
        <Words kind="caption" tone="muted">
          {t("habits.editor.fromToday")}
        </Words>
      )}
    </Screen>
  );
}
