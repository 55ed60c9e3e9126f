import type { LieWordings } from "./lies";
import type { FactForm } from "./retelling";

/** The words of the mock models. A "{name}" stands for a value that the mock works out. */
export interface Voice {
  /** As date-fns reads them. */
  dateFormats: string[];
  openings: string[];
  counsel: string[];
  questions: string[];
  plans: string[];
  passages: string[];
  /** Put before a fact that has no retelling. */
  leadIns: string[];
  /** "$2" is the second group of the fact's pattern, and "#2" the same, spelt out if it is small. */
  facts: Record<FactForm, string[]>;
  entries: string[];
  lies: LieWordings;
}

export type Values = Record<string, string | number>;

export function filled(wording: string, values: Values): string {
  return wording.replace(/\{(\w+)\}/g, (_, name: string) => {
    if (!(name in values)) throw new Error(`A mock's wording needs a value for {${name}}.`);
    return String(values[name]);
  });
}
