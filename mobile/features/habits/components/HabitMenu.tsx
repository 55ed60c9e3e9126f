import { countLogs } from "@habit-coach/core/habits/stats";
import type { Habit } from "@habit-coach/core/schemas/records";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { LinkRow, RowGroup } from "@/components/ui/ListRows";
import { noticeFailure } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/Sheet";
import { Words } from "@/components/ui/Words";
import { useTrack } from "@/lib/store/records";
import { t } from "@/locales";

import { deleteHabit, setArchived } from "../actions";

interface HabitMenuProps {
  habit: Habit;
  onClose: () => void;
  onDeleted?: () => void;
}

export function HabitMenu({ habit, onClose, onDeleted }: HabitMenuProps): ReactElement {
  // Asked in this same sheet: iOS will not present a modal while another is closing.
  const [deleting, setDeleting] = useState(false);
  const track = useTrack(habit.id);

  function closeAnd(act: () => void): () => void {
    return () => {
      onClose();
      act();
    };
  }

  return (
    <Sheet
      title={deleting ? t("habits.delete.title", { name: habit.name }) : habit.name}
      onClose={onClose}
    >
      {deleting ? (
        <>
          <Words tone="soft">
            {t("habits.delete.body", { count: track ? countLogs(track) : 0 })}
          </Words>
          <Column>
            <Button
              kind="danger"
              label={t("common.delete")}
              onPress={closeAnd(() => noticeFailure(deleteHabit(habit).then(onDeleted)))}
            />
            <Button kind="plain" label={t("common.cancel")} onPress={onClose} />
          </Column>
        </>
      ) : (
        <RowGroup>
          <LinkRow
            label={t("common.edit")}
            onPress={closeAnd(() =>
              router.push({ pathname: "/habit/edit", params: { id: habit.id } }),
            )}
          />
          <LinkRow
            label={t(habit.archived ? "habits.restore" : "habits.archive")}
            onPress={closeAnd(() => noticeFailure(setArchived(habit, !habit.archived)))}
          />
          <LinkRow label={t("common.delete")} tone="danger" onPress={() => setDeleting(true)} />
        </RowGroup>
      )}
    </Sheet>
  );
}
