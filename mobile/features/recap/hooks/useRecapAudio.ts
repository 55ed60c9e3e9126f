import type { WeeklyRecap } from "@habit-coach/core/schemas/records";
import { useEffect, useState } from "react";

import { recapAudioUri } from "@/lib/ai/recapAudio";
import { OfflineError } from "@/lib/api/client";

type Audio =
  { status: "idle" | "loading" | "offline" | "failed" } | { status: "ready"; uri: string };

/** Fetches a recap's audio once `load` is called, and stops asking when the recap is closed. */
export function useRecapAudio(recap: WeeklyRecap): { audio: Audio; load: () => void } {
  const [audio, setAudio] = useState<Audio>({ status: "idle" });
  const loading = audio.status === "loading";

  useEffect(() => {
    if (!loading) return;
    const closed = new AbortController();
    recapAudioUri(recap, closed.signal).then(
      (uri) => setAudio({ status: "ready", uri }),
      (error: unknown) => {
        if (closed.signal.aborted) return;
        setAudio({ status: error instanceof OfflineError ? "offline" : "failed" });
      },
    );
    return () => closed.abort();
  }, [loading, recap]);

  return { audio, load: () => setAudio({ status: "loading" }) };
}
