import { BLOCK_MINUTES, lengthOf } from "@habit-coach/core/blocking/plan";
import { type BlockSchedule, blockScheduleSchema } from "@habit-coach/core/schemas/blocking";
import { useState } from "react";

import { confirm } from "@/components/ui/confirm";
import { useDiscardGuard } from "@/components/ui/useDiscardGuard";
import { t } from "@/locales";

import { deleteSchedule, saveSchedule } from "./blocks";

type Errors = Partial<Record<keyof BlockSchedule | "save", string>>;

interface ScheduleForm {
  form: BlockSchedule;
  errors: Errors;
  change: (fields: Partial<BlockSchedule>) => void;
  save: () => void;
  remove: () => Promise<void>;
}

function errorsIn(form: BlockSchedule): Errors {
  const issues = blockScheduleSchema.safeParse(form).error?.issues ?? [];
  return {
    ...(lengthOf(form) < BLOCK_MINUTES.min && { end: t("focus.editor.tooShort", BLOCK_MINUTES) }),
    ...Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
  };
}

export function useScheduleForm(initial: () => BlockSchedule): ScheduleForm {
  const [first] = useState(initial);
  const [form, setForm] = useState(first);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<string>();
  const leave = useDiscardGuard(form !== first);
  const errors = errorsIn(form);
  const finish = (write: Promise<void>): void =>
    void write.then(leave, () => setFailure(t("common.saveFailed")));

  return {
    form,
    errors: { ...(tried && errors), save: failure },
    change: (fields) => setForm((current) => ({ ...current, ...fields })),
    save() {
      setTried(true);
      if (Object.keys(errors).length === 0) finish(saveSchedule(form));
    },
    async remove() {
      const question = {
        ...t("focus.editor.confirmDelete", { returnObjects: true }),
        danger: true,
      };
      if (await confirm(question)) finish(deleteSchedule(form.id));
    },
  };
}
