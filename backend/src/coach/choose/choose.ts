import type { PlaybookId, Theme } from "@habit-coach/core/coaching";
import type { Track } from "@habit-coach/core/habits/track";

import type { Conversation } from "../conversation";
import type { Question } from "../gather/question";
import type { History } from "../history";
import { soundsHard } from "../language/mood";
import { wordCount } from "../language/wording";
import type { Library, Obstacle, Playbook, Request } from "../library";
import type { Models } from "../search/models";
import { focusOf, habitByMeaning } from "./focus";
import { type Guided, skipping } from "./guided";
import { CLEAR, createMatcher, remembering, UNMISTAKABLE } from "./matcher";
import { createObstacles } from "./obstacles";
import { OUTCOMES, reasonInReport } from "./plan-reports";
import { NAMES_A_STOIC } from "./requests";
import { route } from "./route";
import { createReader, type Reader } from "./understand";

/**
 * `guide` is a stage of a playbook, `revise` answers a plan on offer, `worked` says why something
 * went well, and `open` is all the rest.
 */
export type Move = Request | "past" | "guide" | "revise" | "worked" | "open";

export interface Choice {
  move: Move;
  guided: Guided | null;
  /** The habit that the talk is about. */
  focus: Track | undefined;
  obstacle: Obstacle | undefined;
  /** The message names the obstacle plainly enough for it to be said back. */
  isSureOfObstacle?: boolean;
  /** What a passage should be about, the most fitting first. */
  themes: Theme[];
}

export interface Situation {
  /** The message, respelled. */
  meant: string;
  history: History;
  conversation: Conversation;
  question: Question;
  chip: PlaybookId | "none" | undefined;
}

export interface Chooser extends Reader {
  choose(situation: Situation): Promise<Choice>;
  /** The common obstacle that a text clearly tells of. */
  obstacleIn(text: string): Promise<Obstacle | undefined>;
}

const FAINT = 0.3;
const ASKS_FOR_A_PASSAGE = new RegExp(
  `${NAMES_A_STOIC.source}|\\b(?:what|would|does|did|give me|any|another(?: one)?|say|think|do|make of|quote|passage|wisdom|advice|from|about|this|that|it|on|an?|the|he|then)\\b|[?.,!]`,
  "gi",
);

/** "What would Seneca say?" is about whatever came before it. */
function subjectsOfPassage({ meant, conversation }: Situation): string[] {
  const subjectIn = (text: string): string => text.replace(ASKS_FOR_A_PASSAGE, "").trim();
  if (subjectIn(meant)) return [subjectIn(meant)];
  return conversation.messages
    .filter(({ role, text }) => role === "user" && wordCount(subjectIn(text)) > 1)
    .slice(-3)
    .map(({ text }) => subjectIn(text));
}

export function createChooser(library: Library, models: Models | null): Chooser {
  const embed = models && remembering(models);
  const intents = createMatcher<Request | Playbook>(
    [...(Object.keys(library.requests) as Request[]), ...Object.values(library.playbooks)],
    (item) => (typeof item === "string" ? library.requests[item] : item.examples),
    embed,
  );
  const obstacles = createObstacles(library.obstacles, embed);
  const reader = createReader(library, embed);

  async function obstacleIn(text: string): Promise<Obstacle | undefined> {
    const match = await obstacles.find(text);
    return match && match.score >= CLEAR ? match.item : undefined;
  }

  async function forAPassage(situation: Situation): Promise<Pick<Choice, "obstacle" | "themes">> {
    const subjects = subjectsOfPassage(situation);
    if (subjects.length === 0) return { obstacle: undefined, themes: [] };
    const match = (await Promise.all(subjects.map(obstacles.find))).findLast(Boolean);
    const obstacle = match?.item;
    const ranked = await intents.rank(subjects.join(". "));
    const method = ranked.find(({ item, score }) => typeof item !== "string" && score >= FAINT);
    const themes = [...(obstacle?.themes ?? []), ...((method?.item as Playbook)?.themes ?? [])];
    return { obstacle: match && match.score >= CLEAR ? obstacle : undefined, themes };
  }

  return {
    read: reader.read,
    obstacleIn,
    warm: () => Promise.all([intents.warm(), obstacles.warm(), reader.warm()]),
    async choose(situation) {
      const { meant, history } = situation;
      const [ranked, nearest] = await Promise.all([intents.rank(meant), obstacles.find(meant)]);
      const { move, guided } = route(situation, ranked, nearest, library);
      const named = focusOf(situation, guided);
      if (move === "passage")
        return { move, guided, focus: named, ...(await forAPassage(situation)) };

      const { aim, obstacle: told } = (move === "guide" && guided?.answers) || {};
      const isAboutAnAim = move === "advice" || (aim && guided?.playbook.opens.includes("record"));
      const focus =
        named ?? (isAboutAnAim ? await habitByMeaning(aim ?? meant, history, embed) : undefined);
      const trouble = aim ?? (OUTCOMES.includes(move) ? reasonInReport(meant) : meant);
      const avoided = focus?.habit.kind === "dont" && move !== "revise" ? focus.habit.name : "";
      const inTheAnswer = await obstacles.find(told);
      const match = inTheAnswer ?? (await obstacles.find(trouble));
      // A smaller version is no remedy for something that they want to avoid.
      const heard =
        avoided && match && (match.item.shrinks || match.score < CLEAR) ? undefined : match;
      const obstacle = heard?.item ?? (await obstacles.find(avoided))?.item;
      // "I have a presentation" is near to many troubles, and tells of none.
      const tellsOfTrouble =
        told ||
        move === "revise" ||
        soundsHard(trouble) ||
        /\b(?:but|again|keep|because|so)\b/i.test(trouble);
      const saidSomethingElse = told === meant && !inTheAnswer;
      const isSureOfObstacle =
        !saidSomethingElse && (heard?.score ?? 0) >= (tellsOfTrouble ? CLEAR : UNMISTAKABLE);
      // Asking what gets in the way would be asking for what they have just said.
      const hasToldIt =
        move === "guide" &&
        guided?.isNew &&
        guided.playbook.id !== "rehearse-obstacle" &&
        isSureOfObstacle &&
        obstacle?.hears;
      return {
        move,
        guided: hasToldIt ? skipping(guided, "obstacle") : guided,
        focus: obstacle?.excuses ? undefined : focus,
        obstacle,
        isSureOfObstacle,
        themes: [...(obstacle?.themes ?? []), ...(guided?.playbook.themes ?? [])],
      };
    },
  };
}
