import type { PropsWithChildren, ReactElement } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

/** Shrinks as the keyboard rises, so that it covers neither a field nor its button. */
export function KeyboardRoom({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
