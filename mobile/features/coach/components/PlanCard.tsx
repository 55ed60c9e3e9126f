import { planSentence } from "@habit-coach/core/commitments";
import { type Day, shiftDay } from "@habit-coach/core/day";
import type { CoachMessage, Plan, PlanOffer } from "@habit-coach/core/schemas/records";
import { router } from "expo-router";
import Repeat from "lucide-react-native/icons/repeat";
import Shield from "lucide-react-native/icons/shield";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { noticeFailure } from "@/components/ui/notice";
import { Words } from "@/components/ui/Words";
import { gap, palette, size } from "@/constants/theme";
import { celebrate } from "@/lib/device/haptics";
import { useRecord } from "@/lib/store/records";
import { deleteRecord } from "@/lib/store/write";
import { longDate } from "@/lib/text/dates";
import { t } from "@/locales";

import { commitToPlan, planIdOf, plansSetAside, setPlanAside } from "../actions";
import { nameFromPlan } from "../planParts";
import type { Send } from "../send";
import { FocusSheet } from "./FocusSheet";

interface PlanCardProps {
  message: CoachMessage;
  offer: PlanOffer;
  today: Day;
  /** The conversation has moved on, so the offer is folded away until it is asked for. */
  passed: boolean;
  send: Send;
}

function MakeItLast({ plan }: { plan: PlanOffer }): ReactElement {
  const name = nameFromPlan(plan);
  const [focusing, setFocusing] = useState(false);
  return (
    <Row wrap apart style={styles.more}>
      <Button
        kind="link"
        icon={Repeat}
        label={t("coach.plan.habit")}
        onPress={() => router.push({ pathname: "/habit/edit", params: { name } })}
      />
      <Button
        kind="link"
        icon={Shield}
        label={t("coach.plan.focus")}
        onPress={() => setFocusing(true)}
      />
      {focusing && <FocusSheet plan={plan} onClose={() => setFocusing(false)} />}
    </Row>
  );
}

function statusOf({ outcome, checkOn }: Plan, today: Day): string {
  if (outcome) return t(`coach.outcomes.${outcome}`);
  if (checkOn <= today) return t("coach.plan.due");
  return checkOn === shiftDay(today, 1)
    ? t("coach.plan.checkTomorrow")
    : t("coach.plan.checkOn", { date: longDate(checkOn, today) });
}

/** A plan that the coach offered. Nothing changes until one of its buttons is tapped. */
export function PlanCard({ message, offer, today, passed, send }: PlanCardProps): ReactElement {
  const plan = useRecord("Plan", planIdOf(message));
  const setAside = plansSetAside.use().includes(message.id);
  const commit = (): void => noticeFailure(commitToPlan(message, offer).then(celebrate));

  if (plan) {
    return (
      <Card tone="good" eyebrow={t("coach.plan.committed")} style={!plan.outcome && styles.card}>
        <Words kind="strong">{planSentence(plan)}</Words>
        <Row apart>
          <Words role="status" kind="small" tone="soft" style={styles.shrink}>
            {statusOf(plan, today)}
          </Words>
          {!plan.outcome && (
            <Button
              kind="link"
              tone="text"
              label={t("common.undo")}
              onPress={() => noticeFailure(deleteRecord("Plan", plan.id))}
            />
          )}
        </Row>
        {!plan.outcome && <MakeItLast plan={plan} />}
      </Card>
    );
  }
  if (setAside || passed) {
    return (
      <Card eyebrow={t(setAside ? "coach.plan.setAside" : "coach.plan.earlier")}>
        <Row gap="md">
          <Words kind="small" tone="soft" style={styles.grow}>
            {planSentence(offer)}
          </Words>
          <Button kind="link" label={t("coach.plan.takeUp")} onPress={commit} />
        </Row>
      </Card>
    );
  }
  return (
    <Card tone="insight" eyebrow={t("coach.plan.eyebrow")} style={styles.card}>
      <Words kind="subheading">{planSentence(offer)}</Words>
      <Button label={t("coach.plan.commit")} onPress={commit} style={styles.commit} />
      <Row wrap>
        <Chip
          label={t("coach.plan.smaller")}
          onPress={() => send(t("coach.plan.smaller"))}
          style={styles.choice}
        />
        <Chip
          label={t("coach.plan.notNow")}
          onPress={() => noticeFailure(setPlanAside(message))}
          style={styles.choice}
        />
      </Row>
      <MakeItLast plan={offer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: gap.xs },
  commit: { minHeight: size.target + gap.xs, marginTop: gap.xs },
  choice: { flexGrow: 1 },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  more: { rowGap: 0, borderTopWidth: 1, borderTopColor: palette.veilLine, marginTop: gap.xs },
});
