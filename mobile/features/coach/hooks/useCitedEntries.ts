import type { Reflection } from "@habit-coach/core/schemas/records";
import { useMemo } from "react";

import { useRecords } from "@/lib/store/records";

const indexes = new WeakMap<object, ReadonlyMap<string, Reflection>>();

function byId(reflections: ReadonlyMap<string, Reflection>): ReadonlyMap<string, Reflection> {
  let index = indexes.get(reflections);
  if (!index) {
    index = new Map(Array.from(reflections.values(), (entry) => [entry.id, entry]));
    indexes.set(reflections, index);
  }
  return index;
}

/** The cited reflections that still exist. */
export function useCitedEntries(citations: readonly string[] | undefined): Reflection[] {
  const reflections = useRecords("Reflection");
  return useMemo(
    () => [...new Set(citations)].flatMap((id) => byId(reflections).get(id) ?? []),
    [citations, reflections],
  );
}
