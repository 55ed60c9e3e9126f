import { type Day, shiftDay } from "@habit-coach/core/day";
import { QUESTIONS } from "@habit-coach/core/reflections/answers";
import { router } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { type ReactElement, useCallback, useState } from "react";
import { useStore } from "zustand";

import { goBack } from "@/components/ui/BackButton";
import { Button } from "@/components/ui/Button";
import { FieldError } from "@/components/ui/FieldError";
import { RoundButton } from "@/components/ui/RoundButton";
import { StepPage } from "@/components/ui/StepPage";
import { longDate } from "@/lib/text/dates";
import { getToday } from "@/lib/time/today";
import { t } from "@/locales";

import { type FormStore, STEPS } from "../hooks/useReflectionForm";
import { weekdayOn } from "../wording";
import { Answer } from "./Answer";
import { DayRecall } from "./DayRecall";
import { DraftNotes } from "./DraftNotes";
import { GoalHelp } from "./GoalHelp";
import { ScorePicker } from "./ScorePicker";

function headings(date: Day, today: Day): { title: string; subtitle: string }[] {
  const earlier = date < today;
  return [
    {
      title: earlier
        ? t("reflection.rate.earlier", { weekday: weekdayOn(date) })
        : t("reflection.rate.today"),
      subtitle: longDate(date, today),
    },
    { title: t("reflection.lesson.question"), subtitle: t("reflection.lesson.lead") },
    {
      title: earlier
        ? t("reflection.goal.earlier", { weekday: weekdayOn(shiftDay(date, 1)) })
        : t("reflection.goal.question"),
      subtitle: t("reflection.goal.lead"),
    },
  ];
}

function Score({ store }: { store: FormStore }): ReactElement {
  const value = useStore(store, ({ form }) => form.score);
  return <ScorePicker value={value} onChange={(score) => store.getState().change({ score })} />;
}

function Footer({ store }: { store: FormStore }): ReactElement {
  const last = useStore(store, ({ step }) => step === STEPS);
  const problem = useStore(store, (state) => state.problem);
  return (
    <>
      <FieldError message={problem} />
      <Button
        label={t(last ? "reflection.finish" : "common.next")}
        onPress={store.getState().advance}
      />
    </>
  );
}

export function Steps({ store }: { store: FormStore }): ReactElement {
  const { date } = store.getState();
  const step = useStore(store, (state) => state.step);
  const [today] = useState(getToday);
  const heading = headings(date, today)[step - 1]!;

  // Leaving asks nothing: the draft is already kept.
  const back = useCallback(() => {
    if (step > 1) store.getState().goTo(step - 1);
    else goBack();
  }, [step, store]);

  return (
    <StepPage
      {...heading}
      step={step}
      steps={STEPS}
      onBack={back}
      corner={
        <RoundButton
          kind="bare"
          icon={LifeBuoy}
          label={t("help.open")}
          onPress={() => router.push("/help")}
        />
      }
      footer={<Footer store={store} />}
    >
      <DraftNotes store={store} today={today} />
      {step === 1 && <Score store={store} />}
      <Answer
        store={store}
        question={QUESTIONS[step - 1]!}
        label={step === 1 ? t("reflection.win.question") : heading.title}
      />
      {step === 1 && <DayRecall store={store} today={today} />}
      {step === STEPS && <GoalHelp store={store} />}
    </StepPage>
  );
}
