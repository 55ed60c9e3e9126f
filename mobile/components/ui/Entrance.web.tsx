import type { PropsWithChildren, ReactElement } from "react";

import { gap, STEP_MS } from "@/constants/theme";

function springIn(element: HTMLDivElement | null): void {
  if (matchMedia("(prefers-reduced-motion: reduce)").matches) return;
  element?.animate([{ transform: "translateX(16px)" }, { transform: "none" }], {
    duration: STEP_MS,
    easing: "cubic-bezier(0.2, 1.2, 0.4, 1)",
  });
}

/** The browser's own animation, which keeps Reanimated out of the web bundle. */
export function Entrance({ children }: PropsWithChildren): ReactElement {
  return (
    <div ref={springIn} style={{ display: "flex", flexDirection: "column", gap: gap.md }}>
      {children}
    </div>
  );
}
