import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import { Words } from "@/components/ui/Words";
import { OfflineError } from "@/lib/api/errors";
import { deleteAccount } from "@/lib/session/session";
import { t } from "@/locales";

const CONFIRMATION = "DELETE";

export function DeleteAllSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();
  const [deleting, setDeleting] = useState(false);

  async function submit(): Promise<void> {
    // Keyboards add a space after a suggested word.
    if (typed.trim() !== CONFIRMATION) return setError(t("settings.delete.mismatch"));
    setDeleting(true);
    try {
      await deleteAccount();
    } catch (failure) {
      const { message } = failure as Error;
      setError(
        failure instanceof OfflineError
          ? t("settings.delete.offline")
          : t("settings.delete.failed", { message }),
      );
      setDeleting(false);
    }
  }

  return (
    <Sheet title={t("settings.delete.label")} onClose={onClose}>
      <Words tone="soft">{t("settings.delete.body")}</Words>
      <Words kind="strong">{t("settings.delete.billing")}</Words>
      <Field
        label={t("settings.delete.field")}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        error={error}
        onChangeText={setTyped}
      />
      <Button kind="danger" label={t("settings.delete.action")} busy={deleting} onPress={submit} />
    </Sheet>
  );
}
