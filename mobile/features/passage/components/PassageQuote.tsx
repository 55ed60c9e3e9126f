import type { Passage } from "@habit-coach/core/passages";
import type { ReactElement } from "react";

import { Column } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { t } from "@/locales";

interface PassageQuoteProps {
  passage: Pick<Passage, "text" | "author" | "source">;
  compact?: boolean;
  lines?: number;
}

export function PassageQuote({ passage, compact, lines }: PassageQuoteProps): ReactElement {
  return (
    <Column style={!compact && { gap: 12 }}>
      <Words kind={compact ? "body" : "reading"} numberOfLines={lines} selectable={!compact}>
        {passage.text}
      </Words>
      <Column gap="none">
        <Words kind="label" tone="insight">
          {passage.author}, {passage.source}
        </Words>
        <Words kind="caption" tone="soft">
          {t(compact ? "passage.renderingShort" : "passage.rendering")}
        </Words>
      </Column>
    </Column>
  );
}
