import type { PropsWithChildren, ReactElement } from "react";
import Animated, { FadeInRight } from "react-native-reanimated";

import { gap, STEP_MS } from "@/constants/theme";

/** Springs its children in. Reanimated skips this when the user has reduced motion. */
export function Entrance({ children }: PropsWithChildren): ReactElement {
  return (
    <Animated.View entering={FadeInRight.springify(STEP_MS)} style={{ gap: gap.md }}>
      {children}
    </Animated.View>
  );
}
