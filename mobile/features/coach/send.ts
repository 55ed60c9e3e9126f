import { METHODS, type PlaybookId, STOIC_EXERCISES } from "@habit-coach/core/coaching";

import { t } from "@/locales";

/** Sends a message that a tap wrote, perhaps starting a guided conversation with it. */
export type Send = (text: string, playbook?: PlaybookId) => void;

export const GUIDES: { title: string; playbooks: readonly PlaybookId[] }[] = [
  { title: t("coach.guides.methods"), playbooks: METHODS },
  { title: t("coach.guides.exercises"), playbooks: STOIC_EXERCISES },
];

export function startGuide(send: Send, playbook: PlaybookId): void {
  send(t(`coach.playbooks.${playbook}.message`), playbook);
}
