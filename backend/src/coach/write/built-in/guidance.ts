import type { Track } from "@habit-coach/core/habits/track";

import { type Guided, isClosing } from "../../choose/guided";
import { shortMoveOf } from "../../choose/short-moves";
import type { IfThen } from "../../draft";
import { ownFix, weakWeekday } from "../../gather/diagnosis";

import { recordFact } from "../../gather/habit-facts";
import { isAsked } from "../../gather/question-forms";
import { addressesTheCoach } from "../../language/excerpt";
import { stepIn } from "../../language/answers/actions";
import { ratingIn } from "../../language/answers/ratings";
import { saidBack } from "../../language/answers/second-person";
import { blamesThemselves, soundsHard } from "../../language/mood";
import { sharedStems, stemSet } from "../../language/stems";
import { sayDay, WEEKDAYS, wordCount } from "../../language/wording";
import { offersAtOnce, type Turn } from "../../turn";
import type { Composer } from "./composer";
import { show } from "./exhibits";
import { habitPlan, lacksConfidence, planOf } from "./plans";

export function offer(out: Composer, plan: IfThen, ...questions: string[]): void {
  out.draft.plan = plan;
  out.insist(
    ...questions,
    "Would this plan work?",
    "Could you commit to this?",
    "How does this one look?",
  );
}

/** Shows that a trouble has been heard, in its own terms only when it is clear which it is. */
export function sympathise({ obstacle, isSureOfObstacle, text }: Turn, out: Composer): boolean {
  if (isAsked(text)) return false;
  if (obstacle?.hears && isSureOfObstacle) return out.say(obstacle.hears);
  return soundsHard(text) && out.say("That sounds hard.", "I'm sorry, that's rough.");
}

