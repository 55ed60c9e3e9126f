import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { corner, gap, palette, size } from "@/constants/theme";

import { Column } from "./Flex";
import { Touch } from "./Touch";
import { type Tone, Words } from "./Words";

export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column>
      {title && (
        <Words level={2} kind="subheading">
          {title}
        </Words>
      )}
      <View style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={(child as ReactElement).key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </View>
    </Column>
  );
}

interface RowText {
  label: string;
  detail?: string;
  tone?: Tone;
}

function RowLabel({ label, detail, tone }: RowText): ReactElement {
  return (
    <Column grow gap="none">
      <Words kind="strong" tone={tone}>
        {label}
      </Words>
      {detail && (
        <Words kind="caption" tone="muted">
          {detail}
        </Words>
      )}
    </Column>
  );
}

/** A label with its control, if any, at the right. */
export function ControlRow({
  children,
  ...text
}: RowText & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <RowLabel {...text} />
      {children}
    </View>
  );
}

export function LinkRow({ onPress, ...text }: RowText & { onPress: () => void }): ReactElement {
  return (
    <Touch onPress={onPress} style={styles.row}>
      <RowLabel {...text} />
      <ChevronRight size={size.icon} color={palette.muted} />
    </Touch>
  );
}

interface SwitchRowProps extends RowText {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes it an easy target. */
export function SwitchRow({ value, disabled, onChange, ...text }: SwitchRowProps): ReactElement {
  return (
    <Touch
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLabel {...text} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  group: {
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  divider: { height: 1, marginLeft: gap.md, backgroundColor: palette.line },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: gap.md,
    minHeight: size.button,
    paddingHorizontal: gap.md,
    paddingVertical: 10,
  },
  track: { width: 48, padding: 3, borderRadius: corner.pill, backgroundColor: palette.outline },
  trackOn: { backgroundColor: palette.action, alignItems: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: corner.pill, backgroundColor: palette.text },
});
