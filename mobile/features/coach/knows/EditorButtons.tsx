import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { confirm } from "@/components/ui/confirm";
import { FieldError } from "@/components/ui/FieldError";
import { Column } from "@/components/ui/Flex";
import { noticeFailure } from "@/components/ui/notice";
import { t } from "@/locales";

interface EditorButtonsProps {
  /** Resolves to false if a field needs mending first. */
  save: () => Promise<boolean>;
  removal?: { title: string; body: string; remove: () => Promise<unknown> };
  onClose: () => void;
}

export function EditorButtons({ save, removal, onClose }: EditorButtonsProps): ReactElement {
  const [state, setState] = useState<"idle" | "saving" | "failed">("idle");

  function submit(): void {
    setState("saving");
    save().then(
      (saved) => (saved ? onClose() : setState("idle")),
      () => setState("failed"),
    );
  }

  async function askToRemove({ remove, ...wording }: NonNullable<typeof removal>): Promise<void> {
    if (!(await confirm({ ...wording, action: t("common.delete"), danger: true }))) return;
    onClose();
    await remove();
  }

  return (
    <Column>
      <FieldError message={state === "failed" ? t("common.saveFailed") : null} />
      <Button label={t("common.save")} busy={state === "saving"} onPress={submit} />
      {removal && (
        <Button
          kind="link"
          tone="danger"
          label={t("common.delete")}
          onPress={() => noticeFailure(askToRemove(removal))}
        />
      )}
    </Column>
  );
}
