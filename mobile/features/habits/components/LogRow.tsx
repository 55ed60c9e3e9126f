import type { Day } from "@habit-coach/core/day";
import { termsOn } from "@habit-coach/core/habits/terms";
import type { Track } from "@habit-coach/core/habits/track";
import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/Flex";
import { noticeFailure } from "@/components/ui/notice";
import { RoundButton } from "@/components/ui/RoundButton";
import { Touch } from "@/components/ui/Touch";
import { Words } from "@/components/ui/Words";
import { corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";

import { addToCount, setSlipped } from "../actions";

interface LogRowProps {
  track: Track;
  day: Day;
  title: string;
  detail?: string;
}

function Labelled({
  title,
  details,
  children,
}: {
  title: string;
  details: unknown[];
  children: ReactNode;
}): ReactElement {
  const detail = details.filter(Boolean).join(" · ");
  return (
    <>
      {children}
      <Column grow gap="none">
        <Words kind="strong">{title}</Words>
        {detail !== "" && (
          <Words kind="caption" tone="muted">
            {detail}
          </Words>
        )}
      </Column>
    </>
  );
}

function DoRow({ track: { habit, logs }, day, title, detail }: LogRowProps): ReactElement {
  const count = logs.get(day)?.count ?? 0;
  const target = termsOn(habit, day).targetCount;
  const done = count >= target;
  const add = (step: number): void => noticeFailure(addToCount(habit.id, day, step));
  return (
    <Row gap="none" style={styles.row}>
      <Touch
        role="checkbox"
        aria-checked={done || (count > 0 && "mixed")}
        onPress={() => add(done ? target - 1 - count : 1)}
        style={styles.main}
      >
        <Labelled
          title={title}
          details={[target > 1 && t("habits.countOf", { count, target }), detail]}
        >
          <View style={[styles.mark, styles.ring, count > 0 && styles.begun, done && styles.done]}>
            {done && <Check size={18} strokeWidth={3} color={palette.onAction} />}
          </View>
        </Labelled>
      </Touch>
      {count > 0 && target > 1 && (
        <RoundButton
          kind="bare"
          icon={Undo2}
          label={t("habits.undoOne", { name: title })}
          onPress={() => add(-1)}
        />
      )}
    </Row>
  );
}

function DontRow({ track: { habit, logs }, day, title, detail }: LogRowProps): ReactElement {
  const slipped = logs.get(day)?.slipped ?? false;
  return (
    <Row gap="none" style={styles.row}>
      <View style={styles.main}>
        <Labelled title={title} details={[slipped && t("habits.slipped"), detail]}>
          <View style={styles.mark}>
            <Ban size={26} strokeWidth={1.6} color={slipped ? palette.danger : palette.muted} />
          </View>
        </Labelled>
      </View>
      <Chip
        label={t(slipped ? "common.undo" : "habits.slipped")}
        aria-label={t(slipped ? "habits.undoSlip" : "habits.markSlipped", { name: title })}
        onPress={() => noticeFailure(setSlipped(habit.id, day, !slipped))}
      />
    </Row>
  );
}

/** One habit on one day, loggable in place. */
export function LogRow(props: LogRowProps): ReactElement {
  return props.track.habit.kind === "do" ? <DoRow {...props} /> : <DontRow {...props} />;
}

const styles = StyleSheet.create({
  row: {
    paddingRight: gap.sm,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 62,
    paddingLeft: gap.md,
    paddingRight: gap.sm,
    paddingVertical: gap.sm,
  },
  mark: { width: 28, height: 28, alignItems: "center", justifyContent: "center" },
  ring: { borderRadius: corner.pill, borderWidth: 2, borderColor: palette.outline },
  begun: { borderColor: palette.action, backgroundColor: palette.actionFill },
  done: { backgroundColor: palette.action },
});
