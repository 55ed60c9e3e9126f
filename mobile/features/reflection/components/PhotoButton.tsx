import ImagePlus from "lucide-react-native/icons/image-plus";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { Touch } from "@/components/ui/Touch";
import { size } from "@/constants/theme";
import { t } from "@/locales";

import type { FormStore } from "../hooks/useReflectionForm";
import { EntryPhoto } from "./EntryPhoto";
import { PhotoSheet } from "./PhotoSheet";

export function PhotoButton({ store }: { store: FormStore }): ReactElement {
  const photoPath = useStore(store, ({ form }) => form.photoPath);
  const [open, setOpen] = useState(false);
  return (
    <>
      {photoPath ? (
        <Touch aria-label={t("reflection.photo.change")} onPress={() => setOpen(true)}>
          <EntryPhoto photoPath={photoPath} thumbnail={size.target} />
        </Touch>
      ) : (
        <Button
          kind="link"
          tone="soft"
          icon={ImagePlus}
          label={t("reflection.photo.add")}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <PhotoSheet
          photoPath={photoPath}
          onChange={(name) => store.getState().change({ photoPath: name })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
