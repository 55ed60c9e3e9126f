import { BLOCK_MINUTES, clampMinutes } from "@habit-coach/core/blocking/plan";
import type { PlanOffer } from "@habit-coach/core/schemas/records";
import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Shield from "lucide-react-native/icons/shield";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { noticeFailure } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/Sheet";
import { Words } from "@/components/ui/Words";
import { startOnChosenApps } from "@/features/focus/blocks";
import { t } from "@/locales";

import { minutesInPlan, nameFromPlan, timeInPlan } from "../planParts";

interface FocusSheetProps {
  plan: PlanOffer;
  onClose: () => void;
}

/** Starts a block for a plan, or opens a schedule for it. */
export function FocusSheet({ plan, onClose }: FocusSheetProps): ReactElement {
  const minutes = clampMinutes(minutesInPlan(plan) ?? BLOCK_MINUTES.usual);
  const name = nameFromPlan(plan);
  const start = timeInPlan(plan);

  function blockNow(): void {
    onClose();
    noticeFailure(startOnChosenApps(minutes));
    router.push({ pathname: "/focus", params: { minutes } });
  }

  function schedule(): void {
    onClose();
    router.push({ pathname: "/focus/schedule", params: { name, ...(start && { start }) } });
  }

  return (
    <Sheet title={t("focus.fromPlan.title")} onClose={onClose}>
      <Words tone="soft">{name}</Words>
      <Button
        icon={Shield}
        label={t("focus.fromPlan.now", { count: minutes })}
        onPress={blockNow}
      />
      <Button
        kind="plain"
        icon={CalendarClock}
        label={t("focus.fromPlan.schedule")}
        onPress={schedule}
      />
    </Sheet>
  );
}
