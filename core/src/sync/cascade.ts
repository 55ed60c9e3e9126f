import { mondayOf, shiftDay } from "../day";
import type { RecordOf, Reflection } from "../schemas/records";
import { keyOf, type ListedEntity } from "./keys";
import { withoutEntry } from "./redaction";

/** A record that a delete changes, or with null removes. */
export interface Consequence {
  entity: ListedEntity;
  key: string;
  record: RecordOf<ListedEntity> | null;
}

export type Reader = <E extends ListedEntity>(entity: E) => Iterable<RecordOf<E>>;

/** What goes with a reflection. The device and the server both apply it. */
export function consequencesOfDeleting(
  deleted: Reflection | Pick<Reflection, "id" | "date">,
  read: Reader,
): Consequence[] {
  const consequences: Consequence[] = [];
  const nextDay = shiftDay(deleted.date, 1);
  const week = mondayOf(deleted.date);
  const reflections = new Map<string, Reflection>();

  for (const reflection of read("Reflection")) {
    reflections.set(reflection.id, reflection);
    if (reflection.date === nextDay && reflection.goalOutcome) {
      const record = { ...reflection, goalOutcome: null };
      consequences.push({ entity: "Reflection", key: nextDay, record });
    }
  }
  for (const brief of read("Brief")) {
    const sources = [brief.reflectionId, ...(brief.citations ?? [])];
    if (brief.date === nextDay || sources.includes(deleted.id)) {
      consequences.push({ entity: "Brief", key: brief.date, record: null });
    }
  }
  for (const recap of read("WeeklyRecap")) {
    if (recap.weekStart === week || recap.citations?.includes(deleted.id)) {
      consequences.push({ entity: "WeeklyRecap", key: recap.weekStart, record: null });
    }
  }
  for (const message of read("CoachMessage")) {
    if (message.role !== "coach") continue;
    const record = withoutEntry(message, deleted, (id) => reflections.get(id));
    if (record !== message) {
      consequences.push({ entity: "CoachMessage", key: keyOf("CoachMessage", record), record });
    }
  }
  return consequences;
}
