import type { PropsWithChildren, ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";

import { SheetsHidden } from "@/components/ui/Sheet";
import { palette } from "@/constants/theme";

import { LockScreen } from "./LockScreen";
import { useLock } from "./useLock";

/** The app stays mounted under the lock, so that typed text and navigation survive it. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { locked, covered, inFront, round, unlock } = useLock();
  return (
    <View style={styles.ground}>
      <View
        collapsable={false}
        aria-hidden={covered}
        style={[styles.ground, covered && styles.hidden]}
      >
        <SheetsHidden value={covered}>{children}</SheetsHidden>
      </View>
      {locked && (
        <View role="main" style={StyleSheet.absoluteFill}>
          <LockScreen key={round} inFront={inFront} onUnlock={unlock} />
        </View>
      )}
    </View>
  );
}

// In a browser, only `visibility` also takes it out of the tab order and of find-in-page.
const outOfReach = Platform.select({ web: { visibility: "hidden" } as ViewStyle });

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: palette.ground },
  hidden: { opacity: 0, pointerEvents: "none", ...outOfReach },
});
