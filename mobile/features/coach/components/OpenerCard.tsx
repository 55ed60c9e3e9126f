import type { Opener } from "@habit-coach/core/accountability/opening";
import type { Outcome, PlaybookId } from "@habit-coach/core/coaching";
import { planSentence } from "@habit-coach/core/commitments";
import type { Day } from "@habit-coach/core/day";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { noticeFailure } from "@/components/ui/notice";
import { Words } from "@/components/ui/Words";
import { useRecord } from "@/lib/store/records";
import { shortDate } from "@/lib/text/dates";
import { t } from "@/locales";

import { answerPlan } from "../actions";
import { asSentence } from "../paragraphs";
import type { Send } from "../send";
import { OutcomeChips } from "./OutcomeChips";

const AFTER_A_PLAN: Record<Outcome, PlaybookId | undefined> = {
  kept: undefined,
  partly: "if-then",
  missed: "lapse-recovery",
};

interface Shared {
  today: Day;
  send: Send;
}

interface Move {
  label: string;
  message: string;
  playbook?: PlaybookId;
}

function Moves({ moves, send }: { moves: Move[]; send: Send }): ReactElement {
  return (
    <Row wrap>
      {moves.map(({ label, message, playbook }) => (
        <Chip key={label} insight label={label} onPress={() => send(message, playbook)} />
      ))}
    </Row>
  );
}

function PlanCheck({ id, today, send }: Shared & { id: string }): ReactElement | null {
  const plan = useRecord("Plan", id);
  if (!plan) return null;
  const { outcome } = plan;
  const sentence = planSentence(plan);
  const eyebrow = t("coach.opening.plan.eyebrow", { date: shortDate(plan.createdOn, today) });
  return (
    <Card tone="insight" eyebrow={eyebrow} style={{ gap: 12 }}>
      <Words kind="strong">{sentence}</Words>
      <Words role="status" kind="small" tone="soft">
        {t(
          `coach.opening.plan.${outcome ?? (plan.checkOn === today ? "questionToday" : "question")}`,
        )}
      </Words>
      <OutcomeChips
        what={sentence}
        outcome={outcome}
        onChange={(chosen) => noticeFailure(answerPlan(plan, chosen))}
      />
      {outcome && (
        <Moves
          send={send}
          moves={[
            {
              label: t(`coach.opening.plan.next.${outcome}`),
              message: t(`coach.opening.plan.message.${outcome}`, { plan: sentence }),
              playbook: AFTER_A_PLAN[outcome],
            },
          ]}
        />
      )}
    </Card>
  );
}

function wordingOf(
  opener: Exclude<Opener, { kind: "plan" }>,
  today: Day,
): { eyebrow: string; quote: string; body?: string; moves: Move[] } {
  const commitment = opener.kind === "unkept" ? opener.commitments.at(-1)! : opener.commitment;
  const quote = commitment.goal;
  const goal = asSentence(quote);
  if (opener.kind === "goal") {
    const say = t("coach.opening.goal", { returnObjects: true });
    const message = (key: "planMessage" | "rehearseMessage"): string =>
      t(`coach.opening.goal.${key}`, { goal });
    return {
      eyebrow: commitment.dueOn === today ? say.today : say.tomorrow,
      quote,
      moves: [
        { label: say.plan, message: message("planMessage"), playbook: "if-then" },
        { label: say.rehearse, message: message("rehearseMessage"), playbook: "rehearse-obstacle" },
      ],
    };
  }
  if (opener.kind === "unkept") {
    const date = shortDate(opener.commitments[0]!.setOn, today);
    const message = t("coach.opening.unkept.message", { goal });
    return {
      eyebrow: t("coach.opening.unkept.eyebrow"),
      quote,
      body: t("coach.opening.unkept.body", { count: opener.commitments.length, date }),
      moves: [{ label: t("coach.opening.unkept.action"), message, playbook: "woop" }],
    };
  }
  const facts = { goal, habit: opener.habit.name, setOn: shortDate(commitment.setOn, today) };
  const message = t("coach.opening.gap.message", facts);
  return {
    eyebrow: t("coach.opening.gap.eyebrow"),
    quote,
    body: t(`coach.opening.gap.${opener.habit.kind}`, facts),
    moves: [{ label: t("coach.opening.gap.action"), message, playbook: "lapse-recovery" }],
  };
}

export function OpenerCard({ opener, today, send }: Shared & { opener: Opener }): ReactElement {
  if (opener.kind === "plan") return <PlanCheck id={opener.plan.id} today={today} send={send} />;
  const { eyebrow, quote, body, moves } = wordingOf(opener, today);
  return (
    <Card eyebrow={eyebrow} style={{ gap: 12 }}>
      <Words kind="strong" numberOfLines={4}>
        “{quote}”
      </Words>
      {body && (
        <Words kind="small" tone="soft">
          {body}
        </Words>
      )}
      <Moves moves={moves} send={send} />
    </Card>
  );
}
