import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { corner, palette } from "@/constants/theme";

interface ProgressBarProps {
  value: number;
  max: number;
  label: string;
}

export function ProgressBar({ value, max, label }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * value) / max}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    borderRadius: corner.pill,
    backgroundColor: palette.line,
    overflow: "hidden",
  },
  fill: { height: 4, backgroundColor: palette.action },
});
