import type { ReactElement } from "react";

import { LinkRow, RowGroup } from "@/components/ui/ListRows";
import { Sheet } from "@/components/ui/Sheet";
import { t } from "@/locales";

import { GUIDES, type Send, startGuide } from "../send";

export function GuidesSheet({ send, onClose }: { send: Send; onClose: () => void }): ReactElement {
  return (
    <Sheet title={t("coach.guides.open")} onClose={onClose}>
      {GUIDES.map(({ title, playbooks }) => (
        <RowGroup key={title} title={title}>
          {playbooks.map((id) => (
            <LinkRow
              key={id}
              label={t(`coach.playbooks.${id}.name`)}
              detail={t(`coach.playbooks.${id}.when`)}
              onPress={() => {
                onClose();
                startGuide(send, id);
              }}
            />
          ))}
        </RowGroup>
      ))}
    </Sheet>
  );
}
