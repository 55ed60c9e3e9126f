import { QUESTIONS } from "@habit-coach/core/reflections/answers";
import { reflectionRisk } from "@habit-coach/core/safety/recent";
import { useLocalSearchParams } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";

import { goBack } from "@/components/ui/BackButton";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { confirm } from "@/components/ui/confirm";
import { Column, Row } from "@/components/ui/Flex";
import { noticeFailure } from "@/components/ui/notice";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
import { useReadRisk } from "@/features/help/riskReader";
import { SupportCard } from "@/features/help/SupportCard";
import { deleteReflection } from "@/features/reflection/actions";
import { EntryPhoto } from "@/features/reflection/components/EntryPhoto";
import { NightMissing } from "@/features/reflection/components/NightRefused";
import { TalkButton } from "@/features/reflection/components/TalkButton";
import { writeNight } from "@/features/reflection/navigation";
import { scoreWord, spokenScore, weekdayOn } from "@/features/reflection/wording";
import { useRecord } from "@/lib/store/records";
import { shortDate } from "@/lib/text/dates";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { OtherVersion } from "./components/OtherVersion";
import { ScoreTile } from "./components/ScoreTile";

export function EntryScreen(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  const today = useToday();
  const read = useReadRisk();
  const entry = useRecord("Reflection", date);
  if (!entry) return <NightMissing date={date} />;

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t("journal.entry.deleteTitle"),
      body: t("journal.entry.deleteBody"),
      action: t("common.delete"),
      danger: true,
    });
    if (agreed) noticeFailure(deleteReflection(date).then(goBack));
  }

  const risk = reflectionRisk(entry, read);
  return (
    <Screen
      title={shortDate(date, today)}
      subtitle={weekdayOn(date)}
      actions={<RoundButton icon={Trash} label={t("journal.entry.delete")} onPress={remove} />}
      footer={
        <Row wrap>
          {risk.level !== "crisis" && <TalkButton date={date} />}
          <Button
            kind="plain"
            icon={Pencil}
            label={t("common.edit")}
            onPress={() => writeNight(date)}
            style={{ flexGrow: 3 }}
          />
        </Row>
      }
    >
      <Row gap="md">
        <Column accessible role="img" aria-label={spokenScore(entry.score)}>
          <ScoreTile score={entry.score} />
        </Column>
        <Column grow gap="none">
          <Words kind="subheading">{scoreWord(entry.score)}</Words>
          {entry.goalOutcome && (
            <Words kind="small" tone="muted">
              {t(`journal.entry.outcome.${entry.goalOutcome}`)}
            </Words>
          )}
        </Column>
      </Row>
      {QUESTIONS.map((question) => (
        <Card key={question} eyebrow={t(`reflection.${question}.name`)}>
          <Words selectable kind="reading" tone={entry[question].trim() ? "text" : "muted"}>
            {entry[question].trim() ? entry[question] : t("journal.entry.blank")}
          </Words>
        </Card>
      ))}
      {!!entry.photoPath && <EntryPhoto photoPath={entry.photoPath} />}
      {entry.conflictCopies?.map((copy) => (
        <OtherVersion key={copy.completedAt} entry={entry} copy={copy} />
      ))}
      <SupportCard risk={risk} />
    </Screen>
  );
}
