import type { Day } from "@habit-coach/core/day";
import { answersText } from "@habit-coach/core/safety/recent";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Words } from "@/components/ui/Words";
import { palette } from "@/constants/theme";
import { drafts } from "@/features/reflection/drafts";
import { writeNight } from "@/features/reflection/navigation";
import { relativeDate } from "@/lib/text/dates";
import { t } from "@/locales";

/** Every unfinished reflection, however old. */
export function DraftRows({ today }: { today: Day }): ReactElement[] {
  return Object.entries(drafts.use())
    .sort(([a], [b]) => (a < b ? 1 : -1))
    .map(([date, { form, opened }]) => (
      <Card
        key={date}
        eyebrow={`${t(opened.score ? "journal.draftEdit" : "journal.draft")} · ${relativeDate(date, today)}`}
        onPress={() => writeNight(date)}
        style={{ borderStyle: "dashed", borderColor: palette.outline }}
      >
        <Words kind="small" tone="soft" numberOfLines={1}>
          {answersText(form).trim() || t("journal.draftEmpty")}
        </Words>
      </Card>
    ));
}
