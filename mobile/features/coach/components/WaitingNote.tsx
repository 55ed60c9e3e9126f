import CloudOff from "lucide-react-native/icons/cloud-off";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/Flex";
import { noticeFailure } from "@/components/ui/notice";
import { Words } from "@/components/ui/Words";
import { palette, size } from "@/constants/theme";
import type { Waiting } from "@/lib/ai/progress";
import { type Problem, retryRequests, sameSubject } from "@/lib/ai/queue";
import { t } from "@/locales";

const EXPLANATIONS: Record<string, string> = t("coach.problems", { returnObjects: true });

interface WaitingNoteProps {
  waiting: Waiting;
  /** What is being done. */
  pending: string;
  /** What happens on reconnecting. */
  offline: string;
  /** What could not be done. */
  failed: string;
}

// A limit is named in the server's own message.
function explain({ code, message }: Problem): string {
  return EXPLANATIONS[code] ?? message;
}

/** Where a request to the coach stands, with a retry once it has failed. */
export function WaitingNote({ waiting, ...wording }: WaitingNoteProps): ReactElement {
  const { status, request } = waiting;
  if (request?.problem) {
    return (
      <Column style={{ alignItems: "flex-start" }}>
        <Words role="alert" kind="small" tone="soft">
          <Words kind="label">{wording.failed}</Words> {explain(request.problem)}
        </Words>
        <Chip
          icon={RotateCcw}
          label={t("common.retry")}
          onPress={() => noticeFailure(retryRequests((queued) => sameSubject(queued, request)))}
        />
      </Column>
    );
  }
  return (
    <Row role="status" style={{ gap: 12 }}>
      {status === "offline" ? (
        <>
          <CloudOff size={size.icon} color={palette.soft} />
          <Column grow gap="none">
            <Words kind="label">{t("common.needsConnection")}</Words>
            <Words kind="caption" tone="soft">
              {wording.offline}
            </Words>
          </Column>
        </>
      ) : (
        <>
          <ActivityIndicator aria-hidden color={palette.insightText} />
          <Words kind="small" tone="soft" style={{ flex: 1 }}>
            {request?.failures ? t("coach.tryingAgain") : wording.pending}
          </Words>
        </>
      )}
    </Row>
  );
}
