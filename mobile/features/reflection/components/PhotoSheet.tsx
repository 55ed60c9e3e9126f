import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { type ReactElement, useState } from "react";
import { Linking, Platform } from "react-native";

import { Button } from "@/components/ui/Button";
import { FieldError } from "@/components/ui/FieldError";
import { Column } from "@/components/ui/Flex";
import { noticeFailure } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/Sheet";
import { Words } from "@/components/ui/Words";
import { pickPhoto } from "@/lib/device/photos/pick";
import type { PhotoSource } from "@/lib/device/photos/types";
import { keepPhoto } from "@/lib/photos/store";
import { getProfile } from "@/lib/store/records";
import { savePreferences } from "@/lib/store/write";
import { t } from "@/locales";

import { EntryPhoto } from "./EntryPhoto";

const SOURCES = [
  ["library", Images],
  ["camera", Camera],
] as const;

interface PhotoSheetProps {
  photoPath: string | null;
  onChange: (photoPath: string | null) => void;
  onClose: () => void;
}

/** Closing it without an answer leaves the photo on this phone, and asks again next time. */
function BackupQuestion({ onClose }: { onClose: () => void }): ReactElement {
  function answer(photoBackup: boolean): void {
    noticeFailure(savePreferences({ photoBackup }));
    onClose();
  }
  return (
    <>
      <Words tone="soft">{t("reflection.photo.backup.body")}</Words>
      <Column>
        <Button label={t("reflection.photo.backup.yes")} onPress={() => answer(true)} />
        <Button
          kind="plain"
          label={t("reflection.photo.backup.no")}
          onPress={() => answer(false)}
        />
      </Column>
    </>
  );
}

export function PhotoSheet({ photoPath, onChange, onClose }: PhotoSheetProps): ReactElement {
  const [busy, setBusy] = useState<PhotoSource | null>(null);
  const [problem, setProblem] = useState<{ text: string; denied?: boolean } | null>(null);
  // Asked in this sheet, because iOS will not open one modal while another is closing.
  const [asking, setAsking] = useState(false);

  async function attach(source: PhotoSource): Promise<void> {
    const picked = await pickPhoto(source).catch(() => null);
    if (picked === "cancelled") return;
    if (picked === null) return setProblem({ text: t("reflection.photo.unreadable") });
    if (picked === "denied") {
      return setProblem({ text: t(`reflection.photo.denied.${source}`), denied: true });
    }
    onChange(await keepPhoto(picked));
    if (getProfile().photoBackup === undefined) setAsking(true);
    else onClose();
  }

  function pick(source: PhotoSource): void {
    setProblem(null);
    setBusy(source);
    attach(source)
      .catch(() => setProblem({ text: t("common.saveFailed") }))
      .finally(() => setBusy(null));
  }

  if (asking) {
    return (
      <Sheet title={t("reflection.photo.backup.title")} onClose={onClose}>
        <BackupQuestion onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t("reflection.photo.title")} onClose={onClose}>
      {photoPath && <EntryPhoto photoPath={photoPath} />}
      <FieldError message={problem?.text} />
      <Column>
        {problem?.denied && Platform.OS !== "web" && (
          <Button label={t("common.openSettings")} onPress={() => Linking.openSettings()} />
        )}
        {SOURCES.map(([source, icon]) => (
          <Button
            key={source}
            kind="plain"
            icon={icon}
            label={t(`reflection.photo.${source}`)}
            busy={busy === source}
            disabled={busy !== null}
            onPress={() => pick(source)}
          />
        ))}
        {photoPath && (
          <Button
            kind="danger"
            label={t("reflection.photo.remove")}
            onPress={() => {
              onChange(null);
              onClose();
            }}
          />
        )}
      </Column>
    </Sheet>
  );
}
