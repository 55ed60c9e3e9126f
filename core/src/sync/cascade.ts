import { mondayOf, shiftDay } from "../day";
import type { CoachMessage, RecordOf, Reflection } from "../schemas/records";
import { keyOf, type ListedEntity } from "./keys";

/** A record that a delete changes, or with null removes. */
export interface Consequence {
  entity: ListedEntity;
  key: string;
  record: RecordOf<ListedEntity> | null;
}

export type Reader = <E extends ListedEntity>(entity: E) => Iterable<RecordOf<E>>;

export const REMOVED_QUOTE = "[deleted entry]";

const QUOTATION = /“([^”]*)”|"([^"]*)"/g;

const wordsOf = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();

function says(reflection: Reflection, quotation: string): boolean {
  const versions = [reflection, ...(reflection.conflictCopies ?? [])];
  const words = wordsOf(versions.map(({ win, lesson, goal }) => `${win} ${lesson} ${goal}`).join());
  const parts = quotation.split(/…|\.\.\./).map(wordsOf);
  return parts.some(Boolean) && parts.every((part) => !part || ` ${words} `.includes(` ${part} `));
}

/**
 * A reply that cites the entry may quote an earlier version of it, so it keeps only the
 * quotations that its other entries account for. Any other reply loses those that match.
 */
export function withoutQuotes(
  reply: CoachMessage,
  deleted: Reflection | Pick<Reflection, "id">,
  findReflection: (id: string) => Reflection | undefined,
): CoachMessage {
  const cites = reply.citations?.includes(deleted.id) ?? false;
  const citations = reply.citations?.filter((id) => id !== deleted.id);
  const others = (citations ?? []).flatMap((id) => findReflection(id) ?? []);
  const redact = (text: string): string =>
    text.replace(QUOTATION, (whole, curly: string | undefined, straight: string | undefined) => {
      // Curly marks in a reply with a passage hold the passage, not the user's words.
      if (curly !== undefined && typeof reply.passageId === "number") return whole;
      const quotation = curly ?? straight ?? "";
      const suspect = cites || ("win" in deleted && says(deleted, quotation));
      return suspect && !others.some((other) => says(other, quotation)) ? REMOVED_QUOTE : whole;
    });
  const text = redact(reply.text);
  if (!cites && text === reply.text) return reply;
  const { plan } = reply;
  return {
    ...reply,
    text,
    citations,
    plan: plan && { ...plan, cue: redact(plan.cue), action: redact(plan.action) },
  };
}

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
    const record = withoutQuotes(message, deleted, (id) => reflections.get(id));
    if (record !== message) {
      consequences.push({ entity: "CoachMessage", key: keyOf("CoachMessage", record), record });
    }
  }
  return consequences;
}
