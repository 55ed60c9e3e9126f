import { router } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import type { ReactElement, ReactNode } from "react";

import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { Paywall } from "@/features/paywall/Paywall";
import { t } from "@/locales";

import { AiConsentCard } from "./AiConsentCard";
import { useAccess } from "./useAccess";

interface GateProps {
  needs: "subscription" | "ai";
  title: string;
  tab?: boolean;
  children: ReactNode;
}

/** Shows its children to those who may use them, and to others the paywall or the AI consent. */
export function Gate({ needs, title, tab, children }: GateProps): ReactElement {
  const { subscriber, ai } = useAccess();
  if (needs === "ai" ? ai : subscriber) return <>{children}</>;
  const help = (
    <RoundButton icon={LifeBuoy} label={t("access.help")} onPress={() => router.push("/help")} />
  );
  return (
    <Screen title={title} tab={tab} actions={help}>
      {subscriber ? <AiConsentCard /> : <Paywall />}
    </Screen>
  );
}
