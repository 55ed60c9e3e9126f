import type { Day } from "@habit-coach/core/day";
import { type Draft, sameContent } from "@habit-coach/core/reflections/form";

import { localValue } from "@/lib/store/local";
import { useStored } from "@/lib/store/useStored";

/** Unfinished reflections by date. One stays until it is finished or discarded. */
export const drafts = localValue<Readonly<Record<Day, Draft>>>("reflection.drafts", {});

// A draft that storage refused is still on the screen, and its photo must stay.
const latestPhotos = new Map<Day, string | null>();

/** Unlike `drafts.use`, it does not redraw for each keystroke. */
export function useHasDraft(date: Day): boolean {
  return useStored(() => date in drafts.get());
}

export function draftPhotos(): string[] {
  const stored = Object.values(drafts.get()).map(({ form }) => form.photoPath);
  return [...stored, ...latestPhotos.values()].filter((name) => name !== null);
}

export async function discardDraft(date: Day): Promise<void> {
  latestPhotos.delete(date);
  if (date in drafts.get()) await drafts.update(({ [date]: _discarded, ...others }) => others);
}

export function keepDraft(date: Day, draft: Draft): Promise<void> {
  if (sameContent(draft.form, draft.opened)) return discardDraft(date);
  latestPhotos.set(date, draft.form.photoPath);
  return drafts.update((all) => ({ ...all, [date]: draft }));
}
