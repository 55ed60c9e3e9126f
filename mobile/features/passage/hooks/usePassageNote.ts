import type { Day } from "@habit-coach/core/day";
import { passageNoteSchema } from "@habit-coach/core/schemas/records";
import { useCallback, useEffect } from "react";
import { AppState } from "react-native";

import { noticeFailure } from "@/components/ui/notice";
import { localValue } from "@/lib/store/local";
import { useRecord } from "@/lib/store/records";
import { deleteRecord, saveRecord } from "@/lib/store/write";

const SAVE_AFTER_MS = 5000;

/** What is typed and not yet saved, by day. It outlives the app being killed. */
const drafts = localValue<Partial<Record<Day, string>>>("passageDrafts", {});

function problemWith(text: string): string | undefined {
  return passageNoteSchema.shape.text.safeParse(text).error?.issues[0]?.message;
}

function dropDraft(date: Day): Promise<void> {
  return drafts.update(({ [date]: _dropped, ...others }) => others);
}

async function saveDraft(date: Day, passageId: number): Promise<void> {
  const text = drafts.get()[date];
  if (text === undefined || problemWith(text)) return;
  // Emptying the box does not delete a note: that asks first.
  if (text.trim()) await saveRecord("PassageNote", { date, passageId, text });
  if (drafts.get()[date] === text) await dropDraft(date);
}

interface NoteEditing {
  text: string;
  error?: string;
  /** Whether the day has a note in the journal. */
  exists: boolean;
  changed: boolean;
  type: (text: string) => void;
  save: () => void;
  remove: () => Promise<void>;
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
    type: (typed) => noticeFailure(drafts.update((all) => ({ ...all, [date]: typed }))),
    save,
    async remove() {
      // The draft goes first, or leaving would save it as a new note.
      await dropDraft(date);
      await deleteRecord("PassageNote", date);
    },
  };
}
