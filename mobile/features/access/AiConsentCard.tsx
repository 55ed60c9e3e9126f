import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { noticeFailure } from "@/components/ui/notice";
import { Words } from "@/components/ui/Words";
import { gap, palette } from "@/constants/theme";
import { savePreferences } from "@/lib/store/write";
import { t } from "@/locales";

import { type ServerConfig, useServerConfig } from "./useServerConfig";

function readersOf(config: ServerConfig | undefined): string {
  if (!config) return t("access.consent.unknown");
  const { writer, model, host } = config.coach;
  return writer === "model"
    ? t("access.consent.model", { model, host })
    : t("access.consent.builtIn");
}

function Fact({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Column gap="xs">
      <Words kind="eyebrow" tone="insight">
        {title}
      </Words>
      <Words kind="small">{text}</Words>
    </Column>
  );
}

/** Says why the AI features are off, what turning them on sends and to whom. One tap agrees. */
export function AiConsentCard(): ReactElement {
  const { value: config } = useServerConfig();
  return (
    <Card tone="insight" style={{ gap: gap.md }}>
      <ShieldCheck size={28} color={palette.insightText} />
      <Words level={2} kind="heading">
        {t("access.consent.title")}
      </Words>
      <Words tone="soft">{t("access.consent.why")}</Words>
      <Fact title={t("access.consent.what")} text={t("access.consent.sent")} />
      <Fact title={t("access.consent.who")} text={readersOf(config)} />
      <Button
        label={t("access.consent.agree")}
        onPress={() => noticeFailure(savePreferences({ aiSharing: true }))}
      />
      <Words kind="caption" tone="soft" centred>
        {t("access.consent.change")}
      </Words>
    </Card>
  );
}
