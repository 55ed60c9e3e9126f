import { type ReactElement, useState } from "react";

import { RowGroup, SwitchRow } from "@/components/ui/ListRows";
import { noticeFailure, showNotice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/Sheet";
import { AiConsentCard } from "@/features/access/AiConsentCard";
import { restoreAllPhotos } from "@/lib/photos/restore";
import { useProfile } from "@/lib/store/records";
import { savePreferences } from "@/lib/store/write";
import { t } from "@/locales";

async function setPhotoBackup(photoBackup: boolean): Promise<void> {
  try {
    // The account's copies go with the backup, and this device may not hold them all yet.
    if (!photoBackup) await restoreAllPhotos();
  } catch {
    return showNotice(t("settings.photoBackup.needsPhotos"));
  }
  await savePreferences({ photoBackup });
}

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
        <SwitchRow
          label={t("settings.recapPhotos.label")}
          detail={t("settings.recapPhotos.detail")}
          value={profile.recapPhotos ?? false}
          onChange={(recapPhotos) => noticeFailure(savePreferences({ recapPhotos }))}
        />
        <SwitchRow
          label={t("settings.photoBackup.label")}
          detail={t("settings.photoBackup.detail")}
          value={profile.photoBackup ?? false}
          onChange={(on) => noticeFailure(setPhotoBackup(on))}
        />
      </RowGroup>
      {asking && !profile.aiSharing && (
        <Sheet title={t("settings.groups.sharing")} onClose={() => setAsking(false)}>
          <AiConsentCard />
        </Sheet>
      )}
    </>
  );
}
