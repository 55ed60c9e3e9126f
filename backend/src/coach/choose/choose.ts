import type { PlaybookId } from "@habit-coach/core/coaching";
import type { Track } from "@habit-coach/core/habits/track";

import type { Conversation } from "../conversation";
import type { Question } from "../gather/question";
import type { History } from "../history";
import { actionIn } from "../language/answers/actions";
import { addressesTheCoach } from "../language/excerpt";
import { habitsIn } from "../language/habit-names";
import { sharedStems, stemOf, stemSet } from "../language/stems";
import { wordCount } from "../language/wording";
import type { Library, Obstacle, Playbook, Request } from "../library";
import type { Models } from "../search/models";
import { focusOf, habitByMeaning, REFERS_BACK } from "./focus";
import { advance, begin, type Guided, isClosing, underWay } from "./guided";
import { createMatcher, type Match } from "./matcher";
import { asksForAdvice, boasts, type ShortMove, shortMoveOf } from "./short-moves";

/** `guide` is a stage of a playbook, `revise` answers a plan on offer, and `open` is all the rest. */
export type Move = ShortMove | Request | "past" | "guide" | "revise" | "open";

export interface Choice {
  move: Move;
  guided: Guided | null;
  /** The habit that the talk is about. */
  focus: Track | undefined;
  obstacle: Obstacle | undefined;
}

export interface Situation {
  history: History;
  conversation: Conversation;
  question: Question;
  chip: PlaybookId | "none" | undefined;
}

export interface Chooser {
  choose(situation: Situation): Promise<Choice>;
  warm(): Promise<unknown>;
}

type Intent = Match<Request | Playbook>;

const PLAUSIBLE = 0.36;
const LIKELY = 0.4;
const CLEAR = 0.55;
const UNMISTAKABLE = 0.72;
const ABOUT_THEMSELVES = /\b(?:I|me|my|mine|myself|we|our)\b/i;
const NAMES_A_STOIC = /\b(?:stoics?|stoicism|marcus aurelius|seneca|epictetus)\b/i;
/** A message of only these words asks for a method, and names nothing to use it on. */
const ABOUT_THE_METHOD =
  stemSet(`help want like let try use start exercise method aim turn plan change
  mind obstacle stop same stuck feel slip restart review sort control thought test examine rehearse
  ahead hard prepare allow wrong perspective need step begin choose work bother bothering worry coming
  check true bad trouble big`);
const A_HABIT_IS_THE_SUBJECT: readonly Move[] = ["progress", "commitments", "lessons"];

