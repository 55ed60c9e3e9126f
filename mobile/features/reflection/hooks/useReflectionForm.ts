import type { Day } from "@habit-coach/core/day";
import { QUESTIONS, type Question } from "@habit-coach/core/reflections/answers";
import { type Draft, type Form, formOf, sameContent } from "@habit-coach/core/reflections/form";
import { reflectionRisk } from "@habit-coach/core/safety/recent";
import { reflectionSchema } from "@habit-coach/core/schemas/records";
import { useState } from "react";
import { createStore, type StoreApi } from "zustand";

import { getReadRisk } from "@/features/help/riskReader";
import { celebrate } from "@/lib/device/haptics";
import { getRecords } from "@/lib/store/records";
import { t } from "@/locales";

import { finishReflection } from "../actions";
import { drafts, keepDraft } from "../drafts";

export const STEPS = QUESTIONS.length;

interface FormState extends Draft {
  date: Day;
  /** Whether it opened on a draft. */
  resumed: boolean;
  saving: boolean;
  finished: boolean;
  /** Shown above the button, where it is in view however far the step is scrolled. */
  problem: string | null;
  change(fields: Partial<Form>): void;
  goTo(step: number): void;
  advance(): Promise<void>;
  startAgain(): void;
}

/** A store, so that a keystroke redraws its own field and nothing else. */
export type FormStore = StoreApi<FormState>;

export function textProblem(question: Question, text: string): string | undefined {
  return reflectionSchema.shape[question].safeParse(text).error?.issues[0]?.message;
}

function stepProblem(step: number, form: Form): string | undefined {
  const question = QUESTIONS[step - 1]!;
  const scoreProblem = reflectionSchema.shape.score.safeParse(form.score).error?.issues[0]?.message;
  return (step === 1 && scoreProblem) || textProblem(question, form[question]);
}

function freshDraft(date: Day): Draft {
  const form = formOf(getRecords("Reflection").get(date));
  return { step: 1, form, opened: form };
}

function createForm(date: Day): FormStore {
  const fresh = freshDraft(date);
  const kept = drafts.get()[date];
  const resumed = kept !== undefined && !sameContent(kept.form, fresh.form);

  return createStore<FormState>((set, get) => {
    const notKept = t("reflection.draft.notKept");

    function update(changes: Partial<Draft>): void {
      const { step, form, opened, problem } = { ...get(), ...changes };
      set({ ...changes, problem: problem === notKept ? problem : null });
      keepDraft(date, { step, form, opened }).then(
        () => get().problem === notKept && set({ problem: null }),
        () => set({ problem: get().problem ?? notKept }),
      );
    }

    async function finish(): Promise<void> {
      const { form, opened } = get();
      set({ saving: true, problem: null });
      try {
        const entry = await finishReflection(date, { ...form, score: form.score! }, opened);
        if (reflectionRisk(entry, getReadRisk()).level === "none") celebrate();
        set({ finished: true });
      } catch {
        set({ saving: false, problem: t("reflection.saveFailed") });
      }
    }

    return {
      ...(resumed ? kept : fresh),
      date,
      resumed,
      saving: false,
      finished: false,
      problem: null,
      change(fields) {
        if (!get().saving) update({ form: { ...get().form, ...fields } });
      },
      goTo(step) {
        if (get().saving) return;
        set({ resumed: false });
        update({ step });
      },
      async advance() {
        const { step, form, saving, goTo } = get();
        if (saving) return;
        const problem = stepProblem(step, form);
        if (problem) set({ problem });
        else if (step < STEPS) goTo(step + 1);
        else await finish();
      },
      startAgain() {
        set({ resumed: false });
        update(freshDraft(date));
      },
    };
  });
}

export function useReflectionForm(date: Day): FormStore {
  return useState(() => createForm(date))[0];
}
