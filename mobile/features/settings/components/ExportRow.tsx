import { type ReactElement, useState } from "react";

import { LinkRow } from "@/components/ui/ListRows";
import { t } from "@/locales";

import { exportJournal } from "../exportJournal";

export function ExportRow(): ReactElement {
  const [working, setWorking] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function run(): Promise<void> {
    if (working) return;
    setWorking(true);
    try {
      const { photosMissing: count } = await exportJournal();
      setProblem(count > 0 ? t("settings.export.photosMissing", { count }) : undefined);
    } catch {
      setProblem(t("settings.export.failed"));
    }
    setWorking(false);
  }

  const detail = working ? t("settings.export.working") : (problem ?? t("settings.export.detail"));
  return <LinkRow label={t("settings.export.label")} detail={detail} onPress={run} />;
}
