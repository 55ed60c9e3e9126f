import type { Day } from "@habit-coach/core/day";
import { type PassageNote, passageNoteSchema } from "@habit-coach/core/schemas/records";
import { joinedText } from "@habit-coach/core/reflections/copies";
import type { NoteCopy } from "@habit-coach/core/sync/conflicts";
import { useCallback, useEffect } from "react";
import { AppState } from "react-native";

import { noticeFailure } from "@/components/ui/notice";
import { localValue } from "@/lib/store/local";
import { getRecords, useRecord } from "@/lib/store/records";
import { deleteRecord, updateRecord } from "@/lib/store/write";

const SAVE_AFTER_MS = 5000;

/** What is typed and not yet saved, by day. It outlives the app being killed. */
const drafts = localValue<Partial<Record<Day, string>>>("passageDrafts", {});

/** The note as it stood when each draft began. */
const draftBases = localValue<Partial<Record<Day, string>>>("passageDraftBases", {});

function problemWith(text: string): string | undefined {
  return passageNoteSchema.shape.text.safeParse(text).error?.issues[0]?.message;
}

async function keepDraft(date: Day, text: string): Promise<void> {
  const base = getRecords("PassageNote").get(date)?.text ?? "";
  await Promise.all([
    drafts.get()[date] === undefined && draftBases.update((all) => ({ ...all, [date]: base })),
    drafts.update((all) => ({ ...all, [date]: text })),
  ]);
}

async function dropDraft(date: Day): Promise<void> {
  await Promise.all(
    [drafts, draftBases].map((kept) => kept.update(({ [date]: _dropped, ...others }) => others)),
  );
}

/** What another device wrote while this draft was open has not been seen, and becomes a copy. */
function copiesAfter(text: string, base: string | undefined, saved?: PassageNote): NoteCopy[] {
  const copies = saved?.conflictCopies ?? [];
  const unseen = saved && base !== undefined && saved.text !== base && saved.text !== text;
  return unseen ? [...copies, { text: saved.text }] : copies;
}

async function settleCopy(date: Day, copy: string, joined?: string): Promise<void> {
  await updateRecord("PassageNote", date, (saved) => {
    if (!saved) throw new Error("That note has been deleted.");
    const conflictCopies = saved.conflictCopies?.filter(({ text }) => text !== copy);
    return { ...saved, text: joined ?? saved.text, conflictCopies };
  });
}

async function saveDraft(date: Day, passageId: number): Promise<void> {
  const text = drafts.get()[date];
  if (text === undefined || problemWith(text)) return;
  // Emptying the box does not delete a note: that asks first.
  if (text.trim()) {
    await updateRecord("PassageNote", date, (saved) => {
      const conflictCopies = copiesAfter(text, draftBases.get()[date], saved);
      return {
        date,
        passageId,
        text,
        conflictCopies: conflictCopies.length > 0 ? conflictCopies : undefined,
      };
    });
  }
  if (drafts.get()[date] === text) await dropDraft(date);
  else if (text.trim() && date in drafts.get())
    await draftBases.update((all) => ({ ...all, [date]: text }));
}

export interface NoteEditing {
  text: string;
  error?: string;
  /** Whether the day has a note in the journal. */
  exists: boolean;
  changed: boolean;
  type: (text: string) => void;
  save: () => void;
  remove: () => Promise<void>;
  /** The texts that lost a conflict between two devices. */
  copies: string[];
  /** Adds a copy's words under the note's own. False if they would not fit. */
  join: (copy: string) => Promise<boolean>;
  discard: (copy: string) => Promise<void>;
}

/** The day's note on a passage. A pause, or leaving the screen or the app, saves it. */
export function usePassageNote(date: Day, passageId: number): NoteEditing {
  const note = useRecord("PassageNote", date);
  const draft = drafts.use()[date];
  const text = draft ?? note?.text ?? "";

  const save = useCallback(() => noticeFailure(saveDraft(date, passageId)), [date, passageId]);

  useEffect(() => {
    const appState = AppState.addEventListener("change", save);
    return () => {
      appState.remove();
      save();
    };
  }, [save]);

  useEffect(() => {
    if (!draft?.trim()) return;
    const timer = setTimeout(save, SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [draft, save]);

  return {
    text,
    error: problemWith(text),
    exists: note !== undefined,
    changed: text !== (note?.text ?? ""),
    type: (typed) => noticeFailure(keepDraft(date, typed)),
    save,
    copies: note?.conflictCopies?.map((copy) => copy.text) ?? [],
    async join(copy) {
      if (problemWith(joinedText(text, copy))) return false;
      await saveDraft(date, passageId);
      const own = getRecords("PassageNote").get(date)?.text ?? "";
      await settleCopy(date, copy, joinedText(own, copy));
      return true;
    },
    discard: (copy) => settleCopy(date, copy),
    async remove() {
      // The draft goes first, or leaving would save it as a new note.
      await dropDraft(date);
      await deleteRecord("PassageNote", date);
    },
  };
}
