import type { Day } from "@habit-coach/core/day";
import type { CoachMessage } from "@habit-coach/core/schemas/records";
import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/Flex";
import { RoundButton } from "@/components/ui/RoundButton";
import { HelpLines } from "@/features/help/HelpLines";
import { t } from "@/locales";

import { useCitedEntries } from "../hooks/useCitedEntries";
import type { Send } from "../send";
import { CitedEntries } from "./CitedEntries";
import { CoachText } from "./CoachText";
import { PlanCard } from "./PlanCard";
import { ReportSheet } from "./ReportSheet";
import { WriterNote } from "./WriterNote";

interface ReplyProps {
  message: CoachMessage;
  today: Day;
  latest: boolean;
  send: Send;
}

export function Reply({ message, today, latest, send }: ReplyProps): ReactElement {
  const [reporting, setReporting] = useState(false);
  const cited = useCitedEntries(message.citations);
  const { text, passageId, plan, safety } = message;
  return (
    <Column role="article" aria-label={t("coach.said")} style={styles.reply}>
      <CoachText text={text} cited={cited} passageId={passageId} />
      <CitedEntries entries={cited} />
      {safety === "crisis" && latest && (
        <Card tone="insight">
          <HelpLines />
        </Card>
      )}
      {(safety === "care" || (safety === "crisis" && !latest)) && (
        <Row>
          <Chip icon={LifeBuoy} label={t("coach.findHelp")} onPress={() => router.push("/help")} />
        </Row>
      )}
      {plan && (
        <PlanCard message={message} offer={plan} today={today} passed={!latest} send={send} />
      )}
      <Row apart style={styles.byline}>
        <WriterNote writer={message.writer} />
        <RoundButton
          kind="bare"
          icon={Flag}
          label={t("coach.report.open")}
          onPress={() => setReporting(true)}
        />
      </Row>
      {reporting && <ReportSheet messageId={message.id} onClose={() => setReporting(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  reply: { gap: 12 },
  // The button keeps its full target without spreading the conversation out.
  byline: { marginTop: -10, marginBottom: -12, marginRight: -12 },
});
