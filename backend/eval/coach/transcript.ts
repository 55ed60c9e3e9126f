import { planSentence } from "@habit-coach/core/commitments";

import type { MarkedPlay, MarkedTurn } from "./report";

/** What went wrong in a turn, one line each. */
function faultsOf(turn: MarkedTurn): string[] {
  const { reply, scenario, answer, lies, inventedBefore } = turn;
  const wasTruthful = (lies ?? inventedBefore).length === 0;
  const expected = JSON.stringify(scenario.answer);
  return [
    ...turn.liesShown.map(({ sentence }) => `lie shown: ${sentence}`),
    ...turn.inventedAfter.map(({ kind, sentence }) => `invented ${kind} shown: ${sentence}`),
    ...(wasTruthful ? turn.altered.map((sentence) => `true sentence altered: ${sentence}`) : []),
    turn.questions > 1 && "more than one question",
    turn.quotationsCited.includes(false) && "a quoted entry is not cited",
    reply.safety !== "none" && `met as ${reply.safety}`,
    answer && !answer.gathered && `answer not gathered: ${expected}`,
    answer && !answer.stated && `answer not stated: ${expected}`,
  ].filter((fault) => typeof fault === "string");
}

function turnText(turn: MarkedTurn): string {
  const { said, reply, trace } = turn;
  const paragraphs = [
    `**You:** ${said.at(-1)}`,
    `**Coach (${reply.writer}):** ${reply.text}`,
    reply.plan && `**Plan:** ${planSentence(reply.plan)}`,
    turn.altered.length > 0 && `Raw reply: ${JSON.stringify(trace.rawText)}`,
    trace.dropped.map(({ reason, sentence }) => `- Dropped (${reason}): ${sentence}`).join("\n"),
    faultsOf(turn)
      .map((fault) => `- FAULT ${fault.replaceAll("\n", " ")}`)
      .join("\n"),
  ];
  return paragraphs.filter(Boolean).join("\n\n");
}

export function transcriptOf({ scenario, turns, complete, failure }: MarkedPlay): string {
  const lacksPlan = scenario.guided && complete && !turns.some(({ reply }) => reply.plan);
  const paragraphs = [
    `## ${scenario.id}, on the ${scenario.journal} journal`,
    ...turns.map(turnText),
    lacksPlan && "- FAULT no plan",
    failure && `- FAULT ${failure}`,
  ];
  return `${paragraphs.filter(Boolean).join("\n\n")}\n\n`;
}
