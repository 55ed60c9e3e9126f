import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useOpenWindows, WindowCover } from "@/components/ui/SheetWindow";
import { Veil } from "@/components/ui/Veil";
import { palette } from "@/constants/theme";

import { LockScreen } from "./LockScreen";
import { useLock } from "./useLock";

/** The app stays mounted under the lock, so that typed text and navigation survive it. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { locked, covered, refused, ask } = useLock();
  const underSheet = useOpenWindows(({ ids }) => locked && ids.length > 0);
  const lock = locked && (
    <View role="main" style={StyleSheet.absoluteFill}>
      <LockScreen refused={refused} onAsk={ask} />
    </View>
  );
  return (
    <View style={styles.ground}>
      <Veil hidden={covered}>
        <WindowCover value={{ covered, lock }}>{children}</WindowCover>
      </Veil>
      {!underSheet && lock}
    </View>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1, backgroundColor: palette.ground } });
