import { type Day, shiftDay } from "@habit-coach/core/day";
import { type Completion, progressOn } from "@habit-coach/core/habits/stats";
import type { ReactElement } from "react";

import { Column, Row } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { useRecord, useTracks } from "@/lib/store/records";
import { t } from "@/locales";

import { Ring } from "./Ring";

function headline({ complete, scheduled }: Completion): string {
  if (scheduled === 0) return t("today.nothingScheduled");
  return complete === scheduled
    ? t("today.allDone")
    : t("today.left", { count: scheduled - complete });
}

export function DayProgress({ today }: { today: Day }): ReactElement {
  const progress = progressOn(useTracks(), today);
  const goal = useRecord("Reflection", shiftDay(today, -1))?.goal.trim();
  return (
    <Row gap="md">
      <Ring {...progress} />
      <Column grow gap="xs">
        <Words kind="eyebrow" tone="soft">
          {t("today.eyebrow")}
        </Words>
        <Words kind="heading">{headline(progress)}</Words>
        {!!goal && (
          <Words kind="small" tone="soft" numberOfLines={3}>
            {t("today.goal", { goal })}
          </Words>
        )}
      </Column>
    </Row>
  );
}
