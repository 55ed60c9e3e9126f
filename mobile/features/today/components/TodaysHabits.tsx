import type { Day } from "@habit-coach/core/day";
import { isScheduled } from "@habit-coach/core/habits/track";
import { router } from "expo-router";
import Sprout from "lucide-react-native/icons/sprout";
import { memo, type ReactElement } from "react";

import { StateCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { HabitChecklist } from "@/features/habits/components/HabitChecklist";
import { useTracks } from "@/lib/store/records";
import { t } from "@/locales";

const addHabit = (): void => router.push("/habit/edit");

const Heading = memo(function Heading() {
  return (
    <Row apart>
      <Words level={2} kind="heading">
        {t("today.habits")}
      </Words>
      <Button kind="link" label={t("today.add")} onPress={addHabit} />
    </Row>
  );
});

export function TodaysHabits({ today }: { today: Day }): ReactElement {
  const tracks = useTracks();
  if (tracks.length === 0) {
    return (
      <StateCard icon={Sprout} title={t("today.empty.title")} body={t("today.empty.body")}>
        <Button kind="plain" label={t("today.empty.action")} onPress={addHabit} />
      </StateCard>
    );
  }
  return (
    <Column gap="xs">
      <Heading />
      {tracks.some((track) => isScheduled(track, today)) ? (
        <HabitChecklist day={today} />
      ) : (
        <Words tone="muted">{t("today.dayOff")}</Words>
      )}
    </Column>
  );
}
