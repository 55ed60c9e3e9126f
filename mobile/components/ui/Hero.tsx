import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, type ViewProps } from "react-native";

import { corner, gap, gradients, palette } from "@/constants/theme";

/** The warm panel that leads a screen. Secondary text on it takes the `soft` tone. */
export function Hero({ style, ...rest }: ViewProps): ReactElement {
  return (
    <LinearGradient
      {...rest}
      colors={gradients.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, style]}
    />
  );
}

const styles = StyleSheet.create({
  hero: {
    padding: gap.md,
    gap: gap.md,
    borderRadius: corner.xl,
    borderWidth: 1,
    borderColor: palette.actionLine,
  },
});
