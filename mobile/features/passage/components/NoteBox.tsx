import type { Day } from "@habit-coach/core/day";
import Check from "lucide-react-native/icons/check";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { confirm } from "@/components/ui/confirm";
import { Column, Row } from "@/components/ui/Flex";
import { noticeFailure } from "@/components/ui/notice";
import { RoundButton } from "@/components/ui/RoundButton";
import { Words } from "@/components/ui/Words";
import { palette, size } from "@/constants/theme";
import { VoiceField } from "@/features/reflection/components/VoiceField";
import { t } from "@/locales";

import { usePassageNote } from "../hooks/usePassageNote";
import { OtherNote } from "./OtherNote";

interface NoteBoxProps {
  date: Day;
  passageId: number;
  question?: string;
  onDeleted?: () => void;
}

export function NoteBox({ date, passageId, question, onDeleted }: NoteBoxProps): ReactElement {
  const note = usePassageNote(date, passageId);

  async function askToDelete(): Promise<void> {
    const wording = t("passage.note.confirm", { returnObjects: true });
    if (!(await confirm({ ...wording, action: t("common.delete"), danger: true }))) return;
    await note.remove();
    onDeleted?.();
  }

  return (
    <Column style={{ gap: 12 }}>
      {question && (
        <Words level={2} kind="subheading">
          {question}
        </Words>
      )}
      <VoiceField
        multiline
        label={t("passage.note.label")}
        hideLabel={!!question}
        placeholder={t("passage.note.placeholder")}
        value={note.text}
        error={note.error}
        onChangeText={note.type}
      />
      <Row style={{ minHeight: size.button }}>
        {note.exists && !note.changed ? (
          <Row grow role="status">
            <Check size={size.icon} color={palette.good} />
            <Words kind="label" tone="soft">
              {t("passage.note.saved")}
            </Words>
          </Row>
        ) : (
          <Button
            label={t("passage.note.save")}
            disabled={!note.text.trim() || !!note.error}
            onPress={note.save}
            style={{ flex: 1 }}
          />
        )}
        {note.exists && (
          <RoundButton
            icon={Trash}
            label={t("passage.note.delete")}
            onPress={() => noticeFailure(askToDelete())}
          />
        )}
      </Row>
      {note.copies.map((text) => (
        <OtherNote key={text} note={note} text={text} />
      ))}
    </Column>
  );
}
