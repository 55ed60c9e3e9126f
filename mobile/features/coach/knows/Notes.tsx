import { type CoachNote, coachNoteSchema } from "@habit-coach/core/schemas/records";
import { type ReactElement, useState } from "react";

import { Sheet } from "@/components/ui/Sheet";
import { VoiceField } from "@/features/reflection/components/VoiceField";
import { useRecords } from "@/lib/store/records";
import { deleteRecord, saveRecord } from "@/lib/store/write";
import { t } from "@/locales";

import { useDraft } from "../hooks/useDraft";
import { EditorButtons } from "./EditorButtons";
import { KnownRow } from "./KnownRow";
import { Section } from "./Section";

function NoteSheet({ note, onClose }: { note?: CoachNote; onClose: () => void }): ReactElement {
  const draft = useDraft(`note/${note?.id ?? "new"}`, { text: note?.text ?? "" });
  const [tried, setTried] = useState(false);
  const text = draft.value.text.trim();
  const tooLong = coachNoteSchema.shape.text.safeParse(text).error?.issues[0]?.message;

  async function save(): Promise<boolean> {
    setTried(true);
    if (!text || tooLong) return false;
    await saveRecord("CoachNote", { createdAt: new Date().toISOString(), ...note, text });
    await draft.discard();
    return true;
  }

  const removal = note && {
    ...t("coach.knows.notes.confirm", { returnObjects: true }),
    remove: () => Promise.all([deleteRecord("CoachNote", note.id), draft.discard()]),
  };
  return (
    <Sheet title={t(note ? "coach.knows.notes.edit" : "coach.knows.notes.add")} onClose={onClose}>
      <VoiceField
        multiline
        hideLabel
        autoFocus={!note}
        label={t("coach.knows.notes.label")}
        placeholder={t("coach.knows.notes.placeholder")}
        value={draft.value.text}
        error={tried && !text ? t("coach.knows.notes.blank") : tooLong}
        onChangeText={(typed) => draft.change({ text: typed })}
      />
      <EditorButtons save={save} removal={removal} onClose={onClose} />
    </Sheet>
  );
}

export function Notes(): ReactElement {
  const notes = useRecords("CoachNote");
  const [open, setOpen] = useState<{ note?: CoachNote }>();
  return (
    <>
      <Section
        title={t("coach.knows.notes.title")}
        empty={t("coach.knows.notes.empty")}
        add={{ label: t("coach.knows.notes.add"), onPress: () => setOpen({}) }}
        items={[...notes.values()].reverse()}
        row={(note) => (
          <KnownRow key={note.id} text={note.text} onPress={() => setOpen({ note })} />
        )}
      />
      {open && <NoteSheet note={open.note} onClose={() => setOpen(undefined)} />}
    </>
  );
}
