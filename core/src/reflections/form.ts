import type { Outcome } from "../coaching";
import type { Day } from "../day";
import type { Reflection } from "../schemas/records";
import { copyOf } from "../sync/conflicts";
import { QUESTIONS } from "./answers";

/** A reflection while it is being written. */
export interface Form {
  score: number | null;
  win: string;
  lesson: string;
  goal: string;
  goalOutcome: Outcome | null;
  photoPath: string | null;
  voiceUsed: boolean;
}

export interface Draft {
  /** From 1. */
  step: number;
  form: Form;
  /** The form as it was opened: blank, or the saved entry of that moment. */
  opened: Form;
}

export function formOf(saved: Reflection | undefined): Form {
  return {
    score: saved?.score ?? null,
    win: saved?.win ?? "",
    lesson: saved?.lesson ?? "",
    goal: saved?.goal ?? "",
    goalOutcome: saved?.goalOutcome ?? null,
    photoPath: saved?.photoPath ?? null,
    voiceUsed: saved?.voiceUsed ?? false,
  };
}

const CONTENT = ["score", ...QUESTIONS, "goalOutcome", "photoPath"] as const;

export function sameContent(a: Form, b: Form): boolean {
  return CONTENT.every((field) => a[field] === b[field]);
}

export type FinishedReflection = Omit<Reflection, "id" | "completedAt" | "healthWritten">;

/**
 * The entry to store: what is on the screen. Words that another device saved while the form was
 * open were never on that screen, so they are kept as a copy.
 */
export function finished(
  date: Day,
  { form, opened }: { form: Form & { score: number }; opened: Form },
  saved: Reflection | undefined,
): FinishedReflection {
  if (!saved) return { ...form, date };

  const photoPath = form.photoPath === opened.photoPath ? saved.photoPath : form.photoPath;
  const unseen = [...QUESTIONS, "photoPath" as const].some((field) => {
    const theirs = saved[field];
    return theirs && theirs !== opened[field] && theirs !== { ...form, photoPath }[field];
  });
  const copies = saved.conflictCopies ?? [];
  return {
    ...saved,
    ...form,
    photoPath,
    goalOutcome: form.goalOutcome === opened.goalOutcome ? saved.goalOutcome : form.goalOutcome,
    voiceUsed: form.voiceUsed || saved.voiceUsed,
    ...(unseen && { conflictCopies: [...copies, copyOf(saved, copies)] }),
  };
}
