import { contentWords, wordsOf } from "@habit-coach/core/words";

import { isAsked } from "../../gather/question-forms";
import { saidBack } from "../../language/answers/second-person";
import { nounOf } from "../../language/habit-wording";
import { soundsHard } from "../../language/mood";
import { plainVerb } from "../../language/verbs";
import type { Turn } from "../../turn";
import { adviseOnSubject } from "./advice";
import type { Composer } from "./composer";
import { showRecord } from "./exhibits";
import { prescribe, sympathise } from "./guidance";
import { relatedExcerpts } from "./related";

/** The answer to either is taken as the step of an if-then plan. */
export const INVITATIONS = [
  "Tell me more if you like, or is there one small thing you could do about it?",
  "What is one small thing you could do about it?",
] as const;

const OPEN_QUESTION = "Which part of that is most on your mind?";

/** A remark that asks for nothing, and that no method fits. */
export function listen(turn: Turn, out: Composer): void {
  const { focus, obstacle, isSureOfObstacle, text } = turn;
  if (focus) {
    sympathise(turn, out);
    showRecord(turn, out, focus);
    if (obstacle) return prescribe(turn, out, focus);
    return out.insist(`Shall we make a plan for ${nounOf(focus)}?`);
  }
  if (
    obstacle &&
    isSureOfObstacle &&
    !obstacle.excuses &&
    !isAsked(text) &&
    !/\bbut\b/i.test(text)
  ) {
    sympathise(turn, out);
    out.quote(relatedExcerpts(turn));
    out.say(...obstacle.advice);
    return out.insist(INVITATIONS[1]);
  }
  if (obstacle && (isSureOfObstacle || obstacle.excuses)) {
    sympathise(turn, out);
    return adviseOnSubject(turn, out);
  }
  if (isAsked(text)) {
    out.quote(relatedExcerpts(turn));
    return out.insist(
      "I can't answer that one well. I can look up a date, a count or a period in your journal, or help you plan a step. Which would help?",
      "I didn't follow that. Could you put it another way?",
    );
  }
  const words = wordsOf(text);
  if (contentWords(text).length === words.length && !words.some(plainVerb) && !soundsHard(text)) {
    const isForeign = /[^\p{ASCII}\P{L}]/u.test(text);
    return out.insist(
      `I didn't quite follow that.${isForeign ? " With no model set, I read only English." : ""} Could you tell me a little more?`,
      "Tell me more, in a sentence or two.",
    );
  }
  const echo = saidBack(text);
  if (!sympathise(turn, out))
    out.insist(...(echo ? [`So ${echo}.`] : ["I'm listening.", "Go on."]));
  out.quote(relatedExcerpts(turn));
  const askedBefore = turn.conversation.lastReply?.text.endsWith(OPEN_QUESTION);
  out.insist(...(obstacle || soundsHard(text) || askedBefore ? INVITATIONS : [OPEN_QUESTION]));
}
