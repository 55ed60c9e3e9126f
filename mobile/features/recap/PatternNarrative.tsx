import type { FoundPattern } from "@habit-coach/core/patterns/find";
import { useIsFocused } from "expo-router";
import { type ReactElement, useEffect } from "react";

import { Card } from "@/components/ui/Card";
import { noticeFailure } from "@/components/ui/notice";
import { useAccess } from "@/features/access/useAccess";
import { CitedEntries } from "@/features/coach/components/CitedEntries";
import { CoachText } from "@/features/coach/components/CoachText";
import { WaitingNote } from "@/features/coach/components/WaitingNote";
import { WriterNote } from "@/features/coach/components/WriterNote";
import { useCitedEntries } from "@/features/coach/hooks/useCitedEntries";
import { narrative } from "@/lib/ai/narrative";
import { useWaiting } from "@/lib/ai/progress";
import { enqueue } from "@/lib/ai/queue";
import { useRecords } from "@/lib/store/records";
import { t } from "@/locales";

const SUBJECT = "all";

/** The coach's reading of the patterns. It is asked for again only when they change. */
export function PatternNarrative({
  patterns,
}: {
  patterns: readonly FoundPattern[];
}): ReactElement | null {
  const habits = useRecords("Habit");
  const version = JSON.stringify(patterns.map((one) => [one, habits.get(one.habitId)?.name]));
  const wanted = useAccess().ai && patterns.length > 0;
  const written = narrative.use();
  const ready = written?.version === version;
  const cited = useCitedEntries(written?.citations);
  const waiting = useWaiting("patterns", SUBJECT);
  const focused = useIsFocused();

  useEffect(() => {
    if (wanted && focused && !ready) {
      noticeFailure(enqueue({ kind: "patterns", subject: SUBJECT, version }));
    }
  }, [wanted, focused, ready, version]);

  if (!wanted) return null;
  return (
    <Card eyebrow={t("recap.narrative.title")}>
      {ready ? (
        <>
          <CoachText text={written.text} cited={cited} />
          <CitedEntries entries={cited} />
          <WriterNote writer={written.writer} />
        </>
      ) : (
        <WaitingNote
          waiting={waiting}
          pending={t("recap.narrative.pending")}
          offline={t("recap.narrative.offline")}
          failed={t("recap.narrative.failed")}
        />
      )}
    </Card>
  );
}
