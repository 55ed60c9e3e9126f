import { openingFor } from "@habit-coach/core/accountability/opening";
import type { SafetyLevel } from "@habit-coach/core/coaching";
import type { Day } from "@habit-coach/core/day";
import { type ReactElement, useMemo } from "react";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { HelpLines } from "@/features/help/HelpLines";
import { useRecords, useTracks } from "@/lib/store/records";
import { shortDate } from "@/lib/text/dates";
import { t } from "@/locales";

import type { Send } from "../send";
import { GuideChips } from "./GuideChips";
import { OpenerCard } from "./OpenerCard";
import { Suggestions } from "./Suggestions";

interface OpeningProps {
  today: Day;
  safety: SafetyLevel;
  /** There has been no conversation yet. */
  first: boolean;
  /** A plan answered since then stays on show, so that its answer can be changed or talked over. */
  arrivedAt: number;
  send: Send;
}

function Support({ send }: { send: Send }): ReactElement {
  return (
    <>
      <Words level={2} kind="heading">
        {t("coach.opening.support")}
      </Words>
      <Words tone="soft">{t("coach.opening.supportBody")}</Words>
      <Card tone="insight">
        <HelpLines />
      </Card>
      <Suggestions messages={[[t("coach.opening.supportStarter")]]} send={send} />
    </>
  );
}

/** What the coach has to say before the user has said anything. */
export function Opening(props: OpeningProps): ReactElement {
  const { today, safety, first, arrivedAt, send } = props;
  const reflections = useRecords("Reflection");
  const tracks = useTracks();
  const allPlans = useRecords("Plan");
  const { openers, starters } = useMemo(() => {
    const plans = Array.from(allPlans.values(), (plan) =>
      Date.parse(plan.updatedAt ?? "") >= arrivedAt ? { ...plan, outcome: null } : plan,
    );
    return openingFor({ reflections, tracks, plans, safety, today });
  }, [reflections, tracks, allPlans, safety, today, arrivedAt]);

  if (safety === "crisis") return <Support send={send} />;
  const asking = openers[0]?.kind === "plan";
  const messages = starters.map(({ kind, playbook, date, ...facts }): Parameters<Send> => {
    const text = t(`coach.starters.${kind}`, { ...facts, date: date && shortDate(date, today) });
    return [text, playbook];
  });
  return (
    <>
      <Column>
        <Words level={2} kind="heading">
          {t(asking ? "coach.opening.due" : first ? "coach.opening.first" : "coach.opening.open")}
        </Words>
        {first && !asking && <Words tone="soft">{t("coach.opening.firstBody")}</Words>}
      </Column>
      {openers.map((opener) => (
        <OpenerCard
          key={opener.kind === "plan" ? opener.plan.id : opener.kind}
          opener={opener}
          today={today}
          send={send}
        />
      ))}
      <Suggestions
        messages={safety === "care" ? [[t("coach.opening.supportStarter")]] : messages}
        send={send}
      />
      {safety === "none" && <GuideChips send={send} />}
    </>
  );
}
