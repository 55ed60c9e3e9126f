import type { Day } from "@habit-coach/core/day";
import { nightRefusal } from "@habit-coach/core/reflections/nights";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useDeferredValue, useState } from "react";
import { useStore } from "zustand";

import { getRecords } from "@/lib/store/records";
import { getToday } from "@/lib/time/today";

import { Ending } from "./components/Ending";
import { NightRefused } from "./components/NightRefused";
import { Steps } from "./components/Steps";
import { drafts } from "./drafts";
import { STEPS, useReflectionForm } from "./hooks/useReflectionForm";

/** The Summary takes the steps' place: a navigation would cost as much again as drawing it. */
function Form({ date }: { date: Day }): ReactElement {
  const store = useReflectionForm(date);
  const finished = useStore(store, (state) => state.finished);
  const nearTheEnd = useDeferredValue(
    useStore(store, ({ step }) => step === STEPS),
    false,
  );
  return (
    <>
      {!finished && <Steps store={store} />}
      {(finished || nearTheEnd) && <Ending store={store} />}
    </>
  );
}

function Night({ asked }: { asked: string | undefined }): ReactElement {
  // Settled on opening: 04:00 passing must neither move the date nor close the form.
  const [{ date, refusal }] = useState(() => {
    const today = getToday();
    const night = asked ?? today;
    const has = (day: string): boolean => getRecords("Reflection").has(day) || day in drafts.get();
    return { date: night, refusal: nightRefusal(night, today, { has }) };
  });
  return refusal ? <NightRefused reason={refusal} /> : <Form date={date} />;
}

export function ReflectScreen(): ReactElement {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <Night key={date} asked={date} />;
}
