import { useEffect, useState } from "react";

import type { PhotoAddress } from "@/lib/device/photos/types";
import { findPhoto } from "@/lib/photos/restore";
import { useProfile } from "@/lib/store/records";
import { onOnline } from "@/lib/sync/status";

export type PhotoState = { uri: string } | "loading" | "elsewhere" | "unreachable";

/** A photo to show, brought from the backup if it is not on this device. */
export function usePhoto(name: string): PhotoState {
  const { photoBackup } = useProfile();
  const [found, setFound] = useState<{ name: string; state: PhotoState } | null>(null);

  useEffect(() => {
    let shown = true;
    let address: PhotoAddress | null = null;
    async function load(): Promise<void> {
      if (address) return;
      const photo = await findPhoto(name).catch(() => "unreachable" as const);
      if (photo && photo !== "unreachable") {
        if (!shown || address) return photo.release();
        address = photo;
      }
      if (shown) setFound({ name, state: address ?? photo ?? "elsewhere" });
    }
    void load();
    const stop = onOnline(load);
    return () => {
      shown = false;
      stop();
      address?.release();
    };
  }, [name, photoBackup]);

  return found?.name === name ? found.state : "loading";
}
