import { useState } from "react";

import { ApiError, OfflineError } from "@/lib/api/client";
import type { BillingOutcome } from "@/lib/device/billing/types";
import { t } from "@/locales";

interface StoreAction<Name> {
  running?: Name;
  /** An outcome that is neither a success nor a failure. */
  note?: string;
  error?: string;
  run(name: Name, action: () => Promise<BillingOutcome | void>): Promise<void>;
}

function explain(error: unknown): string {
  if (error instanceof OfflineError) return t("paywall.offline");
  return error instanceof ApiError ? error.message : t("paywall.storeFailed");
}

export function useStoreAction<Name extends string>(): StoreAction<Name> {
  const [state, setState] = useState<Omit<StoreAction<Name>, "run">>({});
  return {
    ...state,
    async run(name, action) {
      setState({ running: name });
      try {
        const outcome = await action();
        const noted = outcome === "pending" || outcome === "none";
        setState(noted ? { note: t(`paywall.outcome.${outcome}`) } : {});
      } catch (error) {
        setState({ error: explain(error) });
      }
    },
  };
}
