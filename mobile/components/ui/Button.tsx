import { LinearGradient } from "expo-linear-gradient";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { actionGlow, corner, gap, gradients, palette, size } from "@/constants/theme";

import { Touch, type TouchProps } from "./Touch";
import { type Tone, toneColours, Words } from "./Words";

const TONES = { main: "onAction", plain: "text", danger: "danger", link: "insight" } as const;

interface ButtonProps extends Omit<TouchProps, "children"> {
  label: string;
  /** One `main` button a screen. */
  kind?: keyof typeof TONES;
  tone?: Tone;
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({
  label,
  kind = "main",
  tone = TONES[kind],
  icon: Icon,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const colour = toneColours[tone];
  return (
    <Touch
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.base, kind !== "link" && styles.boxed, styles[kind], style]}
    >
      {kind === "main" && (
        <LinearGradient
          colors={gradients.action}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.fill}
        />
      )}
      {busy ? (
        <ActivityIndicator color={colour} aria-hidden />
      ) : (
        Icon && <Icon size={size.icon} color={colour} style={styles.icon} />
      )}
      <Words kind={kind === "link" ? "label" : "strong"} tone={tone} centred style={styles.label}>
        {label}
      </Words>
    </Touch>
  );
}

const styles = StyleSheet.create({
  base: { flexDirection: "row", alignItems: "center", gap: gap.sm },
  boxed: {
    minHeight: size.button,
    borderRadius: corner.md,
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
  },
  main: { boxShadow: actionGlow, backgroundColor: palette.action },
  plain: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.track },
  danger: { backgroundColor: palette.dangerFill, borderWidth: 1, borderColor: palette.dangerLine },
  link: {},
  fill: { position: "absolute", inset: 0, borderRadius: corner.md },
  // Positioned, or a browser would paint the gradient over it.
  icon: { position: "relative" },
  label: { flexShrink: 1 },
});
