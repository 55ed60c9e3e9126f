import type { Question } from "@habit-coach/core/reflections/answers";
import { type Nudge, nudgesFor } from "@habit-coach/core/reflections/nudges";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { type ReactElement, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { gap, palette } from "@/constants/theme";
import { getTracks } from "@/lib/store/records";
import { t } from "@/locales";

import { type FormStore, textProblem } from "../hooks/useReflectionForm";
import { PhotoButton } from "./PhotoButton";
import { VoiceField } from "./VoiceField";

interface AnswerProps {
  store: FormStore;
  question: Question;
  label: string;
}

function AnswerField({ store, question, label }: AnswerProps): ReactElement {
  const text = useStore(store, ({ form }) => form[question]);
  const { change } = store.getState();
  const alone = question !== "win";
  return (
    <VoiceField
      multiline
      label={label}
      hideLabel={alone}
      autoFocus={alone && text === ""}
      placeholder={t(`reflection.${question}.hint`)}
      value={text}
      error={textProblem(question, text)}
      style={alone ? styles.tall : styles.short}
      onChangeText={(typed) => change({ [question]: typed })}
      onVoice={() => change({ voiceUsed: true })}
    />
  );
}

/** One question's field, with its nudge and the entry's photo beneath. */
export function Answer(props: AnswerProps): ReactElement {
  const { store, question } = props;
  const [shown, setShown] = useState<{ nudge: Nudge; turn: number } | null>(null);

  function nudge(): void {
    const { date, form } = store.getState();
    const nudges = nudgesFor(question, { ...form, date, tracks: getTracks() });
    const turn = shown ? shown.turn + 1 : 0;
    setShown({ nudge: nudges[turn % nudges.length]!, turn });
  }

  return (
    <Column gap="xs">
      <AnswerField {...props} />
      <Row apart wrap>
        <Button
          kind="link"
          tone="soft"
          icon={Lightbulb}
          label={t(shown ? "reflection.nudge.another" : "reflection.nudge.ask")}
          onPress={nudge}
        />
        <PhotoButton store={store} />
      </Row>
      {shown && (
        <Words role="status" aria-live="polite" tone="insight" style={styles.nudge}>
          {t(`reflection.nudge.prompts.${shown.nudge.key}`, { habit: shown.nudge.habit })}
        </Words>
      )}
    </Column>
  );
}

// A browser's field grows with its text only when told to.
const growing = { maxHeight: 220, ...(Platform.OS === "web" && { fieldSizing: "content" }) };

const styles = StyleSheet.create({
  short: { minHeight: 84, ...growing },
  tall: { minHeight: 128, ...growing },
  nudge: { paddingLeft: gap.md, borderLeftWidth: 2, borderColor: palette.insightLine },
});
