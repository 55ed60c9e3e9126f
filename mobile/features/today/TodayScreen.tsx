import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import Shield from "lucide-react-native/icons/shield";
import type { ReactElement } from "react";

import { deferred } from "@/components/states/deferred";
import { Hero } from "@/components/ui/Hero";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { SupportCard } from "@/features/help/SupportCard";
import { useRecentRisk } from "@/features/help/useRecentRisk";
import { longDate } from "@/lib/text/dates";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { DayProgress } from "./components/DayProgress";
import { Evening } from "./components/Evening";
import { TodaysHabits } from "./components/TodaysHabits";

const MorningCards = deferred(async () => (await import("../brief/MorningCards")).MorningCards);

function LeadingSupport(): ReactElement | null {
  const risk = useRecentRisk();
  return risk.level === "crisis" ? <SupportCard risk={risk} /> : null;
}

export function TodayScreen(): ReactElement {
  const today = useToday();
  const actions = (
    <>
      <RoundButton icon={Shield} label={t("today.focus")} onPress={() => router.push("/focus")} />
      <RoundButton
        icon={Settings}
        label={t("today.settings")}
        onPress={() => router.push("/settings")}
      />
    </>
  );
  return (
    <Screen tab title={t("today.title")} subtitle={longDate(today, today)} actions={actions}>
      <LeadingSupport />
      <Hero>
        <DayProgress today={today} />
        <Evening today={today} />
      </Hero>
      <TodaysHabits today={today} />
      <MorningCards />
    </Screen>
  );
}
