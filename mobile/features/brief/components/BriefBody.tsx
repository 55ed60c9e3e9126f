import { shiftDay } from "@habit-coach/core/day";
import type { Brief } from "@habit-coach/core/schemas/records";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Hero } from "@/components/ui/Hero";
import { Words } from "@/components/ui/Words";
import { corner, gap, palette } from "@/constants/theme";
import { CitedEntries } from "@/features/coach/components/CitedEntries";
import { WriterNote } from "@/features/coach/components/WriterNote";
import { useCitedEntries } from "@/features/coach/hooks/useCitedEntries";
import { writeNight } from "@/features/reflection/navigation";
import { t } from "@/locales";

const LONGEST_HEADLINE = 90;

export function BriefBody({ brief }: { brief: Brief }): ReactElement {
  const cited = useCitedEntries(brief.citations);
  const night = shiftDay(brief.date, -1);
  return (
    <>
      <Hero>
        <Column>
          <Words kind="eyebrow" tone="soft">
            {t("brief.focus")}
          </Words>
          <Words kind={brief.focus.length > LONGEST_HEADLINE ? "subheading" : "heading"} selectable>
            {brief.focus}
          </Words>
        </Column>
        <Column role="list" aria-label={t("brief.actions")} style={styles.actions}>
          {brief.actions.map((action, index) => (
            <Row key={index} role="listitem" style={styles.action}>
              <View aria-hidden style={styles.number}>
                <Words kind="label">{index + 1}</Words>
              </View>
              <Words selectable style={styles.text}>
                {action}
              </Words>
            </Row>
          ))}
        </Column>
        <WriterNote writer={brief.writer} tone="soft" />
      </Hero>
      {!brief.reflectionId && (
        <Words kind="small" tone="soft">
          {t("brief.generic")}
        </Words>
      )}
      <Row wrap apart>
        <CitedEntries entries={cited} />
        <Button
          kind="link"
          label={t(brief.reflectionId ? "brief.talk" : "brief.writeLastNight")}
          onPress={() =>
            brief.reflectionId ? router.dismissTo(`/coach?about=${night}`) : writeNight(night)
          }
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 12, paddingTop: gap.md, borderTopWidth: 1, borderTopColor: palette.veilLine },
  action: { alignItems: "flex-start", gap: 12 },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    backgroundColor: palette.actionFill,
  },
  text: { flex: 1, minWidth: 0, paddingTop: 2 },
});
