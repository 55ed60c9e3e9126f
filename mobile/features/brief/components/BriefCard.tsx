import type { Day } from "@habit-coach/core/day";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { palette, size } from "@/constants/theme";
import { t } from "@/locales";

import { useLatestBriefDate, useReadyBrief } from "../hooks";
import { BriefWaiting } from "./BriefWaiting";

/** The latest brief, on Today. */
export function BriefCard({ today }: { today: Day }): ReactElement {
  const date = useLatestBriefDate(today);
  const brief = useReadyBrief(date);
  const title = t(date === today ? "brief.title" : "brief.tomorrow");
  if (!brief) return <BriefWaiting date={date} title={title} />;
  return (
    <Card
      tone="insight"
      eyebrow={`${title} · ${t("brief.status.ready")}`}
      onPress={() => router.push("/brief")}
    >
      <Row>
        <Words kind="strong" numberOfLines={4} style={{ flex: 1 }}>
          {brief.focus}
        </Words>
        <ChevronRight size={size.icon} color={palette.insightText} />
      </Row>
    </Card>
  );
}
