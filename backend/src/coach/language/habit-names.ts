import type { Track } from "@habit-coach/core/habits/track";
import type { Habit } from "@habit-coach/core/schemas/records";
import { wordsOf } from "@habit-coach/core/words";

import { stemOf, stemSet, stemsOf } from "./stems";

export interface HabitMention {
  track: Track;
  at: number;
}

/** Words that a name shares with everyday talk: they point to a habit only when it has no other. */
const INCIDENTAL = stemSet(`morning evening afternoon night lunch lunchtime daily day week weekday
  weekend time minute min hour page glass step two three four five ten twenty thirty work late early
  avoid stop quit less take make practice practise session habit bed home eat drink good new call`);

const keywordsByHabit = new WeakMap<Habit, ReadonlySet<string>>();

export function habitKeywords(habit: Habit): ReadonlySet<string> {
  let keywords = keywordsByHabit.get(habit);
  if (!keywords) {
    const all = stemsOf(habit.name).filter((stem) => !/^\d/.test(stem));
    const telling = all.filter((stem) => !INCIDENTAL.has(stem));
    keywordsByHabit.set(habit, (keywords = new Set(telling.length > 0 ? telling : all)));
  }
  return keywords;
}

export const literally = (text: string): string => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");

/** In reading order. Where two habits share a word, the one with more of its name present. */
export function habitsIn(text: string, tracks: readonly Track[]): HabitMention[] {
  const words = [...text.matchAll(/[\p{L}\p{N}'’]+/gu)].map((match) => ({
    stem: stemOf(wordsOf(match[0])[0] ?? ""),
    at: match.index,
  }));
  const present = new Set(words.map(({ stem }) => stem));
  const fit = ({ habit }: Track): number => {
    const name = wordsOf(habit.name).map(stemOf);
    const found = name.filter((stem) => present.has(stem)).length;
    return found + found / name.length - (habit.archived ? 0.1 : 0);
  };
  return words.flatMap(({ stem, at }) => {
    const named = tracks.filter(({ habit }) => habitKeywords(habit).has(stem));
    const track = named.sort((a, b) => fit(b) - fit(a))[0];
    return track ? [{ track, at }] : [];
  });
}

/** "completed Run", "avoided Sugar", "kept to No phone in bed". */
export function keptPhrase({ kind, name }: Habit): string {
  if (kind === "do") return `completed ${name}`;
  return /^(?:no|not|don['’]?t|never|stop|avoid|quit|less)\b/i.test(name)
    ? `kept to ${name}`
    : `avoided ${name}`;
}

export function missedPhrase({ kind, name }: Habit, object: string = name): string {
  return `${kind === "do" ? "missed" : "slipped on"} ${object}`;
}
