import type { ReactElement } from "react";

import type { PaneProps } from "./Pane";

const SHOWN = { display: "flex", flexDirection: "column", flex: 1, minHeight: 0 } as const;
// `display: none` would throw its layout away, and have every list in it measured again.
const HIDDEN = {
  ...SHOWN,
  position: "absolute",
  inset: 0,
  contentVisibility: "hidden",
  pointerEvents: "none",
} as const;

export function Pane({ hidden, children }: PaneProps): ReactElement {
  return (
    <div aria-hidden={hidden} style={hidden ? HIDDEN : SHOWN}>
      {children}
    </div>
  );
}
