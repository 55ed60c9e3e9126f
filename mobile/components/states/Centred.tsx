import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { gap, palette } from "@/constants/theme";

/** A whole screen for one state. It needs no navigator, so it can stand in for one. */
export function Centred({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView style={styles.ground} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: palette.ground },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: gap.md,
    paddingHorizontal: gap.md,
    paddingVertical: gap.xxl,
  },
});
