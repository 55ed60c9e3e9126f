import { isAsked } from "../gather/question-forms";
import { actionIn } from "../language/answers/actions";
import { cueIn } from "../language/answers/cues";
import { isAComplaint } from "../language/answers/obstacles";
import { ratingIn } from "../language/answers/ratings";
import { addressesTheCoach } from "../language/excerpt";
import { habitsIn } from "../language/habit-names";
import { sharedStems, stemOf, stemSet } from "../language/stems";
import { isPastForm } from "../language/verbs";
import { wordCount } from "../language/wording";
import type { Library, Obstacle, Playbook } from "../library";
import type { Choice, Move, Situation } from "./choose";
import { advance, begin, type Guided, isClosing, underWay } from "./guided";
import { CLEAR, FAIR, LIKELY, type Match, UNMISTAKABLE } from "./matcher";
import { ABOUT_THEMSELVES, type Intent, requestOf } from "./requests";
import { isShortMove, shortMoveOf } from "./short-moves";

type Route = Pick<Choice, "move" | "guided">;

/** A message of only these words asks for a method, and names nothing to use it on. */
const ABOUT_THE_METHOD =
  stemSet(`help want like let try use start exercise method aim turn plan change
  mind obstacle stop same stuck feel slip restart review sort control thought test examine rehearse
  ahead hard prepare allow wrong perspective need step begin choose work bother bothering worry coming
  check true bad trouble big track`);
const TELLS_OF_A_LAPSE =
  /\b(?:skip|miss|slip|fail|forg[eo]t|cave|gave in|blew|broke|bail|didn't|haven't|again\b)/i;
const RECURS = /\b(?:keep|always|every|never|constantly|can't stop)\b/i;
const ASKS_FOR_MORE = /^(?:(?:give me|and|ok,?) )?(?:another|one more|more|a different)\b/i;
const ENDS_A_METHOD: readonly Move[] = ["leave", "vent", "thanks", "accept"];
const BREAKS_IN: readonly Move[] = ["passage", "dispute", "kept", "partly", "missed"];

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

/** The method for a message that opens a subject, if one fits well enough to lead with. */
function opening(
  { meant: text, question: { track } }: Situation,
  nearest: Match<Playbook>,
  { item: obstacle, score: obstacleScore }: Match<Obstacle>,
  { playbooks }: Library,
): Route {
  const start = (playbook: Playbook): Route => guiding(begin(playbook, text));
  const isThwarted = /\bbut\b/i.test(text);
  const isRehearsal = nearest.item.id === "rehearse-obstacle" && nearest.score >= CLEAR;
  if (actionIn(text) && cueIn(text) && !isAComplaint(text) && !isThwarted && !isRehearsal)
    return start(playbooks["if-then"]);
  // They have named the aim and the obstacle, so there is nothing left to ask.
  const isExplained = isThwarted && obstacleScore >= CLEAR && !obstacle.isATopic;
  if (
    (isExplained && nearest.item.id !== "motivational-interviewing") ||
    (obstacle.excuses && obstacleScore >= FAIR)
  )
    return { move: "open", guided: null };
  const isPast = text.split(/\W+/).some(isPastForm);
  if (track && (TELLS_OF_A_LAPSE.test(text) || (track.habit.kind === "dont" && isPast))) {
    const isTorn = nearest.item.id === "motivational-interviewing" && nearest.score >= CLEAR;
    if (!isTorn) return start(playbooks[RECURS.test(text) ? "woop" : "lapse-recovery"]);
  }
  if (nearest.score >= CLEAR || (nearest.score >= FAIR && nearest.score > obstacleScore - 0.03))
    return start(nearest.item);
  const wants = /\bI(?: really| just)?(?: want| need| would like|'d like| wish| hope)\b/i.test(
    text,
  );
  if (wants && obstacleScore < CLEAR) return start(playbooks.grow);
  if (actionIn(text) && !isAsked(text) && obstacleScore < CLEAR) return start(playbooks["if-then"]);
  const isForSomeoneElse =
    isAsked(text) && !track && !ABOUT_THEMSELVES.test(text) && obstacleScore < LIKELY;
  return { move: isForSomeoneElse && wordCount(text) > 3 ? "off-topic" : "open", guided: null };
}

/** Decides what kind of reply a message gets. `obstacle` is the nearest to it, however far. */
export function route(
  situation: Situation,
  ranked: Intent[],
  obstacle: Match<Obstacle>,
  library: Library,
): Route {
  const { meant: text, question, conversation, chip, history } = situation;
  const { lastReply } = conversation;
  if (chip === "none") return { move: "leave", guided: null };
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
  const request = isAnAnswer ? null : guessed;
  if (lastReply?.text.endsWith("How did it go?") && (short === "accept" || short === "decline"))
    return { move: short === "accept" ? "kept" : "missed", guided: null };
  const reportsOnAPlan = request === "kept" || request === "partly" || request === "missed";
  if (reportsOnAPlan && (chip || !asking)) return { move: request, guided: null };

  const bringsAPlan = /\bif\b.+\bthen\b/i.test(text) && !question.form && actionIn(text);
  if (bringsAPlan && (chip || !current)) return guiding(begin(library.playbooks["if-then"], text));
  const byName = called(situation, library, current);
  if (byName) return byName;
  if (request && isShortMove(request)) return shortRoute(request, text, current);

  const nearest = ranked.find((one): one is Match<Playbook> => typeof one.item !== "string")!;
  const isQuestion = question.form !== null || text.includes("?");
  const subject = habitsIn(current?.answers.aim ?? "", history.tracks)[0]?.track;
  const otherHabit = subject && question.track && question.track !== subject;
  const movesOn =
    /^(?:anyway|also|actually|unrelated|(?:on )?(?:another|a different|separate)|different)\b/i.test(
      text,
    ) && !cueIn(text);
  const changesSubject =
    (movesOn && wordCount(text) > 4 && nearest.score >= LIKELY) ||
    (otherHabit && !asking) ||
    (nearest.score >= LIKELY && lastReply?.date !== history.today) ||
    (nearest.score >= CLEAR && isQuestion && !request);

  if (asking && (request === "advice" || request === "complaint"))
    return guiding({ ...asking, stage: asking.playbook.stages.length, wasCutShort: true });
  const answersThePlan =
    lastReply?.plan &&
    !isQuestion &&
    (ratingIn(text) !== null || cueIn(text) !== null) &&
    request !== "passage";
  const interrupts =
    request && (isQuestion || !asking || BREAKS_IN.includes(request) || addressesTheCoach(text));
  if (interrupts && !answersThePlan) return { move: request, guided: asking };
  if (asking && !changesSubject)
    return guiding(
      advance(asking, text, { knowsTheStep: (subject ?? question.track)?.habit.kind === "do" }),
    );
  if (
    lastReply?.plan &&
    !changesSubject &&
    (nearest.score < UNMISTAKABLE || obstacle.score >= CLEAR)
  )
    return { move: "revise", guided: current };
  const isStillVenting =
    library.replies.vent.some((one) => lastReply?.text === one) && !actionIn(text) && !isQuestion;
  if (isStillVenting) return { move: "vent", guided: null };
  return opening(situation, nearest, obstacle, library);
}
