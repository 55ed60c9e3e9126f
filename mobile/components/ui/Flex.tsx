import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { gap as gaps } from "@/constants/theme";

import { sheetOf } from "./sheetOf";

interface ColumnProps extends ViewProps {
  gap?: keyof typeof gaps | "none";
  /** Takes the space that is left, and lets its text wrap. */
  grow?: boolean;
}

export function Column({ gap = "sm", grow, style, ...rest }: ColumnProps): ReactElement {
  return <View {...rest} style={[spacing[gap], grow && styles.grow, style]} />;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the children to both ends. */
  apart?: boolean;
}

export function Row({ wrap, apart, style, ...rest }: RowProps): ReactElement {
  return (
    <Column {...rest} style={[styles.row, wrap && styles.wrap, apart && styles.apart, style]} />
  );
}

const spacing = sheetOf({ ...gaps, none: 0 }, (gap) => ({ gap }));
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  apart: { justifyContent: "space-between" },
});
