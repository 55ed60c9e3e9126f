import type { Day } from "@habit-coach/core/day";
import { type Draft, sameContent } from "@habit-coach/core/reflections/form";

import { localValue } from "@/lib/store/local";

/** Unfinished reflections by date. One stays until it is finished or discarded. */
export const drafts = localValue<Readonly<Record<Day, Draft>>>("reflection.drafts", {});

export async function discardDraft(date: Day): Promise<void> {
  if (date in drafts.get()) await drafts.update(({ [date]: _discarded, ...others }) => others);
}

export function keepDraft(date: Day, draft: Draft): Promise<void> {
  if (sameContent(draft.form, draft.opened)) return discardDraft(date);
  return drafts.update((all) => ({ ...all, [date]: draft }));
}
