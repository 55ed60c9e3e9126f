import type { Conversation } from "../conversation";
import type { History } from "../history";

/** Asked after good news. The answer is no new subject. */
export const WHAT_WORKED = [
  "What made it work this time that you could repeat?",
  "Which part of it do you want to keep?",
] as const;

export const askedWhatWorked = ({ lastReply }: Conversation, { today }: History): boolean =>
  lastReply?.date === today && WHAT_WORKED.some((question) => lastReply.text.endsWith(question));

export const hasCommitted = ({ lastReply }: Conversation, { journal }: History): boolean =>
  lastReply !== undefined && journal.plans.some(({ messageId }) => messageId === lastReply.id);
