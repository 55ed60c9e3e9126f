import { HIGHEST_SCORE, LOWEST_SCORE } from "@habit-coach/core/reflections/answers";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { Hero } from "@/components/ui/Hero";
import { RoundButton } from "@/components/ui/RoundButton";
import { Words } from "@/components/ui/Words";
import { gap, palette, size } from "@/constants/theme";
import { tick } from "@/lib/device/haptics";
import { t } from "@/locales";

import { scoreWord, spokenScore } from "../wording";
import { ScoreSlider } from "./ScoreSlider";

const SCORES = Array.from({ length: HIGHEST_SCORE }, (_, index) => index + LOWEST_SCORE);
/** Where the slider rests, and plus or minus begin, while no score is chosen. */
const MIDDLE = 5;

interface ScorePickerProps {
  value: number | null;
  onChange: (score: number) => void;
}

export function ScorePicker({ value, onChange }: ScorePickerProps): ReactElement {
  function choose(score: number): void {
    if (score === value) return;
    tick();
    onChange(score);
  }
  const label = t("reflection.score.noun");
  const move = (by: number) => () => onChange(value === null ? MIDDLE : value + by);

  return (
    <Hero style={styles.panel}>
      <Row>
        <RoundButton
          icon={Minus}
          label={t("common.less", { label })}
          disabled={value === LOWEST_SCORE}
          onPress={move(-1)}
        />
        <Column grow gap="none" aria-live="polite">
          <Words kind="giant" centred tone={value ? "text" : "soft"} maxFontSizeMultiplier={1.4}>
            {value ?? "?"}
          </Words>
          <Words kind="label" centred tone={value ? "text" : "soft"}>
            {value ? scoreWord(value) : t("reflection.score.unset")}
          </Words>
        </Column>
        <RoundButton
          icon={Plus}
          label={t("common.more", { label })}
          disabled={value === HIGHEST_SCORE}
          onPress={move(1)}
        />
      </Row>
      <View>
        {/* A shortcut for the thumb. Keyboards and screen readers have the slider. */}
        <View aria-hidden style={styles.scale}>
          {SCORES.map((score) => (
            <Pressable key={score} tabIndex={-1} onPress={() => choose(score)} style={styles.mark}>
              <View
                style={[
                  styles.bar,
                  { height: 4 + score * 2.4 },
                  score <= (value ?? 0) && styles.lit,
                ]}
              />
              <Words
                kind="caption"
                centred
                tone={score === value ? "text" : "soft"}
                maxFontSizeMultiplier={1.3}
              >
                {score}
              </Words>
            </Pressable>
          ))}
        </View>
        <ScoreSlider
          position={value ?? MIDDLE}
          chosen={value !== null}
          label={t("reflection.score.label")}
          spoken={value ? spokenScore(value) : t("reflection.score.notSet")}
          onChange={choose}
        />
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: gap.sm, paddingBottom: gap.xs },
  scale: { flexDirection: "row" },
  mark: { flex: 1, minHeight: size.button, justifyContent: "flex-end", gap: gap.xs },
  bar: { marginHorizontal: 3, borderRadius: 4, backgroundColor: palette.veilLine },
  lit: { backgroundColor: palette.action },
});
