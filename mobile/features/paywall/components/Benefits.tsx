import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";

import { Column, Row } from "@/components/ui/Flex";
import { Hero } from "@/components/ui/Hero";
import { Words } from "@/components/ui/Words";
import { gap, palette } from "@/constants/theme";
import { t } from "@/locales";

const BENEFITS = ["coach", "brief", "patterns", "blocking"] as const;

export function Benefits(): ReactElement {
  return (
    <Hero style={{ gap: gap.sm }}>
      <Words kind="eyebrow" tone="soft">
        {t("paywall.eyebrow")}
      </Words>
      <Words level={2} kind="heading">
        {t("paywall.headline")}
      </Words>
      <Column gap="xs">
        {BENEFITS.map((benefit) => (
          <Row key={benefit}>
            <Check size={16} color={palette.action} />
            <Words kind="small" style={{ flex: 1 }}>
              {t(`paywall.benefits.${benefit}`)}
            </Words>
          </Row>
        ))}
      </Column>
      <Words kind="caption" tone="soft">
        {t("paywall.free")}
      </Words>
    </Hero>
  );
}