export function recallNote({ history, text, focus }: Turn, out: Composer): void {
  const subject = stemSet(`${text} ${focus?.habit.name ?? ""}`);
  const note = history.journal.coachNotes.find(
    (one) =>
      sharedStems(one.text, subject) > 0 &&
      wordCount(one.text) <= 25 &&
      !/["“”?]/.test(one.text) &&
      !addressesTheCoach(one.text),
  );
  if (note)
    out.mention({ text: `I have your note in mind: "${note.text.trim().replace(/[.!]+$/, "")}".` });
}

/** Reads the record's diagnosis aloud, and offers the plan that follows from it. */
export function prescribe(turn: Turn, out: Composer, track: Track): void {
  const { history, guided, obstacle } = turn;
  const weekday = weakWeekday(track, history.today)?.weekday;
  const hasOwnRemedy = obstacle && !obstacle.shrinks && turn.isSureOfObstacle;
  const plan = hasOwnRemedy
    ? { cue: obstacle.cue, action: obstacle.action }
    : planOf({ ...turn, focus: track });
  const restart = guided?.playbook.id === "lapse-recovery" ? guided.playbook.closing.say : [];
  const followsTheRecord = plan.cue === habitPlan(turn, track).cue;
  if (weekday === undefined || !followsTheRecord) {
    out.paragraph();
    out.say(
      ...(obstacle && (hasOwnRemedy || obstacle.shrinks || track.habit.kind === "dont")
        ? obstacle.advice
        : []),
      ...restart,
      track.habit.kind === "do"
        ? "Make the next one too small to skip, and give it a fixed moment."
        : "Decide now what you'll do when the urge comes, while it is easy.",
    );
    return offer(out, plan);
  }
  const day = WEEKDAYS[weekday]!;
  const fix = track.habit.kind === "do" ? ownFix(history, weekday) : null;
  out.paragraph();
  out.say(
    `That looks like a ${day} problem, not a character problem.`,
    `${day} is still the day to solve.`,
  );
  if (
    fix &&
    out.draft.entries.every(({ id }) => id !== fix.excerpt.entry.id) &&
    out.mention({
      text: `You may have found the answer yourself on ${sayDay(fix.excerpt.entry.date, history.today)}: "${fix.excerpt.text}".`,
      entries: [fix.excerpt.entry],
    })
  ) {
    return offer(out, plan, `Shall we make ${day} ${fix.slot} the plan?`);
  }
  if (restart.length > 0) out.say(...restart);
  else if (track.habit.kind === "dont")
    out.say(`Decide what you'll do before ${day} comes, while it is easy.`);
  else out.say(`What ${day} throws at you may not be up to you, but the hour you pick is.`);
  offer(
    out,
    plan,
    ...(track.habit.kind === "do" ? [`Would ${plan.cue.replace(/^it is /, "")} work?`] : []),
  );
}

function acknowledge(turn: Turn, { answered, answers }: Guided, out: Composer): void {
  const { text, history, conversation } = turn;
  if (shortMoveOf(text) === "unsure")
    return void out.say("Not knowing yet is fine.", "Then let's come at it from another side.");
  const rating = answered === "rating" ? ratingIn(text) : null;
  if (rating !== null) return void out.say(`So it stands at ${rating}.`);
  if (answered === "obstacle" && sympathise(turn, out)) return;
  const isAboutThem =
    answered !== "action" && answered !== "cue" && answered !== "reason" && answers.action !== text;
  const echo = isAboutThem && history.journal.profile.coachTone !== "direct" && saidBack(text);
  const opener = ["So", "I hear that", "You're saying that"].find(
    (words) => !conversation.replies.at(-1)?.text.startsWith(`${words} you`),
  );
  if (echo) out.say(`${opener} ${echo}.`);
}

function close(turn: Turn, guided: Guided, out: Composer): void {
  const { answers, playbook } = guided;
  const reason = saidBack(answers.reason ?? "");
  const hope = saidBack(answers.outcome ?? "");
  const isTheirs = Boolean(stepIn(answers.action ?? ""));
  if (guided.wasCutShort) out.say("No more questions, then.");
  if (!isTheirs && turn.obstacle) show(["advice"], turn, out);
  if (lacksConfidence(answers.confidence)) {
    out.say("Under 7 means the step is too big, so I have made it smaller.");
  }
  if (reason) out.say(`Your reason, as you put it: ${reason}.`);
  else if (hope && playbook.id === "woop") out.say(`Remember what it is for: ${hope}.`);
  out.say(
    ...(isTheirs || answers.cue
      ? playbook.closing.say
      : ["Here is a suggestion to start from, and yours to change."]),
  );
  offer(out, planOf(turn));
}

export function guide(turn: Turn, guided: Guided, out: Composer): void {
  const { playbook, isNew, answers } = guided;
  const { focus, text } = turn;
  const stage = playbook.stages[guided.stage];
  const knowsTheSubject = isNew
    ? Boolean(answers.aim) || stage?.slot !== "aim"
    : guided.answered === "aim";
  if (knowsTheSubject) {
    if (!answers.action && !blamesThemselves(text)) sympathise(turn, out);
    // Someone who arrives with a whole plan needs no diagnosis.
    if (isNew && isClosing(guided)) out.mention(focus && recordFact(focus, turn.history.today));
    else show(playbook.opens, turn, out);
    recallNote(turn, out);
    if (focus && offersAtOnce(turn)) {
      return prescribe(turn, out, focus);
    }
    out.paragraph();
  }
  if (!isNew && !guided.wasCutShort && out.draft.pieces.length === 0) {
    acknowledge(turn, guided, out);
  }
  if (!stage || isClosing(guided)) return close(turn, guided, out);
  if (guided.isRetry) {
    return out.insist(
      "That helps me see it. What is one small thing you could do about it, as plain as sending a message or putting your shoes on?",
    );
  }
  // Two blank answers mean that more questions would only circle.
  const blanks = turn.conversation.messages.filter(({ role }) => role === "user").slice(-1);
  if (shortMoveOf(text) === "unsure" && blanks.some((one) => shortMoveOf(one.text) === "unsure")) {
    out.say("I'll stop asking and suggest something.");
    return close(turn, guided, out);
  }
  // A stage's opening line takes the last question as answered.
  const before = playbook.stages[guided.stage - 1]?.slot;
  const followsOn = !before || before === "aim" || stage.slot === "cue" || answers[before] === text;
  const wasAnswered = followsOn && (isNew || Object.values(answers).includes(text));
  if (guided.answered === "obstacle" && focus && turn.question.track === focus)
    out.mention(recordFact(focus, turn.history.today));
  if (wasAnswered) out.say(...stage.say);
  else if (answers.obstacle === text) show(["advice"], turn, out);
  show(stage.shows, turn, out);
  out.insist(...stage.ask);
}
