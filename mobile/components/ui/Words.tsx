import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { textStyles } from "@/constants/textStyles";
import { palette } from "@/constants/theme";

import { sheetOf } from "./sheetOf";

export const toneColours = {
  text: palette.text,
  soft: palette.soft,
  muted: palette.muted,
  action: palette.action,
  onAction: palette.onAction,
  insight: palette.insightText,
  good: palette.good,
  danger: palette.danger,
} as const;

export type Tone = keyof typeof toneColours;

export interface WordsProps extends TextProps {
  kind?: keyof typeof textStyles;
  tone?: Tone;
  centred?: boolean;
  /** Marks the text as a heading: 1 for a screen's title, 2 for a section's. */
  level?: 1 | 2;
}

/** All text goes through here, so none is left in the system font. */
export function Words({
  kind = "body",
  tone = "text",
  centred,
  level,
  style,
  ...rest
}: WordsProps): ReactElement {
  return (
    <Text
      {...(level && { role: "heading", "aria-level": level })}
      {...rest}
      style={[kinds[kind], tones[tone], centred && styles.centred, style]}
    />
  );
}

const kinds = StyleSheet.create(textStyles);
const tones = sheetOf(toneColours, (color) => ({ color }));
const styles = StyleSheet.create({ centred: { textAlign: "center" } });
