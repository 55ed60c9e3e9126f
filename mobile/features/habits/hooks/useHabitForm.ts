import { LIMITS } from "@habit-coach/core/limits";
import { collectionSchema, type Habit, habitSchema } from "@habit-coach/core/schemas/records";
import { useState } from "react";

import { getRecords } from "@/lib/store/records";
import { t } from "@/locales";

import { type HabitForm, saveHabit } from "../actions";

const formSchema = habitSchema
  .pick({ name: true, scheduleDays: true, targetCount: true })
  .extend({ collectionName: collectionSchema.shape.name.optional() });

type Errors = Partial<Record<keyof HabitForm | "save", string>>;

interface HabitFormState {
  form: HabitForm;
  errors: Errors;
  changed: boolean;
  saving: boolean;
  saved: boolean;
  change: (fields: Partial<HabitForm>) => void;
  save: () => Promise<void>;
}

function errorsIn(form: HabitForm, existing?: Habit): Errors {
  if (!existing && getRecords("Habit").size >= LIMITS.habits) {
    return { save: t("habits.editor.tooMany", { max: LIMITS.habits }) };
  }
  const issues = formSchema.safeParse(form).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

export function useHabitForm(initial: HabitForm, existing?: Habit): HabitFormState {
  const [edits, setEdits] = useState<Partial<HabitForm>>({});
  const [errors, setErrors] = useState<Errors>();
  const [saving, setSaving] = useState(false);
  const [saved, setSaved] = useState(false);
  const changed = Object.keys(edits).length > 0;
  const form = { ...initial, ...edits };

  function change(fields: Partial<HabitForm>): void {
    setEdits((current) => ({ ...current, ...fields }));
    // Errors first appear on saving; from then on they follow the typing.
    if (errors) setErrors(errorsIn({ ...form, ...fields }, existing));
  }

  async function save(): Promise<void> {
    const found = errorsIn(form, existing);
    setErrors(found);
    if (saving || Object.keys(found).length > 0) return;
    setSaving(true);
    try {
      await saveHabit(form, existing);
      setSaved(true);
    } catch {
      setErrors({ save: t("common.saveFailed") });
      setSaving(false);
    }
  }

  return { form, errors: errors ?? {}, changed, saving, saved, change, save };
}
