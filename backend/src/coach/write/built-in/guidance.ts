import type { Track } from "@habit-coach/core/habits/track";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { type Guided, isClosing } from "../../choose/guided";
import { shortMoveOf } from "../../choose/short-moves";
import type { IfThen } from "../../draft";
import { openGoal, unkeptGoalFacts } from "../../gather/commitment-facts";
import { ownFix, weakWeekday } from "../../gather/diagnosis";
import type { Fact } from "../../gather/fact";
import { missesIn, recentDays, weakestFirst } from "../../gather/habit-days";
import { activeTracks } from "../../history";
import { addressesTheCoach, excerptOf } from "../../language/excerpt";
import { actionIn, cueIn, obstacleCue, saidBack } from "../../language/intentions";
import { sharedStems, stemSet } from "../../language/stems";
import { WEEKDAYS, wordCount } from "../../language/wording";
import type { Turn } from "../../turn";
import type { Composer } from "./composer";
import { boasts, relatedExcerpts, show, showRecord } from "./exhibits";
import { goalPlan, habitPlan, lacksConfidence, planOf, ratingIn, smaller } from "./plans";

export function offer(out: Composer, plan: IfThen, ...questions: string[]): void {
  out.draft.plan = plan;
  out.insist(
    ...questions,
    "Would this plan work?",
    "Could you commit to this?",
    "How does this one look?",
  );
}

