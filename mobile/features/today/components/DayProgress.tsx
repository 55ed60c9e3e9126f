import type { Day } from "@habit-coach/core/day";
import { type Completion, progressOn } from "@habit-coach/core/habits/stats";
import type { ReactElement } from "react";

import { Column, Row } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { useLastGoal } from "@/features/reflection/hooks/useLastGoal";
import { useTracks } from "@/lib/store/records";
import { t } from "@/locales";

import { Ring } from "./Ring";

function headline({ complete, scheduled }: Completion): string {
  if (scheduled === 0) return t("today.nothingScheduled");
  return complete === scheduled
    ? t("today.allDone")
    : t("today.left", { count: scheduled - complete });
}

function Goal({ today }: { today: Day }): ReactElement | null {
  const goal = useLastGoal(today);
  if (!goal) return null;
  return (
    <Words kind="small" tone="soft" numberOfLines={3}>
      {t("today.goal", { goal })}
    </Words>
  );
}

function DayRing({ today }: { today: Day }): ReactElement {
  return <Ring {...progressOn(useTracks(), today)} />;
}

function Headline({ today }: { today: Day }): ReactElement {
  return <Words kind="heading">{headline(progressOn(useTracks(), today))}</Words>;
}

/** Its parts each read the store, so that a tap redraws the ring and the headline alone. */
export function DayProgress({ today }: { today: Day }): ReactElement {
  return (
    <Row gap="md">
      <DayRing today={today} />
      <Column grow gap="xs">
        <Words kind="eyebrow" tone="soft">
          {t("today.eyebrow")}
        </Words>
        <Headline today={today} />
        <Goal today={today} />
      </Column>
    </Row>
  );
}
