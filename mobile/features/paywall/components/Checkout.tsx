import { type ReactElement, useState } from "react";
import { Linking } from "react-native";

import { Button } from "@/components/ui/Button";
import { FieldError } from "@/components/ui/FieldError";
import { Column, Row } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { billing } from "@/lib/device/billing";
import type { BillingPlan } from "@/lib/device/billing/types";
import { t } from "@/locales";

import { useStoreAction } from "../hooks/useStoreAction";
import { PlanOption } from "./PlanOption";

const LINKS = [
  { label: "paywall.terms", url: process.env.EXPO_PUBLIC_TERMS_URL },
  { label: "paywall.privacy", url: process.env.EXPO_PUBLIC_PRIVACY_URL },
] as const;

function renewalTerms({ id, price, trialDays }: BillingPlan): string {
  const cost = t(`paywall.per.${id}`, { price });
  return trialDays === null
    ? t("paywall.renewal", { cost })
    : t("paywall.trialRenewal", { cost, count: trialDays });
}

/** `plans` holds at least one. */
export function Checkout({ plans }: { plans: BillingPlan[] }): ReactElement {
  const [chosen, choose] = useState(plans[0]!);
  const { running, note, error, run } = useStoreAction<"purchase" | "restore">();
  return (
    <Column>
      <Column role="radiogroup" aria-label={t("paywall.plans")}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            selected={plan.id === chosen.id}
            onSelect={() => choose(plan)}
          />
        ))}
      </Column>
      {billing.pretend && (
        <Words kind="caption" tone="soft" centred>
          {t("paywall.pretend")}
        </Words>
      )}
      <FieldError message={error} />
      {note && (
        <Words role="alert" aria-live="polite" kind="small">
          {note}
        </Words>
      )}
      <Button
        label={t(chosen.trialDays === null ? "paywall.subscribe" : "paywall.startTrial")}
        busy={running === "purchase"}
        disabled={!!running}
        onPress={() => run("purchase", () => billing.purchase(chosen.id))}
      />
      <Words kind="caption" tone="muted" centred>
        {renewalTerms(chosen)}
      </Words>
      <Row wrap gap="md" style={{ justifyContent: "center" }}>
        <Button
          kind="link"
          tone="soft"
          label={t("paywall.restore")}
          busy={running === "restore"}
          disabled={!!running}
          onPress={() => run("restore", billing.restore)}
        />
        {LINKS.map(
          ({ label, url }) =>
            !!url && (
              <Button
                key={label}
                role="link"
                kind="link"
                tone="soft"
                label={t(label)}
                onPress={() => Linking.openURL(url)}
              />
            ),
        )}
      </Row>
    </Column>
  );
}
