import { LIMITS } from "@habit-coach/core/limits";
import { QUESTIONS } from "@habit-coach/core/reflections/answers";
import { joinWithCopy, swapWithCopy, withoutCopy } from "@habit-coach/core/reflections/copies";
import { type Reflection, reflectionSchema } from "@habit-coach/core/schemas/records";
import type { Copy } from "@habit-coach/core/sync/conflicts";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { confirm } from "@/components/ui/confirm";
import { Column } from "@/components/ui/Flex";
import { noticeFailure, showNotice } from "@/components/ui/notice";
import { Words } from "@/components/ui/Words";
import { gap } from "@/constants/theme";
import { settleCopy } from "@/features/reflection/actions";
import { EntryPhoto } from "@/features/reflection/components/EntryPhoto";
import { t } from "@/locales";

/** The version of a night that lost a conflict between two devices, and the ways to recover it. */
export function OtherVersion({ entry, copy }: { entry: Reflection; copy: Copy }): ReactElement {
  const settle = (how: typeof withoutCopy): void =>
    noticeFailure(settleCopy(entry.date, copy, how));

  function join(): void {
    if (reflectionSchema.safeParse(joinWithCopy(entry, copy)).success) settle(joinWithCopy);
    else showNotice(t("journal.copy.tooLong", { limit: LIMITS.textField.toLocaleString("en") }));
  }

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t("journal.copy.discardTitle"),
      body: t("journal.copy.discardBody"),
      action: t("reflection.draft.discard"),
      danger: true,
    });
    if (agreed) settle(withoutCopy);
  }

  return (
    <Card tone="insight" eyebrow={t("journal.copy.title")} style={{ gap: gap.md }}>
      <Words kind="small" tone="soft">
        {t("journal.copy.body", { score: copy.score })}
      </Words>
      {QUESTIONS.filter((question) => copy[question].trim()).map((question) => (
        <Column key={question} gap="none">
          <Words kind="eyebrow" tone="soft">
            {t(`reflection.${question}.name`)}
          </Words>
          <Words selectable>{copy[question]}</Words>
        </Column>
      ))}
      {!!copy.photoPath && copy.photoPath !== entry.photoPath && (
        <EntryPhoto photoPath={copy.photoPath} />
      )}
      <Column>
        <Button kind="plain" label={t("journal.copy.join")} onPress={join} />
        <Button kind="plain" label={t("journal.copy.swap")} onPress={() => settle(swapWithCopy)} />
        <Button kind="link" tone="soft" label={t("journal.copy.discard")} onPress={discard} />
      </Column>
    </Card>
  );
}
