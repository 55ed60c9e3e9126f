import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Words } from "@/components/ui/Words";
import { corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";

const FOLDED_LINES = 6;
const LONG_MESSAGE = 320;

/** The user's message. A long one is folded, or it would push its reply out of sight. */
export function Question({ text }: { text: string }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const folded =
    !unfolded && (text.length > LONG_MESSAGE || text.split("\n").length > FOLDED_LINES);
  return (
    <View role="article" aria-label={t("coach.you")} style={styles.bubble}>
      <Words selectable numberOfLines={folded ? FOLDED_LINES : undefined}>
        {text}
      </Words>
      {folded && (
        <Button
          kind="link"
          label={t("coach.showAll")}
          onPress={() => setUnfolded(true)}
          style={styles.unfold}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: "flex-end",
    maxWidth: "86%",
    paddingHorizontal: gap.md,
    paddingVertical: 11,
    borderRadius: corner.lg,
    borderBottomRightRadius: gap.xs,
    backgroundColor: palette.track,
  },
  unfold: { alignSelf: "flex-start", marginBottom: -gap.sm },
});
