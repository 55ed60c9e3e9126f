import { type PropsWithChildren, type ReactNode, useDeferredValue } from "react";

/** False while a screen is first drawn, and true a moment later. */
export function useDrawn(): boolean {
  return useDeferredValue(true, false);
}

/** For what starts out of view, so that the first screenful does not wait for it. */
export function BelowFold({ children }: PropsWithChildren): ReactNode {
  return useDrawn() && children;
}