function recallNote({ history, text, focus }: Turn, out: Composer): void {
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
function prescribe(turn: Turn, out: Composer, track: Track, fallback: readonly string[]): void {
  const { history, guided, obstacle } = turn;
  const weekday = weakWeekday(track, history.today)?.weekday;
  const plan = planOf({ ...turn, focus: track });
  const followsTheRecord = plan.cue === habitPlan(turn, track).cue;
  if (weekday === undefined || !followsTheRecord) {
    out.paragraph();
    out.say(
      ...(obstacle?.advice ?? []),
      ...fallback,
      "Make the next one too small to skip, and give it a fixed moment.",
    );
    return offer(out, plan);
  }
  const day = WEEKDAYS[weekday]!;
  const fix = track.habit.kind === "do" ? ownFix(history, weekday) : null;
  out.paragraph();
  out.say(
    `That looks like a ${day} problem, and no flaw in you.`,
    `${day} is still the day to solve.`,
  );
  if (
    fix &&
    out.draft.entries.every(({ id }) => id !== fix.excerpt.entry.id) &&
    out.mention({
      text: `You may have found the answer yourself: "${fix.excerpt.text}".`,
      entries: [fix.excerpt.entry],
    })
  ) {
    return offer(out, plan, `Shall we make ${day} ${fix.slot} the plan?`);
  }
  if (guided?.playbook.id === "lapse-recovery") out.say(...fallback);
  else if (track.habit.kind === "dont")
    out.say(`Decide what you'll do before ${day} comes, while it is easy.`);
  else out.say(`What ${day} throws at you may not be up to you, but the hour you pick is.`);
  offer(
    out,
    plan,
    ...(track.habit.kind === "do" ? [`Would ${plan.cue.replace(/^it is /, "")} work?`] : []),
  );
}

function acknowledge({ text, history }: Turn, { answered }: Guided, out: Composer): void {
  if (shortMoveOf(text) === "unsure")
    return void out.say("Not knowing yet is fine.", "Then let's come at it from another side.");
  const rating = answered === "rating" ? ratingIn(text) : null;
  if (rating !== null) return void out.say(`So it stands at ${rating}.`);
  const echo = answered !== "action" && answered !== "cue" && saidBack(text);
  if (echo && history.journal.profile.coachTone !== "direct") out.say(`So ${echo}.`);
}

function close(turn: Turn, guided: Guided, out: Composer): void {
  const { answers, playbook } = guided;
  const reason = saidBack(answers.reason ?? "");
  const hope = saidBack(answers.outcome ?? "");
  if (!answers.action) show(["advice"], turn, out);
  if (lacksConfidence(answers.confidence)) {
    out.say("Under 7 means the step is too big, so I have made it smaller.");
  }
  if (reason) out.say(`Your reason, as you put it: ${reason}.`);
  else if (hope && playbook.id === "woop") out.say(`Remember what it is for: ${hope}.`);
  out.say(...playbook.closing.say);
  offer(out, planOf(turn));
}

export function guide(turn: Turn, guided: Guided, out: Composer): void {
  const { playbook, isNew, answers } = guided;
  const { focus, history, text } = turn;
  const stage = playbook.stages[guided.stage];
  const knowsTheSubject = isNew
    ? Boolean(answers.aim) || stage?.slot !== "aim"
    : guided.answered === "aim";
  if (knowsTheSubject) {
    show(playbook.opens, turn, out);
    recallNote(turn, out);
    const showsTrouble = focus && missesIn(recentDays(focus, history.today)).length > 0;
    if (isNew && playbook.offersEarly && showsTrouble && !boasts(text)) {
      return prescribe(turn, out, focus, playbook.closing.say);
    }
    out.paragraph();
  } else if (!isNew) {
    acknowledge(turn, guided, out);
  }
  if (!stage || isClosing(guided)) return close(turn, guided, out);
  // Two blank answers mean that more questions would only circle.
  const blanks = turn.conversation.messages.filter(({ role }) => role === "user").slice(-1);
  if (shortMoveOf(text) === "unsure" && blanks.some((one) => shortMoveOf(one.text) === "unsure")) {
    out.say("I'll stop asking and suggest something.");
    return close(turn, guided, out);
  }
  if (!shortMoveOf(text) || isNew) out.say(...stage.say);
  show(stage.shows, turn, out);
  out.insist(...stage.ask);
}

export function advise(turn: Turn, out: Composer): void {
  const { history, focus, obstacle, question, text } = turn;
  if (focus) {
    showRecord(turn, out, focus);
    recallNote(turn, out);
    return prescribe(turn, out, focus, []);
  }
  const isGeneral = question.terms.every((term) =>
    /^(?:focus|work|advice|tip|improv|change|next|tomorrow|tonight|plan|help|suggest|idea|priorit|recommend|try|need|want|morning|stop|ask)/.test(
      term,
    ),
  );
  if (
    !isGeneral &&
    (obstacle || actionIn(text.replace(/^.*?\b(?:how (?:do|can|could|should) I|way to)\b/i, "I")))
  ) {
    out.quote(relatedExcerpts(turn));
    recallNote(turn, out);
    out.paragraph();
    const advice = obstacle?.advice ?? [
      "Pick the smallest version that you could do on a bad day, tie it to a fixed moment, and grow it only once it is dull.",
    ];
    advice.forEach((line) => out.say(line));
    return offer(
      out,
      planOf({
        ...turn,
        text: text.replace(/^.*?\b(?:how (?:do|can|could|should) I|way to)\b/i, "I"),
      }),
    );
  }

  const goal = openGoal(history);
  const [unkept] = unkeptGoalFacts(history);
  const [weakest] = weakestFirst(activeTracks(history), history.today);
  const unkeptPlan = unkept && goalPlan(history, unkept.latest.text);
  const forGoal = goal && goalPlan(history, goal.text);
  if (goal && out.quote([goal])) {
    out.say("Start there: it is what you chose with the day fresh in your mind.");
    const lesson = history.entries.at(-1)!;
    if (
      !out.mention(unkept && { ...unkept, text: `Keep an eye on an older one too. ${unkept.text}` })
    ) {
      out.mention(lessonOf(lesson));
    }
    out.paragraph();
    out.say("A goal with a time on it is far more likely to happen.");
    return offer(out, forGoal ?? { ...planOf(turn), action: "I take the first step on my goal" });
  }
  if (unkeptPlan && out.mention(unkept)) {
    out.say("Either give it a time or let it go, because carrying it costs more than doing it.");
    return offer(out, unkeptPlan);
  }
  if (weakest && missesIn(recentDays(weakest, history.today)).length > 0) {
    out.say(`I would work on ${weakest.habit.name}.`);
    showRecord(turn, out, weakest);
    return prescribe(turn, out, weakest, []);
  }
  out.quote(
    history.entries
      .slice(-3)
      .reverse()
      .map((entry) => excerptOf(entry, ["lesson", "win"])),
  );
  out.insist(
    "Choose one small thing, give it a fixed moment, and tell me in tonight's reflection how it went.",
    "One small step at a fixed moment beats a list.",
  );
  offer(out, planOf(turn));
}

function lessonOf(entry: Reflection): Fact | undefined {
  const lesson = excerptOf(entry, ["lesson"]);
  return (
    lesson && { text: `Take that night's lesson with you: "${lesson.text}".`, entries: [entry] }
  );
}

export function shrink(turn: Turn, out: Composer): void {
  const plan =
    turn.conversation.replies.findLast((reply) => reply.plan)?.plan ??
    turn.history.journal.plans.at(-1);
  if (!plan)
    return out.insist("There is no plan on the table yet. What would you like a small plan for?");
  const action = smaller(plan.action);
  out.draft.plan = { cue: plan.cue, action };
  if (action === plan.action) {
    return out.insist(
      "That is as small as a step gets, so the moment may be what's wrong. When would suit you better?",
      "It can't get smaller, but it can move. Which time would be easier?",
    );
  }
  out.insist(
    "Same moment, smaller step. It should feel almost too easy, because turning up is the part we are training.",
    "Smaller again. Anything beyond this is a bonus.",
    "Down to the bare start.",
  );
  offer(out, out.draft.plan, "Could you do this even on a bad day?");
}

/** The user has answered a plan with a time, a different step, a doubt or an obstacle. */
export function revise(turn: Turn, plan: IfThen, out: Composer): void {
  const { text, obstacle } = turn;
  if (lacksConfidence(text) && !cueIn(text) && !actionIn(text)) return shrink(turn, out);
  const objects = /\b(?:can['’]t|cannot|won['’]t|not|no way|too|never|busy|hate)\b/i;
  const wanted = text
    .split(/[,.;]| but /)
    .filter((part) => !objects.test(part))
    .join(". ");
  const [cue, action] = [cueIn(wanted), actionIn(wanted)];
  if (cue || action) {
    const day = /\b\w+day\b/.exec(plan.cue)?.[0];
    const keepsDay =
      cue?.startsWith("it is ") && day && day !== "today" && !/day\b|tomorrow|weekend/.test(cue);
    const isSameStep =
      !action || /^I (?:do|make|try|manage|work)\b(?: (?:it|that|better))?$/.test(action);
    out.insist(
      "You know your days better than I do, so I have used your version.",
      "Changed to match.",
      "Here it is again, your way.",
    );
    return offer(out, {
      cue: keepsDay ? `${cue} on ${day}` : (cue ?? plan.cue),
      action: isSameStep ? plan.action : action,
    });
  }
  if (obstacle && !cueIn(text)) {
    out.say(...obstacle.advice);
    out.say("So let's plan for that moment itself.");
    const remedy = obstacle.shrinks ? smaller(plan.action) : obstacle.action;
    return offer(out, { cue: obstacleCue(text) ?? obstacle.cue, action: remedy });
  }
  out.draft.plan = plan;
  out.insist(
    "Then the plan should bend, not you. Which time or step would suit you better?",
    "Let's fit it to your real week. When could it happen?",
  );
}
