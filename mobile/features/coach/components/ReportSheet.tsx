import { reportRequestSchema } from "@habit-coach/core/schemas/ai";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { noticeFailure, showNotice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/Sheet";
import { Words } from "@/components/ui/Words";
import { OfflineError } from "@/lib/api/client";
import { t } from "@/locales";

import { reportReply } from "../actions";
import { useDraft } from "../hooks/useDraft";

interface ReportSheetProps {
  messageId: string;
  onClose: () => void;
}

export function ReportSheet({ messageId, onClose }: ReportSheetProps): ReactElement {
  const draft = useDraft(`report/${messageId}`, { reason: "" });
  const { reason } = draft.value;
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const invalid = reportRequestSchema.shape.reason.safeParse(reason).error?.issues[0]?.message;

  async function report(): Promise<void> {
    setBusy(true);
    try {
      await reportReply(messageId, reason);
      onClose();
      noticeFailure(draft.discard());
      showNotice(t("coach.report.sent"));
    } catch (error) {
      const offline = error instanceof OfflineError;
      setFailure(offline ? t("coach.report.offline") : (error as Error).message);
      setBusy(false);
    }
  }

  return (
    <Sheet title={t("coach.report.title")} onClose={onClose}>
      <Words tone="soft">{t("coach.report.body")}</Words>
      <Field
        multiline
        label={t("coach.report.reason")}
        value={reason}
        error={invalid ?? failure}
        onChangeText={(typed) => draft.change({ reason: typed })}
      />
      <Button
        label={t("coach.report.send")}
        busy={busy}
        disabled={!!invalid}
        onPress={() => void report()}
      />
    </Sheet>
  );
}
