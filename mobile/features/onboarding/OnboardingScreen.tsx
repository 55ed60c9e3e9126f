import { Redirect } from "expo-router";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/ListRows";
import { noticeFailure } from "@/components/ui/notice";
import { StepPage } from "@/components/ui/StepPage";
import { Words } from "@/components/ui/Words";
import { askToRemind } from "@/features/reminders/permission";
import { HealthRow } from "@/features/settings/components/device/HealthRow";
import { LockRow } from "@/features/settings/components/device/LockRow";
import { ReminderTimeRow } from "@/features/settings/components/device/ReminderRows";
import { useProfile } from "@/lib/store/records";
import { savePreferences } from "@/lib/store/write";
import { t } from "@/locales";

const STEPS = [
  { name: "reminder", Choice: ReminderTimeRow },
  { name: "health", Choice: HealthRow },
  { name: "lock", Choice: LockRow },
] as const;

export function OnboardingScreen(): ReactElement {
  const { onboarded } = useProfile();
  const [index, setIndex] = useState(0);
  if (onboarded) return <Redirect href="/" />;

  const { name, Choice } = STEPS[index]!;
  const last = index === STEPS.length - 1;

  function advance(): void {
    if (last) noticeFailure(savePreferences({ onboarded: true }));
    else setIndex(index + 1);
  }

  function accept(): void {
    if (name === "reminder") void askToRemind();
    advance();
  }

  return (
    <StepPage
      step={index + 1}
      steps={STEPS.length}
      title={t(`onboarding.${name}.title`)}
      subtitle={t(`onboarding.${name}.subtitle`)}
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
      corner={<Button kind="link" tone="soft" label={t("common.skip")} onPress={advance} />}
      footer={<Button label={t(last ? "onboarding.finish" : "common.next")} onPress={accept} />}
    >
      <RowGroup>
        <Choice />
      </RowGroup>
      <Words kind="caption" tone="muted">
        {t("onboarding.later")}
      </Words>
    </StepPage>
  );
}
