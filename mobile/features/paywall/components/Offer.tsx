import type { ReactElement } from "react";

import { Skeleton } from "@/components/states/Skeleton";
import { ErrorCard } from "@/components/states/StateCard";
import { useAccess } from "@/features/access/useAccess";
import { useLoaded } from "@/features/access/useLoaded";
import { billing } from "@/lib/device/billing";
import { t } from "@/locales";

import { ActiveSubscription } from "./ActiveSubscription";
import { Benefits } from "./Benefits";
import { Checkout } from "./Checkout";

function Plans(): ReactElement {
  const { value: plans, failed, retry } = useLoaded(billing.getPlans);
  if (plans) return <Checkout plans={plans} />;
  if (!failed) return <Skeleton cards={2} />;
  return (
    <ErrorCard
      title={t("paywall.noPlans.title")}
      body={t("paywall.noPlans.body")}
      onRetry={retry}
    />
  );
}

export function Offer(): ReactElement {
  if (useAccess().subscriber) return <ActiveSubscription />;
  return (
    <>
      <Benefits />
      <Plans />
    </>
  );
}
