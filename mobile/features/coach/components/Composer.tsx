import { LIMITS } from "@habit-coach/core/limits";
import { coachRequestSchema } from "@habit-coach/core/schemas/ai";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Compass from "lucide-react-native/icons/compass";
import Square from "lucide-react-native/icons/square";
import { type ReactElement, useRef } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { noticeFailure } from "@/components/ui/notice";
import { RoundButton } from "@/components/ui/RoundButton";
import { gap } from "@/constants/theme";
import { VoiceField } from "@/features/reflection/components/VoiceField";
import { aiQueue } from "@/lib/ai/queue";
import { useOnline } from "@/lib/sync/status";
import { t } from "@/locales";

import { chatDraft, stopReplies } from "../actions";
import { useMessageInput } from "../hooks/useMessageInput";

interface ComposerProps {
  onSend: (text: string) => Promise<void>;
  onGuides: () => void;
}

export function Composer({ onSend, onGuides }: ComposerProps): ReactElement {
  const draft = chatDraft.use();
  const online = useOnline();
  const awaited = aiQueue.use().some(({ kind, problem }) => kind === "coach" && !problem);
  const blank = draft.trim() === "";
  const tooLong = !blank && !coachRequestSchema.shape.text.safeParse(draft.trim()).success;
  const sending = useRef(false);

  async function send(): Promise<void> {
    if (blank || tooLong || sending.current) return;
    sending.current = true;
    try {
      // The draft goes only once the message is stored, and what was typed meanwhile stays.
      await onSend(draft);
      await chatDraft.update((now) => (now.startsWith(draft) ? now.slice(draft.length) : now));
    } finally {
      sending.current = false;
    }
  }

  const input = useMessageInput(draft, () => noticeFailure(send()));
  const button =
    awaited && online && blank ? (
      <RoundButton
        icon={Square}
        label={t("coach.composer.stop")}
        onPress={() => noticeFailure(stopReplies())}
      />
    ) : (
      <RoundButton
        kind={blank || tooLong ? "plain" : "main"}
        icon={ArrowUp}
        label={t("coach.composer.send")}
        disabled={blank || tooLong}
        onPress={() => noticeFailure(send())}
      />
    );
  const limit = LIMITS.chatMessage.toLocaleString("en");

  return (
    <Row style={styles.row}>
      {draft === "" && (
        <RoundButton
          icon={Compass}
          label={t("coach.guides.open")}
          onPress={onGuides}
          style={styles.guides}
        />
      )}
      <Column grow>
        <VoiceField
          {...input}
          multiline
          hideLabel
          label={t("coach.composer.label")}
          placeholder={t("coach.composer.placeholder")}
          value={draft}
          error={tooLong ? t("coach.composer.tooLong", { limit }) : null}
          onChangeText={(text) => noticeFailure(chatDraft.set(text))}
          accessory={button}
          style={styles.input}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  guides: { marginTop: 5 },
  input: { minHeight: 52, maxHeight: 140, paddingRight: gap.xs },
});
