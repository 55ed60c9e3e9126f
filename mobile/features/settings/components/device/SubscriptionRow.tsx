import { router } from "expo-router";
import type { ReactElement } from "react";

import { LinkRow } from "@/components/ui/ListRows";
import { useAccess } from "@/features/access/useAccess";
import { subscriptionStatus } from "@/features/paywall/subscriptionStatus";
import { useProfile } from "@/lib/store/records";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

export function SubscriptionRow(): ReactElement {
  const status = subscriptionStatus(useProfile(), useToday());
  return (
    <LinkRow
      label={t("paywall.title")}
      detail={useAccess().subscriber ? status : t("paywall.status.free")}
      onPress={() => router.push("/paywall")}
    />
  );
}
