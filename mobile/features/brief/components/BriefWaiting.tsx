import type { Day } from "@habit-coach/core/day";
import type { ReactElement } from "react";

import { WaitingNote } from "@/features/coach/components/WaitingNote";
import { useWaiting } from "@/lib/ai/progress";
import { Card } from "@/components/ui/Card";
import { t } from "@/locales";

export function BriefWaiting({ date, title }: { date: Day; title: string }): ReactElement {
  const waiting = useWaiting("brief", date);
  const status = t(waiting.status === "failed" ? "brief.status.failed" : "brief.status.pending");
  return (
    <Card tone="insight" eyebrow={`${title} · ${status}`}>
      <WaitingNote
        waiting={waiting}
        pending={t("brief.pending")}
        offline={t("brief.offline")}
        failed={t("brief.failed")}
      />
    </Card>
  );
}
