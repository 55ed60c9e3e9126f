import type { Risk } from "@habit-coach/core/safety/risk";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Words } from "@/components/ui/Words";
import { gap } from "@/constants/theme";
import { t } from "@/locales";

import { HelpLines } from "./HelpLines";

/** Support that fits the risk: the lines themselves in a crisis, and a pointer otherwise. */
export function SupportCard({
  risk: { level, topic, unsure },
}: {
  risk: Risk;
}): ReactElement | null {
  const pointer = (
    <Button kind="plain" label={t("help.find")} onPress={() => router.push("/help")} />
  );
  if (level === "none") return unsure ? pointer : null;
  return (
    <Card tone="insight" style={{ gap: gap.md }}>
      <Words level={2} kind="subheading">
        {t(`help.title.${level}`)}
      </Words>
      <Words tone="soft">{t(`help.about.${topic ?? level}`)}</Words>
      {level === "crisis" ? <HelpLines /> : pointer}
    </Card>
  );
}
