import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { textStyles } from "@/constants/textStyles";
import { corner, gap, palette } from "@/constants/theme";

import { FieldError } from "./FieldError";
import { Column } from "./Flex";
import { Words } from "./Words";

export interface FieldProps extends TextInputProps {
  label: string;
  /** When a title above already asks the question; screen readers still get the label. */
  hideLabel?: boolean;
  error?: string | null;
  /** A button inside the field's right edge. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  error,
  accessory,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Column>
      {!hideLabel && (
        <Words kind="label" tone="soft">
          {label}
        </Words>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={palette.muted}
          selectionColor={palette.action}
          keyboardAppearance="dark"
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.action },
  invalid: { borderColor: palette.danger },
  input: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: gap.md,
    paddingVertical: 15,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 112, textAlignVertical: "top" },
  accessory: { alignSelf: "flex-end", flexDirection: "row", padding: gap.xs },
});
