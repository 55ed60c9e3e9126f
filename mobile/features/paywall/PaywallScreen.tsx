import type { ReactElement } from "react";

import { Screen } from "@/components/ui/Screen";
import { t } from "@/locales";

import { Paywall } from "./Paywall";

export function PaywallScreen(): ReactElement {
  return (
    <Screen title={t("paywall.title")}>
      <Paywall />
    </Screen>
  );
}
