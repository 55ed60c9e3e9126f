import { statusOn } from "@habit-coach/core/habits/track";

import { openGoal } from "../../gather/commitment-facts";
import { explanations, weakWeekday } from "../../gather/diagnosis";
import { present } from "../../gather/fact";
import { datesFact } from "../../gather/habit-answer";
import { keptShare, missesIn, recentDays, weakestFirst } from "../../gather/habit-days";
import { recordFact } from "../../gather/habit-facts";
import { tellingExcerpts } from "../../gather/ranked-days";
import * as scores from "../../gather/score-facts";
import { WHAT_WORKED } from "../../choose/last-reply";
import { boasts } from "../../choose/short-moves";
import { activeTracks, entriesBetween } from "../../history";
import { saidBack } from "../../language/answers/second-person";
import { excerptOf } from "../../language/excerpt";
import { nounOf } from "../../language/habit-wording";
import type { Turn } from "../../turn";
import { advise } from "./advice";
import type { Composer } from "./composer";
import { show } from "./exhibits";
import { relatedExcerpts } from "./related";
import { offer, prescribe } from "./guidance";
import { describeProgress, NOTHING_YET } from "./overviews";
import { goalPlan } from "./plans";

export function celebrate(turn: Turn, out: Composer): void {
  const { history, focus, text } = turn;
  if (boasts(text) && !focus) return describeProgress(turn, out);
  if (boasts(text) && focus && missesIn(recentDays(focus, history.today)).length > 0) {
    show(["record"], turn, out);
    return void out.say(`Shall we make a plan for ${nounOf(focus)}?`);
  }
  out.insist("Well done. That one is yours.", "Good. That counts.");
  const isUnlogged =
    focus &&
    /\b(?:today|this morning|just)\b/i.test(text) &&
    statusOn(focus, history.today, history.today) === "open";
  if (isUnlogged) out.say("It isn't in today's log yet, so tick it off and let it count.");
  else if (focus) out.mention(recordFact(focus, history.today));
  else out.quote(relatedExcerpts(turn).filter(({ field }) => field !== "goal"));
  if (/\bwhat(?:'s)? (?:now|next)\b/i.test(text)) {
    out.insist("Let it land before you chase anything, and keep the routine that got you here.");
    return out.insist("Which part of it did you enjoy enough to want more of?");
  }
  if (!isUnlogged && !history.entryOn.has(history.today))
    out.say("Put it in tonight's reflection while it is fresh.");
  out.insist(...WHAT_WORKED);
}

export function keepWhatWorked({ text }: Turn, out: Composer): void {
  const echo = saidBack(text);
  if (echo) out.say(`So ${echo}.`);
  out.insist(
    "That is worth remembering, because you can set it up again on purpose.",
    "Then arrange the next one the same way.",
  );
}

/** What the record can honestly be praised for. */
function showCredit({ history }: Turn, out: Composer): boolean {
  const { today, entries } = history;
  const track = weakestFirst(activeTracks(history), today).at(-1);
  const isSteady = track && keptShare(recentDays(track, today)) >= 0.6;
  const [best] = scores.extremeEntries(entries.slice(-14), "best").reverse();
  const credits = [
    isSteady && out.mention(recordFact(track, today)),
    out.quote([best && excerptOf(best, ["win"])]),
  ];
  return credits.some(Boolean);
}

export function praise(turn: Turn, out: Composer): void {
  if (turn.history.entries.length === 0)
    return out.insist(`I only praise what I can see. ${NOTHING_YET}`);
  out.insist(
    "I won't flatter you, but I can show you what is true.",
    "I'll stick to what you have earned.",
  );
  if (showCredit(turn, out)) out.insist("You did that, and it is worth more than my saying so.");
  out.insist(
    "What would make you proud of today?",
    "What is the next thing you want to be able to point to?",
  );
}

export function motivate(turn: Turn, out: Composer): void {
  const { history, focus } = turn;
  if (focus) out.mention(recordFact(focus, history.today));
  else showCredit(turn, out);
  out.insist(
    "Motivation tends to arrive after you start, so don't wait for it: promise yourself five minutes, with permission to stop.",
  );
  if (focus) return prescribe(turn, out, focus);
  const goal = openGoal(history);
  if (goal && out.quote([goal])) return offer(out, goalPlan(history, goal.text));
  out.insist("What is the thing you want to get moving on?");
}

/** The user doubts a figure, so show the days that it was counted from. */
export function showWorking({ history, focus, previous }: Turn, out: Composer): void {
  const { today } = history;
  const track = focus ?? previous?.track;
  const days = track ? recentDays(track, today) : [];
  if (!track || days.length === 0) {
    return out.insist(
      "You may be right: I count only what is in your entries and logs, and I can misread a question. Name the habit or subject and the dates, and I'll look again.",
    );
  }
  const period = previous?.periods.find(({ first, last }) => first < last) ?? {
    first: days[0]!.day,
    last: today,
    label: "",
  };
  out.insist("I can only count what was logged, so here it is.");
  const facts = present([
    datesFact(track, true, period, today) ?? datesFact(track, false, period, today),
  ]);
  (facts.length > 0 ? facts : [recordFact(track, today)]).forEach(out.answer);
  out.insist(
    "If a day is wrong, I believe you. You can correct the last 7 days in the habit's log, and my figures will follow.",
  );
}

export function apologise(turn: Turn, out: Composer): void {
  out.insist(
    "Sorry, that wasn't useful. Here is something concrete.",
    "You're right, and I'm sorry.",
  );
  advise(
    { ...turn, text: "", obstacle: undefined, question: { ...turn.question, terms: [] } },
    out,
  );
}

/** "Why?" after a figure: what they wrote at the time. */
function explainFigure({ history, previous }: Turn, out: Composer): void {
  const { track, stretch, periods: [asked] = [] } = previous ?? {};
  const extreme = previous?.form === "best" ? "best" : "worst";
  const period = stretch
    ? scores.extremeStretchFacts(history, asked ?? null, extreme, stretch)[0]!.span
    : asked;
  const inPeriod = (day: string): boolean => !period || (day >= period.first && day <= period.last);
  const weak = track && weakWeekday(track, history.today);
  out.mention(weak?.facts.at(-1));
  const excerpts = track
    ? explanations(history, track).filter(({ entry }) => weak || inPeriod(entry.date))
    : tellingExcerpts(period ? entriesBetween(history, period.first, period.last) : [], extreme);
  out.quote(excerpts);
  out.quote(excerpts);
  out.insist(
    out.draft.pieces.length > 0
      ? "That is what the record shows, and you know the rest better than I do."
      : "I find nothing that you wrote about why, so you know better than I do.",
  );
  out.insist(
    track ? `Shall we make a plan for ${nounOf(track)}?` : "What do you think was behind it?",
  );
}

export function explain(turn: Turn, out: Composer): void {
  const { conversation, guided, focus, history, previous, text } = turn;
  const { lastReply } = conversation;
  const stage = guided?.playbook.stages[guided.stage];
  if (stage)
    return out.insist(
      `I ask because a plan in your own words is likelier to hold than one of mine. A rough answer will do. ${stage.ask.at(-1)}`,
    );
  if (!lastReply) return out.insist("Tell me a little more. What is on your mind?");
  if (lastReply.passageId) {
    out.insist("A passage is only worth what you do with it, so try it on one thing today.");
    return advise({ ...turn, text: "today" }, out);
  }
  if (lastReply.plan) {
    if (focus) out.mention(weakWeekday(focus, history.today)?.facts.at(-1));
    out.draft.plan = lastReply.plan;
    return out.insist(
      "An if-then plan works by making the choice now, while it is easy, so that the moment itself prompts you. If this one is wrong for you, name a better time or step.",
    );
  }
  if (previous?.track && /^is (?:that|it)/i.test(text)) {
    const isSteady = keptShare(recentDays(previous.track, history.today)) >= 0.75;
    return out.insist(
      isSteady
        ? "Yes. A habit doesn't need a perfect record, only a quick return after each miss. Keep doing what you're doing."
        : `It is a base to build on, but it isn't automatic yet. Shall we make a plan for ${nounOf(previous.track)}?`,
    );
  }
  if (previous?.form && !/sure|know|really/i.test(text)) return explainFigure(turn, out);
  out.insist(
    "The figures are counted from your own logs and scores, so I'm sure of those. The reasons behind them are only my reading, and you know those better than I do.",
  );
}
