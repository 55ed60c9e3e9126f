import type { Day } from "@habit-coach/core/day";
import { excerpt } from "@habit-coach/core/reflections/search";
import { router } from "expo-router";
import ImageIcon from "lucide-react-native/icons/image";
import Quote from "lucide-react-native/icons/quote";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { gap, palette, size } from "@/constants/theme";
import { openEntry } from "@/features/reflection/navigation";
import { spokenScore } from "@/features/reflection/wording";
import { relativeDate } from "@/lib/text/dates";
import { t } from "@/locales";

import { isNote, type Written } from "../items";
import { ScoreTile, tile } from "./ScoreTile";

// More than two lines can show, and little enough to lay out quickly.
const PREVIEW_LENGTH = 240;

const oneLine = (text: string): string =>
  Array.from(text.slice(0, PREVIEW_LENGTH * 2))
    .slice(0, PREVIEW_LENGTH)
    .join("")
    .replace(/\s+/g, " ");

function preview(written: Written, terms = ""): { before: string; match: string; after: string } {
  const texts = isNote(written) ? [written.text] : [written.win, written.lesson, written.goal];
  const [longest] = terms.split(" ").sort((a, b) => b.length - a.length);
  for (const text of longest ? texts : []) {
    const found = excerpt(text, longest!);
    if (found) return { ...found, before: oneLine(found.before), after: oneLine(found.after) };
  }
  const text = texts.find((answer) => answer.trim() !== "")?.trim();
  return {
    before: oneLine(text ?? (isNote(written) ? "" : t("journal.scoreOnly"))),
    match: "",
    after: "",
  };
}

interface WrittenRowProps {
  written: Written;
  today: Day;
  terms?: string;
}

export const WrittenRow = memo(function WrittenRow({
  written,
  today,
  terms,
}: WrittenRowProps): ReactElement {
  const { date } = written;
  const entry = isNote(written) ? null : written;
  const { before, match, after } = preview(written, terms);
  const when = relativeDate(date, today);
  const tags = [
    !entry && t("journal.note"),
    written.conflictCopies?.length && t("journal.twoVersions"),
  ];
  const tag = tags.filter(Boolean).join(" · ") || undefined;
  const spoken = [
    when,
    entry && spokenScore(entry.score),
    tag,
    entry?.photoPath && t("journal.hasPhoto"),
    before + match + after,
  ];
  return (
    <Card
      aria-label={spoken.filter(Boolean).join(". ")}
      style={styles.row}
      onPress={() =>
        entry ? openEntry(date) : router.push({ pathname: "/passage", params: { date } })
      }
    >
      {entry ? (
        <ScoreTile score={entry.score} />
      ) : (
        <View style={[tile.square, styles.note]}>
          <Quote size={size.icon} color={palette.insightText} />
        </View>
      )}
      <Column grow gap="none">
        <Row wrap>
          <Words kind="strong">{when}</Words>
          {tag && (
            <Words kind="caption" tone="insight">
              {tag}
            </Words>
          )}
          {!!entry?.photoPath && <ImageIcon size={14} color={palette.muted} />}
        </Row>
        <Words kind="small" tone="soft" numberOfLines={2}>
          {before}
          {match !== "" && (
            <Words testID="match" kind="small" style={styles.match}>
              {match}
            </Words>
          )}
          {after}
        </Words>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12, marginTop: gap.sm, padding: 12 },
  note: { backgroundColor: palette.insightFill },
  match: { backgroundColor: palette.actionFill },
});
