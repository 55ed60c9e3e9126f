import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useDrawn } from "@/components/ui/BelowFold";
import { Chip } from "@/components/ui/Chip";
import { Column } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { gap } from "@/constants/theme";
import { t } from "@/locales";

import { GUIDES, type Send, startGuide } from "../send";

// As many as a row shows without scrolling.
const FIRST_CHIPS = 4;

export function GuideChips({ send }: { send: Send }): ReactElement[] {
  const shown = useDrawn() ? Infinity : FIRST_CHIPS;
  return GUIDES.map(({ title, playbooks }) => (
    <Column key={title} role="group" aria-label={title}>
      <Words kind="eyebrow" tone="muted">
        {title}
      </Words>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.toEdges}
        contentContainerStyle={styles.chips}
      >
        {playbooks.slice(0, shown).map((id) => (
          <Chip
            key={id}
            label={t(`coach.playbooks.${id}.name`)}
            onPress={() => startGuide(send, id)}
          />
        ))}
      </ScrollView>
    </Column>
  ));
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -gap.md },
  chips: { gap: gap.sm, paddingHorizontal: gap.md },
});
