import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { gap as gaps } from "@/constants/theme";

interface ColumnProps extends ViewProps {
  gap?: keyof typeof gaps | "none";
  /** Takes the space that is left, and lets its text wrap. */
  grow?: boolean;
}

export function Column({ gap = "sm", grow, style, ...rest }: ColumnProps): ReactElement {
  const spacing = { gap: gap === "none" ? 0 : gaps[gap] };
  return <View {...rest} style={[spacing, grow && { flex: 1, minWidth: 0 }, style]} />;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the children to both ends. */
  apart?: boolean;
}

export function Row({ wrap, apart, style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      {...rest}
      style={[
        { flexDirection: "row", alignItems: "center" },
        wrap && { flexWrap: "wrap" },
        apart && { justifyContent: "space-between" },
        style,
      ]}
    />
  );
}
