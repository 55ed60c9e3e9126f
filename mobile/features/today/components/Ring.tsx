import type { Completion } from "@habit-coach/core/habits/stats";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Words } from "@/components/ui/Words";
import { palette } from "@/constants/theme";
import { t } from "@/locales";

const SIZE = 96;
const STROKE = 9;
const circle = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: "none",
};
const LENGTH = 2 * Math.PI * circle.r;

export function Ring({ complete, scheduled }: Completion): ReactElement {
  const label = scheduled ? t("today.ring", { complete, scheduled }) : t("today.nothingScheduled");
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...circle} stroke={palette.veilLine} />
        {complete > 0 && (
          <Circle
            {...circle}
            stroke={complete === scheduled ? palette.good : palette.action}
            strokeLinecap="round"
            strokeDasharray={`${(LENGTH * complete) / scheduled} ${LENGTH}`}
          />
        )}
      </Svg>
      <Words kind={scheduled < 10 ? "heading" : "subheading"} maxFontSizeMultiplier={1.2}>
        {scheduled ? `${complete}/${scheduled}` : "–"}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
