import { planSentence } from "@habit-coach/core/commitments";

import type { Move } from "../../choose/choose";
import { hasCommitted } from "../../choose/last-reply";
import type { Draft } from "../../draft";
import { duePlanFacts, openGoal } from "../../gather/commitment-facts";
import { excerptOf } from "../../language/excerpt";
import { withNames } from "../../language/names";
import { sayDay, WEEKDAYS, weekdaysIn } from "../../language/wording";
import type { Library } from "../../library";
import type { Turn } from "../../turn";
import { advise } from "./advice";
import { CHAT_EVIDENCE_WORDS, type Composer, createComposer } from "./composer";
import { followUp } from "./follow-up";
import { guide } from "./guidance";
import { listen } from "./listening";
import * as overviews from "./overviews";
import { answerPast } from "./past";
import * as reactions from "./reactions";
import { relatedExcerpts } from "./related";
import { revise, shrink } from "./revision";

function greet({ history, guided }: Turn, out: Composer): void {
  out.insist("Hello.", "Hello again.");
  const stage = guided?.playbook.stages[guided.stage];
  if (stage) return out.insist(`We were in the middle of something. ${stage.ask[0]}`);
  if (out.mention(duePlanFacts(history).at(-1))) return out.insist("How did it go?");
  if (out.quote([openGoal(history)]))
    return out.insist("Would you like a plan for that, or is something else on your mind?");
  const latest = history.entries.at(-1);
  if (latest) out.quote([excerptOf(latest)]);
  else
    out.say(
      "Once you have written a reflection or two I can show you what your days have in common.",
    );
  out.insist("What would you like to work on?", "What is on your mind?");
}

function accept(turn: Turn, out: Composer): void {
  const { lastReply } = turn.conversation;
  if (hasCommitted(turn.conversation, turn.history))
    return out.insist("Good. It is on your record, and I'll ask how it went.");
  if (!lastReply?.plan) {
    if (lastReply?.text.endsWith("?")) return advise(turn, out);
    return out.insist(
      "I'm here when you want to pick something up.",
      "Say the word when you want to go on.",
    );
  }
  const [weekday] = weekdaysIn(lastReply.plan.cue);
  out.draft.plan = lastReply.plan;
  out.insist(
    `Good. Tap Commit to make it yours, and I'll ask about it ${weekday === undefined ? "tomorrow" : `on ${WEEKDAYS[weekday]}`}.`,
    "Agreed. It counts from the moment you tap Commit.",
  );
}

function decline({ conversation: { lastReply } }: Turn, out: Composer): void {
  if (!lastReply?.plan)
    return out.insist(
      "Fair enough. What would be more useful?",
      "Understood. Tell me when there is something you want to look at.",
    );
  out.draft.plan = lastReply.plan;
  out.insist(
    "Better to say so now than to miss it later. Which time or step would suit you?",
    "Then it isn't the right plan yet. What would you change?",
  );
}

function thank({ conversation, history }: Turn, out: Composer): void {
  out.insist("You're welcome.", "Any time.", "Glad to help.");
  const plan = conversation.replies.slice(-2).findLast((reply) => reply.plan)?.plan;
  if (plan) out.say(`Take this with you: ${planSentence(plan)}`);
  else if (!history.entryOn.has(history.today))
    out.say("Tonight's reflection is the place to note how the day went.");
}

function offerPassage(turn: Turn, out: Composer): void {
  const passage = turn.passages.find(out.passage);
  if (!passage) return out.insist("I'll leave the philosophy aside for now. What is on your mind?");
  const goal = openGoal(turn.history);
  const isGeneral = turn.question.terms.every((term) =>
    /^(?:stoic|marcus|aurelius|seneca|epictetus|inspir|wisdom|need|share|passage)/.test(term),
  );
  if (!isGeneral) out.quote(relatedExcerpts(turn));
  else if (goal && turn.themes.length === 0) {
    out.mention({
      text: `Hold it beside your goal of ${sayDay(goal.entry.date, turn.history.today)}, "${goal.text}".`,
      entries: [goal.entry],
    });
  }
  if (turn.obstacle) out.say(...turn.obstacle.advice);
  out.insist(passage.question);
}

const WRITERS: Record<
  Exclude<Move, keyof Library["replies"]>,
  (turn: Turn, out: Composer) => void
> = {
  greeting: greet,
  thanks: thank,
  accept,
  decline,
  unsure: (turn, out) =>
    turn.conversation.lastReply?.plan ? shrink(turn, out) : advise(turn, out),
  smaller: shrink,
  explain: reactions.explain,
  past: answerPast,
  progress: overviews.describeProgress,
  patterns: (turn, out) => overviews.describePatterns({ ...turn, focus: turn.question.track }, out),
  commitments: overviews.describeCommitments,
  lessons: overviews.describeLessons,
  advice: advise,
  passage: offerPassage,
  success: reactions.celebrate,
  worked: reactions.keepWhatWorked,
  praise: reactions.praise,
  motivate: reactions.motivate,
  dispute: reactions.showWorking,
  complaint: reactions.apologise,
  kept: followUp,
  partly: followUp,
  missed: followUp,
  guide: (turn, out) => guide(turn, turn.guided!, out),
  revise: (turn, out) => revise(turn, turn.conversation.lastReply!.plan!, out),
  open: listen,
};

const hasSetWords = (move: Move, { replies }: Library): move is keyof typeof replies =>
  move in replies;

export function writeChat(turn: Turn): Draft {
  const out = createComposer(turn.history, turn.conversation.replies, CHAT_EVIDENCE_WORDS);
  const { move, library } = turn;
  if (hasSetWords(move, library)) out.insist(...library.replies[move]);
  else WRITERS[move]({ ...turn, text: turn.meant }, out);
  if (out.draft.pieces.length === 0)
    out.insist("I have nothing to add to what I said. What would you like to do with it?");
  const { plan } = out.draft;
  const named = (text: string): string => withNames(text, turn.history.entries);
  return { ...out.draft, plan: plan && { cue: named(plan.cue), action: named(plan.action) } };
}
