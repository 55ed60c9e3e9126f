import { HIGHEST_SCORE, LOWEST_SCORE } from "@habit-coach/core/reflections/answers";
import { type ReactElement, type SyntheticEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { corner, palette, size } from "@/constants/theme";

import type { ScoreSliderProps } from "./ScoreSlider";

const THUMB = 26;

/** The browser's own range input, unseen over a drawn track: the library's has no keyboard support. */
export function ScoreSlider({
  position,
  chosen,
  label,
  spoken,
  onChange,
}: ScoreSliderProps): ReactElement {
  const [ringed, setRinged] = useState(false);
  const report = (event: SyntheticEvent<HTMLInputElement>): void =>
    onChange(event.currentTarget.valueAsNumber);
  const share = `${(100 * (position - LOWEST_SCORE)) / (HIGHEST_SCORE - LOWEST_SCORE)}%` as const;
  return (
    <View style={styles.slider}>
      <View style={styles.track}>
        {chosen && <View style={[styles.fill, { width: share }]} />}
        <View
          style={[styles.thumb, { left: share }, chosen && styles.chosen, ringed && styles.ringed]}
        />
      </View>
      <input
        type="range"
        min={LOWEST_SCORE}
        max={HIGHEST_SCORE}
        value={position}
        aria-label={label}
        aria-valuetext={spoken}
        // `onChange` would miss the choice of the score on which the thumb already rests.
        onInput={report}
        onPointerUp={report}
        onFocus={({ target }) => setRinged(target.matches(":focus-visible"))}
        onBlur={() => setRinged(false)}
        style={input}
      />
    </View>
  );
}

// Inset so that the input's own 16 px thumb stops under the middle of each mark.
const input = {
  position: "absolute",
  left: "calc(5% - 8px)",
  width: "calc(90% + 16px)",
  height: "100%",
  margin: 0,
  opacity: 0,
  cursor: "pointer",
} as const;

const styles = StyleSheet.create({
  slider: { height: size.target, justifyContent: "center" },
  track: {
    height: 4,
    marginHorizontal: "5%",
    justifyContent: "center",
    borderRadius: corner.pill,
    backgroundColor: palette.outline,
  },
  fill: { height: 4, borderRadius: corner.pill, backgroundColor: palette.action },
  thumb: {
    position: "absolute",
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: palette.soft,
    backgroundColor: palette.ground,
  },
  chosen: { borderColor: palette.text, backgroundColor: palette.text },
  ringed: {
    outlineWidth: 2,
    outlineOffset: 2,
    outlineStyle: "solid",
    outlineColor: palette.action,
  },
});
