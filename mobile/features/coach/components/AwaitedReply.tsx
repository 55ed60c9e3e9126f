import type { CoachMessage } from "@habit-coach/core/schemas/records";
import { type ReactElement, useMemo } from "react";
import { ActivityIndicator } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/Flex";
import { noticeFailure } from "@/components/ui/notice";
import { Words } from "@/components/ui/Words";
import { palette } from "@/constants/theme";
import { useReadRisk } from "@/features/help/riskReader";
import { SupportCard } from "@/features/help/SupportCard";
import { useProgress, useWaiting } from "@/lib/ai/progress";
import { t } from "@/locales";

import { askForReply } from "../actions";
import { CoachText } from "./CoachText";
import { WaitingNote } from "./WaitingNote";

/** Stands where a reply will: its sentences so far, or why there are none. */
export function AwaitedReply({ question }: { question: CoachMessage }): ReactElement {
  const waiting = useWaiting("coach", question.id);
  const soFar = useProgress(({ partial }) => partial?.messageId === question.id && partial.text);
  // Help never waits for a connection or a model.
  const read = useReadRisk();
  const risk = useMemo(() => read(question.text), [read, question.text]);

  if (soFar) {
    return (
      <Column aria-busy style={{ gap: 12 }}>
        <CoachText text={soFar} />
        <ActivityIndicator
          aria-hidden
          color={palette.insightText}
          style={{ alignSelf: "flex-start" }}
        />
      </Column>
    );
  }
  return (
    <Column gap="md">
      <SupportCard risk={risk} />
      {waiting.request ? (
        <WaitingNote
          waiting={waiting}
          pending={t("coach.pending")}
          offline={t("coach.offline")}
          failed={t("coach.failed")}
        />
      ) : (
        // It was sent from another device, or this one was closed before it could be queued.
        <Row wrap apart>
          <Words kind="small" tone="soft">
            {t("coach.failed")}
          </Words>
          <Chip label={t("coach.ask")} onPress={() => noticeFailure(askForReply(question.id))} />
        </Row>
      )}
    </Column>
  );
}
