import { reflectionRisk } from "@habit-coach/core/safety/recent";
import { assessRisk, type Risk } from "@habit-coach/core/safety/risk";
import { readRisk } from "@habit-coach/core/safety/word-model";
import type { Reflection } from "@habit-coach/core/schemas/records";

const LOW_SCORE = 4;

/** Whether any entry is fit to quote. A turn may weigh hundreds, so only low days get the model. */
export function entryRisk(entry: Reflection): Risk {
  return reflectionRisk(entry, entry.score <= LOW_SCORE ? readRisk : assessRisk);
}
