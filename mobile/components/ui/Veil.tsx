import type { PropsWithChildren, ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";

/** Fills its parent. Hidden, it stays mounted but cannot be seen, touched or read out. */
export function Veil({ hidden, children }: PropsWithChildren<{ hidden: boolean }>): ReactElement {
  return (
    <View collapsable={false} aria-hidden={hidden} style={[styles.fill, hidden && styles.hidden]}>
      {children}
    </View>
  );
}

// In a browser, only `visibility` also takes it out of the tab order and of find-in-page.
const outOfReach = Platform.select({ web: { visibility: "hidden" } as ViewStyle });

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none", ...outOfReach },
});
