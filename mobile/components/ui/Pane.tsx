import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export interface PaneProps {
  hidden: boolean;
  children: ReactNode;
}

/** Fills the space that is left. Hidden, it takes none and is out of reach, but stays mounted. */
export function Pane({ hidden, children }: PaneProps): ReactElement {
  return (
    <View aria-hidden={hidden} style={hidden ? styles.hidden : styles.shown}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: "none" } });
