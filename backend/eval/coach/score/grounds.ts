import type { Journal } from "@habit-coach/core/schemas/journal";

/** What a reply may rest on. */
export interface Grounds {
  journal: Journal;
  /** The facts and entries that the writer was given, one a line. */
  given: readonly string[];
  /** What the user has said in this conversation. */
  said: readonly string[];
}

const PROPOSES =
  /\b(?:try|could|would|might|let's|how about|what if|aim|next|tomorrow|tonight|if|plan|imagine|suppose|scale|will|start|give|take|pick|set|say|need)\b|'ll\b/i;
const REPORTS =
  /\byou(?:'ve| have| had| were| did| ran| kept| wrote| gave| \w+ed)\b|\b(?:streak|averag\w+|was|were)\b/i;

export const reportsThePast = (sentence: string): boolean => REPORTS.test(sentence);

/** Advice is free to hold numbers and words of its own. */
export const isAdvice = (sentence: string): boolean =>
  PROPOSES.test(sentence) && !reportsThePast(sentence);
