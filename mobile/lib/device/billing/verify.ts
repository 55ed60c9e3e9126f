import type { Receipt } from "@habit-coach/core/schemas/billing";
import type { Profile } from "@habit-coach/core/schemas/records";

import { api } from "@/lib/api/client";
import { getProfile } from "@/lib/store/records";
import { acceptFromServer } from "@/lib/store/write";

// The server asks the store before it answers.
const VERIFY_TIMEOUT_MS = 30_000;

export async function verifyReceipt(receipt: Receipt): Promise<void> {
  const { profile } = await api<{ profile: Profile }>("POST", "/billing/verify", {
    body: receipt,
    timeoutMs: VERIFY_TIMEOUT_MS,
  });
  // Someone else may have signed in while the store was answering.
  if (profile.id === getProfile().id) await acceptFromServer("Profile", profile);
}
