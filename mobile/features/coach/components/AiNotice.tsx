import type { Day } from "@habit-coach/core/day";
import type { ReactElement } from "react";

import { Column } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { relativeDate } from "@/lib/text/dates";
import { t } from "@/locales";

export function AiNotice({ day, today }: { day: Day; today: Day }): ReactElement {
  return (
    <Column gap="xs">
      <Words kind="eyebrow" tone="muted" centred>
        {relativeDate(day, today)}
      </Words>
      <Words kind="caption" tone="muted" centred>
        {t("coach.notice")}
      </Words>
    </Column>
  );
}
