import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { corner, gap, palette } from "@/constants/theme";

import { Touch } from "./Touch";
import { Words } from "./Words";

interface CardProps extends ViewProps {
  /** `insight` is for the coach, the Stoics and patterns. */
  tone?: "plain" | "insight" | "good" | "danger";
  eyebrow?: string;
  onPress?: () => void;
}

export function Card({
  tone = "plain",
  eyebrow,
  onPress,
  children,
  style,
  ...rest
}: CardProps): ReactElement {
  const frame = { ...rest, style: [styles.card, styles[tone], style] };
  const content = (
    <>
      {eyebrow && (
        <Words kind="eyebrow" tone={tone === "plain" ? "muted" : tone}>
          {eyebrow}
        </Words>
      )}
      {children}
    </>
  );
  if (!onPress) return <View {...frame}>{content}</View>;
  return (
    <Touch {...frame} onPress={onPress}>
      {content}
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: { padding: gap.md, gap: gap.sm, borderRadius: corner.md, borderWidth: 1 },
  plain: { backgroundColor: palette.surface, borderColor: palette.line },
  insight: { backgroundColor: palette.insightFill, borderColor: palette.insightLine },
  good: { backgroundColor: palette.goodFill, borderColor: palette.goodLine },
  danger: { backgroundColor: palette.dangerFill, borderColor: palette.dangerLine },
});
