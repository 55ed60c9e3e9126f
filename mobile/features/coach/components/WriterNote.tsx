import type { Reply } from "@habit-coach/core/schemas/ai";
import type { ReactElement } from "react";

import { Words } from "@/components/ui/Words";
import { t } from "@/locales";

export function WriterNote({ writer }: { writer?: Reply["writer"] }): ReactElement {
  return (
    <Words kind="caption" tone="muted" style={{ flexShrink: 1 }}>
      {t(writer === "built-in" ? "coach.writer.builtIn" : "coach.writer.model")}
    </Words>
  );
}
