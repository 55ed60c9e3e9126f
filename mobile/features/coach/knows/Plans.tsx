import { planSentence, tallyOutcomes } from "@habit-coach/core/commitments";
import type { Day } from "@habit-coach/core/day";
import type { Plan } from "@habit-coach/core/schemas/records";
import { type ReactElement, useState } from "react";

import { useRecords } from "@/lib/store/records";
import { shortDate } from "@/lib/text/dates";
import { t } from "@/locales";

import { KnownRow } from "./KnownRow";
import { PlanSheet } from "./PlanSheet";
import { Section } from "./Section";

function openThenLatest(a: Plan, b: Plan): number {
  return Number(!!a.outcome) - Number(!!b.outcome) || (a.checkOn < b.checkOn ? 1 : -1);
}

export function Plans({ today }: { today: Day }): ReactElement {
  const plans = [...useRecords("Plan").values()].sort(openThenLatest);
  const [open, setOpen] = useState<{ plan?: Plan }>();
  return (
    <>
      <Section
        title={t("coach.knows.plans.title")}
        empty={t("coach.knows.plans.empty")}
        tally={tallyOutcomes(plans)}
        add={{ label: t("coach.knows.plans.add"), onPress: () => setOpen({}) }}
        items={plans}
        row={(plan) => (
          <KnownRow
            key={plan.id}
            text={planSentence(plan)}
            detail={t(plan.outcome ? "coach.knows.plans.made" : "coach.knows.plans.due", {
              date: shortDate(plan.outcome ? plan.createdOn : plan.checkOn, today),
            })}
            outcome={plan.outcome}
            onPress={() => setOpen({ plan })}
          />
        )}
      />
      {open && <PlanSheet plan={open.plan} today={today} onClose={() => setOpen(undefined)} />}
    </>
  );
}
