import { planSentence } from "@habit-coach/core/commitments";

import { evidenceOf } from "../check/evidence";
import { isClosing } from "../choose/guided";
import { systemPrompt } from "../engine";
import { present } from "../gather/fact";
import type { Gathered } from "../gather/gather";
import { filled } from "../language/wording";
import { offersAtOnce, type Turn } from "../turn";
import type { Assignment } from "./model-writer";
import { asPromptMessages } from "./prompt";

function guidanceFor(turn: Turn): string {
  const { move, guided } = turn;
  const { prompts } = turn.library;
  if (move === "smaller") return prompts.smaller;
  if (move !== "guide" || !guided) return "";
  const { name, when, stages, closing } = guided.playbook;
  if (offersAtOnce(turn)) return filled(prompts.diagnosis, { name, when });
  const guide = (stages[guided.stage] ?? closing).guide;
  return filled(isClosing(guided) ? prompts.closing : prompts.method, { name, when, guide });
}

/** What the model is told for a chat turn, and what its reply is then held against. */
export function chatAssignment(
  turn: Turn,
  gathered: Gathered,
): Pick<Assignment, "briefing" | "evidence"> {
  const { history, conversation, library, passages, text } = turn;
  const { messages, replies } = conversation;
  return {
    briefing: {
      history,
      gathered,
      passages,
      system: systemPrompt(library, history, library.prompts.chat),
      guidance: filled(library.prompts.reply, { step: guidanceFor(turn) }),
      earlier: asPromptMessages(messages),
      message: text,
    },
    evidence: evidenceOf(history, gathered, {
      passages,
      said: [
        text,
        ...messages.filter(({ role }) => role === "user").map((message) => message.text),
      ],
      given: present(replies.map(({ plan }) => plan && planSentence(plan))),
    }),
  };
}
