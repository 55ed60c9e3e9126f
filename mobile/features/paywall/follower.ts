import { router } from "expo-router";

import { getAccess } from "@/features/access/useAccess";
import { inTurn, onForeground } from "@/features/shell/following";
import { onSubscriptionRequired } from "@/lib/api/client";
import { billing } from "@/lib/device/billing";
import { onOnline, syncNow } from "@/lib/sync/status";

const FRESH_MS = 60 * 60_000;

/** Keeps the entitlement up to date, and shows the paywall when the server says that it has lapsed. */
export function start(): () => void {
  let checkedAt: number | undefined;

  const refresh = inTurn(async () => {
    if (checkedAt !== undefined && Math.abs(Date.now() - checkedAt) < FRESH_MS) return;
    await billing.entitlement();
    checkedAt = Date.now();
  });

  const followRefusal = inTurn(async () => {
    if (!getAccess().subscriber) return;
    // The store may know of a renewal that the server has missed.
    checkedAt = undefined;
    await refresh();
    await syncNow();
    if (!getAccess().subscriber) router.navigate("/paywall");
  });

  const stops = [
    billing.watch(() => (checkedAt = undefined)),
    onForeground(refresh),
    onOnline(refresh),
    onSubscriptionRequired(followRefusal),
  ];
  void refresh();
  return () => stops.forEach((stop) => stop());
}
