import type { WeeklyRecap } from "@habit-coach/core/schemas/records";

import { apiResponse } from "@/lib/api/client";
import { audioFiles } from "@/lib/device/audioFiles";
import { getRecords } from "@/lib/store/records";

const STILL_SPEAKING = 202;
const POLL_MS = 2000;
const DOWNLOAD_TIMEOUT_MS = 60_000;

// The stamp is in the name, so a recap that was written again is never played in its old words.
function fileNameOf({ weekStart, updatedAt }: WeeklyRecap): string {
  return `${weekStart}-${Date.parse(updatedAt ?? weekStart)}.mp3`;
}

/** A local address to play. Players cannot send the token everywhere, so it is downloaded. */
export async function recapAudioUri(recap: WeeklyRecap, signal: AbortSignal): Promise<string> {
  const name = fileNameOf(recap);
  const kept = audioFiles.find(name);
  if (kept) return kept;
  for (;;) {
    const response = await apiResponse("GET", `/ai/recap/${recap.weekStart}/audio`, {
      signal,
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    if (response.status !== STILL_SPEAKING) {
      return audioFiles.keep(name, new Uint8Array(await response.arrayBuffer()));
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
}

export function dropAudioOfGoneRecaps(): void {
  audioFiles.keepOnly(Array.from(getRecords("WeeklyRecap").values(), fileNameOf));
}
