import type { Passage } from "@habit-coach/core/passages";

import type { Choice } from "./choose/choose";
import type { Conversation } from "./conversation";
import { weakWeekday } from "./gather/diagnosis";
import type { Fact } from "./gather/fact";
import type { Found } from "./gather/gather";
import { missesIn, recentDays } from "./gather/habit-days";
import type { Question } from "./gather/question";
import type { History } from "./history";
import type { Library } from "./library";

/** All that has been gathered and chosen for one chat reply. Both writers start from it. */
export interface Turn extends Choice {
  /** The user's message, as typed. */
  text: string;
  history: History;
  conversation: Conversation;
  /** The message, respelled. */
  meant: string;
  question: Question;
  /** The question before this message. */
  previous: Question | undefined;
  /** For each question about the past, the facts that answer it. */
  answers: Fact[][];
  found: Found;
  passages: Passage[];
  library: Library;
}

/** Whether the record shows the trouble well enough to skip the questions and offer a plan. */
export function offersAtOnce({ guided, focus, history }: Turn): boolean {
  if (!guided?.isNew || !guided.playbook.offersEarly || !focus || guided.answers.action)
    return false;
  return guided.playbook.id === "lapse-recovery"
    ? Boolean(weakWeekday(focus, history.today))
    : missesIn(recentDays(focus, history.today)).length > 0;
}
