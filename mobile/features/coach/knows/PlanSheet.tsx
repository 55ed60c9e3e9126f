import { type Day, shiftDay } from "@habit-coach/core/day";
import { type Plan, planOfferSchema } from "@habit-coach/core/schemas/records";
import { type ReactElement, useState } from "react";

import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { Words } from "@/components/ui/Words";
import { deleteRecord, saveRecord } from "@/lib/store/write";
import { relativeDate } from "@/lib/text/dates";
import { t } from "@/locales";

import { OutcomeChips } from "../components/OutcomeChips";
import { useDraft } from "../hooks/useDraft";
import { tidyPlan } from "../planParts";
import { EditorButtons } from "./EditorButtons";

const HALVES = ["cue", "action"] as const;
const CHECK_IN_DAYS = [1, 3, 7];

interface PlanSheetProps {
  plan?: Plan;
  today: Day;
  onClose: () => void;
}

export function PlanSheet({ plan, today, onClose }: PlanSheetProps): ReactElement {
  const draft = useDraft(`plan/${plan?.id ?? "new"}`, {
    cue: plan?.cue ?? "",
    action: plan?.action ?? "",
  });
  const [checkOn, setCheckOn] = useState(plan?.checkOn ?? shiftDay(today, 1));
  const [outcome, setOutcome] = useState(plan?.outcome);
  const [tried, setTried] = useState(false);
  const halves = tidyPlan(draft.value);
  const days = new Set(
    [plan?.checkOn ?? [], CHECK_IN_DAYS.map((by) => shiftDay(today, by))].flat(),
  );

  function problemWith(half: (typeof HALVES)[number]): string | undefined {
    if (!halves[half]) return t("coach.knows.plans.blank");
    return planOfferSchema.shape[half].safeParse(halves[half]).error?.issues[0]?.message;
  }

  async function save(): Promise<boolean> {
    setTried(true);
    if (HALVES.some(problemWith)) return false;
    await saveRecord("Plan", { createdOn: today, ...plan, ...halves, checkOn, outcome });
    await draft.discard();
    return true;
  }

  const removal = plan && {
    ...t("coach.knows.plans.confirm", { returnObjects: true }),
    remove: () => Promise.all([deleteRecord("Plan", plan.id), draft.discard()]),
  };
  return (
    <Sheet title={t(plan ? "coach.knows.plans.edit" : "coach.knows.plans.add")} onClose={onClose}>
      {HALVES.map((half) => (
        <Field
          key={half}
          multiline
          label={t(`coach.knows.plans.${half}`)}
          placeholder={t(`coach.knows.plans.${half}Placeholder`)}
          autoCapitalize="none"
          value={draft.value[half]}
          error={tried ? problemWith(half) : null}
          onChangeText={(typed) => draft.change({ [half]: typed })}
          style={{ minHeight: 74 }}
        />
      ))}
      <Column>
        <Words kind="label" tone="soft">
          {t("coach.knows.plans.checkOn")}
        </Words>
        <Row wrap role="radiogroup" aria-label={t("coach.knows.plans.checkOn")}>
          {[...days].sort().map((day) => (
            <Chip
              key={day}
              label={
                day === shiftDay(today, 1)
                  ? t("coach.knows.plans.tomorrow")
                  : relativeDate(day, today)
              }
              selected={day === checkOn}
              onPress={() => setCheckOn(day)}
            />
          ))}
        </Row>
      </Column>
      {plan && (
        <Column>
          <Words kind="label" tone="soft">
            {t("coach.opening.plan.question")}
          </Words>
          <OutcomeChips what={plan.action} outcome={outcome} onChange={setOutcome} />
        </Column>
      )}
      <EditorButtons save={save} removal={removal} onClose={onClose} />
    </Sheet>
  );
}
