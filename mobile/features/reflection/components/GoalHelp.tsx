import { carryOver, goalGaps, sharpen } from "@habit-coach/core/reflections/goal";
import { assessRisk } from "@habit-coach/core/safety/risk";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { t } from "@/locales";

import { useLastGoal } from "../hooks/useLastGoal";
import type { FormStore } from "../hooks/useReflectionForm";

const PAUSE_MS = 700;

type Gap = "when" | "where";

function CarryOver({ store }: { store: FormStore }): ReactElement | null {
  const { date, change } = store.getState();
  const earlier = useLastGoal(date);
  const outcome = useStore(store, ({ form }) => form.goalOutcome);
  // Its closing full stop moves when it is sharpened.
  const taken = useStore(
    store,
    ({ form }) => !!earlier && form.goal.includes(earlier.slice(0, -1)),
  );
  if (!earlier || outcome === "kept" || taken) return null;
  return (
    <Card eyebrow={t(outcome ? "reflection.carry.title" : "reflection.carry.unanswered")}>
      <Words numberOfLines={4}>{earlier}</Words>
      <Chip
        icon={CornerDownRight}
        label={t("reflection.carry.action")}
        onPress={() => change({ goal: carryOver(store.getState().form.goal, earlier) })}
        style={{ alignSelf: "flex-start" }}
      />
    </Card>
  );
}

/** Nobody is asked when and where to do something that may hurt them. */
function missingFrom(goal: string, gap: Gap): Gap | null {
  return goalGaps(goal)[gap] && assessRisk(goal).level === "none" ? gap : null;
}

function Sharpen({ store }: { store: FormStore }): ReactElement | null {
  const [gap, setGap] = useState(() => missingFrom(store.getState().form.goal, "when"));

  // It waits for a pause, so that it does not flicker under a goal that is still being typed.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = store.subscribe(({ form: { goal } }, previous) => {
      if (goal === previous.form.goal) return;
      clearTimeout(timer);
      timer = setTimeout(() => {
        setGap((open) => missingFrom(goal, "when") ?? (open && missingFrom(goal, "where")));
      }, PAUSE_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [store]);

  function add(detail: string): void {
    const { form, change } = store.getState();
    const goal = sharpen(form.goal, detail);
    change({ goal });
    setGap(missingFrom(goal, "where"));
  }

  if (!gap) return null;
  const details = t(`reflection.sharpen.${gap === "when" ? "times" : "places"}`, {
    returnObjects: true,
  });
  return (
    <Card tone="insight" eyebrow={t("reflection.sharpen.title")}>
      <Words>{t(`reflection.sharpen.${gap}`)}</Words>
      <Row wrap>
        {details.map((detail) => (
          <Chip
            key={detail}
            insight
            label={detail}
            onPress={() => add(detail)}
            style={{ flexBasis: "40%", flexGrow: 1 }}
          />
        ))}
      </Row>
    </Card>
  );
}

export function GoalHelp({ store }: { store: FormStore }): ReactElement {
  return (
    <Column gap="md">
      <Sharpen store={store} />
      <CarryOver store={store} />
    </Column>
  );
}
