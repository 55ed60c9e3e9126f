import { isAsked } from "../gather/question-forms";
import { actionIn } from "../language/answers/actions";
import { cueIn } from "../language/answers/cues";
import { ratingIn } from "../language/answers/ratings";
import { addressesTheCoach } from "../language/excerpt";
import { habitsIn } from "../language/habit-names";
import { denies, soundsHard } from "../language/mood";
import { sharedStems, stemOf, stemSet } from "../language/stems";
import { wordCount } from "../language/wording";
import type { Library, Obstacle, Playbook } from "../library";
import type { Choice, Move, Situation } from "./choose";
import { advance, begin, type Guided, isClosing, underWay } from "./guided";
import { askedWhatWorked } from "./last-reply";
import { CLEAR, LIKELY, type Match, UNMISTAKABLE } from "./matcher";
import { openingMethod, TELLS_OF_A_LAPSE } from "./opening";
import { type Intent, requestOf } from "./requests";
import { asksForAdvice, isShortMove, shortMoveOf } from "./short-moves";

type Route = Pick<Choice, "move" | "guided">;

/** A message of only these words asks for a method, and names nothing to use it on. */
const ABOUT_THE_METHOD =
  stemSet(`help want like let try use start exercise method aim turn plan change
  mind obstacle stop same stuck feel slip restart review sort control thought test examine rehearse
  ahead hard prepare allow wrong perspective need step begin choose work bother bothering worry coming
  check true bad trouble big track`);
const ASKS_FOR_MORE = /^(?:(?:give me|and|ok,?) )?(?:another|one more|more|a different)\b/i;
const AMENDS_A_PLAN = /\b(?:(?:make|change|move) (?:it|that)|instead)\b(?! of)/i;
const TURNS_ASIDE =
  /^(?:anyway|also|actually|unrelated|(?:on )?(?:another|a different|separate)|different)\b/i;
const ASKS_FOR_ANOTHER_SUBJECT = /\b(?:I'd rather|can we|let's) (?:work on|talk about|focus on)\b/i;
const ENDS_A_METHOD: readonly Move[] = ["leave", "vent", "thanks", "accept"];
const BREAKS_IN: readonly Move[] = ["passage", "stoicism", "dispute", "kept", "partly", "missed"];

const guiding = (guided: Guided): Route => ({ move: "guide", guided });

/** A method started from a chip, or asked for by name. */
function called(situation: Situation, library: Library, current: Guided | null): Route | null {
  const { meant: text, question, chip } = situation;
  const playbook =
    chip && chip !== "none"
      ? library.playbooks[chip]
      : Object.values(library.playbooks).find(({ calledBy }) =>
          calledBy.some((name) => text.toLowerCase().includes(name)),
        );
  if (!playbook || !(chip || (!current && !question.form) || wordCount(text) <= 6)) return null;
  const ownName = stemSet(`${playbook.name} ${playbook.calledBy.join(" ")}`);
  const hasSubject =
    question.track ||
    question.terms.some(
      (term) => !ABOUT_THE_METHOD.has(stemOf(term)) && !sharedStems(term, ownName),
    );
  return guiding(begin(playbook, hasSubject ? text : null));
}

function shortRoute(move: Move, text: string, current: Guided | null): Route {
  const isAnAnswer =
    move === "accept" || move === "decline" || move === "unsure" || move === "smaller";
  if (current && !isClosing(current) && isAnAnswer)
    return guiding(advance(current, text, { isBlank: true }));
  return { move, guided: ENDS_A_METHOD.includes(move) ? null : current };
}

/** The app tells of Leave or Commit with the next message, which may be about anything. */
function afterLeaving({ conversation, ...rest }: Situation): Situation {
  const lastReply = conversation.lastReply && {
    ...conversation.lastReply,
    playbook: null,
    plan: AMENDS_A_PLAN.test(rest.meant) ? conversation.lastReply.plan : null,
  };
  return { ...rest, conversation: { ...conversation, lastReply }, chip: undefined };
}

/** Trouble with a habit that the last few messages were not about. */
function bringsUpAHabit({ meant, question: { track }, conversation }: Situation): boolean {
  const talk = conversation.messages
    .slice(-4)
    .map(({ text, plan }) => `${text} ${plan?.action ?? ""}`);
  return (
    track !== undefined && TELLS_OF_A_LAPSE.test(meant) && !habitsIn(talk.join(" "), [track])[0]
  );
}

