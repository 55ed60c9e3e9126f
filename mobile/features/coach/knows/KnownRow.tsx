import type { Outcome } from "@habit-coach/core/coaching";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/Flex";
import { Touch } from "@/components/ui/Touch";
import { Words } from "@/components/ui/Words";
import { gap, palette, size } from "@/constants/theme";
import { t } from "@/locales";

interface KnownRowProps {
  text: string;
  detail?: string;
  outcome?: Outcome | null;
  onPress: () => void;
}

export function KnownRow({ text, detail, outcome, onPress }: KnownRowProps): ReactElement {
  return (
    <Touch onPress={onPress} style={styles.row}>
      <Column grow gap="none">
        <Words numberOfLines={3}>{text}</Words>
        {detail && (
          <Words kind="caption" tone="muted">
            {detail}
          </Words>
        )}
      </Column>
      {outcome && (
        <Words kind="label" tone={outcome === "kept" ? "good" : "soft"}>
          {t(`coach.outcomes.${outcome}`)}
        </Words>
      )}
      <ChevronRight size={size.icon} color={palette.muted} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.sm,
    paddingHorizontal: gap.md,
    paddingVertical: 12,
  },
});
