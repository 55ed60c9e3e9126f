import { type Commitment, commitmentsOf, tallyOutcomes } from "@habit-coach/core/commitments";
import type { Day } from "@habit-coach/core/day";
import { type ReactElement, useMemo, useState } from "react";

import { Button } from "@/components/ui/Button";
import { noticeFailure } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/Sheet";
import { Words } from "@/components/ui/Words";
import { useRecord, useRecords } from "@/lib/store/records";
import { openEntry } from "@/features/reflection/navigation";
import { shortDate } from "@/lib/text/dates";
import { t } from "@/locales";

import { answerGoal } from "../actions";
import { OutcomeChips } from "../components/OutcomeChips";
import { KnownRow } from "./KnownRow";
import { Section } from "./Section";

interface GoalSheetProps {
  commitment: Commitment;
  today: Day;
  onClose: () => void;
}

function GoalSheet({ commitment, today, onClose }: GoalSheetProps): ReactElement {
  const { goal, setOn, dueOn } = commitment;
  const nightAfter = useRecord("Reflection", dueOn);
  return (
    <Sheet
      title={t("coach.knows.goals.sheet", { date: shortDate(setOn, today) })}
      onClose={onClose}
    >
      <Words kind="reading">{goal}</Words>
      {nightAfter ? (
        <OutcomeChips
          what={goal}
          outcome={nightAfter.goalOutcome}
          onChange={(outcome) => noticeFailure(answerGoal(nightAfter, outcome))}
        />
      ) : (
        <Words kind="small" tone="soft">
          {t("coach.knows.goals.answerLater", { date: shortDate(dueOn, today) })}
        </Words>
      )}
      <Button
        kind="plain"
        label={t("coach.knows.goals.open")}
        onPress={() => {
          onClose();
          openEntry(setOn);
        }}
      />
    </Sheet>
  );
}

export function Goals({ today }: { today: Day }): ReactElement {
  const reflections = useRecords("Reflection");
  const commitments = useMemo(() => commitmentsOf(reflections.values()).reverse(), [reflections]);
  const [open, setOpen] = useState<Commitment>();
  return (
    <>
      <Section
        title={t("coach.knows.goals.title")}
        empty={t("coach.knows.goals.empty")}
        tally={tallyOutcomes(commitments)}
        items={commitments}
        row={(commitment) => (
          <KnownRow
            key={commitment.setOn}
            text={commitment.goal}
            detail={t("coach.knows.goals.setOn", { date: shortDate(commitment.setOn, today) })}
            outcome={commitment.outcome}
            onPress={() => setOpen(commitment)}
          />
        )}
      />
      {open && <GoalSheet commitment={open} today={today} onClose={() => setOpen(undefined)} />}
    </>
  );
}
