import type { PropsWithChildren, ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { gap, size } from "@/constants/theme";

/** Shrinks as the keyboard rises, so that it covers neither a field nor its button. */
export function KeyboardRoom({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Keeps the focused field above the keyboard and the footer's button. */
export function FormScroll(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={size.button + gap.xxl} {...props} />;
}
