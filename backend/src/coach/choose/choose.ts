import type { PlaybookId, Theme } from "@habit-coach/core/coaching";
import type { Track } from "@habit-coach/core/habits/track";

import type { Conversation } from "../conversation";
import type { Question } from "../gather/question";
import type { History } from "../history";
import { wordCount } from "../language/wording";
import type { Library, Obstacle, Playbook, Request } from "../library";
import type { Models } from "../search/models";
import { focusOf, habitByMeaning } from "./focus";
import { type Guided, skipping } from "./guided";
import { CLEAR, createMatcher, FAIR, LIKELY, type Match, remembering } from "./matcher";
import { NAMES_A_STOIC } from "./requests";
import { route } from "./route";
import { shortMoveOf } from "./short-moves";
import { createReader, type Reader } from "./understand";

/** `guide` is a stage of a playbook, `revise` answers a plan on offer, and `open` is all the rest. */
export type Move = Request | "past" | "guide" | "revise" | "open";

export interface Choice {
  move: Move;
  guided: Guided | null;
  /** The habit that the talk is about. */
  focus: Track | undefined;
  obstacle: Obstacle | undefined;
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
function subjectOfPassage({ meant, conversation }: Situation): string {
  const subjectIn = (text: string): string => text.replace(ASKS_FOR_A_PASSAGE, "").trim();
  const earlier = conversation.messages
    .filter(({ role, text }) => role === "user" && wordCount(subjectIn(text)) > 2)
    .slice(-3);
  return subjectIn(meant) || earlier.map(({ text }) => subjectIn(text)).join(". ");
}

export function createChooser(library: Library, models: Models | null): Chooser {
  const embed = models && remembering(models);
  const intents = createMatcher<Request | Playbook>(
    [...(Object.keys(library.requests) as Request[]), ...Object.values(library.playbooks)],
    (item) => (typeof item === "string" ? library.requests[item] : item.examples),
    embed,
  );
  const obstacles = createMatcher(library.obstacles, ({ examples }) => examples, embed);
  const reader = createReader(library, embed);

  /** In "I want to read but I fall asleep", the obstacle is what follows the "but". */
  async function nearestObstacle(text: string): Promise<Match<Obstacle>> {
    const reason = /\b(?:but|because)\b (.+)/i.exec(text)?.[1];
    const [inReason] = reason ? await obstacles.rank(reason) : [];
    return inReason && inReason.score >= FAIR ? inReason : (await obstacles.rank(text))[0]!;
  }

  async function obstacleIn(text = "", least = FAIR): Promise<Obstacle | undefined> {
    const nearest = shortMoveOf(text) ? undefined : await nearestObstacle(text);
    return nearest && nearest.score >= least ? nearest.item : undefined;
  }

  async function forAPassage(situation: Situation): Promise<Pick<Choice, "obstacle" | "themes">> {
    const subject = subjectOfPassage(situation);
    if (!subject) return { obstacle: undefined, themes: [] };
    const [obstacle, ranked] = await Promise.all([
      obstacleIn(subject, LIKELY),
      intents.rank(subject),
    ]);
    const method = ranked.find(({ item, score }) => typeof item !== "string" && score >= FAINT);
    const themes = [...(obstacle?.themes ?? []), ...((method?.item as Playbook)?.themes ?? [])];
    return { obstacle, themes };
  }

  return {
    read: reader.read,
    obstacleIn,
    warm: () => Promise.all([intents.warm(), obstacles.warm(), reader.warm()]),
    async choose(situation) {
      const { meant, history } = situation;
      const [ranked, nearest] = await Promise.all([intents.rank(meant), nearestObstacle(meant)]);
      const { move, guided } = route(situation, ranked, nearest, library);
      const named = focusOf(situation, guided);
      if (move === "passage")
        return { move, guided, focus: named, ...(await forAPassage(situation)) };

      const { aim, obstacle: told } = (move === "guide" && guided?.answers) || {};
      const isAboutAnAim = move === "advice" || (aim && guided?.playbook.opens.includes("record"));
      const focus =
        named ?? (isAboutAnAim ? await habitByMeaning(aim ?? meant, history, embed) : undefined);
      const isReport = move === "kept" || move === "partly" || move === "missed";
      const obstacle =
        (await obstacleIn(told)) ??
        (await obstacleIn(
          aim ?? (isReport ? meant.replace(/\bplan: If .*/, "") : meant),
          move === "advice" ? LIKELY : FAIR,
        )) ??
        (focus?.habit.kind === "dont" && move !== "revise"
          ? await obstacleIn(focus.habit.name)
          : undefined);
      // Asking what gets in the way would be asking for what they have just said.
      const hasToldIt =
        move === "guide" &&
        guided?.isNew &&
        aim &&
        nearest.score >= CLEAR &&
        !nearest.item.isATopic;
      return {
        move,
        guided: hasToldIt ? skipping(guided, "obstacle") : guided,
        focus: obstacle?.excuses ? undefined : focus,
        obstacle,
        themes: [...(obstacle?.themes ?? []), ...(guided?.playbook.themes ?? [])],
      };
    },
  };
}
