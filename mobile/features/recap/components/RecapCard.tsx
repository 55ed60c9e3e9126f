import type { Day } from "@habit-coach/core/day";
import type { WeeklyRecap } from "@habit-coach/core/schemas/records";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Touch } from "@/components/ui/Touch";
import { Words } from "@/components/ui/Words";
import { gap, palette, size } from "@/constants/theme";
import { CitedEntries } from "@/features/coach/components/CitedEntries";
import { CoachText } from "@/features/coach/components/CoachText";
import { WriterNote } from "@/features/coach/components/WriterNote";
import { useCitedEntries } from "@/features/coach/hooks/useCitedEntries";
import { EntryPhoto } from "@/features/reflection/components/EntryPhoto";
import { entriesOfWeek } from "@/lib/ai/recap";
import { useProfile, useRecords } from "@/lib/store/records";
import { t } from "@/locales";

import { weekLabel } from "../weekLabel";
import { RecapPlayer } from "./RecapPlayer";

const THUMBNAIL = 100;

function RecapBody({ recap }: { recap: WeeklyRecap }): ReactElement {
  const cited = useCitedEntries(recap.citations);
  const entries = entriesOfWeek(recap.weekStart, useRecords("Reflection"));
  const photos = useProfile().recapPhotos ? entries.flatMap((one) => one.photoPath ?? []) : [];
  return (
    <Column gap="md">
      <RecapPlayer key={recap.updatedAt} recap={recap} />
      <CoachText text={recap.text} cited={cited} />
      {photos.length > 0 && (
        <Row wrap role="group" aria-label={t("recap.photos")}>
          {photos.map((photoPath) => (
            <EntryPhoto key={photoPath} photoPath={photoPath} thumbnail={THUMBNAIL} />
          ))}
        </Row>
      )}
      <CitedEntries entries={cited} />
      <WriterNote writer={recap.writer} />
    </Column>
  );
}

interface RecapCardProps {
  recap: WeeklyRecap;
  today: Day;
  open: boolean;
  onToggle: () => void;
}

export function RecapCard({ recap, today, open, onToggle }: RecapCardProps): ReactElement {
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <Card style={[styles.card, !open && styles.closed]}>
      <Touch aria-expanded={open} onPress={onToggle}>
        <Row apart>
          <Words kind="strong">{weekLabel(recap.weekStart, today)}</Words>
          <Chevron size={size.icon} color={palette.muted} />
        </Row>
      </Touch>
      {open && <RecapBody recap={recap} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: gap.sm },
  closed: { paddingBottom: gap.sm },
});
