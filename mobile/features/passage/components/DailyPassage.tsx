import type { Day } from "@habit-coach/core/day";
import { withholdsPassage } from "@habit-coach/core/safety/recent";
import { type ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Words } from "@/components/ui/Words";
import { SupportCard } from "@/features/help/SupportCard";
import { useRecentRisk } from "@/features/help/useRecentRisk";
import { useRecord } from "@/lib/store/records";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { NoteBox } from "./NoteBox";
import { PassageQuote } from "./PassageQuote";
import { WithPassages } from "./WithPassages";

interface DailyPassageProps {
  date: Day;
  eyebrow?: string;
  /** Set where the screen already leads with support. */
  supportShown?: boolean;
  onNoteDeleted?: () => void;
}

/** A day's passage over its journal box. Where support takes its place, one's own note stays. */
export function DailyPassage({
  date,
  eyebrow,
  supportShown,
  onNoteDeleted,
}: DailyPassageProps): ReactElement {
  const today = useToday();
  const note = useRecord("PassageNote", date);
  const risk = useRecentRisk();
  return (
    <WithPassages>
      {({ dailyPassage, passageById }) => {
        const passage = (note && passageById(note.passageId)) ?? dailyPassage(date);
        const withheld = withholdsPassage(risk, passage);
        return (
          <>
            {withheld ? (
              !supportShown && <SupportCard risk={risk} />
            ) : (
              <Card tone="insight" eyebrow={eyebrow}>
                <PassageQuote passage={passage} />
              </Card>
            )}
            {date <= today && (note || !withheld) && (
              <NoteBox
                key={date}
                date={date}
                passageId={note?.passageId ?? passage.id}
                question={withheld ? undefined : passage.question}
                onDeleted={onNoteDeleted}
              />
            )}
            {date > today && !withheld && (
              <Words kind="small" tone="muted">
                {t("passage.inTheMorning")}
              </Words>
            )}
          </>
        );
      }}
    </WithPassages>
  );
}
