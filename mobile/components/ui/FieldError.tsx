import type { ReactElement } from "react";

import { Words } from "./Words";

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <Words role="alert" aria-live="polite" kind="small" tone="danger">
      {message}
    </Words>
  );
}
