import type { Track } from "@habit-coach/core/habits/track";
import type { Collection } from "@habit-coach/core/schemas/records";

import { t } from "@/locales";

export type HabitListItem = { key: string; heading: string } | { key: string; track: Track };

export function inOrder(collections: ReadonlyMap<string, Collection>): Collection[] {
  return [...collections.values()].sort((a, b) => a.order - b.order);
}

/** The list's rows: each collection, then habits in none, then the archive. */
export function groupByCollection(
  tracks: readonly Track[],
  collections: ReadonlyMap<string, Collection>,
): HabitListItem[] {
  const active = tracks.filter(({ habit }) => !habit.archived);
  const loose = active.filter(({ habit }) => !collections.has(habit.collectionId ?? ""));
  const groups = [
    ...inOrder(collections).map(({ id, name }) => ({
      key: `in:${id}`,
      heading: name,
      members: active.filter(({ habit }) => habit.collectionId === id),
    })),
    {
      key: "loose",
      heading: loose.length < active.length ? t("habits.ungrouped") : "",
      members: loose,
    },
    {
      key: "archived",
      heading: t("habits.archived"),
      members: tracks.filter(({ habit }) => habit.archived),
    },
  ];
  return groups.flatMap(({ key, heading, members }) => [
    ...(heading && members.length > 0 ? [{ key, heading }] : []),
    ...members.map((track) => ({ key: `habit:${track.habit.id}`, track })),
  ]);
}
