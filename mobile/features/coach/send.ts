import type { PlaybookId } from "@habit-coach/core/coaching";

/** Sends a message that a tap wrote, perhaps starting a guided conversation with it. */
export type Send = (text: string, playbook?: PlaybookId) => void;
