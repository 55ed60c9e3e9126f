import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { corner, gap, palette } from "@/constants/theme";

import { Row } from "./Flex";
import { Words } from "./Words";

interface FigureBoxProps {
  label: string;
  value: string;
  /** For screen readers, when `value` is an abbreviation. */
  spokenValue?: string;
  good?: boolean;
  icon?: LucideIcon;
}

/** A small label over a number. Several share a `Row`. */
export function FigureBox({
  label,
  value,
  spokenValue = value,
  good,
  icon: Icon,
}: FigureBoxProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spokenValue}`}
      style={[styles.box, good && styles.good]}
    >
      <Words kind="eyebrow" tone="soft" centred style={styles.label}>
        {label}
      </Words>
      <Row gap="xs">
        {Icon && <Icon size={16} color={palette.action} fill={palette.action} />}
        <Words kind="heading" tone={good ? "good" : "text"} maxFontSizeMultiplier={1.4}>
          {value}
        </Words>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: gap.xs,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.veilLine,
    backgroundColor: palette.veil,
  },
  good: { borderColor: palette.goodLine, backgroundColor: palette.goodFill },
  label: { fontSize: 11, letterSpacing: 0.5 },
});
