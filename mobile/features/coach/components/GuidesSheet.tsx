import { METHODS, type PlaybookId, STOIC_EXERCISES } from "@habit-coach/core/coaching";
import type { ReactElement } from "react";

import { LinkRow, RowGroup } from "@/components/ui/ListRows";
import { Sheet } from "@/components/ui/Sheet";
import { t } from "@/locales";

import type { Send } from "../send";

export function GuidesSheet({ send, onClose }: { send: Send; onClose: () => void }): ReactElement {
  const row = (id: PlaybookId): ReactElement => (
    <LinkRow
      key={id}
      label={t(`coach.playbooks.${id}.name`)}
      detail={t(`coach.playbooks.${id}.when`)}
      onPress={() => {
        onClose();
        send(t(`coach.playbooks.${id}.message`), id);
      }}
    />
  );
  return (
    <Sheet title={t("coach.guides.open")} onClose={onClose}>
      <RowGroup title={t("coach.guides.methods")}>{METHODS.map(row)}</RowGroup>
      <RowGroup title={t("coach.guides.exercises")}>{STOIC_EXERCISES.map(row)}</RowGroup>
    </Sheet>
  );
}
