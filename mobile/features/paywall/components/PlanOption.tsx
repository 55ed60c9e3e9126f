import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Row } from "@/components/ui/Flex";
import { Touch } from "@/components/ui/Touch";
import { Words } from "@/components/ui/Words";
import { corner, gap, palette } from "@/constants/theme";
import type { BillingPlan } from "@/lib/device/billing/types";
import { t } from "@/locales";

interface PlanOptionProps {
  plan: BillingPlan;
  selected: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, selected, onSelect }: PlanOptionProps): ReactElement {
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      onPress={onSelect}
      style={[styles.plan, selected && styles.selected]}
    >
      <Row wrap apart>
        <Row wrap>
          <Words kind="strong">{t(`paywall.plan.${plan.id}`)}</Words>
          {plan.trialDays !== null && (
            <Words kind="caption" tone="good" style={styles.badge}>
              {t("paywall.trial", { count: plan.trialDays })}
            </Words>
          )}
        </Row>
        <Words kind="label">{t(`paywall.per.${plan.id}`, { price: plan.price })}</Words>
      </Row>
    </Touch>
  );
}

const styles = StyleSheet.create({
  plan: {
    minHeight: 52,
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.action, backgroundColor: palette.actionFill },
  badge: {
    paddingHorizontal: gap.sm,
    paddingVertical: 2,
    borderRadius: corner.pill,
    backgroundColor: palette.ground,
  },
});
