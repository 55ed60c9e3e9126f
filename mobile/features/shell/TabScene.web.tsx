import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";

const fill = { display: "flex", flexDirection: "column", flex: 1, minHeight: 0 } as const;

/** A browser only stacks the tabs. This keeps the covered ones from being painted or tabbed into. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  const contentVisibility = useIsFocused() ? "visible" : "hidden";
  return <div style={{ ...fill, contentVisibility }}>{children}</div>;
}
