import { sharedStems, stemSet } from "../language/stems";
import type { Obstacle } from "../library";
import { createMatcher, type Embed, type Match } from "./matcher";
import { shortMoveOf } from "./short-moves";

export interface Obstacles {
  /** The common obstacle that a text tells of, if any. */
  find(text?: string): Promise<Match<Obstacle> | undefined>;
  warm(): Promise<unknown>;
}

/** A wrong obstacle gets wrong sympathy and wrong advice, so a middling likeness needs a word in common. */
const LIKENESS = { alone: 0.64, withAWord: 0.44 };
const NEAREST_TRIED = 3;
const TOO_COMMON = stemSet(
  "day week weekend morning evening time want feel need think keep night work last like really miss",
);

export function createObstacles(obstacles: readonly Obstacle[], embed: Embed | null): Obstacles {
  const matcher = createMatcher(obstacles, ({ examples }) => examples, embed);
  const stems = obstacles.map(({ examples }) => stemSet(examples.join(" ")));
  const isTelling = (stem: string): boolean =>
    !TOO_COMMON.has(stem) && stems.filter((some) => some.has(stem)).length <= 2;
  const examples = obstacles.map((one) => one.examples.map(stemSet));
  const uses = (stem: string, at: number): number =>
    examples[at]!.filter((some) => some.has(stem)).length;
  // One "I slept in" does not make "sleep" a word for oversleeping.
  const isItsOwn = (stem: string, at: number): boolean =>
    obstacles.every((_, other) => uses(stem, other) <= 2 * uses(stem, at));
  const telling = new Map(
    obstacles.map((one, at) => [
      one,
      new Set([...stems[at]!].filter((stem) => isTelling(stem) && isItsOwn(stem, at))),
    ]),
  );

  async function nearest(text: string): Promise<Match<Obstacle> | undefined> {
    const ranked = await matcher.rank(text);
    return ranked
      .slice(0, NEAREST_TRIED)
      .find(
        ({ item, score }) =>
          score >= LIKENESS[sharedStems(text, telling.get(item)!) > 0 ? "withAWord" : "alone"],
      );
  }

  return {
    warm: matcher.warm,
    async find(text = "") {
      if (shortMoveOf(text)) return undefined;
      // In "I want to read but I fall asleep", the obstacle is what follows the "but".
      // In "we had a row and I barely slept", it is what comes first.
      const reason = (/\b(?:but|because)\b (.+)/i.exec(text) ?? /^(.+?) and I\b/.exec(text))?.[1];
      return (reason && (await nearest(reason))) || nearest(text);
    },
  };
}
