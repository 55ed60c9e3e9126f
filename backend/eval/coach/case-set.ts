import type { Life } from "./journals/lives";
import type { Voice } from "./mocks/voice";
import type { Part } from "./part";
import type { QuestionWordings } from "./scenarios/past-questions";
import type { Span } from "./score/truth";

/** The written material for one round of evaluation. */
export interface CaseSet {
  /** Seeds its journal and starts the ids of its saved replies, so it stays if the set changes part. */
  name: string;
  part: Part;
  conversations: URL;
  life: Life;
  questions: QuestionWordings;
  /** Ways to name a period, with the days that each means. */
  periods: Record<string, Span>;
  voice: Voice;
}
