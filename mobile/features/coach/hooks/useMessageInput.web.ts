import { useLayoutEffect, useRef } from "react";
import type { TextInput } from "react-native";

import type { FieldProps } from "@/components/ui/Field";

/** In a browser the field has to be told to grow, and Enter sends unless Shift is held. */
export function useMessageInput(text: string, onSubmit: () => void): Partial<FieldProps> {
  const ref = useRef<TextInput>(null);

  useLayoutEffect(() => {
    const area = ref.current as unknown as HTMLTextAreaElement;
    area.style.height = "0";
    if (text) area.style.height = `${area.scrollHeight}px`;
  }, [text]);

  return {
    ref,
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
      if (key !== "Enter" || shiftKey || isComposing) return;
      event.preventDefault();
      onSubmit();
    },
  };
}
