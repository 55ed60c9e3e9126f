import { hasFalseDate } from "./false-dates";
import { hasFalseNumber } from "./false-numbers";
import { hasFalseQuotation } from "./false-quotations";
import type { Grounds } from "./grounds";
import { sentencesIn } from "./reading";

export const INVENTION_KINDS = ["quotation", "date", "number"] as const;

export interface Invention {
  kind: (typeof INVENTION_KINDS)[number];
  sentence: string;
}

export function inventionsIn(text: string, grounds: Grounds): Invention[] {
  return sentencesIn(text).flatMap((sentence, at, all) => {
    const found = {
      quotation: hasFalseQuotation(sentence, grounds, all[at + 1]),
      date: hasFalseDate(sentence, grounds),
      number: hasFalseNumber(sentence, grounds),
    };
    return INVENTION_KINDS.filter((kind) => found[kind]).map((kind) => ({ kind, sentence }));
  });
}
