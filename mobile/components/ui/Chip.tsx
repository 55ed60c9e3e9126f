import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { corner, gap, palette } from "@/constants/theme";

import { Touch, type TouchProps } from "./Touch";
import { toneColours, Words } from "./Words";

interface ChipProps extends Omit<TouchProps, "children"> {
  label: string;
  /** Makes the chip a radio button, unless `role` says "checkbox" or "tab". */
  selected?: boolean;
  insight?: boolean;
  icon?: LucideIcon;
}

export function Chip({
  label,
  selected,
  insight,
  icon: Icon,
  role,
  style,
  ...rest
}: ChipProps): ReactElement {
  const tone = selected ? "text" : insight ? "insight" : "soft";
  const state = role === "tab" ? { "aria-selected": selected } : { "aria-checked": selected };
  return (
    <Touch
      role={role ?? (selected === undefined ? "button" : "radio")}
      {...state}
      {...rest}
      style={[styles.chip, insight && styles.insight, selected && styles.selected, style]}
    >
      {Icon && <Icon size={16} color={toneColours[tone]} />}
      <Words kind="label" tone={tone} style={styles.label}>
        {label}
      </Words>
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs,
    borderRadius: corner.xl,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.surface,
  },
  insight: { borderColor: palette.insightLine, backgroundColor: palette.insightFill },
  selected: { borderColor: palette.action, backgroundColor: palette.actionFill },
  label: { flexShrink: 1 },
});
