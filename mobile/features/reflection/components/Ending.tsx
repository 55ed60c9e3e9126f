import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { Pane } from "@/components/ui/Pane";
import { useRecords } from "@/lib/store/records";

import type { FormStore } from "../hooks/useReflectionForm";
import { NightMissing } from "./NightRefused";
import { Summary } from "./Summary";

const UNWRITTEN = {
  id: "",
  win: "",
  lesson: "",
  goal: "",
  voiceUsed: false,
  healthWritten: false,
  completedAt: "",
};

/** The Summary. Until Finish it waits hidden, on a blank entry, so that Finish only fills it in. */
export function Ending({ store }: { store: FormStore }): ReactElement {
  const { date, form } = store.getState();
  const finished = useStore(store, (state) => state.finished);
  const nights = useRecords("Reflection");
  const [waiting] = useState({ nights, entry: { ...UNWRITTEN, date, score: form.score ?? 1 } });
  const entry = finished ? nights.get(date) : waiting.entry;
  if (!entry) return <NightMissing date={date} />;
  return (
    <Pane hidden={!finished}>
      <Summary entry={entry} nights={finished ? nights : waiting.nights} />
    </Pane>
  );
}
