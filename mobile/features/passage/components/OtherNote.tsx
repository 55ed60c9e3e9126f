import { LIMITS } from "@habit-coach/core/limits";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { confirm } from "@/components/ui/confirm";
import { Column } from "@/components/ui/Flex";
import { noticeFailure, showNotice } from "@/components/ui/notice";
import { Words } from "@/components/ui/Words";
import { gap } from "@/constants/theme";
import { t } from "@/locales";

import type { NoteEditing } from "../hooks/usePassageNote";

/** The version of a note that lost a conflict between two devices, and the ways to recover it. */
export function OtherNote({ note, text }: { note: NoteEditing; text: string }): ReactElement {
  async function join(): Promise<void> {
    if (await note.join(text)) return;
    showNotice(t("passage.note.copy.tooLong", { limit: LIMITS.textField.toLocaleString("en") }));
  }

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t("journal.copy.discardTitle"),
      body: t("journal.copy.discardBody"),
      action: t("reflection.draft.discard"),
      danger: true,
    });
    if (agreed) noticeFailure(note.discard(text));
  }

  return (
    <Card tone="insight" eyebrow={t("journal.copy.title")} style={{ gap: gap.md }}>
      <Words kind="small" tone="soft">
        {t("passage.note.copy.body")}
      </Words>
      <Words selectable>{text}</Words>
      <Column>
        <Button
          kind="plain"
          label={t("passage.note.copy.join")}
          onPress={() => noticeFailure(join())}
        />
        <Button kind="link" tone="soft" label={t("journal.copy.discard")} onPress={discard} />
      </Column>
    </Card>
  );
}
