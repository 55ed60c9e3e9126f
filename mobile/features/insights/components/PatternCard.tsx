import type { FoundPattern } from "@habit-coach/core/patterns/find";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { useRecord } from "@/lib/store/records";
import { t } from "@/locales";

export function PatternCard({ pattern }: { pattern: FoundPattern }): ReactElement | null {
  const habit = useRecord("Habit", pattern.habitId);
  if (!habit) return null;
  const { direction, lift, firm, completeDays, otherDays } = pattern;
  const means = { complete: pattern.completeMean.toFixed(1), other: pattern.otherMean.toFixed(1) };
  return (
    <Card
      tone="insight"
      eyebrow={`${t(`insights.direction.${direction}`)} · ${t(firm ? "insights.firm" : "insights.early")}`}
    >
      <Row gap="md">
        <Words level={2} kind="subheading" style={{ flex: 1 }}>
          {habit.kind === "dont" ? t("insights.avoiding", { name: habit.name }) : habit.name}
        </Words>
        <Words kind="heading" tone={lift > 0 ? "good" : "danger"}>
          {`${lift > 0 ? "+" : "−"}${Math.abs(lift).toFixed(1)}`}
        </Words>
      </Row>
      <Words kind="small" tone="soft">
        {t(`insights.means.${habit.kind}`, { ...means, completeDays, otherDays })}
        {pattern.otherDaysAreOff && ` ${t("insights.daysOff")}`}
      </Words>
    </Card>
  );
}
