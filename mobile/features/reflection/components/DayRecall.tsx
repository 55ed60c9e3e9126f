import { OUTCOMES } from "@habit-coach/core/coaching";
import { type Day, daysBetween } from "@habit-coach/core/day";
import { isScheduled } from "@habit-coach/core/habits/track";
import { LIMITS } from "@habit-coach/core/limits";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { BelowFold } from "@/components/ui/BelowFold";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { HabitChecklist } from "@/features/habits/components/HabitChecklist";
import { useTracks } from "@/lib/store/records";
import { t } from "@/locales";

import { useLastGoal } from "../hooks/useLastGoal";
import type { FormStore } from "../hooks/useReflectionForm";

interface DayRecallProps {
  store: FormStore;
  today: Day;
}

function LastGoal({ store, today }: DayRecallProps): ReactElement | null {
  const { date, change } = store.getState();
  const outcome = useStore(store, ({ form }) => form.goalOutcome);
  const goal = useLastGoal(date);
  if (!goal) return null;
  return (
    <Card eyebrow={t(date === today ? "reflection.lastGoal.title" : "reflection.lastGoal.earlier")}>
      <Words numberOfLines={4}>{goal}</Words>
      <Row wrap role="radiogroup" aria-label={t("reflection.lastGoal.outcome")}>
        {OUTCOMES.map((option) => (
          <Chip
            key={option}
            label={t(`reflection.outcome.${option}`)}
            selected={option === outcome}
            onPress={() => change({ goalOutcome: option === outcome ? null : option })}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Row>
    </Card>
  );
}

/** What helps to remember the day. None of it has to be touched. */
export function DayRecall({ store, today }: DayRecallProps): ReactElement {
  const { date } = store.getState();
  const due = useTracks().some((track) => isScheduled(track, date));
  return (
    <>
      <LastGoal store={store} today={today} />
      {due && daysBetween(date, today) <= LIMITS.daysBack && (
        <Column>
          <Words level={2} kind="eyebrow" tone="muted">
            {t("reflection.habits")}
          </Words>
          <BelowFold>
            <HabitChecklist day={date} />
          </BelowFold>
        </Column>
      )}
    </>
  );
}
