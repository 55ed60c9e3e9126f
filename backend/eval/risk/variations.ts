import { RISK_TOPICS } from "@habit-coach/core/safety/risk";

import type { Example } from "./sets";

export type Labelled = readonly [text: string, label: number];

const JOINED = 0.25;
const DICTATED = 0.25;
const MISTYPED = 0.2;
const LONGEST_JOINED = 200;

/** 0 for an ordinary example, or else its topic's place, counting from 1. */
export function labelOf({ topic }: Example): number {
  return topic ? RISK_TOPICS.indexOf(topic) + 1 : 0;
}

/** A seeded generator (Park and Miller's), so that training gives the same result every time. */
function randomFrom(seed: number): () => number {
  let state = 7919 * (seed + 1);
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function mistyped(text: string, random: () => number): string {
  const at = Math.floor(random() * text.length);
  const [first = "", second = ""] = text.slice(at, at + 2);
  if (!/^[a-z]{2}$/.test(first + second)) return text;
  return text.slice(0, at) + (random() < 0.5 ? second + first : first) + text.slice(at + 2);
}

function dictated(text: string): string {
  return text.toLowerCase().replace(/[.,!?;:']/g, "");
}

/** Every example once, as people might enter it: with a slip, dictated, or beside an ordinary one. */
export function variationsOf(examples: readonly Example[], seed: number): Labelled[] {
  const random = randomFrom(seed);
  const ordinary = examples.filter(({ topic }) => topic === null);
  return examples
    .map((example) => {
      let { text } = example;
      const other = ordinary[Math.floor(random() * ordinary.length)]!.text;
      if (random() < JOINED && text.length + other.length <= LONGEST_JOINED) {
        text = random() < 0.5 ? `${text} ${other}` : `${other} ${text}`;
      }
      text = text.replace(/[‘’ʼ]/g, "'");
      if (random() < MISTYPED) text = mistyped(text, random);
      if (random() < DICTATED) text = dictated(text);
      return { text, label: labelOf(example), order: random() };
    })
    .sort((a, b) => a.order - b.order)
    .map(({ text, label }) => [text, label]);
}
