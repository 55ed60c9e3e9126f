import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { corner, palette, size } from "@/constants/theme";

import { Touch, type TouchProps } from "./Touch";

const LOOKS = {
  plain: { colour: palette.text, backgroundColor: palette.surface, borderColor: palette.line },
  main: { colour: palette.onAction, backgroundColor: palette.action, borderColor: palette.action },
  bare: { colour: palette.muted, backgroundColor: palette.clear, borderColor: palette.clear },
} as const;

interface RoundButtonProps extends Omit<TouchProps, "children"> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  kind?: keyof typeof LOOKS;
}

export function RoundButton({
  icon: Icon,
  label,
  kind = "plain",
  style,
  ...rest
}: RoundButtonProps): ReactElement {
  const { colour, ...look } = LOOKS[kind];
  return (
    <Touch {...rest} aria-label={label} style={[styles.round, look, style]}>
      <Icon size={size.icon} color={colour} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  round: {
    width: size.target,
    height: size.target,
    borderRadius: corner.pill,
    borderWidth: 1,
    alignItems: "center",
  },
});
