import { planSentence } from "@habit-coach/core/commitments";

import type { Move } from "../../choose/choose";
import { boasts } from "../../choose/short-moves";
import type { Draft } from "../../draft";
import { duePlanFacts, openGoal } from "../../gather/commitment-facts";
import { explanations, weakWeekday } from "../../gather/diagnosis";
import { missesIn, recentDays } from "../../gather/habit-days";
import { recordFact } from "../../gather/habit-facts";
import { excerptOf } from "../../language/excerpt";
import { saidBack } from "../../language/answers/second-person";
import { sayDay, WEEKDAYS, weekdaysIn } from "../../language/wording";
import type { Turn } from "../../turn";
import { advise } from "./advice";
import { CHAT_EVIDENCE_WORDS, type Composer, createComposer } from "./composer";
import { relatedExcerpts, show } from "./exhibits";
import { guide } from "./guidance";
import * as overviews from "./overviews";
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

function thank({ conversation }: Turn, out: Composer): void {
  out.insist("You're welcome.", "Any time.", "Glad to help.");
  const plan = conversation.replies.slice(-2).findLast((reply) => reply.plan)?.plan;
  if (plan) out.say(`Take this with you: ${planSentence(plan)}`);
  else out.say("Tonight's reflection is the place to note how the day went.");
}

function celebrate(turn: Turn, out: Composer): void {
  const { history, focus, text } = turn;
  if (boasts(text) && !focus) return overviews.describeProgress(turn, out);
  if (boasts(text) && focus && missesIn(recentDays(focus, history.today)).length > 0) {
    show(["record"], turn, out);
    return void out.say(`Shall we make a plan for ${focus.habit.name}?`);
  }
  out.insist("Good. That one is yours.", "That counts.");
  if (focus) out.mention(recordFact(focus, history.today));
  else out.mention(duePlanFacts(history).at(-1));
  out.quote(relatedExcerpts(turn));
  out.say("Put it in tonight's reflection while it is fresh.");
  out.insist(
    "What made it work this time that you could repeat?",
    "Which part of it do you want to keep?",
  );
}

function offerPassage(turn: Turn, out: Composer): void {
  const passage = turn.passages.find(out.passage);
  if (!passage) return out.insist("I'll leave the philosophy aside for now. What is on your mind?");
  const goal = openGoal(turn.history);
  const isGeneral = turn.question.terms.every((term) =>
    /^(?:stoic|marcus|aurelius|seneca|epictetus|inspir|wisdom|need|share|passage)/.test(term),
  );
  if (!out.quote(relatedExcerpts(turn)) && goal && isGeneral && !turn.obstacle) {
    out.mention({
      text: `Hold it beside your goal of ${sayDay(goal.entry.date, turn.history.today)}, "${goal.text}".`,
      entries: [goal.entry],
    });
  }
  out.insist(passage.question);
}

function explain(turn: Turn, out: Composer): void {
  const {
    conversation: { lastReply },
    guided,
    focus,
    history,
  } = turn;
  const stage = guided?.playbook.stages[guided.stage];
  if (stage)
    return out.insist(
      `Put another way, I'm after whatever comes to mind first, in your own words. ${stage.ask.at(-1)}`,
    );
  if (!lastReply || lastReply.passageId) return advise(turn, out);
  if (focus) {
    out.mention(weakWeekday(focus, history.today)?.facts.at(-1));
    out.quote(explanations(history, focus));
  }
  if (lastReply.plan) {
    out.draft.plan = lastReply.plan;
    return out.insist(
      "An if-then plan works by making the choice now, while it is easy, so that the moment itself prompts you. If this one is wrong for you, name a better time or step.",
    );
  }
  out.insist(
    "The figures are counted from your own logs and scores, so I'm sure of those. The reasons behind them are only my reading, and you know those better than I do.",
  );
}

function listen(turn: Turn, out: Composer): void {
  const echo = saidBack(turn.text);
  if (echo) out.say(`So ${echo}.`);
  show(["record"], turn, out);
  if (out.draft.pieces.length === 0)
    out.say(
      "I find nothing about that in your journal, so I'll go by what you tell me.",
      "I'm listening.",
    );
  out.insist("What would you like to do about it?", "What would you like to be different?");
}

const WRITERS: Record<Move, (turn: Turn, out: Composer) => void> = {
  greeting: greet,
  thanks: thank,
  accept,
  decline,
  unsure: (turn, out) =>
    turn.conversation.lastReply?.plan ? shrink(turn, out) : advise(turn, out),
  leave: (_, out) =>
    out.insist(
      "We'll leave it there. Come back to it whenever you like.",
      "Dropped. I'm here when you want me.",
    ),
  vent: (_, out) =>
    out.insist(
      "Then no advice. It sounds like a lot, and saying it is worth something by itself. Say as much as you like.",
      "I'm listening, and there is nothing you have to do with it.",
    ),
  smaller: shrink,
  explain,
  past: overviews.answerPast,
  progress: overviews.describeProgress,
  patterns: (turn, out) => overviews.describePatterns({ ...turn, focus: turn.question.track }, out),
  commitments: overviews.describeCommitments,
  lessons: overviews.describeLessons,
  advice: advise,
  passage: offerPassage,
  success: celebrate,
  about: (_, out) =>
    out.insist(
      "I'm an AI coach, not a person or a therapist. I read your reflections and habit logs, answer questions about them with the entries as evidence, and help you turn an aim into a small plan that I'll ask about later. What would you like to start with?",
    ),
  "off-topic": (_, out) =>
    out.insist(
      "That is outside what I do. I can help with your habits, your goals and what your journal shows. What would you like to work on?",
      "I can't help with that one either, but ask me about your own days and I'll have something to say.",
    ),
  guide: (turn, out) => guide(turn, turn.guided!, out),
  revise: (turn, out) => revise(turn, turn.conversation.lastReply!.plan!, out),
  open: listen,
};

export function writeChat(turn: Turn): Draft {
  const out = createComposer(turn.history.today, turn.conversation.replies, CHAT_EVIDENCE_WORDS);
  WRITERS[turn.move](turn, out);
  if (out.draft.pieces.length === 0)
    out.insist("I have nothing to add to what I said. What would you like to do with it?");
  return out.draft;
}
