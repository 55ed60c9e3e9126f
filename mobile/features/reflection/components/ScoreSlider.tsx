import { HIGHEST_SCORE, LOWEST_SCORE } from "@habit-coach/core/reflections/answers";
import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { View } from "react-native";

import { palette, size } from "@/constants/theme";

export interface ScoreSliderProps {
  position: number;
  /** False while the thumb only rests at `position`. */
  chosen: boolean;
  label: string;
  spoken: string;
  onChange: (score: number) => void;
}

export function ScoreSlider({
  position,
  chosen,
  label,
  spoken,
  onChange,
}: ScoreSliderProps): ReactElement {
  // The platforms report floats, and the score is stored as the exact integer that is shown.
  const report = (value: number): void =>
    onChange(Math.min(HIGHEST_SCORE, Math.max(LOWEST_SCORE, Math.round(value))));
  return (
    // The native sliders read out a percentage, and cannot say that nothing is chosen.
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: spoken }}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        report(position + (chosen ? (nativeEvent.actionName === "increment" ? 1 : -1) : 0))
      }
    >
      <Slider
        tapToSeek
        importantForAccessibility="no-hide-descendants"
        step={1}
        minimumValue={LOWEST_SCORE}
        maximumValue={HIGHEST_SCORE}
        value={position}
        onValueChange={report}
        // Touching the resting thumb chooses its score without changing the value.
        onSlidingComplete={report}
        thumbTintColor={chosen ? palette.text : palette.outline}
        minimumTrackTintColor={chosen ? palette.action : palette.outline}
        maximumTrackTintColor={palette.outline}
        style={{ height: size.target }}
      />
    </View>
  );
}
