import type { Reply } from "@habit-coach/core/schemas/ai";
import type { ReactElement } from "react";

import { type Tone, Words } from "@/components/ui/Words";
import { t } from "@/locales";

export function WriterNote({
  writer,
  tone = "muted",
}: {
  writer?: Reply["writer"];
  tone?: Tone;
}): ReactElement {
  return (
    <Words kind="caption" tone={tone} style={{ flexShrink: 1 }}>
      {t(writer === "built-in" ? "coach.writer.builtIn" : "coach.writer.model")}
    </Words>
  );
}
