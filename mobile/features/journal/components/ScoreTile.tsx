import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, Words } from "@/components/ui/Words";
import { corner, heatScale, palette, size } from "@/constants/theme";

/** Warmer for a better day. The scale's fourth colour is skipped: no text reaches 4.5:1 on it. */
export function scoreLook(score: number): { backgroundColor: string; tone: Tone } {
  if (score >= 8) return { backgroundColor: heatScale[4], tone: "onAction" };
  const backgroundColor = score >= 6 ? heatScale[2] : score >= 4 ? heatScale[1] : palette.track;
  return { backgroundColor, tone: "text" };
}

export function ScoreTile({ score }: { score: number }): ReactElement {
  const { backgroundColor, tone } = scoreLook(score);
  return (
    <View style={[tile.square, { backgroundColor }]}>
      <Words kind="heading" tone={tone} maxFontSizeMultiplier={1.3}>
        {score}
      </Words>
    </View>
  );
}

export const tile = StyleSheet.create({
  square: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.sm,
  },
});