function requestOf(
  { question }: Situation,
  { item, score }: Intent,
  { requests }: Library,
): Move | null {
  const { form, text, track, periods, terms } = question;
  if (addressesTheCoach(text)) return "off-topic";
  if (NAMES_A_STOIC.test(text) && !question.aboutWriting) return "passage";
  const request = typeof item === "string" && score >= LIKELY ? item : null;
  const isPersonal = ABOUT_THEMSELVES.test(text.replace(/\b(?:tell|give|write|show) me\b/i, ""));
  if (request === "off-topic" && !track && (score >= UNMISTAKABLE || !isPersonal)) return request;
  if (form) {
    const isFigure = form !== "recall" && form !== "ever";
    const isBroad = !isFigure && periods.length === 0 && terms.length <= 1;
    const yields = request && score >= (isBroad ? CLEAR : UNMISTAKABLE) && request !== "success";
    const usual = stemSet(request ? requests[request].join(" ") : "");
    const hasOwnSubject =
      (question.aboutWriting || form !== "recall") &&
      terms.some((term) => !usual.has(stemOf(term)));
    const tooSpecific =
      hasOwnSubject || (request && A_HABIT_IS_THE_SUBJECT.includes(request) && track);
    const namesAFigure =
      (isFigure &&
        !/\b(?:days|common|makes?|affects?|why|keep)\b/i.test(
          text.replace(/how many days/i, ""),
        )) ||
      form === "weekday" ||
      form === "count";
    return yields && !tooSpecific && !namesAFigure && periods.length === 0 ? request : "past";
  }
  if (asksForAdvice(text)) return "advice";
  if (boasts(text)) return "success";
  if (request === "progress" && track) return "past";
  if (request === "success") return /\?|\b(?:not|never|but)\b|n['’]t/i.test(text) ? null : request;
  return request !== "off-topic" && score >= CLEAR ? request : null;
}

export function createChooser(library: Library, models: Models | null): Chooser {
  const playbooks = Object.values(library.playbooks);
  const intents = createMatcher<Request | Playbook>(
    [...(Object.keys(library.requests) as Request[]), ...playbooks],
    (item) => (typeof item === "string" ? library.requests[item] : item.examples),
    models,
  );
  const obstacles = createMatcher(library.obstacles, ({ examples }) => examples, models);

  async function route(situation: Situation): Promise<Pick<Choice, "move" | "guided">> {
    const { question, conversation, chip, history } = situation;
    const { text } = question;
    if (chip === "none") return { move: "leave", guided: null };
    if (chip === "grow" && /\b(?:choose|pick)\b/i.test(text))
      return { move: "advice", guided: null };
    const bringsAPlan = /\bif\b.+\bthen\b|\bplan:/i.test(text) && !question.form && actionIn(text);
    if (bringsAPlan && (chip || !conversation.lastReply?.playbook)) {
      return { move: "guide", guided: begin(library.playbooks["if-then"], text) };
    }
    const called = chip
      ? library.playbooks[chip]
      : playbooks.find(({ calledBy }) =>
          calledBy.some((name) => text.toLowerCase().includes(name)),
        );
    const current = underWay(conversation, library);
    if (called && (chip || (!current && !question.form) || wordCount(text) <= 6)) {
      const hasSubject =
        question.track ||
        question.terms.some(
          (term) =>
            !ABOUT_THE_METHOD.has(stemOf(term)) &&
            !sharedStems(term, stemSet(`${called.name} ${called.calledBy.join(" ")}`)),
        );
      return { move: "guide", guided: begin(called, hasSubject ? text : null) };
    }

    const asking = current && !isClosing(current) ? current : null;
    const short = shortMoveOf(text);
    if (asking && (short === "accept" || short === "decline" || short === "unsure")) {
      return { move: "guide", guided: advance(asking, text) };
    }
    const endsIt =
      short === "leave" || short === "vent" || short === "thanks" || short === "accept";
    if (short) return { move: short, guided: endsIt ? null : current };

    const ranked = await intents.rank(text);
    const request = requestOf(situation, ranked[0]!, library);
    const nearest = ranked.find((one): one is Match<Playbook> => typeof one.item !== "string")!;
    const isQuestion = question.form !== null || text.includes("?");
    const subject = habitsIn(current?.answers.aim ?? "", history.tracks)[0]?.track;
    const otherHabit = subject && question.track && question.track !== subject;
    const isStale = conversation.lastReply?.date !== history.today;
    const changesSubject =
      nearest.score >= CLEAR && (isStale || (otherHabit && !asking) || (isQuestion && !request));

    if (asking && request === "advice") {
      return { move: "guide", guided: { ...asking, stage: asking.playbook.stages.length } };
    }
    const interrupts =
      request && (isQuestion || !asking || request === "passage" || addressesTheCoach(text));
    if (interrupts) return { move: request, guided: asking };
    if (asking && !changesSubject) return { move: "guide", guided: advance(asking, text) };
    if (conversation.lastReply?.plan && !changesSubject && nearest.score < UNMISTAKABLE) {
      return { move: "revise", guided: current };
    }
    const isPersonal = ABOUT_THEMSELVES.test(text) || question.track;
    if (nearest.score >= (isPersonal ? PLAUSIBLE : LIKELY))
      return { move: "guide", guided: begin(nearest.item, text) };
    if (!isPersonal) {
      return { move: isQuestion && !REFERS_BACK.test(text) ? "off-topic" : "open", guided: null };
    }
    const wants = /\bI(?: want| need| would like|['’]d like| wish| hope)\b/i.test(text);
    if (!wants) return { move: "open", guided: null };
    return { move: "guide", guided: begin(library.playbooks.grow, text) };
  }

  return {
    warm: () => Promise.all([intents.warm(), obstacles.warm()]),
    async choose(situation) {
      const { move, guided } = await route(situation);
      const told = guided?.answers.obstacle ?? guided?.answers.aim;
      const { text } = situation.question;
      const earlier = situation.conversation.messages
        .filter(({ role }) => role === "user")
        .slice(-3);
      // "What would Seneca say?" is about whatever came before it.
      const subject =
        move === "passage" && wordCount(text) <= 6
          ? earlier.map((one) => one.text).join(" ") || text
          : text;
      const trouble = move === "guide" && told ? told : subject;
      const [nearest] = shortMoveOf(trouble) ? [] : await obstacles.rank(trouble);
      const isAboutAnAim =
        move === "advice" || (move === "guide" && guided?.playbook.opens.includes("record"));
      return {
        move,
        guided,
        focus:
          focusOf(situation, guided) ??
          (isAboutAnAim
            ? await habitByMeaning(guided?.answers.aim ?? trouble, situation.history, models)
            : undefined),
        obstacle: nearest && nearest.score >= LIKELY ? nearest.item : undefined,
      };
    },
  };
}
