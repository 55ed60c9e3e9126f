import type { Reflection } from "../schemas/records";
import { type Copy, copyOf } from "../sync/conflicts";
import { QUESTIONS } from "./answers";

export function withoutCopy(entry: Reflection, copy: Copy): Reflection {
  const others = (entry.conflictCopies ?? []).filter(
    (other) => other.completedAt !== copy.completedAt,
  );
  return { ...entry, conflictCopies: others };
}

/** The copy takes the entry's place, and the entry becomes a copy. */
export function swapWithCopy(entry: Reflection, copy: Copy): Reflection {
  const { score, win, lesson, goal } = copy;
  const photoPath = copy.photoPath ?? entry.photoPath;
  const others = withoutCopy(entry, copy).conflictCopies ?? [];
  const conflictCopies = [...others, copyOf(entry, others)];
  return { ...entry, score, win, lesson, goal, photoPath, conflictCopies };
}

export function joinedText(own: string, other: string): string {
  if (other.includes(own)) return other;
  return own.includes(other) ? own : `${own}\n\n${other}`;
}

/** The photos of an entry and of its copies. */
export function photosOf(entry: Reflection | null | undefined): string[] {
  return [entry, ...(entry?.conflictCopies ?? [])].flatMap((version) => version?.photoPath ?? []);
}

/** Adds the copy's words under the entry's own. The entry keeps its score. */
export function joinWithCopy(entry: Reflection, copy: Copy): Reflection {
  const joined = { ...withoutCopy(entry, copy), photoPath: entry.photoPath ?? copy.photoPath };
  for (const question of QUESTIONS) {
    joined[question] = joinedText(entry[question], copy[question]);
  }
  return joined;
}
