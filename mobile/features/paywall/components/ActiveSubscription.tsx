import BadgeCheck from "lucide-react-native/icons/badge-check";
import type { ReactElement } from "react";

import { StateCard } from "@/components/states/StateCard";
import { goBack } from "@/components/ui/BackButton";
import { Button } from "@/components/ui/Button";
import { FieldError } from "@/components/ui/FieldError";
import { billing } from "@/lib/device/billing";
import { useProfile } from "@/lib/store/records";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { useStoreAction } from "../hooks/useStoreAction";
import { subscriptionStatus } from "../subscriptionStatus";

export function ActiveSubscription(): ReactElement {
  const status = subscriptionStatus(useProfile(), useToday());
  const { running, error, run } = useStoreAction<"manage">();
  return (
    <StateCard icon={BadgeCheck} title={t("paywall.status.active")} body={status}>
      <Button label={t("common.done")} onPress={goBack} />
      <Button
        kind="plain"
        label={t(billing.pretend ? "paywall.endPretend" : "paywall.manage")}
        busy={!!running}
        onPress={() => run("manage", billing.manage)}
      />
      <FieldError message={error} />
    </StateCard>
  );
}
