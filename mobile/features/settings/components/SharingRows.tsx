import { type ReactElement, useState } from "react";

import { RowGroup, SwitchRow } from "@/components/ui/ListRows";
import { noticeFailure } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/Sheet";
import { AiConsentCard } from "@/features/access/AiConsentCard";
import { useProfile } from "@/lib/store/records";
import { savePreferences } from "@/lib/store/write";
import { t } from "@/locales";

export function SharingRows(): ReactElement {
  const profile = useProfile();
  const [asking, setAsking] = useState(false);

  // Turning it on goes through the consent, which says what is sent and to whom.
  function setAiSharing(on: boolean): void {
    setAsking(on);
    if (!on) noticeFailure(savePreferences({ aiSharing: false }));
  }

  return (
    <>
      <RowGroup title={t("settings.groups.sharing")}>
        <SwitchRow
          label={t("settings.ai.label")}
          detail={t("settings.ai.detail")}
          value={profile.aiSharing}
          onChange={setAiSharing}
        />
        {(["recapPhotos", "photoBackup"] as const).map((preference) => (
          <SwitchRow
            key={preference}
            label={t(`settings.${preference}.label`)}
            detail={t(`settings.${preference}.detail`)}
            value={profile[preference] ?? false}
            onChange={(on) => noticeFailure(savePreferences({ [preference]: on }))}
          />
        ))}
      </RowGroup>
      {asking && !profile.aiSharing && (
        <Sheet title={t("settings.groups.sharing")} onClose={() => setAsking(false)}>
          <AiConsentCard />
        </Sheet>
      )}
    </>
  );
}
