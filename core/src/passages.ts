import library from "../data/passages.json";
import type { Theme } from "./coaching";
import { type Day, dayOfYear } from "./day";

export interface Passage {
  id: number;
  author: string;
  source: string;
  text: string;
  themes: Theme[];
  question: string;
  /** On death, enduring pain or bearing with others: never offered to someone in distress. */
  sensitive: boolean;
}

export const PASSAGES = library as readonly Passage[];

const byId = new Map(PASSAGES.map((passage) => [passage.id, passage]));

export function passageById(id: number): Passage | undefined {
  return byId.get(id);
}

export function dailyPassage(day: Day): Passage {
  return PASSAGES[dayOfYear(day) % PASSAGES.length]!;
}