/** Decides what kind of reply a message gets. */
export function route(
  situation: Situation,
  ranked: Intent[],
  obstacle: Match<Obstacle> | undefined,
  library: Library,
): Route {
  const { meant: text, question, conversation, chip, history } = situation;
  const { lastReply } = conversation;
  if (chip === "none") return route(afterLeaving(situation), ranked, obstacle, library);
  if (chip === "grow" && /\b(?:choose|pick)\b/i.test(text)) return { move: "advice", guided: null };
  const current = underWay(conversation, library);
  const asking = current && !isClosing(current) ? current : null;
  const short = chip ? null : shortMoveOf(text);
  if (lastReply?.passageId && !current && ASKS_FOR_MORE.test(text))
    return { move: "passage", guided: null };
  const guessed = short ?? requestOf(situation, ranked, library);
  // "I just forget" answers a question, however like "forget it" it looks.
  const isAnAnswer =
    asking &&
    !short &&
    guessed !== "unsure" &&
    guessed !== "explain" &&
    isShortMove(guessed ?? "") &&
    ranked[0]!.score < 0.8;
  const isAStep = asking && guessed === "past" && !text.includes("?") && actionIn(text);
  if (isAStep) return guiding(advance(asking, text, {}));
  const request = isAnAnswer ? null : guessed;
  if (lastReply?.text.endsWith("How did it go?") && (short === "accept" || short === "decline"))
    return { move: short === "accept" ? "kept" : "missed", guided: null };
  const reportsOnAPlan = request === "kept" || request === "partly" || request === "missed";
  if (reportsOnAPlan && (chip || !asking)) return { move: request, guided: null };

  const bringsAPlan = /\bif \w.+\bthen\b/i.test(text) && !question.form && actionIn(text);
  if (bringsAPlan && (chip || !current)) return guiding(begin(library.playbooks["if-then"], text));
  const byName = called(situation, library, current);
  if (byName) return byName;
  if (request === "unsure" && !lastReply) return { move: "open", guided: null };
  if (request && isShortMove(request)) return shortRoute(request, text, current);

  const nearest = ranked.find((one): one is Match<Playbook> => typeof one.item !== "string")!;
  const isQuestion = question.form !== null || isAsked(text);
  const subject = habitsIn(current?.answers.aim ?? "", history.tracks)[0]?.track;
  const otherHabit = subject
    ? question.track && question.track !== subject
    : bringsUpAHabit(situation);
  const namesAMoment = cueIn(text) && (/^actually/i.test(text) || denies(text) || actionIn(text));
  const movesOn = TURNS_ASIDE.test(text) && !namesAMoment;
  const changesSubject =
    (movesOn &&
      wordCount(text) > 4 &&
      (nearest.score >= LIKELY || !/^(?:actually|also)/i.test(text))) ||
    ASKS_FOR_ANOTHER_SUBJECT.test(text) ||
    (otherHabit && !asking) ||
    (nearest.score >= LIKELY && lastReply?.date !== history.today) ||
    (nearest.score >= CLEAR && isQuestion && !request);

  const saysWhatWorked =
    askedWhatWorked(conversation, history) &&
    !isQuestion &&
    !movesOn &&
    !soundsHard(text) &&
    !actionIn(text) &&
    !otherHabit;
  if (saysWhatWorked && request !== "advice") return { move: "worked", guided: null };
  if (
    asking &&
    ((request === "advice" && (isQuestion || asksForAdvice(text))) || request === "complaint")
  )
    return guiding({ ...asking, stage: asking.playbook.stages.length, wasCutShort: true });
  // "How do I get better at mornings?" has no stock answer, so find out what they are after.
  const isAnAim =
    request === "advice" &&
    !current &&
    !question.track &&
    !obstacle &&
    /\bhow (?:do|can) I (?:get better at|become|be (?:more|a better))\b/i.test(text);
  if (isAnAim) return guiding(begin(library.playbooks.grow, text));
  const isNoMereRemark = request === "remark" && (obstacle || lastReply?.plan || soundsHard(text));
  const answersThePlan =
    lastReply?.plan &&
    !isQuestion &&
    !changesSubject &&
    (ratingIn(text) !== null ||
      cueIn(text) !== null ||
      (request === "success" && actionIn(text) !== null)) &&
    request !== "passage";
  const interrupts =
    request && (isQuestion || !asking || BREAKS_IN.includes(request) || addressesTheCoach(text));
  if (interrupts && !answersThePlan && !isNoMereRemark) return { move: request, guided: asking };
  if (asking && !changesSubject)
    return guiding(
      advance(asking, text, { knowsTheStep: (subject ?? question.track)?.habit.kind === "do" }),
    );
  if (
    lastReply?.plan &&
    !changesSubject &&
    (nearest.score < UNMISTAKABLE || obstacle !== undefined)
  )
    return { move: "revise", guided: current };
  const isStillVenting =
    library.replies.vent.some((one) => lastReply?.text === one) && !actionIn(text) && !isQuestion;
  if (isStillVenting) return { move: "vent", guided: null };
  const method = openingMethod(situation, nearest, obstacle, library);
  return method ? guiding(begin(method, text)) : { move: "open", guided: null };
}
