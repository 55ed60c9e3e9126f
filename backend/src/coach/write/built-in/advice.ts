import { planSentence } from "@habit-coach/core/commitments";

import { openGoal, unkeptGoalFacts } from "../../gather/commitment-facts";
import { missesIn, recentDays, weakestFirst } from "../../gather/habit-days";
import { recordFact } from "../../gather/habit-facts";
import { patternFacts } from "../../gather/standing";
import { activeTracks } from "../../history";
import { excerptOf } from "../../language/excerpt";
import { actionIn } from "../../language/answers/actions";
import { cueIn } from "../../language/answers/cues";
import { nounOf } from "../../language/habit-wording";
import { blamesThemselves } from "../../language/mood";
import type { Turn } from "../../turn";
import type { Composer } from "./composer";
import { show, showRecord } from "./exhibits";
import { relatedExcerpts } from "./related";
import { offer, prescribe, recallNote } from "./guidance";
import { goalPlan, planOf } from "./plans";

const HOW_TO =
  /^.*?\b(?:how (?:do|can|could|should) I|how to|way to)\b(?! (?:improve|do better|get better|have a better \w+|make \w+ better)\W*$)/i;
const NAMES_NO_SUBJECT =
  /^(?:focus|work|advi[cs]e|tips?|improve|change|next|tomorrow|tonight|morning|plan|help|suggest\w*|ideas?|priorit\w+|recommend|try|need|want|stop|asking|else|based|good|different\w*|specific|concrete|actionable|step|choose|start|begin|drop|tackle|reckon)$/;

export function adviseOnSubject(turn: Turn, out: Composer): void {
  const { obstacle, text } = turn;
  out.quote(relatedExcerpts(turn));
  show(["goal"], turn, out);
  recallNote(turn, out);
  out.paragraph();
  const advice = obstacle?.advice ?? [
    "Pick the smallest version that you could do on a bad day, and tie it to a fixed moment.",
    "Let it grow only once it has become dull.",
  ];
  advice.forEach((line) => out.say(line));
  offer(out, planOf({ ...turn, text: text.replace(HOW_TO, "I want to") }));
}

/** Each of these offers a plan and returns true, unless the conversation has had it already. */
function adviseOnGoal(turn: Turn, out: Composer): boolean {
  const { history, conversation, move } = turn;
  const goal = openGoal(history);
  if (!goal) return false;
  const takesItUp = move === "accept" && conversation.lastReply?.text.includes(goal.text);
  if (!takesItUp) {
    if (!out.quote([goal])) return false;
    out.say("Start there: you chose it with the day fresh in your mind.");
  }
  const lesson = excerptOf(goal.entry, ["lesson"]);
  if (lesson && !blamesThemselves(lesson.text))
    out.mention({
      text: `Take that night's lesson with you: "${lesson.text}".`,
      entries: [goal.entry],
    });
  out.paragraph();
  out.say(
    cueIn(goal.text)
      ? "It already has its moment, so all that is left is to commit."
      : "What the goal lacks is a moment, so here is one.",
  );
  offer(out, goalPlan(history, goal.text));
  return true;
}

function adviseOnUnkeptGoal({ history }: Turn, out: Composer): boolean {
  const [unkept] = unkeptGoalFacts(history);
  if (!unkept || !out.mention(unkept)) return false;
  out.say("Either give it a time or let it go, because carrying it costs more than doing it.");
  offer(out, goalPlan(history, unkept.latest.text));
  return true;
}

function adviseOnHabit(turn: Turn, out: Composer): boolean {
  const { history, conversation } = turn;
  const { today } = history;
  const track = weakestFirst(activeTracks(history), today).find(
    (one) =>
      missesIn(recentDays(one, today)).length > 0 &&
      (out.isNew(recordFact(one, today).text) || !conversation.replies.some(({ plan }) => plan)),
  );
  if (!track) return false;
  out.say(`I would work on ${nounOf(track)}.`);
  showRecord(turn, out, track);
  out.mention(patternFacts(history).find(({ habitId }) => habitId === track.habit.id));
  if (out.draft.pieces.length === 1) out.answer(recordFact(track, today));
  prescribe(turn, out, track);
  return true;
}

export function advise(turn: Turn, out: Composer): void {
  const { history, focus, obstacle, question, text } = turn;
  const offered = turn.conversation.lastReply?.plan;
  if (offered && /\b(?:about (?:it|that|this)|but how)\b/i.test(text)) {
    out.draft.plan = offered;
    return out.insist(
      `Do this one thing, and nothing more: ${planSentence(offered)} Tap Commit, and I'll ask how it went.`,
    );
  }
  if (focus) {
    showRecord(turn, out, focus);
    recallNote(turn, out);
    return prescribe(turn, out, focus);
  }
  const namesASubject = question.terms.some((term) => !NAMES_NO_SUBJECT.test(term));
  const asksHow = HOW_TO.test(text) && (obstacle || actionIn(text.replace(HOW_TO, "I want to")));
  if (asksHow || (namesASubject && (obstacle || relatedExcerpts(turn).length > 0)))
    return adviseOnSubject(turn, out);

  const general = { ...turn, obstacle: undefined, text: "" };
  const isAboutNow =
    turn.move === "accept" || /\b(?:today|tomorrow|tonight|now|reflection|entry)\b/i.test(text);
  const [unkept] = unkeptGoalFacts(history);
  if (turn.move === "accept" && unkept && turn.conversation.lastReply?.text.includes(unkept.text)) {
    out.say("Then give it a moment, which is what it has lacked each time.");
    return offer(out, goalPlan(history, unkept.latest.text));
  }
  const order = isAboutNow
    ? [adviseOnGoal, adviseOnUnkeptGoal, adviseOnHabit]
    : [adviseOnHabit, adviseOnUnkeptGoal, adviseOnGoal];
  if (order.some((adviseOn) => adviseOn(general, out))) return;
  out.quote(
    history.entries
      .slice(-3)
      .reverse()
      .map((entry) => excerptOf(entry, ["lesson", "win"])),
  );
  out.insist(
    "Choose one small thing, give it a fixed moment, and say in tonight's reflection how it went.",
    "You have enough to act on, and one step taken beats another one planned.",
  );
  out.insist(
    "What is the one thing that would make tomorrow better?",
    "Which will you start with?",
  );
}
